import {NativeModules, Platform} from 'react-native';
import {KEY_DEFINITIONS} from '@/native/keyCodes';
import {createKeyEventSource} from '@/native/keys';

const {LimecueKeys} = NativeModules;

function createSource(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  return createKeyEventSource();
}

function convertEvent(platformName, nativeEvent) {
  const listener = jest.fn();
  const unsubscribe = createSource(platformName).subscribe(listener);
  LimecueKeys.onKey.emit(nativeEvent);
  unsubscribe();
  return listener.mock.lastCall[0];
}

test.each([
  ['Space', 62, 0x2c],
  ['PageDown', 93, 0x4e],
  ['KeyZ', 54, 0x1d],
  ['Digit0', 7, 0x27],
  ['Digit9', 16, 0x26],
  ['Numpad0', 144, 0x62],
  ['F12', 142, 0x45],
])(
  '%s is Android key code %i and HID usage %i',
  (key, androidKeyCode, hidUsage) => {
    expect(convertEvent('android', {keyCode: androidKeyCode}).key).toBe(key);
    expect(convertEvent('ios', {keyCode: hidUsage}).key).toBe(key);
  },
);

test.each(['android', 'ios'])(
  'every key has its own code on %s',
  platformName => {
    createSource(platformName);
    expect(LimecueKeys.captureKeys.mock.lastCall[0]).toHaveLength(
      KEY_DEFINITIONS.length,
    );
  },
);

test.each([
  ['down', true],
  ['up', false],
])('forwards a key-%s event with its flags', (action, isDown) => {
  const flags = {isRepeat: isDown, isTextInputFocused: true};
  expect(convertEvent('android', {keyCode: 62, isDown, ...flags})).toEqual({
    key: 'Space',
    action,
    ...flags,
  });
});

test('reports a keyboard connection', () => {
  const listener = jest.fn();
  createSource('ios').subscribeToConnections(listener);
  LimecueKeys.onKeyboardConnected.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});
