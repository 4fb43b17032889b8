import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {NumberBadge} from '@/components/NumberBadge';
import {PressTarget} from '@/components/PressTarget';
import type {CueStatus} from '@/store/playbackStore';
import {colors, layoutStyles, radii, sizes, spacing, toneColors} from '@/theme';

interface PickerRowProps {
  accessibleName: string;
  number: string;
  title: string;
  detail: string;
  status: CueStatus | null;
  isIndented?: boolean;
  onPress(): void;
  /** Controls at the right, outside the pressable area. */
  children?: ReactNode;
}

export function PickerRow(props: PickerRowProps) {
  const {status} = props;
  return (
    <View
      style={[
        styles.row,
        props.isIndented && styles.indented,
        status && {borderColor: toneColors[status]},
      ]}>
      <PressTarget
        aria-label={props.accessibleName}
        style={[layoutStyles.fill, styles.target]}
        onPress={props.onPress}>
        <NumberBadge number={props.number} status={status} />
        <View style={layoutStyles.fill}>
          <AppText variant="row" numberOfLines={1}>
            {props.title}
          </AppText>
          <AppText variant="detail" tone="muted" numberOfLines={1}>
            {props.detail}
          </AppText>
        </View>
        {status && (
          <AppText variant="column" tone={status}>
            {status}
          </AppText>
        )}
      </PressTarget>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: sizes.rowPitch - sizes.row,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.active,
    backgroundColor: colors.active,
  },
  indented: {marginLeft: spacing.xl},
  target: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
