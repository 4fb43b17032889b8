import type {Clock, TimeAnchor} from '@/types';

interface TimeSource {
  now(): number;
}

/** Entry points pass `performance` and `Date`. */
export function createClock(
  monotonicSource: TimeSource,
  wallSource: TimeSource,
): Clock {
  return {
    now: () => monotonicSource.now(),
    getWallTimeMs: () => wallSource.now(),
    spinUntil(deadlineMs) {
      while (monotonicSource.now() < deadlineMs) {
        // Yielding here would let a render start and overrun deadlineMs.
      }
    },
  };
}

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getWallTimeMs()).toISOString();
}

export function readAnchor(anchor: TimeAnchor, nowMs: number): number {
  return anchor.valueMs + anchor.rate * (nowMs - anchor.atMs);
}
