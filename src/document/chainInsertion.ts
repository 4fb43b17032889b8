import type {Cue} from '@/types';

import {type AddedChain, getChainMembers, replaceChains} from './chainOrder';
import {type Chain, getChainIndex} from './chains';
import {
  type ChainMembers,
  derivePreWaits,
  deriveStarts,
  getGoPointMs,
  setLastFollow,
  shiftChain,
} from './chainTiming';

/**
 * Returns a lookup, to be called with ascending times, of the chain that a cue
 * added at that time joins: the latest one that has starts on both sides of it.
 * A follow on the last row takes the first cue added at or after that row.
 */
function createEnclosingChainFinder(
  cues: readonly Cue[],
): (startMs: number) => Chain | undefined {
  const {chains} = getChainIndex(cues);
  const lastRow = cues[cues.length - 1];
  const startedChains: Chain[] = [];
  let nextIndex = 0;
  let isLastChainOpen = cues.length > 0 && lastRow.follow !== 'none';
  return startMs => {
    if (isLastChainOpen && startMs >= lastRow.startMs) {
      isLastChainOpen = false;
      return chains[chains.length - 1];
    }
    while (
      nextIndex < chains.length &&
      cues[chains[nextIndex].headIndex].startMs < startMs
    ) {
      startedChains.push(chains[nextIndex++]);
    }
    while (startedChains.length > 0) {
      const latest = startedChains[startedChains.length - 1];
      if (cues[latest.lastIndex].startMs > startMs) {
        return latest;
      }
      startedChains.pop();
    }
    return undefined;
  };
}

/** Inserts `newChains` at the times that they have. No cue moves. */
export function insertChainsByTime(
  cues: readonly Cue[],
  newChains: readonly ChainMembers[],
): readonly Cue[] {
  const findEnclosingChain = createEnclosingChainFinder(cues);
  const insertionsByChain = new Map<Chain, ChainMembers[]>();
  const added: AddedChain[] = [];
  newChains
    .slice()
    .sort((a, b) => a[0].startMs - b[0].startMs)
    .forEach(members => {
      const enclosingChain = findEnclosingChain(members[0].startMs);
      if (enclosingChain) {
        const insertions = insertionsByChain.get(enclosingChain) ?? [];
        insertions.push(members);
        insertionsByChain.set(enclosingChain, insertions);
      } else {
        added.push({members, tieBreakIndex: cues.length});
      }
    });
  insertionsByChain.forEach((insertions, enclosingChain) => {
    const members = getChainMembers(cues, enclosingChain);
    added.push({
      members: derivePreWaits(members.concat(insertions.flat()), members),
      tieBreakIndex: enclosingChain.headIndex,
    });
  });
  return replaceChains(cues, Array.from(insertionsByChain.keys()), added);
}

function getMidpointMs(fromMs: number, toMs: number): number {
  return Math.floor((fromMs + toMs) / 2);
}

/**
 * Moves `chains` so that the first GO point is `fromMs`. Their spacing shrinks
 * only if that is needed to keep the last GO point before `limitMs`.
 */
function fitChains(
  chains: readonly ChainMembers[],
  fromMs: number,
  limitMs: number,
): ChainMembers[] {
  const firstGoPointMs = getGoPointMs(chains[0]);
  // Offsets never decrease, so the chains keep their order in the list.
  let spanMs = 0;
  const offsetsMs = chains.map(members => {
    spanMs = Math.max(spanMs, getGoPointMs(members) - firstGoPointMs);
    return spanMs;
  });
  const availableMs = limitMs - fromMs;
  const scale =
    spanMs === 0 || spanMs < availableMs
      ? 1
      : (availableMs - availableMs / chains.length) / spanMs;
  return chains.map((members, index) => {
    const goPointMs = fromMs + Math.floor(offsetsMs[index] * scale);
    return shiftChain(members, goPointMs - getGoPointMs(members));
  });
}

function insertBetweenChains(
  cues: readonly Cue[],
  newChains: readonly ChainMembers[],
  afterRowIndex: number,
): readonly Cue[] {
  const {chainByRowIndex} = getChainIndex(cues);
  const previous: Chain | undefined = chainByRowIndex[afterRowIndex];
  const next: Chain | undefined = chainByRowIndex[afterRowIndex + 1];
  const goPointMs =
    previous && next
      ? getMidpointMs(previous.goPointMs, next.goPointMs)
      : previous?.endMs ?? 0;
  const added = fitChains(
    newChains,
    goPointMs,
    next?.goPointMs ?? Infinity,
  ).map(members => ({members, tieBreakIndex: afterRowIndex + 0.5}));
  return replaceChains(cues, [], added);
}

/** Keeps the GO point, so the chain starts earlier. */
function removeHeadPreWait([head, ...followers]: ChainMembers): ChainMembers {
  return shiftChain([{...head, preWaitMs: 0}, ...followers], -head.preWaitMs);
}

function joinBetweenMembers(
  before: ChainMembers,
  newChains: readonly ChainMembers[],
  after: ChainMembers,
): ChainMembers {
  const previous = before[before.length - 1];
  if (previous.follow === 'auto-follow' || after.length === 0) {
    const inserted = newChains.flatMap(members =>
      setLastFollow(members, previous.follow),
    );
    const joined = deriveStarts(before.concat(inserted, after));
    return after.length === 0 ? setLastFollow(joined, 'none') : joined;
  }
  const nextStartMs = after[0].startMs;
  const inserted = fitChains(
    newChains.map(removeHeadPreWait),
    getMidpointMs(previous.startMs, nextStartMs),
    nextStartMs,
  );
  return derivePreWaits(
    before.concat(inserted.flat(), after),
    before.concat(after),
  );
}

/**
 * Inserts `newChains` below a row (-1 for the top), and gives them the times
 * that put them there.
 */
export function insertChainsAfterRow(
  cues: readonly Cue[],
  newChains: readonly ChainMembers[],
  afterRowIndex: number,
): readonly Cue[] {
  if (afterRowIndex < 0 || cues[afterRowIndex].follow === 'none') {
    return insertBetweenChains(cues, newChains, afterRowIndex);
  }
  const enclosingChain = getChainIndex(cues).chainByRowIndex[afterRowIndex];
  const members = joinBetweenMembers(
    cues.slice(enclosingChain.headIndex, afterRowIndex + 1),
    newChains,
    cues.slice(afterRowIndex + 1, enclosingChain.lastIndex + 1),
  );
  return replaceChains(
    cues,
    [enclosingChain],
    [{members, tieBreakIndex: enclosingChain.headIndex}],
  );
}
