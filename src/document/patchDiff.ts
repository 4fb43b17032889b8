import isEqual from 'lodash/isEqual';
import type {ArrayPatch, IndexedField, ObjectPatch, Patch} from './patch';

type Fields = Record<string, unknown>;

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An undefined field counts as absent, as it does in JSON. */
function hasField(fields: Fields, key: string): boolean {
  return Object.hasOwn(fields, key) && fields[key] !== undefined;
}

function listExclusiveFields(source: Fields, other: Fields): IndexedField[] {
  const exclusiveFields: IndexedField[] = [];
  Object.keys(source).forEach((key, index) => {
    const value = source[key];
    if (value !== other[key] && value !== undefined && !hasField(other, key)) {
      exclusiveFields.push([index, key, value]);
    }
  });
  return exclusiveFields;
}

function createObjectPatch(before: Fields, after: Fields): ObjectPatch | null {
  const fields: ObjectPatch['fields'] = [];
  for (const key of Object.keys(after)) {
    const isChanged =
      before[key] !== after[key] &&
      hasField(before, key) &&
      hasField(after, key);
    const fieldPatch = isChanged && createPatch(before[key], after[key]);
    if (fieldPatch) {
      fields.push([key, fieldPatch]);
    }
  }
  const removed = listExclusiveFields(before, after);
  const inserted = listExclusiveFields(after, before);
  if (removed.length > 0 || inserted.length > 0) {
    return {fields, removed, inserted};
  }
  return fields.length > 0 ? {fields} : null;
}

/** Records match by id, and all other items by identity. */
function getMatchKey(item: unknown): unknown {
  return (item as {id?: unknown} | null)?.id ?? item;
}

function countCommonEnds(before: unknown[], after: unknown[]) {
  const maxCount = Math.min(before.length, after.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && before[prefixCount] === after[prefixCount]) {
    prefixCount++;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    before[before.length - 1 - suffixCount] ===
      after[after.length - 1 - suffixCount]
  ) {
    suffixCount++;
  }
  return {prefixCount, suffixCount};
}

/** Extends the last range when the new one continues it. */
function appendRange(
  ranges: ArrayPatch['ranges'],
  beforeIndex: number,
  afterIndex: number,
  itemCount: number,
): void {
  const lastRange = ranges[ranges.length - 1];
  if (
    lastRange &&
    lastRange[0] + lastRange[2] === beforeIndex &&
    lastRange[1] + lastRange[2] === afterIndex
  ) {
    lastRange[2] += itemCount;
  } else if (itemCount > 0) {
    ranges.push([beforeIndex, afterIndex, itemCount]);
  }
}

function createArrayPatch(
  before: unknown[],
  after: unknown[],
): ArrayPatch | null {
  const patch: ArrayPatch = {
    ranges: [],
    changed: [],
    removed: [],
    inserted: [],
  };
  const {prefixCount, suffixCount} = countCommonEnds(before, after);
  const beforeEndIndex = before.length - suffixCount;
  const afterEndIndex = after.length - suffixCount;

  const unmatchedIndexByKey = new Map<unknown, number>();
  for (let index = prefixCount; index < beforeEndIndex; index++) {
    const matchKey = getMatchKey(before[index]);
    if (unmatchedIndexByKey.has(matchKey)) {
      patch.removed.push([index, before[index]]);
    } else {
      unmatchedIndexByKey.set(matchKey, index);
    }
  }

  appendRange(patch.ranges, 0, 0, prefixCount);
  for (let afterIndex = prefixCount; afterIndex < afterEndIndex; afterIndex++) {
    const matchKey = getMatchKey(after[afterIndex]);
    const beforeIndex = unmatchedIndexByKey.get(matchKey);
    if (beforeIndex === undefined) {
      patch.inserted.push([afterIndex, after[afterIndex]]);
      continue;
    }
    unmatchedIndexByKey.delete(matchKey);
    const itemPatch = createPatch(before[beforeIndex], after[afterIndex]);
    if (itemPatch) {
      patch.changed.push([beforeIndex, afterIndex, itemPatch]);
    } else {
      appendRange(patch.ranges, beforeIndex, afterIndex, 1);
    }
  }
  appendRange(patch.ranges, beforeEndIndex, afterEndIndex, suffixCount);
  unmatchedIndexByKey.forEach(index =>
    patch.removed.push([index, before[index]]),
  );

  // Items without ids can be equal although none matched by identity.
  const isUnchanged =
    patch.changed.length === 0 &&
    isEqual(
      before.slice(prefixCount, beforeEndIndex),
      after.slice(prefixCount, afterEndIndex),
    );
  return isUnchanged ? null : patch;
}

/**
 * Returns null when the values are deeply equal. Parts that `before` and
 * `after` share by identity are not visited.
 */
export function createPatch(before: unknown, after: unknown): Patch | null {
  if (before === after) {
    return null;
  }
  if (Array.isArray(before) && Array.isArray(after)) {
    return createArrayPatch(before, after);
  }
  if (hasFields(before) && hasFields(after)) {
    return createObjectPatch(before, after);
  }
  return [before, after];
}
