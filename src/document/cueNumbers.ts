import sortedLastIndex from 'lodash/sortedLastIndex';

import type {Cue, Id} from '@/types';

// Numbers are computed in whole millionths, so that they stay exact.
const UNITS_PER_NUMBER = 1_000_000;
const NUMERIC_LABEL_PATTERN = /^\d{1,9}(\.\d{1,6})?$/;

/** Returns NaN for a label that is not a plain decimal, such as "A1". */
function parseUnits(label: string): number {
  return NUMERIC_LABEL_PATTERN.test(label)
    ? Math.round(Number(label) * UNITS_PER_NUMBER)
    : NaN;
}

export function formatCueNumber(value: number): string {
  return String(Math.round(value * UNITS_PER_NUMBER) / UNITS_PER_NUMBER);
}

/** Evenly spaced values strictly between the bounds, with the fewest decimals. */
function spreadBetween(
  lowerUnits: number,
  upperUnits: number,
  count: number,
): number[] | null {
  for (let precision = UNITS_PER_NUMBER; precision >= 1; precision /= 10) {
    const lowerStep = Math.floor(lowerUnits / precision);
    const upperStep = Math.ceil(upperUnits / precision);
    const stride = Math.floor((upperStep - lowerStep) / (count + 1));
    if (stride >= 1) {
      return Array.from(
        {length: count},
        (_, index) => (lowerStep + stride * (index + 1)) * precision,
      );
    }
  }
  return null;
}

/**
 * Gives each of `newCueIds` an unused number: a point number after the row
 * above, or the next whole number at the end of the list.
 */
export function numberNewCues(
  cues: readonly Cue[],
  newCueIds: ReadonlySet<Id>,
): readonly Cue[] {
  const usedUnits = [0];
  const rowIndexesByLowerUnits = new Map<number, number[]>();
  let lowerUnits = 0;
  let trailingRowIndexes: number[] = [];
  cues.forEach((cue, rowIndex) => {
    if (newCueIds.has(cue.id)) {
      trailingRowIndexes.push(rowIndex);
      return;
    }
    if (trailingRowIndexes.length > 0) {
      const earlier = rowIndexesByLowerUnits.get(lowerUnits) ?? [];
      rowIndexesByLowerUnits.set(
        lowerUnits,
        earlier.concat(trailingRowIndexes),
      );
      trailingRowIndexes = [];
    }
    const units = parseUnits(cue.number);
    if (!Number.isNaN(units)) {
      usedUnits.push(units);
      lowerUnits = units;
    }
  });

  const sortedUnits = new Float64Array(usedUnits).sort();
  let lastWholeNumber = Math.floor(
    sortedUnits[sortedUnits.length - 1] / UNITS_PER_NUMBER,
  );
  const numbered = cues.slice();

  function assignNumbers(rowIndexes: number[], units: number[] | null) {
    rowIndexes.forEach((rowIndex, index) => {
      const value = units ? units[index] / UNITS_PER_NUMBER : ++lastWholeNumber;
      numbered[rowIndex] = {...cues[rowIndex], number: formatCueNumber(value)};
    });
  }

  rowIndexesByLowerUnits.forEach((rowIndexes, lower) => {
    const upper =
      sortedUnits[sortedLastIndex(sortedUnits, lower)] ??
      (Math.floor(lower / UNITS_PER_NUMBER) + 1) * UNITS_PER_NUMBER;
    assignNumbers(rowIndexes, spreadBetween(lower, upper, rowIndexes.length));
  });
  assignNumbers(trailingRowIndexes, null);
  return numbered;
}

/** Numbers are text, so "1.1" and "1.10" differ. A blank is never a duplicate. */
export function findDuplicateNumbers(cues: readonly Cue[]): Set<string> {
  const seenNumbers = new Set<string>();
  const duplicates = new Set<string>();
  cues.forEach(({number}) => {
    if (number !== '' && seenNumbers.has(number)) {
      duplicates.add(number);
    }
    seenNumbers.add(number);
  });
  return duplicates;
}
