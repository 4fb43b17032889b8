import {buildChain, buildCue, buildSetlist} from '../../support/builders';

export const RED_CHANNEL = 1;
export const BLUE_CHANNEL = 3;

export function buildOscCue(id, startMs, fields = {}) {
  return buildCue('osc', id, {startMs, ...fields});
}

/** OSC cues named from "1", a second apart, each on its own GO. */
export function buildCalledCues(cueCount) {
  return Array.from({length: cueCount}, (_value, index) =>
    buildOscCue(String(index + 1), index * 1000),
  );
}

/** The block is as long as the fade unless `fields` gives a duration. */
export function buildDmxCue(
  id,
  startMs,
  channels,
  {fadeMs = 0, releaseAtEnd = false, universe = 0, ...fields} = {},
) {
  const payload = {channels, fadeMs, releaseAtEnd, universe};
  return buildCue('dmx', id, {startMs, durationMs: fadeMs, payload, ...fields});
}

export function buildSoundCue(
  id,
  startMs,
  durationMs,
  {payload, ...fields} = {},
) {
  return buildCue('audio', id, {
    startMs,
    durationMs,
    payload: {fileUri: `${id}.wav`, fadeInMs: 0, fadeOutMs: 0, ...payload},
    ...fields,
  });
}

/** Fades to a stop unless `gainDb` is given. */
export function buildFadeCue(
  id,
  startMs,
  durationMs,
  {targetCueId = null, gainDb} = {},
) {
  const payload = {
    fade: {targetCueId, stop: gainDb === undefined},
    gainDb: gainDb ?? 0,
  };
  return buildCue('audio', id, {startMs, durationMs, payload});
}

export function buildNoteCue(id, startMs, durationMs, fields = {}) {
  return buildCue('midi', id, {
    startMs,
    durationMs,
    payload: {type: 'note', data1: 60},
    ...fields,
  });
}

export function buildProgramCue(id, startMs, program, channel = 1) {
  return buildCue('midi', id, {
    startMs,
    payload: {type: 'pc', channel, data1: program},
  });
}

/** One chain: a track with two program changes and two looks. */
export function buildSongCues() {
  return buildChain([
    buildSoundCue('track', 0, 200_000),
    buildProgramCue('program5', 0, 5),
    buildDmxCue('blue', 8000, {[RED_CHANNEL]: 0, [BLUE_CHANNEL]: 255}),
    buildDmxCue('red', 16_000, {[RED_CHANNEL]: 255, [BLUE_CHANNEL]: 0}),
    buildProgramCue('program9', 60_000, 9),
  ]);
}

/** Show options for sequences `song1`, `song2` and so on, in the setlist `set`. */
export function buildSetlistShow(...cueLists) {
  const sequences = cueLists.map((cues, index) => ({
    id: `song${index + 1}`,
    cues,
  }));
  return {
    sequences,
    setlists: [
      buildSetlist(
        'set',
        sequences.map(sequence => sequence.id),
      ),
    ],
  };
}

/** Show options for one sequence with the given output rate. */
export function buildShowAtRate(outputRateHz, cues, showOptions = {}) {
  return {sequences: [{id: 'act', cues, outputRateHz}], ...showOptions};
}

/** Show options for one sound, "1", at 0. */
export function buildSoundShow(durationMs, payload) {
  return {cues: [buildSoundCue('1', 0, durationMs, {payload})]};
}
