import {getDeadlineMs, TIME_EPSILON_MS} from '@/engine/anchors';
import type {ActiveCue} from '@/engine/types';
import type {AudioPayload} from '@/types';
import {readAnchor} from '@/utils/clock';
import {
  convertDbToGain,
  createFadeEnvelope,
  multiplyEnvelopes,
  shiftEnvelope,
} from './envelope';
import type {Envelope} from './envelope';
import type {VoiceRequest} from './voicePool';

/** A sound that starts later than this is audibly out of step with the other cues. */
const MAX_START_LATENESS_MS = 20;
/** Each repeat from an in-point opens a voice, so a shorter loop would flood the driver. */
const MIN_LOOP_DURATION_MS = 100;

/** When a sound plays. A frozen `elapsed` means that it is paused or standing by. */
export type SoundTiming = Pick<
  ActiveCue<'audio'>,
  'cue' | 'elapsed' | 'endMs' | 'offsetMs' | 'reason'
>;

export interface SoundPlayback<Timing extends SoundTiming = SoundTiming> {
  timing: Timing;
  /** Elapsed time at which the sound becomes audible: non-zero after a seek, a pause or a late open. */
  joinMs: number;
  /** The cue's gain and the fade cues applied to it, in elapsed time. */
  level: Envelope;
  /** The cue's own fade-in and fade-out, in elapsed time. */
  fades: Envelope;
}

export function createSoundPlayback<Timing extends SoundTiming>(
  timing: Timing,
): SoundPlayback<Timing> {
  const {payload} = timing.cue;
  return {
    timing,
    joinMs: timing.offsetMs,
    level: [{atMs: 0, gain: convertDbToGain(payload.gainDb)}],
    fades: createFadeEnvelope(payload, timing.endMs),
  };
}

export function isInPointPlayable(
  {inPointMs, loop}: AudioPayload,
  fileDurationMs: number,
): boolean {
  const minDurationMs = loop && inPointMs > 0 ? MIN_LOOP_DURATION_MS : 0;
  return fileDurationMs - inPointMs > minDurationMs;
}

/** `startMs` is elapsed time, and `offsetMs` counts from the in-point. */
function createRequest(
  {timing, level, fades}: SoundPlayback,
  startMs: number,
  offsetMs: number,
): VoiceRequest {
  const {payload} = timing.cue;
  const envelope = multiplyEnvelopes(level, fades);
  return {
    options: {
      fileUri: payload.fileUri,
      offsetMs: payload.inPointMs + offsetMs,
      loop: payload.loop && payload.inPointMs === 0,
    },
    startAtMs: getDeadlineMs(timing.elapsed, startMs),
    maxLatenessMs:
      timing.reason === 'send-now' ? Infinity : MAX_START_LATENESS_MS,
    envelope: shiftEnvelope(envelope, getDeadlineMs(timing.elapsed, 0)),
  };
}

/** The driver loops whole files only, so each repeat from an in-point is a voice of its own. */
function createRepeatRequests(
  sound: SoundPlayback,
  loopMs: number,
  nowMs: number,
): VoiceRequest[] {
  const {timing, joinMs} = sound;
  const elapsedMs = Math.max(joinMs, readAnchor(timing.elapsed, nowMs));
  const repeatIndex = Math.floor((elapsedMs + TIME_EPSILON_MS) / loopMs);
  const repeatStartMs = repeatIndex * loopMs;
  const startMs = Math.max(joinMs, repeatStartMs);
  const current = createRequest(sound, startMs, startMs - repeatStartMs);
  const nextStartMs = repeatStartMs + loopMs;
  return nextStartMs < timing.endMs
    ? [current, createRequest(sound, nextStartMs, 0)]
    : [current];
}

/** The voices that `sound` needs at `nowMs`, the current one first. */
export function createVoiceRequests(
  sound: SoundPlayback,
  fileDurationMs: number | undefined,
  nowMs: number,
): VoiceRequest[] {
  const {timing, joinMs} = sound;
  const {payload} = timing.cue;
  if (fileDurationMs === undefined) {
    // A loop's offset depends on the file's duration, which opening a voice reveals.
    return payload.loop && joinMs > 0
      ? [createRequest(sound, Infinity, 0)]
      : [createRequest(sound, joinMs, joinMs)];
  }
  if (!isInPointPlayable(payload, fileDurationMs)) {
    return [];
  }
  const playableMs = fileDurationMs - payload.inPointMs;
  if (!payload.loop) {
    return joinMs < playableMs ? [createRequest(sound, joinMs, joinMs)] : [];
  }
  return payload.inPointMs === 0
    ? [createRequest(sound, joinMs, joinMs % playableMs)]
    : createRepeatRequests(sound, playableMs, nowMs);
}
