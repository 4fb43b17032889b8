import {decodeBthomePacket} from '@/protocols/bthome';
import {parseHex} from '../../support/hex';

test.each([
  ['01', 'click'],
  ['02', 'double'],
  ['04', 'hold'],
])('decodes event %s as a %s', (event, gesture) => {
  expect(decodeBthomePacket(parseHex(`44 00 21 01 5e 3a ${event}`))).toEqual({
    isEncrypted: false,
    packetId: 0x21,
    presses: [{button: '1', gesture}],
  });
});

test.each(['00', '80', 'fe', ''])('ignores event %j', event => {
  const packet = decodeBthomePacket(parseHex(`44 00 22 01 5e 3a ${event}`));
  expect(packet.presses).toEqual([]);
});

test('numbers buttons by their order in the packet', () => {
  const packet = decodeBthomePacket(parseHex('44 00 01 3a 00 3a 00 3a 01'));
  expect(packet.presses).toEqual([{button: '3', gesture: 'click'}]);
});

test('does not read a sensor value as a button', () => {
  const packet = decodeBthomePacket(parseHex('44 05 00 3a 01 3a 00'));
  expect(packet.presses).toEqual([]);
});

test('reads no press from an encrypted packet', () => {
  expect(decodeBthomePacket(parseHex('45 3a 01'))).toMatchObject({
    isEncrypted: true,
    presses: [],
  });
});

test.each(['', '24 3a 01'])('rejects %j, which is not version 2', hex => {
  expect(decodeBthomePacket(parseHex(hex))).toBeNull();
});
