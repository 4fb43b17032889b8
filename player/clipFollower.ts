import clamp from 'lodash/clamp';
import inRange from 'lodash/inRange';
import {getPlaybackPositionMs, type VideoPlayback} from '@/protocols/video';
import type {Clock} from '@/types';
import type {Screen} from './mpvScreen';

const MAX_START_LATENESS_MS = 20;
const MAX_NUDGED_ERROR_MS = 500;
const MAX_SPEED_CHANGE = 0.05;
/** The speed is set to remove the current error within this time. */
const CORRECTION_TIME_MS = 600;
/** The reported position moves in whole frames, so errors are averaged. */
const ERROR_SMOOTHING = 0.15;
const MIN_SEEK_LEAD_MS = 100;
const MAX_JOIN_SEEKS = 3;

export interface FollowerOptions {
  screen: Screen;
  clock: Pick<Clock, 'now'>;
  sleep(durationMs: number): Promise<unknown>;
}

/** Keeps one loaded clip, initially paused at 0, on the show's clock. */
export function createClipFollower(
  {screen, clock, sleep}: FollowerOptions,
  durationMs: number,
) {
  let isPlaying = false;
  /** While paused, the position that was asked for and the frame that mpv chose. */
  let held = {requestedMs: 0, frameMs: 0};
  let averageErrorMs = 0;

  async function pause(): Promise<void> {
    if (isPlaying) {
      isPlaying = false;
      await screen.setPaused(true);
      const frameMs = await screen.getPositionMs();
      held = {requestedMs: frameMs, frameMs};
    }
  }

  async function holdAt(requestedMs: number): Promise<void> {
    await pause();
    if (requestedMs !== held.requestedMs) {
      await screen.seekTo(Math.min(requestedMs, durationMs));
      held = {requestedMs, frameMs: await screen.getPositionMs()};
    }
  }

  /** A seek takes time, so it aims ahead and waits for that frame to be due. */
  async function joinPlayback(playback: VideoPlayback): Promise<void> {
    const getWaitMs = () =>
      held.frameMs - getPlaybackPositionMs(playback, clock.now());
    let leadMs = MIN_SEEK_LEAD_MS;
    await pause();
    for (let seekCount = 0; seekCount < MAX_JOIN_SEEKS; seekCount++) {
      if (inRange(getWaitMs(), -MAX_START_LATENESS_MS, MAX_NUDGED_ERROR_MS)) {
        break;
      }
      const seekStartMs = clock.now();
      await holdAt(getPlaybackPositionMs(playback, seekStartMs + leadMs));
      leadMs = MIN_SEEK_LEAD_MS + (clock.now() - seekStartMs);
    }
    await sleep(clamp(getWaitMs(), 0, MAX_NUDGED_ERROR_MS));
    isPlaying = true;
    averageErrorMs = 0;
    await Promise.all([screen.setSpeed(1), screen.setPaused(false)]);
  }

  /** Call repeatedly while `playback` is current. */
  async function followPlayback(playback: VideoPlayback): Promise<void> {
    if (playback.isPaused) {
      return holdAt(playback.positionMs);
    }
    if (!isPlaying) {
      return joinPlayback(playback);
    }
    const positionMs = await screen.getPositionMs();
    const errorMs = getPlaybackPositionMs(playback, clock.now()) - positionMs;
    if (Math.abs(errorMs) > MAX_NUDGED_ERROR_MS) {
      return joinPlayback(playback);
    }
    averageErrorMs += (errorMs - averageErrorMs) * ERROR_SMOOTHING;
    const speedChange = averageErrorMs / CORRECTION_TIME_MS;
    await screen.setSpeed(
      1 + clamp(speedChange, -MAX_SPEED_CHANGE, MAX_SPEED_CHANGE),
    );
  }

  return {holdAt, pause, followPlayback};
}

export type ClipFollower = ReturnType<typeof createClipFollower>;
