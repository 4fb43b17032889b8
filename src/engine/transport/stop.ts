import {freezeAnchor} from '@/engine/anchors';
import type {Id, SetlistItem} from '@/types';
import {readAnchor} from '@/utils/clock';
import {findAdjacentItem, getSetlistItems} from './position';
import {cancelCues} from './runs';
import {captureEntryLevels, clearFiredCues, getPlayhead} from './session';
import type {Session} from './session';
import {
  advanceSetlist,
  findFinalRun,
  leavePlayMode,
  setStandbyCue,
  standByItem,
  standBySequence,
} from './standby';

export const STOP_FADE_MS = 500;

/** Cancels every run and running cue, and keeps the position. */
function stopTransport(
  session: Session,
  audioFadeMs: number,
  nowMs: number,
): void {
  const finalRun = findFinalRun(session);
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

  if (finalRun && session.position.standbyCueId === null) {
    setStandbyCue(session, finalRun.cues[finalRun.chain.headIndex].id);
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
  const hasCurrentItemFired =
    session.entry?.sequenceId === session.position.sequenceId;
  // Standby can reach the next item while a long chain of the previous one still runs.
  if (hasCurrentItemFired || session.runByChain.size > 0) {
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
