export interface Clock {
  /** Monotonic milliseconds. All deadlines and `...AtMs` values use this clock. */
  now(): number;
  /** Unix time in milliseconds, for timestamps only. */
  getWallTimeMs(): number;
  /** Blocks the thread until `now() >= deadlineMs`. */
  spinUntil(deadlineMs: number): void;
}

/** A single one-shot timer. It can fire early, so callers re-read the clock. */
export interface Alarm {
  /** How late the alarm can fire on an idle thread. */
  readonly jitterMs: number;
  /** Replaces the pending timer. */
  set(delayMs: number, onFire: () => void): void;
  clear(): void;
}

export type CancelTimer = () => void;

/** Multiplexes any number of timers onto one `Alarm`. */
export interface Scheduler {
  scheduleAt(deadlineMs: number, callback: () => void): CancelTimer;
  scheduleAfter(delayMs: number, callback: () => void): CancelTimer;
  /** Like `scheduleAt`, for an output frame, which `runOutputTimers` also runs. */
  scheduleFrameAt(deadlineMs: number, callback: () => void): CancelTimer;
  /** Wakes early and spins to `deadlineMs`. It costs processor time: use it for cues only. */
  schedulePreciseAt(deadlineMs: number, callback: () => void): CancelTimer;
  /** Makes precise timers wake earlier for the next few seconds. */
  expectBusyThread(): void;
  /** Runs the precise and frame timers that the alarm would run if it could interrupt the caller. */
  runOutputTimers(): void;
}

/** A time that changes linearly: `valueMs + rate * (clock.now() - atMs)`. */
export interface TimeAnchor {
  valueMs: number;
  atMs: number;
  rate: -1 | 0 | 1;
}
