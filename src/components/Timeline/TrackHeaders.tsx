import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {AppButton} from '@/components/AppButton';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressTarget} from '@/components/PressTarget';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {useTrackActions} from '@/hooks/timeline/useTrackActions';
import {colors, cueKindIcons, sizes, spacing} from '@/theme';
import type {TrackBand} from '@/types/timeline';
import {RULER_HEIGHT} from './RulerTile';
import {VerticalScrollLayer} from './TileLayer';

interface TrackHeadersProps {
  viewport: TimeViewport;
  bands: readonly TrackBand[];
  contentHeight: number;
}

export const TRACK_HEADER_WIDTH = 108;

const TrackHeader = memo(function TrackHeaderView({
  track,
  top,
  height,
}: TrackBand) {
  const {openTrackMenu} = useTrackActions();
  return (
    <PressTarget
      aria-label={`Track ${track.name}`}
      style={[styles.header, {top, height}]}
      onPress={() => openTrackMenu(track)}>
      <AppText
        variant="badge"
        tone={track.muted ? 'muted' : 'default'}
        numberOfLines={1}>
        {track.name}
      </AppText>
      <View style={styles.kind}>
        <AppIcon
          name={track.muted ? 'volume-x' : cueKindIcons[track.kind]}
          size={13}
          tone={track.muted ? 'standby' : track.kind}
        />
        <AppText
          variant="detail"
          tone={track.muted ? 'standby' : 'muted'}
          style={styles.kindLabel}>
          {track.muted ? 'Muted' : CUE_KIND_INFO[track.kind].label}
        </AppText>
        <AppIcon name="more-horizontal" size={14} tone="muted" />
      </View>
    </PressTarget>
  );
});

export const TrackHeaders = memo(function TrackHeadersView({
  viewport,
  bands,
  contentHeight,
}: TrackHeadersProps) {
  const {openAddTrackMenu} = useTrackActions();
  const {scrollBy} = viewport;
  const scrollGesture = useMemo(
    () => Gesture.Pan().onChange(({changeY}) => scrollBy(0, -changeY)),
    [scrollBy],
  );
  return (
    <GestureDetector gesture={scrollGesture}>
      <View collapsable={false} style={styles.column}>
        <VerticalScrollLayer
          viewport={viewport}
          height={contentHeight + sizes.row}>
          {bands.map(band => (
            <TrackHeader key={band.track.id} {...band} />
          ))}
          <AppButton
            label="Track"
            aria-label="Add track"
            icon="plus"
            variant="plain"
            style={{top: contentHeight}}
            onPress={openAddTrackMenu}
          />
        </VerticalScrollLayer>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: RULER_HEIGHT,
    bottom: 0,
    width: TRACK_HEADER_WIDTH,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: {
    position: 'absolute',
    width: TRACK_HEADER_WIDTH,
    gap: spacing.xs,
    paddingTop: 20,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.row,
  },
  kind: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  kindLabel: {flex: 1},
});
