import type {MidiDriver} from '@/types';
import NativeMidi from './specs/NativeMidi';

export function createMidiDriver(): MidiDriver {
  NativeMidi.startObservingPorts();
  return {
    listPorts: () => NativeMidi.listPorts(),
    openPort: portId => NativeMidi.openPort(portId),
    sendBytes: (portId, bytes) =>
      NativeMidi.sendBytes(portId, Array.from(bytes)),
    subscribeToPortChanges(listener) {
      const subscription = NativeMidi.onPortsChanged(listener);
      return () => subscription.remove();
    },
  };
}
