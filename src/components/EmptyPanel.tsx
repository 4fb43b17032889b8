import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, layoutStyles, radii, spacing, type GlyphName} from '@/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

interface EmptyPanelProps {
  icon: GlyphName;
  title: string;
  help: string;
  /** The buttons that fill the empty screen. */
  children?: ReactNode;
}

export function EmptyPanel({icon, title, help, children}: EmptyPanelProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.panel}>
      <View style={styles.disc}>
        <AppIcon name={icon} size={28} tone="soft" />
      </View>
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="muted" style={styles.text}>
        {help}
      </AppText>
      <View style={[layoutStyles.row, styles.actions]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.active,
  },
  text: {maxWidth: 440, textAlign: 'center'},
  actions: {marginTop: spacing.md},
});
