import isEqual from 'lodash/isEqual';
import type {
  CueRunState,
  Id,
  PlaybackUpdate,
  TransportSnapshot,
  TransportState,
} from '@/types';
import {readAnchor} from '@/utils/clock';
import {createCountdown, createFrozenAnchor, TIME_EPSILON_MS} from './anchors';
import {findNextPlayableItem} from './transport/position';
import {
  getActiveCues,
  getPlayhead,
  isAnythingRunning,
} from './transport/session';
import type {Session} from './transport/session';

/** What the transport shows while no show is open. */
export const CLOSED_TRANSPORT: TransportSnapshot = {
  sequenceId: null,
  standbyCueId: null,
  setlistId: null,
  setlistItemId: null,
  state: 'idle',
  isPlayMode: false,
  isAtEnd: false,
  isOutputLive: false,
  currentCueId: null,
  playhead: createFrozenAnchor(0),
  elapsed: createFrozenAnchor(0),
  musicRemaining: null,
  ignoredGoCount: 0,
};

function getTransportState(session: Session): TransportState {
  if (session.isPaused) {
    return 'paused';
  }
  if (isAnythingRunning(session)) {
    return 'running';
  }
  return session.phase === 'stopped' || session.position.standbyCueId === null
    ? 'idle'
    : 'standby';
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

function readTransport(
  session: Session,
  previous: TransportSnapshot,
  nowMs: number,
): TransportSnapshot {
  const {position, play, player} = session;
  const state = getTransportState(session);
  return {
    ...position,
    state,
    isPlayMode: play !== null,
    isAtEnd:
      position.standbyCueId === null &&
      getActiveCues(session).length > 0 &&
      !findNextPlayableItem(session),
    isOutputLive:
      state === 'running' || state === 'paused' || player.dmx.isLive(),
    currentCueId: session.currentCueId,
    playhead: reuseIfEqual(previous.playhead, getPlayhead(session)),
    elapsed: reuseIfEqual(previous.elapsed, play?.playhead ?? session.elapsed),
    musicRemaining: reuseIfEqual(
      previous.musicRemaining,
      player.audio.getMusicRemaining(nowMs),
    ),
    ignoredGoCount: previous.ignoredGoCount,
  };
}

function readWaitingStates(
  session: Session,
  nowMs: number,
): Map<Id, CueRunState> {
  const stateByCueId = new Map<Id, CueRunState>();
  for (const {cues, nextRowIndex, playhead} of session.pendingRuns) {
    const {id, startMs, preWaitMs} = cues[nextRowIndex];
    const remaining = createCountdown(playhead, startMs);
    if (readAnchor(remaining, nowMs) <= preWaitMs + TIME_EPSILON_MS) {
      stateByCueId.set(id, {phase: 'waiting', remaining});
    }
  }
  return stateByCueId;
}

function readFiredState(session: Session, cueId: Id): CueRunState | null {
  const runningCue = session.runningCueById.get(cueId);
  if (runningCue) {
    return {
      phase: 'running',
      elapsed: runningCue.elapsed,
      isLooping: runningCue.endMs > runningCue.cue.durationMs,
    };
  }
  return session.firedCueIds.has(cueId) ? {phase: 'done'} : null;
}

/** Compares a session with what was last published. */
export function createUpdateTracker() {
  const publishedStateByCueId = new Map<Id, CueRunState>();
  let waitingCueIds: Id[] = [];
  let publishedTransport = CLOSED_TRANSPORT;
  let publishedSession: Session | null = null;

  function takeCueChanges(
    session: Session | null,
    nowMs: number,
  ): PlaybackUpdate['cueChanges'] {
    const waitingStates = session
      ? readWaitingStates(session, nowMs)
      : new Map<Id, CueRunState>();
    const isEveryStateStale =
      session !== publishedSession || session?.hasClearedFiredCues;
    const cueIds = new Set([
      ...(isEveryStateStale ? publishedStateByCueId.keys() : waitingCueIds),
      ...(session?.changedCueIds ?? []),
      ...waitingStates.keys(),
    ]);
    waitingCueIds = [...waitingStates.keys()];
    publishedSession = session;
    if (session) {
      session.changedCueIds.clear();
      session.hasClearedFiredCues = false;
    }

    const cueChanges = [...cueIds]
      .map(cueId => ({
        cueId,
        state:
          waitingStates.get(cueId) ??
          (session && readFiredState(session, cueId)),
      }))
      .filter(
        ({cueId, state}) =>
          !isEqual(publishedStateByCueId.get(cueId) ?? null, state),
      );
    for (const {cueId, state} of cueChanges) {
      if (state) {
        publishedStateByCueId.set(cueId, state);
      } else {
        publishedStateByCueId.delete(cueId);
      }
    }
    return cueChanges;
  }

  /** Null when nothing has changed since the previous call. */
  function takeUpdate(
    session: Session | null,
    ignoredGoCount: number,
    nowMs: number,
  ): PlaybackUpdate | null {
    const previous = publishedTransport;
    const transport = session
      ? readTransport(session, previous, nowMs)
      : CLOSED_TRANSPORT;
    publishedTransport = reuseIfEqual(previous, {...transport, ignoredGoCount});
    const cueChanges = takeCueChanges(session, nowMs);
    return publishedTransport === previous && cueChanges.length === 0
      ? null
      : {transport: publishedTransport, cueChanges};
  }

  return {takeUpdate};
}
