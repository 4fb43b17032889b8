import {splitIntoChains} from '@/document/chainTiming';

import {
  buildChain,
  buildContext,
  buildCue,
  buildWorkspace,
  SEQUENCE_ID,
} from '../../support/builders';

const context = buildContext('new');

export function runEdit(workspace, edit) {
  return edit.apply(workspace, context);
}

export function applyEdits(workspace, ...edits) {
  return edits.reduce(
    (state, edit) => runEdit(state, edit).workspace,
    workspace,
  );
}

export function getCues(workspace, sequenceId = SEQUENCE_ID) {
  return workspace.openShow.cuesBySequenceId[sequenceId];
}

export function getCue(workspace, cueId) {
  return Object.values(workspace.openShow.cuesBySequenceId)
    .flat()
    .find(cue => cue.id === cueId);
}

export function listField(workspace, field) {
  return getCues(workspace).map(cue => cue[field]);
}

export function listGoGroups(workspace) {
  return splitIntoChains(getCues(workspace)).map(members =>
    members.map(cue => cue.id),
  );
}

const FOLLOW_SYMBOLS = {none: '|', 'auto-continue': 'AC', 'auto-follow': 'AF'};

/** "A@0 AC B@8 | C@30": names, starts in seconds, and follows. `|` ends a chain. */
export function formatRows(workspace, sequenceId = SEQUENCE_ID) {
  return getCues(workspace, sequenceId)
    .map(
      cue => `${cue.name}@${cue.startMs / 1000} ${FOLLOW_SYMBOLS[cue.follow]}`,
    )
    .join(' ')
    .replace(/ \|$/, '');
}

/** An OSC cue, with its start and duration in seconds. */
export function buildRow(id, startSeconds, durationSeconds = 0, fields = {}) {
  return buildCue('osc', id, {
    startMs: startSeconds * 1000,
    durationMs: durationSeconds * 1000,
    ...fields,
  });
}

/** One chain: 1@0 (200 s long), 2@0, 3@8, 4@16 and 5@60. */
export function buildSong() {
  return buildWorkspace({
    cues: buildChain([
      buildCue('audio', '1', {durationMs: 200_000}),
      buildCue('midi', '2'),
      buildCue('dmx', '3', {startMs: 8000}),
      buildCue('dmx', '4', {startMs: 16_000}),
      buildCue('midi', '5', {startMs: 60_000}),
    ]),
  });
}

/** A@10 | B@20 | C@30, each 2 s long. */
export function buildCalledCues() {
  return buildWorkspace({
    cues: [buildRow('A', 10, 2), buildRow('B', 20, 2), buildRow('C', 30, 2)],
  });
}

/** X@0 AF Y@60 AF Z@90, end to end. Z is 45 s long. */
export function buildAutoFollowRun() {
  return buildWorkspace({
    cues: [
      buildRow('X', 0, 60, {follow: 'auto-follow'}),
      buildRow('Y', 60, 30, {follow: 'auto-follow'}),
      buildRow('Z', 90, 45),
    ],
  });
}
