import type {z} from 'zod';

import {isRecord} from '@/document/validation/fieldSchemas';
import type {Id} from '@/types';
import {UserError} from '@/utils/errors';

import {type ArrayName, RECORD_NOUNS, type ShowFileJson} from './format';

/** A valid record with the file's own ids, and its position for refusals. */
export interface FileRecord<Fields> {
  arrayName: ArrayName;
  index: number;
  fields: Fields;
}

/** In file order. A Map, since a file's ids can be anything, e.g. "__proto__". */
export type FileRecords<Fields> = ReadonlyMap<Id, FileRecord<Fields>>;

const MAX_QUOTED_LENGTH = 60;

function quoteText(text: string): string {
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${ellipsis}”`;
}

/** E.g. `Cue “Amber wash” (cues[2], id “c3”)`. */
function describeRecord({
  arrayName,
  index,
  fields,
}: FileRecord<unknown>): string {
  const {id, name} = isRecord(fields) ? fields : {id: null, name: null};
  const nameText =
    typeof name === 'string' && name ? ` ${quoteText(name)}` : '';
  const idText = typeof id === 'string' ? `, id ${quoteText(id)}` : '';
  return `${RECORD_NOUNS[arrayName]}${nameText} (${arrayName}[${index}]${idText})`;
}

/** `problem` starts with the name of the field. */
export function refuseRecord(
  record: FileRecord<unknown>,
  problem: string,
): never {
  throw new UserError(`${describeRecord(record)}: ${problem}.`);
}

export function describeIssue(
  error: z.ZodError,
  parentPath: string[] = [],
): string {
  const {path, message} = error.issues[0];
  return `${[...parentPath, ...path].join('.') || 'it'} ${message}`;
}

/** Stops at the first invalid record. A missing array is an empty one. */
export function readRecords<Fields extends {id: Id}>(
  file: ShowFileJson,
  arrayName: ArrayName,
  schema: z.ZodType<Fields>,
): FileRecords<Fields> {
  const items = file[arrayName] ?? [];
  if (!Array.isArray(items)) {
    throw new UserError(`The file: ${arrayName} must be a list.`);
  }
  const records = new Map<Id, FileRecord<Fields>>();
  items.forEach((item: unknown, index) => {
    const result = schema.safeParse(item);
    if (!result.success) {
      refuseRecord(
        {arrayName, index, fields: item},
        describeIssue(result.error),
      );
    }
    const record = {arrayName, index, fields: result.data};
    if (records.has(record.fields.id)) {
      refuseRecord(record, 'id is used twice');
    }
    records.set(record.fields.id, record);
  });
  return records;
}

/** Returns the record of `targets` that `record[field]` names. */
export function resolveReference<Field extends string, Target>(
  record: FileRecord<Record<Field, Id>>,
  field: Field,
  targets: FileRecords<Target>,
): Target {
  const id = record.fields[field];
  return (
    targets.get(id)?.fields ??
    refuseRecord(record, describeMissingReference(field, id))
  );
}

export function describeMissingReference(field: string, id: Id): string {
  return `${field} names ${quoteText(id)}, which is not in the file`;
}
