import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, sizes, spacing, type TextVariant} from '@/theme';
import {AppText} from './AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle: string;
  titleVariant?: TextVariant;
  leadingButton?: ReactNode;
  /** Controls at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  titleVariant = 'screenTitle',
  leadingButton,
  children,
}: ScreenHeaderProps) {
  return (
    <View style={[layoutStyles.row, styles.header]}>
      {leadingButton}
      <View style={[layoutStyles.fill, styles.titles]}>
        <AppText role="heading" variant={titleVariant} numberOfLines={1}>
          {title}
        </AppText>
        <AppText tone="muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {height: sizes.header},
  titles: {paddingLeft: spacing.xs},
});
