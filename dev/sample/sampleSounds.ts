import range from 'lodash/range';
import {
  createNoiseSample,
  normalizePeak,
  renderNotes,
  SAMPLE_RATE_HZ,
  type Note,
} from './synthesizer';

interface Bar {
  /** MIDI note numbers: the bass note, then the voicing. */
  chord: number[];
  /** Evenly spaced over the bar. 0 is a rest. */
  melody: number[];
}

const A_MINOR = [45, 57, 60, 64];
const D_MINOR = [38, 57, 62, 65];
const E_SEVENTH = [40, 56, 59, 62];
const F_MAJOR = [41, 57, 60, 65];
const C_MAJOR = [36, 55, 60, 64];
const G_MAJOR = [43, 55, 59, 62];

const WALTZ_THEME: Bar[] = [
  {chord: A_MINOR, melody: [76, 0, 0, 72, 69, 0]},
  {chord: A_MINOR, melody: [72, 0, 76, 0, 81, 0]},
  {chord: D_MINOR, melody: [77, 0, 0, 76, 74, 0]},
  {chord: A_MINOR, melody: [76, 0, 0, 0, 72, 0]},
  {chord: D_MINOR, melody: [74, 0, 77, 76, 74, 0]},
  {chord: A_MINOR, melody: [72, 0, 76, 74, 72, 0]},
  {chord: E_SEVENTH, melody: [71, 0, 68, 0, 71, 0]},
  {chord: A_MINOR, melody: [69]},
];
const WALTZ_BRIDGE: Bar[] = [
  {chord: F_MAJOR, melody: [81, 0, 0, 79, 77, 0]},
  {chord: G_MAJOR, melody: [79, 0, 0, 77, 74, 0]},
  {chord: C_MAJOR, melody: [76, 0, 79, 0, 84, 0]},
  {chord: A_MINOR, melody: [81, 0, 0, 0, 76, 0]},
  {chord: D_MINOR, melody: [77, 0, 81, 79, 77, 0]},
  {chord: A_MINOR, melody: [76, 0, 72, 0, 69, 0]},
  {chord: F_MAJOR, melody: [72, 0, 74, 0, 77, 0]},
  {chord: E_SEVENTH, melody: [76]},
];
const VAMP: Bar[] = [
  {chord: A_MINOR, melody: [45, 48, 52, 51]},
  {chord: D_MINOR, melody: [50, 48, 45, 43]},
  {chord: F_MAJOR, melody: [41, 45, 48, 41]},
  {chord: E_SEVENTH, melody: [40, 47, 40, 44]},
];
const CHORUS: Bar[] = [
  {chord: C_MAJOR, melody: [76, 0, 79, 0, 0, 76, 79, 81]},
  {chord: G_MAJOR, melody: [79, 0, 0, 74, 0, 74, 76, 79]},
  {chord: A_MINOR, melody: [81, 0, 84, 0, 0, 81, 79, 76]},
  {chord: F_MAJOR, melody: [77, 0, 76, 0, 74, 0, 72, 74]},
];

/** One note for each combination of `pitches` and `startBeats`. */
function createPart(
  voice: Pick<Note, 'instrument' | 'beatCount' | 'gain'>,
  startBeats: number[],
  pitches: Note['pitch'][] = [undefined],
): Note[] {
  return startBeats.flatMap(startBeat =>
    pitches.map(pitch => ({...voice, startBeat, pitch})),
  );
}

function createMelody(
  voice: Pick<Note, 'instrument' | 'beatCount' | 'gain'>,
  pitches: number[],
  totalBeatCount: number,
): Note[] {
  return pitches
    .map((pitch, index) => ({
      ...voice,
      pitch,
      startBeat: (index * totalBeatCount) / pitches.length,
    }))
    .filter(note => note.pitch > 0);
}

