import {SEND_TIMEOUT_MS} from '@/config/limits';
import type {Scheduler} from '@/types';
import {type Failure, TIMED_OUT} from './outcomes';
import type {SendOutcome} from './session';

/** Holds sends in order, for at most `SEND_TIMEOUT_MS`, while a device connects. */
export function createPendingSends(scheduler: Scheduler) {
  const releaseCallbacks = new Set<(failure: Failure | null) => void>();

  function add(send: () => Promise<SendOutcome>): Promise<SendOutcome> {
    return new Promise(resolve => {
      const cancelTimer = scheduler.scheduleAfter(SEND_TIMEOUT_MS, () =>
        release(TIMED_OUT),
      );
      function release(failure: Failure | null): void {
        cancelTimer();
        releaseCallbacks.delete(release);
        resolve(failure ?? send());
      }
      releaseCallbacks.add(release);
    });
  }

  function releaseAll(failure: Failure | null): void {
    [...releaseCallbacks].forEach(release => release(failure));
  }

  return {
    add,
    sendAll: () => releaseAll(null),
    failAll: (failure: Failure) => releaseAll(failure),
  };
}
