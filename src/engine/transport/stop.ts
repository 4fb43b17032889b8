import {getChainIndex} from '@/document/chains';
import {freezeAnchor} from '@/engine/anchors';
import {spansPosition} from '@/engine/showQueries';
import type {Id, SetlistItem} from '@/types';
import {readAnchor} from '@/utils/clock';
import {findAdjacentItem, getSetlistItems} from './position';
import {cancelCues} from './runs';
import {
  captureEntryLevels,
  clearFiredCues,
  getActiveCues,
  getPlayhead,
} from './session';
import type {Session} from './session';
import {
  advanceSetlist,
  leavePlayMode,
  setStandbyCue,
  standByItem,
  standBySequence,
} from './standby';

export const STOP_FADE_MS = 500;

/** The head of the final chain, if stopping cuts that chain short and no other cue was picked. */
function findUnfinishedFinalHeadId(session: Session): Id | null {
  const cues = getActiveCues(session);
  const finalChain = getChainIndex(cues).chains.at(-1);
  if (!finalChain) {
    return null;
  }
  const isUnfinished = session.isSeekPending
    ? spansPosition(finalChain, session.stoppedPlayheadMs)
    : session.runByChain.has(finalChain) &&
      session.position.standbyCueId === null;
  return isUnfinished ? cues[finalChain.headIndex].id : null;
}

/** Cancels every run and running cue, and keeps the position. */
function stopTransport(
  session: Session,
  audioFadeMs: number,
  nowMs: number,
): void {
  const finalHeadId = findUnfinishedFinalHeadId(session);
  const wasPlayMode = session.play !== null;
  const playheadMs = Math.round(readAnchor(getPlayhead(session), nowMs));
  leavePlayMode(session, nowMs);
  session.runByChain.clear();
  session.pendingRuns = [];
  session.followedRun = null;
  cancelCues(session, () => true, audioFadeMs, nowMs);
  clearFiredCues(session);
  session.isPaused = false;
  session.isSeekPending = false;
  session.lastVideoCue = null;
  session.stoppedPlayheadMs = playheadMs;
  session.elapsed = freezeAnchor(session.elapsed, nowMs);

  if (finalHeadId !== null) {
    setStandbyCue(session, finalHeadId);
    session.isRestorePending = true;
  }
  advanceSetlist(session);
  if (session.position.standbyCueId === null) {
    standBySequence(session, session.position.sequenceId);
    session.stoppedPlayheadMs = wasPlayMode ? playheadMs : 0;
  }
  session.phase = 'stopped';
}

export function stopPlayback(session: Session, nowMs: number): void {
  session.player.stopOutputs();
  stopTransport(session, STOP_FADE_MS, nowMs);
}

export function panicPlayback(session: Session, nowMs: number): void {
  // The next GO restores the look that the sequence would have started from.
  captureEntryLevels(session);
  session.player.panicOutputs(session.show, nowMs);
  stopTransport(session, 0, nowMs);
  session.isRestorePending = true;
}

function moveToItem(
  session: Session,
  setlistId: Id | null,
  item: SetlistItem | undefined,
  nowMs: number,
): void {
  if (!item) {
    return;
  }
  // Standby can reach the next item while a long chain of the previous one still runs.
  if (session.hasItemFired || session.runByChain.size > 0) {
    // Before the stop, so that levels which Stop would release fade with the rest.
    session.player.fadeOutDmx(STOP_FADE_MS, nowMs);
    stopPlayback(session, nowMs);
    session.entry = null;
    session.currentCueId = null;
  }
  session.position = {...session.position, setlistId};
  standByItem(session, item);
}

export function jumpToItem(
  session: Session,
  setlistId: Id,
  itemId: Id,
  nowMs: number,
): void {
  const item = getSetlistItems(session.show, setlistId).find(
    ({id}) => id === itemId,
  );
  moveToItem(session, setlistId, item, nowMs);
}

export function jumpToAdjacentItem(
  session: Session,
  step: 1 | -1,
  nowMs: number,
): void {
  const {show, position} = session;
  moveToItem(
    session,
    position.setlistId,
    findAdjacentItem(show, position, step),
    nowMs,
  );
}
