import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {MAX_SEQUENCE_DURATION_MS} from '@/config/limits';
import type {TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';
import {useApp} from './useApp';

/** Runs `anchor` on the UI thread, so that a running time needs no React render. */
export function useAnchoredTime(anchor: TimeAnchor): SharedValue<number> {
  const {clock} = useApp();
  const timeMs = useSharedValue(readAnchor(anchor, clock.now()));

  useEffect(() => {
    const currentMs = readAnchor(anchor, clock.now());
    timeMs.set(currentMs);
    if (anchor.rate !== 0) {
      timeMs.set(
        withTiming(currentMs + anchor.rate * MAX_SEQUENCE_DURATION_MS, {
          duration: MAX_SEQUENCE_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
    return () => cancelAnimation(timeMs);
  }, [anchor, clock, timeMs]);

  return timeMs;
}
