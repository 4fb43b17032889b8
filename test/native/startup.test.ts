import {fireEvent, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';

const IPAD_METRICS = {
  frame: {x: 0, y: 0, width: 1366, height: 1024},
  insets: {top: 24, right: 0, bottom: 20, left: 0},
};

// React Native loads its components lazily, so a cold run compiles them during the test.
jest.setTimeout(120000);
jest.useFakeTimers();
jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [registeredName, getRootComponent] =
  AppRegistry.registerComponent.mock.lastCall;

test('index.js starts on the empty library', async () => {
  render(createElement(getRootComponent()), {
    unstable_validateStringsRenderedWithinText: true,
  });
  // The native provider reports the insets before the app draws.
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: IPAD_METRICS,
  });

  expect(registeredName).toBe(appName);
  expect(await screen.findByText('No shows yet')).toBeOnTheScreen();
});

test('index.js installs a TextDecoder that decodes a subarray', () => {
  const bytes = Uint8Array.from(Buffer.from('[Café 🎭]')).subarray(1, -1);
  expect(new TextDecoder().decode(bytes)).toBe('Café 🎭');
});
