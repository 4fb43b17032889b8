import {
  BTHOME_SERVICE_UUID,
  type BthomePacket,
  decodeBthomePacket,
} from '@/protocols/bthome';
import type {BleScanner} from '@/services/ble/scanner';
import type {DeviceContext} from '@/services/session';
import type {Unsubscribe} from '@/types';
import type {PressDispatcher} from './pressDispatcher';
import {createStalePressFilter} from './stalePressFilter';

// Without packet ids, only a pause tells a new press from a repetition.
const MIN_PRESS_INTERVAL_MS = 1000;
const ENCRYPTED_MESSAGE =
  'The button encrypts its presses. Turn encryption off in its own app.';

export interface RemoteInputs {
  scanner: BleScanner;
  dispatcher: PressDispatcher;
}

export function listenToBthomeButton(
  context: DeviceContext,
  {scanner, dispatcher}: RemoteInputs,
): Unsubscribe {
  const {rig, device, logResult} = context;
  const {clock} = rig;
  const staleFilter = createStalePressFilter({clock, logResult});
  let lastPacketId: number | null = null;
  let lastPressReceivedAtMs = -Infinity;
  let foregroundAtMs = -Infinity;

  function handlePacket({packetId, presses, isEncrypted}: BthomePacket): void {
    const isRepetition =
      packetId === null
        ? clock.now() - lastPressReceivedAtMs < MIN_PRESS_INTERVAL_MS
        : packetId === lastPacketId;
    lastPacketId = packetId;
    const listeningSinceMs = Math.max(scanner.getStartTimeMs(), foregroundAtMs);
    for (const press of presses) {
      lastPressReceivedAtMs = clock.now();
      if (
        !isRepetition &&
        (dispatcher.isLearning() || staleFilter.acceptPress(listeningSinceMs))
      ) {
        dispatcher.dispatchPress([device.id], press);
      }
    }
    if (isEncrypted) {
      context.setHealth('error', ENCRYPTED_MESSAGE);
    } else {
      context.setHealth('online');
    }
  }

  const stopScanning = scanner.subscribe({
    onAdvertisement({bleId, serviceData}) {
      const bytes = bleId === device.bleId && serviceData[BTHOME_SERVICE_UUID];
      const packet = bytes && decodeBthomePacket(bytes);
      if (packet) {
        handlePacket(packet);
      }
    },
    onFailureChange: failure =>
      context.setHealth(failure ? 'offline' : 'unknown', failure?.message),
  });
  const stopWatchingForeground = rig.lifecycle.subscribeToForeground(() => {
    foregroundAtMs = clock.now();
  });
  return () => {
    stopScanning();
    stopWatchingForeground();
  };
}
