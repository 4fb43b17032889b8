import {getPlaybackPositionMs, type VideoPlayback} from '@/protocols/video';
import {getErrorMessage} from '@/utils/errors';
import {
  type ClipFollower,
  createClipFollower,
  type FollowerOptions,
} from './clipFollower';
import type {VideoTarget} from './receiver';

// Not a multiple of a common frame period, so samples fall on every frame phase.
const UPDATE_INTERVAL_MS = 23;

interface SynchronizerOptions extends FollowerOptions {
  resolveClipPath(clip: string): Promise<string>;
  onClipError(clip: string, message: string): void;
}

/** Brings the screen to the newest target, one step at a time. */
export function createSynchronizer(options: SynchronizerOptions) {
  const {screen, clock, sleep} = options;
  const durationMsByClip = new Map<string, number>();
  let target: VideoTarget = {playback: null, preload: null};
  let loadedClip: string | null = null;
  /** Null for a still image, and before the first clip. */
  let follower: ClipFollower | null = null;
  let failedClip: string | null = null;
  let isBlack = false;
  let isUpdating = false;

  function hasEnded(playback: VideoPlayback): boolean {
    const endMs = durationMsByClip.get(playback.clip) || Infinity;
    return getPlaybackPositionMs(playback, clock.now()) >= endMs;
  }

  async function setBlackout(shouldBeBlack: boolean): Promise<void> {
    if (shouldBeBlack !== isBlack) {
      isBlack = shouldBeBlack;
      await screen.setBlackout(isBlack);
    }
  }

  async function hideClip(): Promise<void> {
    await Promise.all([setBlackout(true), follower?.pause()]);
  }

  async function loadClip(clip: string): Promise<void> {
    await hideClip();
    const durationMs = await screen.loadFile(
      await options.resolveClipPath(clip),
    );
    durationMsByClip.set(clip, durationMs);
    follower = durationMs > 0 ? createClipFollower(options, durationMs) : null;
    loadedClip = clip;
  }

  /** Returns whether another step is needed for the same target. */
  async function runStep(): Promise<boolean> {
    const {preload} = target;
    const playback =
      target.playback && !hasEnded(target.playback) ? target.playback : null;
    const clip = (playback ?? preload)?.clip ?? null;
    const needsLoad = clip !== null && clip !== loadedClip;
    try {
      if (needsLoad) {
        await loadClip(clip);
      } else if (playback) {
        await follower?.followPlayback(playback);
        // A stop can arrive during a seek, and must not flash a frame.
        await setBlackout(target.playback?.clip !== clip);
        await sleep(UPDATE_INTERVAL_MS);
      } else {
        await hideClip();
        await (preload && follower?.holdAt(preload.positionMs));
      }
    } catch (error) {
      handleClipError(clip, error);
      return false;
    }
    failedClip = null;
    return needsLoad || playback !== null;
  }

  /** The clip is tried again with the next target, which the app repeats. */
  function handleClipError(clip: string | null, error: unknown): void {
    if (clip !== null && clip !== failedClip) {
      options.onClipError(clip, getErrorMessage(error));
    }
    failedClip = clip;
    loadedClip = null;
  }

  async function setTarget(nextTarget: VideoTarget): Promise<void> {
    target = nextTarget;
    if (isUpdating) {
      return;
    }
    isUpdating = true;
    while (isUpdating) {
      const stepTarget = target;
      isUpdating = (await runStep()) || target !== stepTarget;
    }
  }

  return {setTarget, getFailedClip: () => failedClip};
}
