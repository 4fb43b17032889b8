import {useCallback, useDeferredValue, useMemo} from 'react';
import {getChainIndex} from '@/document/chains';
import {findCueProblem} from '@/document/cueProblems';
import {searchCues} from '@/document/cueSearch';
import {
  useConnectionStore,
  useDocumentStore,
  useEditorStore,
  useSoundStore,
} from '@/hooks/useApp';
import {useOpenShow, useSequence} from '@/hooks/useOpenShow';
import type {Cue, Id} from '@/types';

/** Returns a function that says why a cue cannot fire, or null if it can. */
export function useProblemFinder(): (cue: Cue) => string | null {
  const show = useOpenShow();
  const devices = useDocumentStore(state => state.workspace.devices);
  const soundsByUri = useSoundStore(state => state.soundsByUri);
  const healthByDeviceId = useDeferredValue(
    useConnectionStore(state => state.healthByDeviceId),
  );
  const context = useMemo(
    () => ({
      show,
      devices,
      healthByDeviceId,
      hasSound: (fileUri: string) => Object.hasOwn(soundsByUri, fileUri),
    }),
    [show, devices, healthByDeviceId, soundsByUri],
  );
  return useCallback(cue => findCueProblem(cue, context), [context]);
}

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
  const isProblemFilterOn = useDeferredValue(
    useEditorStore(state => state.isProblemFilterOn),
  );
  const foldedHeadIds = useDeferredValue(
    useEditorStore(state => state.foldedHeadIds),
  );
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
