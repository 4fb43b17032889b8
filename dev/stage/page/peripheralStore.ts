import {createStore, type StoreApi} from 'zustand/vanilla';

/** The state of the stand-ins that live in the page. */
interface PeripheralState {
  isWifiOn: boolean;
  isBluetoothAllowed: boolean;
  /** Newest first. */
  midiMessages: readonly Uint8Array[];
  /** Newest first. */
  bleWrites: readonly Uint8Array[];
}

export type PeripheralStore = StoreApi<PeripheralState>;

const MAX_RECORDED_MESSAGE_COUNT = 3;

export function createPeripheralStore(): PeripheralStore {
  return createStore<PeripheralState>(() => ({
    isWifiOn: true,
    isBluetoothAllowed: true,
    midiMessages: [],
    bleWrites: [],
  }));
}

export function recordMessage(
  store: PeripheralStore,
  listName: 'midiMessages' | 'bleWrites',
  bytes: Uint8Array,
): void {
  const messages = [bytes.slice(), ...store.getState()[listName]];
  store.setState({[listName]: messages.slice(0, MAX_RECORDED_MESSAGE_COUNT)});
}
