import {findChain} from '@/document/chains';
import type {Chain} from '@/document/chains';
import {DEFAULT_OUTPUT_RATE_HZ} from '@/document/defaults';
import {createFrozenAnchor} from '@/engine/anchors';
import type {CuePlayer} from '@/engine/cuePlayer';
import type {LevelsByUniverse} from '@/engine/dmx/dmxOutput';
import {getCues} from '@/engine/showQueries';
import type {ActiveCue} from '@/engine/types';
import type {
  Cue,
  Id,
  OutputRouter,
  ShowDocument,
  ShowPosition,
  TimeAnchor,
} from '@/types';

/** A chain from its GO until the last of its blocks ends. */
export interface ChainRun {
  sequenceId: Id | null;
  /** The cue list that `chain` and `nextRowIndex` refer to. */
  cues: readonly Cue[];
  chain: Chain;
  /** The row that fires next, or past `chain.lastIndex` when none is pending. */
  nextRowIndex: number;
  /** The chain's own clock, as a position on the timeline. */
  playhead: TimeAnchor;
  /** How many of its blocks have started and not ended. */
  activeBlockCount: number;
  isPlayMode: boolean;
  /** `Session.firedCueIds` when the run started. A run can outlive that set. */
  firedCueIds: Set<Id>;
}

export interface RunningCue extends ActiveCue {
  sequenceId: Id | null;
  /** Null when the cue belongs to no run, as for a loop past the end of its block. */
  run: ChainRun | null;
}

/** Starts each chain of the active sequence as its playhead reaches the chain's GO point. */
export interface PlayCursor {
  playhead: TimeAnchor;
  nextHeadIndex: number;
}

/** The mutable playback state of one open show. */
export interface Session {
  readonly player: CuePlayer;
  readonly outputs: OutputRouter;
  show: ShowDocument;
  position: ShowPosition;
  /**
   * `stopped` after opening and Stop, `cued` once the user has chosen where to
   * start, and `started` from the sequence's first GO or Play.
   */
  phase: 'stopped' | 'cued' | 'started';
  /** The active sequence has had a GO or Play since standby moved to it, or to its setlist item. */
  hasItemFired: boolean;
  /** The item that was next when the current one was removed from the setlist. */
  successorItemId: Id | null;
  isPaused: boolean;
  /** The playhead was moved while paused, so resuming restarts from it. */
  isSeekPending: boolean;
  /** The next GO rewinds to its cue and restores the stage. */
  isRestorePending: boolean;
  /** The sequence that last drove the stage, and the DMX levels that it found. Null when the show is dark. */
  entry: {sequenceId: Id | null; levels: LevelsByUniverse} | null;

  play: PlayCursor | null;
  runByChain: Map<Chain, ChainRun>;
  /** The runs that have a cue left to fire, oldest first. */
  pendingRuns: ChainRun[];
  /** The newest run, while it lasts. The drawn playhead follows it. */
  followedRun: ChainRun | null;
  /** Sorted by the deadline of their end. */
  runningCues: RunningCue[];
  /** Leaves out Send now. */
  runningCueById: Map<Id, RunningCue>;
  firedCueIds: Set<Id>;
  /** A cue of the last chain that was started or sought past. A pick in or before that chain is backward. */
  lastPassedCueId: Id | null;
  currentCueId: Id | null;
  lastVideoCue: RunningCue | null;

  /** The playhead when there is neither `play` nor `followedRun`. */
  stoppedPlayheadMs: number;
  /** Time since the sequence's first GO. Unused under Play. */
  elapsed: TimeAnchor;

  /** Cues whose run state may differ from the published one. */
  changedCueIds: Set<Id>;
  /** Any published run state may be out of date. */
  hasClearedFiredCues: boolean;
}

export function createSession(
  options: Pick<Session, 'player' | 'outputs' | 'show' | 'position'>,
): Session {
  const {show, position} = options;
  const [firstCue] = getCues(show, position.sequenceId);
  return {
    ...options,
    phase: 'stopped',
    hasItemFired: false,
    successorItemId: null,
    isPaused: false,
    isSeekPending: false,
    isRestorePending: position.standbyCueId !== (firstCue?.id ?? null),
    entry: null,
    play: null,
    runByChain: new Map(),
    pendingRuns: [],
    followedRun: null,
    runningCues: [],
    runningCueById: new Map(),
    firedCueIds: new Set(),
    lastPassedCueId: null,
    currentCueId: null,
    lastVideoCue: null,
    stoppedPlayheadMs: 0,
    elapsed: createFrozenAnchor(0),
    changedCueIds: new Set(),
    hasClearedFiredCues: false,
  };
}

/** The cue list that GO and Play act on. */
export function getActiveCues(session: Session): readonly Cue[] {
  return getCues(session.show, session.position.sequenceId);
}

/** The run of the active sequence's chain that contains `cueId`. */
export function findRun(session: Session, cueId: Id): ChainRun | null {
  const chain = findChain(getActiveCues(session), cueId);
  return (chain && session.runByChain.get(chain)) ?? null;
}

/** The active sequence's rate, unless it has yet to start and the previous one is still running. */
export function getOutputRateHz({
  show,
  position,
  phase,
  runByChain,
}: Session): number {
  const [oldestRun] = runByChain.values();
  const {sequenceId} = phase === 'started' ? position : oldestRun ?? position;
  return sequenceId === null
    ? DEFAULT_OUTPUT_RATE_HZ
    : show.sequences[sequenceId].outputRateHz;
}

export function getPlayhead(session: Session): TimeAnchor {
  return (
    (session.play ?? session.followedRun)?.playhead ??
    createFrozenAnchor(session.stoppedPlayheadMs)
  );
}

/** True while paused too. Send now does not count. */
export function isRunning(session: Session): boolean {
  return (
    session.play !== null ||
    session.isSeekPending ||
    session.runByChain.size > 0 ||
    session.runningCueById.size > 0
  );
}

/** Like `isRunning`, but Send now counts. */
export function isAnythingRunning(session: Session): boolean {
  return isRunning(session) || session.runningCues.length > 0;
}

export function clearFiredCues(session: Session): void {
  session.firedCueIds = new Set();
  session.hasClearedFiredCues = true;
}

/** Records the levels that restore starts from, once for each visit to a sequence. */
export function captureEntryLevels(session: Session): void {
  const {sequenceId} = session.position;
  if (session.entry?.sequenceId !== sequenceId) {
    const levels = session.entry
      ? session.player.dmx.getFinalLevels()
      : new Map();
    session.entry = {sequenceId, levels};
  }
}
