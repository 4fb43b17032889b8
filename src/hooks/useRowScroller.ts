import type {FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {sizes} from '@/theme';
import {useStableCallback} from './useStableCallback';

type ScrollableList = Pick<FlashListRef<unknown>, 'scrollToOffset'>;

interface RowScrollerOptions {
  /** Height at the bottom of the list that a sheet or bar covers. */
  bottomInset?: number;
  onScroll?(): void;
  onResize?(): void;
}

export type RowScroller = ReturnType<typeof useRowScroller>;

/** Tracks and sets the scroll position of a `RowList`. */
export function useRowScroller(options: RowScrollerOptions = {}) {
  const {bottomInset = 0} = options;
  const listRef = useRef<ScrollableList | null>(null);
  // Reading a shared value blocks on the UI thread, so JavaScript keeps a copy.
  const metrics = useRef({offset: 0, height: 0}).current;
  const offset = useSharedValue(0);
  const notifyScroll = useStableCallback(() => options.onScroll?.());
  const notifyResize = useStableCallback(() => options.onResize?.());

  return useMemo(() => {
    const getVisibleHeight = () => Math.max(0, metrics.height - bottomInset);

    function scrollTo(targetOffset: number): void {
      if (targetOffset !== metrics.offset) {
        listRef.current?.scrollToOffset({
          offset: Math.max(0, targetOffset),
          animated: false,
        });
      }
    }

    const getRowTop = (rowIndex: number) =>
      rowIndex * sizes.rowPitch - metrics.offset;

    /** True when at least half of the row is in view. */
    function isRowVisible(rowIndex: number): boolean {
      const rowCenter = getRowTop(rowIndex) + sizes.rowPitch / 2;
      return rowCenter >= 0 && rowCenter <= getVisibleHeight();
    }

    /** Scrolls the least that shows the row and up to `marginRowCount` rows around it. */
    function revealRow(rowIndex: number, marginRowCount = 0): void {
      const freeHeight = Math.max(0, getVisibleHeight() - sizes.rowPitch);
      const margin = Math.min(marginRowCount * sizes.rowPitch, freeHeight / 2);
      const rowTop = getRowTop(rowIndex);
      const targetTop = Math.min(Math.max(rowTop, margin), freeHeight - margin);
      const targetOffset = metrics.offset + rowTop - targetTop;
      // Android clamps a scroll to the layout before the pending one.
      if (targetOffset !== metrics.offset) {
        requestAnimationFrame(() => scrollTo(targetOffset));
      }
      scrollTo(targetOffset);
    }

    return {
      offset,
      bottomInset,
      getVisibleHeight,
      isRowVisible,
      revealRow,
      scrollBy: (distance: number) => scrollTo(metrics.offset + distance),
      setList(list: ScrollableList | null): void {
        listRef.current = list;
      },
      onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
        metrics.offset = event.nativeEvent.contentOffset.y;
        offset.set(metrics.offset);
        notifyScroll();
      },
      onLayout(event: LayoutChangeEvent): void {
        metrics.height = event.nativeEvent.layout.height;
        notifyResize();
      },
    };
  }, [bottomInset, metrics, notifyResize, notifyScroll, offset]);
}
