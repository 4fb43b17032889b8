import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import {findChain, getChainIndex} from '@/document/chains';
import type {Chain} from '@/document/chains';
import {findCue} from '@/document/cueSearch';
import {getDeadlineMs} from '@/engine/anchors';
import {
  findNextHeadIndex,
  findPendingRowIndex,
  getCues,
  isCueEnabled,
} from '@/engine/showQueries';
import type {Cue, Id, ShowDocument, TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';
import {findNextPlayableItem, resolveSetlistItem} from './position';
import {
  cancelCues,
  removeRun,
  removeRunIfEnded,
  skipFiredCues,
  startRunsAcross,
} from './runs';
import {getActiveCues} from './session';
import type {ChainRun, PlayCursor, Session} from './session';
import {standBySequence} from './standby';
import {updateStandby} from './standbyUpdate';
import {STOP_FADE_MS} from './stop';

/** Cues that have yet to fire, and the clock that they wait on. */
interface PendingCues {
  sequenceId: Id | null;
  cues: readonly Cue[];
  playhead: TimeAnchor;
}

function listPendingCues(session: Session): PendingCues[] {
  const {play, position, pendingRuns, runByChain} = session;
  const pendingCues = pendingRuns.map(
    ({sequenceId, cues, chain, nextRowIndex, playhead}) => ({
      sequenceId,
      cues: cues.slice(nextRowIndex, chain.lastIndex + 1),
      playhead,
    }),
  );
  if (play) {
    const cues = getActiveCues(session);
    const {chainByRowIndex} = getChainIndex(cues);
    pendingCues.push({
      sequenceId: position.sequenceId,
      cues: cues.filter(
        (_cue, index) =>
          index >= play.nextHeadIndex &&
          !runByChain.has(chainByRowIndex[index]),
      ),
      playhead: play.playhead,
    });
  }
  return pendingCues;
}

function logSkippedCues(
  session: Session,
  pending: PendingCues,
  nowMs: number,
): void {
  const cues = getCues(session.show, pending.sequenceId);
  const {chainByRowIndex, rowIndexByCueId} = getChainIndex(cues);
  for (const {id} of pending.cues) {
    const rowIndex = rowIndexByCueId.get(id);
    if (rowIndex !== undefined && !session.firedCueIds.has(id)) {
      const cue = cues[rowIndex];
      const {playhead} =
        session.runByChain.get(chainByRowIndex[rowIndex]) ?? pending;
      if (
        cue.startMs < readAnchor(playhead, nowMs) &&
        isCueEnabled(session.show, cue)
      ) {
        const dueAtMs = Math.min(nowMs, getDeadlineMs(playhead, cue.startMs));
        session.outputs.logCueResult(
          {cue, dueAtMs, offsetMs: 0, reason: 'playback'},
          {
            ok: false,
            message: 'Skipped: it was moved to a time that has passed.',
          },
        );
      }
    }
  }
}

/**
 * The chain of `cues` that continues `run`: of those that hold a cue which the
 * run has passed, the one with the most of its pending cues.
 */
function findContinuingChain(
  run: ChainRun,
  cues: readonly Cue[],
): Chain | undefined {
  const findChains = (startIndex: number, endIndex: number) =>
    run.cues
      .slice(startIndex, endIndex)
      .flatMap(({id}) => findChain(cues, id) ?? []);
  const passedChains = findChains(run.chain.headIndex, run.nextRowIndex);
  const pendingChains = findChains(run.nextRowIndex, run.chain.lastIndex + 1);
  const countPending = (chain: Chain) =>
    pendingChains.filter(other => other === chain).length;
  // A cue that was dragged into another chain must not start that chain.
  const belongsToRun = (chain: Chain) =>
    countPending(chain) > 0 ||
    findChain(run.cues, cues[chain.headIndex].id) === run.chain;
  return passedChains.length === 0
    ? pendingChains[0]
    : maxBy(uniq(passedChains).filter(belongsToRun), countPending);
}

function updateRun(session: Session, run: ChainRun, nowMs: number): void {
  const cues = getCues(session.show, run.sequenceId);
  if (cues === run.cues) {
    return;
  }
  const chain = findContinuingChain(run, cues);
  if (!chain || session.runByChain.has(chain)) {
    removeRun(session, run, nowMs);
    return;
  }
  const isOnPlayClock =
    session.play !== null && isEqual(run.playhead, session.play.playhead);
  if (
    !isOnPlayClock &&
    cues[chain.headIndex].id === run.cues[run.chain.headIndex].id
  ) {
    // A chain on its own clock counts from its GO, wherever it is dragged.
    run.playhead = {
      ...run.playhead,
      valueMs: run.playhead.valueMs + chain.goPointMs - run.chain.goPointMs,
    };
  }
  session.runByChain.delete(run.chain);
  session.runByChain.set(chain, run);
  run.cues = cues;
  run.chain = chain;
  run.nextRowIndex = findPendingRowIndex(
    cues,
    chain,
    readAnchor(run.playhead, nowMs),
  );
  skipFiredCues(run);
  removeRunIfEnded(session, run, nowMs);
}

function updatePlayCursor(
  session: Session,
  play: PlayCursor,
  nowMs: number,
): void {
  const positionMs = readAnchor(play.playhead, nowMs);
  play.nextHeadIndex = findNextHeadIndex(getActiveCues(session), positionMs);
  for (const run of startRunsAcross(session, play.playhead, positionMs)) {
    removeRunIfEnded(session, run, nowMs);
  }
}

/** Carries the runs and standby over to an edited `show`. */
export function updateShow(
  session: Session,
  show: ShowDocument,
  nowMs: number,
): void {
  const previousCues = getActiveCues(session);
  const hasChangedCues =
    show.cuesBySequenceId !== session.show.cuesBySequenceId;
  const pendingCues = hasChangedCues ? listPendingCues(session) : [];
  const nextItemId = findNextPlayableItem(session)?.id ?? null;
  session.show = show;
  session.position = resolveSetlistItem(show, session.position);
  session.successorItemId = session.position.setlistItemId ? null : nextItemId;
  session.player.audio.applyEditedGains(show, nowMs);
  if (!hasChangedCues) {
    return;
  }

  [...session.runByChain.values()].forEach(run =>
    updateRun(session, run, nowMs),
  );
  const {sequenceIds} = show.show;
  const {sequenceId} = session.position;
  if (sequenceId === null || !sequenceIds.includes(sequenceId)) {
    const nextSequenceId = findNextPlayableItem(session)?.sequenceId;
    standBySequence(session, nextSequenceId ?? sequenceIds[0] ?? null);
    session.phase = 'stopped';
  } else if (getActiveCues(session) !== previousCues) {
    if (session.play && !session.isSeekPending) {
      updatePlayCursor(session, session.play, nowMs);
    }
    updateStandby(session, previousCues);
  }
  session.pendingRuns = [...session.runByChain.values()].filter(skipFiredCues);

  cancelCues(
    session,
    ({cue, reason}) => reason !== 'send-now' && !findCue(show, cue.id),
    STOP_FADE_MS,
    nowMs,
  );
  pendingCues.forEach(pending => logSkippedCues(session, pending, nowMs));
}
