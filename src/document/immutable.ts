import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import type {Id, RecordMap} from '@/types';

/**
 * Copies `record` with the `fields` that are defined and differ by value.
 * Returns `record` itself if there are none.
 */
export function mergeFields<Value extends object>(
  record: Value,
  fields: Partial<NoInfer<Value>>,
): Value {
  let merged = record;
  for (const key of Object.keys(fields) as (keyof Value)[]) {
    const value = fields[key];
    if (value !== undefined && !isEqual(value, record[key])) {
      merged = {...merged, [key]: value};
    }
  }
  return merged;
}

/** Like `mergeFields` for one field, but compares by identity. */
export function setField<Value extends object, Key extends keyof Value>(
  record: Value,
  key: Key,
  value: Value[Key],
): Value {
  return record[key] === value ? record : {...record, [key]: value};
}

/** Adds those of `candidates` whose ids are not in `records`. */
export function addRecords<Value extends {id: Id}>(
  records: RecordMap<Value>,
  candidates: readonly Value[],
): RecordMap<Value> {
  const added = candidates.filter(({id}) => !(id in records));
  return added.length === 0 ? records : {...records, ...keyBy(added, 'id')};
}

export function omitRecords<Value>(
  records: RecordMap<Value>,
  ids: readonly Id[],
): RecordMap<Value> {
  if (!ids.some(id => id in records)) {
    return records;
  }
  const remaining = {...records};
  ids.forEach(id => delete remaining[id]);
  return remaining;
}

/** Returns `previous` if `next` has the same items in the same order. */
export function reuseArray<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): readonly Item[] {
  const isUnchanged =
    previous.length === next.length &&
    previous.every((item, index) => item === next[index]);
  return isUnchanged ? previous : next;
}

/** `toIndex` is the item's index in the result, clamped to the array. */
export function moveItem<Item>(
  items: readonly Item[],
  item: Item,
  toIndex: number,
): readonly Item[] {
  const reordered = items.filter(other => other !== item);
  reordered.splice(Math.max(0, toIndex), 0, item);
  return reuseArray(items, reordered);
}
