import {findChain, findRowIndex, type Chain} from '@/document/chains';
import {getCues} from '@/engine/showQueries';
import {isTransportActive} from '@/store/playbackStore';
import type {Cue} from '@/types';
import {useTransport} from './useApp';
import {useCue, useOpenShow} from './useOpenShow';

export function useTransportCue(
  field: 'standbyCueId' | 'currentCueId',
): Cue | null {
  const sequenceId = useTransport(transport => transport.sequenceId);
  const cueId = useTransport(transport => transport[field]);
  return useCue(sequenceId, cueId);
}

/** The chain of the current cue, during a run. */
export function useCurrentChain(): Chain | undefined {
  const show = useOpenShow();
  return useTransport(transport =>
    isTransportActive(transport) && transport.currentCueId
      ? findChain(getCues(show, transport.sequenceId), transport.currentCueId)
      : undefined,
  );
}

/** The cue that the current cue's follow will fire. */
export function useNextFollower(): Cue | null {
  const show = useOpenShow();
  const chain = useCurrentChain();
  return useTransport(({sequenceId, currentCueId}) => {
    const cues = getCues(show, sequenceId);
    const rowIndex = findRowIndex(cues, currentCueId) ?? Infinity;
    return chain && rowIndex < chain.lastIndex ? cues[rowIndex + 1] : null;
  });
}
