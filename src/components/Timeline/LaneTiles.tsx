import uniq from 'lodash/uniq';
import {memo} from 'react';
import {DIAMOND_RADIUS_PX} from '@/hooks/timeline/geometry/blockPaths';
import {sliceLane} from '@/hooks/timeline/geometry/laneLayout';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {getTileKey, TILE_WIDTH_PX} from '@/hooks/timeline/useVisibleTiles';
import {useOpenShow} from '@/hooks/useOpenShow';
import type {Lane, TimeTile} from '@/types/timeline';
import {findFirstIndex} from '@/utils/binarySearch';
import {LongBlockLabel} from './BlockLabel';
import {LaneTile} from './LaneTile';
import {TileLayer} from './TileLayer';

interface LanesProps {
  viewport: TimeViewport;
  lanes: readonly Lane[];
}

const TileColumn = memo(function TileColumnView({
  viewport,
  lanes,
  ...tile
}: LanesProps & TimeTile) {
  const {curvesByTrackId} = useOpenShow();
  const marginMs = (DIAMOND_RADIUS_PX + 2) / tile.pxPerMs;
  const endMs = tile.endMs + marginMs;

  function renderLane(lane: Lane) {
    const cues = sliceLane(lane, tile.startMs - marginMs, endMs);
    const nextCue = lane.cues.at(
      findFirstIndex(lane.cues, cue => cue.startMs > endMs),
    );
    const hasPreWait = nextCue && nextCue.startMs - nextCue.preWaitMs < endMs;
    return cues.length > 0 || hasPreWait ? (
      <LaneTile
        key={lane.key}
        {...tile}
        track={lane.track}
        top={lane.top}
        height={lane.height}
        cues={cues}
        nextCue={nextCue}
        curvePoints={curvesByTrackId[lane.track.id]?.points}
      />
    ) : null;
  }

  return (
    <TileLayer viewport={viewport} tile={tile}>
      {lanes.map(renderLane)}
    </TileLayer>
  );
});

/** A block wider than a tile always crosses the start or the end of one. */
function findLongBlocks(lane: Lane, tiles: readonly TimeTile[]) {
  const boundariesMs = [tiles[0].startMs, ...tiles.map(tile => tile.endMs)];
  return uniq(
    boundariesMs.flatMap(timeMs => sliceLane(lane, timeMs, timeMs)),
  ).filter(cue => cue.durationMs * tiles[0].pxPerMs > TILE_WIDTH_PX);
}

export function LaneTiles({
  viewport,
  lanes,
  tiles,
}: LanesProps & {tiles: readonly TimeTile[]}) {
  return (
    <>
      {/* Last tile first, so that a label can overflow above the next tile. */}
      {[...tiles].reverse().map(tile => (
        <TileColumn
          key={getTileKey(tile)}
          {...tile}
          viewport={viewport}
          lanes={lanes}
        />
      ))}
      {lanes.flatMap(lane =>
        findLongBlocks(lane, tiles).map(cue => (
          <LongBlockLabel
            key={cue.id}
            cue={cue}
            viewport={viewport}
            top={lane.top}
            height={lane.height}
          />
        )),
      )}
    </>
  );
}
