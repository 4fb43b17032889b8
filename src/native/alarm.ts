import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
} from 'react-native-worklets';
import type {Alarm} from '@/types';

// The worker timer's lateness, plus the rounding of delayMs.
const JITTER_MS = 5;

function startWorkerTimer(
  delayMs: number,
  generation: number,
  onTimeout: (generation: number) => void,
): void {
  'worklet';
  setTimeout(() => scheduleOnRN(onTimeout, generation), delayMs);
}

/**
 * React Native's timers fire on display frames and stop while an Android
 * activity is paused. A worker runtime has its own timer thread.
 */
export function createAlarm(): Alarm {
  const runtime = createWorkletRuntime({
    name: 'alarm',
    enableNetworking: false,
  });
  let currentGeneration = 0;
  let pendingCallback: (() => void) | undefined;
  let watchdogTimer: ReturnType<typeof setTimeout> | undefined;

  function clear(): void {
    currentGeneration += 1;
    pendingCallback = undefined;
    clearTimeout(watchdogTimer);
  }

  function handleTimeout(generation: number): void {
    if (generation === currentGeneration) {
      const callback = pendingCallback;
      clear();
      callback?.();
    }
  }

  return {
    jitterMs: JITTER_MS,
    set(delayMs, onFire) {
      clear();
      pendingCallback = onFire;
      const generation = currentGeneration;
      // The worker truncates to whole milliseconds, which would always fire early.
      const wholeDelayMs = Math.ceil(delayMs);
      scheduleOnRuntime(
        runtime,
        startWorkerTimer,
        wholeDelayMs,
        generation,
        handleTimeout,
      );
      // The worker follows the wall clock, so it stalls if that is set back.
      watchdogTimer = setTimeout(
        () => handleTimeout(generation),
        wholeDelayMs + JITTER_MS,
      );
    },
    clear,
  };
}
