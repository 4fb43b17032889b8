import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {EmptyPanel} from '@/components/EmptyPanel';
import {layoutTimeline} from '@/hooks/timeline/geometry/laneLayout';
import {
  listChainSpans,
  traceChainBrackets,
} from '@/hooks/timeline/geometry/chainBrackets';
import {useBlockGestures} from '@/hooks/timeline/useBlockGestures';
import {useTimelineViewport} from '@/hooks/timeline/useTimelineViewport';
import {getTileKey, useVisibleTiles} from '@/hooks/timeline/useVisibleTiles';
import {useMeasuredSize, type Size} from '@/hooks/useMeasuredSize';
import {useSequence} from '@/hooks/useOpenShow';
import {colors, layoutStyles} from '@/theme';
import {DraggedBlockView, DropOutlines} from './DragPreview';
import {LaneTiles} from './LaneTiles';
import {Playhead} from './Playhead';
import {RULER_HEIGHT, RulerTile} from './RulerTile';
import {VerticalScrollLayer} from './TileLayer';
import {TimelineToolbar, TOOLBAR_HEIGHT} from './TimelineToolbar';
import {TRACK_HEADER_WIDTH, TrackHeaders} from './TrackHeaders';

interface TimelinePanelProps {
  /** Height at the bottom of the panel that a sheet or bar covers. */
  bottomInset: number;
}

function TimelineCanvas({
  size,
  bottomInset,
}: TimelinePanelProps & {size: Size}) {
  const {show, sequence, cues} = useSequence();
  const layout = useMemo(
    () =>
      layoutTimeline(
        sequence.trackIds.map(id => show.tracks[id]),
        cues,
      ),
    [cues, sequence.trackIds, show.tracks],
  );
  const chainSpans = useMemo(() => listChainSpans(cues), [cues]);
  const height = Math.max(0, size.height - TOOLBAR_HEIGHT);
  const viewport = useTimelineViewport({
    layout,
    width: Math.max(1, size.width - TRACK_HEADER_WIDTH),
    visibleHeight: Math.max(0, height - RULER_HEIGHT - bottomInset),
  });
  const {tiles, top, bottom} = useVisibleTiles(viewport, height);
  const {gesture, drag, draggedBlock} = useBlockGestures(viewport, layout);
  const {lanes, bands} = useMemo(() => {
    const isMounted = (row: {top: number; height: number}) =>
      row.top < bottom && row.top + row.height > top;
    return {
      lanes: layout.lanes.filter(isMounted),
      bands: layout.bands.filter(isMounted),
    };
  }, [layout, top, bottom]);

  return (
    <>
      <TimelineToolbar viewport={viewport} />
      <View style={layoutStyles.fill}>
        <View style={styles.canvas}>
          {tiles.map(tile => (
            <RulerTile
              key={getTileKey(tile)}
              {...tile}
              viewport={viewport}
              tempo={sequence.tempo}
              height={height}
              chainPath={traceChainBrackets(chainSpans, tile, RULER_HEIGHT)}
            />
          ))}
          <GestureDetector gesture={gesture}>
            <View testID="tracks" collapsable={false} style={styles.tracks}>
              <VerticalScrollLayer viewport={viewport} height={layout.height}>
                {bands.map(band => (
                  <View
                    key={band.track.id}
                    style={[
                      styles.separator,
                      {top: band.top + band.height - 1},
                    ]}
                  />
                ))}
                <LaneTiles viewport={viewport} lanes={lanes} tiles={tiles} />
                <DropOutlines viewport={viewport} lanes={lanes} tiles={tiles} />
                <DraggedBlockView
                  viewport={viewport}
                  drag={drag}
                  draggedBlock={draggedBlock}
                />
              </VerticalScrollLayer>
              {layout.bands.length === 0 && (
                <View style={styles.emptyHint}>
                  <EmptyPanel
                    icon="align-left"
                    title="An empty timeline"
                    help="Tap + to add a cue at the playhead."
                  />
                </View>
              )}
            </View>
          </GestureDetector>
          <Playhead viewport={viewport} />
        </View>
        <TrackHeaders
          viewport={viewport}
          bands={bands}
          contentHeight={layout.height}
        />
      </View>
    </>
  );
}

export const TimelinePanel = memo(function TimelinePanelView({
  bottomInset,
}: TimelinePanelProps) {
  const {size, onLayout} = useMeasuredSize();
  return (
    <View style={layoutStyles.panel} onLayout={onLayout}>
      {size && <TimelineCanvas size={size} bottomInset={bottomInset} />}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {flex: 1, marginLeft: TRACK_HEADER_WIDTH, overflow: 'hidden'},
  tracks: {
    position: 'absolute',
    top: RULER_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  emptyHint: {flex: 1, pointerEvents: 'none'},
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
});
