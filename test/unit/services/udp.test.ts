import fc from 'fast-check';
import range from 'lodash/range';
import {decodeOscPacket} from '@/protocols/osc';
import {DEVICES} from '../../support/fakeDevices';
import {
  createRigWithDevices,
  matchFailure,
  startServices,
} from '../../support/servicesHarness';

function getAddresses(packets) {
  return packets.map(({bytes}) => decodeOscPacket(bytes)[0].address);
}

function buildSample(address) {
  return {targetId: DEVICES.osc.id, address, args: []};
}

test('cues keep their order when concurrent sends would not', async () => {
  const delayLists = fc.array(fc.integer({min: 0, max: 2}), {minLength: 2});
  await fc.assert(
    fc.asyncProperty(delayLists, async delaysMs => {
      const {rig, fireCue, advanceBy} = await startServices([DEVICES.osc]);
      const remainingDelaysMs = [...delaysMs];
      rig.udp.setBehavior({delayMs: () => remainingDelaysMs.shift()});
      const addresses = delaysMs.map((_, index) => `/${index}`);
      addresses.forEach(address => fireCue('osc', {address}));
      await advanceBy(100);
      expect(getAddresses(rig.udp.deliveredPackets)).toEqual(addresses);
    }),
    {numRuns: 50},
  );
});

test('a slow callback delays the next cue by 2 ms at most', async () => {
  const {rig, fireCue, advanceBy} = await startServices([DEVICES.osc]);
  rig.udp.setBehavior({delayMs: 500});
  range(3).forEach(() => fireCue('osc'));
  await advanceBy(20);
  expect(rig.udp.sentPackets.map(({atMs}) => atMs)).toEqual([0, 2, 4]);
});

test('time in the queue does not count towards the timeout', async () => {
  const services = await startServices([DEVICES.osc]);
  services.rig.udp.setBehavior({delayMs: 3});
  range(500).forEach(() => services.fireCue('osc'));
  await services.advanceBy(2000);
  expect(services.logEvents.filter(({ok}) => ok)).toHaveLength(500);
});

test('samples of several curves do not wait for each other', async () => {
  const {rig, outputs} = await startServices([DEVICES.osc]);
  range(20).forEach(() => outputs.sendOscSample(buildSample('/fader'), []));
  expect(rig.udp.sentPackets).toHaveLength(20);
});

test('a sample does not overtake a queued cue', async () => {
  const {rig, outputs, fireCue, advanceBy} = await startServices([DEVICES.osc]);
  outputs.sendOscSample(buildSample('/a'), []);
  fireCue('osc', {address: '/b'});
  outputs.sendOscSample(buildSample('/c'), []);
  await advanceBy(0);
  expect(getAddresses(rig.udp.deliveredPackets)).toEqual(['/a', '/b', '/c']);
});

test('Panic drops queued cues', async () => {
  const services = await startServices([DEVICES.osc]);
  services.fireCue('osc', {address: '/sent'});
  services.fireCue('osc', {address: '/queued'});
  services.outputs.panic();
  await services.advanceBy(100);
  expect(getAddresses(services.rig.udp.sentPackets)).toEqual(['/sent']);
  expect(services.getFailures()).toEqual([matchFailure('Cancelled by Panic')]);
});

test('a dead socket does not affect another device', async () => {
  const services = await startServices([DEVICES.osc, DEVICES.artnet]);
  services.rig.udp.setBehavior({outcome: 'silent'}, DEVICES.osc.port);
  services.fireCue('osc');
  services.fireCue('dmx');
  await services.advanceBy(0);
  expect(services.logEvents).toMatchObject([{ok: true, cueId: '2'}]);
});

test('sockets are rebuilt on foreground', async () => {
  const services = await startServices([DEVICES.osc]);
  services.rig.udp.invalidateSockets();
  services.rig.lifecycle.emitForeground();
  services.fireCue('osc');
  await services.advanceBy(0);
  expect(services.rig.udp.deliveredPackets).toHaveLength(1);
});

test('a cue in flight survives a rebuild', async () => {
  const services = await startServices([DEVICES.osc]);
  services.rig.udp.setBehavior({delayMs: 3});
  services.fireCue('osc');
  services.rig.lifecycle.emitForeground();
  await services.advanceBy(10);
  expect(services.logEvents).toMatchObject([{ok: true}]);
});

test('a cue reopens the socket without waiting for the back-off', async () => {
  const rig = createRigWithDevices();
  rig.udp.busyPorts.add(0);
  const {fireCue, advanceBy} = await startServices([DEVICES.osc], {rig});
  await advanceBy(10_100);
  rig.udp.busyPorts.clear();
  fireCue('osc');
  await advanceBy(0);
  expect(rig.udp.deliveredPackets).toMatchObject([{atMs: 10_100}]);
});

test('a blocked JavaScript thread is not taken for a dead socket', async () => {
  const services = await startServices([DEVICES.osc]);
  // The callback is ready long before the stall ends, but runs after the alarm.
  services.rig.udp.setBehavior({delayMs: 3001});
  services.fireCue('osc');
  services.rig.time.stallFor(3000);
  await services.advanceBy(100);
  expect(services.logEvents).toMatchObject([{ok: true}]);
});

describe('local network permission', () => {
  async function startWithSilentPort(port) {
    const services = await startServices([DEVICES.osc, DEVICES.artnet]);
    services.rig.udp.setBehavior({outcome: 'silent'}, port);
    services.fireCue('osc');
    await services.advanceBy(5000);
    return services;
  }

  test('is reported as denied when every device is silent', async () => {
    const {connectionStates} = await startWithSilentPort('any');
    expect(connectionStates.at(-1).isLocalNetworkDenied).toBe(true);
  });

  test('is not reported as denied while one device works', async () => {
    const {connectionStates} = await startWithSilentPort(DEVICES.osc.port);
    expect(connectionStates.at(-1).isLocalNetworkDenied).toBe(false);
  });

  test('is reported as granted again once a send succeeds', async () => {
    const {rig, advanceBy, connectionStates} = await startWithSilentPort('any');
    rig.udp.setBehavior({});
    await advanceBy(5000);
    expect(connectionStates.at(-1).isLocalNetworkDenied).toBe(false);
  });
});
