import {formatHex} from '../support/hex';
import {createEmitter, createResponder} from './fakeSupport';

export const FAKE_MIDI_PORT = {id: 'fake-synth', name: 'Fake synth'};

/** A MidiDriver with one port, which must be opened again after replugging. */
export function createFakeMidi({clock, scheduler}) {
  const {respond, setBehavior} = createResponder(scheduler);
  const portChanges = createEmitter();
  const sentMessages = [];
  let isPluggedIn = true;
  let isOpen = false;

  return {
    listPorts: () => respond(() => (isPluggedIn ? [FAKE_MIDI_PORT] : [])),
    openPort: portId =>
      respond(() => {
        if (!isPluggedIn || portId !== FAKE_MIDI_PORT.id) {
          throw new Error(`No MIDI port with id "${portId}"`);
        }
        isOpen = true;
      }),
    async sendBytes(portId, bytes) {
      if (!isOpen) {
        throw new Error(`MIDI port "${portId}" is not open`);
      }
      sentMessages.push({hex: formatHex(bytes), atMs: clock.now()});
      return respond(() => {});
    },
    subscribeToPortChanges: portChanges.subscribe,

    sentMessages,
    setBehavior,
    setPluggedIn(nextIsPluggedIn) {
      isPluggedIn = nextIsPluggedIn;
      isOpen = false;
      portChanges.emit();
    },
  };
}
