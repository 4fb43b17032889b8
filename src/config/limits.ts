export const MAX_SHOW_FILE_BYTES = 64 * 1024 * 1024;
export const MAX_CUES_PER_SEQUENCE = 20_000;
export const MAX_POINTS_PER_CURVE = 200_000;
export const MAX_SEQUENCE_DURATION_MS = 24 * 60 * 60 * 1000;
export const MAX_OSC_PACKET_BYTES = 8 * 1024;
export const MAX_OSC_BUNDLE_DEPTH = 8;
/** Bounds every list that has no limit of its own, e.g. a sequence's tracks. */
export const MAX_LIST_LENGTH = 50_000;
export const MAX_NAME_LENGTH = 255;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_UNDO_STEPS = 200;
export const MAX_LOG_ENTRIES = 5000;
export const SEND_TIMEOUT_MS = 1000;
export const DMX_CHANNEL_COUNT = 512;

export interface NumberRange {
  min: number;
  max: number;
  isInteger: boolean;
}

/** Shared by record validation and by the fields that edit each value. */
export const RANGES = {
  timeMs: {min: 0, max: MAX_SEQUENCE_DURATION_MS, isInteger: true},
  outputRateHz: {min: 1, max: 60, isInteger: false},
  tempoBpm: {min: 20, max: 400, isInteger: false},
  beatsPerBar: {min: 1, max: 16, isInteger: true},
  firstCueNumber: {min: 0, max: 1_000_000, isInteger: false},
  cueNumberStep: {min: 0.001, max: 1000, isInteger: false},
  repeatCount: {min: 1, max: MAX_CUES_PER_SEQUENCE, isInteger: true},
  repeatIntervalMs: {min: 1, max: MAX_SEQUENCE_DURATION_MS, isInteger: false},
  dmxUniverse: {min: 0, max: 32767, isInteger: true},
  dmxChannel: {min: 1, max: DMX_CHANNEL_COUNT, isInteger: true},
  dmxLevel: {min: 0, max: 255, isInteger: true},
  oscInteger: {min: -(2 ** 31), max: 2 ** 31 - 1, isInteger: true},
  oscArgumentIndex: {min: 0, max: MAX_OSC_PACKET_BYTES, isInteger: true},
  midiChannel: {min: 1, max: 16, isInteger: true},
  midiData: {min: 0, max: 127, isInteger: true},
  bulbBrightness: {min: 1, max: 254, isInteger: true},
  bulbHue: {min: 0, max: 65535, isInteger: true},
  bulbSaturation: {min: 0, max: 254, isInteger: true},
  gainDb: {min: -96, max: 12, isInteger: false},
  networkPort: {min: 1, max: 65535, isInteger: true},
  displayScalePercent: {min: 50, max: 200, isInteger: true},
  goDebounceMs: {min: 0, max: 1000, isInteger: true},
  simplifyTolerancePercent: {min: 0.5, max: 10, isInteger: false},
} as const satisfies Record<string, NumberRange>;
