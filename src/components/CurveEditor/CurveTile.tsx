import sortedIndex from 'lodash/sortedIndex';
import {memo, useMemo} from 'react';
import Svg from 'react-native-svg';
import {OptionalPath} from '@/components/Timeline/OptionalPath';
import {TileLayer} from '@/components/Timeline/TileLayer';
import {
  formatPosition,
  listPointIndexes,
  traceCurve,
  type CurveNode,
  type CurveScale,
} from '@/hooks/curve/curveGeometry';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {TILE_WIDTH_PX} from '@/hooks/timeline/useVisibleTiles';
import {colors, kindColors} from '@/theme';
import type {CurvePoint} from '@/types';
import type {TimeTile} from '@/types/timeline';

interface CurveTileProps extends TimeTile {
  viewport: TimeViewport;
  height: number;
  scale: CurveScale;
  points: readonly CurvePoint[];
  selectedIndexes: readonly number[];
  handles: readonly CurveNode[];
}

/** With more points than this in a tile, their dots would hide the curve. */
const MAX_DOT_COUNT = 64;
const DOT_MARGIN_PX = 8;

export const CurveTile = memo(function CurveTileView(props: CurveTileProps) {
  const {
    viewport,
    height,
    scale,
    points,
    selectedIndexes,
    handles,
    startMs,
    endMs,
    pxPerMs,
  } = props;
  const tile = useMemo(
    () => ({startMs, endMs, pxPerMs}),
    [startMs, endMs, pxPerMs],
  );
  const curvePath = useMemo(
    () => traceCurve(points, tile, scale),
    [points, tile, scale],
  );

  const marginMs = DOT_MARGIN_PX / pxPerMs;
  const indexes = listPointIndexes(
    points,
    startMs - scale.originMs - marginMs,
    endMs - scale.originMs + marginMs,
  );
  const firstIndex = indexes[0] ?? 0;
  const selectedInTile = selectedIndexes.slice(
    sortedIndex(selectedIndexes, firstIndex),
    sortedIndex(selectedIndexes, firstIndex + indexes.length),
  );
  const stride = Math.ceil(selectedInTile.length / MAX_DOT_COUNT);
  const selectedDots = selectedInTile.filter(
    (_index, order) => order % stride === 0,
  );
  // A zero-length line with a round cap draws a dot.
  const traceDots = (nodes: ReadonlyArray<CurvePoint | CurveNode>) =>
    nodes.map(node => `M${formatPosition(node, tile, scale)}h0.01`).join('');
  const traceHandleLine = (handle: CurveNode) =>
    `M${formatPosition(points[handle.index], tile, scale)}L${formatPosition(
      handle,
      tile,
      scale,
    )}`;

  return (
    <TileLayer viewport={viewport} tile={tile}>
      <Svg
        width={TILE_WIDTH_PX}
        height={height}
        strokeLinecap="round"
        strokeLinejoin="round">
        <OptionalPath d={curvePath} stroke={kindColors.curve} strokeWidth={2} />
        {indexes.length <= MAX_DOT_COUNT && (
          <OptionalPath
            d={traceDots(indexes.map(index => points[index]))}
            stroke={kindColors.curve}
            strokeWidth={9}
          />
        )}
        <OptionalPath
          d={handles.map(traceHandleLine).join('')}
          stroke={colors.standby}
        />
        <OptionalPath
          d={traceDots(handles)}
          stroke={colors.standby}
          strokeWidth={14}
        />
        <OptionalPath
          d={traceDots(selectedDots.map(index => points[index]))}
          stroke={colors.text}
          strokeWidth={12}
        />
      </Svg>
    </TileLayer>
  );
});
