import throttle from 'lodash.throttle';
import {useEffect, useMemo} from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStableCallback} from '@/hooks/useStableCallback';
import type {CanvasDrag, CanvasPoint} from '@/types/timeline';
import {getEdgeScrollStep} from '@/utils/edgeScroll';
import type {TimeViewport} from './useTimeViewport';

export interface CanvasDragOptions {
  viewport: TimeViewport;
  canScrollVertically: boolean;
  onDragStart?(): void;
  /** Throttled. */
  onDragMove(drag: CanvasDrag): void;
  /** `drag` is null when the gesture was cancelled. */
  onDragEnd(drag: CanvasDrag | null): void;
}

/** `origin` is in content coordinates, and the rest in view coordinates. */
interface DragTouch {
  origin: CanvasPoint;
  startX: number;
  startY: number;
  x: number;
  y: number;
}

const DRAG_UPDATE_INTERVAL_MS = 33;

/** Tracks a drag in content coordinates, and scrolls while it is held at an edge. */
export function useCanvasDrag(options: CanvasDragOptions) {
  const {canScrollVertically} = options;
  const {startMs, pxPerMs, scrollY, scrollBy, width, visibleHeight} =
    options.viewport;
  const touch = useSharedValue<DragTouch | null>(null);

  const drag = useDerivedValue((): CanvasDrag | null => {
    const current = touch.get();
    if (!current) {
      return null;
    }
    const timeMs = startMs.get() + current.x / pxPerMs.get();
    const y = scrollY.get() + current.y;
    const deltaMs = timeMs - current.origin.timeMs;
    const deltaY = y - current.origin.y;
    return {timeMs, y, pxPerMs: pxPerMs.get(), deltaMs, deltaY};
  });

  const edgeScroll = useFrameCallback(() => {
    const current = touch.get();
    if (current) {
      scrollBy(
        getEdgeScrollStep(current.startX, current.x, width),
        canScrollVertically
          ? getEdgeScrollStep(current.startY, current.y, visibleHeight)
          : 0,
      );
    }
  }, false);

  const handleMove = useStableCallback(options.onDragMove);
  const throttledMove = useMemo(
    () => throttle(handleMove, DRAG_UPDATE_INTERVAL_MS),
    [handleMove],
  );
  useEffect(() => throttledMove.cancel, [throttledMove]);
  useAnimatedReaction(
    () => drag.get(),
    current => current && scheduleOnRN(throttledMove, current),
  );

  const notifyStart = useStableCallback(() => {
    edgeScroll.setActive(true);
    options.onDragStart?.();
  });
  const notifyEnd = useStableCallback((finalDrag: CanvasDrag | null) => {
    edgeScroll.setActive(false);
    throttledMove.cancel();
    options.onDragEnd(finalDrag);
  });

  return {touch, drag, notifyStart, notifyEnd};
}
