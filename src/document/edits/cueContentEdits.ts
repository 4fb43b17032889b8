import clamp from 'lodash/clamp';

import {
  type BlockFields,
  resizeBlock,
  reviseBlock,
} from '@/document/blockContent';
import {getCueEndMs} from '@/document/chains';
import {setField} from '@/document/immutable';
import {validateCueName, validateTimeMs} from '@/document/validation';
import type {Cue, Edit} from '@/types';

import {applyCueRevision, type LinkResolution} from './cueRevision';
import type {CueTarget} from './editFactories';
import {requireCue, requireCues, requireOpenShow} from './lookups';

interface ContentTarget extends CueTarget {
  /** Required if the cue is linked and its payload or duration changes. */
  linkResolution?: LinkResolution;
}

function createContentEdit(
  label: string,
  {sequenceId, cueId, linkResolution}: ContentTarget,
  revise: (cue: Cue) => Cue,
): Edit {
  return {
    label,
    apply(workspace, context) {
      const cues = requireCues(requireOpenShow(workspace), sequenceId);
      const revised = revise(requireCue(cues, cueId));
      return applyCueRevision(
        workspace,
        {sequenceId, revised, linkResolution},
        context,
      );
    },
  };
}

/** A DMX or bulb fade that is longer than the block lengthens it. */
export function setCuePayload(
  options: ContentTarget & BlockFields & {name?: string},
): Edit {
  return createContentEdit('Edit cue', options, cue => {
    const name = validateCueName(options.name ?? cue.name);
    return setField(reviseBlock(cue, options), 'name', name);
  });
}

export function setCueDuration(
  options: ContentTarget & {durationMs: number},
): Edit {
  return createContentEdit('Set duration', options, cue =>
    resizeBlock(cue, validateTimeMs(options.durationMs, 'The duration')),
  );
}

/** The end stays, and a sound stays in place by moving its in-point. */
function moveStartEdge(cue: Cue, timeMs: number): Cue {
  const endMs = getCueEndMs(cue);
  if (cue.kind !== 'audio' || cue.payload.fade || cue.payload.fileUri === '') {
    const startMs = Math.min(timeMs, endMs);
    return setField(resizeBlock(cue, endMs - startMs), 'startMs', startMs);
  }
  const soundStartMs = cue.startMs - cue.payload.inPointMs;
  const startMs = clamp(timeMs, cue.payload.loop ? 0 : soundStartMs, endMs);
  const trimmed = reviseBlock(cue, {
    payload: {inPointMs: Math.max(0, startMs - soundStartMs)},
    durationMs: endMs - startMs,
  });
  return setField(trimmed, 'startMs', startMs);
}

/** Moves one edge to `timeMs`, but not below 0 or past the other edge. */
export function resizeCue(
  options: ContentTarget & {edge: 'start' | 'end'; timeMs: number},
): Edit {
  return createContentEdit('Resize cue', options, cue => {
    const timeMs = validateTimeMs(Math.max(0, options.timeMs), 'The time');
    return options.edge === 'start'
      ? moveStartEdge(cue, timeMs)
      : resizeBlock(cue, Math.max(0, timeMs - cue.startMs));
  });
}
