import {BTHOME_SERVICE_UUID} from '@/protocols/bthome';
import {formatHex, parseHex} from '../support/hex';
import {createResponder} from './fakeSupport';

export const FAKE_CHARACTERISTIC = {
  serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
};

/** A BleDriver on which every `bleId` is in range and has one characteristic. */
export function createFakeBle({clock, scheduler}) {
  const {respond, setBehavior} = createResponder(scheduler);
  const linkByBleId = new Map();
  const connectAttempts = [];
  const writes = [];
  const scanStartTimesMs = [];
  let scan = null;

  function dropConnection(bleId) {
    const link = linkByBleId.get(bleId);
    linkByBleId.delete(bleId);
    link?.onDisconnect();
  }

  function createConnection(link) {
    const {bleId} = link;
    const isConnected = () => linkByBleId.get(bleId) === link;
    // On Android a second connect disconnects the first.
    dropConnection(bleId);
    linkByBleId.set(bleId, link);
    return {
      writableCharacteristics: [FAKE_CHARACTERISTIC],
      maxWriteByteCount: 20,
      async writeBytes(target, bytes) {
        if (!isConnected()) {
          throw new Error(`Device ${bleId} is not connected`);
        }
        writes.push({
          bleId,
          ...target,
          hex: formatHex(bytes),
          atMs: clock.now(),
        });
        return respond(() => {});
      },
      disconnect() {
        if (isConnected()) {
          dropConnection(bleId);
        }
      },
    };
  }

  function emitAdvertisement(fields) {
    scan?.onAdvertisement({name: null, rssi: -60, serviceData: {}, ...fields});
  }

  return {
    startScan(onAdvertisement, onError) {
      scanStartTimesMs.push(clock.now());
      scan = {onAdvertisement, onError};
    },
    stopScan() {
      scan = null;
    },
    connect({bleId, onDisconnect}) {
      connectAttempts.push({bleId, atMs: clock.now()});
      return respond(() => createConnection({bleId, onDisconnect}));
    },

    connectAttempts,
    writes,
    scanStartTimesMs,
    setBehavior,
    dropConnection,
    emitAdvertisement,
    emitBthomePacket: (bleId, hex) =>
      emitAdvertisement({
        bleId,
        serviceData: {[BTHOME_SERVICE_UUID]: parseHex(hex)},
      }),
    failScan() {
      const failedScan = scan;
      scan = null;
      failedScan?.onError(new Error('BluetoothLE is powered off'));
    },
    isScanning: () => scan !== null,
    getConnectionCount: () => linkByBleId.size,
  };
}
