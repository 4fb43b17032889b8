import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {AppText} from '@/components/AppText';
import {getTileX} from '@/hooks/timeline/geometry/blockPaths';
import {listGridTicks} from '@/hooks/timeline/geometry/timeGrid';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {TILE_WIDTH_PX} from '@/hooks/timeline/useVisibleTiles';
import {colors} from '@/theme';
import type {Tempo} from '@/types';
import type {TimeTile} from '@/types/timeline';
import {OptionalPath} from './OptionalPath';
import {TileLayer} from './TileLayer';

interface RulerTileProps extends TimeTile {
  viewport: TimeViewport;
  tempo: Tempo | null;
  /** Of the ruler and the grid lines below it. */
  height: number;
  chainPath?: string;
}

export const RULER_HEIGHT = 48;
const TICK_TOP = 20;

export const RulerTile = memo(function RulerTileView({
  viewport,
  tempo,
  height,
  chainPath,
  ...tile
}: RulerTileProps) {
  const ticks = listGridTicks(tile, tempo).map(({timeMs, label}) => ({
    x: Math.min(getTileX(tile, timeMs), TILE_WIDTH_PX - 1) + 0.5,
    label,
  }));
  const traceLines = (top: number, bottom: number) =>
    ticks.map(({x}) => `M${x} ${top}V${bottom}`).join('');

  return (
    <TileLayer viewport={viewport} tile={tile}>
      <Svg width={TILE_WIDTH_PX} height={height}>
        <OptionalPath
          d={traceLines(TICK_TOP, RULER_HEIGHT)}
          stroke={colors.outline}
        />
        <OptionalPath
          d={traceLines(RULER_HEIGHT, height)}
          stroke={colors.gridLine}
        />
        <OptionalPath d={chainPath} stroke={colors.textMuted} strokeWidth={2} />
      </Svg>
      {ticks.map(({x, label}) => (
        <AppText
          key={x}
          variant="detail"
          tone="muted"
          style={[styles.label, {left: x}]}>
          {label}
        </AppText>
      ))}
    </TileLayer>
  );
});

const styles = StyleSheet.create({
  label: {position: 'absolute', top: TICK_TOP, width: 96, paddingLeft: 5},
});
