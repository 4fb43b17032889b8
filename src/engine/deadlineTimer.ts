import type {CancelTimer, Scheduler} from '@/types';

interface DeadlineTimerOptions {
  schedule: Scheduler['scheduleAt'];
  onDeadline(): void;
}

/** A one-shot timer whose deadline can be replaced. */
export function createDeadlineTimer({
  schedule,
  onDeadline,
}: DeadlineTimerOptions) {
  let scheduledAtMs = Infinity;
  let cancelTimer: CancelTimer | null = null;

  function handleDeadline(): void {
    scheduledAtMs = Infinity;
    cancelTimer = null;
    onDeadline();
  }

  /** A `deadlineMs` of Infinity cancels the timer. */
  function setDeadline(deadlineMs: number): void {
    if (deadlineMs !== scheduledAtMs) {
      cancelTimer?.();
      scheduledAtMs = deadlineMs;
      cancelTimer =
        deadlineMs === Infinity ? null : schedule(deadlineMs, handleDeadline);
    }
  }

  return {setDeadline};
}
