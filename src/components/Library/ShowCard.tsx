import {format} from 'date-fns/format';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppButton} from '@/components/AppButton';
import {AppIcon} from '@/components/AppIcon';
import {ListCard} from '@/components/ListCard';
import {useLibraryActions} from '@/hooks/useLibraryActions';
import {useStableCallback} from '@/hooks/useStableCallback';
import {animation, colors, radii, spacing} from '@/theme';
import type {ShowSummary} from '@/types';
import {formatQuantity} from '@/utils/quantityText';

const SWIPE_ACTIVATION_PX = 16;
const SWIPE_DELETE_PX = 96;

function describeShow(show: ShowSummary): string {
  return [
    `Modified ${format(show.updatedAt, 'd MMM yyyy, HH:mm')}`,
    formatQuantity(show.sequenceCount, 'sequence'),
    formatQuantity(show.cueCount, 'cue'),
  ].join(' · ');
}

export function ShowCard({show}: {show: ShowSummary}) {
  const actions = useLibraryActions();
  const translateX = useSharedValue(0);
  const confirmDelete = useStableCallback(() => actions.confirmDelete(show));

  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SWIPE_ACTIVATION_PX)
        .failOffsetY([-SWIPE_ACTIVATION_PX, SWIPE_ACTIVATION_PX])
        .onUpdate(event => translateX.set(Math.min(0, event.translationX)))
        .onEnd((event, isSuccessful) => {
          translateX.set(withSpring(0, animation.rowSpring));
          if (isSuccessful && event.translationX < -SWIPE_DELETE_PX) {
            scheduleOnRN(confirmDelete);
          }
        }),
    [confirmDelete, translateX],
  );
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: Math.min(0, translateX.get())}],
  }));

  return (
    <View>
      <View style={styles.deleteHint}>
        <AppIcon name="trash-2" size={24} tone="failed" />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={swipeStyle}>
          <ListCard
            accessibleName={`Open ${show.name}`}
            icon="layers"
            title={show.name}
            detail={describeShow(show)}
            onPress={() => actions.openShow(show)}
            onLongPress={() => actions.openShowMenu(show)}>
            <AppButton
              label={`Options for ${show.name}`}
              icon="more-horizontal"
              isIconOnly
              onPress={() => actions.openShowMenu(show)}
            />
          </ListCard>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  deleteHint: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    left: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: colors.failedFill,
  },
});
