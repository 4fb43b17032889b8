import groupBy from 'lodash/groupBy';
import {useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {getCueEndMs} from '@/document/chains';
import {
  BLOCK_INSET_PX,
  DIAMOND_RADIUS_PX,
  dropHiddenCues,
  traceBlock,
} from '@/hooks/timeline/geometry/blockPaths';
import type {DraggedBlock} from '@/hooks/timeline/useBlockGestures';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {getTileKey, TILE_WIDTH_PX} from '@/hooks/timeline/useVisibleTiles';
import {useEditorStore} from '@/hooks/useApp';
import {findShowCue, useSequence} from '@/hooks/useOpenShow';
import {findCueLane} from '@/hooks/timeline/geometry/laneLayout';
import {colors, radii} from '@/theme';
import type {Cue} from '@/types';
import type {CanvasDrag, Lane, TimeTile} from '@/types/timeline';
import {TileLayer} from './TileLayer';

interface DraggedBlockViewProps {
  viewport: TimeViewport;
  drag: DerivedValue<CanvasDrag | null>;
  draggedBlock: SharedValue<DraggedBlock | null>;
}

interface DropOutlinesProps {
  viewport: TimeViewport;
  lanes: readonly Lane[];
  tiles: readonly TimeTile[];
}

/** Follows the finger on the UI thread. */
export function DraggedBlockView({
  viewport,
  drag,
  draggedBlock,
}: DraggedBlockViewProps) {
  const {startMs, pxPerMs, width} = viewport;
  const boundsStyle = useAnimatedStyle(() => {
    const block = draggedBlock.get();
    const current = drag.get();
    if (!block || !current) {
      return {opacity: 0};
    }
    const getEdgeX = (timeMs: number, isMoving: boolean) => {
      const offsetMs =
        timeMs + (isMoving ? current.deltaMs : 0) - startMs.get();
      return clamp(offsetMs * pxPerMs.get(), -width, 2 * width);
    };
    const overhang = block.endMs === block.startMs ? DIAMOND_RADIUS_PX : 0;
    const left = getEdgeX(block.startMs, block.part !== 'end') - overhang;
    const right = getEdgeX(block.endMs, block.part !== 'start') + overhang;
    const top = block.top + (block.part === 'body' ? current.deltaY : 0);
    return {
      opacity: 0.25,
      width: Math.max(0, right - left),
      height: block.height - 2 * BLOCK_INSET_PX,
      transform: [{translateX: left}, {translateY: top + BLOCK_INSET_PX}],
    };
  });
  return <Animated.View style={[styles.draggedBlock, boundsStyle]} />;
}

/** Outlines where each affected block will be if the drag ends now. */
export function DropOutlines({viewport, lanes, tiles}: DropOutlinesProps) {
  const {show, sequence} = useSequence();
  const previewCuesById = useDeferredValue(
    useEditorStore(state => state.previewCuesById),
  );
  if (!previewCuesById) {
    return null;
  }
  const span: TimeTile = {...tiles[0], endMs: tiles[tiles.length - 1].endMs};

  function findDropLaneKey(cue: Cue): string | undefined {
    const original = findShowCue(show, sequence.id, cue.id);
    if (original?.trackId !== cue.trackId) {
      return lanes.find(lane => lane.track.id === cue.trackId)?.key;
    }
    const hasMoved =
      original.startMs !== cue.startMs ||
      original.durationMs !== cue.durationMs;
    return hasMoved ? findCueLane(lanes, original)?.key : undefined;
  }

  const visibleCues = [...previewCuesById.values()]
    .filter(
      cue => getCueEndMs(cue) >= span.startMs && cue.startMs <= span.endMs,
    )
    .sort((a, b) => a.startMs - b.startMs);
  const cuesByLaneKey = groupBy(visibleCues, findDropLaneKey);

  return (
    <TileLayer key={getTileKey(span)} viewport={viewport} tile={span}>
      {lanes
        .filter(lane => lane.key in cuesByLaneKey)
        .map(({key, top, height}) => (
          <Svg
            key={key}
            width={tiles.length * TILE_WIDTH_PX}
            height={height}
            style={[styles.outlines, {top}]}>
            <Path
              d={dropHiddenCues(cuesByLaneKey[key], span.pxPerMs)
                .map(cue => traceBlock(cue, span, height))
                .join('')}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          </Svg>
        ))}
    </TileLayer>
  );
}

const styles = StyleSheet.create({
  draggedBlock: {
    position: 'absolute',
    borderRadius: radii.badge,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  outlines: {position: 'absolute', pointerEvents: 'none'},
});