/** `arrangeBar` returns notes whose `startBeat` is relative to their bar. */
function arrangeBars(
  bars: Bar[],
  beatsPerBar: number,
  arrangeBar: (bar: Bar) => Note[][],
): Note[] {
  return bars.flatMap((bar, barIndex) =>
    arrangeBar(bar)
      .flat()
      .map(note => ({
        ...note,
        startBeat: barIndex * beatsPerBar + note.startBeat,
      })),
  );
}

function renderOverture(): Float32Array {
  const bars = [
    ...WALTZ_THEME,
    ...WALTZ_BRIDGE,
    ...WALTZ_THEME,
    ...WALTZ_THEME.slice(-3),
  ];
  const notes = arrangeBars(bars, 3, ({chord: [root, ...voicing], melody}) => [
    createPart({instrument: 'bass', beatCount: 1.5, gain: 0.5}, [0], [root]),
    createPart(
      {instrument: 'piano', beatCount: 0.4, gain: 0.14},
      [1, 2],
      voicing,
    ),
    createPart({instrument: 'strings', beatCount: 3, gain: 0.03}, [0], voicing),
    createMelody({instrument: 'celesta', beatCount: 2, gain: 0.4}, melody, 3),
  ]);
  return renderNotes(notes, 84);
}

function renderVamp(): Float32Array {
  const notes = arrangeBars(VAMP, 4, ({chord, melody}) => [
    createMelody({instrument: 'bass', beatCount: 0.7, gain: 0.5}, melody, 4),
    createPart(
      {instrument: 'piano', beatCount: 0.5, gain: 0.13},
      [0, 1.67],
      chord.slice(1),
    ),
    createPart(
      {instrument: 'hiHat', beatCount: 0.2, gain: 0.08},
      [0, 1, 1.67, 2, 3, 3.67],
    ),
  ]);
  return renderNotes(notes, 16);
}

function renderFinale(): Float32Array {
  const bars = range(4).flatMap(() => CHORUS);
  const notes = arrangeBars(bars, 4, ({chord: [root, ...voicing], melody}) => [
    createPart({instrument: 'kick', beatCount: 0.5, gain: 0.7}, range(4)),
    createPart({instrument: 'snare', beatCount: 0.3, gain: 0.22}, [1, 3]),
    createPart(
      {instrument: 'hiHat', beatCount: 0.1, gain: 0.09},
      range(0.5, 4),
    ),
    createPart({instrument: 'bass', beatCount: 0.2, gain: 0.4}, range(0.5, 4), [
      root,
    ]),
    createPart(
      {instrument: 'piano', beatCount: 0.7, gain: 0.15},
      [0, 1.5, 3],
      voicing,
    ),
    createMelody({instrument: 'piano', beatCount: 0.6, gain: 0.32}, melody, 4),
  ]);
  const finalChord = createPart(
    {instrument: 'piano', beatCount: 3.5, gain: 0.3},
    [64],
    [...C_MAJOR, 72],
  );
  return renderNotes([...notes, ...finalChord], 68);
}

function renderChime(): Float32Array {
  const voice = {instrument: 'celesta', beatCount: 4, gain: 1} as const;
  return renderNotes(createMelody(voice, [69, 72, 76, 81, 84, 88, 93], 1), 6);
}

/** Noise through a low-pass filter that closes as the sound decays. */
function renderThunder(): Float32Array {
  let filteredSample = 0;
  const samples = new Float32Array(7 * SAMPLE_RATE_HZ).map((_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const smoothing = 0.015 + 0.25 * Math.exp(-4 * seconds);
    const rumble = 1 + 0.6 * Math.sin(9 * seconds) * Math.sin(2.3 * seconds);
    filteredSample += smoothing * (createNoiseSample() - filteredSample);
    return Math.tanh(8 * filteredSample * rumble) * (1 - seconds / 7);
  });
  return normalizePeak(samples);
}

export const SOUND_RENDERERS = {
  Overture: renderOverture,
  Thunder: renderThunder,
  Vamp: renderVamp,
  Chime: renderChime,
  Finale: renderFinale,
};

export type SoundName = keyof typeof SOUND_RENDERERS;
