import {createFailure} from '@/services/outcomes';
import type {Clock, SendResult} from '@/types';

const STALE_WINDOW_MS = 500;
const STALE_PRESSES_IGNORED = createFailure(
  'Ignored presses that were made before the remote reconnected.',
);

interface StalePressFilterOptions {
  clock: Clock;
  logResult(result: SendResult): void;
}

/** A remote that has just reconnected can deliver presses made while it was away. */
export function createStalePressFilter({
  clock,
  logResult,
}: StalePressFilterOptions) {
  let loggedConnectedAtMs: number | null = null;

  /** Logs only the first press that it rejects after each reconnection. */
  function acceptPress(connectedAtMs: number): boolean {
    if (clock.now() - connectedAtMs >= STALE_WINDOW_MS) {
      return true;
    }
    if (connectedAtMs !== loggedConnectedAtMs) {
      loggedConnectedAtMs = connectedAtMs;
      logResult(STALE_PRESSES_IGNORED);
    }
    return false;
  }

  return {acceptPress};
}
