import minBy from 'lodash/minBy';
import {findRowIndex, getChainIndex} from '@/document/chains';
import {findCue} from '@/document/cueSearch';
import {createFrozenAnchor} from '@/engine/anchors';
import {getCues, getGoPositionMs} from '@/engine/showQueries';
import type {Id, SetlistItem} from '@/types';
import {readAnchor} from '@/utils/clock';
import {findNextPlayableItem, resolveSetlistItem} from './position';
import {clearFiredCues, getActiveCues, isRunning} from './session';
import type {Session} from './session';

export function setStandbyCue(session: Session, standbyCueId: Id | null): void {
  session.position = {...session.position, standbyCueId};
}

/** Stands by the first chain from `headIndex` on that has not been started. */
export function standByNextHead(session: Session, headIndex: number): void {
  const cues = getActiveCues(session);
  const {chainByRowIndex} = getChainIndex(cues);
  let rowIndex = headIndex;
  while (
    rowIndex < cues.length &&
    (session.firedCueIds.has(cues[rowIndex].id) ||
      session.runByChain.has(chainByRowIndex[rowIndex]))
  ) {
    rowIndex = chainByRowIndex[rowIndex].lastIndex + 1;
  }
  setStandbyCue(session, cues[rowIndex]?.id ?? null);
}

/** Play starts no further chain. Those that it has started keep running. */
export function leavePlayMode(session: Session, nowMs: number): void {
  if (session.play) {
    session.elapsed = session.play.playhead;
    session.stoppedPlayheadMs = readAnchor(session.play.playhead, nowMs);
    session.play = null;
  }
}

/** Makes `sequenceId` the active sequence, with its first cue on standby. */
export function standBySequence(session: Session, sequenceId: Id | null): void {
  session.hasItemFired &&= sequenceId === session.position.sequenceId;
  session.position = resolveSetlistItem(session.show, {
    ...session.position,
    sequenceId,
    standbyCueId: getCues(session.show, sequenceId)[0]?.id ?? null,
  });
  session.successorItemId = null;
  session.phase = 'cued';
  session.isRestorePending = session.entry?.sequenceId === sequenceId;
  session.isSeekPending = false;
  session.play = null;
  session.followedRun = null;
  session.stoppedPlayheadMs = 0;
  session.elapsed = createFrozenAnchor(0);
}

export function standByItem(session: Session, item: SetlistItem): void {
  session.position = {...session.position, setlistItemId: item.id};
  session.hasItemFired = false;
  standBySequence(session, item.sequenceId);
}

function isFinalChainRunning(session: Session): boolean {
  const {chains} = getChainIndex(getActiveCues(session));
  return session.runByChain.has(chains[chains.length - 1]);
}

/** Moves standby to the next setlist item once the final chain has ended. */
export function advanceSetlist(session: Session): void {
  const {position, phase, play} = session;
  if (
    position.standbyCueId !== null ||
    phase !== 'started' ||
    play ||
    session.isSeekPending ||
    isFinalChainRunning(session)
  ) {
    return;
  }
  const nextItem = findNextPlayableItem(session);
  if (session.entry && nextItem?.sequenceId === position.sequenceId) {
    // The same sequence twice in a row is entered twice.
    session.entry = {...session.entry, sequenceId: null};
  }
  if (nextItem) {
    standByItem(session, nextItem);
  }
}

function isForwardPick(session: Session, rowIndex: number): boolean {
  const cues = getActiveCues(session);
  const {lastPassedCueId} = session;
  // If that cue was deleted the direction is unknown, and a restore is the safe choice.
  const lastPassedIndex =
    lastPassedCueId === null
      ? -1
      : findRowIndex(cues, lastPassedCueId) ?? Infinity;
  const chain = getChainIndex(cues).chainByRowIndex[rowIndex];
  return (
    session.phase === 'started' &&
    !session.isSeekPending &&
    chain.headIndex > lastPassedIndex &&
    !session.runByChain.has(chain) &&
    !session.firedCueIds.has(cues[rowIndex].id)
  );
}

export function pickStandbyCue(
  session: Session,
  cueId: Id,
  nowMs: number,
): void {
  const {show, position} = session;
  const cue = findCue(show, cueId);
  const sequenceId = cue && show.tracks[cue.trackId].sequenceId;
  const cues = getCues(show, sequenceId);
  const rowIndex = findRowIndex(cues, cueId);
  if (rowIndex === undefined) {
    return;
  }
  leavePlayMode(session, nowMs);
  if (sequenceId !== position.sequenceId) {
    standBySequence(session, sequenceId);
  }
  setStandbyCue(session, cueId);
  session.isRestorePending = !isForwardPick(session, rowIndex);
  session.isSeekPending = false;
  session.stoppedPlayheadMs = getGoPositionMs(cues, rowIndex);
  if (session.phase === 'stopped') {
    session.phase = 'cued';
  }
}

/** A seek while nothing is running. */
export function standByTime(session: Session, positionMs: number): void {
  const laterCues = getActiveCues(session).filter(
    cue => cue.startMs >= positionMs,
  );
  setStandbyCue(session, minBy(laterCues, cue => cue.startMs)?.id ?? null);
  session.phase = 'cued';
  session.isRestorePending = true;
  session.stoppedPlayheadMs = positionMs;
  clearFiredCues(session);
  session.elapsed = createFrozenAnchor(0);
}

export function openSequence(session: Session, sequenceId: Id): void {
  const isOtherSequence = sequenceId !== session.position.sequenceId;
  if (
    isOtherSequence &&
    session.show.sequences[sequenceId] &&
    !isRunning(session)
  ) {
    standBySequence(session, sequenceId);
  }
}

export function openSetlist(session: Session, setlistId: Id): void {
  if (session.show.setlists[setlistId]) {
    session.position = resolveSetlistItem(session.show, {
      ...session.position,
      setlistId,
    });
  }
}
