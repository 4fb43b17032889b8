import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import {useAnchoredTime} from '@/hooks/useAnchoredTime';
import {MAX_FONT_SCALE} from '@/theme';
import type {TimeAnchor} from '@/types';

interface TimeTextProps {
  label: string;
  /** Must be a worklet. */
  formatValue(timeMs: number): string;
  style: StyleProp<TextStyle>;
}

// TextInput is the only core component whose text the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

export function SharedTimeText({
  label,
  timeMs,
  formatValue,
  style,
}: TimeTextProps & {timeMs: DerivedValue<number>}) {
  const text = useDerivedValue(() => formatValue(timeMs.get()));
  const animatedProps = useAnimatedProps<TextInputProps & {text: string}>(
    // Once the text stops changing, TextInput replaces it with defaultValue.
    () => ({text: text.get(), defaultValue: text.get()}),
  );
  return (
    <View style={styles.container}>
      <AnimatedTextInput
        aria-label={label}
        readOnly
        tabIndex={-1}
        scrollEnabled={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        animatedProps={animatedProps}
        style={[styles.text, style]}
      />
    </View>
  );
}

export function AnchoredTimeText({
  anchor,
  ...textProps
}: TimeTextProps & {anchor: TimeAnchor}) {
  return <SharedTimeText timeMs={useAnchoredTime(anchor)} {...textProps} />;
}

const styles = StyleSheet.create({
  container: {width: '100%', pointerEvents: 'none'},
  text: {width: '100%', padding: 0},
});
