import type {Cue, Follow} from '@/types';

import {getCueEndMs} from './chains';
import {setField} from './immutable';

/** The cues of one chain, head first. */
export type ChainMembers = readonly Cue[];

export function getGoPointMs(members: ChainMembers): number {
  return members[0].startMs - members[0].preWaitMs;
}

/** The time from which the next member's pre-wait counts. */
export function getFollowPointMs(cue: Cue): number {
  return cue.follow === 'auto-follow' ? getCueEndMs(cue) : cue.startMs;
}

export function splitIntoChains(rows: readonly Cue[]): ChainMembers[] {
  const chains: ChainMembers[] = [];
  let headIndex = 0;
  rows.forEach((cue, rowIndex) => {
    if (cue.follow === 'none' || rowIndex === rows.length - 1) {
      chains.push(rows.slice(headIndex, rowIndex + 1));
      headIndex = rowIndex + 1;
    }
  });
  return chains;
}

export function shiftCue(cue: Cue, deltaMs: number): Cue {
  return deltaMs === 0 ? cue : {...cue, startMs: cue.startMs + deltaMs};
}

export function shiftChain(
  members: ChainMembers,
  deltaMs: number,
): ChainMembers {
  return members.map(cue => shiftCue(cue, deltaMs));
}

export function setLastFollow(
  members: ChainMembers,
  follow: Follow,
): ChainMembers {
  return members.map((cue, index) =>
    index === members.length - 1 ? setField(cue, 'follow', follow) : cue,
  );
}

/** Keeps follows and pre-waits, and moves the followers to match them. */
export function deriveStarts(members: ChainMembers): ChainMembers {
  const derived = [members[0]];
  for (let index = 1; index < members.length; index++) {
    const cue = members[index];
    const startMs = getFollowPointMs(derived[index - 1]) + cue.preWaitMs;
    derived.push(setField(cue, 'startMs', startMs));
  }
  return derived;
}

function chooseFollow(cue: Cue, next: Cue | undefined): Follow {
  if (!next) {
    return 'none';
  }
  return cue.follow === 'auto-follow' && getCueEndMs(cue) <= next.startMs
    ? 'auto-follow'
    : 'auto-continue';
}

/**
 * Makes one chain of `cues` without moving any: sorts them by start, and
 * recomputes follows and pre-waits. A head other than that of `previousMembers`
 * gets pre-wait 0. An unchanged last member keeps its follow.
 */
export function derivePreWaits(
  cues: readonly Cue[],
  previousMembers: ChainMembers,
): ChainMembers {
  const sorted = cues.slice().sort((a, b) => a.startMs - b.startMs);
  const head = sorted[0];
  const previousLastId = previousMembers[previousMembers.length - 1].id;
  let followPointMs =
    head.id === previousMembers[0].id
      ? Math.max(0, getGoPointMs(sorted))
      : head.startMs;
  return sorted.map((cue, index) => {
    const next = sorted[index + 1];
    const preWaitMs = cue.startMs - followPointMs;
    const follow =
      !next && cue.id === previousLastId ? cue.follow : chooseFollow(cue, next);
    const derived =
      preWaitMs === cue.preWaitMs && follow === cue.follow
        ? cue
        : {...cue, preWaitMs, follow};
    followPointMs = getFollowPointMs(derived);
    return derived;
  });
}
