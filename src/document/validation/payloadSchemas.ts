import times from 'lodash/times';
import uniq from 'lodash/uniq';
import {z} from 'zod';

import {DMX_CHANNEL_COUNT, MAX_LIST_LENGTH, RANGES} from '@/config/limits';
import {parseHexBytes} from '@/protocols/hex';
import type {CueKind, DmxPayload, PayloadByKind} from '@/types';

import {
  booleanSchema,
  createEnumSchema,
  createListSchema,
  createNumberSchema,
  createObjectSchema,
  describeRange,
  idSchema,
  isInRange,
  isRecord,
  longTextSchema,
  optionalIdSchema,
  shortTextSchema,
  timeSchema,
} from './fieldSchemas';
import {oscDestinationSchema, oscPayloadSchema} from './oscSchemas';

/** A URL, an absolute path, or a path with a `..` segment. */
const EXTERNAL_PATH_PATTERN = /^\/|[:\\]|(^|\/)\.\.(\/|$)/;

const DMX_CHANNEL_KEYS = new Set(
  times(DMX_CHANNEL_COUNT, index => String(index + 1)),
);

export const dmxUniverseSchema = createNumberSchema(RANGES.dmxUniverse);
const dmxChannelSchema = createNumberSchema(RANGES.dmxChannel);
const midiDataSchema = createNumberSchema(RANGES.midiData);
const finiteNumberSchema = z.number('must be a number');

function getBaseName(path: string): string {
  const separatorIndex = Math.max(
    path.lastIndexOf('/'),
    path.lastIndexOf('\\'),
  );
  return path.slice(separatorIndex + 1).replace(/^\.+|:/g, '');
}

function isChannelMap(value: unknown): boolean {
  return (
    isRecord(value) &&
    Object.keys(value).every(
      key =>
        DMX_CHANNEL_KEYS.has(key) && isInRange(value[key], RANGES.dmxLevel),
    )
  );
}

const audioPayloadSchema = createObjectSchema({
  fileUri: longTextSchema,
  fileName: longTextSchema.optional(),
  gainDb: createNumberSchema(RANGES.gainDb),
  fadeInMs: timeSchema,
  fadeOutMs: timeSchema,
  inPointMs: timeSchema.default(0),
  loop: booleanSchema.default(false),
  fade: createObjectSchema({targetCueId: optionalIdSchema, stop: booleanSchema})
    .nullable()
    .default(null),
}).transform(({fileUri, fileName, ...fields}) => ({
  // A cue must never name a file outside the app's sound directory.
  fileUri: EXTERNAL_PATH_PATTERN.test(fileUri) ? getBaseName(fileUri) : fileUri,
  fileName: fileName ?? getBaseName(fileUri),
  ...fields,
}));

const dmxPayloadSchema = createObjectSchema({
  universe: dmxUniverseSchema,
  channels: z.custom<DmxPayload['channels']>(
    isChannelMap,
    `${describeRange(RANGES.dmxChannel)}, and its level ${describeRange(
      RANGES.dmxLevel,
    )}`,
  ),
  fadeMs: timeSchema,
  releaseAtEnd: booleanSchema.default(false),
  rgbStartChannels: createListSchema(
    dmxChannelSchema,
    DMX_CHANNEL_COUNT,
  ).default([]),
});

const midiPayloadSchema = createObjectSchema({
  portId: optionalIdSchema,
  type: createEnumSchema(['note', 'cc', 'pc']),
  channel: createNumberSchema(RANGES.midiChannel),
  data1: midiDataSchema,
  data2: midiDataSchema.default(0),
});

const bulbPayloadSchema = createObjectSchema({
  bridgeId: optionalIdSchema,
  lightId: shortTextSchema.trim(),
  lightName: shortTextSchema.default(''),
  whiteOnly: booleanSchema.default(false),
  on: booleanSchema,
  bri: createNumberSchema(RANGES.bulbBrightness),
  hue: createNumberSchema(RANGES.bulbHue),
  sat: createNumberSchema(RANGES.bulbSaturation),
  transitionMs: timeSchema,
});

const blePayloadSchema = createObjectSchema({
  deviceId: optionalIdSchema,
  serviceUuid: shortTextSchema.trim(),
  characteristicUuid: shortTextSchema.trim(),
  bytesHex: longTextSchema
    .trim()
    .refine(
      text => text === '' || parseHexBytes(text).ok,
      'must be pairs of hex digits, such as 0A FF',
    ),
});

const videoPayloadSchema = createObjectSchema({
  playerIds: createListSchema(idSchema, MAX_LIST_LENGTH).transform(ids =>
    uniq(ids),
  ),
  clip: shortTextSchema.trim(),
  action: createEnumSchema(['play', 'stop', 'seek']),
  atMs: timeSchema,
});

const dmxDestinationSchema = createObjectSchema({
  type: z.literal('dmx'),
  universe: dmxUniverseSchema,
  channel: dmxChannelSchema,
  minValue: finiteNumberSchema,
  maxValue: finiteNumberSchema,
}).refine(
  ({minValue, maxValue}) => minValue !== maxValue,
  'must have different values for off and for full',
);

const curvePayloadSchema = createObjectSchema({
  destination: z
    .discriminatedUnion(
      'type',
      [oscDestinationSchema, dmxDestinationSchema],
      'must be one of: osc, dmx',
    )
    .nullable()
    .default(null),
});

/** A field with a default is optional in a show file. */
export const PAYLOAD_SCHEMAS: {
  [Kind in CueKind]: z.ZodType<PayloadByKind[Kind]>;
} = {
  audio: audioPayloadSchema,
  dmx: dmxPayloadSchema,
  osc: oscPayloadSchema,
  midi: midiPayloadSchema,
  bulb: bulbPayloadSchema,
  ble: blePayloadSchema,
  video: videoPayloadSchema,
  curve: curvePayloadSchema,
};
