import type {z} from 'zod';

import type {CueKind, PayloadByKind} from '@/types';
import {UserError} from '@/utils/errors';

import {nameSchema, timeSchema} from './fieldSchemas';
import {PAYLOAD_SCHEMAS} from './payloadSchemas';
import {cueLabelsSchema} from './recordSchemas';

/** What the screens call each field that a user can get wrong. */
const FIELD_LABELS: Record<PropertyKey, string | undefined> = {
  address: 'The address',
  argIndex: 'The argument position',
  args: 'The arguments',
  atMs: 'The position',
  beatsPerBar: 'Beats per bar',
  bpm: 'The tempo',
  bri: 'Brightness',
  bytesHex: 'The bytes',
  channel: 'The channel',
  channels: 'Each channel',
  characteristicUuid: 'The characteristic',
  clip: 'The clip',
  data1: 'The note, controller or program',
  data2: 'The velocity or value',
  durationMs: 'The duration',
  fadeInMs: 'The fade-in',
  fadeMs: 'The fade',
  fadeOutMs: 'The fade-out',
  fileUri: 'The sound',
  firstBeatMs: 'The first beat',
  gainDb: 'The level in dB',
  host: 'The address',
  hue: 'Hue',
  inPointMs: 'The in-point',
  name: 'The name',
  notes: 'The note',
  number: 'The cue number',
  outputRateHz: 'The output rate',
  points: 'The curve',
  port: 'The port',
  sat: 'Saturation',
  serviceUuid: 'The service',
  transitionMs: 'The fade',
  universe: 'The universe',
  universes: 'Each universe',
  value: 'The argument',
};

/**
 * Returns the clean form of `value`, or throws a `UserError` that names the
 * field. `subject` names `value` itself, e.g. "The cue".
 */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  subject: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const {path, message} = result.error.issues[0];
  const labels = path.flatMap(key => FIELD_LABELS[key] ?? []);
  throw new UserError(`${labels.pop() ?? subject} ${message}.`);
}

export function validateName(name: string): string {
  return validateInput(nameSchema, name, 'The name');
}

/** Rounds first, since gestures and beat grids give fractional times. */
export function validateTimeMs(timeMs: number, subject: string): number {
  return validateInput(timeSchema, Math.floor(timeMs + 0.5), subject);
}

export function validatePayload<Kind extends CueKind>(
  kind: Kind,
  payload: unknown,
): PayloadByKind[Kind] {
  return validateInput(PAYLOAD_SCHEMAS[kind], payload, 'The cue');
}

/** Unlike other records, a cue may have a blank name. */
export function validateCueName(name: string): string {
  return validateInput(cueLabelsSchema.shape.name, name, 'The name');
}
