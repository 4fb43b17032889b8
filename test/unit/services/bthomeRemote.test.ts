import {buildDevice} from '../../support/builders';
import {buildBinding} from '../../support/fakeDevices';
import {matchFailure, startServices} from '../../support/servicesHarness';

const BUTTON = buildDevice('remote', {bleId: 'button'});
const BINDINGS = [
  buildBinding('click', 'go'),
  buildBinding('double', 'next-item'),
  buildBinding('hold', 'stop'),
  buildBinding('click', 'prev-item', '2'),
];
const CLICKS = ['44 00 21 3a 01', '44 00 22 3a 01', '44 00 23 3a 01'];

async function startButton() {
  const services = await startServices([BUTTON], {bindings: BINDINGS});
  await services.advanceBy(1000);
  const emitPackets = (...packets) =>
    packets.forEach(hex => services.rig.ble.emitBthomePacket('button', hex));
  return {...services, emitPackets};
}

test.each([
  ['44 00 21 01 5e 3a 01', ['go']],
  ['44 00 21 01 5e 3a 02', ['next-item']],
  ['44 00 21 01 5e 3a 04', ['stop']],
  ['44 00 21 3a 00 3a 01', ['prev-item']],
  ['44 00 22 01 5e 3a 00', []],
  ['44 3a 01', ['go']],
])('%s, heard three times, fires %j', async (hex, expectedActions) => {
  const {emitPackets, actions} = await startButton();
  emitPackets(hex, hex, hex);
  expect(actions).toEqual(expectedActions);
});

test('each new packet id is a new press', async () => {
  const {emitPackets, actions} = await startButton();
  emitPackets(...CLICKS);
  expect(actions).toEqual(['go', 'go', 'go']);
});

test('somebody else’s button fires nothing', async () => {
  const {rig, actions} = await startButton();
  rig.ble.emitBthomePacket('other-button', CLICKS[0]);
  expect(actions).toEqual([]);
});

test('old presses after Bluetooth returns give no GO and one log entry', async () => {
  const {rig, emitPackets, advanceBy, actions, logEvents} = await startButton();
  rig.ble.failScan();
  await advanceBy(7100);
  emitPackets(...CLICKS);
  expect(actions).toEqual([]);
  expect(logEvents).toEqual([matchFailure('Ignored presses')]);
});

test('a press made in the background does not fire on return', async () => {
  const {rig, emitPackets, advanceBy, actions} = await startButton();
  rig.lifecycle.emitForeground();
  emitPackets(CLICKS[0]);
  await advanceBy(1000);
  emitPackets(CLICKS[0]);
  expect(actions).toEqual([]);
});

test('a press just after a routine scan restart fires', async () => {
  const {rig, emitPackets, actions} = await startButton();
  await rig.time.advanceToAsync(240_010);
  emitPackets(CLICKS[0]);
  expect(actions).toEqual(['go']);
});

test('a press is learned instead of fired, until learning ends', async () => {
  const {devices, emitPackets, actions} = await startButton();
  const onPress = jest.fn();
  const stopLearning = devices.learnRemotePress(BUTTON.id, onPress);
  emitPackets('44 00 01 3a 04');
  stopLearning();
  emitPackets('44 00 01 3a 04', CLICKS[0]);
  expect(onPress.mock.calls).toEqual([[{button: '1', gesture: 'hold'}]]);
  expect(actions).toEqual(['go']);
});

test('Test reports a press without firing it', async () => {
  const {devices, emitPackets, actions} = await startButton();
  const result = devices.testDevice(BUTTON.id);
  emitPackets(CLICKS[0], CLICKS[0]);
  expect(await result).toEqual({ok: true, message: 'Heard button 1.'});
  expect(actions).toEqual([]);
});

test('an encrypted button shows an error', async () => {
  const {emitPackets, getStatus} = await startButton();
  emitPackets('45 a4 72 66');
  expect(getStatus()).toBe('error');
});
