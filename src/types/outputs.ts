import type {CueKind, Id, MidiPayload, OscPayload} from './payloads';
import type {Cue, RemoteGesture} from './records';
import type {Result, Unsubscribe} from './result';
import type {BleCharacteristic, MidiPort} from './rig';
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
  /** For Stop. Queued OSC messages are dropped, unless they are about to be sent. */
  cancelBacklog(): void;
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

export interface Bulb {
  lightId: string;
  name: string;
  whiteOnly: boolean;
}

export interface BridgePairing {
  /** Resolves to the reference to save in `Device.credential`. */
  result: Promise<Result<string>>;
  /** Settles `result` as failed. */
  cancel(): void;
}

export interface FoundBleDevice {
  bleId: string;
  name: string;
  /** It advertises BTHome, so it can be added as a remote. */
  isButton: boolean;
}

export interface RemotePress {
  /** As `RemoteBinding.button`. */
  button: string;
  gesture: RemoteGesture;
}

/** What Device Setup and the Inspector ask of devices. No promise rejects. */
export interface DeviceController {
  /** The message says what was found. */
  testDevice(deviceId: Id): Promise<SendResult>;
  listMidiPorts(): Promise<Result<MidiPort[]>>;
  /** Waits for the link button, then stores the key in `Rig.secrets`. */
  pairBridge(deviceId: Id): BridgePairing;
  listBulbs(bridgeId: Id): Promise<Result<Bulb[]>>;
  /** `onChange` is throttled. The scan retries by itself after `onError`. */
  scanBleDevices(
    onChange: (foundDevices: FoundBleDevice[]) => void,
    onError: (message: string) => void,
  ): Unsubscribe;
  listBleCharacteristics(deviceId: Id): Promise<Result<BleCharacteristic[]>>;
  /** No remote fires an action until the returned function is called. */
  learnRemotePress(
    deviceId: Id,
    onPress: (press: RemotePress) => void,
  ): Unsubscribe;
  recheckPermissions(): void;
  openSystemSettings(): Promise<void>;
}
