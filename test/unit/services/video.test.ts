import {createFakeRig} from '../../fakes/fakeRig';
import {attachVideoPlayer, DEVICES} from '../../support/fakeDevices';
import {matchFailure, startServices} from '../../support/servicesHarness';

const CLOCK_OFFSET_MS = 70_000;

/** Returns at 1000 ms on the show clock. */
async function startWithPlayer() {
  const rig = createFakeRig();
  const player = attachVideoPlayer(rig, {
    ...DEVICES.video,
    clockOffsetMs: CLOCK_OFFSET_MS,
  });
  const services = await startServices([DEVICES.video], {rig});
  await services.advanceBy(1000);
  return {...services, player};
}

test('a player is told nothing but pings until a video cue needs it', async () => {
  const {player, getStatus} = await startWithPlayer();
  expect([getStatus(), player.target]).toEqual(['online', null]);
});

test('a slow network does not shift the time at which a clip is due', async () => {
  const {rig, player, fireCue, advanceBy} = await startWithPlayer();
  rig.udp.setBehavior({delayMs: 80});
  fireCue('video', {atMs: 5000}, {offsetMs: 250});
  await advanceBy(2000);
  expect(player.target.playback).toEqual({
    clip: 'intro.mp4',
    positionMs: 5250,
    dueAtMs: CLOCK_OFFSET_MS + 1000,
    isPaused: false,
  });
});

test('a restarted player rejoins on its new clock', async () => {
  const {rig, fireCue, advanceBy} = await startWithPlayer();
  fireCue('video');
  await advanceBy(5000);
  const player = attachVideoPlayer(rig, {
    ...DEVICES.video,
    clockOffsetMs: -6000,
  });
  await advanceBy(1000);
  expect(player.target.playback.dueAtMs).toBe(-5000);
});

test('a lost stop is repeated within 15 ms', async () => {
  const {rig, player, outputs, fireCue, advanceBy} = await startWithPlayer();
  fireCue('video');
  await advanceBy(1000);
  rig.udp.setBehavior({outcome: 'fail'});
  outputs.stopVideo();
  rig.udp.setBehavior({});
  await advanceBy(15);
  expect(player.target.playback).toBeNull();
});

test('resuming continues from the paused position', async () => {
  const {player, outputs, fireCue, advanceBy} = await startWithPlayer();
  fireCue('video');
  await advanceBy(2000);
  outputs.pauseVideo();
  await advanceBy(5000);
  outputs.resumeVideo();
  await advanceBy(0);
  expect(player.target.playback).toMatchObject({
    positionMs: 2000,
    dueAtMs: CLOCK_OFFSET_MS + 8000,
    isPaused: false,
  });
});

test('a seek applies to the playing clip', async () => {
  const {player, fireCue, advanceBy} = await startWithPlayer();
  fireCue('video');
  fireCue('video', {action: 'seek', clip: '', atMs: 9000});
  await advanceBy(0);
  expect(player.target.playback).toMatchObject({
    clip: 'intro.mp4',
    positionMs: 9000,
  });
});

test('a seek fails while nothing is playing', async () => {
  const {fireCue, advanceBy, logEvents} = await startWithPlayer();
  fireCue('video', {action: 'seek'});
  await advanceBy(0);
  expect(logEvents).toEqual([matchFailure('No clip is playing')]);
});

test('Panic stops the clip', async () => {
  const {player, outputs, fireCue, advanceBy} = await startWithPlayer();
  fireCue('video');
  outputs.panic();
  await advanceBy(0);
  expect(player.target.playback).toBeNull();
});

test('a clip that the player cannot play is one red entry', async () => {
  const {player, fireCue, advanceBy, getFailures} = await startWithPlayer();
  player.failedClip = 'intro.mp4';
  fireCue('video');
  await advanceBy(5000);
  expect(getFailures()).toEqual([matchFailure('cannot play “intro.mp4”')]);
});

test('a cue fails when the player has stopped answering', async () => {
  const {rig, fireCue, advanceBy, logEvents} = await startWithPlayer();
  rig.udp.setPeer(DEVICES.video.port, null);
  await advanceBy(5000);
  fireCue('video');
  await advanceBy(0);
  expect(logEvents).toEqual([matchFailure('not answering')]);
});

test('the first cue after a long network fault is not logged as failed', async () => {
  const {rig, fireCue, advanceBy, logEvents} = await startWithPlayer();
  rig.udp.setBehavior({outcome: 'fail'});
  await advanceBy(60_100);
  rig.udp.setBehavior({});
  fireCue('video');
  await advanceBy(0);
  expect(logEvents).toMatchObject([{ok: true}]);
});
