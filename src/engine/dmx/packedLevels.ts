import {DMX_CHANNEL_COUNT} from '@/config/limits';

// The tablet interprets JavaScript, so a fade costs what its loop iterations
// cost. These functions treat a universe as 32-bit words of four levels each.

const WORD_COUNT = DMX_CHANNEL_COUNT / Int32Array.BYTES_PER_ELEMENT;
/** Progress has as many steps as a level, so a blend is within one level of exact. */
const PROGRESS_STEP_COUNT = 256;
/** Bytes 0 and 2 of a word. Each has a free byte above it for the fraction of a blend. */
const EVEN_BYTES = 0x00ff00ff;
const ODD_BYTES = ~EVEN_BYTES;
const ALL_BYTES = ~0;
/** One half for each of two levels in 8.8 fixed point, so that truncation rounds to nearest. */
const ROUNDING_BIAS = 0x00800080;

interface MaskedWord {
  wordIndex: number;
  /** 0xff in the byte of each channel that is included. */
  mask: number;
}

interface LevelWord extends MaskedWord {
  levels: number;
}

/** The even and the odd bytes each fade as a pair of 8.8 fixed-point numbers. */
interface RampWord extends MaskedWord {
  evenStart: number;
  evenDelta: number;
  oddStart: number;
  oddDelta: number;
}

/** Levels for some channels of a universe. */
export type PackedLevels = readonly LevelWord[];
/** A linear fade of some channels of a universe. */
export type PackedRamp = readonly RampWord[];

export function createUniverseWords(): Int32Array {
  return new Int32Array(WORD_COUNT);
}

/** `levelByChannel` is keyed by channel number, from 1. */
export function packLevels(
  levelByChannel: Readonly<Record<number, number>>,
): PackedLevels {
  const words: LevelWord[] = [];
  let word: LevelWord | undefined;
  // Integer keys are listed in ascending order.
  for (const channel of Object.keys(levelByChannel).map(Number)) {
    const wordIndex = (channel - 1) >> 2;
    // Every processor that the app runs on is little-endian.
    const bitOffset = ((channel - 1) & 3) * 8;
    if (word?.wordIndex !== wordIndex) {
      word = {wordIndex, mask: 0, levels: 0};
      words.push(word);
    }
    word.mask |= 0xff << bitOffset;
    word.levels |= levelByChannel[channel] << bitOffset;
  }
  return words;
}

export function packUniverse(universeWords: Int32Array): PackedLevels {
  return Array.from(universeWords, (levels, wordIndex) => ({
    wordIndex,
    mask: ALL_BYTES,
    levels,
  }));
}

export function writeLevels(
  output: Int32Array,
  packedLevels: PackedLevels,
): void {
  for (const {wordIndex, mask, levels} of packedLevels) {
    output[wordIndex] = (output[wordIndex] & ~mask) | (levels & mask);
  }
}

export function createPackedRamp(
  startWords: Int32Array,
  target: PackedLevels,
): PackedRamp {
  return target.map(({wordIndex, mask, levels}) => {
    const evenLevels = startWords[wordIndex] & EVEN_BYTES;
    const oddLevels = (startWords[wordIndex] >> 8) & EVEN_BYTES;
    return {
      wordIndex,
      mask,
      evenStart: (evenLevels << 8) | ROUNDING_BIAS,
      evenDelta: (levels & EVEN_BYTES) - evenLevels,
      oddStart: (oddLevels << 8) | ROUNDING_BIAS,
      oddDelta: ((levels >> 8) & EVEN_BYTES) - oddLevels,
    };
  });
}

/** `progress` runs from 0 to 1. */
export function getRampStep(progress: number): number {
  return Math.round(progress * PROGRESS_STEP_COUNT);
}

export function writeRamp(
  output: Int32Array,
  ramp: PackedRamp,
  step: number,
): void {
  for (let index = ramp.length - 1; index >= 0; index--) {
    const {wordIndex, mask, evenStart, evenDelta, oddStart, oddDelta} =
      ramp[index];
    const levels =
      (((evenStart + evenDelta * step) >> 8) & EVEN_BYTES) |
      ((oddStart + oddDelta * step) & ODD_BYTES);
    output[wordIndex] =
      mask === ALL_BYTES
        ? levels
        : (output[wordIndex] & ~mask) | (levels & mask);
  }
}

/** A universe of words with 0xff in the byte of each channel of `words`. */
export function createChannelMask(words: readonly MaskedWord[]): Int32Array {
  const channelMask = createUniverseWords();
  for (const {wordIndex, mask} of words) {
    channelMask[wordIndex] |= mask;
  }
  return channelMask;
}

export function omitChannels<Word extends MaskedWord>(
  words: readonly Word[],
  channelMask: Int32Array,
): Word[] {
  return words
    .filter(({wordIndex, mask}) => (mask & ~channelMask[wordIndex]) !== 0)
    .map(word => ({...word, mask: word.mask & ~channelMask[word.wordIndex]}));
}
