/** A reversible, JSON-serialisable difference between two immutable values. */
export type Patch = ValuePatch | ObjectPatch | ArrayPatch;

type ValuePatch = [before: unknown, after: unknown];

/** `index` is the field's position in key order, which lists on screen follow. */
export type IndexedField = [index: number, key: string, value: unknown];

/** Keys are held in arrays, so that a key such as "__proto__" is only data. */
export interface ObjectPatch {
  fields: [key: string, patch: Patch][];
  removed?: IndexedField[];
  inserted?: IndexedField[];
}

/** Unchanged items are named by range, so a move costs the same at any distance. */
export interface ArrayPatch {
  ranges: [beforeIndex: number, afterIndex: number, itemCount: number][];
  changed: [beforeIndex: number, afterIndex: number, patch: Patch][];
  removed: [beforeIndex: number, item: unknown][];
  inserted: [afterIndex: number, item: unknown][];
}

function applyObjectPatch(source: object, patch: ObjectPatch): object {
  const valuesByKey = new Map<string, unknown>(Object.entries(source));
  patch.fields.forEach(([key, fieldPatch]) => {
    if (!valuesByKey.has(key)) {
      throw new Error(`patch changes key "${key}", which source does not have`);
    }
    valuesByKey.set(key, applyPatch(valuesByKey.get(key), fieldPatch));
  });
  patch.removed?.forEach(([, key]) => valuesByKey.delete(key));
  const entries = Array.from(valuesByKey);
  patch.inserted?.forEach(([index, key, value]) =>
    entries.splice(index, 0, [key, value]),
  );
  return Object.fromEntries(entries);
}

function applyArrayPatch(source: unknown[], patch: ArrayPatch): unknown[] {
  const length = source.length - patch.removed.length + patch.inserted.length;
  const items = new Array<unknown>(length).fill(null);
  patch.ranges.forEach(([beforeIndex, afterIndex, itemCount]) => {
    for (let offset = 0; offset < itemCount; offset++) {
      items[afterIndex + offset] = source[beforeIndex + offset];
    }
  });
  patch.changed.forEach(([beforeIndex, afterIndex, itemPatch]) => {
    items[afterIndex] = applyPatch(source[beforeIndex], itemPatch);
  });
  patch.inserted.forEach(([afterIndex, item]) => {
    items[afterIndex] = item;
  });
  return items;
}

/** Every part of `source` that `patch` does not change keeps its identity. */
export function applyPatch<Value>(source: Value, patch: Patch): Value {
  if (Array.isArray(patch)) {
    return patch[1] as Value;
  }
  if ('fields' in patch) {
    return applyObjectPatch(source as object, patch) as Value;
  }
  return applyArrayPatch(source as unknown[], patch) as Value;
}

export function invertPatch(patch: Patch): Patch {
  if (Array.isArray(patch)) {
    return [patch[1], patch[0]];
  }
  if ('fields' in patch) {
    return {
      fields: patch.fields.map(([key, fieldPatch]) => [
        key,
        invertPatch(fieldPatch),
      ]),
      removed: patch.inserted,
      inserted: patch.removed,
    };
  }
  return {
    ranges: patch.ranges.map(([beforeIndex, afterIndex, itemCount]) => [
      afterIndex,
      beforeIndex,
      itemCount,
    ]),
    changed: patch.changed.map(([beforeIndex, afterIndex, itemPatch]) => [
      afterIndex,
      beforeIndex,
      invertPatch(itemPatch),
    ]),
    removed: patch.inserted,
    inserted: patch.removed,
  };
}
