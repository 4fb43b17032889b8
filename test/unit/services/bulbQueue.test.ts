import range from 'lodash/range';
import {DEVICES} from '../../support/fakeDevices';
import {startServices} from '../../support/servicesHarness';

async function startBridge() {
  const services = await startServices([DEVICES.bulb]);
  const getCommands = () =>
    services.rig.http.requests
      .filter(({method}) => method === 'PUT')
      .map(request => ({...request, ...JSON.parse(request.body)}));
  return {...services, getCommands};
}

test('a look of 25 bulbs is sent whole, at ten commands a second', async () => {
  const {fireCue, advanceBy, getCommands, getFailures} = await startBridge();
  range(25).forEach(index => fireCue('bulb', {lightId: `${index}`}));
  await advanceBy(3000);
  expect(getCommands().map(({atMs}) => atMs)).toEqual(range(0, 2500, 100));
  expect(getFailures()).toEqual([]);
});

test('the newest queued command for a bulb wins', async () => {
  const {fireCue, advanceBy, getCommands} = await startBridge();
  [10, 20, 30].forEach(bri => fireCue('bulb', {bri}));
  await advanceBy(1000);
  expect(getCommands()).toMatchObject([{bri: 10}, {bri: 30}]);
});

test('a slow reply holds back only its own bulb', async () => {
  const {rig, fireCue, advanceBy, getCommands} = await startBridge();
  rig.http.setBehavior({delayMs: 500});
  fireCue('bulb', {lightId: '1', bri: 10});
  fireCue('bulb', {lightId: '1', bri: 20});
  fireCue('bulb', {lightId: '2', bri: 30});
  await advanceBy(1000);
  expect(getCommands()).toMatchObject([
    {bri: 10, atMs: 0},
    {bri: 30, atMs: 100},
    {bri: 20, atMs: 500},
  ]);
});

test('time in the queue is logged as lateness', async () => {
  const {fireCue, advanceBy, logEvents} = await startBridge();
  ['1', '2'].forEach(lightId => fireCue('bulb', {lightId}));
  await advanceBy(1000);
  expect(logEvents[1].message).toContain('100.0 ms late');
});

test('a request that takes 1 s is aborted', async () => {
  const {rig, fireCue, advanceBy, getCommands} = await startBridge();
  rig.http.setBehavior({outcome: 'silent'});
  fireCue('bulb');
  await advanceBy(1000);
  expect(getCommands()).toMatchObject([{isAborted: true}]);
});

test('Panic drops queued commands', async () => {
  const {outputs, fireCue, advanceBy, getCommands} = await startBridge();
  ['1', '2'].forEach(lightId => fireCue('bulb', {lightId}));
  outputs.panic();
  await advanceBy(1000);
  expect(getCommands()).toHaveLength(1);
});

test.each(['', '..', '1/../../config'])(
  'no request is made for the light id %j',
  async lightId => {
    const {fireCue, advanceBy, getCommands} = await startBridge();
    fireCue('bulb', {lightId});
    await advanceBy(1000);
    expect(getCommands()).toEqual([]);
  },
);

test('an unreachable bridge comes back online without a cue', async () => {
  const {rig, advanceBy, getStatus} = await startBridge();
  rig.http.setBehavior({outcome: 'fail'});
  await advanceBy(5000);
  expect(getStatus()).toBe('offline');
  rig.http.setBehavior({});
  await advanceBy(5000);
  expect(getStatus()).toBe('online');
});
