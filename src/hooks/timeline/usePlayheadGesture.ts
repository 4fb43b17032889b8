import {useDerivedValue, useAnimatedReaction} from 'react-native-reanimated';
import {useAnchoredTime} from '@/hooks/useAnchoredTime';
import {useApp, useTransport} from '@/hooks/useApp';
import {isTransportActive} from '@/store/playbackStore';
import type {CanvasPoint} from '@/types/timeline';
import {useCanvasGestures} from './useCanvasGestures';
import type {TimeViewport} from './useTimeViewport';

/** The view pages forward when the playhead passes this fraction of its width. */
const FOLLOW_THRESHOLD = 0.95;

/** Seeks by a tap or drag on the ruler, and keeps a visible playhead in view. */
export function usePlayheadGesture(viewport: TimeViewport) {
  const playbackStore = useApp().stores.playback;
  const transportMs = useAnchoredTime(
    useTransport(transport => transport.playhead),
  );

  function seekTo({timeMs}: CanvasPoint): void {
    const positionMs = Math.max(0, Math.round(timeMs));
    playbackStore.getState().dispatch({type: 'seek', positionMs});
  }

  const {gesture, drag} = useCanvasGestures({
    viewport,
    canScrollVertically: false,
    onTouchDown: () => 'always',
    onTap: seekTo,
    onDragMove(point) {
      // A seek is silent only while stopped, so a run seeks once, on release.
      if (!isTransportActive(playbackStore.getState().transport)) {
        seekTo(point);
      }
    },
    onDragEnd: point => point && seekTo(point),
  });

  const {getX, revealTime, isTouched, width} = viewport;
  useAnimatedReaction(
    () => transportMs.get(),
    (timeMs, previousMs) => {
      if (previousMs === null || timeMs === previousMs || isTouched.get()) {
        return;
      }
      const wasInView = getX(previousMs) >= 0 && getX(previousMs) <= width;
      const x = getX(timeMs);
      if (wasInView && (x < 0 || x > width * FOLLOW_THRESHOLD)) {
        revealTime(timeMs);
      }
    },
  );

  const playheadMs = useDerivedValue(() =>
    Math.max(0, drag.get()?.timeMs ?? transportMs.get()),
  );
  return {gesture, playheadMs};
}
