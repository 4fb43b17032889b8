import {UserError} from '@/utils/errors';
import type {SendOutcome} from './session';

export interface Failure {
  ok: false;
  message: string;
}

export function createFailure(message: string): Failure {
  return {ok: false, message};
}

/** Only a `UserError` is quoted: other errors are technical, and can contain a URL. */
export function describeError(error: unknown, fallback: Failure): Failure {
  return error instanceof UserError ? createFailure(error.message) : fallback;
}

export function createSentOutcome(sentAtMs: number): SendOutcome {
  return {ok: true, message: 'Sent.', sentAtMs};
}

export const TIMED_OUT = createFailure('Timed out after 1 s.');
export const NO_LINK = createFailure('No Wi-Fi or Ethernet connection.');
export const NO_ADDRESS = createFailure('Enter its IP address in Devices.');
export const CANCELLED_BY_PANIC = createFailure('Cancelled by Panic.');
export const CANCELLED_BY_STOP = createFailure('Cancelled by Stop.');
export const SESSION_CLOSED = createFailure(
  'Cancelled, because the show was closed or the device was changed.',
);
export const NO_DEVICE = createFailure(
  'No device is chosen, or it was removed.',
);
