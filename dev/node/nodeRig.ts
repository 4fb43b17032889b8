import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import type {KeyValueStoreName, Rig} from '@/types';
import {createClock} from '@/utils/clock';
import {UserError} from '@/utils/errors';
import {createMemoryStore, createSecretStore} from '../memoryStorage';
import type {NetworkScope} from './loopbackGuard';
import {createNodeAlarm} from './nodeAlarm';
import {createNodeHttp} from './nodeHttp';
import {createNodeUdp, getLocalHost} from './nodeUdp';

const ignoreSubscription = () => noop;

function rejectAsUnavailable(featureName: string): Promise<never> {
  return Promise.reject(
    new UserError(`${featureName} is not available in rehearse.`),
  );
}

/** Real clock, UDP and HTTP; in-memory storage; no sounds, MIDI ports or Bluetooth. */
export function createNodeRig(scope: NetworkScope): Rig {
  const linkState = {isConnected: true, address: getLocalHost(scope)};
  return {
    clock: createClock(performance, Date),
    alarm: createNodeAlarm(),
    openKeyValueStore: memoize((_name: KeyValueStoreName) =>
      createMemoryStore(),
    ),
    secrets: createSecretStore(createMemoryStore()),
    files: {
      pickTextFile: async () => null,
      saveTextFile: async () => false,
      pickSoundFile: async () => null,
      listSoundUris: async () => [],
      deleteSound: async () => {},
    },
    udp: createNodeUdp(scope),
    http: createNodeHttp(scope),
    link: {getState: () => linkState, subscribe: ignoreSubscription},
    audio: {
      openVoice: () => rejectAsUnavailable('Sound'),
      decodeSound: () => rejectAsUnavailable('Sound'),
      subscribeToInterruptions: ignoreSubscription,
    },
    midi: {
      listPorts: async () => [],
      openPort: () => rejectAsUnavailable('MIDI'),
      sendBytes: () => rejectAsUnavailable('MIDI'),
      subscribeToPortChanges: ignoreSubscription,
    },
    ble: {
      startScan: noop,
      stopScan: noop,
      connect: () => rejectAsUnavailable('Bluetooth'),
    },
    keys: {
      subscribe: ignoreSubscription,
      subscribeToConnections: ignoreSubscription,
    },
    permissions: {
      requestBluetooth: async () => true,
      openSystemSettings: async () => {},
    },
    lifecycle: {subscribeToForeground: ignoreSubscription, setKeepAwake: noop},
  };
}
