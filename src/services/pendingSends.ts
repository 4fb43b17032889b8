import {SEND_TIMEOUT_MS} from '@/config/limits';
import {TOO_LATE} from '@/document/lateCues';
import {type Failure, TIMED_OUT} from './outcomes';
import type {SendOutcome, ServiceContext} from './session';

/** Holds sends in order, for at most `SEND_TIMEOUT_MS`, while a device connects. */
export function createPendingSends({rig, scheduler}: ServiceContext) {
  const releaseCallbacks = new Set<(failure: Failure | null) => void>();

  function add(
    send: () => Promise<SendOutcome>,
    expiryAtMs: number,
  ): Promise<SendOutcome> {
    return new Promise(resolve => {
      const cancelTimer = scheduler.scheduleAfter(SEND_TIMEOUT_MS, () =>
        release(TIMED_OUT),
      );
      function release(failure: Failure | null): void {
        cancelTimer();
        releaseCallbacks.delete(release);
        resolve(failure ?? (rig.clock.now() > expiryAtMs ? TOO_LATE : send()));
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
