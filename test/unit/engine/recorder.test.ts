import {MAX_POINTS_PER_CURVE} from '@/config/limits';
import {createCurveRecorder} from '@/engine/recorder';
import {createTakeBuffer} from '@/engine/takeBuffer';
import {encodeOscMessage} from '@/protocols/osc';
import {createScheduler} from '@/utils/scheduler';
import {createFakeTime} from '../../fakes/fakeTime';
import {createFakeUdp} from '../../fakes/fakeUdp';

const PORT = 9000;

function createRecorderHarness() {
  const time = createFakeTime();
  const scheduler = createScheduler(time.clock, time.alarm);
  const udp = createFakeUdp({clock: time.clock, scheduler});
  const states = [];
  const recorder = createCurveRecorder({
    udp,
    scheduler,
    onChange: state => states.push(state),
  });
  return {
    ...recorder,
    udp,
    states,
    /** A plain number in `args` is sent as a float. */
    receiveAt(atMs, address, ...args) {
      const typedArgs = args.map(value =>
        typeof value === 'number' ? {type: 'f', value} : value,
      );
      time.advanceTo(atMs);
      udp.emitPacket(PORT, encodeOscMessage({address, args: typedArgs}));
    },
    readNextState() {
      time.advanceBy(100);
      return states.at(-1);
    },
  };
}

async function armRecorder(addressFilter = null) {
  const recorder = createRecorderHarness();
  await recorder.arm({port: PORT, addressFilter});
  return recorder;
}

function listSamples(curve) {
  return curve.points.map(({tMs, v}) => `${v}@${tMs}`);
}

test('the recorder stays armed until a message carries a value', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(500, '/device', {type: 's', value: 'phone'});
  expect(recorder.readNextState().phase).toBe('armed');
});

test('times count from the first value', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(5000, '/x', 1);
  recorder.receiveAt(5250, '/x', 2);
  expect(listSamples(recorder.finish()[0].curves[0])).toEqual(['1@0', '2@250']);
});

test('the state reports the size of the take', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(1000, '/xy', 1, 2);
  recorder.receiveAt(1400, '/xy', 3, 4);
  expect(recorder.readNextState()).toMatchObject({
    phase: 'recording',
    port: PORT,
    pointCount: 4,
    durationMs: 400,
  });
});

test('each numeric argument becomes a curve that keeps its position', async () => {
  const recorder = await armRecorder();
  const args = [
    {type: 'i', value: 7},
    {type: 's', value: 'left'},
    {type: 'f', value: 0.5},
  ];
  recorder.receiveAt(0, '/pad', ...args);
  expect(recorder.finish()).toMatchObject([
    {address: '/pad', args, curves: [{argIndex: 0}, {argIndex: 2}]},
  ]);
});

test('booleans are recorded as steps', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(0, '/button', {type: 'T', value: true});
  recorder.receiveAt(100, '/button', {type: 'F', value: false});
  expect(recorder.finish()[0].curves[0].points).toMatchObject([
    {v: 1, interp: 'step'},
    {v: 0, interp: 'step'},
  ]);
});

test('a value that is not finite is dropped', async () => {
  const recorder = await armRecorder();
  [1, NaN, Infinity, 2].forEach((value, index) =>
    recorder.receiveAt(index * 10, '/x', value),
  );
  expect(listSamples(recorder.finish()[0].curves[0])).toEqual(['1@0', '2@30']);
});

test('of values with one timestamp, the newest is kept', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(0, '/x', 1);
  recorder.receiveAt(0, '/x', 2);
  expect(listSamples(recorder.finish()[0].curves[0])).toEqual(['2@0']);
});

test('a malformed packet is counted and does not end the take', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(0, '/x', 1);
  recorder.udp.emitPacket(PORT, Uint8Array.of(1, 2, 3));
  recorder.receiveAt(10, '/x', 2);
  expect(recorder.readNextState()).toMatchObject({
    droppedPacketCount: 1,
    pointCount: 2,
  });
});

test('an address outside the filter is heard and not recorded', async () => {
  const recorder = await armRecorder('/x');
  recorder.receiveAt(0, '/battery', 80);
  expect(recorder.readNextState()).toMatchObject({
    phase: 'armed',
    receivedAddresses: [{address: '/battery', lastValues: [80]}],
  });
});

test('a filter set during the take keeps that address, timed from its first value', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(0, '/battery', 80);
  recorder.receiveAt(700, '/x', 1);
  recorder.setAddressFilter('/x');
  expect(
    recorder
      .finish()
      .map(take => [take.address, ...listSamples(take.curves[0])]),
  ).toEqual([['/x', '1@0']]);
});

test('heard addresses and curves are bounded', async () => {
  const recorder = await armRecorder();
  for (let index = 0; index < 500; index++) {
    recorder.receiveAt(index, `/sensor/${index}`, 1);
  }
  expect(recorder.readNextState().receivedAddresses).toHaveLength(64);
  expect(recorder.finish()).toHaveLength(64);
});

test('a stream of packets publishes ten states a second', async () => {
  const recorder = await armRecorder();
  const initialStateCount = recorder.states.length;
  for (let atMs = 0; atMs <= 1000; atMs += 5) {
    recorder.receiveAt(atMs, '/x', atMs);
  }
  expect(recorder.states.length - initialStateCount).toBe(10);
});

test.each(['finish', 'cancel'])('%s stops listening', async method => {
  const recorder = await armRecorder();
  recorder[method]();
  expect(recorder.udp.getOpenSocketCount()).toBe(0);
  expect(recorder.readNextState().phase).toBe('idle');
});

test('cancelling while the port is being bound closes the socket', async () => {
  const recorder = createRecorderHarness();
  const arming = recorder.arm({port: PORT, addressFilter: null});
  recorder.cancel();
  await arming;
  expect(recorder.udp.getOpenSocketCount()).toBe(0);
});

test('a port that is taken is named in the refusal', async () => {
  const recorder = createRecorderHarness();
  recorder.udp.busyPorts.add(PORT);
  expect(await recorder.arm({port: PORT, addressFilter: null})).toEqual({
    ok: false,
    message: expect.stringContaining('port 9000'),
  });
});

test('arming again does not discard a take', async () => {
  const recorder = await armRecorder();
  recorder.receiveAt(0, '/x', 1);
  await recorder.arm({port: PORT + 1, addressFilter: null});
  expect(recorder.finish()).toHaveLength(1);
});

describe('the take buffer', () => {
  test('stops growing at the point limit', () => {
    const buffer = createTakeBuffer();
    for (let atMs = 0; atMs < MAX_POINTS_PER_CURVE + 10; atMs++) {
      buffer.addMessage(
        {address: '/x', args: [{type: 'f', value: 1}]},
        atMs,
        null,
      );
    }
    expect(buffer.getSummary(null)).toMatchObject({
      pointCount: MAX_POINTS_PER_CURVE,
      isFull: true,
    });
  });

  test('converts received types to types that can be sent', () => {
    const buffer = createTakeBuffer();
    const args = [
      {type: 'other', value: null},
      {type: 'd', value: 0.5},
      {type: 'h', value: 2 ** 40},
    ];
    buffer.addMessage({address: '/x', args}, 0, null);
    expect(buffer.getTakes(null)[0].args).toEqual([
      {type: 's', value: ''},
      {type: 'f', value: 0.5},
      {type: 'i', value: 2 ** 31 - 1},
    ]);
  });
});
