import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {PressTarget} from '@/components/PressTarget';
import {reportFailure} from '@/hooks/notices';
import {colors, layoutStyles, radii, sizes} from '@/theme';
import type {Result} from '@/types';

interface ToggleFieldProps {
  label: string;
  help?: string;
  isOn: boolean;
  onChange(isOn: boolean): Result<unknown> | void;
}

export function ToggleField({label, help, isOn, onChange}: ToggleFieldProps) {
  return (
    <PressTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={[layoutStyles.row, styles.field]}
      onPress={() => reportFailure(onChange(!isOn))}>
      <View style={layoutStyles.fill}>
        <AppText variant="control">{label}</AppText>
        {help ? (
          <AppText variant="detail" tone="muted">
            {help}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  field: {minHeight: sizes.control},
  track: {
    width: 52,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.text},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
  },
  thumbOn: {backgroundColor: colors.page},
});
