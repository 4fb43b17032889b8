import {RANGES} from '@/config/limits';
import {
  normalizeHostText,
  parseDecimal,
  parseDmxLevel,
  parseNumberInRange,
  parseSignedTimeText,
  parseTimeText,
} from '@/utils/parseText';

test.each([
  ['5', 5000],
  ['5.5', 5500],
  ['1,5', 1500],
  ['.25', 250],
  ['5s', 5000],
  [' 5 S ', 5000],
  ['500ms', 500],
  ['2 min', 120_000],
  ['1:05', 65_000],
  ['1 : 05', 65_000],
  ['1:05.25', 65_250],
  ['1:05,25', 65_250],
  ['1:00:05', 3_605_000],
  ['1.005', 1005],
  ['５', 5000],
  ['\uFEFF5\u00A0', 5000],
])('parseTimeText reads %j as %d ms', (text, expectedMs) => {
  expect(parseTimeText(text)).toBe(expectedMs);
});

test.each([
  ['1,5x', /Not a time/],
  ['', /Not a time/],
  ['1 5', /Not a time/],
  ['1e3', /Not a time/],
  ['-2', /negative/],
  ['1:75', /59/],
  ['25h', /24 hours/],
  ['1,500 ms', /whole milliseconds/],
])('parseTimeText refuses %j', (text, expectedMessage) => {
  expect(() => parseTimeText(text)).toThrow(expectedMessage);
});

test.each([
  ['-2', -2000],
  ['− 0,5', -500],
  ['+1:00', 60_000],
])('parseSignedTimeText reads %j as %d ms', (text, expectedMs) => {
  expect(parseSignedTimeText(text)).toBe(expectedMs);
});

test.each([
  ['-6', -6],
  ['−6,5 dB', -6.5],
  ['+3db', 3],
])('parseNumberInRange reads the gain %j as %d', (text, expected) => {
  expect(parseNumberInRange(text, RANGES.gainDb, 'dB')).toBe(expected);
});

test.each([
  ['7,000', /without a comma/],
  ['80.5', /whole number/],
  ['70000', /1 to 65535/],
  ['0x50', /Enter a number/],
])('parseNumberInRange refuses the port %j', (text, expectedMessage) => {
  expect(() => parseNumberInRange(text, RANGES.networkPort)).toThrow(
    expectedMessage,
  );
});

test('parseDecimal refuses a number that overflows', () => {
  expect(() => parseDecimal('1e999')).toThrow('Enter a number.');
});

test.each([
  ['128', 128],
  ['50 %', 128],
  ['Full', 255],
])('parseDmxLevel reads %j as %d', (text, expectedLevel) => {
  expect(parseDmxLevel(text)).toBe(expectedLevel);
});

test.each([' 127.0.0.10 ', '127,0,0,10', '127.000.000.010'])(
  'normalizeHostText reads %j as 127.0.0.10',
  text => {
    expect(normalizeHostText(text)).toBe('127.0.0.10');
  },
);
