import {z} from 'zod';
import type {Bulb, BulbPayload, HttpRequest} from '@/types';
import {parseJson} from './json';

export const HUE_ERROR_TYPES = {
  unauthorizedKey: 1,
  unknownLight: 3,
  unsupportedField: 6,
  linkButtonNotPressed: 101,
  lightIsOff: 201,
};

/** One call of the Hue API, version 1. `path` can contain the key: never log it. */
export interface HueCall<Value> {
  method: HttpRequest['method'];
  path: string;
  body?: string;
  replySchema: z.ZodType<Value>;
}

type HueReply<Value> =
  | {ok: true; value: Value}
  | {ok: false; errorType: number};

const TRANSITION_STEP_MS = 100;

const errorListSchema = z.array(
  z.object({error: z.object({type: z.number()}).optional()}),
);
const successListSchema = z.array(z.object({success: z.object({})})).min(1);
const lightListSchema = z
  .record(
    z.string(),
    z.object({name: z.string(), state: z.object({hue: z.number().optional()})}),
  )
  .transform(lights =>
    Object.entries(lights).map(([lightId, {name, state}]) => ({
      lightId,
      name,
      whiteOnly: state.hue === undefined,
    })),
  );

export const READ_CONFIG_CALL: HueCall<{name: string}> = {
  method: 'GET',
  path: '/api/config',
  replySchema: z.object({name: z.string()}),
};

/** Replies with the new key once the link button has been pressed. */
export const PAIR_CALL: HueCall<string> = {
  method: 'POST',
  path: '/api',
  body: JSON.stringify({devicetype: 'limecue#tablet'}),
  replySchema: z
    .tuple([z.object({success: z.object({username: z.string().min(1)})})])
    .transform(([entry]) => entry.success.username),
};

function getLightsPath(key: string): string {
  return `/api/${encodeURIComponent(key)}/lights`;
}

export function createListLightsCall(key: string): HueCall<Bulb[]> {
  return {
    method: 'GET',
    path: getLightsPath(key),
    replySchema: lightListSchema,
  };
}

export function createSetLightCall(
  key: string,
  {lightId, whiteOnly, on, bri, hue, sat, transitionMs}: BulbPayload,
): HueCall<unknown> {
  const color = whiteOnly ? {bri} : {bri, hue, sat};
  return {
    method: 'PUT',
    path: `${getLightsPath(key)}/${encodeURIComponent(lightId)}/state`,
    body: JSON.stringify({
      on,
      // A light that is off rejects every colour field.
      ...(on ? color : {}),
      // Always sent, because the bridge's default is 400 ms.
      transitiontime: Math.min(
        0xffff,
        Math.round(transitionMs / TRANSITION_STEP_MS),
      ),
    }),
    replySchema: successListSchema,
  };
}

/**
 * The bridge reports errors with HTTP status 200, and a partial success counts
 * as an error. Returns null when `body` is not a Hue reply.
 */
export function decodeHueReply<Value>(
  call: HueCall<Value>,
  body: string,
): HueReply<Value> | null {
  const entries = parseJson(errorListSchema, body);
  const error = entries?.find(entry => entry.error)?.error;
  if (error) {
    return {ok: false, errorType: error.type};
  }
  const value = parseJson(call.replySchema, body);
  return value === null ? null : {ok: true, value};
}
