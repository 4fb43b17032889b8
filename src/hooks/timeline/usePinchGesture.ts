import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {TimeViewport} from './useTimeViewport';

export function usePinchGesture(viewport: TimeViewport) {
  const {isPinching, zoomAround, notifySettled} = viewport;
  return useMemo(
    () =>
      Gesture.Pinch()
        .onStart(() => isPinching.set(true))
        .onChange(event => zoomAround(event.focalX, event.scaleChange))
        .onEnd(() => {
          isPinching.set(false);
          scheduleOnRN(notifySettled);
        }),
    [isPinching, notifySettled, zoomAround],
  );
}
