import {StyleSheet, View} from 'react-native';
import {reportFailure} from '@/hooks/notices';
import {colors, radii, spacing, type GlyphName} from '@/theme';
import type {Result} from '@/types';
import {AppButton} from './AppButton';

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: GlyphName;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: ReadonlyArray<Choice<Value>>;
  value: Value;
  isIconOnly?: boolean;
  /** Set inside a row, where Yoga would give growing choices the row's whole width. */
  isInline?: boolean;
  onChange(value: NoInfer<Value>): Result<unknown> | void;
}

export function ChoiceGroup<Value extends string | null>({
  label,
  choices,
  value,
  isIconOnly,
  isInline,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {choices.map(choice => (
        <AppButton
          key={choice.value}
          aria-pressed={choice.value === value}
          accessibilityState={{selected: choice.value === value}}
          label={choice.label}
          icon={choice.icon}
          isIconOnly={isIconOnly}
          variant={choice.value === value ? 'primary' : 'plain'}
          style={[styles.choice, !isInline && styles.growing]}
          onPress={() => reportFailure(onChange(choice.value))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.active,
  },
  growing: {flexGrow: 1},
  choice: {maxWidth: '100%', paddingHorizontal: spacing.md},
});
