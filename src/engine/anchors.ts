import type {TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';

/** Deadlines closer than this differ only by floating-point error. */
export const TIME_EPSILON_MS = 0.001;

export function createRunningAnchor(valueMs: number, atMs: number): TimeAnchor {
  return {valueMs, atMs, rate: 1};
}

export function createFrozenAnchor(valueMs: number): TimeAnchor {
  return {valueMs, atMs: 0, rate: 0};
}

export function freezeAnchor(anchor: TimeAnchor, nowMs: number): TimeAnchor {
  return createFrozenAnchor(readAnchor(anchor, nowMs));
}

export function resumeAnchor(anchor: TimeAnchor, nowMs: number): TimeAnchor {
  return anchor.rate === 0
    ? createRunningAnchor(anchor.valueMs, nowMs)
    : anchor;
}

/** When `anchor` reaches `valueMs`. A frozen anchor gives Infinity. */
export function getDeadlineMs(anchor: TimeAnchor, valueMs: number): number {
  return anchor.rate === 0
    ? Infinity
    : anchor.atMs + (valueMs - anchor.valueMs);
}

/** Counts down to the moment when `anchor` reaches `endMs`. */
export function createCountdown(anchor: TimeAnchor, endMs: number): TimeAnchor {
  return {
    valueMs: endMs - anchor.valueMs,
    atMs: anchor.atMs,
    rate: anchor.rate === 0 ? 0 : -1,
  };
}
