import sortBy from 'lodash/sortBy';
import {BTHOME_SERVICE_UUID} from '@/protocols/bthome';
import type {FoundBleDevice, Scheduler, Unsubscribe} from '@/types';
import {createTimer} from '@/utils/timer';
import type {BleScanner} from './scanner';

const PUBLISH_DELAY_MS = 300;
const UNNAMED_DEVICE = 'Unnamed device';

interface DiscoveryOptions {
  scheduler: Scheduler;
  scanner: BleScanner;
  onChange(foundDevices: FoundBleDevice[]): void;
  onError(message: string): void;
}

/** Lists the nearest devices first, with anonymous ones last. */
export function discoverBleDevices({
  scheduler,
  scanner,
  onChange,
  onError,
}: DiscoveryOptions): Unsubscribe {
  const foundByBleId = new Map<string, FoundBleDevice>();
  // Not updated by each advertisement, or the rows would keep moving.
  const rssiByBleId = new Map<string, number | null>();
  const publishTimer = createTimer(scheduler, () =>
    onChange(
      sortBy(
        [...foundByBleId.values()],
        ({name, isButton}) => name === UNNAMED_DEVICE && !isButton,
        ({bleId}) => -(rssiByBleId.get(bleId) ?? -Infinity),
      ),
    ),
  );
  const unsubscribe = scanner.subscribe({
    onAdvertisement({bleId, name: advertisedName, rssi, serviceData}) {
      // A device's name and its service data can arrive in separate packets.
      const known = foundByBleId.get(bleId);
      const name = advertisedName || known?.name || UNNAMED_DEVICE;
      const isButton = known?.isButton || BTHOME_SERVICE_UUID in serviceData;
      if (name === known?.name && isButton === known.isButton) {
        return;
      }
      foundByBleId.set(bleId, {bleId, name, isButton});
      rssiByBleId.set(bleId, rssi);
      publishTimer.startIfStopped(PUBLISH_DELAY_MS);
    },
    onFailureChange(failure) {
      if (failure) {
        onError(failure.message);
      }
    },
  });
  return () => {
    unsubscribe();
    publishTimer.stop();
  };
}
