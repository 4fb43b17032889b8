import range from 'lodash/range';
import {decodeArtDmx} from '../../../dev/stage/devices/artnetPackets';
import {createFakeRig} from '../../fakes/fakeRig';
import {ART_POLL_REPLY, DEVICES} from '../../support/fakeDevices';
import {
  buildLevels,
  matchFailure,
  startServices,
} from '../../support/servicesHarness';

const NODE = DEVICES.artnet;

function getFrames(packets) {
  return packets.flatMap(({bytes, atMs}) => {
    const frame = decodeArtDmx(Buffer.from(bytes));
    return frame
      ? {universe: frame.universe, level: frame.levels[0], atMs}
      : [];
  });
}

async function repeatFrames(services, {frameCount, universeCount = 1}) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    for (const universe of range(universeCount)) {
      services.outputs.sendDmxFrame(universe, buildLevels(frameIndex), []);
    }
    await services.advanceBy(16);
  }
}

test('16 universes at 60 Hz leave on time when callbacks take 4 ms', async () => {
  const services = await startServices([NODE]);
  services.rig.udp.setBehavior({delayMs: 4});
  await repeatFrames(services, {frameCount: 100, universeCount: 16});
  const punctualFrames = getFrames(services.rig.udp.sentPackets).filter(
    ({level, atMs}) => atMs === level * 16,
  );
  expect(punctualFrames).toHaveLength(1600);
});

test('only the newest queued frame of a universe is sent', async () => {
  const {rig, outputs, advanceBy} = await startServices([NODE]);
  [1, 2, 3].forEach(level => outputs.sendDmxFrame(0, buildLevels(level), []));
  await advanceBy(10);
  expect(getFrames(rig.udp.sentPackets)).toMatchObject([
    {level: 1},
    {level: 3},
  ]);
});

test('a cue whose frame was replaced is still logged', async () => {
  const {fireCue, advanceBy, logEvents} = await startServices([NODE]);
  range(3).forEach(() => fireCue('dmx'));
  await advanceBy(10);
  expect(logEvents.map(({cueId}) => cueId)).toEqual(['1', '2', '3']);
});

test('a queued frame does not change with the caller’s levels', async () => {
  const {rig, outputs, advanceBy} = await startServices([NODE]);
  const levels = buildLevels(7);
  outputs.sendDmxFrame(0, levels, []);
  outputs.sendDmxFrame(0, levels, []);
  levels.fill(0);
  await advanceBy(10);
  expect(getFrames(rig.udp.sentPackets)).toMatchObject([
    {level: 7},
    {level: 7},
  ]);
});

test('a node that lists universes gets no others', async () => {
  const services = await startServices([{...NODE, universes: [2]}]);
  await repeatFrames(services, {frameCount: 1, universeCount: 4});
  expect(getFrames(services.rig.udp.sentPackets)).toMatchObject([
    {universe: 2},
  ]);
});

test.each(['fail', 'silent'])(
  'repeated frames log the outcome "%s" once, and the recovery once',
  async outcome => {
    const services = await startServices([NODE]);
    services.rig.udp.setBehavior({outcome});
    await repeatFrames(services, {frameCount: 400});
    services.rig.udp.setBehavior({});
    await repeatFrames(services, {frameCount: 400});
    expect(services.logEvents).toMatchObject([
      {ok: false, cueId: null},
      {ok: true, cueId: null},
    ]);
  },
);

test('frames that fail after a failed cue add no second entry', async () => {
  const services = await startServices([NODE]);
  services.rig.udp.setBehavior({outcome: 'silent'});
  services.fireCue('dmx');
  await repeatFrames(services, {frameCount: 200});
  expect(services.logEvents).toMatchObject([{ok: false, cueId: '1'}]);
});

test('frames that fail intermittently are logged once', async () => {
  const services = await startServices([NODE]);
  for (const frameIndex of range(200)) {
    services.rig.udp.setBehavior(frameIndex % 2 ? {} : {outcome: 'fail'});
    await repeatFrames(services, {frameCount: 1});
  }
  expect(services.logEvents).toHaveLength(1);
});

test('a queued frame that Panic drops is not logged as a failure', async () => {
  const {outputs, advanceBy, logEvents} = await startServices([NODE]);
  [1, 2].forEach(level => outputs.sendDmxFrame(0, buildLevels(level), []));
  outputs.panic();
  await advanceBy(10);
  expect(logEvents).toEqual([]);
});

test('a node that never answers stays unknown', async () => {
  const services = await startServices([NODE], {rig: createFakeRig()});
  await services.advanceBy(60_000);
  expect(services.getStatus()).toBe('unknown');
});

test('a node goes offline after missing three polls', async () => {
  const {rig, advanceBy, getStatus} = await startServices([NODE]);
  rig.udp.setPeer(NODE.port, null);
  await advanceBy(11_999);
  expect(getStatus()).toBe('online');
  await advanceBy(1);
  expect(getStatus()).toBe('offline');
});

test.each([
  [NODE.host, 'online'],
  ['127.0.0.9', 'unknown'],
])('a broadcast reply from %s leaves the node %s', async (host, status) => {
  const {rig, getStatus} = await startServices([NODE], {rig: createFakeRig()});
  rig.udp.emitPacket(6454, ART_POLL_REPLY, {host, port: 6454});
  expect(getStatus()).toBe(status);
});

test('DMX is sent when another app holds port 6454', async () => {
  const rig = createFakeRig();
  rig.udp.busyPorts.add(6454);
  const {fireCue, advanceBy} = await startServices([NODE], {rig});
  fireCue('dmx');
  await advanceBy(0);
  expect(getFrames(rig.udp.deliveredPackets)).toMatchObject([{level: 255}]);
});

test.each([
  [ART_POLL_REPLY, {ok: true, message: 'The node “Truss” answered.'}],
  [null, matchFailure('No node answered')],
])('Test says what it found (%#)', async (reply, expectedResult) => {
  const {rig, devices, advanceBy} = await startServices([NODE]);
  rig.udp.setPeer(NODE.port, () => reply);
  const result = devices.testDevice(NODE.id);
  await advanceBy(1000);
  expect(await result).toEqual(expectedResult);
});

test('Test asks the engine to start DMX output', async () => {
  const {devices, onArtnetTest} = await startServices([NODE]);
  devices.testDevice(NODE.id);
  expect(onArtnetTest).toHaveBeenCalledTimes(1);
});
