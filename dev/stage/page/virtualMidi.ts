import noop from 'lodash/noop';
import type {MidiDriver} from '@/types';
import {STAGE_MIDI_PORT} from '../../addresses';
import {recordMessage, type PeripheralStore} from './peripheralStore';

export function createVirtualMidi(store: PeripheralStore): MidiDriver {
  let openPortId: string | null = null;
  return {
    listPorts: async () => [STAGE_MIDI_PORT],
    async openPort(portId) {
      if (portId !== STAGE_MIDI_PORT.id) {
        throw new Error(`MIDI port ${portId} does not exist`);
      }
      openPortId = portId;
    },
    async sendBytes(portId, bytes) {
      if (portId !== openPortId) {
        throw new Error(`MIDI port ${portId} is not open`);
      }
      recordMessage(store, 'midiMessages', bytes);
    },
    subscribeToPortChanges: () => noop,
  };
}
