import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressTarget} from '@/components/PressTarget';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import {useTrackActions} from '@/hooks/timeline/useTrackActions';
import {colors, cueKindIcons, spacing} from '@/theme';
import type {TrackBand} from '@/types/timeline';

export const TRACK_HEADER_WIDTH = 108;

export const TrackHeader = memo(function TrackHeaderView({
  track,
  top,
  height,
}: TrackBand) {
  const {openTrackMenu} = useTrackActions();
  return (
    <View style={[styles.band, {top, height}]}>
      <PressTarget
        aria-label={`Track ${track.name}`}
        style={styles.header}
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
    </View>
  );
});

export const AddTrackButton = memo(function AddTrackButtonView({
  top,
}: {
  top: number;
}) {
  const {openAddTrackMenu} = useTrackActions();
  return (
    <AppButton
      label="Add track"
      icon="plus"
      variant="plain"
      style={[styles.addButton, {top}]}
      onPress={openAddTrackMenu}
    />
  );
});

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'box-none',
  },
  header: {
    flex: 1,
    width: TRACK_HEADER_WIDTH,
    gap: spacing.xs,
    paddingTop: 20,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.row,
  },
  kind: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  kindLabel: {flex: 1},
  addButton: {position: 'absolute'},
});
