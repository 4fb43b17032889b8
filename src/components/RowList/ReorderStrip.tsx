import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import type {RowScroller} from '@/hooks/useRowScroller';
import {useStableCallback} from '@/hooks/useStableCallback';
import {colors, radii, sizes, spacing} from '@/theme';
import {getEdgeScrollStep} from '@/utils/edgeScroll';

export interface ReorderOptions {
  getRowLabel(rowIndex: number): string;
  /** `gapIndex` is the number of rows above the drop position. */
  onDrop(rowIndex: number, gapIndex: number): void;
}

interface ReorderStripProps extends ReorderOptions {
  rowCount: number;
  scroller: RowScroller;
}

export const GRIP_WIDTH = 44;

function getGapIndex(contentY: number, rowCount: number): number {
  'worklet';
  return clamp(Math.round(contentY / sizes.rowPitch), 0, rowCount);
}

/** Drawn at the right of each row, under the strip. */
export function RowGrip({isVisible = true}: {isVisible?: boolean}) {
  return (
    <View style={styles.grip}>
      {isVisible && <AppIcon name="menu" size={16} tone="muted" />}
    </View>
  );
}

/** One gesture over the column of grips, so that recycled rows carry none. */
export function ReorderStrip({
  rowCount,
  scroller,
  getRowLabel,
  onDrop,
}: ReorderStripProps) {
  const {offset, scrollBy, getVisibleHeight} = scroller;
  const startY = useSharedValue(0);
  const fingerY = useSharedValue(0);
  const draggedIndex = useSharedValue(0);
  const [draggedLabel, setDraggedLabel] = useState<string | null>(null);

  const startDrag = useStableCallback((rowIndex: number) => {
    setDraggedLabel(rowIndex < rowCount ? getRowLabel(rowIndex) : null);
  });
  const endDrag = useStableCallback((rowIndex: number, gapIndex: number) => {
    setDraggedLabel(null);
    const hasMoved = gapIndex !== rowIndex && gapIndex !== rowIndex + 1;
    if (rowIndex < rowCount && hasMoved) {
      onDrop(rowIndex, gapIndex);
    }
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(2)
        .onBegin(({y}) => {
          draggedIndex.set(Math.floor((y + offset.get()) / sizes.rowPitch));
          startY.set(y);
          fingerY.set(y);
        })
        .onStart(() => scheduleOnRN(startDrag, draggedIndex.get()))
        .onUpdate(({y}) => fingerY.set(y))
        .onEnd(({y}, isSuccessful) => {
          const rowIndex = draggedIndex.get();
          const gapIndex = getGapIndex(y + offset.get(), rowCount);
          scheduleOnRN(endDrag, rowIndex, isSuccessful ? gapIndex : rowIndex);
        }),
    [draggedIndex, endDrag, fingerY, offset, rowCount, startDrag, startY],
  );

  useEffect(() => {
    if (draggedLabel === null) {
      return;
    }
    let frameId = requestAnimationFrame(function scrollAtEdges() {
      scrollBy(
        getEdgeScrollStep(startY.get(), fingerY.get(), getVisibleHeight()),
      );
      frameId = requestAnimationFrame(scrollAtEdges);
    });
    return () => cancelAnimationFrame(frameId);
  }, [draggedLabel, fingerY, getVisibleHeight, scrollBy, startY]);

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fingerY.get() - sizes.control / 2}],
  }));
  const markerStyle = useAnimatedStyle(() => {
    const gapIndex = getGapIndex(fingerY.get() + offset.get(), rowCount);
    return {
      transform: [{translateY: gapIndex * sizes.rowPitch - offset.get()}],
    };
  });

  return (
    <>
      {draggedLabel !== null && (
        <>
          <Animated.View style={[styles.marker, markerStyle]} />
          <Animated.View style={[styles.card, cardStyle]}>
            <AppText variant="row" tone="inverse" numberOfLines={1}>
              {draggedLabel}
            </AppText>
          </Animated.View>
        </>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.strip} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  grip: {width: GRIP_WIDTH - spacing.md, alignItems: 'center'},
  strip: {position: 'absolute', top: 0, bottom: 0, right: 0, width: GRIP_WIDTH},
  marker: {
    position: 'absolute',
    top: -3,
    left: spacing.md,
    right: spacing.md,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  card: {
    position: 'absolute',
    right: GRIP_WIDTH,
    maxWidth: '60%',
    height: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
