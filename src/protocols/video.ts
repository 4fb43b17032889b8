import {z} from 'zod';
import {parseJson} from './json';

// docs/video-player.md specifies these messages.
const PROTOCOL_NAME = 'limecue-video/1';

const clipPositionSchema = z.object({
  clip: z.string(),
  positionMs: z.number().min(0),
});
const playbackSchema = clipPositionSchema.extend({
  /** Show-clock time at which `positionMs` is due. */
  dueAtMs: z.number(),
  isPaused: z.boolean(),
});
const pingSchema = z.object({type: z.literal('ping'), sentAtMs: z.number()});
const pongSchema = z.object({
  type: z.literal('pong'),
  pingSentAtMs: z.number(),
  /** Changes when the player restarts, which invalidates its clock offset. */
  instanceId: z.string(),
  playerTimeMs: z.number(),
  /** The requested clip, if the player cannot play it. */
  failedClip: z.string().nullable(),
});
const stateSchema = z.object({
  type: z.literal('state'),
  sessionId: z.string(),
  /** Increases with each message of a session. */
  sequenceNumber: z.number(),
  sentAtMs: z.number(),
  /** `offsetMs` is the player's clock minus the show clock. */
  clock: z.object({instanceId: z.string(), offsetMs: z.number()}).nullable(),
  playback: playbackSchema.nullable(),
  preload: clipPositionSchema.nullable(),
});
const envelopeSchema = z.object({
  protocol: z.literal(PROTOCOL_NAME),
  message: z.discriminatedUnion('type', [pingSchema, pongSchema, stateSchema]),
});

export type ClipPosition = z.infer<typeof clipPositionSchema>;
export type VideoPlayback = z.infer<typeof playbackSchema>;
export type VideoPong = z.infer<typeof pongSchema>;
export type VideoState = z.infer<typeof stateSchema>;
type VideoMessage = z.infer<typeof envelopeSchema>['message'];

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeVideoMessage(message: VideoMessage): Uint8Array {
  return textEncoder.encode(JSON.stringify({protocol: PROTOCOL_NAME, message}));
}

/** Returns null for a malformed packet or another protocol. */
export function decodeVideoMessage(bytes: Uint8Array): VideoMessage | null {
  return parseJson(envelopeSchema, textDecoder.decode(bytes))?.message ?? null;
}

export function getPlaybackPositionMs(
  {positionMs, dueAtMs, isPaused}: VideoPlayback,
  showTimeMs: number,
): number {
  return isPaused ? positionMs : positionMs + Math.max(0, showTimeMs - dueAtMs);
}
