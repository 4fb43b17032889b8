import {findRowIndex, getCueEndMs} from '@/document/chains';
import {getDmxUniverse} from '@/document/cueReferences';
import {createFrozenAnchor, createRunningAnchor} from '@/engine/anchors';
import type {ReplayedLayer} from '@/engine/dmx/dmxOutput';
import {defineCueLayer} from '@/engine/dmx/layers';
import type {LayerDefinition} from '@/engine/dmx/layers';
import {getCues, isCueEnabled} from '@/engine/showQueries';
import type {Cue, Id, ShowDocument} from '@/types';
import {getLaterSequenceIds} from './position';
import {selectResentCues} from './restoreSelection';
import {cancelCues, removeRun, sortRunningCues, startCue} from './runs';
import {clearFiredCues, findRun, getActiveCues} from './session';
import type {ChainRun, RunningCue, Session} from './session';

/**
 * Cancels the chain at `headIndex` and every later one, so that their cues can fire again.
 * After a pick, that includes the chains of later sequences.
 */
export function rewindToRow(
  session: Session,
  headIndex: number,
  audioFadeMs: number,
  nowMs: number,
): void {
  const cues = getActiveCues(session);
  const laterSequenceIds = session.isRestorePending
    ? getLaterSequenceIds(session.show, session.position)
    : [];
  const isLaterSequence = (sequenceId: Id | null) =>
    laterSequenceIds.some(id => id === sequenceId);
  const isRewoundRow = (cueId: Id) =>
    (findRowIndex(cues, cueId) ?? -1) >= headIndex;
  const isRewound = ({cue, sequenceId}: RunningCue) =>
    isRewoundRow(cue.id) || isLaterSequence(sequenceId);

  for (const run of [...session.runByChain.values()]) {
    if (
      isRewoundRow(run.cues[run.chain.headIndex].id) ||
      isLaterSequence(run.sequenceId)
    ) {
      removeRun(session, run, nowMs);
    }
  }
  cancelCues(session, isRewound, audioFadeMs, nowMs);
  if (session.lastVideoCue && isRewound(session.lastVideoCue)) {
    session.lastVideoCue = null;
    session.outputs.stopVideo();
  }
  if (session.phase === 'started') {
    [...session.firedCueIds]
      .filter(isRewoundRow)
      .forEach(cueId => session.firedCueIds.delete(cueId));
    session.hasClearedFiredCues = true;
  } else {
    clearFiredCues(session);
  }
}

function getOffsetMs(cue: Cue, positionMs: number): number {
  return Math.max(0, positionMs - cue.startMs);
}

/** Whether the cue's levels depend on its block running, so that its final levels would be wrong. */
function isTimedLighting(cue: Cue): boolean {
  return cue.kind === 'dmx'
    ? cue.payload.releaseAtEnd
    : getDmxUniverse(cue) !== null;
}

/** From every sequence, since the entry levels can include those of an earlier one. */
function getExcludedLayers(show: ShowDocument): LayerDefinition[] {
  return Object.values(show.tracks)
    .filter(track => track.skipRestore)
    .flatMap(track =>
      getCues(show, track.sequenceId).filter(cue => cue.trackId === track.id),
    )
    .flatMap(cue => defineCueLayer(show, cue) ?? []);
}

/** Replays `earlierCues` through the mixers, on a clock that reads `positionMs` at `nowMs`. */
function restoreDmx(
  session: Session,
  earlierCues: readonly Cue[],
  positionMs: number,
  nowMs: number,
): void {
  const {show} = session;
  const replayedLayers: ReplayedLayer[] = [];
  for (const cue of earlierCues) {
    const definition = defineCueLayer(show, cue);
    if (definition) {
      const startAtMs = nowMs - getOffsetMs(cue, positionMs);
      // An unfinished fade that did not join is taken as complete.
      const elapsed =
        getCueEndMs(cue) > positionMs
          ? createFrozenAnchor(cue.durationMs)
          : createRunningAnchor(0, startAtMs);
      replayedLayers.push({
        definition,
        startAtMs,
        owner: session.runningCueById.get(cue.id) ?? {elapsed},
      });
    }
  }
  session.player.dmx.restoreLevels(
    {
      entryLevels: session.entry?.levels ?? new Map(),
      excludedLayers: getExcludedLayers(show),
      replayedLayers,
    },
    nowMs,
  );
}

interface RestorePoint {
  positionMs: number;
  /** The cues that come before the point, in list order. */
  skippedCues: readonly Cue[];
  /** The runs that start part-way at the point. Their unfinished blocks join. */
  joinedRuns: ReadonlySet<ChainRun | null>;
}

/** Restores every output but DMX. Returns the cues that count for restore, in time order. */
export function replaySkippedCues(
  session: Session,
  point: RestorePoint,
  nowMs: number,
): Cue[] {
  const {show} = session;
  const {positionMs, joinedRuns} = point;
  const skippedCues = [...point.skippedCues].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const isRestorable = (cue: Cue) =>
    isCueEnabled(show, cue) && !show.tracks[cue.trackId].skipRestore;
  const joinedCues = new Set(
    skippedCues.filter(
      cue =>
        getCueEndMs(cue) > positionMs &&
        !session.runningCueById.has(cue.id) &&
        (joinedRuns.has(findRun(session, cue.id)) ||
          (isTimedLighting(cue) && isRestorable(cue))),
    ),
  );
  const restorableCues = skippedCues.filter(isRestorable);
  const resentCues = selectResentCues(restorableCues, joinedCues);

  for (const cue of skippedCues) {
    const offsetMs = getOffsetMs(cue, positionMs);
    if (joinedCues.has(cue)) {
      startCue(
        session,
        {cue, dueAtMs: nowMs, offsetMs, reason: 'playback'},
        {run: findRun(session, cue.id), isSent: resentCues.has(cue)},
      );
    } else if (resentCues.has(cue)) {
      const elapsed = createRunningAnchor(offsetMs, nowMs);
      session.player.startCue(
        {
          cue,
          dueAtMs: nowMs,
          offsetMs,
          reason: 'restore',
          elapsed,
          endMs: cue.durationMs,
        },
        show,
      );
    }
  }
  // A replayed fade cue may have brought the end of a joined sound forward.
  sortRunningCues(session);
  return restorableCues;
}

/** Gives the stage the state that `point.skippedCues` would have left. */
export function restoreStage(
  session: Session,
  point: RestorePoint,
  nowMs: number,
): void {
  const restorableCues = replaySkippedCues(session, point, nowMs);
  restoreDmx(session, restorableCues, point.positionMs, nowMs);
}
