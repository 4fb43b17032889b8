import {DMX_CHANNEL_COUNT} from '@/config/limits';

const PROTOCOL_ID = Array.from(new TextEncoder().encode('Art-Net\0'));
const PROTOCOL_VERSION = [0x00, 0x0e];
// Opcodes are little-endian.
const ART_POLL_HEADER = [...PROTOCOL_ID, 0x00, 0x20, ...PROTOCOL_VERSION];
const ART_POLL_REPLY_HEADER = [...PROTOCOL_ID, 0x00, 0x21];
const ART_DMX_HEADER = [...PROTOCOL_ID, 0x00, 0x50, ...PROTOCOL_VERSION];

const SEQUENCE_OFFSET = 12;
const UNIVERSE_OFFSET = 14;
const LENGTH_OFFSET = 16;
const LEVELS_OFFSET = 18;
const SHORT_NAME_OFFSET = 26;
const SHORT_NAME_END_OFFSET = 44;

/** A targeted poll whose range covers every universe. */
export const ART_POLL_PACKET = Uint8Array.from([
  ...ART_POLL_HEADER,
  ...[0x20, 0x00, 0x7f, 0xff, 0x00, 0x00, 0x00, 0x00, 0x00, 0x00],
]);

/** Allocates a packet that is reused for every frame of `universe`. */
export function createArtDmxPacket(universe: number): Uint8Array {
  const packet = new Uint8Array(LEVELS_OFFSET + DMX_CHANNEL_COUNT);
  const view = new DataView(packet.buffer);
  packet.set(ART_DMX_HEADER);
  view.setUint16(UNIVERSE_OFFSET, universe, true);
  view.setUint16(LENGTH_OFFSET, DMX_CHANNEL_COUNT);
  return packet;
}

/** Copies `levels` in and advances the sequence number, which skips 0. */
export function writeArtDmxFrame(packet: Uint8Array, levels: Uint8Array): void {
  packet[SEQUENCE_OFFSET] = (packet[SEQUENCE_OFFSET] % 255) + 1;
  packet.set(levels, LEVELS_OFFSET);
}

/** Returns null for any other packet. */
export function decodeArtPollReply(bytes: Uint8Array): {name: string} | null {
  if (
    bytes.length < SHORT_NAME_END_OFFSET ||
    ART_POLL_REPLY_HEADER.some((byte, index) => bytes[index] !== byte)
  ) {
    return null;
  }
  const nameField = bytes.subarray(SHORT_NAME_OFFSET, SHORT_NAME_END_OFFSET);
  return {name: new TextDecoder().decode(nameField).split('\0')[0].trim()};
}
