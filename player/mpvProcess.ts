import {spawn} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Duplex} from 'node:stream';
import noop from 'lodash/noop';
import {UserError} from '@/utils/errors';

const IPC_FILE_DESCRIPTOR = 3;
const REPLY_TIMEOUT_MS = 10_000;
const MPV_ARGUMENTS = [
  // mpv quits when this connection closes, so it cannot outlive the player.
  `--input-ipc-client=fd://${IPC_FILE_DESCRIPTOR}`,
  '--no-config',
  '--msg-level=all=error',
  '--idle=yes',
  '--force-window=yes',
  '--fullscreen',
  '--osc=no',
  '--pause',
  '--keep-open=yes',
  '--image-display-duration=inf',
  // Inserting this filter at each change of speed would be audible.
  '--af=scaletempo2',
  // A playlist or a sidecar file could name a URL or a file elsewhere.
  '--access-references=no',
  '--autoload-files=no',
  '--ytdl=no',
];

interface MpvMessage {
  request_id?: number;
  error?: string;
  data?: unknown;
  event?: string;
  reason?: string;
  file_error?: string;
}

/** Starts mpv and speaks its JSON IPC protocol. */
export async function startMpv(extraArguments: string[]) {
  const child = spawn('mpv', [...MPV_ARGUMENTS, ...extraArguments], {
    stdio: ['ignore', 'inherit', 'inherit', 'pipe'],
  });
  await once(child, 'spawn').catch(() => {
    throw new UserError('mpv could not be started. Install it first.');
  });
  const connection = child.stdio[IPC_FILE_DESCRIPTOR] as Duplex;
  const messages = new EventEmitter();
  // A broken connection means that mpv is exiting, which `child` reports.
  connection.on('error', noop);
  createInterface({input: connection})
    .on('line', line => messages.emit('message', JSON.parse(line)))
    .on('error', noop);

  function waitForMessage(isMatch: (message: MpvMessage) => boolean) {
    return new Promise<MpvMessage>((resolve, reject) => {
      const timeout = setTimeout(() => {
        messages.off('message', handleMessage);
        reject(new Error(`mpv did not reply within ${REPLY_TIMEOUT_MS} ms`));
      }, REPLY_TIMEOUT_MS);
      function handleMessage(message: MpvMessage): void {
        if (isMatch(message)) {
          clearTimeout(timeout);
          messages.off('message', handleMessage);
          resolve(message);
        }
      }
      messages.on('message', handleMessage);
    });
  }

  let requestCount = 0;

  /** `command` is an array of positional arguments or an object of named ones. */
  function sendCommand(command: object): Promise<MpvMessage> {
    const requestId = ++requestCount;
    connection.write(`${JSON.stringify({command, request_id: requestId})}\n`);
    return waitForMessage(message => message.request_id === requestId);
  }

  return {child, sendCommand, waitForMessage};
}

export type MpvProcess = Awaited<ReturnType<typeof startMpv>>;
