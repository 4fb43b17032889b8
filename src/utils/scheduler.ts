import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type {Alarm, CancelTimer, Clock, Scheduler} from '@/types';
import {createSpinBudget} from './spinBudget';

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

/** Sorted by `deadlineMs`, then by insertion order. */
type TimerQueue = Timer[];

/** No other timer starts this close to a precise deadline. */
const PRECISE_CLEARANCE_MS = 3;
/** After this long the thread is yielded to input, even if more timers are due. */
const MAX_RUN_MS = 100;

function getNextDeadlineMs(queue: TimerQueue): number {
  return queue[0]?.deadlineMs ?? Infinity;
}

export function createScheduler(clock: Clock, alarm: Alarm): Scheduler {
  const preciseTimers: TimerQueue = [];
  const frameTimers: TimerQueue = [];
  const ordinaryTimers: TimerQueue = [];
  const spinBudget = createSpinBudget(alarm.jitterMs);
  let alarmAtMs = Infinity;
  let lastRunAtMs = -Infinity;
  let isRunningTimers = false;

  function getPreciseWakeMs(): number {
    const deadlineMs = getNextDeadlineMs(preciseTimers);
    return deadlineMs - spinBudget.getLeadMs(deadlineMs);
  }

  function getEarlierQueue(): TimerQueue {
    return getNextDeadlineMs(frameTimers) < getNextDeadlineMs(ordinaryTimers)
      ? frameTimers
      : ordinaryTimers;
  }

  function updateAlarm(): void {
    if (isRunningTimers) {
      return;
    }
    const nowMs = clock.now();
    const wakeAtMs = Math.max(
      nowMs,
      Math.min(getPreciseWakeMs(), getNextDeadlineMs(getEarlierQueue())),
    );
    // An alarm that is already set earlier is kept: it re-arms when it fires.
    if (wakeAtMs < alarmAtMs) {
      alarmAtMs = wakeAtMs;
      alarm.set(wakeAtMs - nowMs, handleAlarm);
    } else if (wakeAtMs === Infinity) {
      alarmAtMs = Infinity;
      alarm.clear();
    }
  }

  /** Timers of `otherQueue` still run during a spin, but never so late as to delay a cue. */
  function takeNextTimer(otherQueue: TimerQueue): Timer | undefined {
    const nowMs = clock.now();
    const otherAtMs = Math.max(nowMs, getNextDeadlineMs(otherQueue));
    if (getPreciseWakeMs() > nowMs) {
      return otherAtMs === nowMs ? otherQueue.shift() : undefined;
    }
    const clearanceMs = getNextDeadlineMs(preciseTimers) - otherAtMs;
    return clearanceMs > PRECISE_CLEARANCE_MS
      ? otherQueue.shift()
      : preciseTimers.shift();
  }

  function runTimers(getOtherQueue: () => TimerQueue): void {
    lastRunAtMs = clock.now();
    const yieldAtMs = lastRunAtMs + MAX_RUN_MS;
    isRunningTimers = true;
    try {
      while (lastRunAtMs < yieldAtMs) {
        const timer = takeNextTimer(getOtherQueue());
        if (!timer) {
          break;
        }
        clock.spinUntil(timer.deadlineMs);
        timer.callback();
        const nowMs = clock.now();
        spinBudget.recordThreadUse(lastRunAtMs, nowMs);
        lastRunAtMs = nowMs;
      }
    } finally {
      isRunningTimers = false;
      updateAlarm();
    }
  }

  /** Records for how long, since the alarm was due, no timer could run. */
  function recordDelay(): void {
    const nowMs = clock.now();
    spinBudget.recordDelay(nowMs - Math.max(alarmAtMs, lastRunAtMs), nowMs);
  }

  function handleAlarm(): void {
    recordDelay();
    alarmAtMs = Infinity;
    runTimers(getEarlierQueue);
  }

  function addTimer(queue: TimerQueue, timer: Timer): CancelTimer {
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
    scheduleFrameAt: (deadlineMs, callback) =>
      addTimer(frameTimers, {deadlineMs, callback}),
    schedulePreciseAt: (deadlineMs, callback) =>
      addTimer(preciseTimers, {deadlineMs, callback}),
    expectBusyThread() {
      spinBudget.recordDelay(Infinity, clock.now());
      updateAlarm();
    },
    runOutputTimers() {
      if (!isRunningTimers && clock.now() >= alarmAtMs) {
        recordDelay();
        runTimers(() => frameTimers);
      }
    },
  };
}
