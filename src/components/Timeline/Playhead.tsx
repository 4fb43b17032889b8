import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {PressTarget} from '@/components/PressTarget';
import {SharedTimeText} from '@/components/SharedTimeText';
import {usePlayheadGesture} from '@/hooks/timeline/usePlayheadGesture';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {useDispatch, useTransport} from '@/hooks/useApp';
import {useSequenceId} from '@/hooks/useOpenShow';
import {colors, radii, textStyles, toneStyles} from '@/theme';
import {formatTenths} from '@/utils/timeText';
import {RULER_HEIGHT} from './RulerTile';

interface PlayheadProps {
  viewport: TimeViewport;
}

const FLAG_WIDTH = 76;

function DraggablePlayhead({viewport}: PlayheadProps) {
  const {gesture, playheadMs} = usePlayheadGesture(viewport);
  const {startMs, pxPerMs, width} = viewport;
  const lineStyle = useAnimatedStyle(() => {
    const x = (playheadMs.get() - startMs.get()) * pxPerMs.get();
    return {transform: [{translateX: clamp(x, -FLAG_WIDTH, 2 * width)}]};
  });
  // Near either edge the flag shifts inwards, so that it stays readable.
  const flagStyle = useAnimatedStyle(() => {
    const x = (playheadMs.get() - startMs.get()) * pxPerMs.get();
    const left = clamp(x - FLAG_WIDTH / 2, 0, width - FLAG_WIDTH);
    return {transform: [{translateX: clamp(left - x, -FLAG_WIDTH, 0)}]};
  });

  return (
    <>
      <Animated.View style={[styles.line, lineStyle]}>
        <Animated.View style={[styles.flag, flagStyle]}>
          <SharedTimeText
            label="Playhead"
            timeMs={playheadMs}
            formatValue={formatTenths}
            style={[textStyles.badge, toneStyles.inverse, styles.time]}
          />
        </Animated.View>
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View testID="ruler" collapsable={false} style={styles.touchArea} />
      </GestureDetector>
    </>
  );
}

/** Drawn only on the sequence that the transport is in. */
export const Playhead = memo(function PlayheadView(props: PlayheadProps) {
  const sequenceId = useSequenceId();
  const isCurrent = useTransport(
    transport => transport.sequenceId === sequenceId,
  );
  const dispatch = useDispatch();
  return isCurrent ? (
    <DraggablePlayhead {...props} />
  ) : (
    <PressTarget
      aria-label="Stand by this sequence"
      style={styles.touchArea}
      onPress={() => dispatch({type: 'open-sequence', sequenceId})}
    />
  );
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 6,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  flag: {
    width: FLAG_WIDTH,
    height: 26,
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.text,
  },
  time: {textAlign: 'center'},
  touchArea: {position: 'absolute', left: 0, right: 0, height: RULER_HEIGHT},
});
