import {useEffect, useMemo, useRef, useState} from 'react';
import {clamp, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {useStableCallback} from '@/hooks/useStableCallback';
import type {StoredViewport} from '@/storage/preferenceStorage';

interface TimeViewportOptions {
  width: number;
  /** Height that no sheet covers. */
  visibleHeight: number;
  contentHeight: number;
  contentEndMs: number;
  getInitialViewport(): StoredViewport;
  /** Called when a gesture or a zoom command has finished. */
  onSettle?(viewport: StoredViewport): void;
}

export type TimeViewport = ReturnType<typeof useTimeViewport>;

export const DEFAULT_SPAN_MS = 45_000;
const MAX_PX_PER_MS = 20;
/** Leaves room for an instant cue at time 0. */
export const START_MARGIN_PX = 16;
const END_MARGIN_PX = 32;
const MIN_FITTED_SPAN_MS = 1000;
/** A revealed time is put at this fraction of the width. */
const REVEAL_POSITION = 0.2;

export function fitViewport(
  startMs: number,
  endMs: number,
  width: number,
): StoredViewport {
  const spanMs = Math.max(MIN_FITTED_SPAN_MS, endMs - startMs);
  const pxPerMs = Math.max(1, width - START_MARGIN_PX - END_MARGIN_PX) / spanMs;
  return {
    startMs: startMs - START_MARGIN_PX / pxPerMs,
    spanMs: width / pxPerMs,
  };
}

/** Scroll and zoom of a time canvas, held in shared values. */
export function useTimeViewport(options: TimeViewportOptions) {
  const {width, visibleHeight, contentHeight} = options;
  const endMs = Math.max(options.contentEndMs, DEFAULT_SPAN_MS);
  const [initial] = useState(() => {
    const {startMs, spanMs} = options.getInitialViewport();
    const pxPerMs = width / spanMs;
    return {
      startMs: startMs < 0 ? -START_MARGIN_PX / pxPerMs : startMs,
      pxPerMs,
    };
  });
  const startMs = useSharedValue(initial.startMs);
  const pxPerMs = useSharedValue(initial.pxPerMs);
  const scrollY = useSharedValue(0);
  const isTouched = useSharedValue(false);
  const isPinching = useSharedValue(false);
  const notifySettled = useStableCallback(() =>
    options.onSettle?.({startMs: startMs.get(), spanMs: width / pxPerMs.get()}),
  );

  const viewport = useMemo(() => {
    const minPxPerMs = width / (2 * endMs);
    const maxScrollY = Math.max(0, contentHeight - visibleHeight);

    function getStartRange(scale: number): [number, number] {
      'worklet';
      return [-START_MARGIN_PX / scale, endMs];
    }

    function scrollToTime(timeMs: number, x: number, scale: number): void {
      'worklet';
      const [minStartMs, maxStartMs] = getStartRange(scale);
      pxPerMs.set(scale);
      startMs.set(clamp(timeMs - x / scale, minStartMs, maxStartMs));
    }

    function scrollBy(deltaX: number, deltaY: number): void {
      'worklet';
      scrollToTime(startMs.get(), -deltaX, pxPerMs.get());
      scrollY.set(clamp(scrollY.get() + deltaY, 0, maxScrollY));
    }

    function zoomAround(x: number, factor: number): void {
      'worklet';
      const scale = clamp(pxPerMs.get() * factor, minPxPerMs, MAX_PX_PER_MS);
      scrollToTime(startMs.get() + x / pxPerMs.get(), x, scale);
    }

    function getX(timeMs: number): number {
      'worklet';
      return (timeMs - startMs.get()) * pxPerMs.get();
    }

    function revealTime(timeMs: number): void {
      'worklet';
      scrollToTime(timeMs, width * REVEAL_POSITION, pxPerMs.get());
    }

    return {
      width,
      visibleHeight,
      maxScrollY,
      initial,
      startMs,
      pxPerMs,
      scrollY,
      isTouched,
      isPinching,
      getStartRange,
      getX,
      scrollBy,
      zoomAround,
      revealTime,
      notifySettled,
      // These run on the UI thread, so that notifySettled reads the new values.
      zoomBy(x: number, factor: number): void {
        scheduleOnUI(() => {
          'worklet';
          zoomAround(x, factor);
          scheduleOnRN(notifySettled);
        });
      },
      zoomToSpan(spanStartMs: number, spanEndMs: number): void {
        const fitted = fitViewport(spanStartMs, spanEndMs, width);
        scheduleOnUI(() => {
          'worklet';
          scrollToTime(fitted.startMs, 0, width / fitted.spanMs);
          scheduleOnRN(notifySettled);
        });
      },
    };
  }, [
    width,
    visibleHeight,
    contentHeight,
    endMs,
    initial,
    startMs,
    pxPerMs,
    scrollY,
    isTouched,
    isPinching,
    notifySettled,
  ]);

  const {maxScrollY} = viewport;
  useEffect(() => {
    scrollY.set(y => Math.min(y, maxScrollY));
  }, [maxScrollY, scrollY]);

  // A rotation or a divider drag keeps the same span of time in view.
  const previousWidthRef = useRef(width);
  useEffect(() => {
    if (viewport.width !== previousWidthRef.current) {
      viewport.zoomBy(
        START_MARGIN_PX,
        viewport.width / previousWidthRef.current,
      );
      previousWidthRef.current = viewport.width;
    }
  }, [viewport]);

  return viewport;
}
