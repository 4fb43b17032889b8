import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState} from 'react-native';
import type {AppLifecycle} from '@/types';

export function createAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      // iOS is only "inactive" under a prompt or Control Centre, and sockets survive that.
      let wasInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background') {
          wasInBackground = true;
        } else if (state === 'active' && wasInBackground) {
          wasInBackground = false;
          listener();
        }
      });
      return () => subscription.remove();
    },
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
