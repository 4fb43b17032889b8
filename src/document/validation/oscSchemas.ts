import {z} from 'zod';

import {MAX_OSC_PACKET_BYTES, RANGES} from '@/config/limits';
import {encodeOscMessage} from '@/protocols/osc';
import type {OscMessage} from '@/types';

import {
  createListSchema,
  createNumberSchema,
  createObjectSchema,
  idSchema,
  longTextSchema,
  optionalIdSchema,
} from './fieldSchemas';

const oscStringSchema = longTextSchema.refine(
  text => !text.includes('\0'),
  'must not contain a zero byte',
);

const oscArgumentSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('i'),
      value: createNumberSchema(RANGES.oscInteger),
    }),
    z.object({
      type: z.literal('f'),
      value: z.custom<number>(
        value =>
          typeof value === 'number' && Number.isFinite(Math.fround(value)),
        'must be a number that fits a 32-bit float',
      ),
    }),
    z.object({type: z.literal('s'), value: oscStringSchema}),
    // The type alone says the value, so whatever else is given is replaced.
    z.object({
      type: z.literal('T'),
      value: z.literal(true).default(true).catch(true),
    }),
    z.object({
      type: z.literal('F'),
      value: z.literal(false).default(false).catch(false),
    }),
  ],
  'must be an OSC type: i, f, s, T or F',
);

const oscPayloadShape = {
  targetId: optionalIdSchema,
  address: oscStringSchema
    .trim()
    .startsWith('/', 'must start with /, as in /cue/1/start'),
  args: createListSchema(oscArgumentSchema, MAX_OSC_PACKET_BYTES),
};

const packetSizeCheck = z.refine<OscMessage>(
  message => encodeOscMessage(message).length <= MAX_OSC_PACKET_BYTES,
  `must fit in an OSC message of ${MAX_OSC_PACKET_BYTES / 1024} KB`,
);

export const oscPayloadSchema =
  createObjectSchema(oscPayloadShape).check(packetSizeCheck);

export const oscDestinationSchema = createObjectSchema({
  type: z.literal('osc'),
  ...oscPayloadShape,
  groupId: idSchema,
}).check(packetSizeCheck);
