import {AppButton} from '@/components/AppButton';
import {WarningBanner} from '@/components/WarningBanner';
import {useApp, useConnectionStore} from '@/hooks/useApp';

export function ConnectionBanners() {
  const {openSystemSettings, recheckPermissions} = useApp().deviceController;
  const connection = useConnectionStore(state => state);
  const buttons = (
    <>
      <AppButton label="Check again" onPress={recheckPermissions} />
      <AppButton label="Open settings" onPress={openSystemSettings} />
    </>
  );
  return (
    <>
      {!connection.hasLocalNetwork && (
        <WarningBanner
          title="No Wi-Fi"
          message="Network devices are offline until the tablet rejoins. Sound, MIDI, Bluetooth and remotes still work."
        />
      )}
      {connection.isLocalNetworkDenied && (
        <WarningBanner
          title="Limecue cannot reach the local network"
          message="Either Local Network is turned off for Limecue in settings, or the tablet is on another network than your devices.">
          {buttons}
        </WarningBanner>
      )}
      {connection.isBluetoothDenied && (
        <WarningBanner
          title="Bluetooth is not allowed"
          message="BLE cues and BTHome buttons fail until you allow Bluetooth, or Nearby devices, for Limecue in settings.">
          {buttons}
        </WarningBanner>
      )}
    </>
  );
}
