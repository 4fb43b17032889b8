import {createFailure, type Failure} from '@/services/outcomes';
import type {ServiceContext} from '@/services/session';
import type {BleAdvertisement, Unsubscribe} from '@/types';
import {createTimer} from '@/utils/timer';
import {BLUETOOTH_DENIED, type BluetoothPermission} from './permission';

// Android degrades long scans, and ignores more than five starts in 30 s.
const RESTART_INTERVAL_MS = 4 * 60_000;
const RETRY_DELAY_MS = 7000;
// The driver reports no successful start, only errors.
const RECOVERY_DELAY_MS = 1000;
const SCAN_FAILED = createFailure('Bluetooth is off or not available.');

interface ScanListener {
  onAdvertisement(advertisement: BleAdvertisement): void;
  /** `failure` is null once the scan works again. */
  onFailureChange(failure: Failure | null): void;
}

interface BleScannerOptions extends ServiceContext {
  permission: BluetoothPermission;
}

/** The only caller of `startScan`, since a second scan replaces the first. */
export function createBleScanner({
  rig,
  scheduler,
  permission,
}: BleScannerOptions) {
  const listeners = new Set<ScanListener>();
  const restartTimer = createTimer(scheduler, startScan);
  const recoveryTimer = createTimer(scheduler, () => setFailure(null));
  let currentFailure: Failure | null = null;
  let startedAtMs: number | null = null;

  function setFailure(failure: Failure | null): void {
    if (failure !== currentFailure) {
      currentFailure = failure;
      listeners.forEach(listener => listener.onFailureChange(failure));
    }
  }

  function handleAdvertisement(advertisement: BleAdvertisement): void {
    setFailure(null);
    listeners.forEach(listener => listener.onAdvertisement(advertisement));
  }

  function handleScanError(): void {
    if (listeners.size > 0) {
      stopScan();
      restartTimer.start(RETRY_DELAY_MS);
      setFailure(SCAN_FAILED);
    }
  }

  function startScan(): void {
    startedAtMs ??= rig.clock.now();
    restartTimer.start(RESTART_INTERVAL_MS);
    recoveryTimer.start(RECOVERY_DELAY_MS);
    rig.ble.startScan(handleAdvertisement, handleScanError);
  }

  function stopScan(): void {
    restartTimer.stop();
    recoveryTimer.stop();
    if (startedAtMs !== null) {
      startedAtMs = null;
      rig.ble.stopScan();
    }
  }

  async function ensureScanning(): Promise<void> {
    const isGranted = listeners.size > 0 && (await permission.request());
    if (listeners.size === 0) {
      return;
    }
    if (!isGranted) {
      stopScan();
      setFailure(BLUETOOTH_DENIED);
    } else if (startedAtMs === null) {
      startScan();
    }
  }

  function subscribe(listener: ScanListener): Unsubscribe {
    listeners.add(listener);
    if (currentFailure) {
      listener.onFailureChange(currentFailure);
    }
    ensureScanning();
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        currentFailure = null;
        stopScan();
      }
    };
  }

  return {
    subscribe,
    ensureScanning,
    /** When the current uninterrupted scan began. Routine restarts do not count. */
    getStartTimeMs: () => startedAtMs ?? rig.clock.now(),
  };
}

export type BleScanner = ReturnType<typeof createBleScanner>;
