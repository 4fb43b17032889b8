import {z} from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  type NumberRange,
  RANGES,
} from '@/config/limits';

// Each message is a predicate. The caller puts the field's name before it.

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isInRange(value: unknown, range: NumberRange): value is number {
  return (
    typeof value === 'number' &&
    value >= range.min &&
    value <= range.max &&
    (!range.isInteger || Number.isInteger(value))
  );
}

export function describeRange({min, max, isInteger}: NumberRange): string {
  return `must be a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}`;
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function createNumberSchema(
  range: NumberRange,
  message = describeRange(range),
) {
  return z.custom<number>(value => isInRange(value, range), message);
}

function createTextSchema(maxLength: number) {
  return z.string('must be text').max(maxLength, {
    error: `must be at most ${formatCount(maxLength)} characters long`,
    abort: true,
  });
}

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
) {
  return z.enum(values, `must be one of: ${values.join(', ')}`);
}

export function createObjectSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape, 'must be an object');
}

/** Checks the length first, so an oversized list costs no work per item. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
) {
  return z
    .custom<z.input<Item>[]>(
      value => Array.isArray(value) && value.length <= maxLength,
      `must be a list of at most ${formatCount(maxLength)} items`,
    )
    .pipe(z.array(itemSchema));
}

export const booleanSchema = z.boolean('must be true or false');
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const nameSchema = shortTextSchema.trim().min(1, 'must not be empty');
export const idSchema = z.custom<string>(
  value =>
    typeof value === 'string' &&
    value.length > 0 &&
    value.length <= MAX_NAME_LENGTH,
  `must be text of 1 to ${MAX_NAME_LENGTH} characters`,
);
export const optionalIdSchema = idSchema.nullable().default(null);
export const timeSchema = createNumberSchema(
  RANGES.timeMs,
  'must be from 0 to 24 hours, in whole milliseconds',
);
