import {StyleSheet} from 'react-native';
import type {CueColumn} from '@/store/editorStore';
import type {Cue} from '@/types';
import {formatExactClock, formatExactSeconds} from '@/utils/timeText';

export const COLUMN_LABELS: Record<CueColumn, string> = {
  name: 'Name',
  start: 'Start',
  preWait: 'Pre-wait',
  duration: 'Duration',
};

export function formatCell(cue: Cue, column: CueColumn): string {
  switch (column) {
    case 'name':
      return cue.name;
    case 'start':
      return formatExactClock(cue.startMs);
    case 'preWait':
      return formatExactSeconds(cue.preWaitMs);
    case 'duration':
      return formatExactClock(cue.durationMs);
  }
}

export const BRACKET_GUTTER_WIDTH = 24;
export const MIN_WIDE_LIST_WIDTH = 640;

function createColumnStyles(scale: number) {
  return StyleSheet.create({
    number: {width: 48 * Math.sqrt(scale), alignItems: 'center'},
    name: {flex: 1, minWidth: 0, paddingLeft: 2},
    start: {width: 62 * scale, alignItems: 'flex-end'},
    preWait: {width: 46 * scale, alignItems: 'flex-end'},
    duration: {width: 62 * scale, alignItems: 'flex-end'},
    follow: {width: 44 * scale, alignItems: 'center'},
  });
}

export const narrowColumns = createColumnStyles(1);
export const wideColumns = createColumnStyles(1.5);

export type ColumnStyles = typeof narrowColumns;
