import {buildDevice} from '../../support/builders';
import {DEVICES, FAULTS} from '../../support/fakeDevices';
import {matchFailure, startServices} from '../../support/servicesHarness';

const NETWORK_OUTPUTS = [
  {kind: 'dmx', device: DEVICES.artnet, driver: 'udp'},
  {kind: 'osc', device: DEVICES.osc, driver: 'udp'},
  {kind: 'video', device: DEVICES.video, driver: 'udp'},
  {kind: 'bulb', device: DEVICES.bulb, driver: 'http'},
];
const LOCAL_OUTPUTS = [
  {kind: 'midi', device: DEVICES.midi, driver: 'midi'},
  {kind: 'ble', device: DEVICES.ble, driver: 'ble'},
];

function countDriverCalls({udp, http, midi, ble}) {
  return [udp.sentPackets, http.requests, midi.sentMessages, ble.writes].flat()
    .length;
}

describe.each([...NETWORK_OUTPUTS, ...LOCAL_OUTPUTS])(
  'a $kind cue',
  ({kind, device, driver}) => {
    test('reaches the driver before the call returns', async () => {
      const {rig, fireCue} = await startServices([device]);
      const callCount = countDriverCalls(rig);
      fireCue(kind);
      expect(countDriverCalls(rig)).toBe(callCount + 1);
    });

    test('is logged once, with its number, name and lateness', async () => {
      const {fireCue, advanceBy, logEvents} = await startServices([device]);
      fireCue(kind, {}, {dueAtMs: -2.5});
      await advanceBy(5000);
      expect(logEvents).toEqual([
        {
          ok: true,
          message: `1 Cue (2.5 ms late) · ${device.name}: Sent.`,
          deviceId: device.id,
          cueId: '1',
        },
      ]);
    });

    test.each(FAULTS)('fails within 1 s on the fault %j', async fault => {
      const services = await startServices([device]);
      services.rig[driver].setBehavior(fault);
      services.fireCue(kind);
      await services.advanceBy(1000);
      expect(services.logEvents).toMatchObject([{ok: false, cueId: '1'}]);
      expect(services.getStatus()).toBe('offline');
    });

    test.each(FAULTS)('is tried on a device offline after %j', async fault => {
      const services = await startServices([device]);
      services.rig[driver].setBehavior(fault);
      services.fireCue(kind);
      await services.advanceBy(999);
      services.rig[driver].setBehavior({});
      await services.advanceBy(1);
      services.fireCue(kind);
      await services.advanceBy(5000);
      expect(services.logEvents.map(({ok}) => ok)).toEqual([false, true]);
      expect(services.getStatus()).not.toBe('offline');
    });

    test('fails when its device does not exist', async () => {
      const {fireCue, advanceBy, logEvents} = await startServices([]);
      fireCue(kind);
      await advanceBy(0);
      expect(logEvents).toEqual([matchFailure('· No ')]);
    });
  },
);

describe.each(NETWORK_OUTPUTS)('without Wi-Fi, $kind', ({kind, device}) => {
  test('fails at once and sends nothing into mobile data', async () => {
    const {rig, fireCue, advanceBy, logEvents} = await startServices([device]);
    const callCount = countDriverCalls(rig);
    rig.link.setConnected(false);
    fireCue(kind);
    await advanceBy(0);
    expect(logEvents).toEqual([matchFailure('No Wi-Fi')]);
    expect(countDriverCalls(rig)).toBe(callCount);
  });

  test('goes offline and comes back without a cue', async () => {
    const {rig, advanceBy, getStatus} = await startServices([device]);
    const initialStatus = getStatus();
    rig.link.setConnected(false);
    await advanceBy(0);
    expect(getStatus()).toBe('offline');
    await advanceBy(60_000);
    rig.link.setConnected(true);
    await advanceBy(0);
    expect(getStatus()).toBe(initialStatus);
  });
});

test.each(LOCAL_OUTPUTS)(
  '$kind works without Wi-Fi',
  async ({kind, device}) => {
    const {rig, fireCue, advanceBy, logEvents} = await startServices([device]);
    rig.link.setConnected(false);
    fireCue(kind);
    await advanceBy(0);
    expect(logEvents).toMatchObject([{ok: true}]);
  },
);

test('a cue that fails on one of two devices is one red entry', async () => {
  const backup = buildDevice('artnet', {id: 'backup', name: 'Backup', port: 1});
  const services = await startServices([DEVICES.artnet, backup]);
  services.rig.udp.setBehavior({outcome: 'fail'}, backup.port);
  services.fireCue('dmx');
  await services.advanceBy(0);
  expect(services.logEvents).toEqual([
    matchFailure('Art-Net node: Sent. Backup: The network refused'),
  ]);
});

test.each([null, '', 'stage.local'])(
  'nothing is sent to the host %j',
  async host => {
    const services = await startServices([{...DEVICES.osc, host}]);
    services.fireCue('osc');
    await services.advanceBy(0);
    expect(services.logEvents).toEqual([matchFailure('IP address')]);
    expect(services.rig.udp.sentPackets).toEqual([]);
  },
);
