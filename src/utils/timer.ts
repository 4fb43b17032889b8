import type {CancelTimer, Scheduler} from '@/types';

/** A one-shot timer. Starting it again replaces the pending deadline. */
export function createTimer(scheduler: Scheduler, onFire: () => void) {
  let cancelTimer: CancelTimer | null = null;

  function stop(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function start(delayMs: number): void {
    stop();
    cancelTimer = scheduler.scheduleAfter(delayMs, () => {
      cancelTimer = null;
      onFire();
    });
  }

  /** Keeps the pending deadline, if there is one. */
  function startIfStopped(delayMs: number): void {
    if (!cancelTimer) {
      start(delayMs);
    }
  }

  return {start, startIfStopped, stop, isRunning: () => cancelTimer !== null};
}
