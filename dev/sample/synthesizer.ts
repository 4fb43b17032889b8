export const SAMPLE_RATE_HZ = 24_000;

/** Returns one sample. `phase` is the fundamental's, in radians. */
type Instrument = (phase: number, seconds: number) => number;

export interface Note {
  instrument: keyof typeof INSTRUMENTS;
  /** MIDI note number. Percussion has none. */
  pitch?: number;
  startBeat: number;
  beatCount: number;
  gain: number;
}

export const TEMPO_BPM = 120;

const SECONDS_PER_BEAT = 60 / TEMPO_BPM;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.15;
const PEAK_AMPLITUDE = 0.85;
const REVERB_DELAYS_SECONDS = [0.043, 0.059, 0.071, 0.097];
const REVERB_FEEDBACK = 0.68;
const REVERB_GAIN = 0.1;

const {sin, exp, min, PI} = Math;

export const createNoiseSample = () => Math.random() * 2 - 1;

const INSTRUMENTS = {
  piano: (phase, seconds) =>
    sin(phase + 1.4 * exp(-4 * seconds) * sin(phase)) * exp(-2 * seconds),
  celesta: (phase, seconds) =>
    (sin(phase) + 0.3 * exp(-7 * seconds) * sin(4 * phase)) *
    exp(-2.2 * seconds),
  bass: (phase, seconds) =>
    (sin(phase) + 0.5 * sin(2 * phase) + 0.2 * sin(3 * phase)) *
    exp(-3 * seconds),
  strings: (phase, seconds) =>
    (sin(1.002 * phase + sin(1.002 * phase)) + sin(0.998 * phase)) *
    min(1, 2 * seconds),
  kick: (_phase, seconds) =>
    sin(2 * PI * (50 * seconds + 3 * (1 - exp(-35 * seconds)))) *
    exp(-11 * seconds),
  snare: (_phase, seconds) =>
    (createNoiseSample() + 0.6 * sin(2 * PI * 185 * seconds)) *
    exp(-22 * seconds),
  hiHat: (_phase, seconds) => createNoiseSample() * exp(-70 * seconds),
} satisfies Record<string, Instrument>;

function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

/** A note that outlasts the buffer wraps to its start, so that a loop has no gap. */
function mixNote(samples: Float32Array, note: Note): void {
  const getSample: Instrument = INSTRUMENTS[note.instrument];
  const frequencyHz = 440 * 2 ** (((note.pitch ?? 69) - 69) / 12);
  const startIndex = toSampleCount(note.startBeat * SECONDS_PER_BEAT);
  const endSeconds = note.beatCount * SECONDS_PER_BEAT + RELEASE_SECONDS;
  const sampleCount = toSampleCount(endSeconds);
  for (let index = 0; index < sampleCount; index++) {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope = min(
      1,
      seconds / ATTACK_SECONDS,
      (endSeconds - seconds) / RELEASE_SECONDS,
    );
    samples[(startIndex + index) % samples.length] +=
      note.gain * envelope * getSample(2 * PI * frequencyHz * seconds, seconds);
  }
}

/** Parallel feedback comb filters. */
function addReverb(drySamples: Float32Array): Float32Array {
  const samples = drySamples.slice();
  for (const delaySeconds of REVERB_DELAYS_SECONDS) {
    const delayLine = new Float32Array(toSampleCount(delaySeconds));
    for (let index = 0; index < samples.length; index++) {
      const delayIndex = index % delayLine.length;
      samples[index] += REVERB_GAIN * delayLine[delayIndex];
      delayLine[delayIndex] =
        drySamples[index] + REVERB_FEEDBACK * delayLine[delayIndex];
    }
  }
  return samples;
}

export function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce(
    (maximum, sample) => Math.max(maximum, Math.abs(sample)),
    0,
  );
  return samples.map(sample => (sample * PEAK_AMPLITUDE) / peak);
}

export function renderNotes(notes: Note[], beatCount: number): Float32Array {
  const samples = new Float32Array(toSampleCount(beatCount * SECONDS_PER_BEAT));
  notes.forEach(note => mixNote(samples, note));
  return normalizePeak(addReverb(samples));
}
