import clamp from 'lodash/clamp';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '@/components/AppText';
import {PressTarget} from '@/components/PressTarget';
import {RANGES} from '@/config/limits';
import {finishTyping} from '@/hooks/useDraftText';
import {useStableCallback} from '@/hooks/useStableCallback';
import {colors, kindColors, layoutStyles, radii, sizes} from '@/theme';
import {createAdjustableProps} from '@/components/adjustableProps';

interface FaderProps {
  channel: number;
  /** Undefined when the cue does not set this channel. */
  level: number | undefined;
  onCommit(level: number): void;
  onPressValue(): void;
}

const TRACK_HEIGHT = 116;
/** A touch this close to either end gives zero or full. */
const END_ZONE_HEIGHT = 10;
const MAX_LEVEL = RANGES.dmxLevel.max;

function getLevelAt(y: number): number {
  const fraction = (y - END_ZONE_HEIGHT) / (TRACK_HEIGHT - 2 * END_ZONE_HEIGHT);
  return Math.round(MAX_LEVEL * (1 - clamp(fraction, 0, 1)));
}

export function Fader({channel, level, onCommit, onPressValue}: FaderProps) {
  const [draggedLevel, setDraggedLevel] = useState<number | null>(null);
  const commitLevel = useStableCallback(onCommit);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(3)
          .onBegin(finishTyping)
          .onUpdate(({y}) => setDraggedLevel(getLevelAt(y)))
          .onEnd(({y}, isSuccessful) => {
            setDraggedLevel(null);
            if (isSuccessful) {
              commitLevel(getLevelAt(y));
            }
          }),
        Gesture.Tap()
          .runOnJS(true)
          .onStart(({y}) => commitLevel(getLevelAt(y))),
      ),
    [commitLevel],
  );
  const shownLevel = draggedLevel ?? level;
  const fillHeight = ((shownLevel ?? 0) / MAX_LEVEL) * TRACK_HEIGHT;

  return (
    <View style={layoutStyles.fill}>
      <PressTarget
        aria-label={`Type the level of channel ${channel}`}
        style={styles.value}
        onPress={onPressValue}>
        <AppText
          variant="badge"
          tone={shownLevel === undefined ? 'muted' : 'default'}>
          {shownLevel ?? '–'}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={1}>
          Ch {channel}
        </AppText>
      </PressTarget>
      <GestureDetector gesture={gesture}>
        <View
          {...createAdjustableProps({
            label: `Channel ${channel}`,
            value: shownLevel ?? 0,
            ...RANGES.dmxLevel,
            step: 15,
            onChange: onCommit,
          })}
          style={styles.track}>
          {shownLevel !== undefined && (
            <View style={[styles.fill, {height: fillHeight}]} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.badge,
  },
  fill: {
    borderTopWidth: 4,
    borderColor: colors.text,
    backgroundColor: kindColors.dmx,
  },
  value: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
