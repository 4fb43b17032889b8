import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {createNodeRig} from '../../dev/node/nodeRig';
import {buildDevice} from '../support/builders';
import {matchFailure, startServices} from '../support/servicesHarness';
import {waitUntil} from '../support/waitUntil';
import {runTool} from './support/tools';
import {
  CLIP_NAME,
  createMediaDirectory,
  startVideoPlayer,
} from './support/videoPlayer';

// Wide enough for a busy machine. `npm run bench` measures the real error.
const POSITION_TOLERANCE_MS = 250;

let mediaDirectory;
let players = [];
let services;

function fireVideoCue(payload) {
  const playerIds = players.map(({port}) => `player-${port}`);
  services.fireCue('video', {playerIds, clip: CLIP_NAME, ...payload});
}

function waitForPlayers(isDone) {
  return Promise.all(players.map(player => waitUntil(() => isDone(player))));
}

function readProperty(name) {
  return Promise.all(players.map(player => player.getProperty(name)));
}

/** Fires a cue and waits until both players are running on its clock. */
async function followCue(action, atMs) {
  const originMs = performance.now() - atMs;
  fireVideoCue({action, atMs});
  await waitForPlayers(async player => {
    const positionMs = await player.getPositionMs();
    const errorMs = Math.abs(performance.now() - originMs - positionMs);
    return positionMs > atMs + 500 && errorMs < POSITION_TOLERANCE_MS;
  });
}

jest.setTimeout(60_000);

beforeAll(async () => {
  mediaDirectory = createMediaDirectory();
  players = await Promise.all([
    startVideoPlayer(mediaDirectory),
    startVideoPlayer(mediaDirectory),
  ]);
});

beforeEach(async () => {
  services = await startServices(
    players.map(({port}) => buildDevice('video', {id: `player-${port}`, port})),
    {rig: createNodeRig({allowLan: false})},
  );
});

afterEach(() => services.setActive(false));

afterAll(async () => {
  await Promise.all(players.map(player => player.close()));
  rmSync(mediaDirectory, {recursive: true});
});

test('two players play from the cue’s position', async () => {
  await followCue('play', 7000);
  expect(await readProperty('filename')).toEqual([CLIP_NAME, CLIP_NAME]);
});

test('two players seek between keyframes and keep playing', async () => {
  await followCue('play', 0);
  await followCue('seek', 32_500);
  expect(await readProperty('pause')).toEqual([false, false]);
});

test('two players stop', async () => {
  await followCue('play', 0);
  fireVideoCue({action: 'stop'});
  await waitForPlayers(player => player.getProperty('pause'));
  expect(await readProperty('core-idle')).toEqual([true, true]);
});

test('a still image is shown', async () => {
  const args = ['-f', 'lavfi', '-i', 'testsrc', '-frames:v', '1'];
  runTool('ffmpeg', [...args, join(mediaDirectory, 'logo.png')]);
  fireVideoCue({clip: 'logo.png'});
  await waitForPlayers(
    async player => (await player.getProperty('video-format')) === 'png',
  );
  expect(services.getFailures()).toEqual([]);
});

test.each([
  ['damaged.mp4', 'not a video'],
  ['playlist.m3u', `#EXTM3U\n${CLIP_NAME}\n`],
])('%s is refused with one red entry per player', async (clip, content) => {
  writeFileSync(join(mediaDirectory, clip), content);
  fireVideoCue({clip});
  await waitUntil(() => services.getFailures().length >= 2);
  const failure = matchFailure(`cannot play “${clip}”`);
  expect(services.getFailures()).toEqual([failure, failure]);
});
