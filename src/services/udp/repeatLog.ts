import {TOO_LATE} from '@/document/lateCues';
import {CANCELLED_BY_PANIC, CANCELLED_BY_STOP} from '@/services/outcomes';
import type {DeviceContext} from '@/services/session';
import type {SendResult} from '@/types';

// Without this delay, a link that drops every other frame would fill the log.
const RECOVERY_DELAY_MS = 1000;
// These say nothing about the link.
const IGNORED_RESULTS: readonly SendResult[] = [
  CANCELLED_BY_PANIC,
  CANCELLED_BY_STOP,
  TOO_LATE,
];

/** Logs repeated frames and samples when they begin to fail and when they recover. */
export function createRepeatLog({rig, logResult}: DeviceContext) {
  let lastFailureAtMs: number | null = null;

  return {
    /** A cue has its own log entry, which also stands for the repeats after it. */
    recordCueResult(result: SendResult) {
      if (!IGNORED_RESULTS.includes(result)) {
        lastFailureAtMs = result.ok ? null : rig.clock.now();
      }
    },
    recordRepeatResult(result: SendResult) {
      if (IGNORED_RESULTS.includes(result)) {
        return;
      }
      const {ok, message} = result;
      if (!ok) {
        if (lastFailureAtMs === null) {
          logResult({ok, message: `Output is failing. ${message}`});
        }
        lastFailureAtMs = rig.clock.now();
      } else if (
        lastFailureAtMs !== null &&
        rig.clock.now() - lastFailureAtMs >= RECOVERY_DELAY_MS
      ) {
        lastFailureAtMs = null;
        logResult({ok, message: 'Output is being sent again.'});
      }
    },
  };
}
