import sortedUniq from 'lodash/sortedUniq';
import type {AudioPayload, GainPoint} from '@/types';

/** The driver cuts the sound at its end by itself, even if this thread is late. */
const END_RAMP_MS = 1;

/** Linear between points, and constant outside them. It has at least one point. */
export type Envelope = readonly GainPoint[];

export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

function readEnvelope(envelope: Envelope, atMs: number): number {
  const nextIndex = envelope.findIndex(point => point.atMs > atMs);
  if (nextIndex === -1) {
    return envelope[envelope.length - 1].gain;
  }
  if (nextIndex === 0) {
    return envelope[0].gain;
  }
  const from = envelope[nextIndex - 1];
  const to = envelope[nextIndex];
  return (
    from.gain +
    ((to.gain - from.gain) * (atMs - from.atMs)) / (to.atMs - from.atMs)
  );
}

/** The part of `envelope` from `startMs` on. */
export function trimEnvelope(envelope: Envelope, startMs: number): Envelope {
  return [
    {atMs: startMs, gain: readEnvelope(envelope, startMs)},
    ...envelope.filter(point => point.atMs > startMs),
  ];
}

export function shiftEnvelope(envelope: Envelope, shiftMs: number): Envelope {
  return envelope.map(({atMs, gain}) => ({atMs: atMs + shiftMs, gain}));
}

/** Ramps from the gain that `envelope` has at `startMs` to `gain`, and stays there. */
export function createRamp(
  envelope: Envelope,
  startMs: number,
  durationMs: number,
  gain: number,
): Envelope {
  const endPoint = {atMs: startMs + durationMs, gain};
  return durationMs > 0
    ? [{atMs: startMs, gain: readEnvelope(envelope, startMs)}, endPoint]
    : [endPoint];
}

/** Exact at the points of both envelopes, and linear between them. */
export function multiplyEnvelopes(first: Envelope, second: Envelope): Envelope {
  const times = [...first, ...second]
    .map(point => point.atMs)
    .sort((a, b) => a - b);
  return sortedUniq(times).map(atMs => ({
    atMs,
    gain: readEnvelope(first, atMs) * readEnvelope(second, atMs),
  }));
}

/** The cue's own fades, in elapsed time. Fades that do not fit in `durationMs` are scaled down. */
export function createFadeEnvelope(
  {fadeInMs, fadeOutMs}: AudioPayload,
  durationMs: number,
): Envelope {
  const scale = Math.min(1, durationMs / (fadeInMs + fadeOutMs));
  const points = [{atMs: fadeInMs * scale, gain: 1}];
  if (fadeInMs > 0) {
    points.unshift({atMs: 0, gain: 0});
  }
  if (durationMs !== Infinity) {
    points.push(
      {atMs: durationMs - fadeOutMs * scale, gain: 1},
      {atMs: fadeOutMs > 0 ? durationMs : durationMs + END_RAMP_MS, gain: 0},
    );
  }
  return points;
}
