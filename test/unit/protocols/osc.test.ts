import fc from 'fast-check';
import {decodeOscPacket, encodeOscMessage} from '@/protocols/osc';
import receiveVectors from '../../fixtures/osc-receive.json';
import sendVectors from '../../fixtures/osc-send.json';
import {formatHex, parseHex} from '../../support/hex';

const EXPECTED_MESSAGES_BY_VECTOR = {
  bundle: ['/a 0.5', '/b 1'],
  'nested bundle': ['/a 0.5', '/b 1'],
  'empty bundle': [],
  'timetag 0': ['/a 0.5'],
  'timetag 1 h ahead': ['/a 0.5'],
  'd h': ['/x 0.1 -2'],
  'blob 3 then f': ['/x null 1'],
  'blob 4 then f': ['/x null 1'],
  'N I f': ['/x null null 1'],
  NaN: ['/x NaN'],
  array: null,
  'colour r': null,
  'no tags, no data': null,
  'no tags, data': null,
  truncated: null,
};

function formatMessage({address, args}) {
  return [address, ...args.map(({value}) => String(value))].join(' ');
}

function nestInBundles(packet, depth) {
  if (depth === 0) {
    return packet;
  }
  const header = Buffer.alloc(20);
  header.write('#bundle');
  header.writeUInt32BE(packet.length, 16);
  return nestInBundles(Buffer.concat([header, packet]), depth - 1);
}

test.each(sendVectors)('encodes $hex as liblo does', ({hex, ...message}) => {
  expect(formatHex(encodeOscMessage(message))).toBe(hex);
});

test.each(sendVectors)('decodes $hex to its message', ({hex, ...message}) => {
  const args = message.args.map(({type, value}) => ({
    type,
    value: type === 'f' ? Math.fround(value) : value,
  }));
  expect(decodeOscPacket(parseHex(hex))).toEqual([{...message, args}]);
});

test.each(receiveVectors)('decodes the packet "$name"', ({name, hex}) => {
  const messages = decodeOscPacket(parseHex(hex));
  expect(messages && messages.map(formatMessage)).toEqual(
    EXPECTED_MESSAGES_BY_VECTOR[name],
  );
});

test('accepts bundles 8 deep and drops bundles 9 deep', () => {
  const message = encodeOscMessage({address: '/a', args: []});
  expect(decodeOscPacket(nestInBundles(message, 8))).toHaveLength(1);
  expect(decodeOscPacket(nestInBundles(message, 9))).toBeNull();
});

test('drops a packet above 8 KB', () => {
  const args = [{type: 's', value: 'x'.repeat(8192)}];
  expect(decodeOscPacket(encodeOscMessage({address: '/a', args}))).toBeNull();
});

test('returns messages or null for mutated and truncated packets', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...sendVectors, ...receiveVectors),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), {maxLength: 4}),
      fc.nat(80),
      ({hex}, mutations, byteCount) => {
        const bytes = parseHex(hex);
        for (const [index, value] of mutations) {
          bytes[index % bytes.length] = value;
        }
        const messages = decodeOscPacket(bytes.subarray(0, byteCount)) ?? [];
        return messages.every(({address}) => address.startsWith('/'));
      },
    ),
    {numRuns: 3000},
  );
});
