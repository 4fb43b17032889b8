import {findRowIndex, getChainIndex, isHeadRow} from '@/document/chains';
import {
  createFrozenAnchor,
  createRunningAnchor,
  freezeAnchor,
  resumeAnchor,
} from '@/engine/anchors';
import {
  findNextHeadIndex,
  getGoPositionMs,
  getSequenceDurationMs,
} from '@/engine/showQueries';
import type {Cue, TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';
import {replaySkippedCues, restoreStage, rewindToRow} from './restore';
import {
  cancelCues,
  removeRun,
  removeRunIfEnded,
  sortRunningCues,
  startCue,
  startRun,
  startRunsAcross,
} from './runs';
import {
  captureEntryLevels,
  findRun,
  getActiveCues,
  getPlayhead,
  isAnythingRunning,
  isRunning,
} from './session';
import type {Session} from './session';
import {standByNextHead, standByTime} from './standby';
import {STOP_FADE_MS} from './stop';

/** Long enough to avoid a click, and too short to hear two positions at once. */
const SEEK_FADE_MS = 20;

function markSequenceStarted(session: Session): void {
  captureEntryLevels(session);
  session.hasItemFired = true;
  session.phase = 'started';
  session.isRestorePending = false;
  session.isSeekPending = false;
}

/** The rows above `rowIndex` that have fired by its start. A running chain counts on its own clock. */
function getCuesBeforeRow(session: Session, rowIndex: number): Cue[] {
  const cues = getActiveCues(session);
  const {chainByRowIndex} = getChainIndex(cues);
  return cues.slice(0, rowIndex).filter((cue, index) => {
    const run = session.runByChain.get(chainByRowIndex[index]);
    return run
      ? index < run.nextRowIndex
      : cue.startMs <= cues[rowIndex].startMs;
  });
}

/** GO: starts the standby chain, and moves standby to the next head. */
export function fireStandbyChain(session: Session, nowMs: number): void {
  const cues = getActiveCues(session);
  const rowIndex = findRowIndex(cues, session.position.standbyCueId);
  if (rowIndex === undefined) {
    return;
  }
  const chain = getChainIndex(cues).chainByRowIndex[rowIndex];
  const positionMs = getGoPositionMs(cues, rowIndex);
  const {isRestorePending, phase} = session;
  const previousRun = session.runByChain.get(chain);
  if (isRestorePending || phase !== 'started') {
    rewindToRow(session, chain.headIndex, STOP_FADE_MS, nowMs);
  } else if (previousRun) {
    // An edit linked a running chain under the standby cue. Its fired cues stay fired.
    removeRun(session, previousRun, nowMs);
  }
  markSequenceStarted(session);
  const run = startRun(
    session,
    chain,
    rowIndex,
    createRunningAnchor(positionMs, nowMs),
  );
  const joinedRuns = new Set([run]);
  if (isRestorePending) {
    const skippedCues = getCuesBeforeRow(session, rowIndex);
    restoreStage(session, {positionMs, skippedCues, joinedRuns}, nowMs);
  } else if (rowIndex > chain.headIndex) {
    // A forward pick restores nothing, but the chain's own audio still joins.
    const skippedCues = cues
      .slice(chain.headIndex, rowIndex)
      .filter(cue => cue.kind === 'audio');
    replaySkippedCues(session, {positionMs, skippedCues, joinedRuns}, nowMs);
  }
  removeRunIfEnded(session, run, nowMs);
  standByNextHead(session, chain.lastIndex + 1);
  session.elapsed =
    rowIndex === 0
      ? createRunningAnchor(0, nowMs)
      : resumeAnchor(session.elapsed, nowMs);
}

/** Restores the stage at `positionMs`, and joins every chain that spans it. */
function startFromPosition(
  session: Session,
  positionMs: number,
  isPlayMode: boolean,
  nowMs: number,
): void {
  const cues = getActiveCues(session);
  const playhead = createRunningAnchor(positionMs, nowMs);
  const nextHeadIndex = findNextHeadIndex(cues, positionMs);
  rewindToRow(session, 0, SEEK_FADE_MS, nowMs);
  markSequenceStarted(session);
  session.play = isPlayMode ? {playhead, nextHeadIndex} : null;
  session.stoppedPlayheadMs = positionMs;

  const joinedRuns = startRunsAcross(session, playhead, positionMs);
  session.lastPassedCueId = cues[nextHeadIndex - 1]?.id ?? null;
  const skippedCues = cues
    .slice(0, nextHeadIndex)
    .filter(cue => cue.startMs < positionMs);
  restoreStage(
    session,
    {positionMs, skippedCues, joinedRuns: new Set(joinedRuns)},
    nowMs,
  );
  joinedRuns.forEach(run => removeRunIfEnded(session, run, nowMs));
  standByNextHead(session, nextHeadIndex);
}

/** An edit recomputes Play's next chain from the playhead, which would undo a forward pick. */
function markSkippedCuesFired(session: Session, nextHeadIndex: number): void {
  getActiveCues(session)
    .slice(0, nextHeadIndex)
    .filter(cue => !findRun(session, cue.id))
    .forEach(cue => session.firedCueIds.add(cue.id));
}

/** Play. After a GO it takes over the running chains, unless that would skip a chain. */
export function startPlay(session: Session, nowMs: number): void {
  const cues = getActiveCues(session);
  if (session.play || cues.length === 0) {
    return;
  }
  const playheadMs = readAnchor(getPlayhead(session), nowMs);
  const standbyIndex = findRowIndex(cues, session.position.standbyCueId);
  const isStandbyAhead =
    standbyIndex === undefined ||
    (isHeadRow(cues, standbyIndex) &&
      getGoPositionMs(cues, standbyIndex) >= playheadMs);
  if (
    playheadMs >=
    getSequenceDurationMs(session.show, session.position.sequenceId)
  ) {
    startFromPosition(session, 0, true, nowMs);
  } else if (
    session.phase === 'started' &&
    !session.isRestorePending &&
    isStandbyAhead
  ) {
    session.play = {
      playhead: createRunningAnchor(playheadMs, nowMs),
      nextHeadIndex: standbyIndex ?? cues.length,
    };
    markSkippedCuesFired(session, session.play.nextHeadIndex);
  } else {
    startFromPosition(session, playheadMs, true, nowMs);
  }
}

export function seekPlayhead(
  session: Session,
  positionMs: number,
  nowMs: number,
): void {
  if (!isRunning(session) || session.phase !== 'started') {
    standByTime(session, positionMs);
  } else if (session.isPaused) {
    rewindToRow(session, 0, 0, nowMs);
    standByTime(session, positionMs);
    session.phase = 'started';
    session.isSeekPending = true;
    session.play &&= {
      playhead: createFrozenAnchor(positionMs),
      nextHeadIndex: getActiveCues(session).length,
    };
  } else {
    startFromPosition(session, positionMs, session.play !== null, nowMs);
  }
}

function replaceClocks(
  session: Session,
  replaceAnchor: (anchor: TimeAnchor) => TimeAnchor,
): void {
  if (session.phase === 'started') {
    session.elapsed = replaceAnchor(session.elapsed);
  }
  if (session.play) {
    session.play.playhead = replaceAnchor(session.play.playhead);
  }
  for (const run of session.runByChain.values()) {
    run.playhead = replaceAnchor(run.playhead);
  }
  for (const runningCue of session.runningCues) {
    runningCue.elapsed = replaceAnchor(runningCue.elapsed);
    session.changedCueIds.add(runningCue.cue.id);
  }
}

export function pausePlayback(session: Session, nowMs: number): void {
  if (!session.isPaused && isAnythingRunning(session)) {
    session.isPaused = true;
    replaceClocks(session, anchor => freezeAnchor(anchor, nowMs));
    session.player.pauseOutputs(nowMs);
  }
}

export function resumePlayback(session: Session, nowMs: number): void {
  session.isPaused = false;
  replaceClocks(session, anchor => resumeAnchor(anchor, nowMs));
  sortRunningCues(session);
  session.player.resumeOutputs();
  if (session.isSeekPending) {
    startFromPosition(
      session,
      session.stoppedPlayheadMs,
      session.play !== null,
      nowMs,
    );
  }
}

/** Plays `cue` for its block, outside any run. It replaces an earlier Send now of the same cue. */
export function sendCueNow(session: Session, cue: Cue, nowMs: number): void {
  cancelCues(
    session,
    other => other.reason === 'send-now' && other.cue.id === cue.id,
    SEEK_FADE_MS,
    nowMs,
  );
  startCue(
    session,
    {cue, dueAtMs: nowMs, offsetMs: 0, reason: 'send-now'},
    {run: null, isSent: true},
  );
}
