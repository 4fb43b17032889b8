import mapValues from 'lodash/mapValues';
import {StyleSheet, type TextStyle} from 'react-native';
import {toneColors} from './colors';

/** Rows have fixed heights, which hold text up to this system font scale. */
export const MAX_FONT_SCALE = 1.2;

type FontWeightName = 'Regular' | 'SemiBold' | 'Bold' | 'ExtraBold';

function createFontStyle(weight: FontWeightName, fontSize: number): TextStyle {
  return {fontFamily: `Inter-${weight}`, fontSize};
}

function createTimeStyle(weight: FontWeightName, fontSize: number): TextStyle {
  return {...createFontStyle(weight, fontSize), fontVariant: ['tabular-nums']};
}

export const textStyles = StyleSheet.create({
  screenTitle: createFontStyle('Bold', 28),
  title: createFontStyle('Bold', 24),
  heading: createFontStyle('Bold', 18),
  row: createFontStyle('SemiBold', 16),
  control: createFontStyle('SemiBold', 15),
  input: createFontStyle('Regular', 16),
  body: createFontStyle('Regular', 14),
  detail: createFontStyle('Regular', 12),
  detailStrong: createFontStyle('SemiBold', 12),
  small: createFontStyle('SemiBold', 11),
  section: {
    ...createFontStyle('ExtraBold', 12),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  column: {...createFontStyle('ExtraBold', 10), textTransform: 'uppercase'},
  badge: createTimeStyle('Bold', 14),
  time: createTimeStyle('Regular', 14),
  readout: createTimeStyle('Bold', 28),
  display: createFontStyle('ExtraBold', 40),
});

export type TextVariant = keyof typeof textStyles;

export const toneStyles = StyleSheet.create(
  mapValues(toneColors, color => ({color})),
);
