import {buildOscCue, buildSoundCue, buildSoundShow} from './cues';
import {openEngine, sampleAt, startEngine} from './harness';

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
      audio => audio.setFileDuration('1.wav', 4000),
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

test('a voice that throws on start fails its own cue only', async () => {
  const engine = await openEngine({
    cues: [buildSoundCue('1', 0, 9000), buildOscCue('2', 1000)],
  });
  engine.audio.voices[0].start = () => {
    throw new Error('Invalid state');
  };
  await engine.dispatch('play');
  await engine.advanceTo(2000);
  expect(engine.sends).toMatchObject([
    {cueId: '1', ok: false},
    {cueId: '2', ok: true},
  ]);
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
