import {createDeadlineTimer} from '@/engine/deadlineTimer';
import type {Clock, Cue, Scheduler} from '@/types';
import {prepareDmxCue} from './layers';

/** Short enough that a batch cannot delay a cue. */
const BATCH_DURATION_MS = 0.5;
const BATCH_INTERVAL_MS = 1;

interface LevelPreloaderOptions {
  clock: Clock;
  scheduler: Scheduler;
}

/** Packs a sequence's levels in the background, since a restore needs them all at once. */
export function createLevelPreloader({
  clock,
  scheduler,
}: LevelPreloaderOptions) {
  const timer = createDeadlineTimer({
    schedule: scheduler.scheduleAt,
    onDeadline: prepareNextBatch,
  });
  let cues: readonly Cue[] = [];
  let nextRowIndex = 0;

  function scheduleNextBatch(): void {
    timer.setDeadline(
      nextRowIndex < cues.length ? clock.now() + BATCH_INTERVAL_MS : Infinity,
    );
  }

  function prepareNextBatch(): void {
    const endAtMs = clock.now() + BATCH_DURATION_MS;
    while (nextRowIndex < cues.length && clock.now() < endAtMs) {
      prepareDmxCue(cues[nextRowIndex]);
      nextRowIndex += 1;
    }
    scheduleNextBatch();
  }

  function preloadLevels(nextCues: readonly Cue[]): void {
    if (nextCues !== cues) {
      cues = nextCues;
      nextRowIndex = 0;
      scheduleNextBatch();
    }
  }

  return {preloadLevels};
}
