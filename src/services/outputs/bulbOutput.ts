import noop from 'lodash/noop';
import {
  createListLightsCall,
  createSetLightCall,
  type HueCall,
  READ_CONFIG_CALL,
} from '@/protocols/hue';
import {createBridgeClient} from '@/services/hue/bridgeClient';
import {createCommandQueue} from '@/services/hue/commandQueue';
import {requestBridgeKey} from '@/services/hue/pairing';
import {
  CANCELLED_BY_PANIC,
  createFailure,
  createSentOutcome,
  type Failure,
  SESSION_CLOSED,
} from '@/services/outcomes';
import type {DeviceContext, Output, SendOutcome} from '@/services/session';
import {settleWithTimeout} from '@/services/timers';
import type {BridgePairing, Bulb, BulbPayload, Result} from '@/types';
import {createTimer} from '@/utils/timer';

const POLL_INTERVAL_MS = 5000;
// Also excludes "." and "..", which URL parsers resolve even when escaped.
const LIGHT_ID_PATTERN = /^[\w-]+$/;
const NOT_PAIRED = createFailure('The bridge is not paired with this tablet.');
const NO_BULB = createFailure('No bulb is chosen.');
const KEYSTORE_FAILED = createFailure(
  'The tablet’s secure storage is not available. Try again.',
);

interface BulbOutput extends Output<'bulb'> {
  listBulbs(): Promise<Result<Bulb[]>>;
  pairBridge(): BridgePairing;
}

export function openBulbOutput(context: DeviceContext): BulbOutput {
  const {rig, scheduler, device} = context;
  const keystoreOptions = {rig, scheduler, rejectionFailure: KEYSTORE_FAILED};
  const callBridge = createBridgeClient({context, onReachability});
  const queue = createCommandQueue({scheduler, sendCommand});
  const pollTimer = createTimer(scheduler, pollBridge);
  let key: string | null = null;
  let cancelPairing: () => void = noop;

  function onReachability(failure: Failure | null): void {
    if (failure) {
      context.setHealth('offline', failure.message);
      return;
    }
    context.setNetworkBlocked(false);
    if (key === null) {
      context.setHealth('error', NOT_PAIRED.message);
    } else {
      context.setHealth('online');
    }
  }

  async function loadKey(): Promise<void> {
    if (key === null && device.credential !== null) {
      const storedKey = await settleWithTimeout(
        rig.secrets.readSecret(device.credential),
        keystoreOptions,
      );
      key ??= storedKey.ok ? storedKey.value : null;
    }
  }

  async function storeKey(newKey: string): Promise<Result<string>> {
    const credential = `hue-bridge-${device.id}`;
    try {
      await rig.secrets.writeSecret(credential, newKey);
    } catch {
      return KEYSTORE_FAILED;
    }
    key = newKey;
    context.setHealth('online');
    return {ok: true, value: credential};
  }

  async function pollBridge(): Promise<void> {
    pollTimer.start(POLL_INTERVAL_MS);
    await loadKey();
    if (pollTimer.isRunning()) {
      await callBridge(READ_CONFIG_CALL);
    }
  }

  async function callWithKey<Value>(
    createCall: (bridgeKey: string) => HueCall<Value>,
  ): Promise<Result<Value>> {
    // With the key in memory, the request leaves inside this call.
    if (key === null) {
      await loadKey();
    }
    return key === null ? NOT_PAIRED : callBridge(createCall(key));
  }

  async function sendCommand(payload: BulbPayload): Promise<SendOutcome> {
    const sentAtMs = rig.clock.now();
    const result = await callWithKey(bridgeKey =>
      createSetLightCall(bridgeKey, payload),
    );
    return result.ok ? createSentOutcome(sentAtMs) : result;
  }

  pollBridge();
  return {
    send: async ({cue: {payload}}) =>
      LIGHT_ID_PATTERN.test(payload.lightId) ? queue.enqueue(payload) : NO_BULB,
    listBulbs: () => callWithKey(createListLightsCall),
    pairBridge() {
      cancelPairing();
      const result = new Promise<Result<string>>(onResult => {
        cancelPairing = requestBridgeKey({
          rig,
          scheduler,
          callBridge,
          onResult,
        });
      }).then(newKey => (newKey.ok ? storeKey(newKey.value) : newKey));
      return {result, cancel: cancelPairing};
    },
    async test() {
      await loadKey();
      const config = await callBridge(READ_CONFIG_CALL);
      if (!config.ok) {
        return config;
      }
      const bulbs = await callWithKey(createListLightsCall);
      const detail = bulbs.ok
        ? `Bulbs found: ${bulbs.value.length}.`
        : bulbs.message;
      const message = `“${config.value.name}” answered. ${detail}`;
      return {ok: bulbs.ok, message};
    },
    reconnect: pollBridge,
    panic: () => queue.failAll(CANCELLED_BY_PANIC),
    close() {
      pollTimer.stop();
      cancelPairing();
      queue.failAll(SESSION_CLOSED);
    },
  };
}
