import type {Cue, FiredCue} from '@/types';

const MAX_TRIGGER_LATENESS_SECONDS = 2;

export const TOO_LATE = {
  ok: false,
  message: `Not sent: more than ${MAX_TRIGGER_LATENESS_SECONDS} s late.`,
} as const;

/** A trigger is an event rather than a state, so sending it late does harm. */
function isTrigger(cue: Cue): boolean {
  return cue.kind === 'midi'
    ? cue.payload.type !== 'pc'
    : cue.kind === 'osc' || cue.kind === 'ble';
}

/** After this time the cue fails with `TOO_LATE`, whether a stall or a queue delayed it. */
export function getExpiryAtMs({cue, dueAtMs}: FiredCue): number {
  return isTrigger(cue)
    ? dueAtMs + MAX_TRIGGER_LATENESS_SECONDS * 1000
    : Infinity;
}
