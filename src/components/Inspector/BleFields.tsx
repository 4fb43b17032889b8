import {View} from 'react-native';
import {PickerField} from '@/components/Fields/PickerField';
import {TextField} from '@/components/Fields/TextField';
import {reportFailure} from '@/hooks/notices';
import {useApp} from '@/hooks/useApp';
import {useAsyncMenu} from '@/hooks/useAsyncMenu';
import {layoutStyles} from '@/theme';
import {DeviceField} from './DeviceField';
import type {PayloadFieldProps} from './payloadFieldProps';

export function BleFields({payload, updatePayload}: PayloadFieldProps<'ble'>) {
  const {deviceController} = useApp();
  const characteristicMenu = useAsyncMenu({
    title: 'Characteristic',
    emptyMessage: 'This device has nothing that can be written to.',
    loadItems: () =>
      deviceController.listBleCharacteristics(payload.deviceId ?? ''),
    toChoice: ({serviceUuid, characteristicUuid}) => ({
      label: characteristicUuid,
      detail: `Service ${serviceUuid}`,
      isChecked: characteristicUuid === payload.characteristicUuid,
      onSelect: () =>
        reportFailure(updatePayload(() => ({serviceUuid, characteristicUuid}))),
    }),
  });

  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <DeviceField
          kind="ble"
          deviceId={payload.deviceId}
          onChange={deviceId => updatePayload(() => ({deviceId}))}
        />
      </View>
      <PickerField
        label="Characteristic"
        valueText={payload.characteristicUuid}
        {...characteristicMenu}
      />
      <TextField
        label="Bytes"
        hint="in hex"
        placeholder="0A FF"
        value={payload.bytesHex}
        onCommit={bytesHex => updatePayload(() => ({bytesHex}))}
      />
    </>
  );
}
