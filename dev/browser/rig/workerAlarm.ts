import type {Alarm} from '@/types';
import type {AlarmRequest} from './alarmWorker';

// Equal to the tablet alarm's, so that timing measured here does not flatter it.
const JITTER_MS = 5;

/** As on the tablet, only the timer runs on another thread; `onFire` runs on the page's. */
export function createWorkerAlarm(): Alarm {
  const worker = new Worker(new URL('./alarmWorker.ts', import.meta.url), {
    type: 'module',
  });
  let generation = 0;
  let onFire: (() => void) | undefined;

  worker.onmessage = ({data: firedGeneration}: MessageEvent<number>) => {
    if (firedGeneration === generation) {
      onFire?.();
    }
  };

  return {
    jitterMs: JITTER_MS,
    set(delayMs, callback) {
      generation += 1;
      onFire = callback;
      worker.postMessage({generation, delayMs} satisfies AlarmRequest);
    },
    clear() {
      generation += 1;
    },
  };
}
