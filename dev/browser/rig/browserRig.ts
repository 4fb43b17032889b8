import noop from 'lodash/noop';
import type {BleDriver, Rig} from '@/types';
import {createClock} from '@/utils/clock';
import {createSecretStore} from '../../memoryStorage';
import type {RelayClient} from '../../relay/relayClient';
import type {PeripheralStore} from '../../stage/page/peripheralStore';
import {createVirtualMidi} from '../../stage/page/virtualMidi';
import {createVirtualWifi} from '../../stage/page/virtualWifi';
import {browserFiles} from './browserFiles';
import {browserKeys} from './browserKeys';
import {loadBrowserStorage} from './browserStorage';
import {createWebAudio} from './webAudio';
import {createWorkerAlarm} from './workerAlarm';

interface BrowserRigOptions {
  relay: RelayClient;
  peripherals: PeripheralStore;
  bluetooth: BleDriver;
}

export async function createBrowserRig({
  relay,
  peripherals,
  bluetooth,
}: BrowserRigOptions): Promise<Rig> {
  const clock = createClock(performance, Date);
  const alarm = createWorkerAlarm();
  const openKeyValueStore = await loadBrowserStorage();
  return {
    clock,
    alarm,
    openKeyValueStore,
    secrets: createSecretStore(openKeyValueStore('secrets')),
    files: browserFiles,
    ...createVirtualWifi(relay, peripherals),
    audio: createWebAudio(clock),
    midi: createVirtualMidi(peripherals),
    ble: bluetooth,
    keys: browserKeys,
    permissions: {
      requestBluetooth: async () => peripherals.getState().isBluetoothAllowed,
      openSystemSettings: async () =>
        peripherals.setState({isBluetoothAllowed: true}),
    },
    lifecycle: {
      // On a tablet, the user changes a permission in Settings and then returns.
      subscribeToForeground: listener =>
        peripherals.subscribe((state, previousState) => {
          if (state.isBluetoothAllowed !== previousState.isBluetoothAllowed) {
            listener();
          }
        }),
      setKeepAwake: noop,
    },
  };
}
