import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {getCueEndMs} from '@/document/chains';
import {
  BLOCK_INSET_PX,
  DIAMOND_RADIUS_PX,
} from '@/hooks/timeline/geometry/blockPaths';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import {followIcons, spacing} from '@/theme';
import type {Cue} from '@/types';

interface BlockLabelProps {
  cue: Cue;
  left: number;
  width: number;
  /** Free width after the block. */
  gapWidth: number;
}

interface LongBlockLabelProps {
  cue: Cue;
  viewport: TimeViewport;
  top: number;
  height: number;
}

export const MAX_LABEL_WIDTH_PX = 160;
const MIN_LABEL_WIDTH_PX = 24;
/** A narrower block is labelled beside it, if there is more room there. */
const MIN_INSIDE_LABEL_WIDTH_PX = 64;

function LabelText({cue}: {cue: Cue}) {
  return (
    <AppText
      variant="detailStrong"
      tone={cue.disarmed ? 'muted' : 'default'}
      numberOfLines={1}>
      {cue.number}{' '}
      {cue.linkMode === 'linked' && <AppIcon name="link" size={11} />}
      {cue.linkMode === 'linked' && ' '}
      {cue.name}{' '}
      {cue.follow !== 'none' && (
        <AppIcon name={followIcons[cue.follow]} size={12} tone="soft" />
      )}
    </AppText>
  );
}

/** Covers a block that is at most one tile wide, and labels it where there is room. */
export const BlockLabel = memo(function BlockLabelView({
  cue,
  left,
  width,
  gapWidth,
}: BlockLabelProps) {
  const overhang = cue.durationMs === 0 ? DIAMOND_RADIUS_PX : 0;
  const bounds = {left: left - overhang, width: width + 2 * overhang};
  const besideWidth = gapWidth - overhang - DIAMOND_RADIUS_PX;
  const isBeside = width < MIN_INSIDE_LABEL_WIDTH_PX && besideWidth > width;
  const hasRoom = (isBeside ? besideWidth : width) >= MIN_LABEL_WIDTH_PX;
  return (
    <View testID={`block-${cue.number}`} style={[styles.block, bounds]}>
      {hasRoom && (
        <View
          style={
            isBeside ? [styles.beside, {width: besideWidth}] : styles.inside
          }>
          <LabelText cue={cue} />
        </View>
      )}
    </View>
  );
});

/** Covers the visible part of a block wider than a tile, so that its label stays in view. */
export const LongBlockLabel = memo(function LongBlockLabelView({
  cue,
  viewport,
  top,
  height,
}: LongBlockLabelProps) {
  const {startMs, pxPerMs, width} = viewport;
  const cueStartMs = cue.startMs;
  const cueEndMs = getCueEndMs(cue);
  const boundsStyle = useAnimatedStyle(() => {
    const left = clamp((cueStartMs - startMs.get()) * pxPerMs.get(), 0, width);
    const right = clamp((cueEndMs - startMs.get()) * pxPerMs.get(), 0, width);
    return {width: right - left, transform: [{translateX: left}]};
  });
  return (
    <Animated.View
      testID={`block-${cue.number}`}
      style={[styles.longBlock, {top, height}, boundsStyle]}>
      <View style={styles.inside}>
        <LabelText cue={cue} />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    top: BLOCK_INSET_PX,
    bottom: BLOCK_INSET_PX,
  },
  longBlock: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: BLOCK_INSET_PX,
  },
  inside: {paddingTop: 5, paddingLeft: 7, paddingRight: 2},
  beside: {
    position: 'absolute',
    left: '100%',
    height: '100%',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    pointerEvents: 'none',
  },
});
