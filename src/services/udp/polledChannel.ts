import {TIMED_OUT} from '@/services/outcomes';
import type {DeviceContext} from '@/services/session';
import {settleWithTimeout} from '@/services/timers';
import type {SendResult} from '@/types';
import {createTimer} from '@/utils/timer';
import {createUdpChannel} from './channel';

interface PolledChannelOptions {
  context: DeviceContext;
  pollIntervalMs: number;
  maxMissedPolls: number;
  /** When true, a device that has never replied is `unknown`, not `offline`. */
  isReplyOptional: boolean;
  /** User-facing explanation for a device that has never replied. */
  noReplyMessage: string;
  createPoll(): Uint8Array;
  onPacket(bytes: Uint8Array): void;
}

/** A UDP channel whose device's health follows its replies to a poll. */
export function openPolledChannel(options: PolledChannelOptions) {
  const {context, noReplyMessage} = options;
  const {rig, scheduler} = context;
  const channel = createUdpChannel({
    context,
    onPacket: options.onPacket,
    onFailureChange(failure) {
      sendFailure = failure;
      hasRepliedSinceFailure &&= failure === null;
      updateHealth();
    },
  });
  const pollStream = channel.createStream();
  const pollTimer = createTimer(scheduler, sendPoll);
  const replyListeners = new Set<(reply: SendResult) => void>();
  let sendFailure: SendResult | null = null;
  let lastReply: SendResult | null = null;
  let unansweredPollCount = 0;
  let hasRepliedSinceFailure = false;

  function isUnresponsive(): boolean {
    // The newest poll has not been missed yet.
    const missedPollCount = unansweredPollCount - 1;
    const isReplyExpected = lastReply !== null || !options.isReplyOptional;
    return isReplyExpected && missedPollCount >= options.maxMissedPolls;
  }

  function updateHealth(): void {
    if (sendFailure) {
      context.setHealth('offline', sendFailure.message);
    } else if (isUnresponsive()) {
      const message = lastReply ? 'It has stopped answering.' : noReplyMessage;
      context.setHealth('offline', message);
    } else if (!lastReply || !hasRepliedSinceFailure) {
      context.setHealth('unknown');
    } else if (lastReply.ok) {
      context.setHealth('online');
    } else {
      context.setHealth('error', lastReply.message);
    }
  }

  function sendPoll(): void {
    // A poll that cannot be sent says nothing about the device.
    if (!sendFailure) {
      unansweredPollCount += 1;
    }
    pollTimer.start(options.pollIntervalMs);
    pollStream.sendUnlogged('state', options.createPoll());
    updateHealth();
  }

  function reconnect(): void {
    channel.reconnect();
    sendPoll();
  }

  /** `reply` describes what the device said, and is the result of a Test. */
  function recordReply(reply: SendResult): void {
    lastReply = reply;
    unansweredPollCount = 0;
    hasRepliedSinceFailure = true;
    updateHealth();
    replyListeners.forEach(listener => listener(reply));
    replyListeners.clear();
  }

  async function test(): Promise<SendResult> {
    const nextReply = new Promise<SendResult>(resolve =>
      replyListeners.add(resolve),
    );
    const [outcome, reply] = await Promise.all([
      pollStream.sendCue('state', options.createPoll()),
      settleWithTimeout(nextReply, {
        rig,
        scheduler,
        rejectionFailure: TIMED_OUT,
      }),
    ]);
    if (reply.ok) {
      return reply.value;
    }
    return {ok: false, message: outcome.ok ? noReplyMessage : outcome.message};
  }

  function close(): void {
    pollTimer.stop();
    channel.close();
  }

  reconnect();
  return {...channel, recordReply, isUnresponsive, test, reconnect, close};
}
