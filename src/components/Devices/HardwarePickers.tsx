import {useCallback, useEffect, useState} from 'react';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {ErrorText} from '@/components/Fields/FieldFrame';
import {OptionRow} from '@/components/OptionRow';
import {useApp} from '@/hooks/useApp';
import type {FoundBleDevice, MidiPort, Result} from '@/types';

export interface HardwareChoice {
  id: string;
  name: string;
}

interface HardwarePickerProps {
  selectedId: string | null;
  onSelect(choice: HardwareChoice): void;
}

function HardwareRows({
  choices,
  selectedId,
  onSelect,
}: HardwarePickerProps & {choices: HardwareChoice[]}) {
  return choices.map(choice => (
    <OptionRow
      key={choice.id}
      label={choice.name}
      icon={choice.id === selectedId ? 'disc' : 'circle'}
      isChecked={choice.id === selectedId}
      onSelect={() => onSelect(choice)}
    />
  ));
}

export function MidiPortPicker(props: HardwarePickerProps) {
  const {deviceController} = useApp();
  const [ports, setPorts] = useState<Result<MidiPort[]> | null>(null);
  const loadPorts = useCallback(() => {
    deviceController.listMidiPorts().then(setPorts);
  }, [deviceController]);
  useEffect(loadPorts, [loadPorts]);

  return (
    <>
      {ports?.ok ? (
        <HardwareRows choices={ports.value} {...props} />
      ) : (
        <ErrorText message={ports?.message} />
      )}
      {ports?.ok && ports.value.length === 0 && (
        <AppText tone="muted">
          No MIDI ports found. Connect an instrument.
        </AppText>
      )}
      <AppButton label="Look again" icon="refresh-cw" onPress={loadPorts} />
    </>
  );
}

export function BleDevicePicker({
  isButtonOnly,
  ...props
}: HardwarePickerProps & {isButtonOnly: boolean}) {
  const {deviceController} = useApp();
  const [scan, setScan] = useState<Result<FoundBleDevice[]>>({
    ok: true,
    value: [],
  });
  useEffect(
    () =>
      deviceController.scanBleDevices(
        value => setScan({ok: true, value}),
        message => setScan({ok: false, message}),
      ),
    [deviceController],
  );
  if (!scan.ok) {
    return <ErrorText message={scan.message} />;
  }
  const choices = scan.value
    .filter(found => found.isButton || !isButtonOnly)
    .map(({bleId, name}) => ({id: bleId, name}));
  return (
    <>
      <HardwareRows choices={choices} {...props} />
      <AppText tone="muted">
        {isButtonOnly
          ? 'Searching. Press the button to wake it.'
          : 'Searching…'}
      </AppText>
    </>
  );
}
