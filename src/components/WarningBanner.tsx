import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, layoutStyles, radii, spacing} from '@/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

interface WarningBannerProps {
  title: string;
  message: string;
  /** Buttons that resolve the warning. */
  children?: ReactNode;
}

export function WarningBanner({title, message, children}: WarningBannerProps) {
  return (
    <View role="alert" style={styles.banner}>
      <AppIcon name="alert-triangle" tone="failed" />
      <View style={layoutStyles.fill}>
        <AppText variant="control" tone="failed">
          {title}
        </AppText>
        <AppText variant="detail" tone="soft">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.failed,
    backgroundColor: colors.failedFill,
  },
});
