import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, type GlyphName} from '@/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {PressTarget, type PressTargetProps} from './PressTarget';

interface AppButtonProps extends PressTargetProps {
  label: string;
  icon?: GlyphName;
  /** Shows only the icon. `label` remains the accessible name. */
  isIconOnly?: boolean;
  variant?: keyof typeof VARIANTS;
  /** Makes the button a toggle, which is amber while on. */
  isOn?: boolean;
}

const VARIANTS = {
  regular: {tone: 'default', fill: {backgroundColor: colors.active}},
  primary: {tone: 'inverse', fill: {backgroundColor: colors.text}},
  plain: {tone: 'soft', fill: null},
  destructive: {tone: 'failed', fill: {backgroundColor: colors.failedFill}},
  engaged: {tone: 'standby', fill: {backgroundColor: colors.standbyFill}},
} as const;

export function AppButton({
  label,
  icon,
  isIconOnly = false,
  variant = 'regular',
  isOn,
  style,
  ...targetProps
}: AppButtonProps) {
  const {tone, fill} = VARIANTS[isOn ? 'engaged' : variant];
  return (
    <PressTarget
      aria-label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      style={[styles.button, !isIconOnly && styles.labelled, fill, style]}
      {...targetProps}>
      {icon && <AppIcon name={icon} tone={tone} />}
      {!isIconOnly && (
        <AppText
          variant="control"
          tone={tone}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.control,
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  labelled: {paddingHorizontal: spacing.lg},
  label: {flexShrink: 1},
});
