import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {connect} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {waitUntil} from '../../support/waitUntil';
import {requireTools, runTool} from './tools';

export const CLIP_NAME = 'test clip.mp4';

/** Creates a temporary directory that holds a one-minute clip at 30 frames a second. */
export function createMediaDirectory() {
  requireTools('ffmpeg');
  const directory = mkdtempSync(join(tmpdir(), 'limecue-media-'));
  runTool('ffmpeg', [
    ...['-f', 'lavfi', '-i', 'testsrc=size=160x90:rate=30'],
    ...['-f', 'lavfi', '-i', 'sine'],
    ...['-t', '60', '-c:v', 'mpeg4', '-g', '150', join(directory, CLIP_NAME)],
  ]);
  return directory;
}

async function readMpvProperty(socketPath: string, name: string) {
  const socket = connect(socketPath);
  try {
    await once(socket, 'connect');
    socket.write(`${JSON.stringify({command: ['get_property', name]})}\n`);
    for await (const line of createInterface({input: socket})) {
      const {event, data} = JSON.parse(line);
      if (!event) {
        return data;
      }
    }
  } finally {
    socket.end();
  }
}

/** Starts the real player on loopback, with no window, and observes its mpv directly. */
export async function startVideoPlayer(mediaDirectory: string) {
  requireTools('mpv');
  const socketDirectory = mkdtempSync(join(tmpdir(), 'limecue-mpv-'));
  const socketPath = join(socketDirectory, 'ipc');
  const child = spawn(
    process.execPath,
    [
      ...['--import', 'tsx', 'player/main.ts'],
      ...['--listen', '127.0.0.1:0', '--media', mediaDirectory, '--'],
      ...['--vo=null', '--ao=null', '--really-quiet'],
      `--input-ipc-server=${socketPath}`,
    ],
    {stdio: ['ignore', 'pipe', 'inherit']},
  );
  const exit = once(child, 'exit');
  const [banner] = await Promise.race([once(child.stdout, 'data'), exit]);
  if (child.exitCode !== null) {
    throw new Error(`The player exited with code ${child.exitCode}`);
  }
  const getProperty = (name: string) => readMpvProperty(socketPath, name);
  await waitUntil(() => getProperty('idle-active').catch(() => false));

  return {
    port: Number(/:(\d+)/.exec(banner)?.[1]),
    getProperty,
    /** The current frame's time, or NaN while no clip is loaded. */
    getPositionMs: async () => (await getProperty('time-pos')) * 1000,
    async close() {
      child.kill();
      await exit;
      rmSync(socketDirectory, {recursive: true});
    },
  };
}
