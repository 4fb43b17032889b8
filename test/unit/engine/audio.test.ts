import {buildChain} from '../../support/builders';
import {
  buildFadeCue,
  buildOscCue,
  buildSetlistShow,
  buildSoundCue,
  buildSoundShow,
} from './cues';
import {openEngine, sampleAt, startEngine} from './harness';

const SHORT_FILE = {
  configureAudio: audio => audio.setFileDuration('1.wav', 4000),
};

describe('a sound', () => {
  test('overlaps another', async () => {
    const engine = await startEngine('play', {
      cues: [buildSoundCue('1', 0, 9000), buildSoundCue('2', 1000, 9000)],
    });
    await engine.advanceTo(3000);
    expect(engine.getSoundPositions()).toEqual([3000, 2000]);
  });

  test('plays from its in-point for the length of its block', async () => {
    const engine = await startEngine(
      'go',
      buildSoundShow(2000, {inPointMs: 30_000}),
    );
    expect(
      await sampleAt(engine, [0, 1999, 2000], engine.getSoundPositions),
    ).toEqual([[30_000], [31_999], []]);
  });

  test('fades in to its gain', async () => {
    const engine = await startEngine(
      'go',
      buildSoundShow(9000, {gainDb: -20, fadeInMs: 2000}),
    );
    expect(
      await sampleAt(engine, [0, 1000, 5000], engine.getSoundGains),
    ).toEqual([[0], [0.05], [0.1]]);
  });

  test('shares its block between fades that do not fit', async () => {
    const engine = await startEngine(
      'go',
      buildSoundShow(2000, {fadeInMs: 2000, fadeOutMs: 2000}),
    );
    expect(
      await sampleAt(engine, [500, 1000, 1500], engine.getSoundGains),
    ).toEqual([[0.5], [1], [0.5]]);
  });

  test('ends on time while the thread is stalled', async () => {
    const engine = await startEngine('go', buildSoundShow(2000));
    engine.time.stallFor(2010);
    expect(engine.getSoundGains()).toEqual([0]);
  });
});

describe('a loop', () => {
  test('under Play lasts for its block', async () => {
    const engine = await startEngine(
      'play',
      buildSoundShow(6000, {loop: true}),
      SHORT_FILE,
    );
    expect(
      await sampleAt(engine, [5000, 6000], engine.getSoundPositions),
    ).toEqual([[1000], []]);
  });

  test('under GO outlasts its block, with no fade-out', async () => {
    const engine = await startEngine(
      'go',
      buildSoundShow(6000, {loop: true, fadeOutMs: 1000}),
      SHORT_FILE,
    );
    await engine.advanceTo(61_000);
    expect([...engine.getSoundPositions(), ...engine.getSoundGains()]).toEqual([
      1000, 1,
    ]);
  });

  test('under GO reads as a loop', async () => {
    const engine = await startEngine('go', buildSoundShow(6000, {loop: true}));
    await engine.advanceTo(61_000);
    expect(engine.getTransport()).toMatchObject({
      state: 'running',
      musicRemaining: 'loop',
    });
    expect(engine.getCueState('1')).toMatchObject({
      phase: 'running',
      isLooping: true,
    });
  });

  test('does not keep its chain from ending', async () => {
    const engine = await startEngine(
      'go',
      buildSetlistShow(buildSoundShow(6000, {loop: true}).cues, [
        buildOscCue('next', 0),
      ]),
    );
    await engine.advanceTo(6000);
    expect(engine.getStandbyId()).toBe('next');
  });

  test('repeats from its in-point without a gap', async () => {
    const engine = await startEngine(
      'go',
      buildSoundShow(3000, {loop: true, inPointMs: 1000}),
      SHORT_FILE,
    );
    expect(
      await sampleAt(engine, [2999, 3000, 30_500], engine.getSoundPositions),
    ).toEqual([[3999], [1000], [1500]]);
  });

  test.each([
    [0, 1500],
    [1000, 1500],
  ])(
    'with an in-point of %d joins inside a later repeat',
    async (inPointMs, expectedPositionMs) => {
      const engine = await openEngine(
        buildSoundShow(60_000, {loop: true, inPointMs}),
        SHORT_FILE,
      );
      await engine.dispatch('seek', {positionMs: 9500});
      await engine.dispatch('play');
      expect(engine.getSoundPositions()).toEqual([expectedPositionMs]);
    },
  );
});

describe('a fade cue', () => {
  const beds = buildChain(
    ['1', '2'].map(id => buildSoundCue(id, 0, 1000, {payload: {loop: true}})),
  );

  async function fadeBeds(...fadeCues) {
    const engine = await startEngine('go', {
      cues: [...beds, ...buildChain(fadeCues)],
    });
    await engine.dispatchAt(10_000, 'go');
    return engine;
  }

  test('takes one sound to a stop', async () => {
    const engine = await fadeBeds(
      buildFadeCue('fade', 5000, 2000, {targetCueId: '1'}),
    );
    expect(
      await sampleAt(engine, [11_000, 12_000], engine.getSoundGains),
    ).toEqual([[0.5, 1], [1]]);
  });

  test('takes every sound to a level', async () => {
    const engine = await fadeBeds(
      buildFadeCue('fade', 5000, 2000, {gainDb: -20}),
    );
    await engine.advanceTo(30_000);
    expect(engine.getSoundGains()).toEqual([0.1, 0.1]);
  });

  test('that is instant cuts the sound', async () => {
    const engine = await fadeBeds(buildFadeCue('fade', 5000, 0));
    expect(engine.getSoundGains()).toEqual([]);
  });

  test('starts from the level that an unfinished fade has reached', async () => {
    const engine = await fadeBeds(
      buildFadeCue('slow', 5000, 4000),
      buildFadeCue('fast', 7000, 1000),
    );
    expect(
      await sampleAt(engine, [12_500, 13_000], engine.getSoundGains),
    ).toEqual([[0.25, 0.25], []]);
  });

  test('to a level does not interrupt a fade to a stop', async () => {
    const engine = await fadeBeds(
      buildFadeCue('out', 5000, 4000),
      buildFadeCue('up', 7000, 500, {gainDb: 0}),
    );
    expect(
      await sampleAt(engine, [13_000, 14_000], engine.getSoundGains),
    ).toEqual([[0.25, 0.25], []]);
  });
});
