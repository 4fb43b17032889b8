import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {finishTyping} from '@/hooks/useDraftText';
import {useStableCallback} from '@/hooks/useStableCallback';
import type {CanvasPoint} from '@/types/timeline';
import {useCanvasDrag, type CanvasDragOptions} from './useCanvasDrag';
import {usePinchGesture} from './usePinchGesture';

/** When a one-finger pan drags what is under it. Otherwise it scrolls. */
export type DragPolicy = 'never' | 'after-hold' | 'horizontal' | 'always';

interface CanvasGestureOptions extends CanvasDragOptions {
  onTouchDown(point: CanvasPoint): DragPolicy;
  onTap(point: CanvasPoint): void;
}

const PAN_ACTIVATION_PX = 8;
const HOLD_DURATION_MS = 250;

/** Settles what a touch on a time canvas means: tap, drag, scroll or pinch. */
export function useCanvasGestures(options: CanvasGestureOptions) {
  const {viewport, canScrollVertically} = options;
  const {touch, drag, notifyStart, notifyEnd} = useCanvasDrag(options);
  const pinchGesture = usePinchGesture(viewport);
  const origin = useSharedValue({x: 0, y: 0, touchId: 0});
  // Hit testing runs on the JavaScript thread. Until it answers, a pan scrolls.
  const answer = useSharedValue({policy: 'never' as DragPolicy, touchId: 0});

  const resolvePolicy = useStableCallback(
    (point: CanvasPoint, touchId: number) => {
      finishTyping();
      answer.set({policy: options.onTouchDown(point), touchId});
    },
  );
  const notifyTap = useStableCallback(options.onTap);

  const gesture = useMemo(() => {
    const {startMs, pxPerMs, scrollY, isTouched, maxScrollY} = viewport;
    const {scrollBy, getStartRange, notifySettled} = viewport;

    function toPoint(x: number, y: number): CanvasPoint {
      'worklet';
      const timeMs = startMs.get() + x / pxPerMs.get();
      return {timeMs, y: scrollY.get() + y, pxPerMs: pxPerMs.get()};
    }

    function getPolicy(): DragPolicy {
      'worklet';
      const {policy, touchId} = answer.get();
      return touchId === origin.get().touchId ? policy : 'never';
    }

    function startDrag(): void {
      'worklet';
      const {x, y} = origin.get();
      if (!touch.get()) {
        touch.set({origin: toPoint(x, y), startX: x, startY: y, x, y});
        scheduleOnRN(notifyStart);
      }
    }

    function endDrag(releasePoint: CanvasPoint | null): void {
      'worklet';
      const start = touch.get()?.origin;
      if (start) {
        touch.set(null);
        scheduleOnRN(
          notifyEnd,
          releasePoint && {
            ...releasePoint,
            deltaMs: releasePoint.timeMs - start.timeMs,
            deltaY: releasePoint.y - start.y,
          },
        );
      }
    }

    function startMomentum(velocityX: number, velocityY: number): void {
      'worklet';
      const scale = pxPerMs.get();
      // withDecay stops below a fixed velocity, so its units must stay near pixels.
      const config = {velocity: -velocityX, velocityFactor: 1 / scale};
      startMs.set(
        withDecay({...config, clamp: getStartRange(scale)}, () =>
          scheduleOnRN(notifySettled),
        ),
      );
      if (canScrollVertically && maxScrollY > 0) {
        scrollY.set(withDecay({velocity: -velocityY, clamp: [0, maxScrollY]}));
      }
    }

    const panGesture = Gesture.Pan()
      .minDistance(PAN_ACTIVATION_PX)
      .averageTouches(true)
      .onBegin(({x, y}) => {
        cancelAnimation(startMs);
        cancelAnimation(scrollY);
        isTouched.set(true);
        origin.set({x, y, touchId: origin.get().touchId + 1});
        scheduleOnRN(resolvePolicy, toPoint(x, y), origin.get().touchId);
      })
      .onStart(({x, y, numberOfPointers}) => {
        const start = origin.get();
        const isHorizontal = Math.abs(x - start.x) > Math.abs(y - start.y);
        const policy = getPolicy();
        const isDrag =
          policy === 'always' || (policy === 'horizontal' && isHorizontal);
        if (isDrag && numberOfPointers === 1) {
          startDrag();
        }
        // A hold that completes later must not turn this scroll into a drag.
        origin.set({...start, touchId: start.touchId + 1});
      })
      .onChange(({x, y, changeX, changeY, numberOfPointers}) => {
        const current = touch.get();
        if (current && numberOfPointers === 1) {
          touch.set({...current, x, y});
        } else {
          // A second finger turns a drag into a pinch.
          endDrag(null);
          scrollBy(-changeX, canScrollVertically ? -changeY : 0);
        }
      })
      .onEnd(({x, y, velocityX, velocityY}, isSuccessful) => {
        if (touch.get()) {
          endDrag(isSuccessful ? toPoint(x, y) : null);
        } else {
          startMomentum(velocityX, velocityY);
        }
      })
      .onFinalize(() => {
        endDrag(null);
        isTouched.set(false);
      });

    const holdGesture = Gesture.LongPress()
      .minDuration(HOLD_DURATION_MS)
      .maxDistance(PAN_ACTIVATION_PX)
      .onStart(() => getPolicy() !== 'never' && startDrag());

    const tapGesture = Gesture.Tap()
      .maxDistance(PAN_ACTIVATION_PX)
      .onStart(({x, y}) => scheduleOnRN(notifyTap, toPoint(x, y)));

    return Gesture.Simultaneous(
      panGesture,
      pinchGesture,
      holdGesture,
      tapGesture,
    );
  }, [
    answer,
    canScrollVertically,
    notifyEnd,
    notifyStart,
    notifyTap,
    origin,
    pinchGesture,
    resolvePolicy,
    touch,
    viewport,
  ]);

  return {gesture, drag};
}
