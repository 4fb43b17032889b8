import {
  ART_POLL_PACKET,
  createArtDmxPacket,
  decodeArtPollReply,
  writeArtDmxFrame,
} from '@/protocols/artnet';
import {formatHex} from '../../support/hex';

test('writes an ArtDmx packet byte by byte', () => {
  const packet = createArtDmxPacket(0x1234);
  writeArtDmxFrame(packet, new Uint8Array(512).fill(255, 0, 1));
  expect(formatHex(packet)).toBe(
    `4172742d4e6574000050000e010034120200ff${'00'.repeat(511)}`,
  );
});

test('wraps the sequence number from 255 to 1', () => {
  const packet = createArtDmxPacket(0);
  const sequenceNumbers = Array.from({length: 256}, () => {
    writeArtDmxFrame(packet, new Uint8Array(512));
    return packet[12];
  });
  expect(sequenceNumbers.slice(-2)).toEqual([255, 1]);
});

test('polls every universe', () => {
  expect(formatHex(ART_POLL_PACKET)).toBe(
    '4172742d4e6574000020000e20007fff000000000000',
  );
});

test('reads the short name of an ArtPollReply', () => {
  const reply = Buffer.alloc(239);
  reply.write('Art-Net\0\0\x21');
  reply.write('Truss node', 26);
  expect(decodeArtPollReply(reply)).toEqual({name: 'Truss node'});
});

test('does not take an ArtDmx packet for a reply', () => {
  expect(decodeArtPollReply(createArtDmxPacket(0))).toBeNull();
});
