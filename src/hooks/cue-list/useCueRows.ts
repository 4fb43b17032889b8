import {useDeferredValue, useMemo} from 'react';
import {getChainIndex} from '@/document/chains';
import {searchCues} from '@/document/cueSearch';
import {useEditorStore} from '@/hooks/useApp';
import {useSequence} from '@/hooks/useOpenShow';
import {useProblemFinder} from '@/hooks/useProblemFinder';
import type {Cue, Id} from '@/types';

function hideFoldedRows(cues: readonly Cue[], foldedHeadIds: ReadonlySet<Id>) {
  const {chainByRowIndex} = getChainIndex(cues);
  return cues.filter((_cue, rowIndex) => {
    const {headIndex} = chainByRowIndex[rowIndex];
    return rowIndex === headIndex || !foldedHeadIds.has(cues[headIndex].id);
  });
}

/** The cues that the list shows, after search, the problem filter and folding. */
export function useCueRows() {
  const {cues} = useSequence();
  const findProblem = useProblemFinder();
  const query = useDeferredValue(
    useEditorStore(state => state.searchQuery.trim()),
  );
  const isProblemFilterOn = useEditorStore(state => state.isProblemFilterOn);
  const foldedHeadIds = useEditorStore(state => state.foldedHeadIds);
  const isFiltered = query !== '' || isProblemFilterOn;

  const problemCues = useMemo(
    () => cues.filter(findProblem),
    [cues, findProblem],
  );
  const candidates = isProblemFilterOn ? problemCues : cues;
  const rows = useMemo(() => {
    if (isFiltered) {
      return searchCues(candidates, query);
    }
    return foldedHeadIds.size > 0
      ? hideFoldedRows(candidates, foldedHeadIds)
      : candidates;
  }, [candidates, foldedHeadIds, isFiltered, query]);

  return {
    rows,
    isFiltered,
    foldedHeadIds,
    findProblem,
    problemCount: problemCues.length,
  };
}
