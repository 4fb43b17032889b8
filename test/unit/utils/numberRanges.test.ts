import {RANGES} from '@/config/limits';
import {formatNumberRanges, parseNumberRanges} from '@/utils/numberRanges';

test.each(['1-3, 12', '12 1 – 3', '3-1;12,', '1 thru 3 + 12', '1,2,3,2,12'])(
  'parseNumberRanges reads %j as 1, 2, 3 and 12',
  text => {
    expect(parseNumberRanges(text, RANGES.dmxChannel)).toEqual([1, 2, 3, 12]);
  },
);

test.each([
  ['0-4', '“0-4” is outside 1 to 512.'],
  ['1-99999999999', '“1-99999999999” is outside 1 to 512.'],
  ['1, x', '“x” is not a number or a range such as 1-6.'],
])('parseNumberRanges refuses %j', (text, expectedMessage) => {
  expect(() => parseNumberRanges(text, RANGES.dmxChannel)).toThrow(
    expectedMessage,
  );
});

test('formatNumberRanges joins consecutive numbers', () => {
  expect(formatNumberRanges([1, 2, 3, 7, 11, 12])).toBe('1-3, 7, 11-12');
});
