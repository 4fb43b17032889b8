import {getChainIndex, isHeadRow} from '@/document/chains';
import type {Chain} from '@/document/chains';
import {getDmxUniverse} from '@/document/cueReferences';
import type {Cue, Id, ShowDocument} from '@/types';

const NO_CUES: readonly Cue[] = [];

export function getCues(
  show: ShowDocument,
  sequenceId: Id | null,
): readonly Cue[] {
  return (sequenceId && show.cuesBySequenceId[sequenceId]) || NO_CUES;
}

/** Where a GO on `rowIndex` starts: a head's GO point, or a follower's edge. */
export function getGoPositionMs(
  cues: readonly Cue[],
  rowIndex: number,
): number {
  const {startMs, preWaitMs} = cues[rowIndex];
  return isHeadRow(cues, rowIndex) ? startMs - preWaitMs : startMs;
}

export function isCueEnabled(show: ShowDocument, cue: Cue): boolean {
  return !cue.disarmed && !show.tracks[cue.trackId].muted;
}

export function isSoundCue(
  cue: Cue,
): cue is Cue<'audio'> & {payload: {fade: null}} {
  return cue.kind === 'audio' && cue.payload.fade === null;
}

export function isFadeCue(cue: Cue): boolean {
  return cue.kind === 'audio' && cue.payload.fade !== null;
}

export function getUsedUniverses(show: ShowDocument): number[] {
  const universes = new Set(
    Object.values(show.cuesBySequenceId).flat().map(getDmxUniverse),
  );
  return [...universes].filter(universe => universe !== null);
}

export function getSequenceDurationMs(
  show: ShowDocument,
  sequenceId: Id | null,
): number {
  return sequenceId === null ? 0 : show.sequences[sequenceId].durationMs;
}

/** Whether playback from `positionMs` joins `chain` part-way. */
export function spansPosition(chain: Chain, positionMs: number): boolean {
  return chain.goPointMs < positionMs && positionMs <= chain.endMs;
}

/** The first member of `chain` that starts at or after `positionMs`, or the row after the chain. */
export function findPendingRowIndex(
  cues: readonly Cue[],
  chain: Chain,
  positionMs: number,
): number {
  let rowIndex = chain.headIndex;
  while (rowIndex <= chain.lastIndex && cues[rowIndex].startMs < positionMs) {
    rowIndex += 1;
  }
  return rowIndex;
}

/** The head of the first chain whose GO point is at or after `positionMs`, or `cues.length`. */
export function findNextHeadIndex(
  cues: readonly Cue[],
  positionMs: number,
): number {
  return (
    getChainIndex(cues).chains.find(chain => chain.goPointMs >= positionMs)
      ?.headIndex ?? cues.length
  );
}
