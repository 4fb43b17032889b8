import {useEffect} from 'react';
import type {Cue} from '@/types';
import {useEditorStore} from './useApp';
import {findShowCue, useSequence} from './useOpenShow';
import {useStableCallback} from './useStableCallback';

/**
 * Calls `onReveal` for each reveal request, and again when that cue's start or
 * `layoutKey` changes. A new cue is revealed once it has been rendered.
 */
export function useRevealedCue(
  layoutKey: unknown,
  onReveal: (cue: Cue) => void,
) {
  const {show, sequence} = useSequence();
  const request = useEditorStore(state => state.revealRequest);
  const cue = findShowCue(show, sequence.id, request?.cueId ?? null);
  const revealCue = useStableCallback(() => {
    if (cue) {
      onReveal(cue);
    }
  });
  useEffect(revealCue, [revealCue, request, cue?.startMs, layoutKey]);
}
