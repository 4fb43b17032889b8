import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {NumberRange} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {finishTyping} from '@/hooks/useDraftText';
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

  // Remounts the slider, which moves its thumb back from a refused value.
  const [refusalCount, setRefusalCount] = useState(0);

  function finishSlide(finalValue: number): void {
    const result = onCommit(finalValue);
    if (result && !result.ok) {
      setRefusalCount(refusalCount + 1);
    }
    setSlidingValue(null);
    reportFailure(result);
  }

  return (
    <View style={layoutStyles.fieldRow}>
      <NumberField
        value={slidingValue ?? value}
        style={styles.number}
        {...fieldProps}
      />
      <Slider
        key={refusalCount}
        accessibilityLabel={`${label} slider`}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        // The library reads a value of 0 as unset, so its range is shifted to start there.
        value={value - range.min}
        maximumValue={range.max - range.min}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        style={[layoutStyles.besideField, styles.slider]}
        onSlidingStart={finishTyping}
        onValueChange={offset => setSlidingValue(range.min + offset)}
        onSlidingComplete={offset => finishSlide(range.min + offset)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  number: {width: 148},
  slider: {flex: 1, height: sizes.control},
});
