import {
  encodeMidiMessage,
  encodeMidiNoteOff,
  encodeMidiPanic,
} from '@/protocols/midi';
import {formatHex} from '../../support/hex';

test.each([
  ['note', 1, '903c64'],
  ['cc', 2, 'b13c64'],
  ['pc', 1, 'c03c'],
  ['pc', 16, 'cf3c'],
])('encodes %s on channel %i as %s', (type, channel, expectedHex) => {
  const bytes = encodeMidiMessage({type, channel, data1: 60, data2: 100});
  expect(formatHex(bytes)).toBe(expectedHex);
});

test('encodes a note-off with velocity 0', () => {
  const note = {type: 'note', channel: 1, data1: 60, data2: 100};
  expect(formatHex(encodeMidiNoteOff(note))).toBe('803c00');
});

test('panic clears sustain, notes and sound on all 16 channels', () => {
  const expectedHex = [...'0123456789abcdef']
    .map(channel => `b${channel}4000b${channel}7b00b${channel}7800`)
    .join('');
  expect(formatHex(encodeMidiPanic())).toBe(expectedHex);
});
