import {SEND_TIMEOUT_MS} from '@/config/limits';
import type {CancelTimer, Result, Scheduler} from '@/types';
import {createTimer} from '@/utils/timer';
import {describeError, type Failure, TIMED_OUT} from './outcomes';
import type {ServiceContext} from './session';

const STALL_THRESHOLD_MS = 5;
const STALL_GRACE_MS = 50;

/** Retries after each of `delaysMs` in turn, then repeats the last delay. */
export function createBackoff(
  scheduler: Scheduler,
  delaysMs: readonly number[],
  retry: () => void,
) {
  const timer = createTimer(scheduler, retry);
  let failureCount = 0;
  return {
    scheduleRetry() {
      timer.start(delaysMs[Math.min(failureCount, delaysMs.length - 1)]);
      failureCount += 1;
    },
    resetDelay() {
      failureCount = 0;
    },
    cancelRetry: timer.stop,
  };
}

/**
 * After the JavaScript thread has been blocked, a driver's answer can be queued
 * behind the alarm. A timeout that fires late therefore waits a little longer.
 */
export function scheduleTimeout(
  {rig, scheduler}: ServiceContext,
  deadlineMs: number,
  onTimeout: () => void,
): CancelTimer {
  let cancelTimer = scheduler.scheduleAt(deadlineMs, () => {
    if (rig.clock.now() - deadlineMs > STALL_THRESHOLD_MS) {
      cancelTimer = scheduler.scheduleAfter(STALL_GRACE_MS, onTimeout);
    } else {
      onTimeout();
    }
  });
  return () => cancelTimer();
}

interface TimeoutOptions extends ServiceContext {
  rejectionFailure: Failure;
  timeoutMs?: number;
}

/** Never rejects. Resolves to `TIMED_OUT` itself after `timeoutMs`. */
export function settleWithTimeout<Value>(
  operation: Promise<Value>,
  options: TimeoutOptions,
): Promise<Result<Value>> {
  const {rig, rejectionFailure, timeoutMs = SEND_TIMEOUT_MS} = options;
  const deadlineMs = rig.clock.now() + timeoutMs;
  return new Promise(resolve => {
    const cancelTimer = scheduleTimeout(options, deadlineMs, () =>
      resolve(TIMED_OUT),
    );
    function settle(result: Result<Value>): void {
      cancelTimer();
      resolve(result);
    }
    operation.then(
      value => settle({ok: true, value}),
      error => settle(describeError(error, rejectionFailure)),
    );
  });
}
