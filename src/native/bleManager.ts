import once from 'lodash/once';
import {BleManager} from 'react-native-ble-plx';

/** Lazy, because creating the manager raises the iOS permission prompt. */
export const getBleManager = once(() => new BleManager());
