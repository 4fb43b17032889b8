import {Platform} from 'react-native';
import type {KeyEventSource} from '@/types';
import {KEY_DEFINITIONS} from './keyCodes';
import NativeKeys from './specs/NativeKeys';

export function createKeyEventSource(): KeyEventSource {
  const namesByKeyCode = new Map(
    KEY_DEFINITIONS.map(({name, androidKeyCode, hidUsage}) => [
      Platform.OS === 'android' ? androidKeyCode : hidUsage,
      name,
    ]),
  );
  NativeKeys.captureKeys([...namesByKeyCode.keys()]);

  return {
    subscribe(listener) {
      const subscription = NativeKeys.onKey(
        ({keyCode, isDown, isRepeat, isTextInputFocused}) => {
          const key = namesByKeyCode.get(keyCode);
          if (key) {
            listener({
              key,
              action: isDown ? 'down' : 'up',
              isRepeat,
              isTextInputFocused,
            });
          }
        },
      );
      return () => subscription.remove();
    },
    subscribeToConnections(listener) {
      const subscription = NativeKeys.onKeyboardConnected(listener);
      return () => subscription.remove();
    },
  };
}
