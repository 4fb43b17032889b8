import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {FormDialog} from '@/components/Dialogs/DialogBody';
import {InputField} from '@/components/Fields/InputField';
import {DEVICE_KIND_INFO} from '@/config/deviceKinds';
import {RANGES} from '@/config/limits';
import {createDefaultDevice} from '@/document/defaults';
import {addDevice, updateDevice} from '@/document/edits';
import {deviceSchema, validateInput, validateName} from '@/document/validation';
import {useDialogs} from '@/hooks/useDialogs';
import {useEdits} from '@/hooks/useEdits';
import {useFormField} from '@/hooks/useFormField';
import {layoutStyles} from '@/theme';
import type {Device, DeviceKind, Id, Result} from '@/types';
import {formatNumberRanges, parseNumberRanges} from '@/utils/numberRanges';
import {normalizeHostText, parseNumberInRange} from '@/utils/parseText';
import {
  BleDevicePicker,
  MidiPortPicker,
  type HardwareChoice,
} from './HardwarePickers';
import {PairBridgeDialog} from './PairBridgeDialog';
import {RemoteButtonsDialog} from './RemoteButtonsDialog';

interface DeviceDialogProps {
  kind: DeviceKind;
  /** Omit to add a device. */
  device?: Device;
}

interface DeviceFormProps {
  title: string;
  device: Device;
  onSave(fields: Partial<Device>): Result<unknown>;
}

const REMOTE_CHOICES = [
  {value: 'keyboard', label: 'Pedal or clicker'},
  {value: 'bthome', label: 'BTHome button'},
] as const;

function NetworkDeviceForm({title, device, onSave}: DeviceFormProps) {
  const nameField = useFormField(device.name, validateName);
  const hostField = useFormField(device.host ?? '', text => {
    const host = normalizeHostText(text);
    return validateInput(deviceSchema, {...device, host}, 'The device').host;
  });
  const portField = useFormField(String(device.port), text =>
    parseNumberInRange(text, RANGES.networkPort),
  );
  const universeField = useFormField(
    formatNumberRanges(device.universes),
    text => parseNumberRanges(text, RANGES.dmxUniverse),
  );

  function submitDevice() {
    const name = nameField.readValue();
    const host = hostField.readValue();
    const port = portField.readValue();
    const universes = universeField.readValue();
    return name.ok && host.ok && port.ok && universes.ok
      ? onSave({
          name: name.value,
          host: host.value,
          port: port.value,
          universes: universes.value,
        })
      : null;
  }

  return (
    <FormDialog title={title} submitLabel="Save" onSubmit={submitDevice}>
      <InputField
        label="Name"
        autoCapitalize="sentences"
        {...nameField.inputProps}
      />
      <View style={layoutStyles.fieldRow}>
        <InputField
          label="IP address"
          keyboardType="numbers-and-punctuation"
          style={layoutStyles.fill}
          {...hostField.inputProps}
        />
        <InputField
          label="Port"
          keyboardType="number-pad"
          style={styles.port}
          {...portField.inputProps}
        />
      </View>
      {device.kind === 'artnet' && (
        <InputField
          label="Universes"
          hint="counted from 0, such as 0-3"
          placeholder="All"
          keyboardType="numbers-and-punctuation"
          {...universeField.inputProps}
        />
      )}
    </FormDialog>
  );
}

function PeripheralForm({title, device, onSave}: DeviceFormProps) {
  const {kind} = device;
  const idField = kind === 'midi' ? 'midiPortId' : 'bleId';
  const nameField = useFormField(device.name, validateName);
  const [hardwareId, setHardwareId] = useState(device[idField]);
  const [remoteType, setRemoteType] = useState<'keyboard' | 'bthome'>(
    device.bleId ? 'bthome' : 'keyboard',
  );
  const isKeyboard = kind === 'remote' && remoteType === 'keyboard';

  function selectHardware({id, name}: HardwareChoice): void {
    setHardwareId(id);
    if (nameField.inputProps.value === DEVICE_KIND_INFO[kind].label) {
      nameField.inputProps.onChangeText(name);
    }
  }

  function submitDevice(): Result<unknown> | null {
    const name = nameField.readValue();
    if (!isKeyboard && hardwareId === null) {
      return {ok: false, message: 'Choose one from the list.'};
    }
    return name.ok
      ? onSave({name: name.value, [idField]: isKeyboard ? null : hardwareId})
      : null;
  }

  const pickerProps = {selectedId: hardwareId, onSelect: selectHardware};
  return (
    <FormDialog title={title} submitLabel="Save" onSubmit={submitDevice}>
      <InputField
        label="Name"
        autoCapitalize="sentences"
        {...nameField.inputProps}
      />
      {kind === 'remote' && (
        <ChoiceGroup
          label="Remote type"
          choices={REMOTE_CHOICES}
          value={remoteType}
          onChange={setRemoteType}
        />
      )}
      {kind === 'midi' && <MidiPortPicker {...pickerProps} />}
      {kind !== 'midi' && !isKeyboard && (
        <BleDevicePicker isButtonOnly={kind === 'remote'} {...pickerProps} />
      )}
    </FormDialog>
  );
}

export function DeviceDialog({kind, device: savedDevice}: DeviceDialogProps) {
  const {tryEdit} = useEdits();
  const {openDialog} = useDialogs();
  const {label, defaultPort} = DEVICE_KIND_INFO[kind];
  const device = savedDevice ?? createDefaultDevice(kind, 'unsaved');
  const Form = defaultPort === null ? PeripheralForm : NetworkDeviceForm;

  function continueSetup([deviceId]: readonly Id[]): void {
    if (kind === 'bulb') {
      openDialog({
        type: 'custom',
        content: <PairBridgeDialog deviceId={deviceId} />,
      });
    } else if (kind === 'remote') {
      openDialog({
        type: 'custom',
        content: <RemoteButtonsDialog deviceId={deviceId} />,
      });
    }
  }

  const saveDevice = (fields: Partial<Device>) =>
    savedDevice
      ? tryEdit(updateDevice({deviceId: device.id, fields}))
      : tryEdit(addDevice({device: {...device, ...fields}}), continueSetup);

  return (
    <Form
      title={`${savedDevice ? 'Edit' : 'New'} ${label}`}
      device={device}
      onSave={saveDevice}
    />
  );
}

const styles = StyleSheet.create({
  port: {width: 112},
});
