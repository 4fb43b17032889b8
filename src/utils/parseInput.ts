import {RANGES, type NumberRange} from '@/config/limits';
import {UserError} from './errors';

// Each parser reads text as typed into a field, and throws UserError to refuse it.

const DECIMAL = String.raw`(?:\d+\.?\d*|\.\d+)`;
const NUMBER_PATTERN = new RegExp(`^[-+]?${DECIMAL}(?:e[-+]?\\d+)?$`);
const UNIT_TIME_PATTERN = new RegExp(`^(${DECIMAL}) ?(ms|s|sec|m|min|h)?$`);
const CLOCK_TIME_PATTERN = new RegExp(`^(?:(\\d+):)?(\\d+):(${DECIMAL})$`);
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
export function parseTimeMs(text: string): number {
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

export function parseName(text: string): string {
  const name = text.trim();
  if (name === '') {
    throw new UserError('Enter a name.');
  }
  return name;
}
