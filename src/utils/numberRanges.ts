import range from 'lodash/range';
import uniq from 'lodash/uniq';
import type {NumberRange} from '@/config/limits';
import {UserError} from './errors';

const RANGE_PATTERN = /^(\d+)(?:-(\d+))?$/;
const MAX_TEXT_LENGTH = 2000;

/** Reads "1-6, 12" as sorted, distinct integers. Throws `UserError` to refuse. */
export function parseNumberRanges(text: string, limits: NumberRange): number[] {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new UserError('That list is too long.');
  }
  const numbers = new Set<number>();
  const parts = text
    .normalize('NFKC')
    .replace(/\s*(?:[-–−>]|thru|to)\s*/gi, '-')
    .split(/[\s,;+]+/)
    .filter(part => part !== '');
  for (const part of uniq(parts)) {
    const match = RANGE_PATTERN.exec(part);
    if (!match) {
      throw new UserError(`“${part}” is not a number or a range such as 1-6.`);
    }
    const ends = [Number(match[1]), Number(match[2] ?? match[1])];
    const [first, last] = [Math.min(...ends), Math.max(...ends)];
    if (first < limits.min || last > limits.max) {
      throw new UserError(
        `“${part}” is outside ${limits.min} to ${limits.max}.`,
      );
    }
    range(first, last + 1).forEach(number => numbers.add(number));
  }
  return [...numbers].sort((a, b) => a - b);
}

/** Writes sorted, distinct integers as "1-6, 12". */
export function formatNumberRanges(numbers: readonly number[]): string {
  const firsts = numbers.filter((n, index) => numbers[index - 1] !== n - 1);
  const lasts = numbers.filter((n, index) => numbers[index + 1] !== n + 1);
  return firsts
    .map((first, index) =>
      first === lasts[index] ? first : `${first}-${lasts[index]}`,
    )
    .join(', ');
}
