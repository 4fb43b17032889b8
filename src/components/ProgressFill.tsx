import {StyleSheet} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {useAnchoredTime} from '@/hooks/useAnchoredTime';
import type {TimeAnchor} from '@/types';

interface ProgressFillProps {
  elapsed: TimeAnchor;
  durationMs: number;
  color: string;
}

/** Fills its parent from the left. */
export function ProgressFill({elapsed, durationMs, color}: ProgressFillProps) {
  const elapsedMs = useAnchoredTime(elapsed);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleX: clamp(elapsedMs.get() / Math.max(1, durationMs), 0, 1)},
    ],
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        {backgroundColor: color},
        progressStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {transformOrigin: 'left', pointerEvents: 'none'},
});
