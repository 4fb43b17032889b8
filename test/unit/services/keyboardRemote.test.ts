import times from 'lodash/times';
import {buildDevice} from '../../support/builders';
import {buildBinding} from '../../support/fakeDevices';
import {matchFailure, startServices} from '../../support/servicesHarness';

const PEDAL = buildDevice('remote');
const KEY = 'PageDown';
const CLICK = buildBinding('click', 'go', KEY);
const DOUBLE = buildBinding('double', 'next-item', KEY);
const HOLD = buildBinding('hold', 'stop', KEY);

async function startPedal(...bindings) {
  const services = await startServices([PEDAL], {bindings});
  const {keys} = services.rig;

  /** The durations alternate between key down and key up. */
  async function performGesture(durationsMs) {
    for (const [index, durationMs] of durationsMs.entries()) {
      keys.emitKey(KEY, index % 2 === 0 ? 'down' : 'up');
      await services.advanceBy(durationMs);
    }
  }

  return {...services, keys, performGesture};
}

test('with only click bound, the action fires on the press', async () => {
  const {keys, actions} = await startPedal(CLICK);
  keys.emitKey(KEY, 'down');
  expect(actions).toEqual(['go']);
});

test('without double bound, a click fires on the release', async () => {
  const {keys, actions} = await startPedal(CLICK, HOLD);
  keys.pressKey(KEY);
  expect(actions).toEqual(['go']);
});

test.each([
  [[80, 2000], ['go']],
  [[80, 100, 80, 2000], ['next-item']],
  [[80, 100, 2000, 2000], ['next-item']],
  [[2000, 2000], ['stop']],
  [
    [80, 400, 80, 2000],
    ['go', 'go'],
  ],
])('down and up for %j ms fires %j', async (durationsMs, expectedActions) => {
  const {performGesture, actions} = await startPedal(CLICK, DOUBLE, HOLD);
  await performGesture(durationsMs);
  expect(actions).toEqual(expectedActions);
});

test.each([{isRepeat: true}, {isTextInputFocused: true}])(
  'a key event with %j fires nothing',
  async fields => {
    const {keys, actions} = await startPedal(CLICK);
    keys.pressKey(KEY, fields);
    keys.pressKey('Space', fields);
    expect(actions).toEqual([]);
  },
);

test('a press fires even if the previous release was lost', async () => {
  const {keys, actions} = await startPedal(CLICK);
  times(2, () => keys.emitKey(KEY, 'down'));
  expect(actions).toEqual(['go', 'go']);
});

test('Space is GO with no remote set up', async () => {
  const {rig, actions} = await startServices([]);
  rig.keys.pressKey('Space');
  expect(actions).toEqual(['go']);
});

test('a binding of Space replaces GO', async () => {
  const services = await startPedal(buildBinding('click', 'stop', 'Space'));
  services.keys.pressKey('Space');
  expect(services.actions).toEqual(['stop']);
});

test('an any-button binding does not match a modifier key', async () => {
  const {keys, actions} = await startPedal(buildBinding('click', 'go'));
  keys.pressKey('MetaLeft');
  expect(actions).toEqual([]);
});

test('keys fire nothing once the show is closed', async () => {
  const {keys, setActive, actions} = await startPedal(CLICK);
  setActive(false);
  keys.pressKey('Space');
  expect(actions).toEqual([]);
});

test('old presses on reconnecting give no GO and one log entry', async () => {
  const {keys, actions, logEvents} = await startPedal(CLICK);
  keys.emitConnection();
  times(3, () => keys.pressKey(KEY));
  expect(actions).toEqual([]);
  expect(logEvents).toEqual([matchFailure('Ignored presses')]);
});

test('a press half a second after reconnecting fires', async () => {
  const {keys, advanceBy, actions} = await startPedal(CLICK);
  keys.emitConnection();
  await advanceBy(500);
  keys.pressKey(KEY);
  expect(actions).toEqual(['go']);
});

test('learning recognises a gesture that is not bound yet', async () => {
  const {devices, performGesture, actions} = await startPedal(CLICK);
  const onPress = jest.fn();
  devices.learnRemotePress(PEDAL.id, onPress);
  await performGesture([80, 100, 80, 2000]);
  expect(onPress.mock.calls).toEqual([[{button: KEY, gesture: 'double'}]]);
  expect(actions).toEqual([]);
});
