import {randomUUID} from 'node:crypto';
import {
  decodeVideoMessage,
  encodeVideoMessage,
  type VideoState,
} from '@/protocols/video';
import type {Clock} from '@/types';

/** The requested state, with `playback.dueAtMs` converted to the player's clock. */
export type VideoTarget = Pick<VideoState, 'playback' | 'preload'>;

interface VideoReceiverOptions {
  clock: Pick<Clock, 'now'>;
  /** Called for every accepted state message, including repetitions. */
  onTarget(target: VideoTarget): void;
  getFailedClip(): string | null;
}

/** The player's side of the protocol, independent of sockets and of mpv. */
export function createVideoReceiver({
  clock,
  onTarget,
  getFailedClip,
}: VideoReceiverOptions) {
  const instanceId = randomUUID();
  let latestState: VideoState | null = null;

  function acceptState(state: VideoState): void {
    if (
      state.sessionId === latestState?.sessionId &&
      state.sequenceNumber <= latestState.sequenceNumber
    ) {
      return;
    }
    latestState = state;
    // Until this instance has answered a ping, the transit time is taken as 0.
    const offsetMs =
      state.clock?.instanceId === instanceId
        ? state.clock.offsetMs
        : clock.now() - state.sentAtMs;
    const {playback, preload} = state;
    onTarget({
      playback: playback && {...playback, dueAtMs: playback.dueAtMs + offsetMs},
      preload,
    });
  }

  /** Returns the reply to send to the packet's source, if there is one. */
  function handlePacket(bytes: Uint8Array): Uint8Array | null {
    const message = decodeVideoMessage(bytes);
    if (message?.type === 'ping') {
      return encodeVideoMessage({
        type: 'pong',
        pingSentAtMs: message.sentAtMs,
        instanceId,
        playerTimeMs: clock.now(),
        failedClip: getFailedClip(),
      });
    }
    if (message?.type === 'state') {
      acceptState(message);
    }
    return null;
  }

  return {handlePacket};
}
