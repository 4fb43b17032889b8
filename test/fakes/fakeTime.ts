const WALL_TIME_ORIGIN_MS = Date.UTC(2027, 0, 7, 20);

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** A Clock and an Alarm that move only when a test advances them. */
export function createFakeTime({jitterMs = 0} = {}) {
  let nowMs = 0;
  let pendingAlarm = null;

  function fireAlarm() {
    const {onFire} = pendingAlarm;
    pendingAlarm = null;
    onFire();
  }

  function fireAlarmDueBy(targetMs) {
    if (!pendingAlarm || pendingAlarm.atMs > targetMs) {
      return false;
    }
    nowMs = Math.max(nowMs, pendingAlarm.atMs);
    fireAlarm();
    return true;
  }

  function advanceTo(targetMs) {
    while (fireAlarmDueBy(targetMs)) {}
    nowMs = Math.max(nowMs, targetMs);
  }

  /** Like advanceTo, and also settles promises before each alarm. */
  async function advanceToAsync(targetMs) {
    do {
      await flushPromises();
    } while (fireAlarmDueBy(targetMs));
    nowMs = Math.max(nowMs, targetMs);
  }

  return {
    clock: {
      now: () => nowMs,
      getWallTimeMs: () => WALL_TIME_ORIGIN_MS + Math.floor(nowMs),
      spinUntil(deadlineMs) {
        nowMs = Math.max(nowMs, deadlineMs);
      },
    },
    alarm: {
      jitterMs,
      set(delayMs, onFire) {
        pendingAlarm = {atMs: nowMs + delayMs, onFire};
      },
      clear() {
        pendingAlarm = null;
      },
    },
    advanceTo,
    advanceBy: durationMs => advanceTo(nowMs + durationMs),
    advanceToAsync,
    advanceByAsync: durationMs => advanceToAsync(nowMs + durationMs),
    /** Moves the clock without firing the alarm, as a blocked thread does. */
    stallFor(durationMs) {
      nowMs += durationMs;
    },
    fireAlarmEarly: fireAlarm,
    getAlarmTime: () => pendingAlarm?.atMs ?? null,
  };
}
