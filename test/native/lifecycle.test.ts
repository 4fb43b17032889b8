import {AppState, NativeModules} from 'react-native';
import {createAppLifecycle} from '@/native/lifecycle';

test.each([
  [['background', 'active'], 1],
  [['inactive', 'background', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
])('the states %p report the foreground %i times', (states, expectedCount) => {
  const listener = jest.fn();
  createAppLifecycle().subscribeToForeground(listener);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => onChange(state));
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%p) calls %s', (isEnabled, methodName) => {
  createAppLifecycle().setKeepAwake(isEnabled);
  expect(
    NativeModules.ReactNativeKCKeepAwake[methodName],
  ).toHaveBeenCalledTimes(1);
});
