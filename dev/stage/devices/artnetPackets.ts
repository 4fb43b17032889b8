// The node's side of Art-Net. It shares no code with the app's encoder, which it checks.

export interface DmxFrame {
  universe: number;
  /** Index 0 is channel 1. */
  levels: Uint8Array;
}

const PROTOCOL_ID = 'Art-Net\0';
const OPCODES = {poll: 0x2000, pollReply: 0x2100, dmx: 0x5000};
const OPCODE_OFFSET = 8;
const UNIVERSE_OFFSET = 14;
const LEVELS_OFFSET = 18;
const POLL_REPLY_BYTE_COUNT = 239;
const POLL_REPLY_OFFSETS = {host: 10, port: 14, shortName: 26, longName: 44};

function hasOpcode(packet: Buffer, opcode: number): boolean {
  return (
    packet.length >= OPCODE_OFFSET + 2 &&
    packet.toString('latin1', 0, OPCODE_OFFSET) === PROTOCOL_ID &&
    packet.readUInt16LE(OPCODE_OFFSET) === opcode
  );
}

export function isArtPoll(packet: Buffer): boolean {
  return hasOpcode(packet, OPCODES.poll);
}

/** Returns null for any other packet. */
export function decodeArtDmx(packet: Buffer): DmxFrame | null {
  if (!hasOpcode(packet, OPCODES.dmx) || packet.length <= LEVELS_OFFSET) {
    return null;
  }
  return {
    universe: packet.readUInt16LE(UNIVERSE_OFFSET),
    levels: packet.subarray(LEVELS_OFFSET),
  };
}

export function encodeArtPollReply(node: {
  name: string;
  host: string;
  port: number;
}): Buffer {
  const packet = Buffer.alloc(POLL_REPLY_BYTE_COUNT);
  packet.write(PROTOCOL_ID);
  packet.writeUInt16LE(OPCODES.pollReply, OPCODE_OFFSET);
  packet.set(node.host.split('.').map(Number), POLL_REPLY_OFFSETS.host);
  packet.writeUInt16LE(node.port, POLL_REPLY_OFFSETS.port);
  packet.write(node.name, POLL_REPLY_OFFSETS.shortName);
  packet.write(node.name, POLL_REPLY_OFFSETS.longName);
  return packet;
}
