import times from 'lodash/times';
import {
  type ClipPosition,
  decodeVideoMessage,
  encodeVideoMessage,
  getPlaybackPositionMs,
  type VideoPlayback,
} from '@/protocols/video';
import {CANCELLED_BY_PANIC, createFailure} from '@/services/outcomes';
import type {DeviceContext, Output} from '@/services/session';
import {createBackoff} from '@/services/timers';
import {openPolledChannel} from '@/services/udp/polledChannel';
import {createClockEstimator} from './videoClock';

// The first repeats are quick, so that one lost packet delays a cue by under a frame.
const REPEAT_DELAYS_MS = [15, 35, 100, 500];
const FINAL_STOP_COUNT = 3;

interface VideoOutput extends Output<'video'> {
  preloadClip(clipPosition: ClipPosition): void;
  /** Every player must be given the same `atMs` to stay in step. */
  setPaused(isPaused: boolean, atMs: number): void;
  stopPlayback(): void;
}

export function openVideoOutput(context: DeviceContext): VideoOutput {
  const {clock} = context.rig;
  const sessionId = `${clock.getWallTimeMs()}-${clock.now()}`;
  const clockEstimator = createClockEstimator();
  const repeater = createBackoff(
    context.scheduler,
    REPEAT_DELAYS_MS,
    sendState,
  );
  const channel = openPolledChannel({
    context,
    pollIntervalMs: 500,
    maxMissedPolls: 8,
    isReplyOptional: false,
    noReplyMessage: 'No player answered. Check that it is running.',
    createPoll: () => encodeVideoMessage({type: 'ping', sentAtMs: clock.now()}),
    onPacket: handlePacket,
  });
  const stream = channel.createStream();
  let playback: VideoPlayback | null = null;
  let preload: ClipPosition | null = null;
  let sequenceNumber = 0;
  let isClipFailureLogged = false;

  function handlePacket(bytes: Uint8Array): void {
    const receivedAtMs = clock.now();
    const pong = decodeVideoMessage(bytes);
    if (pong?.type !== 'pong') {
      return;
    }
    clockEstimator.addPong(pong, receivedAtMs);
    if (pong.failedClip === null) {
      channel.recordReply({ok: true, message: 'The player answered.'});
      return;
    }
    const failure = createFailure(
      `The player cannot play “${pong.failedClip}”. Check its media folder.`,
    );
    channel.recordReply(failure);
    if (pong.failedClip === playback?.clip && !isClipFailureLogged) {
      isClipFailureLogged = true;
      context.logResult(failure);
    }
  }

  function encodeNextState(): Uint8Array {
    sequenceNumber += 1;
    return encodeVideoMessage({
      type: 'state',
      sessionId,
      sequenceNumber,
      sentAtMs: clock.now(),
      clock: clockEstimator.getEstimate(),
      playback,
      preload,
    });
  }

  function sendState(): void {
    stream.sendUnlogged('state', encodeNextState());
    repeater.scheduleRetry();
  }

  function sendChangedState(): void {
    repeater.resetDelay();
    sendState();
  }

  function stopPlayback(): void {
    playback = null;
    sendChangedState();
  }

  return {
    async send({cue, dueAtMs, offsetMs}) {
      const {action, atMs} = cue.payload;
      const clip = action === 'seek' ? playback?.clip : cue.payload.clip;
      if (action === 'stop') {
        playback = null;
      } else if (clip) {
        playback = {
          clip,
          positionMs: atMs + offsetMs,
          dueAtMs,
          isPaused: false,
        };
      } else {
        return createFailure(
          action === 'seek' ? 'No clip is playing.' : 'No clip is named.',
        );
      }
      const pendingOutcome = stream.sendCue('state', encodeNextState());
      isClipFailureLogged = false;
      repeater.resetDelay();
      repeater.scheduleRetry();
      const outcome = await pendingOutcome;
      return outcome.ok && channel.isUnresponsive()
        ? createFailure('The player is not answering.')
        : outcome;
    },
    preloadClip(clipPosition) {
      preload = clipPosition;
      sendChangedState();
    },
    setPaused(isPaused, atMs) {
      if (playback && playback.isPaused !== isPaused) {
        const positionMs = getPlaybackPositionMs(playback, atMs);
        playback = {...playback, positionMs, dueAtMs: atMs, isPaused};
        sendChangedState();
      }
    },
    stopPlayback,
    test: channel.test,
    reconnect: channel.reconnect,
    panic() {
      channel.failQueuedPackets(CANCELLED_BY_PANIC);
      stopPlayback();
    },
    close() {
      repeater.cancelRetry();
      playback = null;
      if (sequenceNumber > 0) {
        // No repeat follows, so the final stop is sent several times at once.
        times(FINAL_STOP_COUNT, () =>
          stream.sendUnlogged('message', encodeNextState()),
        );
      }
      channel.close();
    },
  };
}
