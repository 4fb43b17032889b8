import {createSocket, type Socket} from 'node:dgram';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import type {UdpAddress} from '@/types';
import {getErrorMessage, UserError} from '@/utils/errors';
import {resolveClipPath} from './clipPath';
import {startMpv} from './mpvProcess';
import {createMpvScreen} from './mpvScreen';
import {parsePlayerOptions} from './options';
import {createVideoReceiver} from './receiver';
import {createSynchronizer} from './synchronizer';

async function bindSocket({host, port}: UdpAddress): Promise<Socket> {
  const socket = createSocket('udp4');
  await once(socket.bind(port, host), 'listening').catch(error => {
    throw new UserError(
      `Cannot listen on ${host}:${port} (${error.code}). The address must be this computer’s, and the port free.`,
    );
  });
  return socket.on('error', error => console.error(error.message));
}

async function runPlayer(): Promise<void> {
  // npm runs scripts in the project's root, and keeps the user's directory here.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const {address, mediaDirectory, mpvArguments} = parsePlayerOptions(
    process.argv.slice(2),
    workingDirectory,
  );
  const socket = await bindSocket(address);
  const mpv = await startMpv(mpvArguments);
  mpv.child.on('exit', exitCode => process.exit(exitCode ?? 1));

  const synchronizer = createSynchronizer({
    screen: createMpvScreen(mpv),
    clock: performance,
    sleep,
    resolveClipPath: clip => resolveClipPath(mediaDirectory, clip),
    onClipError: (clip, message) =>
      console.error(`Cannot play ${JSON.stringify(clip)}. ${message}`),
  });
  const receiver = createVideoReceiver({
    clock: performance,
    onTarget: synchronizer.setTarget,
    getFailedClip: synchronizer.getFailedClip,
  });
  socket.on('message', (bytes, sender) => {
    const reply = receiver.handlePacket(bytes);
    // UDP allows a source port of 0, to which `send` throws.
    if (reply && sender.port > 0) {
      socket.send(reply, sender.port, sender.address);
    }
  });
  console.log(
    `Listening on ${address.host}:${
      socket.address().port
    }, with clips from ${mediaDirectory}`,
  );
}

runPlayer().catch(error => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
