import {NativeModules} from 'react-native';
import {createMidiDriver} from '@/native/midi';

const {LimecueMidi} = NativeModules;

test('sends bytes as a plain array, which a TurboModule requires', async () => {
  await createMidiDriver().sendBytes('port', Uint8Array.of(0x90, 60, 127));
  expect(LimecueMidi.sendBytes.mock.lastCall).toStrictEqual([
    'port',
    [0x90, 60, 127],
  ]);
});

test('starts observing ports once', () => {
  createMidiDriver().subscribeToPortChanges(jest.fn());
  expect(LimecueMidi.startObservingPorts).toHaveBeenCalledTimes(1);
});

test('reports port changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createMidiDriver().subscribeToPortChanges(listener);
  LimecueMidi.onPortsChanged.emit();
  unsubscribe();
  LimecueMidi.onPortsChanged.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});
