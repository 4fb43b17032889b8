import {realpathSync, statSync} from 'node:fs';
import {isIPv4} from 'node:net';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {VIDEO_PLAYER_PORT} from '@/config/deviceKinds';
import {RANGES} from '@/config/limits';
import type {UdpAddress} from '@/types';
import {UserError} from '@/utils/errors';

const USAGE =
  'Usage: npm run player -- --listen ADDRESS[:PORT] --media FOLDER [-- MPV_OPTION...]';

interface PlayerOptions {
  /** Port 0 binds an ephemeral port. */
  address: UdpAddress;
  /** Absolute, with symbolic links resolved. */
  mediaDirectory: string;
  mpvArguments: string[];
}

function parseAddress(text: string): UdpAddress {
  const [, host = '', port = VIDEO_PLAYER_PORT] =
    /^([^:]+)(?::(\d+))?$/.exec(text.trim()) ?? [];
  if (!isIPv4(host) || Number(port) > RANGES.networkPort.max) {
    throw new UserError(
      `--listen needs an IPv4 address such as 192.168.1.20 or 192.168.1.20:${VIDEO_PLAYER_PORT}, not “${text}”.`,
    );
  }
  return {host, port: Number(port)};
}

/** A relative `--media` path is resolved against `workingDirectory`. */
export function parsePlayerOptions(
  args: string[],
  workingDirectory: string,
): PlayerOptions {
  const {values, positionals} = parseArgs({
    args,
    options: {listen: {type: 'string'}, media: {type: 'string'}},
    allowPositionals: true,
  });
  if (
    !values.listen ||
    !values.media ||
    positionals.some(argument => !argument.startsWith('--'))
  ) {
    throw new UserError(USAGE);
  }
  const mediaPath = resolve(workingDirectory, values.media);
  if (!statSync(mediaPath, {throwIfNoEntry: false})?.isDirectory()) {
    throw new UserError(`--media needs a folder, and ${mediaPath} is not one.`);
  }
  return {
    address: parseAddress(values.listen),
    mediaDirectory: realpathSync(mediaPath),
    mpvArguments: positionals,
  };
}
