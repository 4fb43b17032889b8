import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createAdjustableProps} from '@/components/adjustableProps';
import {CueListPanel} from '@/components/CueList/CueListPanel';
import {TimelinePanel} from '@/components/Timeline/TimelinePanel';
import {useApp, usePreferencesStore} from '@/hooks/useApp';
import type {Size} from '@/hooks/useMeasuredSize';
import {useStableCallback} from '@/hooks/useStableCallback';
import {colors, layoutStyles, radii, spacing} from '@/theme';

interface MultiviewProps {
  size: Size;
  bottomInset: number;
}

interface DividerProps {
  isStacked: boolean;
  position: number;
  minPosition: number;
  maxPosition: number;
  onMove(position: number): void;
}

const GAP = spacing.md;
const MIN_TIMELINE_WIDTH = 388;
const MIN_LIST_WIDTH = 440;
const MIN_PANE_HEIGHT = 196;
const HANDLE_LENGTH = 96;
const HANDLE_THICKNESS = 36;

/** The handle follows the finger; the panes are laid out once, on release. */
function Divider({
  isStacked,
  position,
  minPosition,
  maxPosition,
  onMove,
}: DividerProps) {
  const dragOffset = useSharedValue(0);
  const handleMove = useStableCallback(onMove);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(1)
        .onUpdate(event => {
          const offset = isStacked ? event.translationY : event.translationX;
          dragOffset.set(
            clamp(offset, minPosition - position, maxPosition - position),
          );
        })
        .onEnd((_event, isSuccessful) => {
          if (isSuccessful) {
            scheduleOnRN(handleMove, position + dragOffset.get());
          }
          dragOffset.set(0);
        }),
    [dragOffset, handleMove, isStacked, maxPosition, minPosition, position],
  );
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: isStacked ? 0 : dragOffset.get()},
      {translateY: isStacked ? dragOffset.get() : 0},
    ],
  }));
  const start = position + (GAP - HANDLE_THICKNESS) / 2;

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...createAdjustableProps({
          label: 'Divider',
          value: position,
          min: minPosition,
          max: maxPosition,
          step: 40,
          onChange: onMove,
        })}
        style={[
          styles.divider,
          isStacked
            ? [styles.horizontal, {top: start}]
            : [styles.vertical, {left: start}],
          dragStyle,
        ]}>
        <View style={[styles.handle, isStacked && styles.horizontalHandle]} />
      </Animated.View>
    </GestureDetector>
  );
}

export function Multiview({size, bottomInset}: MultiviewProps) {
  const {setPreference} = useApp().stores.preferences.getState();
  const splitRatio = usePreferencesStore(state => state.splitRatio);
  const isStacked = size.width < MIN_TIMELINE_WIDTH + GAP + MIN_LIST_WIDTH;
  // Stacked panes share the height above the sheet, so that both stay in view.
  const length = Math.max(
    1,
    (isStacked ? size.height - bottomInset : size.width) - GAP,
  );
  const minPaneHeight = Math.min(MIN_PANE_HEIGHT, length / 2);
  const minPosition = isStacked ? minPaneHeight : MIN_TIMELINE_WIDTH;
  const maxPosition = length - (isStacked ? minPaneHeight : MIN_LIST_WIDTH);
  const position = Math.round(
    clamp(splitRatio * length, minPosition, maxPosition),
  );

  return (
    <View style={[styles.panes, !isStacked && styles.sideBySide]}>
      <View style={isStacked ? {height: position} : {width: position}}>
        <TimelinePanel bottomInset={isStacked ? 0 : bottomInset} />
      </View>
      <View style={layoutStyles.fill}>
        <CueListPanel bottomInset={bottomInset} />
      </View>
      <Divider
        isStacked={isStacked}
        position={position}
        minPosition={minPosition}
        maxPosition={maxPosition}
        onMove={nextPosition =>
          setPreference('splitRatio', nextPosition / length)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, gap: GAP},
  sideBySide: {flexDirection: 'row'},
  divider: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  vertical: {width: HANDLE_THICKNESS, height: HANDLE_LENGTH},
  horizontal: {width: HANDLE_LENGTH, height: HANDLE_THICKNESS},
  handle: {
    width: 4,
    height: 48,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  horizontalHandle: {width: 48, height: 4},
});
