import type {Alarm} from '@/types';

// Node's timers have 1 ms resolution, and the delay is rounded up.
const JITTER_MS = 2;

export function createNodeAlarm(): Alarm {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  return {
    jitterMs: JITTER_MS,
    set(delayMs, onFire) {
      clearTimeout(timeout);
      timeout = setTimeout(onFire, Math.ceil(delayMs));
    },
    clear: () => clearTimeout(timeout),
  };
}
