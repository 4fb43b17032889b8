import {setImmediate} from 'node:timers/promises';

/** Works with real and fake timers. */
export function flushPromises() {
  return setImmediate();
}
