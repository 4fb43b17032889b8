import partition from 'lodash/partition';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {shallow} from 'zustand/shallow';
import {getCueEndMs} from '@/document/chains';
import {traceBlockDetail} from '@/hooks/timeline/geometry/blockDetailPaths';
import {
  dropHiddenCues,
  traceBlock,
  tracePreWait,
} from '@/hooks/timeline/geometry/blockPaths';
import {TILE_WIDTH_PX} from '@/hooks/timeline/useVisibleTiles';
import {useApp, useEditorStore, usePlaybackStore} from '@/hooks/useApp';
import {getCueStatus} from '@/store/playbackStore';
import {colors, kindColors} from '@/theme';
import type {Cue, CurvePoint, Track} from '@/types';
import type {TimeTile} from '@/types/timeline';
import {BlockLabel, MAX_LABEL_WIDTH_PX} from './BlockLabel';
import {OptionalPath} from './OptionalPath';

interface LaneTileProps extends TimeTile {
  track: Track;
  top: number;
  height: number;
  /** The lane's cues that touch this tile. */
  cues: readonly Cue[];
  /** The lane's first cue after `cues`. Its pre-wait can reach into this tile. */
  nextCue: Cue | undefined;
  curvePoints: readonly CurvePoint[] | undefined;
}

interface OutlineProps {
  cues: readonly Cue[];
  traceBlocks(cues: readonly Cue[]): string;
}

/** With more blocks than this in a tile, only those with room get a label. */
const MAX_BLOCK_VIEW_COUNT = 48;
const STATUSES = ['running', 'failed', 'standby'] as const;

function StatusOutlines({cues, traceBlocks}: OutlineProps) {
  const selectionPath = useEditorStore(state =>
    traceBlocks(cues.filter(cue => state.selectedCueIds.has(cue.id))),
  );
  // One string, so that an unchanged result causes no render.
  const statusPaths = usePlaybackStore(state => {
    const activeCues = cues.filter(cue => getCueStatus(state, cue.id));
    return STATUSES.map(status =>
      traceBlocks(
        activeCues.filter(cue => getCueStatus(state, cue.id) === status),
      ),
    ).join(';');
  }).split(';');
  return (
    <>
      <OptionalPath
        d={selectionPath}
        fill={colors.text}
        fillOpacity={0.2}
        stroke={colors.text}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {STATUSES.map((status, statusIndex) => (
        <OptionalPath
          key={status}
          d={statusPaths[statusIndex]}
          stroke={colors[status]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

function BlockLabels({cues, nextCue, startMs, endMs, pxPerMs}: LaneTileProps) {
  const minSpacing =
    cues.length > MAX_BLOCK_VIEW_COUNT
      ? TILE_WIDTH_PX / MAX_BLOCK_VIEW_COUNT
      : 0;
  return cues.map((cue, cueIndex) => {
    const nextStartMs = (cues[cueIndex + 1] ?? nextCue)?.startMs ?? Infinity;
    const width = cue.durationMs * pxPerMs;
    const gapWidth = (nextStartMs - getCueEndMs(cue)) * pxPerMs;
    const isOwnedByTile =
      cue.startMs >= startMs && cue.startMs < endMs && width <= TILE_WIDTH_PX;
    return isOwnedByTile && width + gapWidth >= minSpacing ? (
      <BlockLabel
        key={cue.id}
        cue={cue}
        left={(cue.startMs - startMs) * pxPerMs}
        width={width}
        gapWidth={Math.min(gapWidth, MAX_LABEL_WIDTH_PX)}
      />
    ) : null;
  });
}

/** Draws all of its blocks as a few paths, so that its cost barely depends on their count. */
function LaneTileView(props: LaneTileProps) {
  const {track, top, height, cues, nextCue, curvePoints, ...tile} = props;
  const {getWaveform} = useApp().stores.sounds.getState();
  const color = kindColors[track.kind];
  const traceBlocks = (subset: readonly Cue[]) =>
    dropHiddenCues(subset, tile.pxPerMs)
      .map(cue => traceBlock(cue, tile, height))
      .join('');

  const drawnCues = dropHiddenCues(cues, tile.pxPerMs);
  const [silentCues, armedCues] = partition(
    drawnCues,
    cue => track.muted || cue.disarmed,
  );
  const [instantCues, timedCues] = partition(
    armedCues,
    cue => cue.durationMs === 0,
  );
  const details = timedCues.map(cue =>
    traceBlockDetail(cue, {tile, laneHeight: height, getWaveform, curvePoints}),
  );
  const preWaitPath = drawnCues
    .concat(nextCue ?? [])
    .map(cue => tracePreWait(cue, tile, height))
    .join('');

  return (
    <View style={[styles.lane, {top, height}]}>
      <Svg width={TILE_WIDTH_PX} height={height} style={styles.drawing}>
        <OptionalPath
          d={preWaitPath}
          stroke={color}
          strokeOpacity={0.7}
          strokeWidth={2}
          strokeDasharray="2 3"
        />
        <OptionalPath
          d={traceBlocks(timedCues)}
          fill={color}
          fillOpacity={0.16}
          stroke={color}
          strokeOpacity={0.7}
        />
        <OptionalPath
          d={details.map(detail => detail.areaPath).join('')}
          fill={color}
          fillOpacity={0.24}
        />
        <OptionalPath
          d={details.map(detail => detail.waveformPath).join('')}
          fill={color}
          fillOpacity={0.7}
        />
        <OptionalPath
          d={traceBlocks(instantCues)}
          fill={color}
          stroke={colors.panel}
        />
        <OptionalPath
          d={traceBlocks(silentCues)}
          stroke={colors.textMuted}
          strokeDasharray="4 3"
        />
        <StatusOutlines cues={cues} traceBlocks={traceBlocks} />
      </Svg>
      <BlockLabels {...props} />
    </View>
  );
}

export const LaneTile = memo(
  LaneTileView,
  ({cues: previousCues, ...previousProps}, {cues, ...props}) =>
    shallow(previousProps, props) &&
    cues.length === previousCues.length &&
    cues.every((cue, index) => cue === previousCues[index]),
);

const styles = StyleSheet.create({
  lane: {position: 'absolute', width: TILE_WIDTH_PX},
  drawing: {pointerEvents: 'none'},
});
