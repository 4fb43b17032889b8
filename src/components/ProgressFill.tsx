import {StyleSheet} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {useAnchoredTime} from '@/hooks/useAnchoredTime';
import type {TimeAnchor} from '@/types';

interface ProgressFillProps {
  position: TimeAnchor;
  startMs?: number;
  endMs: number;
  color: string;
}

/** Fills its parent from the left. */
export function ProgressFill({
  position,
  startMs = 0,
  endMs,
  color,
}: ProgressFillProps) {
  const positionMs = useAnchoredTime(position);
  const durationMs = Math.max(1, endMs - startMs);
  const progressStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleX: clamp((positionMs.get() - startMs) / durationMs, 0, 1)},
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
