import type {Sound, Tempo} from '@/types';
import {
  animateSpot,
  controlVideo,
  fadeAllSounds,
  fireConfetti,
  flashStrobe,
  playSound,
  sendMidi,
  sendOsc,
  setLamp,
  setSpot,
  setWash,
  type CueAction,
  type CueSpec,
} from './cueSpecs';
import type {SoundName} from './sampleSounds';
import {TEMPO_BPM} from './synthesizer';

export interface SequenceSpec {
  name: string;
  tempo: Tempo | null;
  /** Each chain is one GO. */
  chains: CueSpec[][];
}

export type SampleSounds = Record<SoundName, Sound>;

const AMBER = [255, 150, 40];
const RED = [255, 40, 20];
const ROSE = [255, 40, 130];
const VIOLET = [130, 40, 255];
const BLUE = [20, 60, 255];
const TEAL = [0, 200, 190];
const LIME = [150, 255, 30];

function createCue(
  startSeconds: number,
  name: string,
  action: CueAction,
  fields: Partial<CueSpec> = {},
): CueSpec {
  return {startMs: Math.round(startSeconds * 1000), name, ...action, ...fields};
}

function createWarmWash(startSeconds: number): CueSpec {
  return createCue(startSeconds, 'Warm wash', setWash([AMBER], 4000), {
    isLinked: true,
  });
}

function createStorm(sounds: SampleSounds): SequenceSpec {
  const chains = [
    [
      createCue(
        0,
        'Overture',
        playSound('Music', sounds.Overture, {fadeOutMs: 2000}),
        {notes: 'when the house lights are out'},
      ),
      createWarmWash(0),
      createCue(2, 'Strings patch', sendMidi({type: 'pc', data1: 48})),
      createCue(11, 'Slow sunset', setWash([ROSE, RED, RED, ROSE], 12_000)),
    ],
    [
      createCue(24, 'Thunder', playSound('Effects', sounds.Thunder), {
        notes: 'on the door slam',
      }),
      createCue(24.4, 'Lightning', flashStrobe(600)),
      createCue(
        25,
        'Rain loop',
        sendOsc('/layer/1/clip', {type: 's', value: 'rain'}),
      ),
    ],
    [
      createCue(32, 'Lamp glows', setLamp({hue: 6000, sat: 220}, 4000), {
        notes: 'as she strikes the match',
      }),
    ],
    [createCue(36, 'Night blue', setWash([BLUE, VIOLET], 8000))],
  ];
  return {name: 'The Storm', tempo: null, chains};
}

function createCardTrick(sounds: SampleSounds): SequenceSpec {
  const chains = [
    [
      createCue(0, 'Vamp', playSound('Music', sounds.Vamp, {loop: true}), {
        durationMs: 32_000,
        notes: 'loops until it is faded',
      }),
      createCue(0, 'Baize green', setWash([BLUE, TEAL, TEAL, BLUE], 3000)),
      createCue(1, 'Spot up', setSpot(220, 4000)),
    ],
    [
      createCue(10, 'Close-up', controlVideo('play', 'cards.mp4'), {
        notes: 'once a card is picked',
      }),
    ],
    [
      createCue(20, 'Reveal', playSound('Effects', sounds.Chime), {
        notes: 'on “Is this your card?”',
      }),
      createCue(20, 'Queen of hearts', setWash([RED, ROSE], 500)),
      createCue(20, 'Stab', sendMidi({type: 'note', data1: 69}, 1500)),
    ],
    [
      createCue(32, 'Fade the vamp', fadeAllSounds(4000), {
        notes: 'under the applause',
      }),
      createCue(32, 'Spot out', setSpot(0, 4000)),
      createCue(36, 'Screens off', controlVideo('stop', 'cards.mp4')),
      createCue(36, 'Lamp off', setLamp({on: false}, 2000)),
    ],
  ];
  return {name: 'Card trick', tempo: null, chains};
}

function createFinale(sounds: SampleSounds): SequenceSpec {
  const chaseColors = [ROSE, TEAL, AMBER, VIOLET, LIME, RED, BLUE];
  const chaseCues = [...chaseColors, ...chaseColors].map((color, index) => {
    const nextColor = chaseColors[(index + 1) % chaseColors.length];
    return createCue(
      index * 2,
      `Chase ${index + 1}`,
      setWash([color, nextColor], 1000),
    );
  });
  const chains = [
    [
      createCue(0, 'Last dance', playSound('Music', sounds.Finale), {
        notes: 'one GO runs the whole song',
      }),
      createCue(0, 'Fireworks', controlVideo('play', 'fireworks.mp4')),
      createCue(
        0,
        'Spot swell',
        animateSpot([0, 160, 30, 200, 50, 230, 70, 255, 0], 4000),
      ),
      ...chaseCues,
      createCue(
        28,
        'Credits',
        sendOsc('/layer/2/opacity', {type: 'f', value: 1}),
      ),
      createCue(32, 'Confetti', fireConfetti()),
    ],
    [
      {...createWarmWash(36), notes: 'for the bows'},
      createCue(36, 'Screens off', controlVideo('stop', 'fireworks.mp4')),
    ],
  ];
  const tempo = {bpm: TEMPO_BPM, beatsPerBar: 4, firstBeatMs: 0};
  return {name: 'Finale', tempo, chains};
}

export function createSampleSequences(sounds: SampleSounds): SequenceSpec[] {
  return [createStorm(sounds), createCardTrick(sounds), createFinale(sounds)];
}
