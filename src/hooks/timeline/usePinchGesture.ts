import {useMemo} from 'react';
import {Gesture, type GestureTouchEvent} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {TimeViewport} from './useTimeViewport';

export function usePinchGesture(viewport: TimeViewport) {
  const {isPinching, zoomAround, notifySettled} = viewport;
  // The event's own focalX is not relative to the view on every platform.
  const focalX = useSharedValue(0);

  return useMemo(() => {
    function updateFocalX({allTouches}: GestureTouchEvent): void {
      'worklet';
      if (allTouches.length >= 2) {
        focalX.set((allTouches[0].x + allTouches[1].x) / 2);
      }
    }

    return Gesture.Pinch()
      .onTouchesDown(updateFocalX)
      .onTouchesMove(updateFocalX)
      .onStart(() => isPinching.set(true))
      .onChange(event => zoomAround(focalX.get(), event.scaleChange))
      .onEnd(() => {
        isPinching.set(false);
        scheduleOnRN(notifySettled);
      });
  }, [focalX, isPinching, notifySettled, zoomAround]);
}
