import type {Scheduler} from '@/types';

/**
 * Lets a render fire the cues that fall due during it. The alarm cannot
 * interrupt a render, and on a tablet a screen can take 100 ms or more.
 */
export function createRenderCheckpoint(scheduler: Scheduler) {
  const deferredWrites: Array<() => void> = [];
  let isRendering = false;

  function flushWrites(): void {
    deferredWrites.splice(0).forEach(write => write());
  }

  return {
    fireDueCues(): void {
      isRendering = true;
      try {
        scheduler.runOutputTimers();
      } finally {
        isRendering = false;
      }
    },

    /** Wraps a store write that a cue can cause, because no store may change during a render. */
    deferDuringRender<Value>(write: (value: Value) => void) {
      return (value: Value): void => {
        deferredWrites.push(() => write(value));
        if (isRendering) {
          scheduler.scheduleAfter(0, flushWrites);
        } else {
          flushWrites();
        }
      };
    },
  };
}
