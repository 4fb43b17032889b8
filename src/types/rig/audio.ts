import type {Unsubscribe} from '@/types/result';

export interface VoiceOptions {
  fileUri: string;
  /** File position at which playback starts. */
  offsetMs: number;
  /** Repeats the whole file without a gap. */
  loop: boolean;
}

export interface GainPoint {
  /** On the Rig's monotonic clock. */
  atMs: number;
  /** Linear amplitude. */
  gain: number;
}

/** One playback of one file. Its gain is 0 until an envelope is set. */
export interface AudioVoice {
  readonly fileDurationMs: number;
  /** Called once. A past `atMs` starts immediately. */
  start(atMs: number): void;
  /**
   * Replaces all gain automation: applies the first point's gain immediately,
   * holds it until that point's `atMs`, then ramps linearly through the rest.
   */
  setGainEnvelope(points: readonly GainPoint[]): void;
  /** Silences the voice immediately and frees it, whether started or not. */
  close(): void;
}

export interface DecodedSound {
  durationMs: number;
  /** One array per channel, at the requested sample rate. */
  channels: readonly Float32Array[];
}

export interface AudioDriver {
  /** Opens and seeks the file, so that `start` is on time. Rejects if it cannot be played. */
  openVoice(options: VoiceOptions): Promise<AudioVoice>;
  decodeSound(fileUri: string, sampleRateHz: number): Promise<DecodedSound>;
  /** Reports a system interruption, e.g. an alarm. The driver resumes its output before `ended`. */
  subscribeToInterruptions(
    listener: (phase: 'began' | 'ended') => void,
  ): Unsubscribe;
}
