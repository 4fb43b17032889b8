import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createBleDriver} from '@/native/ble';

const {BlePlx} = NativeModules;
const DEVICE = {id: 'device-1', mtu: 185};
const CHARACTERISTICS = [
  {id: 1, uuid: 'read-only'},
  {
    id: 2,
    uuid: 'both-modes',
    isWritableWithResponse: true,
    isWritableWithoutResponse: true,
  },
  {id: 3, uuid: 'no-response', isWritableWithoutResponse: true},
].map(characteristic => ({...characteristic, serviceUUID: 'service'}));
const driver = createBleDriver();

beforeEach(() => {
  BlePlx.connectToDevice.mockResolvedValue(DEVICE);
  BlePlx.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue(
    DEVICE,
  );
  BlePlx.servicesForDevice.mockResolvedValue([{id: 1, uuid: 'service'}]);
  BlePlx.characteristicsForService.mockResolvedValue(CHARACTERISTICS);
});
afterEach(() => driver.stopScan());

function connectDevice(onDisconnect = jest.fn()) {
  return driver.connect({bleId: DEVICE.id, timeoutMs: 5000, onDisconnect});
}

test('an unused driver makes no native call', () => {
  createBleDriver().stopScan();
  expect(BlePlx.createClient).not.toHaveBeenCalled();
  expect(BlePlx.stopDeviceScan).not.toHaveBeenCalled();
});

test('scans unfiltered, at low latency, with duplicates', () => {
  driver.startScan(jest.fn(), jest.fn());
  expect(BlePlx.startDeviceScan).toHaveBeenCalledWith(null, {
    allowDuplicates: true,
    scanMode: 2,
  });
});

test('decodes the service data of an advertisement', () => {
  const onAdvertisement = jest.fn();
  driver.startScan(onAdvertisement, jest.fn());
  DeviceEventEmitter.emit('ScanEvent', [
    null,
    {...DEVICE, localName: 'Button', rssi: -60, serviceData: {uuid: 'AQID'}},
  ]);
  expect(onAdvertisement).toHaveBeenCalledWith({
    bleId: DEVICE.id,
    name: 'Button',
    rssi: -60,
    serviceData: {uuid: Uint8Array.of(1, 2, 3)},
  });
});

test('a second scan removes the listener of the first', () => {
  const firstListener = jest.fn();
  driver.startScan(firstListener, jest.fn());
  driver.startScan(jest.fn(), jest.fn());
  DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);
  expect(firstListener).not.toHaveBeenCalled();
});

test('reports a scan error', () => {
  const onError = jest.fn();
  driver.startScan(jest.fn(), onError);
  DeviceEventEmitter.emit('ScanEvent', ['{"errorCode":101}', null]);
  expect(onError.mock.lastCall[0].message).toMatch('not authorized');
});

test('connects with the given timeout', async () => {
  await connectDevice();
  expect(BlePlx.connectToDevice.mock.lastCall).toMatchObject([
    DEVICE.id,
    {timeout: 5000},
  ]);
});

test('lists only writable characteristics', async () => {
  const connection = await connectDevice();
  expect(connection.writableCharacteristics).toEqual([
    {serviceUuid: 'service', characteristicUuid: 'both-modes'},
    {serviceUuid: 'service', characteristicUuid: 'no-response'},
  ]);
});

test.each([
  [23, 20],
  [517, 512],
])('an MTU of %i allows writes of %i bytes', async (mtu, expected) => {
  BlePlx.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue({
    ...DEVICE,
    mtu,
  });
  expect((await connectDevice()).maxWriteByteCount).toBe(expected);
});

test.each([
  ['both-modes', true, 2],
  ['no-response', false, 3],
])(
  'writes to %s with response %p',
  async (characteristicUuid, withResponse, nativeId) => {
    const connection = await connectDevice();
    await connection.writeBytes(
      {serviceUuid: 'service', characteristicUuid},
      Uint8Array.of(1, 2, 3),
    );
    expect(BlePlx.writeCharacteristic.mock.lastCall.slice(0, 3)).toEqual([
      nativeId,
      'AQID',
      withResponse,
    ]);
  },
);

test('a failed discovery disconnects the device', async () => {
  BlePlx.servicesForDevice.mockRejectedValue(new Error('{"errorCode":300}'));
  await expect(connectDevice()).rejects.toThrow('discovery failed');
  expect(BlePlx.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
});

test('reports a lost connection once', async () => {
  const onDisconnect = jest.fn();
  await connectDevice(onDisconnect);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('does not report a requested disconnection', async () => {
  const onDisconnect = jest.fn();
  (await connectDevice(onDisconnect)).disconnect();
  DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
  expect(onDisconnect).not.toHaveBeenCalled();
});
