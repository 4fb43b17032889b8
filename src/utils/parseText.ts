import {RANGES, type NumberRange} from '@/config/limits';
import {UserError} from './errors';

// Each parser reads text as typed into a field, and throws UserError to refuse it.

const DECIMAL = String.raw`(?:\d+\.?\d*|\.\d+)`;
const NUMBER_PATTERN = new RegExp(`^[-+]?${DECIMAL}(?:e[-+]?\\d+)?$`);
const UNIT_TIME_PATTERN = new RegExp(`^(${DECIMAL}) ?(ms|s|sec|m|min|h)?$`);
const CLOCK_TIME_PATTERN = new RegExp(`^(?:(\\d+):)?(\\d+):(${DECIMAL})$`);
const PERCENT_RANGE = {min: 0, max: 100, isInteger: false};
const MS_PER_UNIT: Record<string, number> = {
  ms: 1,
  s: 1000,
  sec: 1000,
  m: 60_000,
  min: 60_000,
  h: 3_600_000,
};

function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/\s*([-:])\s*/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(',', '.');
}

function readTimeMs(timeText: string): number {
  const unitMatch = UNIT_TIME_PATTERN.exec(timeText);
  // "1,500 ms" would otherwise be read as 1.5 ms.
  if (unitMatch?.[2] === 'ms' && unitMatch[1].includes('.')) {
    throw new UserError('Type whole milliseconds, without a comma or point.');
  }
  if (unitMatch) {
    return Number(unitMatch[1]) * MS_PER_UNIT[unitMatch[2] ?? 's'];
  }
  const clockMatch = CLOCK_TIME_PATTERN.exec(timeText);
  if (!clockMatch) {
    throw new UserError('Not a time. Try 5, 5.5, 500ms or 1:05.');
  }
  const [, hours, minutes, seconds] = clockMatch;
  if (Number(seconds) >= 60 || (hours && Number(minutes) >= 60)) {
    throw new UserError('Minutes and seconds after a colon stop at 59.');
  }
  return (
    Number(hours ?? 0) * MS_PER_UNIT.h +
    Number(minutes) * MS_PER_UNIT.min +
    Number(seconds) * MS_PER_UNIT.s
  );
}

/** Returns whole milliseconds. A bare number is in seconds. */
export function parseTimeText(text: string): number {
  const timeText = normalizeNumericText(text);
  if (timeText.startsWith('-')) {
    throw new UserError('A time cannot be negative.');
  }
  const timeMs = Math.round(readTimeMs(timeText));
  if (timeMs > RANGES.timeMs.max) {
    throw new UserError('A time cannot be longer than 24 hours.');
  }
  return timeMs;
}

export function parseSignedTimeText(text: string): number {
  const timeText = normalizeNumericText(text);
  const timeMs = parseTimeText(timeText.replace(/^[-+]/, ''));
  return timeText.startsWith('-') ? -timeMs : timeMs;
}

/** `unit` is an optional suffix that the user may type, e.g. "dB". */
export function parseDecimal(text: string, unit = ''): number {
  let numberText = normalizeNumericText(text);
  if (unit && numberText.endsWith(unit.toLowerCase())) {
    numberText = numberText.slice(0, -unit.length).trim();
  }
  if (!NUMBER_PATTERN.test(numberText) || !isFinite(Number(numberText))) {
    throw new UserError('Enter a number.');
  }
  return Number(numberText);
}

export function parseNumberInRange(
  text: string,
  range: NumberRange,
  unit = '',
): number {
  const value = parseDecimal(text, unit);
  // "7,000" would otherwise be accepted as the integer 7.
  if (range.isInteger && /[.,]\d{3}(?!\d)/.test(text)) {
    throw new UserError('Enter a whole number, without a comma or point.');
  }
  if (range.isInteger && !Number.isInteger(value)) {
    throw new UserError('Enter a whole number.');
  }
  if (value < range.min || value > range.max) {
    throw new UserError(`Enter a number from ${range.min} to ${range.max}.`);
  }
  return value;
}

/** Reads "128", "50%" or "full". */
export function parseDmxLevel(text: string): number {
  const levelText = normalizeNumericText(text);
  if (levelText === 'full') {
    return RANGES.dmxLevel.max;
  }
  if (!levelText.endsWith('%')) {
    return parseNumberInRange(text, RANGES.dmxLevel);
  }
  const percent = parseNumberInRange(text, PERCENT_RANGE, '%');
  return Math.round((percent * RANGES.dmxLevel.max) / 100);
}

/** Removes spaces and leading zeros, and reads a keypad's commas as points. */
export function normalizeHostText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/,/g, '.')
    .replace(/\b0+(?=\d)/g, '');
}
