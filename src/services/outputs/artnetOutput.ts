import {takesUniverse} from '@/document/devices';
import {
  ART_POLL_PACKET,
  createArtDmxPacket,
  decodeArtPollReply,
  writeArtDmxFrame,
} from '@/protocols/artnet';
import {CANCELLED_BY_PANIC} from '@/services/outcomes';
import type {DeviceContext, SendOutcome} from '@/services/session';
import type {ArtnetListener} from '@/services/udp/artnetListener';
import type {UdpStream} from '@/services/udp/channel';
import {openPolledChannel} from '@/services/udp/polledChannel';

interface UniverseOutput {
  stream: UdpStream;
  packet: Uint8Array;
}

export function openArtnetOutput(
  context: DeviceContext,
  listener: ArtnetListener,
) {
  const {device} = context;
  const outputByUniverse = new Map<number, UniverseOutput>();
  const stopListening = listener.subscribe(({bytes, sender}) => {
    if (sender.host === device.host) {
      handlePacket(bytes);
    }
  });
  const channel = openPolledChannel({
    context,
    pollIntervalMs: 3000,
    maxMissedPolls: 3,
    isReplyOptional: true,
    noReplyMessage:
      'No node answered. Some nodes never do, so DMX is sent anyway.',
    createPoll: () => ART_POLL_PACKET,
    onPacket: handlePacket,
  });

  function handlePacket(bytes: Uint8Array): void {
    const reply = decodeArtPollReply(bytes);
    if (reply) {
      const subject = reply.name ? `The node “${reply.name}”` : 'The node';
      channel.recordReply({ok: true, message: `${subject} answered.`});
    }
  }

  function writeFrame(universe: number, levels: Uint8Array): UniverseOutput {
    let output = outputByUniverse.get(universe);
    if (!output) {
      output = {
        stream: channel.createStream(),
        packet: createArtDmxPacket(universe),
      };
      outputByUniverse.set(universe, output);
    }
    writeArtDmxFrame(output.packet, levels);
    return output;
  }

  return {
    takesUniverse: (universe: number) => takesUniverse(device, universe),
    repeatFrame(universe: number, levels: Uint8Array): void {
      const {stream, packet} = writeFrame(universe, levels);
      stream.sendRepeat('state', packet);
    },
    async sendFrame(
      universe: number,
      levels: Uint8Array,
    ): Promise<SendOutcome> {
      const {stream, packet} = writeFrame(universe, levels);
      const outcome = await stream.sendCue('state', packet);
      return outcome.ok && channel.isUnresponsive()
        ? {...outcome, message: 'Sent, but the node has stopped answering.'}
        : outcome;
    },
    test: channel.test,
    reconnect: channel.reconnect,
    panic: () => channel.failQueuedPackets(CANCELLED_BY_PANIC),
    close() {
      stopListening();
      channel.close();
    },
  };
}
