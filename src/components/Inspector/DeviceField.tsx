import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {DeviceDialog} from '@/components/Devices/DeviceDialog';
import {PickerField} from '@/components/Fields/PickerField';
import {DEVICE_KIND_INFO} from '@/config/deviceKinds';
import {reportFailure} from '@/hooks/notices';
import {useDevicesOfKind} from '@/hooks/useDevices';
import {useDialogs} from '@/hooks/useDialogs';
import {layoutStyles} from '@/theme';
import type {DeviceKind, Id, Result} from '@/types';

interface DeviceFieldProps {
  kind: DeviceKind;
  deviceId: Id | null;
  onChange(deviceId: Id): Result<unknown>;
}

export function AddDeviceButton({kind}: {kind: DeviceKind}) {
  const {openDialog} = useDialogs();
  const content = <DeviceDialog kind={kind} />;
  return (
    <AppButton
      label={`Add ${DEVICE_KIND_INFO[kind].label}`}
      icon="plus"
      variant="engaged"
      onPress={() => openDialog({type: 'custom', content})}
    />
  );
}

/** Picks a device of `kind`, or offers to add the first. It fills a field row. */
export function DeviceField({kind, deviceId, onChange}: DeviceFieldProps) {
  const devices = useDevicesOfKind(kind);
  const {openDialog} = useDialogs();
  const {label} = DEVICE_KIND_INFO[kind];
  if (devices.length === 0) {
    return (
      <View style={[layoutStyles.fill, layoutStyles.besideField]}>
        <AddDeviceButton kind={kind} />
      </View>
    );
  }
  const choices = devices.map(({id, name}) => ({
    label: name,
    isChecked: id === deviceId,
    onSelect: () => reportFailure(onChange(id)),
  }));
  return (
    <PickerField
      label={label}
      valueText={devices.find(({id}) => id === deviceId)?.name ?? ''}
      style={layoutStyles.fill}
      onPress={() => openDialog({type: 'menu', title: label, choices})}
    />
  );
}
