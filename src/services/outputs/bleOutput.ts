import {getExpiryAtMs} from '@/document/lateCues';
import {parseHexBytes} from '@/protocols/hex';
import type {BleConnector} from '@/services/ble/connector';
import {
  CANCELLED_BY_PANIC,
  createFailure,
  createSentOutcome,
  type Failure,
  SESSION_CLOSED,
  TIMED_OUT,
} from '@/services/outcomes';
import {createPendingSends} from '@/services/pendingSends';
import type {DeviceContext, Output, SendOutcome} from '@/services/session';
import {createBackoff, settleWithTimeout} from '@/services/timers';
import type {
  BleCharacteristic,
  BleConnection,
  BlePayload,
  FiredCue,
  Result,
} from '@/types';

const RECONNECT_DELAYS_MS = [250, 1000, 2000, 5000];
const NOT_PICKED = createFailure('Pick its Bluetooth device in Devices.');
const DISCONNECTED = createFailure('The device has disconnected.');
const WRITE_REFUSED = createFailure('The device refused the bytes.');
const NO_CHARACTERISTIC = createFailure(
  'The device has no such characteristic to write to.',
);

interface BleOutput extends Output<'ble'> {
  listCharacteristics(): Promise<Result<BleCharacteristic[]>>;
}

function prepareWrite(
  {writableCharacteristics, maxWriteByteCount}: BleConnection,
  payload: BlePayload,
): Result<{target: BleCharacteristic; bytes: Uint8Array}> {
  const target = writableCharacteristics.find(
    ({serviceUuid, characteristicUuid}) =>
      serviceUuid === expandUuid(payload.serviceUuid) &&
      characteristicUuid === expandUuid(payload.characteristicUuid),
  );
  if (!target) {
    return NO_CHARACTERISTIC;
  }
  const bytes = parseHexBytes(payload.bytesHex);
  if (!bytes.ok) {
    return bytes;
  }
  if (bytes.value.length > maxWriteByteCount) {
    return createFailure(
      `The cue has ${bytes.value.length} bytes, and the device takes at most ${maxWriteByteCount}.`,
    );
  }
  return {ok: true, value: {target, bytes: bytes.value}};
}

/** Data sheets print UUIDs in upper case, and often in the 16-bit form. */
function expandUuid(uuid: string): string {
  const digits = uuid.trim().toLowerCase();
  return digits.length <= 8
    ? `${digits.padStart(8, '0')}-0000-1000-8000-00805f9b34fb`
    : digits;
}

export function openBleOutput(
  context: DeviceContext,
  connector: BleConnector,
): BleOutput {
  const {rig, scheduler} = context;
  const {bleId} = context.device;
  const pendingSends = createPendingSends(context);
  const backoff = createBackoff(scheduler, RECONNECT_DELAYS_MS, connect);
  const attemptListeners: Array<(result: Result<BleConnection>) => void> = [];
  let connection: BleConnection | null = null;
  /** Non-null while connecting or connected. */
  let releaseConnection: (() => void) | null = null;

  function disconnect(failure: Failure): void {
    releaseConnection?.();
    releaseConnection = null;
    connection = null;
    pendingSends.failAll(failure);
    attemptListeners.splice(0).forEach(listener => listener(failure));
  }

  function markOffline(failure: Failure): void {
    disconnect(failure);
    context.setHealth('offline', failure.message);
    backoff.scheduleRetry();
  }

  function handleConnectResult(result: Result<BleConnection>): void {
    if (!result.ok) {
      markOffline(result);
      return;
    }
    connection = result.value;
    backoff.resetDelay();
    context.setHealth('online');
    pendingSends.sendAll();
    attemptListeners.splice(0).forEach(listener => listener(result));
  }

  function connect(): void {
    if (bleId === null) {
      disconnect(NOT_PICKED);
      context.setHealth('error', NOT_PICKED.message);
      return;
    }
    backoff.cancelRetry();
    releaseConnection ??= connector.connect({
      bleId,
      onResult: handleConnectResult,
      onDisconnect: () => markOffline(DISCONNECTED),
    });
  }

  async function writeOnceConnected(
    firedCue: FiredCue<'ble'>,
  ): Promise<SendOutcome> {
    const pendingOutcome = pendingSends.add(
      () => writeCue(firedCue),
      getExpiryAtMs(firedCue),
    );
    connect();
    const outcome = await pendingOutcome;
    if (outcome === TIMED_OUT) {
      context.setHealth('offline', outcome.message);
    }
    return outcome;
  }

  async function writeCue(firedCue: FiredCue<'ble'>): Promise<SendOutcome> {
    const usedConnection = connection;
    if (!usedConnection) {
      return writeOnceConnected(firedCue);
    }
    const write = prepareWrite(usedConnection, firedCue.cue.payload);
    if (!write.ok) {
      return write;
    }
    const sentAtMs = rig.clock.now();
    const result = await settleWithTimeout(
      usedConnection.writeBytes(write.value.target, write.value.bytes),
      {rig, scheduler, rejectionFailure: WRITE_REFUSED},
    );
    if (connection === usedConnection) {
      recordWriteResult(result);
    }
    return result.ok ? createSentOutcome(sentAtMs) : result;
  }

  function recordWriteResult(result: Result): void {
    if (result.ok) {
      context.setHealth('online');
    } else if (result === TIMED_OUT) {
      markOffline(result);
    } else {
      // The link is still up, and reconnecting would delay the next cue.
      context.setHealth('offline', result.message);
    }
  }

  async function listCharacteristics(): Promise<Result<BleCharacteristic[]>> {
    const result: Result<BleConnection> = connection
      ? {ok: true, value: connection}
      : await new Promise(resolve => {
          attemptListeners.push(resolve);
          connect();
        });
    return result.ok
      ? {ok: true, value: [...result.value.writableCharacteristics]}
      : result;
  }

  connect();
  return {
    send: writeCue,
    listCharacteristics,
    async test() {
      const result = await listCharacteristics();
      if (!result.ok) {
        return result;
      }
      context.setHealth('online');
      const message = `Connected. Characteristics to write to: ${result.value.length}.`;
      return {ok: true, message};
    },
    reconnect: connect,
    panic: () => pendingSends.failAll(CANCELLED_BY_PANIC),
    close() {
      backoff.cancelRetry();
      disconnect(SESSION_CLOSED);
    },
  };
}
