import {
  createFailure,
  createSentOutcome,
  type Failure,
  SESSION_CLOSED,
} from '@/services/outcomes';
import {createPendingSends} from '@/services/pendingSends';
import type {DeviceContext, SendOutcome} from '@/services/session';
import {createBackoff, settleWithTimeout} from '@/services/timers';
import type {Result, SendResult} from '@/types';

const REOPEN_DELAYS_MS = [250, 1000, 5000];
const NO_PORT = createFailure('Choose its MIDI port in Devices.');
const PORT_UNAVAILABLE = createFailure(
  'The MIDI port is unplugged, or another app is using it.',
);

/** Keeps one MIDI port open across replugging. */
export function openMidiPort(context: DeviceContext) {
  const {rig, scheduler} = context;
  const portId = context.device.midiPortId;
  const timeoutOptions = {rig, scheduler, rejectionFailure: PORT_UNAVAILABLE};
  const pendingSends = createPendingSends(context);
  const backoff = createBackoff(scheduler, REOPEN_DELAYS_MS, reconnect);
  const stopWatchingPorts = rig.midi.subscribeToPortChanges(reconnect);
  let pendingOpen: Promise<Result> | null = null;
  let isOpen = false;
  let isClosed = false;

  function markOffline(failure: Failure): void {
    isOpen = false;
    context.setHealth('offline', failure.message);
    pendingSends.failAll(failure);
    if (!isClosed) {
      backoff.scheduleRetry();
    }
  }

  function handleOpenResult(result: Result): Result {
    pendingOpen = null;
    if (result.ok) {
      isOpen = true;
      context.setHealth('online');
      pendingSends.sendAll();
    } else {
      markOffline(result);
    }
    return result;
  }

  async function reconnect(): Promise<Result> {
    if (portId === null) {
      context.setHealth('error', NO_PORT.message);
      return NO_PORT;
    }
    backoff.cancelRetry();
    pendingOpen ??= settleWithTimeout(
      rig.midi.openPort(portId),
      timeoutOptions,
    ).then(handleOpenResult);
    return pendingOpen;
  }

  async function sendBytes(
    bytes: Uint8Array,
    expiryAtMs = Infinity,
  ): Promise<SendOutcome> {
    if (portId === null) {
      return NO_PORT;
    }
    if (!isOpen) {
      reconnect();
      return pendingSends.add(() => sendBytes(bytes), expiryAtMs);
    }
    const sentAtMs = rig.clock.now();
    const result = await settleWithTimeout(
      rig.midi.sendBytes(portId, bytes),
      timeoutOptions,
    );
    if (!result.ok) {
      markOffline(result);
      return result;
    }
    backoff.resetDelay();
    return createSentOutcome(sentAtMs);
  }

  async function test(): Promise<SendResult> {
    const result = await reconnect();
    return result.ok ? {ok: true, message: 'The MIDI port is open.'} : result;
  }

  function close(): void {
    isClosed = true;
    stopWatchingPorts();
    backoff.cancelRetry();
    pendingSends.failAll(SESSION_CLOSED);
  }

  reconnect();
  return {
    sendBytes,
    failPendingSends: pendingSends.failAll,
    test,
    reconnect,
    close,
  };
}
