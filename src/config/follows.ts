import type {Follow} from '@/types';

export const FOLLOW_INFO: Record<Follow, {label: string; detail: string}> = {
  none: {label: 'None', detail: 'The next cue waits for GO.'},
  'auto-continue': {
    label: 'Auto-continue',
    detail: 'The next cue fires when this one starts.',
  },
  'auto-follow': {
    label: 'Auto-follow',
    detail: 'The next cue fires when this one ends.',
  },
};

export const FOLLOWS = Object.keys(FOLLOW_INFO) as Follow[];
