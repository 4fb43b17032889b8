import range from 'lodash/range';
import {FAKE_CHARACTERISTIC} from '../../fakes/fakeBle';
import {createFakeRig} from '../../fakes/fakeRig';
import {buildDevice} from '../../support/builders';
import {DEVICES} from '../../support/fakeDevices';
import {matchFailure, startServices} from '../../support/servicesHarness';

const PROP = DEVICES.ble;
const BUTTON = buildDevice('remote', {bleId: 'button'});

test.each([
  FAKE_CHARACTERISTIC,
  {serviceUuid: 'FFE0', characteristicUuid: 'FFE1'},
])('a cue writes its bytes to $characteristicUuid', async uuids => {
  const {rig, fireCue} = await startServices([PROP]);
  fireCue('ble', {...uuids, bytesHex: '0x0a,0xff'});
  expect(rig.ble.writes).toMatchObject([{...FAKE_CHARACTERISTIC, hex: '0aff'}]);
});

test.each([
  ['at most 20', {bytesHex: '00'.repeat(21)}],
  ['at least one byte', {bytesHex: ''}],
  ['no such characteristic', {characteristicUuid: 'FFE2'}],
])('a cue is refused with "%s"', async (cause, payload) => {
  const {rig, fireCue, advanceBy, logEvents} = await startServices([PROP]);
  fireCue('ble', payload);
  await advanceBy(0);
  expect(logEvents).toEqual([matchFailure(cause)]);
  expect(rig.ble.writes).toEqual([]);
});

test('devices connect one at a time', async () => {
  const rig = createFakeRig();
  rig.ble.setBehavior({delayMs: 700});
  const props = ['a', 'b', 'c'].map(id => buildDevice('ble', {id, bleId: id}));
  const {advanceBy} = await startServices(props, {rig});
  await advanceBy(5000);
  expect(rig.ble.connectAttempts.map(({atMs}) => atMs)).toEqual([0, 700, 1400]);
});

test('a connect that never settles does not block the next device', async () => {
  const rig = createFakeRig();
  rig.ble.setBehavior({outcome: 'silent'});
  const lantern = buildDevice('ble', {id: 'lantern', bleId: 'lantern'});
  const {advanceBy, getStatus} = await startServices([PROP, lantern], {rig});
  rig.ble.setBehavior({});
  await advanceBy(10_000);
  expect(getStatus(lantern.id)).toBe('online');
});

test('a dropped connection is restored without a cue', async () => {
  const {rig, advanceBy, getStatus} = await startServices([PROP]);
  rig.ble.dropConnection(PROP.bleId);
  expect(getStatus()).toBe('offline');
  await advanceBy(250);
  expect(getStatus()).toBe('online');
});

test('a cue that timed out is not written after a late connection', async () => {
  const rig = createFakeRig();
  rig.ble.setBehavior({delayMs: 3000});
  const {fireCue, advanceBy, logEvents} = await startServices([PROP], {rig});
  fireCue('ble');
  await advanceBy(10_000);
  expect(logEvents).toEqual([matchFailure('Timed out')]);
  expect(rig.ble.writes).toEqual([]);
});

test('a second record of one peripheral does not disconnect the first', async () => {
  const services = await startServices([PROP, {...PROP, id: 'duplicate'}]);
  await services.advanceBy(30_000);
  expect(services.rig.ble.connectAttempts).toHaveLength(1);
});

test('the characteristics of a device are listed', async () => {
  const {devices} = await startServices([PROP]);
  expect(await devices.listBleCharacteristics(PROP.id)).toEqual({
    ok: true,
    value: [FAKE_CHARACTERISTIC],
  });
});

describe('with Bluetooth denied', () => {
  function startDenied() {
    const rig = createFakeRig();
    rig.permissions.isBluetoothGranted = false;
    return startServices([PROP, BUTTON], {rig});
  }

  test('the denial is published and cues fail with its cause', async () => {
    const services = await startDenied();
    services.fireCue('ble');
    await services.advanceBy(0);
    expect(services.connectionStates.at(-1).isBluetoothDenied).toBe(true);
    expect(services.logEvents).toEqual([matchFailure('not allowed')]);
  });

  test('retries do not prompt again', async () => {
    const {rig, advanceBy} = await startDenied();
    await advanceBy(60_000);
    expect(rig.permissions.bluetoothRequestCount).toBe(1);
  });

  test('devices come back on returning from Settings', async () => {
    const {rig, advanceBy, getStatus} = await startDenied();
    rig.permissions.isBluetoothGranted = true;
    rig.lifecycle.emitForeground();
    await advanceBy(0);
    expect([getStatus(), rig.ble.isScanning()]).toEqual(['online', true]);
  });
});

describe('scanning', () => {
  test('the picker neither replaces nor stops a remote’s scan', async () => {
    const {rig, devices, advanceBy} = await startServices([BUTTON]);
    const stopScan = devices.scanBleDevices(jest.fn(), jest.fn());
    await advanceBy(1000);
    stopScan();
    expect(rig.ble.scanStartTimesMs).toEqual([0]);
    expect(rig.ble.isScanning()).toBe(true);
  });

  test('a long scan is restarted every four minutes', async () => {
    const {rig, advanceBy} = await startServices([BUTTON]);
    await advanceBy(500_000);
    expect(rig.ble.scanStartTimesMs).toEqual([0, 240_000, 480_000]);
  });

  test('repeated advertisements reach the picker as one list', async () => {
    const {rig, devices, advanceBy} = await startServices([]);
    const onChange = jest.fn();
    devices.scanBleDevices(onChange, jest.fn());
    for (const rssi of range(-90, -40)) {
      await advanceBy(50);
      rig.ble.emitAdvertisement({bleId: 'a', rssi});
      rig.ble.emitAdvertisement({bleId: 'b', name: 'SBBT'});
      rig.ble.emitBthomePacket('b', '44 00 01');
    }
    expect(onChange.mock.calls.map(([found]) => found)).toEqual([
      [
        {bleId: 'b', name: 'SBBT', isButton: true},
        {bleId: 'a', name: 'Unnamed device', isButton: false},
      ],
    ]);
  });

  test('the picker lists the nearest device first', async () => {
    const {rig, devices, advanceBy} = await startServices([]);
    const onChange = jest.fn();
    devices.scanBleDevices(onChange, jest.fn());
    await advanceBy(0);
    rig.ble.emitAdvertisement({bleId: 'far', rssi: -90});
    rig.ble.emitAdvertisement({bleId: 'near', rssi: -40});
    await advanceBy(300);
    expect(onChange.mock.lastCall[0]).toMatchObject([
      {bleId: 'near'},
      {bleId: 'far'},
    ]);
  });

  test('the picker is told when Bluetooth is off', async () => {
    const {rig, devices, advanceBy} = await startServices([]);
    const onError = jest.fn();
    devices.scanBleDevices(jest.fn(), onError);
    await advanceBy(0);
    rig.ble.failScan();
    expect(onError).toHaveBeenCalledWith('Bluetooth is off or not available.');
  });
});
