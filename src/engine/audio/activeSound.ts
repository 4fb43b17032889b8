import maxBy from 'lodash/maxBy';
import {findCue} from '@/document/cueSearch';
import {createCountdown} from '@/engine/anchors';
import {isCueEnabled} from '@/engine/showQueries';
import type {ActiveCue} from '@/engine/types';
import type {AudioFade, ShowDocument, TransportSnapshot} from '@/types';
import {readAnchor} from '@/utils/clock';
import {convertDbToGain, createRamp} from './envelope';
import {createSoundPlayback} from './soundPlayback';
import type {SoundPlayback} from './soundPlayback';

export const MIN_REJOIN_LEAD_MS = 50;
const GAIN_EDIT_RAMP_MS = 100;

/** The sound of a cue that has fired. */
export interface ActiveSound extends SoundPlayback<ActiveCue<'audio'>> {
  phase: 'opening' | 'started' | 'failed';
  /** `timing.endMs` before any fade cue lowered it. */
  scheduledEndMs: number;
  /** How far ahead the next voice is opened after a late one. It doubles on each attempt. */
  rejoinLeadMs: number;
  /** The cue's gain as last edited, before fade cues. 0 while it is muted. */
  editedGain: number;
}

export function createActiveSound(activeCue: ActiveCue<'audio'>): ActiveSound {
  return {
    ...createSoundPlayback(activeCue),
    phase: 'opening',
    scheduledEndMs: activeCue.endMs,
    rejoinLeadMs: MIN_REJOIN_LEAD_MS,
    editedGain: convertDbToGain(activeCue.cue.payload.gainDb),
  };
}

/** Makes `sound` request a new voice that starts, in step, at `atMs`. */
export function moveJoinPoint(sound: ActiveSound, atMs: number): void {
  sound.joinMs = readAnchor(sound.timing.elapsed, atMs);
}

function isStopping({timing, scheduledEndMs}: ActiveSound): boolean {
  return timing.endMs < scheduledEndMs;
}

/** Applies an edit of the cue's gain, mute or disarm, so that levels can be set by ear. */
export function applyEditedGain(
  sound: ActiveSound,
  show: ShowDocument,
  nowMs: number,
): void {
  const {timing} = sound;
  const cue = findCue(show, timing.cue.id);
  if (cue?.kind !== 'audio' || isStopping(sound)) {
    return;
  }
  const isAudible = timing.reason === 'send-now' || isCueEnabled(show, cue);
  const gain = isAudible ? convertDbToGain(cue.payload.gainDb) : 0;
  if (gain !== sound.editedGain) {
    const startMs = readAnchor(timing.elapsed, nowMs);
    sound.level = createRamp(sound.level, startMs, GAIN_EDIT_RAMP_MS, gain);
    sound.editedGain = gain;
  }
}

/** A sound that is fading to a stop accepts only a fade that stops it sooner. */
export function applyFadeCue(
  sound: ActiveSound,
  fadeCue: ActiveCue<'audio'>,
  {stop}: AudioFade,
): void {
  const {timing} = sound;
  const {durationMs, payload} = fadeCue.cue;
  const startMs =
    readAnchor(timing.elapsed, fadeCue.dueAtMs) - fadeCue.offsetMs;
  const endMs = stop
    ? Math.min(timing.endMs, startMs + durationMs)
    : timing.endMs;
  if (!isStopping(sound) || endMs < timing.endMs) {
    sound.level = createRamp(
      sound.level,
      startMs,
      durationMs,
      stop ? 0 : convertDbToGain(payload.gainDb),
    );
    timing.endMs = endMs;
  }
}

/** Counts to the end of the block even during a fade cue, so that the readout does not jump. */
export function getMusicRemaining(
  sounds: readonly ActiveSound[],
  nowMs: number,
): TransportSnapshot['musicRemaining'] {
  const countdowns = sounds.map(({timing, scheduledEndMs}) =>
    createCountdown(timing.elapsed, scheduledEndMs),
  );
  const longest = maxBy(countdowns, countdown => readAnchor(countdown, nowMs));
  return longest?.valueMs === Infinity ? 'loop' : longest ?? null;
}
