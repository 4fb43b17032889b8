import {getExpiryAtMs, TOO_LATE} from '@/document/lateCues';
import {encodeOscMessage} from '@/protocols/osc';
import {CANCELLED_BY_PANIC, CANCELLED_BY_STOP} from '@/services/outcomes';
import type {DeviceContext, Output, SendOutcome} from '@/services/session';
import {createUdpChannel} from '@/services/udp/channel';
import type {OscMessage} from '@/types';

const TEST_MESSAGE: OscMessage = {address: '/limecue/test', args: []};
// Lets the cues that fired just before Stop go out, so that only a backlog is dropped.
const STOP_GRACE_MS = 100;

interface OscOutput extends Output<'osc'> {
  /** Sends the sample with which a curve cue starts. */
  sendFirstSample(sample: OscMessage): Promise<SendOutcome>;
  sendNextSample(sample: OscMessage): void;
  cancelBacklog(): void;
}

/** An OSC target never confirms a message, so its status is never `online`. */
export function openOscOutput(context: DeviceContext): OscOutput {
  const channel = createUdpChannel({
    context,
    onFailureChange: failure =>
      context.setHealth(failure ? 'offline' : 'unknown', failure?.message),
  });
  const stream = channel.createStream();
  channel.reconnect();

  return {
    send: firedCue =>
      stream.sendCue('message', encodeOscMessage(firedCue.cue.payload), {
        atMs: getExpiryAtMs(firedCue),
        failure: TOO_LATE,
      }),
    sendFirstSample: sample =>
      stream.sendCue('sample', encodeOscMessage(sample)),
    sendNextSample: sample =>
      stream.sendRepeat('sample', encodeOscMessage(sample)),
    cancelBacklog: () =>
      stream.expireQueuedPackets({
        atMs: context.rig.clock.now() + STOP_GRACE_MS,
        failure: CANCELLED_BY_STOP,
      }),
    async test() {
      const bytes = encodeOscMessage(TEST_MESSAGE);
      const outcome = await stream.sendCue('message', bytes);
      const message = `Sent ${TEST_MESSAGE.address}. OSC has no reply, so look for it on the target.`;
      return outcome.ok ? {ok: true, message} : outcome;
    },
    reconnect: channel.reconnect,
    panic: () => channel.failQueuedPackets(CANCELLED_BY_PANIC),
    close: channel.close,
  };
}
