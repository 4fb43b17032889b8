import {createStore} from 'zustand/vanilla';
import {CLOSED_TRANSPORT} from '@/engine/snapshot';
import type {
  CueRunState,
  Id,
  LogEntry,
  PlaybackUpdate,
  TransportCommand,
  TransportSnapshot,
} from '@/types';

export interface PlaybackState {
  transport: TransportSnapshot;
  /** Mutated in place, so that a GO costs the same in any show: select entries, not the map. */
  runStateByCueId: ReadonlyMap<Id, CueRunState>;
  /** Cues whose latest send failed. Mutated in place, like `runStateByCueId`. */
  failedCueIds: ReadonlySet<Id>;
  dispatch(command: TransportCommand): void;
  applyUpdate(update: PlaybackUpdate): void;
  applyLogEntries(entries: readonly LogEntry[]): void;
}

export function isTransportActive({state}: TransportSnapshot): boolean {
  return state === 'running' || state === 'paused';
}

export function createPlaybackStore(dispatch: PlaybackState['dispatch']) {
  const runStateByCueId = new Map<Id, CueRunState>();
  const failedCueIds = new Set<Id>();

  return createStore<PlaybackState>(set => ({
    transport: CLOSED_TRANSPORT,
    runStateByCueId,
    failedCueIds,
    dispatch,

    applyUpdate({transport, cueChanges}) {
      for (const {cueId, state} of cueChanges) {
        const wasRunning = runStateByCueId.get(cueId)?.phase === 'running';
        // A failure stays marked while the same firing pauses or finishes.
        if (state === null || !wasRunning) {
          failedCueIds.delete(cueId);
        }
        if (state === null) {
          runStateByCueId.delete(cueId);
        } else {
          runStateByCueId.set(cueId, state);
        }
      }
      set({transport});
    },

    applyLogEntries(entries) {
      const previousCount = failedCueIds.size;
      for (const {ok, cueId} of entries) {
        if (!ok && cueId !== null && runStateByCueId.has(cueId)) {
          failedCueIds.add(cueId);
        }
      }
      if (failedCueIds.size !== previousCount) {
        set({failedCueIds});
      }
    },
  }));
}

export type CueStatus = 'failed' | 'running' | 'standby';

/** The one status that both the timeline and the cue list show for a cue. */
export function getCueStatus(
  state: PlaybackState,
  cueId: Id,
): CueStatus | null {
  if (state.transport.standbyCueId === cueId) {
    return 'standby';
  }
  if (state.failedCueIds.has(cueId)) {
    return 'failed';
  }
  const phase = state.runStateByCueId.get(cueId)?.phase;
  return phase === 'running' || phase === 'waiting' ? 'running' : null;
}
