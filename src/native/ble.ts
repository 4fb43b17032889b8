import {fromByteArray, toByteArray} from 'base64-js';
import mapValues from 'lodash/mapValues';
import noop from 'lodash/noop';
import {ScanMode} from 'react-native-ble-plx';
import type {Characteristic, Device} from 'react-native-ble-plx';
import type {
  BleAdvertisement,
  BleCharacteristic,
  BleConnection,
  BleConnectOptions,
  BleDriver,
} from '@/types';
import {getBleManager} from './bleManager';

// Android stays at 23 unless asked. iOS negotiates by itself.
const REQUESTED_MTU = 247;
const ATT_HEADER_BYTE_COUNT = 3;
const MAX_ATTRIBUTE_BYTE_COUNT = 512;

function toAdvertisement(device: Device): BleAdvertisement {
  return {
    bleId: device.id,
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceData: mapValues(device.serviceData ?? {}, value =>
      toByteArray(value),
    ),
  };
}

function disconnectDevice(device: Device): void {
  // Rejects if the device has already disconnected.
  device.cancelConnection().catch(noop);
}

async function listWritableCharacteristics(
  device: Device,
): Promise<Characteristic[]> {
  const services = await device.services();
  const characteristics = await Promise.all(
    services.map(service => service.characteristics()),
  );
  return characteristics
    .flat()
    .filter(
      characteristic =>
        characteristic.isWritableWithResponse ||
        characteristic.isWritableWithoutResponse,
    );
}

async function writeBytes(
  characteristics: Characteristic[],
  target: BleCharacteristic,
  bytes: Uint8Array,
): Promise<void> {
  const characteristic = characteristics.find(
    ({serviceUUID, uuid}) =>
      serviceUUID === target.serviceUuid && uuid === target.characteristicUuid,
  );
  if (!characteristic) {
    throw new Error(
      `No writable characteristic ${target.characteristicUuid} in service ${target.serviceUuid}`,
    );
  }
  if (characteristic.isWritableWithResponse) {
    await characteristic.writeWithResponse(fromByteArray(bytes));
  } else {
    await characteristic.writeWithoutResponse(fromByteArray(bytes));
  }
}

async function connect({
  bleId,
  timeoutMs,
  onDisconnect,
}: BleConnectOptions): Promise<BleConnection> {
  const device = await getBleManager().connectToDevice(bleId, {
    timeout: timeoutMs,
    requestMTU: REQUESTED_MTU,
  });
  try {
    const {mtu} = await device.discoverAllServicesAndCharacteristics();
    const characteristics = await listWritableCharacteristics(device);
    const subscription = device.onDisconnected(() => {
      subscription.remove();
      onDisconnect();
    });
    return {
      writableCharacteristics: characteristics.map(({serviceUUID, uuid}) => ({
        serviceUuid: serviceUUID,
        characteristicUuid: uuid,
      })),
      maxWriteByteCount: Math.min(
        mtu - ATT_HEADER_BYTE_COUNT,
        MAX_ATTRIBUTE_BYTE_COUNT,
      ),
      writeBytes: (target, bytes) => writeBytes(characteristics, target, bytes),
      disconnect() {
        subscription.remove();
        disconnectDevice(device);
      },
    };
  } catch (error) {
    disconnectDevice(device);
    throw error;
  }
}

export function createBleDriver(): BleDriver {
  let isScanning = false;

  function stopScan(): void {
    if (isScanning) {
      isScanning = false;
      // The library removes the scan listener even if the native call fails.
      getBleManager().stopDeviceScan().catch(noop);
    }
  }

  return {
    startScan(onAdvertisement, onError) {
      // The library would keep the previous scan's listener.
      stopScan();
      isScanning = true;
      getBleManager()
        .startDeviceScan(
          // Android's UUID filter misses advertisements that have only service data.
          null,
          {allowDuplicates: true, scanMode: ScanMode.LowLatency},
          (error, device) => {
            if (error) {
              onError(error);
            } else if (device) {
              onAdvertisement(toAdvertisement(device));
            }
          },
        )
        .catch(onError);
    },
    stopScan,
    connect,
  };
}
