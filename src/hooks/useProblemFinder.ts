import {useCallback, useMemo} from 'react';
import {createProblemFinder} from '@/document/cueProblems';
import type {Cue} from '@/types';
import {useConnectionStore, useDocumentStore, useSoundStore} from './useApp';
import {useOpenShow} from './useOpenShow';

/** Returns a function that says why a cue cannot fire, or null if it can. */
export function useProblemFinder(): (cue: Cue) => string | null {
  const show = useOpenShow();
  const devices = useDocumentStore(state => state.workspace.devices);
  const soundsByUri = useSoundStore(state => state.soundsByUri);
  const healthByDeviceId = useConnectionStore(state => state.healthByDeviceId);
  const findProblem = useMemo(
    () => createProblemFinder(devices, healthByDeviceId, soundsByUri),
    [devices, healthByDeviceId, soundsByUri],
  );
  return useCallback(cue => findProblem(cue, show), [findProblem, show]);
}
