import noop from 'lodash/noop';
import type {DeviceController} from '@/types';
import {discoverBleDevices} from './ble/discovery';
import type {DevicePools} from './devicePools';
import {createFailure, NO_DEVICE} from './outcomes';
import type {RemoteInputs} from './remotes/bthomeInput';
import type {ServiceContext} from './session';
import {settleWithTimeout} from './timers';

const MIDI_UNAVAILABLE = createFailure('MIDI is not available on this tablet.');

interface DeviceControllerOptions extends ServiceContext, RemoteInputs {
  pools: DevicePools;
  recheckPermissions(): void;
  onArtnetTest(): void;
}

export function createDeviceController({
  rig,
  scheduler,
  pools,
  scanner,
  dispatcher,
  recheckPermissions,
  onArtnetTest,
}: DeviceControllerOptions): DeviceController {
  return {
    async testDevice(deviceId) {
      const pool = Object.values(pools).find(({sessions}) =>
        sessions.has(deviceId),
      );
      if (pool === pools.artnet) {
        onArtnetTest();
      }
      return pool?.sessions.get(deviceId)?.test() ?? NO_DEVICE;
    },
    listMidiPorts: () =>
      settleWithTimeout(rig.midi.listPorts(), {
        rig,
        scheduler,
        rejectionFailure: MIDI_UNAVAILABLE,
      }),
    pairBridge: deviceId =>
      pools.bulb.sessions.get(deviceId)?.pairBridge() ?? {
        result: Promise.resolve(NO_DEVICE),
        cancel: noop,
      },
    listBulbs: async bridgeId =>
      pools.bulb.sessions.get(bridgeId)?.listBulbs() ?? NO_DEVICE,
    scanBleDevices: (onChange, onError) =>
      discoverBleDevices({scheduler, scanner, onChange, onError}),
    listBleCharacteristics: async deviceId =>
      pools.ble.sessions.get(deviceId)?.listCharacteristics() ?? NO_DEVICE,
    learnRemotePress: dispatcher.learnPress,
    recheckPermissions,
    openSystemSettings: () => rig.permissions.openSystemSettings(),
  };
}
