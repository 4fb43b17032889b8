import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type {Alarm, CancelTimer, Clock, Scheduler} from '@/types';

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

export function createScheduler(clock: Clock, alarm: Alarm): Scheduler {
  // Both queues are sorted by deadlineMs, then by insertion order.
  const preciseTimers: Timer[] = [];
  const ordinaryTimers: Timer[] = [];
  let alarmAtMs = Infinity;
  let isRunningTimers = false;

  function getPreciseWakeMs(): number {
    return (preciseTimers[0]?.deadlineMs ?? Infinity) - alarm.jitterMs;
  }

  function getOrdinaryWakeMs(): number {
    return ordinaryTimers[0]?.deadlineMs ?? Infinity;
  }

  function updateAlarm(): void {
    const wakeAtMs = Math.min(getPreciseWakeMs(), getOrdinaryWakeMs());
    if (isRunningTimers || wakeAtMs === alarmAtMs) {
      return;
    }
    if (wakeAtMs === Infinity) {
      alarmAtMs = Infinity;
      alarm.clear();
    } else if (wakeAtMs < alarmAtMs) {
      // An alarm that is already set earlier is kept: it re-arms when it fires.
      alarmAtMs = wakeAtMs;
      alarm.set(Math.max(0, wakeAtMs - clock.now()), runDueTimers);
    }
  }

  /** Precise timers go first, so that ordinary work cannot delay a cue. */
  function takeDueTimer(): Timer | undefined {
    const nowMs = clock.now();
    if (getPreciseWakeMs() <= nowMs) {
      return preciseTimers.shift();
    }
    return getOrdinaryWakeMs() <= nowMs ? ordinaryTimers.shift() : undefined;
  }

  function runDueTimers(): void {
    alarmAtMs = Infinity;
    isRunningTimers = true;
    try {
      for (let timer = takeDueTimer(); timer; timer = takeDueTimer()) {
        clock.spinUntil(timer.deadlineMs);
        timer.callback();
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
  };
}
