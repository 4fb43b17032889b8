import type {Cue} from '@/types';
import {useTransport} from './useApp';
import {useCue} from './useOpenShow';

export function useTransportCue(
  field: 'standbyCueId' | 'currentCueId',
): Cue | null {
  const sequenceId = useTransport(transport => transport.sequenceId);
  const cueId = useTransport(transport => transport[field]);
  return useCue(sequenceId, cueId);
}
