import {createContext} from 'react';
import {findRowIndex} from '@/document/chains';
import type {Cue, Id, ShowDocument} from '@/types';
import {useDocumentStore, useRequiredContext} from './useApp';

export const OpenShowContext = createContext<ShowDocument | null>(null);

/** The sequence on screen. Unlike `OpenShowContext`, it does not change on each edit. */
export const SequenceIdContext = createContext<Id | null>(null);

export function useOpenShow(): ShowDocument {
  return useRequiredContext(OpenShowContext, 'OpenShowContext');
}

export function useSequenceId(): Id {
  return useRequiredContext(SequenceIdContext, 'SequenceIdContext');
}

export function useSequence() {
  const show = useOpenShow();
  const sequenceId = useSequenceId();
  return {
    show,
    sequence: show.sequences[sequenceId],
    cues: show.cuesBySequenceId[sequenceId],
  };
}

export function findShowCue(
  show: ShowDocument | null,
  sequenceId: Id | null,
  cueId: Id | null,
): Cue | null {
  const cues = sequenceId && show?.cuesBySequenceId[sequenceId];
  return (cues && cues[findRowIndex(cues, cueId) ?? -1]) || null;
}

export function useCue(sequenceId: Id | null, cueId: Id | null): Cue | null {
  return useDocumentStore(state =>
    findShowCue(state.workspace.openShow, sequenceId, cueId),
  );
}
