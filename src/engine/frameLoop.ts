import type {Clock, Scheduler} from '@/types';
import {createDeadlineTimer} from './deadlineTimer';

interface FrameLoopOptions {
  clock: Clock;
  scheduler: Scheduler;
  onFrame(nowMs: number): void;
}

/** Calls `onFrame` on a fixed grid of deadlines, and skips those missed in a stall. */
export function createFrameLoop({clock, scheduler, onFrame}: FrameLoopOptions) {
  const timer = createDeadlineTimer({
    schedule: scheduler.scheduleFrameAt,
    onDeadline: runFrame,
  });
  let periodMs = Infinity;
  let originAtMs = 0;
  let frameIndex = 0;

  function scheduleNextFrame(nowMs: number): void {
    const elapsedFrameCount = Math.floor((nowMs - originAtMs) / periodMs);
    frameIndex = Math.max(frameIndex, elapsedFrameCount) + 1;
    timer.setDeadline(originAtMs + frameIndex * periodMs);
  }

  function runFrame(): void {
    const nowMs = clock.now();
    scheduleNextFrame(nowMs);
    onFrame(nowMs);
  }

  /** A `rateHz` of null stops the loop. */
  function setRate(rateHz: number | null, nowMs: number): void {
    const nextPeriodMs = rateHz === null ? Infinity : 1000 / rateHz;
    if (nextPeriodMs !== periodMs) {
      periodMs = nextPeriodMs;
      originAtMs = nowMs;
      frameIndex = 0;
      scheduleNextFrame(nowMs);
    }
  }

  return {setRate};
}
