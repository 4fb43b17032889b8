import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {TILE_WIDTH_PX} from '@/hooks/timeline/useVisibleTiles';
import type {TimeTile} from '@/types/timeline';

interface LayerProps {
  viewport: TimeViewport;
  children: ReactNode;
}

/** Positions content drawn at `tile`'s scale, on the UI thread. */
export function TileLayer({
  viewport,
  tile,
  children,
}: LayerProps & {tile: TimeTile}) {
  const {startMs, pxPerMs} = viewport;
  const {startMs: tileStartMs, pxPerMs: tilePxPerMs} = tile;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: (tileStartMs - startMs.get()) * pxPerMs.get()},
      {scaleX: pxPerMs.get() / tilePxPerMs},
    ],
  }));
  return (
    <Animated.View style={[styles.tile, positionStyle]}>
      {children}
    </Animated.View>
  );
}

export function VerticalScrollLayer({
  viewport,
  height,
  children,
}: LayerProps & {height: number}) {
  const {scrollY} = viewport;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -scrollY.get()}],
  }));
  return (
    <Animated.View style={[styles.content, {height}, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    width: TILE_WIDTH_PX,
    height: '100%',
    transformOrigin: 'left',
  },
  content: {position: 'absolute', left: 0, right: 0},
});
