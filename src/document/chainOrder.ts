import type {Cue, Id} from '@/types';

import {type Chain, findChain, getChainIndex} from './chains';
import {
  type ChainMembers,
  deriveStarts,
  getGoPointMs,
  splitIntoChains,
} from './chainTiming';
import {reuseArray, setField} from './immutable';

export interface AddedChain {
  members: ChainMembers;
  /** Row index, possibly fractional, that orders chains with equal GO points. */
  tieBreakIndex: number;
}

export function getChainMembers(
  cues: readonly Cue[],
  chain: Chain,
): ChainMembers {
  return cues.slice(chain.headIndex, chain.lastIndex + 1);
}

/** The chains that hold any of `cueIds`, in list order. */
export function findChains(
  cues: readonly Cue[],
  cueIds: readonly Id[],
): Chain[] {
  const chains = new Set(cueIds.flatMap(cueId => findChain(cues, cueId) ?? []));
  return Array.from(chains).sort((a, b) => a.headIndex - b.headIndex);
}

type ChainSortKey = Pick<Chain, 'goPointMs' | 'headIndex'>;

function compareChains(a: ChainSortKey, b: ChainSortKey): number {
  return a.goPointMs - b.goPointMs || a.headIndex - b.headIndex;
}

/**
 * Merges `added` into the chains that remain, by GO point. A follow on the last
 * row is cleared if a chain comes to stand below it, so that they do not join.
 */
export function replaceChains(
  cues: readonly Cue[],
  removed: readonly Chain[],
  added: readonly AddedChain[],
): readonly Cue[] {
  const removedChains = new Set(removed);
  const pending = added
    .map(({members, tieBreakIndex}) => ({
      members,
      goPointMs: getGoPointMs(members),
      headIndex: tieBreakIndex,
    }))
    .sort(compareChains);
  const rows: Cue[] = [];

  function appendChain(source: readonly Cue[], from: number, to: number) {
    const lastIndex = rows.length - 1;
    if (lastIndex >= 0 && rows[lastIndex].follow !== 'none') {
      rows[lastIndex] = {...rows[lastIndex], follow: 'none'};
    }
    for (let index = from; index < to; index++) {
      rows.push(source[index]);
    }
  }

  let pendingIndex = 0;
  getChainIndex(cues).chains.forEach(chain => {
    while (
      pendingIndex < pending.length &&
      compareChains(pending[pendingIndex], chain) < 0
    ) {
      const {members} = pending[pendingIndex++];
      appendChain(members, 0, members.length);
    }
    if (!removedChains.has(chain)) {
      appendChain(cues, chain.headIndex, chain.lastIndex + 1);
    }
  });
  pending
    .slice(pendingIndex)
    .forEach(({members}) => appendChain(members, 0, members.length));
  return reuseArray(cues, rows);
}

/** Replaces each chain that holds any of `cueIds` with zero or more chains. */
export function transformChains(
  cues: readonly Cue[],
  cueIds: readonly Id[],
  transform: (members: ChainMembers) => readonly ChainMembers[],
): readonly Cue[] {
  const chains = findChains(cues, cueIds);
  const added = chains.flatMap(chain =>
    transform(getChainMembers(cues, chain)).map(members => ({
      members,
      tieBreakIndex: chain.headIndex,
    })),
  );
  return replaceChains(cues, chains, added);
}

/** Substitutes `replacements` by id, and shifts the members that follow them. */
export function replaceCues(
  cues: readonly Cue[],
  replacements: readonly Cue[],
): readonly Cue[] {
  const replacementById = new Map(replacements.map(cue => [cue.id, cue]));
  return transformChains(cues, Array.from(replacementById.keys()), members => [
    deriveStarts(members.map(cue => replacementById.get(cue.id) ?? cue)),
  ]);
}

/**
 * Makes any rows obey the chain rules: derives each follower's start, shortens
 * a head's pre-wait that would begin before 0, and sorts chains by GO point.
 */
export function normalizeCueList(rows: readonly Cue[]): readonly Cue[] {
  const added = splitIntoChains(rows).map((members, tieBreakIndex) => {
    const head = members[0];
    const preWaitMs = Math.min(head.preWaitMs, head.startMs);
    const validHead = setField(head, 'preWaitMs', preWaitMs);
    return {
      members: deriveStarts([validHead].concat(members.slice(1))),
      tieBreakIndex,
    };
  });
  return replaceChains([], [], added);
}
