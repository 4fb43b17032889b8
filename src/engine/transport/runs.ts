import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import {getChainIndex} from '@/document/chains';
import type {Chain} from '@/document/chains';
import {createRunningAnchor, getDeadlineMs} from '@/engine/anchors';
import {
  findPendingRowIndex,
  isFadeCue,
  isSoundCue,
  spansPosition,
} from '@/engine/showQueries';
import type {Cue, FiredCue, TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';
import {getActiveCues} from './session';
import type {ChainRun, RunningCue, Session} from './session';

/** Advances `run.nextRowIndex` past fired cues, and returns whether a cue is left. */
export function skipFiredCues(run: ChainRun): boolean {
  const {cues, chain, firedCueIds} = run;
  while (
    run.nextRowIndex <= chain.lastIndex &&
    firedCueIds.has(cues[run.nextRowIndex].id)
  ) {
    run.nextRowIndex += 1;
  }
  return run.nextRowIndex <= chain.lastIndex;
}

/** Starts `chain` of the active sequence. Its rows before `nextRowIndex` do not fire. */
export function startRun(
  session: Session,
  chain: Chain,
  nextRowIndex: number,
  playhead: TimeAnchor,
): ChainRun {
  const run: ChainRun = {
    sequenceId: session.position.sequenceId,
    cues: getActiveCues(session),
    chain,
    nextRowIndex,
    playhead,
    activeBlockCount: 0,
    isPlayMode: session.play !== null,
    firedCueIds: session.firedCueIds,
  };
  session.runByChain.set(chain, run);
  session.followedRun = run;
  session.lastPassedCueId = run.cues[chain.headIndex].id;
  if (skipFiredCues(run)) {
    session.pendingRuns.push(run);
  }
  return run;
}

/** Starts, part-way, each chain that spans `positionMs` and is not running. */
export function startRunsAcross(
  session: Session,
  playhead: TimeAnchor,
  positionMs: number,
): ChainRun[] {
  const cues = getActiveCues(session);
  return getChainIndex(cues)
    .chains.filter(
      chain =>
        spansPosition(chain, positionMs) && !session.runByChain.has(chain),
    )
    .map(chain =>
      startRun(
        session,
        chain,
        findPendingRowIndex(cues, chain, positionMs),
        playhead,
      ),
    );
}

/** Cancels the pending cues of `run`, and leaves its running cues alone. */
export function removeRun(session: Session, run: ChainRun, atMs: number): void {
  if (session.runByChain.get(run.chain) === run) {
    session.runByChain.delete(run.chain);
  }
  session.pendingRuns = session.pendingRuns.filter(other => other !== run);
  if (session.followedRun === run) {
    session.followedRun = null;
    session.stoppedPlayheadMs = Math.round(readAnchor(run.playhead, atMs));
  }
}

export function removeRunIfEnded(
  session: Session,
  run: ChainRun,
  atMs: number,
): void {
  if (run.activeBlockCount === 0 && run.nextRowIndex > run.chain.lastIndex) {
    removeRun(session, run, atMs);
  }
}

/** A loop plays for its block under Play, and without end under GO. */
export function getPlayedDurationMs(cue: Cue, isPlayMode: boolean): number {
  const isEndless =
    !isPlayMode &&
    isSoundCue(cue) &&
    cue.payload.loop &&
    cue.payload.fileUri !== '';
  return isEndless ? Infinity : cue.durationMs;
}

/** A cue that outlasts its block has two ends: it leaves its run at the first. */
export function getEndAtMs({cue, run, elapsed, endMs}: RunningCue): number {
  return getDeadlineMs(elapsed, run ? Math.min(endMs, cue.durationMs) : endMs);
}

export function sortRunningCues(session: Session): void {
  session.runningCues = sortBy(session.runningCues, getEndAtMs);
}

function insertRunningCue(
  {runningCues}: Session,
  runningCue: RunningCue,
): void {
  runningCues.splice(
    sortedLastIndexBy(runningCues, runningCue, getEndAtMs),
    0,
    runningCue,
  );
}

/** With `isSent` false, the cue keeps its time and sends nothing. */
export function startCue(
  session: Session,
  {cue, dueAtMs, offsetMs, reason}: FiredCue,
  {run, isSent}: {run: ChainRun | null; isSent: boolean},
): void {
  const runningCue: RunningCue = {
    cue,
    dueAtMs,
    offsetMs,
    reason,
    run,
    sequenceId: (run ?? session.position).sequenceId,
    elapsed: createRunningAnchor(offsetMs, dueAtMs),
    endMs:
      run && isSent ? getPlayedDurationMs(cue, run.isPlayMode) : cue.durationMs,
  };
  insertRunningCue(session, runningCue);
  if (run) {
    run.activeBlockCount += 1;
    run.firedCueIds.add(cue.id);
  }
  if (reason !== 'send-now') {
    session.runningCueById.set(cue.id, runningCue);
    session.changedCueIds.add(cue.id);
  }
  if (isSent) {
    sendCue(session, runningCue);
  }
}

function sendCue(session: Session, runningCue: RunningCue): void {
  const {cue, reason} = runningCue;
  session.player.startCue(runningCue, session.show);
  if (reason === 'playback') {
    session.currentCueId = cue.id;
  }
  if (cue.kind === 'video') {
    session.lastVideoCue = runningCue;
  }
  if (isFadeCue(cue)) {
    // The fade may have brought the end of its targets forward.
    sortRunningCues(session);
  }
}

function leaveRun(
  session: Session,
  runningCue: RunningCue,
  atMs: number,
): void {
  const {run} = runningCue;
  if (run) {
    runningCue.run = null;
    run.activeBlockCount -= 1;
    removeRunIfEnded(session, run, atMs);
  }
}

function markCueEnded(session: Session, runningCue: RunningCue): void {
  const cueId = runningCue.cue.id;
  if (session.runningCueById.get(cueId) === runningCue) {
    session.runningCueById.delete(cueId);
    session.changedCueIds.add(cueId);
  }
}

/** Handles the earliest end in `session.runningCues`. */
export function finishNextCue(session: Session): void {
  const [runningCue] = session.runningCues.splice(0, 1);
  const endAtMs = getEndAtMs(runningCue);
  const outlastsBlock =
    runningCue.run !== null && runningCue.endMs > runningCue.cue.durationMs;
  leaveRun(session, runningCue, endAtMs);
  if (outlastsBlock) {
    insertRunningCue(session, runningCue);
  } else {
    markCueEnded(session, runningCue);
    session.player.finishCue(runningCue, endAtMs);
  }
}

export function cancelCues(
  session: Session,
  shouldCancel: (runningCue: RunningCue) => boolean,
  audioFadeMs: number,
  nowMs: number,
): void {
  const [cancelledCues, keptCues] = partition(
    session.runningCues,
    shouldCancel,
  );
  session.runningCues = keptCues;
  for (const runningCue of cancelledCues) {
    leaveRun(session, runningCue, nowMs);
    markCueEnded(session, runningCue);
    session.player.cancelCue(runningCue, audioFadeMs, nowMs);
  }
}
