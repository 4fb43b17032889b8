import {isIPv4} from 'node:net';
import {UserError} from '@/utils/errors';

export interface NetworkScope {
  /** When false, nothing is sent to or received from another computer. */
  allowLan: boolean;
}

/** Returns null if `host` is within the scope. */
export function getDestinationError(
  host: string,
  {allowLan}: NetworkScope,
): UserError | null {
  const isLoopback = isIPv4(host) && host.startsWith('127.');
  return allowLan || isLoopback
    ? null
    : new UserError(
        `${host} is not on this computer. Start with --lan to send to other devices.`,
      );
}
