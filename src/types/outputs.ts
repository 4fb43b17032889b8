import type {CueKind, Id, MidiPayload, OscPayload} from './payloads';
import type {Cue} from './records';
import type {RecordMap} from './workspace';

export interface SendResult {
  ok: boolean;
  /** User-facing. Never contains a URL or a credential. */
  message: string;
}

export interface FiredCue<Kind extends CueKind = CueKind> {
  cue: Cue<Kind>;
  /** The cue's deadline, from which the log computes lateness. */
  dueAtMs: number;
  /** How far into its block the cue joins. Non-zero after a seek. */
  offsetMs: number;
  reason: 'playback' | 'restore' | 'send-now';
}

/** Kinds that are sent once, as a message to a device. */
export type MessageCueKind = 'osc' | 'midi' | 'bulb' | 'ble' | 'video';

/** What the engine sends through. No method throws or waits for a device. */
export interface OutputRouter {
  sendCue(firedCue: FiredCue<MessageCueKind>): void;
  /**
   * Copies the 512 `levels` before it returns. Each of `firedCues` gets one log
   * entry; a repeated frame passes none.
   */
  sendDmxFrame(
    universe: number,
    levels: Uint8Array,
    firedCues: readonly FiredCue[],
  ): void;
  /** Sends one curve sample. `firedCues` is as for `sendDmxFrame`. */
  sendOscSample(sample: OscPayload, firedCues: readonly FiredCue[]): void;
  /** Sends the note-off for a note that `sendCue` started. */
  releaseMidiNote(note: MidiPayload): void;
  preloadVideo(cue: Cue<'video'>): void;
  pauseVideo(): void;
  resumeVideo(): void;
  stopVideo(): void;
  /** Drops queued sends, silences MIDI and stops video. */
  panic(): void;
  /** Logs a cue that the engine handled itself: audio, or a skipped cue. */
  logCueResult(firedCue: FiredCue, result: SendResult): void;
}

export type DeviceStatus = 'unknown' | 'online' | 'offline' | 'error';

export interface DeviceHealth {
  status: DeviceStatus;
  /** User-facing cause, or empty. */
  message: string;
}

export interface ConnectionState {
  /** A device without an entry has status `unknown`. */
  healthByDeviceId: RecordMap<DeviceHealth>;
  hasLocalNetwork: boolean;
  /** iOS reports a denial like a missing route, so this is an inference. */
  isLocalNetworkDenied: boolean;
  isBluetoothDenied: boolean;
}

/** A log entry before it is given an id and a timestamp. */
export interface LogEvent extends SendResult {
  deviceId: Id | null;
  cueId: Id | null;
}
