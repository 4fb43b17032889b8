import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createPermissionGateway} from '@/native/permissions';
import {flushPromises} from './support/flushPromises';

const {checkPermission, requestMultiplePermissions} =
  NativeModules.PermissionsAndroid;

function createGateway(platformName, version) {
  jest.replaceProperty(Platform, 'OS', platformName);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createPermissionGateway();
}

test.each([
  ['PoweredOn', true],
  ['PoweredOff', true],
  ['Unauthorized', false],
])(
  'on iOS the state %s after the prompt resolves to %p',
  async (state, expected) => {
    NativeModules.BlePlx.state.mockResolvedValue('Unknown');
    const request = createGateway('ios', '18.0').requestBluetooth();
    await flushPromises();
    DeviceEventEmitter.emit('StateChangeEvent', state);
    expect(await request).toBe(expected);
  },
);

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android API %i requests %p', async (apiLevel, names) => {
  await createGateway('android', apiLevel).requestBluetooth();
  expect(requestMultiplePermissions).toHaveBeenCalledWith(
    names.map(name => `android.permission.${name}`),
  );
});

test('Android prompts once per launch', async () => {
  const gateway = createGateway('android', 34);
  checkPermission.mockResolvedValue(false);
  await gateway.requestBluetooth();
  await gateway.requestBluetooth();
  expect(requestMultiplePermissions).toHaveBeenCalledTimes(1);
});

test('Android detects a later grant in system settings', async () => {
  const gateway = createGateway('android', 34);
  checkPermission.mockResolvedValue(false);
  expect(await gateway.requestBluetooth()).toBe(false);
  checkPermission.mockResolvedValue(true);
  expect(await gateway.requestBluetooth()).toBe(true);
});
