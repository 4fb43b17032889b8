import capitalize from 'lodash/capitalize';
import {useStore} from 'zustand';
import type {RemoteGesture} from '@/types';
import {STAGE_BLE_DEVICE, STAGE_BUTTON, STAGE_MIDI_PORT} from '../../addresses';
import type {PeripheralStore} from '../page/peripheralStore';
import {MessageList, StageCard} from './StageCard';

const GESTURES: RemoteGesture[] = ['click', 'double', 'hold'];
const MIDI_STATUS_NAMES: Record<number, string> = {
  0x80: 'Note off',
  0x90: 'Note on',
  0xb0: 'Control change',
  0xc0: 'Program change',
};

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join(' ')
    .toUpperCase();
}

function formatMidiMessage(bytes: Uint8Array): string {
  const name = MIDI_STATUS_NAMES[bytes[0] & 0xf0];
  return `${name} · channel ${(bytes[0] & 0x0f) + 1} · ${formatHex(bytes)}`;
}

export function MidiCard({peripherals}: {peripherals: PeripheralStore}) {
  const messages = useStore(peripherals, state => state.midiMessages);
  return (
    <StageCard kind="midi" title="MIDI port" address={STAGE_MIDI_PORT.name}>
      <MessageList lines={messages.map(formatMidiMessage)} />
    </StageCard>
  );
}

export function BleCard({peripherals}: {peripherals: PeripheralStore}) {
  const writes = useStore(peripherals, state => state.bleWrites);
  return (
    <StageCard kind="ble" title="BLE device" address={STAGE_BLE_DEVICE.name}>
      <MessageList lines={writes.map(formatHex)} />
    </StageCard>
  );
}

export function ButtonCard({onPress}: {onPress(gesture: RemoteGesture): void}) {
  return (
    <StageCard kind="remote" title="Button remote" address={STAGE_BUTTON.name}>
      <div className="stage-columns">
        {GESTURES.map(gesture => (
          <button
            key={gesture}
            className="stage-button"
            onClick={() => onPress(gesture)}>
            {capitalize(gesture)}
          </button>
        ))}
      </div>
    </StageCard>
  );
}
