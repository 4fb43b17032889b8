import {createScheduler} from '@/utils/scheduler';
import {createFakeAudio} from './fakeAudio';
import {createFakeBle} from './fakeBle';
import {createFakeFiles} from './fakeFiles';
import {createFakeHttp} from './fakeHttp';
import {createFakeKeyValueStores} from './fakeKeyValueStore';
import {createFakeMidi} from './fakeMidi';
import {
  createFakeKeys,
  createFakeLifecycle,
  createFakeLink,
  createFakePermissions,
  createFakeSecrets,
} from './fakePlatform';
import {createFakeTime} from './fakeTime';
import {createFakeUdp} from './fakeUdp';

/** The app's alarm is one timer among the fake devices' own delays. */
function createAppAlarm(scheduler) {
  let cancelTimer = null;

  function clear() {
    cancelTimer?.();
    cancelTimer = null;
  }

  function set(delayMs, onFire) {
    clear();
    cancelTimer = scheduler.scheduleAfter(delayMs, () => {
      cancelTimer = null;
      onFire();
    });
  }

  return {jitterMs: 0, set, clear, isSet: () => cancelTimer !== null};
}

/**
 * A whole Rig, plus `time` to advance it and `keyValueStores` to inspect it.
 * Pass another rig's `keyValueStores` to simulate a relaunch.
 */
export function createFakeRig({
  keyValueStores = createFakeKeyValueStores(),
} = {}) {
  const time = createFakeTime();
  const {clock} = time;
  const scheduler = createScheduler(clock, time.alarm);
  return {
    clock,
    alarm: createAppAlarm(scheduler),
    openKeyValueStore: keyValueStores.openKeyValueStore,
    secrets: createFakeSecrets(),
    files: createFakeFiles(),
    udp: createFakeUdp({clock, scheduler}),
    http: createFakeHttp({clock, scheduler}),
    link: createFakeLink(),
    audio: createFakeAudio(clock),
    midi: createFakeMidi({clock, scheduler}),
    ble: createFakeBle({clock, scheduler}),
    keys: createFakeKeys(),
    permissions: createFakePermissions(),
    lifecycle: createFakeLifecycle(),

    time,
    keyValueStores,
  };
}
