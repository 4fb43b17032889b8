import {PAIR_CALL} from '@/protocols/hue';
import {createFailure, TIMED_OUT} from '@/services/outcomes';
import type {ServiceContext} from '@/services/session';
import type {Result} from '@/types';
import {createTimer} from '@/utils/timer';
import {
  BRIDGE_UNREACHABLE,
  type CallBridge,
  LINK_BUTTON_NOT_PRESSED,
  NOT_A_BRIDGE,
} from './bridgeClient';

const RETRY_INTERVAL_MS = 1000;
const PAIRING_TIMEOUT_MS = 60_000;
const HTTPS_HINT =
  'A Bridge Pro may accept only HTTPS, which Limecue does not use.';

interface KeyRequestOptions extends ServiceContext {
  callBridge: CallBridge;
  /** Called once, with the bridge's new key or with the failure. */
  onResult(key: Result<string>): void;
}

/** Asks for a key until the link button is pressed. Returns a cancel function. */
export function requestBridgeKey({
  rig,
  scheduler,
  callBridge,
  onResult,
}: KeyRequestOptions): () => void {
  const deadlineMs = rig.clock.now() + PAIRING_TIMEOUT_MS;
  const retryTimer = createTimer(scheduler, attemptPairing);
  let hasBridgeAnswered = false;
  let isFinished = false;

  function finish(result: Result<string>): void {
    retryTimer.stop();
    if (!isFinished) {
      isFinished = true;
      onResult(result);
    }
  }

  async function attemptPairing(): Promise<void> {
    const result = await callBridge(PAIR_CALL);
    const isRetryable =
      result === LINK_BUTTON_NOT_PRESSED ||
      (result === TIMED_OUT && hasBridgeAnswered);
    if (isRetryable && !isFinished && rig.clock.now() < deadlineMs) {
      hasBridgeAnswered = true;
      retryTimer.start(RETRY_INTERVAL_MS);
    } else if (result === BRIDGE_UNREACHABLE || result === NOT_A_BRIDGE) {
      finish(createFailure(`${result.message} ${HTTPS_HINT}`));
    } else {
      finish(result);
    }
  }

  attemptPairing();
  return () => finish(createFailure('Pairing was cancelled.'));
}
