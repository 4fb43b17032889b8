import {buildChain} from '../../support/builders';
import {
  buildFadeCue,
  buildOscCue,
  buildSetlistShow,
  buildSoundCue,
} from './cues';
import {openEngine, sampleAt, startEngine} from './harness';

const SHORT_FILE = {
  configureAudio: audio => audio.setFileDuration('1.wav', 4000),
};

function buildSoundShow(durationMs, payload) {
  return {cues: [buildSoundCue('1', 0, durationMs, {payload})]};
}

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

describe('a voice', () => {
  const delayedCues = [buildSoundCue('1', 5000, 9000, {preWaitMs: 5000})];

  test('is opened at standby, so GO does not wait for it', async () => {
    const engine = await openEngine(buildSoundShow(9000));
    engine.audio.blockOpens();
    await engine.dispatch('go');
    expect(engine.getSoundPositions()).toEqual([0]);
  });

  test('is opened at its offset after a seek, so Play does not wait for it', async () => {
    const engine = await openEngine(buildSoundShow(9000));
    await engine.dispatch('seek', {positionMs: 4000});
    engine.audio.blockOpens();
    await engine.dispatch('play');
    expect(engine.getSoundPositions()).toEqual([4000]);
  });

  test('is given its start ahead of time, so a stall cannot delay it', async () => {
    const engine = await startEngine('go', {cues: delayedCues});
    await engine.advanceTo(4800);
    engine.time.stallFor(500);
    await engine.advanceTo(6000);
    expect(engine.audio.getPlayingVoices()).toMatchObject([
      {startedAtMs: 5000, offsetMs: 0},
    ]);
  });

  test('that played entirely within a stall is logged as played', async () => {
    const engine = await startEngine('play', {
      cues: [buildSoundCue('1', 200, 100)],
    });
    engine.time.stallFor(500);
    await engine.advanceTo(500);
    expect(engine.sends).toMatchObject([{ok: true}]);
  });

  test.each(['stop', 'pause', 'panic'])(
    'that has its start is withdrawn by %s',
    async command => {
      const engine = await startEngine('go', {cues: delayedCues});
      await engine.dispatchAt(4900, command);
      await engine.advanceTo(5100);
      expect(engine.getSoundPositions()).toEqual([]);
    },
  );

  test('that has its start follows an edit', async () => {
    const engine = await startEngine('go', {cues: delayedCues});
    await engine.advanceTo(4900);
    await engine.updateShow({
      cues: [buildSoundCue('1', 5200, 9000, {preWaitMs: 5200})],
    });
    expect(
      await sampleAt(engine, [5100, 5300], engine.getSoundPositions),
    ).toEqual([[], [100]]);
  });

  test('that opens late joins in step', async () => {
    const engine = await startEngine('go', buildSoundShow(9000), {
      configureAudio: audio => audio.blockOpens(),
    });
    await engine.advanceTo(700);
    engine.audio.unblockOpens();
    await engine.advanceTo(1000);
    expect(engine.getSoundPositions()).toEqual([1000]);
  });

  test('that opens after the show has closed is closed', async () => {
    const engine = await startEngine('close-show', buildSoundShow(9000), {
      configureAudio: audio => audio.blockOpens(),
    });
    engine.audio.unblockOpens();
    await engine.advanceTo(0);
    expect(engine.audio.voices).toMatchObject([
      {startedAtMs: null, closedAtMs: 0},
    ]);
  });

  test('is opened once for each of many sounds, a few at a time', async () => {
    const cues = Array.from({length: 100}, (_value, index) =>
      buildSoundCue(String(index), index * 100, 100),
    );
    const engine = await startEngine('play', {cues});
    const openCounts = await sampleAt(
      engine,
      cues.map(cue => cue.startMs),
      () => engine.audio.getOpenVoices().length,
    );
    expect([Math.max(...openCounts), engine.audio.voices.length]).toEqual([
      9, 100,
    ]);
  });
});

describe('one failure is logged for a sound', () => {
  test.each([
    [
      'with no file',
      buildSoundShow(9000, {fileUri: ''}),
      undefined,
      'No sound',
    ],
    ['with no duration', buildSoundShow(0), undefined, 'duration is 0'],
    [
      'that cannot be opened',
      buildSoundShow(9000),
      audio => audio.failFile('1.wav'),
      'could not be played',
    ],
    [
      'that never opens',
      buildSoundShow(9000),
      audio => audio.blockOpens(),
      'before its sound',
    ],
    [
      'whose in-point is past its end',
      buildSoundShow(9000, {inPointMs: 5000}),
      SHORT_FILE.configureAudio,
      'in-point',
    ],
  ])('%s', async (_name, show, configureAudio, expectedText) => {
    const engine = await startEngine('go', show, {configureAudio});
    await engine.advanceTo(20_000);
    expect(engine.sends).toMatchObject([
      {ok: false, message: expect.stringContaining(expectedText)},
    ]);
  });

  test('beyond 32 at once', async () => {
    const cues = Array.from({length: 33}, (_value, index) =>
      buildSoundCue(String(index + 1), 0, 9000),
    );
    const engine = await startEngine('play', {cues});
    expect(engine.getFailures()).toMatchObject([{cueId: '33'}]);
  });
});

test('a sound that failed to open at standby is tried again when it fires', async () => {
  const engine = await openEngine(buildSoundShow(9000), {
    configureAudio: audio => audio.failFile('1.wav'),
  });
  engine.audio.setFileDuration('1.wav', 9000);
  await engine.dispatch('go');
  expect(engine.sends).toMatchObject([{ok: true}]);
});

describe('a system interruption', () => {
  test('is logged as a failure', async () => {
    const engine = await startEngine('go', buildSoundShow(9000));
    engine.audio.emitInterruption('began');
    expect(engine.getFailures()).toMatchObject([
      {cueId: '1', message: expect.stringContaining('interrupted')},
    ]);
  });

  test('ends with the sound rejoining the show clock', async () => {
    const engine = await startEngine('go', buildSoundShow(9000));
    engine.audio.emitInterruption('began');
    await engine.advanceTo(4000);
    engine.audio.emitInterruption('ended');
    await engine.advanceTo(5000);
    expect(engine.audio.getPlayingVoices()).toMatchObject([
      {startedAtMs: 4000, offsetMs: 4000},
    ]);
  });
});
