import type {CueContent, CueKind, Id, OscMessage} from './payloads';

export interface Show {
  id: Id;
  name: string;
  createdAt: string;
  updatedAt: string;
  sequenceIds: readonly Id[];
  setlistIds: readonly Id[];
}

export interface Tempo {
  bpm: number;
  beatsPerBar: number;
  firstBeatMs: number;
}

export interface Sequence {
  id: Id;
  showId: Id;
  name: string;
  outputRateHz: number;
  /** End of the last block. Edits keep it current. */
  durationMs: number;
  trackIds: readonly Id[];
  tempo: Tempo | null;
}

export interface Track {
  id: Id;
  sequenceId: Id;
  kind: CueKind;
  name: string;
  order: number;
  muted: boolean;
  /** Excludes the track's cues from restore, e.g. for a fog machine. */
  skipRestore: boolean;
}

export type Follow = 'none' | 'auto-continue' | 'auto-follow';
export type LinkMode = 'none' | 'linked' | 'snapshot';

export interface CueTiming {
  startMs: number;
  durationMs: number;
  preWaitMs: number;
  /** How the next row in the cue list is fired. */
  follow: Follow;
}

export interface CueBase extends CueTiming {
  id: Id;
  trackId: Id;
  /** A label, never a sort key. */
  number: string;
  name: string;
  notes: string;
  disarmed: boolean;
  templateId: Id | null;
  linkMode: LinkMode;
}

/** `kind` always equals the kind of the cue's track. */
export type Cue<Kind extends CueKind = CueKind> = CueBase & CueContent<Kind>;

export interface TemplateBase {
  id: Id;
  name: string;
  durationMs: number;
  version: number;
  updatedAt: string;
  /** Non-null for `curve` templates only. */
  points: readonly CurvePoint[] | null;
  /** `Curve.argIndex` of a `curve` template. Absent means 0. */
  argIndex?: number;
}

export type Template<Kind extends CueKind = CueKind> = TemplateBase &
  CueContent<Kind>;

export interface SetlistItem {
  /** Distinguishes two items that name the same sequence. */
  id: Id;
  sequenceId: Id;
  /** Equals the item's index in `Setlist.items`. */
  order: number;
}

export interface Setlist {
  id: Id;
  showId: Id;
  name: string;
  items: readonly SetlistItem[];
}

export interface CurveHandle {
  dt: number;
  dv: number;
}

export interface CurvePoint {
  /** Relative to the start of the curve's cue. */
  tMs: number;
  v: number;
  inHandle: CurveHandle;
  outHandle: CurveHandle;
  /** Interpolation from this point to the next. */
  interp: 'linear' | 'bezier' | 'step';
}

export interface CurveShape {
  /** Position of the OSC argument that the curve drives. */
  argIndex: number;
  /** In time order. */
  points: readonly CurvePoint[];
}

export interface Curve extends CurveShape {
  id: Id;
  trackId: Id;
}

/** One OSC address of a recording. `args` are those of its first message. */
export interface RecordedTake extends OscMessage {
  curves: readonly CurveShape[];
}

export type DeviceKind =
  | 'artnet'
  | 'osc'
  | 'midi'
  | 'bulb'
  | 'ble'
  | 'video'
  | 'remote';

/** Status is live state, held in `DeviceHealth` rather than in this record. */
export interface Device {
  id: Id;
  kind: DeviceKind;
  name: string;
  /** IPv4 address. */
  host: string | null;
  port: number | null;
  /** For a `remote`, null means a keyboard-like pedal or clicker. */
  bleId: string | null;
  /** Key of the secret in `Rig.secrets`, never the secret itself. */
  credential: string | null;
  /** Universes that an Art-Net node takes. Empty means all. */
  universes: readonly number[];
  /** `MidiPort.id` of a `midi` device. */
  midiPortId: string | null;
}

export type RemoteGesture = 'click' | 'double' | 'hold';
export type RemoteAction = 'go' | 'stop' | 'next-item' | 'prev-item';

export interface RemoteBinding {
  id: Id;
  deviceId: Id;
  /** `KeyEvent.key`, or a BTHome button number from "1". Null matches any. */
  button: string | null;
  gesture: RemoteGesture;
  action: RemoteAction;
}

export interface LogEntry {
  id: Id;
  at: string;
  /** Null when no device is involved, as for audio. */
  deviceId: Id | null;
  cueId: Id | null;
  ok: boolean;
  message: string;
}

export interface Sound {
  /** Same value as `AudioPayload.fileUri`. */
  fileUri: string;
  fileName: string;
  durationMs: number;
}

export interface Waveform {
  peakIntervalMs: number;
  /** Peak amplitude (0-255) of each interval. */
  peaks: Uint8Array;
}
