import {z} from 'zod';

import {CUE_KINDS} from '@/config/cueKinds';
import {DEVICE_KIND_INFO, DEVICE_KINDS} from '@/config/deviceKinds';
import {MAX_LIST_LENGTH, RANGES} from '@/config/limits';
import {DEFAULT_OUTPUT_RATE_HZ} from '@/document/defaults';

import {
  booleanSchema,
  createEnumSchema,
  createListSchema,
  createNumberSchema,
  createObjectSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  optionalIdSchema,
  shortTextSchema,
  timeSchema,
} from './fieldSchemas';
import {dmxUniverseSchema} from './payloadSchemas';
import {pointsSchema} from './pointsSchema';

// A field with a default is optional in a show file.

const idListSchema = createListSchema(idSchema, MAX_LIST_LENGTH).default([]);
const orderSchema = z.number('must be a number');
const cueKindSchema = createEnumSchema(CUE_KINDS);
const timestampSchema = shortTextSchema
  .refine(
    text => !Number.isNaN(Date.parse(text)),
    'must be an ISO 8601 date and time',
  )
  .transform(text => new Date(text).toISOString());
/** Checked against `PAYLOAD_SCHEMAS` once the record's kind is known. */
const uncheckedPayloadSchema = z.unknown().optional();

export const showSchema = createObjectSchema({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  sequenceIds: idListSchema,
  setlistIds: idListSchema,
});

/** `durationMs` is derived from the cues, so it is not read. */
export const sequenceSchema = createObjectSchema({
  id: idSchema,
  showId: idSchema,
  name: nameSchema,
  outputRateHz: createNumberSchema(RANGES.outputRateHz).default(
    DEFAULT_OUTPUT_RATE_HZ,
  ),
  trackIds: idListSchema,
  tempo: createObjectSchema({
    bpm: createNumberSchema(RANGES.tempoBpm),
    beatsPerBar: createNumberSchema(RANGES.beatsPerBar),
    firstBeatMs: timeSchema,
  })
    .nullable()
    .default(null),
});

export const trackSchema = createObjectSchema({
  id: idSchema,
  sequenceId: idSchema,
  kind: cueKindSchema,
  name: nameSchema.optional(),
  order: orderSchema,
  muted: booleanSchema,
  skipRestore: booleanSchema.default(false),
});

export const cueLabelsSchema = createObjectSchema({
  number: shortTextSchema.trim(),
  name: shortTextSchema.trim(),
  notes: longTextSchema,
  disarmed: booleanSchema,
});

export const cueSchema = createObjectSchema({
  id: idSchema,
  trackId: idSchema,
  ...cueLabelsSchema.shape,
  notes: cueLabelsSchema.shape.notes.default(''),
  disarmed: cueLabelsSchema.shape.disarmed.default(false),
  startMs: timeSchema,
  durationMs: timeSchema,
  preWaitMs: timeSchema,
  follow: createEnumSchema(['none', 'auto-continue', 'auto-follow']),
  templateId: optionalIdSchema,
  linkMode: createEnumSchema(['none', 'linked', 'snapshot']).default('none'),
  payload: uncheckedPayloadSchema,
});

export const setlistSchema = createObjectSchema({
  id: idSchema,
  showId: idSchema,
  name: nameSchema,
  items: createListSchema(
    createObjectSchema({sequenceId: idSchema, order: orderSchema}),
    MAX_LIST_LENGTH,
  ).default([]),
});

export const curveShapeSchema = createObjectSchema({
  argIndex: createNumberSchema(RANGES.oscArgumentIndex),
  points: pointsSchema,
});

export const curveSchema = createObjectSchema({
  id: idSchema,
  trackId: idSchema,
  ...curveShapeSchema.shape,
});

export const templateSchema = createObjectSchema({
  id: idSchema,
  name: nameSchema,
  kind: cueKindSchema,
  payload: uncheckedPayloadSchema,
  durationMs: timeSchema,
  version: z.int('must be a whole number'),
  updatedAt: timestampSchema,
  points: pointsSchema.nullable().default(null),
  argIndex: curveShapeSchema.shape.argIndex.optional(),
});

export const deviceSchema = createObjectSchema({
  id: idSchema,
  kind: createEnumSchema(DEVICE_KINDS),
  name: nameSchema,
  host: shortTextSchema
    .trim()
    .regex(z.regexes.ipv4, 'must be an IPv4 address, such as 192.168.1.20')
    .nullable()
    .default(null),
  port: createNumberSchema(RANGES.networkPort).nullable().default(null),
  bleId: optionalIdSchema,
  credential: longTextSchema.nullable().default(null),
  universes: createListSchema(dmxUniverseSchema, MAX_LIST_LENGTH).default([]),
  midiPortId: optionalIdSchema,
}).transform(device => ({
  ...device,
  port: device.port ?? DEVICE_KIND_INFO[device.kind].defaultPort,
}));

export const remoteBindingSchema = createObjectSchema({
  id: idSchema,
  deviceId: idSchema,
  button: optionalIdSchema,
  gesture: createEnumSchema(['click', 'double', 'hold']),
  action: createEnumSchema(['go', 'stop', 'next-item', 'prev-item']),
});
