import type {Cue, CueTiming, Id} from '@/types';

/** Consecutive rows that share one GO. Indexes refer to the cue list. */
export interface Chain {
  headIndex: number;
  lastIndex: number;
  goPointMs: number;
  /** End of the block that ends last. */
  endMs: number;
}

interface ChainIndex {
  chains: readonly Chain[];
  chainByRowIndex: readonly Chain[];
  rowIndexByCueId: ReadonlyMap<Id, number>;
}

const indexCache = new WeakMap<readonly Cue[], ChainIndex>();

export function getCueEndMs(cue: CueTiming): number {
  return cue.startMs + cue.durationMs;
}

function buildChainIndex(cues: readonly Cue[]): ChainIndex {
  const chains: Chain[] = [];
  const chainByRowIndex: Chain[] = [];
  const rowIndexByCueId = new Map<Id, number>();
  cues.forEach((cue, rowIndex) => {
    if (rowIndex === 0 || cues[rowIndex - 1].follow === 'none') {
      chains.push({
        headIndex: rowIndex,
        lastIndex: rowIndex,
        goPointMs: cue.startMs - cue.preWaitMs,
        endMs: 0,
      });
    }
    const chain = chains[chains.length - 1];
    chain.lastIndex = rowIndex;
    chain.endMs = Math.max(chain.endMs, getCueEndMs(cue));
    chainByRowIndex.push(chain);
    rowIndexByCueId.set(cue.id, rowIndex);
  });
  return {chains, chainByRowIndex, rowIndexByCueId};
}

/** Cached per array, so the engine and the screens share one pass per edit. */
export function getChainIndex(cues: readonly Cue[]): ChainIndex {
  let chainIndex = indexCache.get(cues);
  if (!chainIndex) {
    chainIndex = buildChainIndex(cues);
    indexCache.set(cues, chainIndex);
  }
  return chainIndex;
}

export function findRowIndex(
  cues: readonly Cue[],
  cueId: Id | null,
): number | undefined {
  return cueId === null
    ? undefined
    : getChainIndex(cues).rowIndexByCueId.get(cueId);
}

export function findChain(cues: readonly Cue[], cueId: Id): Chain | undefined {
  const rowIndex = findRowIndex(cues, cueId);
  return rowIndex === undefined
    ? undefined
    : getChainIndex(cues).chainByRowIndex[rowIndex];
}

export function isHeadRow(cues: readonly Cue[], rowIndex: number): boolean {
  return getChainIndex(cues).chainByRowIndex[rowIndex].headIndex === rowIndex;
}
