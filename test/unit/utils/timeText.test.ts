import fc from 'fast-check';
import {RANGES} from '@/config/limits';
import {parseTimeText} from '@/utils/parseText';
import {
  formatCountdown,
  formatElapsed,
  formatExactClock,
  formatExactSeconds,
} from '@/utils/timeText';

test.each([
  [0, '0:00.0'],
  [65_250, '1:05.25'],
  [5125, '0:05.125'],
  [3_605_000, '1:00:05.0'],
])('formatExactClock writes %d ms as %s', (timeMs, expectedText) => {
  expect(formatExactClock(timeMs)).toBe(expectedText);
});

test('formatElapsed truncates to whole seconds', () => {
  expect(formatElapsed(59_990)).toBe('0:59');
});

test('formatCountdown rounds up', () => {
  expect(formatCountdown(24_100)).toBe('−0:25');
});

test.each([formatExactClock, formatExactSeconds])(
  '%p loses no millisecond when its text is parsed',
  formatTimeText => {
    fc.assert(
      fc.property(fc.nat(RANGES.timeMs.max), timeMs => {
        expect(parseTimeText(formatTimeText(timeMs))).toBe(timeMs);
      }),
    );
  },
);
