import range from 'lodash/range';
import {startTransition, useCallback, useMemo, useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TimeTile} from '@/types/timeline';
import {START_MARGIN_PX, type TimeViewport} from './useTimeViewport';

interface TileWindow {
  pxPerMs: number;
  firstIndex: number;
  lastIndex: number;
  top: number;
  bottom: number;
}

export const TILE_WIDTH_PX = 384;
const OVERSCAN_PX = 192;
/** A pinch stretches the tiles by up to this factor before they are drawn again. */
const MAX_STRETCH = 1.5;

function getTileWindow(
  startMs: number,
  endMs: number,
  pxPerMs: number,
  scrollY: number,
  height: number,
): TileWindow {
  'worklet';
  const top = (Math.floor(scrollY / OVERSCAN_PX) - 1) * OVERSCAN_PX;
  const left = Math.max(0, startMs * pxPerMs - OVERSCAN_PX);
  return {
    pxPerMs,
    firstIndex: Math.floor(left / TILE_WIDTH_PX),
    lastIndex: Math.floor((endMs * pxPerMs + OVERSCAN_PX) / TILE_WIDTH_PX),
    top,
    bottom: top + height + 3 * OVERSCAN_PX,
  };
}

export function getTileKey(tile: TimeTile): string {
  return `${tile.pxPerMs}/${tile.startMs}`;
}

/** The tiles and the vertical range to mount. Scrolling within them causes no render. */
export function useVisibleTiles(viewport: TimeViewport, height: number) {
  const {width, initial, startMs, pxPerMs, scrollY, isPinching} = viewport;
  const [tileWindow, setTileWindow] = useState(() =>
    getTileWindow(
      initial.startMs,
      initial.startMs + width / initial.pxPerMs,
      initial.pxPerMs,
      0,
      height,
    ),
  );
  const requestedWindow = useSharedValue(tileWindow);
  const updateWindow = useCallback(
    (next: TileWindow) => startTransition(() => setTileWindow(next)),
    [],
  );

  useAnimatedReaction(
    () => ({
      startMs: startMs.get(),
      pxPerMs: pxPerMs.get(),
      scrollY: scrollY.get(),
      isPinching: isPinching.get(),
    }),
    view => {
      const current = requestedWindow.get();
      const stretch = view.pxPerMs / current.pxPerMs;
      const canStretch =
        view.isPinching && stretch < MAX_STRETCH && stretch > 1 / MAX_STRETCH;
      const next = getTileWindow(
        view.startMs,
        view.startMs + width / view.pxPerMs,
        canStretch ? current.pxPerMs : view.pxPerMs,
        view.scrollY,
        height,
      );
      if (JSON.stringify(next) !== JSON.stringify(current)) {
        requestedWindow.set(next);
        scheduleOnRN(updateWindow, next);
      }
    },
  );

  return useMemo(() => {
    const tileMs = TILE_WIDTH_PX / tileWindow.pxPerMs;
    const originMs = -START_MARGIN_PX / tileWindow.pxPerMs;
    const tiles = range(tileWindow.firstIndex, tileWindow.lastIndex + 1).map(
      (tileIndex): TimeTile => ({
        startMs: originMs + tileIndex * tileMs,
        endMs: originMs + (tileIndex + 1) * tileMs,
        pxPerMs: tileWindow.pxPerMs,
      }),
    );
    return {tiles, top: tileWindow.top, bottom: tileWindow.bottom};
  }, [tileWindow]);
}
