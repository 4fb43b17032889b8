import noop from 'lodash/noop';
import {createFailure} from '@/services/outcomes';
import type {ServiceContext} from '@/services/session';
import {settleWithTimeout} from '@/services/timers';
import type {BleConnection, Result} from '@/types';
import {BLUETOOTH_DENIED, type BluetoothPermission} from './permission';

const CONNECT_TIMEOUT_MS = 5000;
// The driver's own timeout does not cover service discovery.
const DISCOVERY_TIMEOUT_MS = 5000;
const CONNECT_FAILED = createFailure(
  'Could not connect. Check that Bluetooth is on and the device is in range.',
);
const ALREADY_IN_USE = createFailure(
  'Another entry in Devices already uses this Bluetooth device.',
);

interface ConnectRequest {
  bleId: string;
  onResult(connection: Result<BleConnection>): void;
  onDisconnect(): void;
}

interface BleConnectorOptions extends ServiceContext {
  permission: BluetoothPermission;
}

/** Connects one device at a time, and never twice to the same peripheral. */
export function createBleConnector({
  rig,
  scheduler,
  permission,
}: BleConnectorOptions) {
  const connectedBleIds = new Set<string>();
  let lastAttempt = Promise.resolve();

  async function openConnection(
    bleId: string,
    onDisconnect: () => void,
  ): Promise<Result<BleConnection>> {
    if (connectedBleIds.has(bleId)) {
      return ALREADY_IN_USE;
    }
    const pendingConnection = rig.ble.connect({
      bleId,
      timeoutMs: CONNECT_TIMEOUT_MS,
      onDisconnect,
    });
    const result = await settleWithTimeout(pendingConnection, {
      rig,
      scheduler,
      rejectionFailure: CONNECT_FAILED,
      timeoutMs: CONNECT_TIMEOUT_MS + DISCOVERY_TIMEOUT_MS,
    });
    if (!result.ok) {
      pendingConnection.then(connection => connection.disconnect(), noop);
      return CONNECT_FAILED;
    }
    connectedBleIds.add(bleId);
    return result;
  }

  /** Returns a function that cancels or disconnects. No callback follows it. */
  function connect({bleId, onResult, onDisconnect}: ConnectRequest) {
    let connection: BleConnection | null = null;
    let isReleased = false;

    function release(): void {
      isReleased = true;
      if (connection) {
        connectedBleIds.delete(bleId);
        connection.disconnect();
        connection = null;
      }
    }

    function handleDisconnect(): void {
      if (!isReleased) {
        onDisconnect();
      }
    }

    async function attemptConnection(): Promise<void> {
      const isGranted = !isReleased && (await permission.request());
      if (isReleased) {
        return;
      }
      const result = isGranted
        ? await openConnection(bleId, handleDisconnect)
        : BLUETOOTH_DENIED;
      connection = result.ok ? result.value : null;
      if (isReleased) {
        release();
      } else {
        onResult(result);
      }
    }

    lastAttempt = lastAttempt.then(attemptConnection);
    return release;
  }

  return {connect};
}

export type BleConnector = ReturnType<typeof createBleConnector>;
