import {replaceCues, transformChains} from '@/document/chainOrder';
import {getChainIndex, isHeadRow} from '@/document/chains';
import {derivePreWaits, shiftChain, shiftCue} from '@/document/chainTiming';
import {mergeFields, setField} from '@/document/immutable';
import {validateTimeMs} from '@/document/validation';
import type {Cue, Edit, Id, Track} from '@/types';
import {UserError} from '@/utils/errors';

import {
  createCueListEdit,
  createRetimingEdit,
  type CueSelection,
  type CueTarget,
  formatCueLabel,
} from './editFactories';
import {requireCue, requireRowIndex, requireSequenceTrack} from './lookups';

/** How far the selection can move left: a head stops at GO point 0. */
function getMaxLeftShiftMs(
  cues: readonly Cue[],
  cueIds: readonly Id[],
): number {
  const {chainByRowIndex, rowIndexByCueId} = getChainIndex(cues);
  return cueIds.reduce((limitMs, cueId) => {
    const rowIndex = rowIndexByCueId.get(cueId);
    if (rowIndex === undefined) {
      return limitMs;
    }
    const chain = chainByRowIndex[rowIndex];
    const isHead = chain.headIndex === rowIndex;
    return Math.min(limitMs, isHead ? chain.goPointMs : cues[rowIndex].startMs);
  }, Infinity);
}

/** A head takes its whole chain along. A follower moves alone. */
function shiftSelection(
  cues: readonly Cue[],
  cueIds: readonly Id[],
  deltaMs: number,
): readonly Cue[] {
  const selectedIds = new Set(cueIds);
  return transformChains(cues, cueIds, members => {
    if (selectedIds.has(members[0].id)) {
      return [shiftChain(members, deltaMs)];
    }
    const shifted = members.map(cue =>
      selectedIds.has(cue.id) ? shiftCue(cue, deltaMs) : cue,
    );
    return [derivePreWaits(shifted, members)];
  });
}

function assignTrack(
  cues: readonly Cue[],
  cueIds: readonly Id[],
  track: Track,
): readonly Cue[] {
  // A curve track holds exactly the cue that places its curve.
  if (track.kind === 'curve') {
    return cues;
  }
  const selectedIds = new Set(cueIds);
  const isReassigned = (cue: Cue) =>
    cue.kind === track.kind &&
    cue.trackId !== track.id &&
    selectedIds.has(cue.id);
  return cues.some(isReassigned)
    ? cues.map(cue =>
        isReassigned(cue) ? setField(cue, 'trackId', track.id) : cue,
      )
    : cues;
}

/** `trackId` applies to the selected cues of that track's kind. */
export function moveCues({
  sequenceId,
  cueIds,
  deltaMs,
  trackId,
}: CueSelection & {deltaMs: number; trackId?: Id}): Edit {
  const label = formatCueLabel('Move', cueIds.length);
  return createRetimingEdit(label, sequenceId, (cues, show) => {
    if (!Number.isFinite(deltaMs)) {
      throw new UserError('The time to shift by must be a number.');
    }
    const shifted = shiftSelection(
      cues,
      cueIds,
      Math.max(Math.round(deltaMs), -getMaxLeftShiftMs(cues, cueIds)),
    );
    return trackId === undefined
      ? shifted
      : assignTrack(
          shifted,
          cueIds,
          requireSequenceTrack(show, sequenceId, trackId),
        );
  });
}

/** A head's pre-wait is shortened if it would begin before 0. */
export function setCueStart({
  sequenceId,
  cueId,
  startMs: requestedMs,
}: CueTarget & {startMs: number}): Edit {
  return createRetimingEdit('Set start', sequenceId, cues => {
    const cue = requireCue(cues, cueId);
    const startMs = validateTimeMs(requestedMs, 'The start');
    if (!isHeadRow(cues, requireRowIndex(cues, cueId))) {
      return shiftSelection(cues, [cueId], startMs - cue.startMs);
    }
    const preWaitMs = Math.min(cue.preWaitMs, startMs);
    return replaceCues(cues, [mergeFields(cue, {startMs, preWaitMs})]);
  });
}

/** The cue and the rest of its chain shift. A head keeps its GO point. */
export function setCuePreWait({
  sequenceId,
  cueId,
  preWaitMs: requestedMs,
}: CueTarget & {preWaitMs: number}): Edit {
  return createCueListEdit('Set pre-wait', sequenceId, cues => {
    const cue = requireCue(cues, cueId);
    const preWaitMs = validateTimeMs(requestedMs, 'The pre-wait');
    const startMs = cue.startMs - cue.preWaitMs + preWaitMs;
    return replaceCues(cues, [mergeFields(cue, {startMs, preWaitMs})]);
  });
}
