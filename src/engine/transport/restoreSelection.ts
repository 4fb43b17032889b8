import {isFadeCue, isSoundCue} from '@/engine/showQueries';
import type {Cue, Id} from '@/types';

/** Cues with the same key overwrite each other's state. Null for a cue that leaves none. */
function getStateKey(cue: Cue): string | null {
  if (cue.kind === 'bulb') {
    return `bulb ${cue.payload.bridgeId} ${cue.payload.lightId}`;
  }
  if (cue.kind === 'midi' && cue.payload.type === 'pc') {
    return `program ${cue.payload.portId} ${cue.payload.channel}`;
  }
  return null;
}

function selectLastStates(cues: readonly Cue[]): Cue[] {
  const cueByStateKey = new Map<string, Cue>();
  for (const cue of cues) {
    const stateKey = getStateKey(cue);
    if (stateKey !== null) {
      cueByStateKey.set(stateKey, cue);
    }
  }
  return [...cueByStateKey.values()];
}

/** A fade cue can only affect a sound that started before it. */
function selectFades(
  cues: readonly Cue[],
  joinedCues: ReadonlySet<Cue>,
): Cue[] {
  const firstSoundIndex = cues.findIndex(
    cue => isSoundCue(cue) && joinedCues.has(cue),
  );
  return firstSoundIndex === -1
    ? []
    : cues.slice(firstSoundIndex).filter(isFadeCue);
}

/** For each player: the joined clip that it is showing, and the seeks since that clip started. */
function selectVideoCues(
  cues: readonly Cue[],
  joinedCues: ReadonlySet<Cue>,
): Cue[] {
  const cuesByPlayerId = new Map<Id, Cue[]>();
  for (const cue of cues.filter(candidate => candidate.kind === 'video')) {
    const {action, playerIds} = cue.payload;
    for (const playerId of playerIds) {
      if (action === 'seek') {
        cuesByPlayerId.get(playerId)?.push(cue);
      } else if (action === 'play' && joinedCues.has(cue)) {
        cuesByPlayerId.set(playerId, [cue]);
      } else {
        cuesByPlayerId.delete(playerId);
      }
    }
  }
  return [...cuesByPlayerId.values()].flat();
}

function isSentWhenJoined(cue: Cue): boolean {
  return cue.kind === 'curve'
    ? cue.payload.destination?.type === 'osc'
    : cue.kind === 'audio';
}

/**
 * The cues to send so that every output but DMX has the state that
 * `earlierCues`, in time order, would leave. `joinedCues` have not ended yet.
 */
export function selectResentCues(
  earlierCues: readonly Cue[],
  joinedCues: ReadonlySet<Cue>,
): Set<Cue> {
  return new Set([
    ...selectLastStates(earlierCues),
    ...selectFades(earlierCues, joinedCues),
    ...selectVideoCues(earlierCues, joinedCues),
    ...earlierCues.filter(cue => joinedCues.has(cue) && isSentWhenJoined(cue)),
  ]);
}
