export type Id = string;

export interface DmxPayload {
  /** As on the wire, counted from 0. */
  universe: number;
  /** Channel number (1-512) to level (0-255). */
  channels: Readonly<Record<number, number>>;
  fadeMs: number;
  releaseAtEnd: boolean;
  /** Red channel of each RGB fixture that the Inspector edits as a colour. */
  rgbStartChannels: readonly number[];
}

export type OscArgument =
  | {type: 'i' | 'f'; value: number}
  | {type: 's'; value: string}
  | {type: 'T'; value: true}
  | {type: 'F'; value: false};

export interface OscMessage {
  address: string;
  args: readonly OscArgument[];
}

export interface OscPayload extends OscMessage {
  targetId: Id | null;
}

export interface MidiPayload {
  /** Id of a `midi` Device record. */
  portId: Id | null;
  type: 'note' | 'cc' | 'pc';
  channel: number;
  data1: number;
  data2: number;
}

export interface BulbPayload {
  bridgeId: Id | null;
  lightId: string;
  /** Cached for display while the bridge is unreachable. */
  lightName: string;
  /** When true, `hue` and `sat` are not sent. */
  whiteOnly: boolean;
  on: boolean;
  bri: number;
  hue: number;
  sat: number;
  transitionMs: number;
}

export interface BlePayload {
  deviceId: Id | null;
  serviceUuid: string;
  characteristicUuid: string;
  bytesHex: string;
}

export interface VideoPayload {
  playerIds: readonly Id[];
  clip: string;
  action: 'play' | 'stop' | 'seek';
  atMs: number;
}

export interface AudioFade {
  /** Null fades every running audio cue. */
  targetCueId: Id | null;
  /** When true, fades to silence and stops; otherwise fades to `gainDb`. */
  stop: boolean;
}

export interface AudioPayload {
  /** Relative to the app's sound directory. Empty when no sound is chosen. */
  fileUri: string;
  /** Original name of the picked file, for display and relinking. */
  fileName: string;
  gainDb: number;
  fadeInMs: number;
  fadeOutMs: number;
  inPointMs: number;
  loop: boolean;
  /** Non-null makes this a fade cue: it plays no file and fades for `durationMs`. */
  fade: AudioFade | null;
}

export interface OscCurveDestination extends OscPayload {
  type: 'osc';
  /**
   * Curve cues with equal `groupId` are sent as one message: `args` with each
   * curve's value substituted at its `argIndex`.
   */
  groupId: Id;
}

export interface DmxCurveDestination {
  type: 'dmx';
  universe: number;
  channel: number;
  /** Curve values that map to levels 0 and 255. */
  minValue: number;
  maxValue: number;
}

export interface CurvePayload {
  destination: OscCurveDestination | DmxCurveDestination | null;
}

export interface PayloadByKind {
  audio: AudioPayload;
  dmx: DmxPayload;
  osc: OscPayload;
  midi: MidiPayload;
  bulb: BulbPayload;
  ble: BlePayload;
  video: VideoPayload;
  curve: CurvePayload;
}

export type CueKind = keyof PayloadByKind;

/** A payload tagged with its kind, so that checking `kind` narrows `payload`. */
export type CueContent<Kind extends CueKind = CueKind> = {
  [K in Kind]: {kind: K; payload: PayloadByKind[K]};
}[Kind];
