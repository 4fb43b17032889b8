import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {State} from 'react-native-ble-plx';
import type {PermissionGateway} from '@/types';
import {getBleManager} from './bleManager';

const ANDROID_12_API_LEVEL = 31;

async function requestAndroidBluetooth(apiLevel: number): Promise<boolean> {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every(
    permission => results[permission] === RESULTS.GRANTED,
  );
}

/** The manager's state is unknown until the user answers the prompt. */
function requestIosBluetooth(): Promise<boolean> {
  return new Promise(resolve => {
    const emitCurrentState = true;
    const subscription = getBleManager().onStateChange(state => {
      if (state !== State.Unknown) {
        subscription.remove();
        resolve(state !== State.Unauthorized);
      }
    }, emitCurrentState);
  });
}

export function createPermissionGateway(): PermissionGateway {
  return {
    requestBluetooth: () =>
      Platform.OS === 'android'
        ? requestAndroidBluetooth(Platform.Version)
        : requestIosBluetooth(),
    openSystemSettings: () => Linking.openSettings(),
  };
}
