import {decodeVideoMessage} from '@/protocols/video';
import {buildDevice} from '../../support/builders';
import {
  DEVICES,
  FAULTS,
  OUTPUT_CUE_KINDS,
  setAllBehaviors,
} from '../../support/fakeDevices';
import {startServices} from '../../support/servicesHarness';

const ALL_DEVICES = [
  ...Object.values(DEVICES),
  buildDevice('remote', {bleId: 'button'}),
];
const NO_RESOURCES = {
  socketCount: 0,
  connectionCount: 0,
  isScanning: false,
  isAlarmSet: false,
};

function getResources({udp, ble, alarm}) {
  return {
    socketCount: udp.getOpenSocketCount(),
    connectionCount: ble.getConnectionCount(),
    isScanning: ble.isScanning(),
    isAlarmSet: alarm.isSet(),
  };
}

test('nothing is opened or requested while no show is open', async () => {
  const {rig, devices, advanceBy} = await startServices(ALL_DEVICES, {
    isActive: false,
  });
  devices.recheckPermissions();
  await advanceBy(10_000);
  expect(getResources(rig)).toEqual(NO_RESOURCES);
  expect(rig.http.requests).toEqual([]);
  expect(rig.permissions.bluetoothRequestCount).toBe(0);
});

test.each([{}, ...FAULTS])(
  'closing the show releases everything when devices behave as %j',
  async behavior => {
    const {rig, fireCue, setActive, advanceBy} = await startServices(
      ALL_DEVICES,
    );
    setAllBehaviors(rig, behavior);
    [...OUTPUT_CUE_KINDS, ...OUTPUT_CUE_KINDS].forEach(kind => fireCue(kind));
    setActive(false);
    await advanceBy(1100);
    expect(getResources(rig)).toEqual(NO_RESOURCES);
  },
);

test('closing the show while devices are still opening leaks nothing', async () => {
  const {rig, setActive, advanceBy} = await startServices(ALL_DEVICES, {
    isActive: false,
  });
  setActive(true);
  setActive(false);
  await advanceBy(0);
  expect(getResources(rig)).toEqual(NO_RESOURCES);
});

test('closing the show lets the final video stop out', async () => {
  const services = await startServices([DEVICES.video]);
  services.rig.udp.setBehavior({delayMs: 3});
  services.fireCue('video');
  services.setActive(false);
  await services.advanceBy(100);
  const {bytes} = services.rig.udp.deliveredPackets.at(-1);
  expect(decodeVideoMessage(bytes)).toMatchObject({playback: null});
});

test('renaming a device keeps its connection', async () => {
  const {rig, setDevices, advanceBy} = await startServices([DEVICES.ble]);
  setDevices({[DEVICES.ble.id]: {...DEVICES.ble, name: 'Lantern'}}, {});
  await advanceBy(1000);
  expect(rig.ble.connectAttempts).toHaveLength(1);
});

test('the next cue goes to an edited address', async () => {
  const services = await startServices([DEVICES.osc]);
  services.setDevices({[DEVICES.osc.id]: {...DEVICES.osc, port: 9000}}, {});
  services.fireCue('osc');
  await services.advanceBy(0);
  expect(services.rig.udp.deliveredPackets).toMatchObject([{port: 9000}]);
});

test('a removed device has no health entry', async () => {
  const {setDevices, connectionStates} = await startServices([DEVICES.midi]);
  setDevices({}, {});
  expect(connectionStates.at(-1).healthByDeviceId).toEqual({});
});

test('cues and polls on healthy devices report no connection change', async () => {
  const services = await startServices(ALL_DEVICES);
  const changeCount = services.connectionStates.length;
  OUTPUT_CUE_KINDS.forEach(kind => services.fireCue(kind));
  await services.advanceBy(30_000);
  expect(services.connectionStates).toHaveLength(changeCount);
});

test('devices that stay dead report no connection change', async () => {
  const {rig, advanceBy, connectionStates} = await startServices(ALL_DEVICES);
  rig.udp.setBehavior({outcome: 'silent'});
  rig.http.setBehavior({outcome: 'silent'});
  await advanceBy(20_000);
  const changeCount = connectionStates.length;
  await advanceBy(60_000);
  expect(connectionStates).toHaveLength(changeCount);
});
