import noop from 'lodash/noop';
import {createFailure, SESSION_CLOSED} from '@/services/outcomes';
import type {DeviceContext, DeviceSession} from '@/services/session';
import type {SendResult} from '@/types';
import {listenToBthomeButton, type RemoteInputs} from './bthomeInput';

const TEST_TIMEOUT_MS = 5000;
const NO_PRESS = createFailure(
  'No press was heard. Tap Test, then press the remote within 5 seconds.',
);

/** Keyboard-like remotes share one listener, so their session only runs the Test. */
export function openRemoteSession(
  context: DeviceContext,
  inputs: RemoteInputs,
): DeviceSession {
  const {device, scheduler} = context;
  const stopListening =
    device.bleId === null ? noop : listenToBthomeButton(context, inputs);
  let finishTest: (result: SendResult) => void = noop;

  function test(): Promise<SendResult> {
    finishTest(NO_PRESS);
    return new Promise(resolve => {
      const cancelTimer = scheduler.scheduleAfter(TEST_TIMEOUT_MS, () =>
        finishTest(NO_PRESS),
      );
      const stopLearning = inputs.dispatcher.learnPress(device.id, ({button}) =>
        finishTest({ok: true, message: `Heard button ${button}.`}),
      );
      finishTest = result => {
        cancelTimer();
        stopLearning();
        resolve(result);
      };
    });
  }

  function close(): void {
    finishTest(SESSION_CLOSED);
    stopListening();
  }

  return {test, close};
}
