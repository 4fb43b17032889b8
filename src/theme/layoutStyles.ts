import {StyleSheet} from 'react-native';
import {colors} from './colors';
import {radii, sizes, spacing} from './dimensions';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  fieldRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  stack: {gap: spacing.md},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  fieldBox: {
    height: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.badge,
    backgroundColor: colors.active,
  },
  /** Aligns a control with the box of a labelled field beside it. */
  besideField: {marginTop: sizes.fieldLabel + spacing.xs},
});
