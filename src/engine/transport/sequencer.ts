import minBy from 'lodash/minBy';
import {getChainIndex} from '@/document/chains';
import {
  createFrozenAnchor,
  getDeadlineMs,
  TIME_EPSILON_MS,
} from '@/engine/anchors';
import {getSequenceDurationMs, isCueEnabled} from '@/engine/showQueries';
import {
  finishNextCue,
  getEndAtMs,
  removeRunIfEnded,
  skipFiredCues,
  startCue,
  startRun,
} from './runs';
import {getActiveCues} from './session';
import type {ChainRun, PlayCursor, Session} from './session';
import {advanceSetlist, standByNextHead} from './standby';

function getNextCueAtMs({cues, nextRowIndex, playhead}: ChainRun): number {
  return getDeadlineMs(playhead, cues[nextRowIndex].startMs);
}

function getNextChainAtMs(session: Session): number {
  const {play} = session;
  const head = play && getActiveCues(session)[play.nextHeadIndex];
  return head
    ? getDeadlineMs(play.playhead, head.startMs - head.preWaitMs)
    : Infinity;
}

function getNextCueEndAtMs({runningCues}: Session): number {
  return runningCues.length > 0 ? getEndAtMs(runningCues[0]) : Infinity;
}

function getPlayEndMs(
  {show, position}: Session,
  {playhead}: PlayCursor,
): number {
  return Math.max(
    playhead.valueMs,
    getSequenceDurationMs(show, position.sequenceId),
  );
}

function getPlayEndAtMs(session: Session): number {
  const {play} = session;
  return play
    ? getDeadlineMs(play.playhead, getPlayEndMs(session, play))
    : Infinity;
}

/** When the next cue or chain starts, or Infinity. */
export function getNextStartAtMs(session: Session): number {
  const run = minBy(session.pendingRuns, getNextCueAtMs);
  return Math.min(
    getNextChainAtMs(session),
    run ? getNextCueAtMs(run) : Infinity,
  );
}

/** When the next cue, or Play, ends, or Infinity. */
export function getNextEndAtMs(session: Session): number {
  return Math.min(getNextCueEndAtMs(session), getPlayEndAtMs(session));
}

function fireNextCue(session: Session, run: ChainRun): void {
  const cue = run.cues[run.nextRowIndex];
  const dueAtMs = getNextCueAtMs(run);
  startCue(
    session,
    {cue, dueAtMs, offsetMs: 0, reason: 'playback'},
    {run, isSent: isCueEnabled(session.show, cue)},
  );
  if (!skipFiredCues(run)) {
    session.pendingRuns = session.pendingRuns.filter(other => other !== run);
  }
}

function startNextChain(
  session: Session,
  play: PlayCursor,
  atMs: number,
): void {
  const chain = getChainIndex(getActiveCues(session)).chainByRowIndex[
    play.nextHeadIndex
  ];
  play.nextHeadIndex = chain.lastIndex + 1;
  if (!session.runByChain.has(chain)) {
    removeRunIfEnded(
      session,
      startRun(session, chain, chain.headIndex, play.playhead),
      atMs,
    );
  }
  standByNextHead(session, play.nextHeadIndex);
}

function endPlay(session: Session, play: PlayCursor): void {
  session.stoppedPlayheadMs = getPlayEndMs(session, play);
  session.elapsed = createFrozenAnchor(session.stoppedPlayheadMs);
  session.play = null;
}

/** At one instant, ends go first, then the cues of running chains, then the next chain. */
function runNextEvent(session: Session, nowMs: number): boolean {
  const {play} = session;
  const run = minBy(session.pendingRuns, getNextCueAtMs);
  const cueAtMs = run ? getNextCueAtMs(run) : Infinity;
  const chainAtMs = getNextChainAtMs(session);
  const limitAtMs = Math.min(nowMs, cueAtMs, chainAtMs) + TIME_EPSILON_MS;
  if (getNextCueEndAtMs(session) <= limitAtMs) {
    finishNextCue(session);
  } else if (run && cueAtMs <= limitAtMs) {
    fireNextCue(session, run);
  } else if (play && chainAtMs <= limitAtMs) {
    startNextChain(session, play, chainAtMs);
  } else if (play && getPlayEndAtMs(session) <= limitAtMs) {
    endPlay(session, play);
  } else {
    return false;
  }
  return true;
}

/** Handles every start and end that is due by `nowMs`, in order, and sends the result. */
export function runDueEvents(session: Session, nowMs: number): void {
  let hasRunEvent = true;
  while (hasRunEvent) {
    hasRunEvent = runNextEvent(session, nowMs);
  }
  session.player.flushSends(nowMs);
  advanceSetlist(session);
}
