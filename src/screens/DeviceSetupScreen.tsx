import {ScrollView, StyleSheet} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {BackButton} from '@/components/BackButton';
import {ConnectionBanners} from '@/components/Devices/ConnectionBanners';
import {DeviceCard} from '@/components/Devices/DeviceCard';
import {DeviceDialog} from '@/components/Devices/DeviceDialog';
import {EmptyPanel} from '@/components/EmptyPanel';
import {ScreenHeader} from '@/components/ScreenHeader';
import {DEVICE_KIND_INFO, DEVICE_KINDS} from '@/config/deviceKinds';
import {RANGES} from '@/config/limits';
import {useDocumentStore, usePreferencesStore} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {deviceKindIcons, spacing} from '@/theme';
import {parseNumberInRange} from '@/utils/parseText';
import {formatQuantity} from '@/utils/quantityText';

export function DeviceSetupScreen() {
  const devices = Object.values(
    useDocumentStore(state => state.workspace.devices),
  );
  const {goDebounceMs, setPreference} = usePreferencesStore(state => state);
  const {openDialog} = useDialogs();

  function openKindMenu(): void {
    openDialog({
      type: 'menu',
      title: 'Add a device',
      choices: DEVICE_KINDS.map(kind => ({
        label: DEVICE_KIND_INFO[kind].label,
        icon: deviceKindIcons[kind],
        onSelect: () =>
          openDialog({type: 'custom', content: <DeviceDialog kind={kind} />}),
      })),
    });
  }

  function promptForDebounce(): void {
    openDialog({
      type: 'prompt',
      title: 'Double GO guard',
      fieldLabel: 'Ignore a second GO within',
      hint: '0–1000 ms',
      initialText: String(goDebounceMs),
      submitLabel: 'Save',
      onSubmit: text =>
        setPreference(
          'goDebounceMs',
          parseNumberInRange(text, RANGES.goDebounceMs, 'ms'),
        ),
    });
  }

  return (
    <>
      <ScreenHeader
        title="Devices"
        subtitle={`${formatQuantity(
          devices.length,
          'device',
        )} · shared by every show`}
        leadingButton={<BackButton />}>
        <AppButton
          label={`Double GO guard: ${goDebounceMs} ms`}
          icon="shield"
          onPress={promptForDebounce}
        />
        <AppButton
          label="Add device"
          icon="plus"
          variant={devices.length > 0 ? 'primary' : 'regular'}
          onPress={openKindMenu}
        />
      </ScreenHeader>
      <ConnectionBanners />
      {devices.length === 0 ? (
        <EmptyPanel
          icon="wifi"
          title="No devices yet"
          help="Add the lights, software, instruments and remotes that your cues talk to.">
          <AppButton
            label="Add your first device"
            icon="plus"
            variant="primary"
            onPress={openKindMenu}
          />
        </EmptyPanel>
      ) : (
        <ScrollView contentContainerStyle={styles.list}>
          {devices.map(device => (
            <DeviceCard key={device.id} device={device} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, paddingTop: spacing.xs},
});
