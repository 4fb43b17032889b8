import {buildChain, buildSetlist} from '../../support/builders';
import {
  buildCalledCues,
  buildDmxCue,
  buildOscCue,
  buildSetlistShow,
  buildSongCues,
  buildSoundCue,
  BLUE_CHANNEL,
  RED_CHANNEL,
} from './cues';
import {openEngine, startEngine} from './harness';

describe('a seek past the last start of a paused song', () => {
  async function seekWhilePaused(command) {
    const engine = await startEngine(
      command,
      buildSetlistShow(buildSongCues(), [buildOscCue('next', 0)]),
    );
    await engine.dispatchAt(1000, 'pause');
    await engine.dispatch('seek', {positionMs: 70_000});
    return engine;
  }

  test.each(['go', 'play'])('after %s resumes from there', async command => {
    const engine = await seekWhilePaused(command);
    await engine.dispatchAt(2000, 'go');
    expect(engine.readTime('playhead')).toBe(70_000);
    expect(engine.getLevel(RED_CHANNEL)).toBe(255);
  });

  test.each(['go', 'play'])(
    'after %s has Stop return to the head of the song',
    async command => {
      const engine = await seekWhilePaused(command);
      await engine.dispatch('stop');
      expect(engine.getStandbyId()).toBe('track');
    },
  );
});

describe('a pick after Play from a seek', () => {
  const looks = [1, 2, 3, 4].map(channel =>
    buildDmxCue(`look${channel}`, channel * 10_000, {[channel]: 255}),
  );
  const getLevels = engine => [1, 2, 3, 4].map(n => engine.getLevel(n));

  async function pickAndGo(cues, cueId) {
    const engine = await openEngine({cues});
    await engine.dispatch('seek', {positionMs: 25_000});
    await engine.dispatch('play');
    await engine.dispatchAt(1000, 'set-standby', {cueId});
    await engine.dispatch('go');
    return engine;
  }

  test('restores if it is behind the playhead, over a joined bed', async () => {
    const bed = buildSoundCue('bed', 0, 60_000);
    const engine = await pickAndGo([bed, ...looks], 'look1');
    expect(getLevels(engine)).toEqual([255, 0, 0, 0]);
  });

  test('skips the cues between if it is ahead of the playhead', async () => {
    const engine = await pickAndGo(looks, 'look4');
    expect(getLevels(engine)).toEqual([255, 255, 0, 255]);
  });
});

describe('a forward pick in mid-chain', () => {
  async function pickRedAndGo() {
    const song = buildChain([
      buildSoundCue('track', 1000, 60_000),
      buildDmxCue('blue', 2000, {[BLUE_CHANNEL]: 255}),
      buildDmxCue('red', 17_000, {[RED_CHANNEL]: 255}),
    ]);
    const engine = await startEngine('go', {
      cues: [buildOscCue('intro', 0), ...song],
    });
    await engine.dispatchAt(1000, 'set-standby', {cueId: 'red'});
    await engine.dispatchAt(2000, 'go');
    return engine;
  }

  test('joins the sound of the chain at its offset', async () => {
    expect((await pickRedAndGo()).getSoundPositions()).toEqual([16_000]);
  });

  test('skips the other cues before it', async () => {
    expect((await pickRedAndGo()).getLevel(BLUE_CHANNEL)).toBe(0);
  });
});

test('Play runs from a pick made while paused with nothing left to resume', async () => {
  const engine = await startEngine('play', {cues: buildCalledCues(5)});
  await engine.dispatchAt(500, 'pause');
  await engine.dispatch('set-standby', {cueId: '4'});
  await engine.dispatchAt(1000, 'play');
  await engine.advanceTo(5000);
  expect(engine.getSendTimes()).toEqual(['1@0', '4@1000', '5@2000']);
});

test('an edit under Play does not bring back the cues that a pick skipped', async () => {
  const cues = [buildSoundCue('bed', 0, 10_000), ...buildCalledCues(4)];
  const engine = await startEngine('go', {cues});
  await engine.dispatchAt(500, 'set-standby', {cueId: '4'});
  await engine.dispatch('play');
  await engine.updateShow({cues: [...cues, buildOscCue('5', 4000)]});
  await engine.advanceTo(5000);
  expect(engine.getSentIds()).toEqual(['bed', '4', '5']);
});

test('GO repeats no cue of a running chain that was linked under standby', async () => {
  const engine = await startEngine('go', {
    cues: [
      ...buildChain([
        buildSoundCue('bed', 0, 10_000),
        buildOscCue('tail', 5000),
      ]),
      buildOscCue('call', 1000),
    ],
  });
  await engine.advanceTo(500);
  await engine.updateShow({
    cues: buildChain([
      buildOscCue('call', 0),
      buildSoundCue('bed', 0, 10_000),
      buildOscCue('tail', 5000),
    ]),
  });
  await engine.dispatchAt(1000, 'go');
  await engine.advanceTo(10_000);
  expect(engine.getSentIds()).toEqual(['bed', 'call', 'tail']);
});

test('an edit after a seek while paused logs no skipped cue', async () => {
  const cues = buildCalledCues(4);
  const engine = await startEngine('play', {cues});
  await engine.dispatchAt(500, 'pause');
  await engine.dispatch('seek', {positionMs: 2500});
  await engine.updateShow({cues: [...cues, buildOscCue('5', 4000)]});
  await engine.dispatch('play');
  await engine.advanceTo(5000);
  expect(engine.sends.map(send => send.cueId)).toEqual(['1', '4', '5']);
});

describe('a sequence that is twice in the setlist', () => {
  const show = {
    ...buildSetlistShow(
      [buildDmxCue('theme', 0, {1: 255})],
      [buildOscCue('verse', 0)],
      [buildOscCue('bows', 0)],
    ),
    setlists: [buildSetlist('set', ['song1', 'song2', 'song1', 'song3'])],
  };

  test('keeps the lights on while standby steps over its second item', async () => {
    const engine = await startEngine('go', show);
    await engine.dispatchAt(1000, 'next-item');
    await engine.dispatchAt(2000, 'next-item');
    await engine.advanceTo(3000);
    expect(engine.getLevel(1)).toBe(255);
  });

  test('is picked at its nearer item', async () => {
    const engine = await startEngine('go', show);
    await engine.dispatchAt(1000, 'go');
    await engine.dispatchAt(2000, 'go');
    await engine.dispatch('set-standby', {cueId: 'theme'});
    await engine.dispatchAt(3000, 'go');
    expect(engine.getStandbyId()).toBe('bows');
  });
});
