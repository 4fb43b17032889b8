import {MAX_OSC_BUNDLE_DEPTH, MAX_OSC_PACKET_BYTES} from '@/config/limits';
import type {OscArgument, OscMessage} from '@/types';

/** Floats can be NaN or infinite. `other` keeps the position of an unused type. */
export type ReceivedOscArgument =
  | OscArgument
  | {type: 'd' | 'h'; value: number}
  | {type: 'other'; value: null};

export interface ReceivedOscMessage {
  address: string;
  args: ReceivedOscArgument[];
}

interface Reader {
  bytes: Uint8Array;
  view: DataView;
  offset: number;
  endOffset: number;
}

class MalformedPacketError extends Error {}

const UNUSED_ARGUMENT: ReceivedOscArgument = {type: 'other', value: null};
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

function alignToWord(byteCount: number): number {
  return Math.ceil(byteCount / 4) * 4;
}

function encodeString(text: string): Uint8Array {
  return textEncoder.encode(`${text}\0`);
}

function encodeNumber(type: 'i' | 'f', value: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(4));
  if (type === 'i') {
    view.setInt32(0, value);
  } else {
    view.setFloat32(0, value);
  }
  return new Uint8Array(view.buffer);
}

export function encodeOscMessage({address, args}: OscMessage): Uint8Array {
  const typeTags = args.map(argument => argument.type).join('');
  const fields = [encodeString(address), encodeString(`,${typeTags}`)];
  for (const argument of args) {
    if (argument.type === 's') {
      fields.push(encodeString(argument.value));
    } else if (argument.type === 'i' || argument.type === 'f') {
      fields.push(encodeNumber(argument.type, argument.value));
    }
  }
  const packet = new Uint8Array(
    fields.reduce((total, field) => total + alignToWord(field.length), 0),
  );
  let offset = 0;
  for (const field of fields) {
    packet.set(field, offset);
    offset += alignToWord(field.length);
  }
  return packet;
}

/** Advances the reader past a field and returns the field's offset. */
function consumeBytes(reader: Reader, byteCount: number): number {
  const {offset} = reader;
  if (offset + byteCount > reader.endOffset) {
    throw new MalformedPacketError(`Field at offset ${offset} is truncated`);
  }
  reader.offset += byteCount;
  return offset;
}

function readString(reader: Reader): string {
  const terminatorOffset = reader.bytes.indexOf(0, reader.offset);
  if (terminatorOffset < 0) {
    throw new MalformedPacketError('String has no terminator');
  }
  const byteCount = alignToWord(terminatorOffset + 1 - reader.offset);
  const offset = consumeBytes(reader, byteCount);
  return textDecoder.decode(reader.bytes.subarray(offset, terminatorOffset));
}

function readUint32(reader: Reader): number {
  return reader.view.getUint32(consumeBytes(reader, 4));
}

function readArgument(reader: Reader, type: string): ReceivedOscArgument {
  const {view} = reader;
  switch (type) {
    case 'i':
      return {type, value: view.getInt32(consumeBytes(reader, 4))};
    case 'f':
      return {type, value: view.getFloat32(consumeBytes(reader, 4))};
    case 'd':
      return {type, value: view.getFloat64(consumeBytes(reader, 8))};
    case 'h': {
      const highWord = view.getInt32(consumeBytes(reader, 4));
      return {type, value: highWord * 2 ** 32 + readUint32(reader)};
    }
    case 's':
    case 'S':
      return {type: 's', value: readString(reader)};
    case 'T':
      return {type, value: true};
    case 'F':
      return {type, value: false};
    case 'N':
    case 'I':
      return UNUSED_ARGUMENT;
    case 'c':
    case 'm':
      consumeBytes(reader, 4);
      return UNUSED_ARGUMENT;
    case 't':
      consumeBytes(reader, 8);
      return UNUSED_ARGUMENT;
    case 'b':
      consumeBytes(reader, alignToWord(readUint32(reader)));
      return UNUSED_ARGUMENT;
    default:
      throw new MalformedPacketError(`Unknown type tag "${type}"`);
  }
}

function readMessage(reader: Reader, address: string): ReceivedOscMessage {
  const [prefix, ...typeTags] = readString(reader);
  if (!address.startsWith('/') || prefix !== ',') {
    throw new MalformedPacketError('Expected an address and type tags');
  }
  return {address, args: typeTags.map(type => readArgument(reader, type))};
}

function readPacket(reader: Reader, depth: number): ReceivedOscMessage[] {
  const address = readString(reader);
  if (address !== '#bundle') {
    return [readMessage(reader, address)];
  }
  if (depth === MAX_OSC_BUNDLE_DEPTH) {
    throw new MalformedPacketError(`Bundle depth exceeds ${depth}`);
  }
  // The time tag is ignored: values are recorded by arrival time.
  consumeBytes(reader, 8);
  const messages: ReceivedOscMessage[] = [];
  while (reader.offset < reader.endOffset) {
    const offset = consumeBytes(reader, readUint32(reader));
    const element = {...reader, offset, endOffset: reader.offset};
    messages.push(...readPacket(element, depth + 1));
  }
  return messages;
}

/** Flattens bundles. Returns null for a malformed or oversized packet. */
export function decodeOscPacket(
  bytes: Uint8Array,
): ReceivedOscMessage[] | null {
  if (bytes.length > MAX_OSC_PACKET_BYTES) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    return readPacket({bytes, view, offset: 0, endOffset: bytes.length}, 0);
  } catch (error) {
    if (error instanceof MalformedPacketError) {
      return null;
    }
    throw error;
  }
}
