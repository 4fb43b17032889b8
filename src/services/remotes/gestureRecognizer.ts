import type {CancelTimer, RemoteGesture, RemotePress, Scheduler} from '@/types';

const DOUBLE_CLICK_INTERVAL_MS = 300;
const HOLD_DURATION_MS = 600;

interface GestureRecognizerOptions {
  scheduler: Scheduler;
  isGestureUsed(press: RemotePress): boolean;
  onPress(press: RemotePress): void;
}

interface UndecidedPress {
  isDown: boolean;
  cancelTimer?: CancelTimer;
}

/** Turns key transitions into gestures, waiting only for gestures that are in use. */
export function createGestureRecognizer({
  scheduler,
  isGestureUsed,
  onPress,
}: GestureRecognizerOptions) {
  const pressByButton = new Map<string, UndecidedPress>();

  function discardPress(button: string): void {
    pressByButton.get(button)?.cancelTimer?.();
    pressByButton.delete(button);
  }

  function emitGesture(button: string, gesture: RemoteGesture): void {
    discardPress(button);
    onPress({button, gesture});
  }

  function handleDown(button: string): void {
    const isSecondPress = pressByButton.get(button)?.isDown === false;
    discardPress(button);
    if (isSecondPress) {
      emitGesture(button, 'double');
    } else if (isGestureUsed({button, gesture: 'hold'})) {
      const cancelTimer = scheduler.scheduleAfter(HOLD_DURATION_MS, () =>
        emitGesture(button, 'hold'),
      );
      pressByButton.set(button, {isDown: true, cancelTimer});
    } else if (isGestureUsed({button, gesture: 'double'})) {
      pressByButton.set(button, {isDown: true});
    } else {
      emitGesture(button, 'click');
    }
  }

  function handleUp(button: string): void {
    if (!pressByButton.get(button)?.isDown) {
      return;
    }
    discardPress(button);
    if (isGestureUsed({button, gesture: 'double'})) {
      const cancelTimer = scheduler.scheduleAfter(
        DOUBLE_CLICK_INTERVAL_MS,
        () => emitGesture(button, 'click'),
      );
      pressByButton.set(button, {isDown: false, cancelTimer});
    } else {
      emitGesture(button, 'click');
    }
  }

  function discardAllPresses(): void {
    [...pressByButton.keys()].forEach(discardPress);
  }

  return {handleDown, handleUp, discardAllPresses};
}
