import once from 'lodash/once';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import {State} from 'react-native-ble-plx';
import type {PermissionGateway} from '@/types';
import {getBleManager} from './bleManager';

const ANDROID_12_API_LEVEL = 31;

function createAndroidBluetoothRequest(
  apiLevel: number,
): () => Promise<boolean> {
  const {PERMISSIONS} = PermissionsAndroid;
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  // A prompt pauses the activity, so prompting on each foreground would loop.
  const promptOnce = once(() =>
    PermissionsAndroid.requestMultiple(permissions),
  );

  return async () => {
    await promptOnce();
    const grants = await Promise.all(
      permissions.map(permission => PermissionsAndroid.check(permission)),
    );
    return grants.every(Boolean);
  };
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
    requestBluetooth:
      Platform.OS === 'android'
        ? createAndroidBluetoothRequest(Platform.Version)
        : requestIosBluetooth,
    openSystemSettings: () => Linking.openSettings(),
  };
}
