import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressTarget, type PressTargetProps} from '@/components/PressTarget';
import {colors, radii, sizes, spacing, type GlyphName} from '@/theme';

interface SidebarButtonProps extends PressTargetProps {
  label: string;
  icon: GlyphName;
  isRail?: boolean;
  isSelected?: boolean;
  badge?: {count: number; description: string; isAlert?: boolean};
}

export function SidebarButton({
  label,
  icon,
  isRail = false,
  isSelected = false,
  badge,
  style,
  ...targetProps
}: SidebarButtonProps) {
  const tone = isSelected ? 'inverse' : 'soft';
  return (
    <PressTarget
      aria-label={label}
      accessibilityState={{selected: isSelected}}
      accessibilityHint={badge && `${badge.count} ${badge.description}`}
      style={[
        styles.button,
        isRail ? styles.railButton : styles.wideButton,
        isSelected && styles.selected,
        style,
      ]}
      {...targetProps}>
      <AppIcon name={icon} size={22} tone={tone} />
      <AppText
        variant={isRail ? 'small' : 'control'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit={isRail}
        style={!isRail && styles.wideLabel}>
        {label}
      </AppText>
      {badge && (
        <View
          style={[
            styles.badge,
            isRail && styles.railBadge,
            badge.isAlert && styles.alertBadge,
          ]}>
          <AppText
            variant="detailStrong"
            tone={badge.isAlert ? 'inverse' : 'default'}>
            {badge.count}
          </AppText>
        </View>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.sidebarButton,
    alignItems: 'center',
    borderRadius: radii.control,
  },
  wideButton: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  railButton: {height: 64, justifyContent: 'center', gap: spacing.xs},
  selected: {backgroundColor: colors.text},
  wideLabel: {flex: 1},
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
  railBadge: {position: 'absolute', top: 0, right: 0},
  alertBadge: {backgroundColor: colors.failed},
});
