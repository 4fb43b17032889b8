import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@/components/AppText';
import {sizes, spacing} from '@/theme';

export interface FieldFrameProps {
  label: string;
  /** The range or unit, shown after the label. */
  hint?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ErrorText({message}: {message?: string}) {
  return message ? (
    <AppText role="alert" variant="detail" tone="failed">
      {message}
    </AppText>
  ) : null;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  style,
  children,
}: FieldFrameProps) {
  return (
    <View style={[styles.field, style]}>
      <AppText
        variant="detailStrong"
        tone="soft"
        numberOfLines={1}
        style={styles.label}>
        {label}
        {hint ? (
          <AppText variant="detail" tone="muted">{`  ${hint}`}</AppText>
        ) : null}
      </AppText>
      {children}
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  label: {height: sizes.fieldLabel},
});
