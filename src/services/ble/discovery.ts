import sortBy from 'lodash/sortBy';
import {BTHOME_SERVICE_UUID} from '@/protocols/bthome';
import {createTimer} from '@/services/timers';
import type {FoundBleDevice, Scheduler, Unsubscribe} from '@/types';
import type {BleScanner} from './scanner';

const PUBLISH_DELAY_MS = 300;
const UNNAMED_DEVICE = 'Unnamed device';

interface DiscoveryOptions {
  scheduler: Scheduler;
  scanner: BleScanner;
  onChange(foundDevices: FoundBleDevice[]): void;
  onError(message: string): void;
}

/** Lists nearby devices in order of discovery, with anonymous ones last. */
export function discoverBleDevices({
  scheduler,
  scanner,
  onChange,
  onError,
}: DiscoveryOptions): Unsubscribe {
  const foundByBleId = new Map<string, FoundBleDevice>();
  const publishTimer = createTimer(scheduler, () =>
    onChange(
      sortBy(
        [...foundByBleId.values()],
        ({name, isButton}) => name === UNNAMED_DEVICE && !isButton,
      ),
    ),
  );
  const unsubscribe = scanner.subscribe({
    onAdvertisement({bleId, name: advertisedName, serviceData}) {
      // A device's name and its service data can arrive in separate packets.
      const known = foundByBleId.get(bleId);
      const name = advertisedName || known?.name || UNNAMED_DEVICE;
      const isButton = known?.isButton || BTHOME_SERVICE_UUID in serviceData;
      if (name === known?.name && isButton === known.isButton) {
        return;
      }
      foundByBleId.set(bleId, {bleId, name, isButton});
      if (!publishTimer.isRunning()) {
        publishTimer.start(PUBLISH_DELAY_MS);
      }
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
