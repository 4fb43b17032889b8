import type {PoolContext} from '@/services/sessionPool';
import type {Id, KeyEvent, RemoteGesture, Unsubscribe} from '@/types';
import {createGestureRecognizer} from './gestureRecognizer';
import type {PressDispatcher} from './pressDispatcher';
import {createStalePressFilter} from './stalePressFilter';

const GESTURES: readonly RemoteGesture[] = ['click', 'double', 'hold'];
// These begin system shortcuts, so an any-button binding must not match them.
const MODIFIER_KEY_PATTERN = /^(Shift|Control|Alt|Meta)/;

interface KeyboardInputOptions extends PoolContext {
  dispatcher: PressDispatcher;
  getKeyboardDeviceIds(): Id[];
}

/** Listens to keyboards, and to pedals and clickers that act as one. */
export function listenToKeyboards({
  rig,
  scheduler,
  connection,
  log,
  dispatcher,
  getKeyboardDeviceIds,
}: KeyboardInputOptions): Unsubscribe {
  const staleFilter = createStalePressFilter({
    clock: rig.clock,
    logResult: result => log.logDeviceResult(null, result),
  });
  const recognizer = createGestureRecognizer({
    scheduler,
    isGestureUsed: press =>
      dispatcher.isLearning() ||
      dispatcher.hasAction(getKeyboardDeviceIds(), press),
    onPress(press) {
      const deviceId = dispatcher.dispatchPress(getKeyboardDeviceIds(), press);
      if (deviceId) {
        connection.setHealth(deviceId, {status: 'online', message: ''});
      }
    },
  });
  let connectedAtMs = -Infinity;

  function acceptKeyDown(button: string): boolean {
    if (dispatcher.isLearning()) {
      return true;
    }
    const deviceIds = getKeyboardDeviceIds();
    const isBound = GESTURES.some(gesture =>
      dispatcher.hasAction(deviceIds, {button, gesture}),
    );
    return isBound && staleFilter.acceptPress(connectedAtMs);
  }

  function handleKeyEvent(event: KeyEvent): void {
    if (event.isRepeat || MODIFIER_KEY_PATTERN.test(event.key)) {
      return;
    }
    if (event.isTextInputFocused) {
      recognizer.discardAllPresses();
    } else if (event.action === 'up') {
      recognizer.handleUp(event.key);
    } else if (acceptKeyDown(event.key)) {
      recognizer.handleDown(event.key);
    }
  }

  const stopKeyEvents = rig.keys.subscribe(handleKeyEvent);
  const stopConnectionEvents = rig.keys.subscribeToConnections(() => {
    connectedAtMs = rig.clock.now();
    recognizer.discardAllPresses();
  });
  return () => {
    stopKeyEvents();
    stopConnectionEvents();
    recognizer.discardAllPresses();
  };
}
