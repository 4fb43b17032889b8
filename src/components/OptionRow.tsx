import {StyleSheet, View} from 'react-native';
import type {DialogChoice} from '@/hooks/useDialogs';
import {layoutStyles, sizes, spacing} from '@/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {PressTarget} from './PressTarget';

export function OptionRow({
  label,
  detail,
  icon,
  iconTone,
  isDestructive,
  isDisabled,
  isChecked,
  onSelect,
}: DialogChoice) {
  const tone = isDestructive ? 'failed' : 'default';
  return (
    <PressTarget
      aria-label={isChecked ? `${label}, selected` : label}
      accessibilityHint={detail}
      disabled={isDisabled}
      style={styles.row}
      onPress={onSelect}>
      {icon && <AppIcon name={icon} tone={iconTone ?? tone} />}
      <View style={layoutStyles.fill}>
        <AppText variant="control" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isChecked && <AppIcon name="check" />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xs,
  },
});
