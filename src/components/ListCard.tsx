import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  layoutStyles,
  radii,
  spacing,
  type GlyphName,
  type Tone,
} from '@/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {PressTarget} from './PressTarget';

interface ListCardProps {
  accessibleName: string;
  icon: GlyphName;
  iconTone?: Tone;
  title: string;
  detail: string;
  /** A third line, below `detail`. */
  footer?: ReactNode;
  onPress(): void;
  onLongPress?(): void;
  /** Controls at the right, outside the pressable area. */
  children: ReactNode;
}

export function ListCard(props: ListCardProps) {
  return (
    <View role="group" aria-label={props.title} style={styles.card}>
      <PressTarget
        aria-label={props.accessibleName}
        accessibilityHint={props.detail}
        style={[layoutStyles.fill, styles.target]}
        onPress={props.onPress}
        onLongPress={props.onLongPress}>
        <View style={styles.tile}>
          <AppIcon
            name={props.icon}
            size={26}
            tone={props.iconTone ?? 'soft'}
          />
        </View>
        <View style={[layoutStyles.fill, styles.lines]}>
          <AppText variant="row" numberOfLines={1}>
            {props.title}
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {props.detail}
          </AppText>
          {props.footer}
        </View>
        <AppIcon name="chevron-right" tone="muted" />
      </PressTarget>
      {props.children}
    </View>
  );
}

export function CardGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.row,
  },
  target: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.active,
  },
  lines: {gap: spacing.xs},
  gap: {height: spacing.sm},
});
