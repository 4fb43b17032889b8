import type {Clock, GainPoint} from '@/types';

/** The part of the Web Audio `AudioParam` that gain envelopes use. */
interface AutomatableParam {
  cancelScheduledValues(cancelTime: number): unknown;
  setValueAtTime(value: number, startTime: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
}

/** Simultaneous readings of the monotonic clock and the audio context's clock. */
interface AudioClockReading {
  nowMs: number;
  audioTimeSeconds: number;
}

/** Read again for each use: the clocks drift, and an interruption stops the audio clock. */
export function readAudioClock(
  clock: Clock,
  context: {readonly currentTime: number},
): AudioClockReading {
  return {nowMs: clock.now(), audioTimeSeconds: context.currentTime};
}

/** A past `atMs` maps to the current audio time. */
export function toAudioTimeSeconds(
  atMs: number,
  reading: AudioClockReading,
): number {
  return reading.audioTimeSeconds + Math.max(0, atMs - reading.nowMs) / 1000;
}

/** Implements `AudioVoice.setGainEnvelope`. */
export function applyGainEnvelope(
  param: AutomatableParam,
  points: readonly GainPoint[],
  reading: AudioClockReading,
): void {
  const [firstPoint, ...rampPoints] = points;
  param.cancelScheduledValues(reading.audioTimeSeconds);
  param.setValueAtTime(firstPoint.gain, reading.audioTimeSeconds);
  if (firstPoint.atMs > reading.nowMs) {
    // A ramp starts at the previous event, so this one ends the hold.
    param.setValueAtTime(
      firstPoint.gain,
      toAudioTimeSeconds(firstPoint.atMs, reading),
    );
  }
  for (const {gain, atMs} of rampPoints) {
    param.linearRampToValueAtTime(gain, toAudioTimeSeconds(atMs, reading));
  }
}
