import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NumberRange} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {colors, layoutStyles, sizes} from '@/theme';
import type {Result} from '@/types';
import {NumberField} from './TextField';

interface SliderFieldProps {
  label: string;
  value: number;
  range: NumberRange;
  step: number;
  unit?: string;
  onCommit(value: number): Result<unknown> | void;
}

/** A typed number beside a slider. One slide is one commit. */
export function SliderField({step, value, ...fieldProps}: SliderFieldProps) {
  const {label, range, onCommit} = fieldProps;
  const [slidingValue, setSlidingValue] = useState<number | null>(null);

  function finishSlide(finalValue: number): void {
    setSlidingValue(null);
    reportFailure(onCommit(finalValue));
  }

  return (
    <View style={layoutStyles.fieldRow}>
      <NumberField
        value={slidingValue ?? value}
        style={styles.number}
        {...fieldProps}
      />
      <Slider
        accessibilityLabel={`${label} slider`}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        value={slidingValue ?? value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        style={[layoutStyles.besideField, styles.slider]}
        onValueChange={setSlidingValue}
        onSlidingComplete={finishSlide}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  number: {width: 148},
  slider: {flex: 1, height: sizes.control},
});
