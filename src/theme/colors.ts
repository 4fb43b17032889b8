import type {CueKind} from '@/types';

export const colors = {
  page: '#000000',
  panel: '#0A0A0A',
  row: '#121212',
  active: '#1A1A1A',
  badge: '#262626',
  border: '#1F1F1F',
  selection: '#303030',
  outline: '#555555',
  gridLine: '#181818',
  transparent: 'transparent',
  backdrop: 'rgba(0, 0, 0, 0.6)',

  text: '#FFFFFF',
  textSoft: '#CCCCCC',
  textMuted: '#A0A0A0',
  textInverse: '#000000',

  running: '#34D399',
  runningFill: '#122B22',
  standby: '#FBBF24',
  standbyFill: '#241C08',
  failed: '#F87171',
  failedFill: '#1C0C0C',
} as const;

export const kindColors: Record<CueKind, string> = {
  audio: '#60A5FA',
  dmx: '#C084FC',
  osc: '#22D3EE',
  midi: '#F472B6',
  bulb: '#FDBA74',
  ble: '#D6D3D1',
  video: '#A5B4FC',
  curve: '#BEF264',
};

/** Colours that text and icons can take. */
export const toneColors = {
  default: colors.text,
  soft: colors.textSoft,
  muted: colors.textMuted,
  inverse: colors.textInverse,
  running: colors.running,
  standby: colors.standby,
  failed: colors.failed,
  ...kindColors,
};

export type Tone = keyof typeof toneColors;
