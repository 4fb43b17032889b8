import type {Rig} from '@/types';
import {createClock} from '@/utils/clock';
import {createFetchHttpClient} from '@/utils/fetchHttpClient';
import {createAlarm} from './alarm';
import {createAudioDriver} from './audio';
import {createBleDriver} from './ble';
import {createFileAccess} from './files';
import {createKeyEventSource} from './keys';
import {openKeyValueStore} from './keyValueStore';
import {createAppLifecycle} from './lifecycle';
import {createLinkMonitor} from './link';
import {createMidiDriver} from './midi';
import {createPermissionGateway} from './permissions';
import {createSecretStore} from './secrets';
import {createUdpTransport} from './udp';

// React Native provides this global without a type declaration.
declare const performance: {now(): number};

export function createNativeRig(): Rig {
  const clock = createClock(performance, Date);
  const lifecycle = createAppLifecycle();
  return {
    clock,
    alarm: createAlarm(),
    openKeyValueStore,
    secrets: createSecretStore(),
    files: createFileAccess(),
    udp: createUdpTransport(),
    http: createFetchHttpClient(fetch),
    link: createLinkMonitor(),
    audio: createAudioDriver({clock, lifecycle}),
    midi: createMidiDriver(),
    ble: createBleDriver(),
    keys: createKeyEventSource(),
    permissions: createPermissionGateway(),
    lifecycle,
  };
}
