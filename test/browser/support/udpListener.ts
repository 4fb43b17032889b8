import {once} from 'node:events';
import {decodeOscPacket, type ReceivedOscMessage} from '@/protocols/osc';
import type {UdpAddress} from '@/types';
import {LOOPBACK_HOST} from '../../../dev/addresses';
import {bindUdpSocket} from '../../../dev/node/nodeUdp';
import {
  decodeArtDmx,
  type DmxFrame,
} from '../../../dev/stage/devices/artnetPackets';

interface ReceivedDmxFrame extends DmxFrame {
  /** On this process's `performance.now()`. */
  receivedAtMs: number;
}

const RECEIVE_BUFFER_BYTES = 4 * 1024 * 1024;

/** Records what arrives on a loopback port, which is ephemeral unless given. */
export async function openUdpListener({
  host = LOOPBACK_HOST,
  port = 0,
}: Partial<UdpAddress> = {}) {
  const socket = await bindUdpSocket({host, port});
  const packets: Buffer[] = [];
  const dmxFrames: ReceivedDmxFrame[] = [];
  const oscMessages: ReceivedOscMessage[] = [];

  socket.setRecvBufferSize(RECEIVE_BUFFER_BYTES);
  socket.on('message', packet => {
    const receivedAtMs = performance.now();
    const frame = decodeArtDmx(packet);
    packets.push(packet);
    if (frame) {
      dmxFrames.push({...frame, receivedAtMs});
    } else {
      oscMessages.push(...(decodeOscPacket(packet) ?? []));
    }
  });

  return {
    host,
    port: socket.address().port,
    packets,
    dmxFrames,
    oscMessages,
    /** The latest level of `channel` (1-512), or undefined before the first frame. */
    getDmxLevel: (channel: number, universe = 0) =>
      dmxFrames.findLast(frame => frame.universe === universe)?.levels[
        channel - 1
      ],
    sendPacket(bytes: Uint8Array, destinationPort: number) {
      socket.send(bytes, destinationPort, LOOPBACK_HOST);
    },
    async close() {
      await once(socket.close(), 'close');
    },
  };
}

export type UdpListener = Awaited<ReturnType<typeof openUdpListener>>;
