import type {BleAdvertisement, BleDriver, RemoteGesture} from '@/types';
import {STAGE_BLE_DEVICE, STAGE_BUTTON} from '../../addresses';
import {recordMessage, type PeripheralStore} from './peripheralStore';

export interface VirtualBluetooth extends BleDriver {
  pressButton(gesture: RemoteGesture): void;
}

const BTHOME_SERVICE_UUID = '0000fcd2-0000-1000-8000-00805f9b34fb';
const BTHOME_EVENT_CODES = {none: 0x00, click: 0x01, double: 0x02, hold: 0x04};
// A real button repeats each event in several advertisements.
const EVENT_REPEAT_COUNT = 3;
const ADVERTISING_INTERVAL_MS = 500;
const MAX_WRITE_BYTE_COUNT = 20;
const DENIED_MESSAGE = 'Device is not authorized to use BluetoothLE';

/** BTHome v2: flags, then packet id (00), battery (01) and button event (3A). */
function encodeButtonEvent(packetId: number, eventCode: number): Uint8Array {
  return Uint8Array.of(0x44, 0x00, packetId, 0x01, 0x5e, 0x3a, eventCode);
}

/** A radio in range of one writable BLE device and one BTHome button. */
export function createVirtualBluetooth(
  store: PeripheralStore,
): VirtualBluetooth {
  const {bleId, name, ...characteristic} = STAGE_BLE_DEVICE;
  const isAllowed = () => store.getState().isBluetoothAllowed;
  let scan: {
    onAdvertisement(advertisement: BleAdvertisement): void;
    onError(error: Error): void;
    interval: ReturnType<typeof setInterval>;
  } | null = null;
  let onConnectionLost: (() => void) | null = null;
  let packetId = 0;

  function advertiseButton(eventCode: number): void {
    const data = encodeButtonEvent(packetId, eventCode);
    scan?.onAdvertisement({
      ...STAGE_BUTTON,
      rssi: -55,
      serviceData: {[BTHOME_SERVICE_UUID]: data},
    });
  }

  function advertisePresence(): void {
    scan?.onAdvertisement({bleId, name, rssi: -60, serviceData: {}});
    packetId += 1;
    advertiseButton(BTHOME_EVENT_CODES.none);
  }

  function stopScan(): void {
    clearInterval(scan?.interval);
    scan = null;
  }

  function enforcePermission(): void {
    if (isAllowed()) {
      return;
    }
    const [deniedScan, notifyDisconnect] = [scan, onConnectionLost];
    stopScan();
    onConnectionLost = null;
    deniedScan?.onError(new Error(DENIED_MESSAGE));
    notifyDisconnect?.();
  }

  store.subscribe(enforcePermission);

  return {
    startScan(onAdvertisement, onError) {
      stopScan();
      const interval = setInterval(advertisePresence, ADVERTISING_INTERVAL_MS);
      scan = {onAdvertisement, onError, interval};
      enforcePermission();
    },
    stopScan,
    async connect(options) {
      if (!isAllowed()) {
        throw new Error(DENIED_MESSAGE);
      }
      if (options.bleId !== bleId) {
        throw new Error(`BLE device ${options.bleId} was not found`);
      }
      onConnectionLost = options.onDisconnect;
      return {
        writableCharacteristics: [characteristic],
        maxWriteByteCount: MAX_WRITE_BYTE_COUNT,
        async writeBytes({characteristicUuid}, bytes) {
          if (characteristicUuid !== characteristic.characteristicUuid) {
            throw new Error(`Characteristic ${characteristicUuid} not found`);
          }
          recordMessage(store, 'bleWrites', bytes);
        },
        disconnect() {
          onConnectionLost = null;
        },
      };
    },
    pressButton(gesture) {
      packetId += 1;
      for (let index = 0; index < EVENT_REPEAT_COUNT; index++) {
        advertiseButton(BTHOME_EVENT_CODES[gesture]);
      }
    },
  };
}
