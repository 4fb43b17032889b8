import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type {Alarm, CancelTimer, Clock, Scheduler} from '@/types';
import {createSpinBudget} from './spinBudget';

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

/** An ordinary timer does not start this close to a precise deadline. */
const PRECISE_CLEARANCE_MS = 5;
/** After this long the thread is yielded to input, even if more timers are due. */
const MAX_RUN_MS = 100;

export function createScheduler(clock: Clock, alarm: Alarm): Scheduler {
  // Both queues are sorted by deadlineMs, then by insertion order.
  const preciseTimers: Timer[] = [];
  const ordinaryTimers: Timer[] = [];
  const spinBudget = createSpinBudget(alarm.jitterMs);
  let alarmAtMs = Infinity;
  let isRunningTimers = false;

  function getNextDeadlineMs(queue: Timer[]): number {
    return queue[0]?.deadlineMs ?? Infinity;
  }

  function getPreciseWakeMs(): number {
    const deadlineMs = getNextDeadlineMs(preciseTimers);
    return deadlineMs - spinBudget.getLeadMs(deadlineMs);
  }

  function updateAlarm(): void {
    if (isRunningTimers) {
      return;
    }
    const nowMs = clock.now();
    const wakeAtMs = Math.max(
      nowMs,
      Math.min(getPreciseWakeMs(), getNextDeadlineMs(ordinaryTimers)),
    );
    // An alarm that is already set earlier is kept: it re-arms when it fires.
    if (wakeAtMs < alarmAtMs) {
      alarmAtMs = wakeAtMs;
      alarm.set(wakeAtMs - nowMs, runDueTimers);
    } else if (wakeAtMs === Infinity) {
      alarmAtMs = Infinity;
      alarm.clear();
    }
  }

  /** Ordinary timers still run during a spin, but never so late as to delay a cue. */
  function takeNextTimer(): Timer | undefined {
    const nowMs = clock.now();
    const ordinaryAtMs = Math.max(nowMs, getNextDeadlineMs(ordinaryTimers));
    if (getPreciseWakeMs() > nowMs) {
      return ordinaryAtMs === nowMs ? ordinaryTimers.shift() : undefined;
    }
    const clearanceMs = getNextDeadlineMs(preciseTimers) - ordinaryAtMs;
    return clearanceMs > PRECISE_CLEARANCE_MS
      ? ordinaryTimers.shift()
      : preciseTimers.shift();
  }

  function runTimer({deadlineMs, callback}: Timer): void {
    const startMs = clock.now();
    clock.spinUntil(deadlineMs);
    callback();
    spinBudget.recordThreadUse(startMs, clock.now());
  }

  function runDueTimers(): void {
    spinBudget.recordDelay(clock.now() - alarmAtMs, clock.now());
    const yieldAtMs = clock.now() + MAX_RUN_MS;
    alarmAtMs = Infinity;
    isRunningTimers = true;
    try {
      for (let timer = takeNextTimer(); timer; timer = takeNextTimer()) {
        runTimer(timer);
        if (clock.now() >= yieldAtMs) {
          break;
        }
      }
    } finally {
      isRunningTimers = false;
      updateAlarm();
    }
  }

  function addTimer(queue: Timer[], timer: Timer): CancelTimer {
    const insertIndex = sortedLastIndexBy(queue, timer, t => t.deadlineMs);
    queue.splice(insertIndex, 0, timer);
    updateAlarm();
    return () => {
      const timerIndex = queue.indexOf(timer);
      if (timerIndex >= 0) {
        queue.splice(timerIndex, 1);
        updateAlarm();
      }
    };
  }

  return {
    scheduleAt: (deadlineMs, callback) =>
      addTimer(ordinaryTimers, {deadlineMs, callback}),
    scheduleAfter: (delayMs, callback) =>
      addTimer(ordinaryTimers, {deadlineMs: clock.now() + delayMs, callback}),
    schedulePreciseAt: (deadlineMs, callback) =>
      addTimer(preciseTimers, {deadlineMs, callback}),
    expectBusyThread() {
      spinBudget.recordDelay(Infinity, clock.now());
      updateAlarm();
    },
  };
}
