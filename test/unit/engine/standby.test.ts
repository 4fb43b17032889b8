import {buildChain, buildCue, SEQUENCE_ID} from '../../support/builders';
import {
  buildCalledCues,
  buildDmxCue,
  buildOscCue,
  buildSetlistShow,
  buildShowAtRate,
  buildSongCues,
  buildSoundCue,
  RED_CHANNEL,
} from './cues';
import {openEngine, startEngine} from './harness';

const looks = [1, 2, 3, 4].map(channel =>
  buildDmxCue(String(channel), channel * 1000, {[channel]: 255}),
);
const readLooks = engine =>
  [1, 2, 3, 4].map(channel => engine.getLevel(channel));

describe('opening a show', () => {
  test('sends nothing', async () => {
    const engine = await openEngine({
      cues: [buildCue('video', 'clip'), ...looks],
    });
    await engine.advanceTo(5000);
    expect(
      [
        engine.sends,
        engine.frames,
        engine.preloads,
        engine.controlCalls,
      ].flat(),
    ).toEqual([]);
  });

  test('returns to the saved position', async () => {
    const position = {
      sequenceId: 'song2',
      standbyCueId: '3',
      setlistId: 'set',
      setlistItemId: 'set-item-1',
    };
    const engine = await openEngine(
      buildSetlistShow([buildOscCue('intro', 0)], looks),
      {position},
    );
    expect(engine.getTransport()).toMatchObject({state: 'idle', ...position});
  });

  test('at a saved position restores the stage on the first GO', async () => {
    const position = {
      sequenceId: SEQUENCE_ID,
      standbyCueId: '3',
      setlistId: null,
      setlistItemId: null,
    };
    const engine = await startEngine('go', {cues: looks}, {position});
    expect(readLooks(engine)).toEqual([255, 255, 255, 0]);
  });

  test('ignores saved ids that no longer exist', async () => {
    const position = {
      sequenceId: 'gone',
      standbyCueId: 'gone',
      setlistId: 'gone',
      setlistItemId: 'gone',
    };
    const engine = await openEngine({cues: looks}, {position});
    expect(engine.getTransport()).toMatchObject({
      sequenceId: SEQUENCE_ID,
      standbyCueId: '1',
      setlistId: null,
      setlistItemId: null,
    });
  });
});

describe('picking standby', () => {
  test('sends nothing, and the next GO fires and logs the picked cue', async () => {
    const engine = await openEngine({cues: buildCalledCues(4)});
    await engine.dispatch('set-standby', {cueId: '3'});
    await engine.advanceTo(5000);
    expect(engine.sends).toEqual([]);
    expect(engine.getTransport().state).toBe('standby');

    await engine.dispatch('go');
    expect(engine.getSentIds()).toEqual(['3']);
  });

  test('lets repeated frames go on', async () => {
    const engine = await startEngine('go', buildShowAtRate(10, looks));
    await engine.dispatch('set-standby', {cueId: '4'});
    await engine.advanceTo(1000);
    expect(engine.frames).toHaveLength(11);
  });

  test('lets running chains go on, and Play starts no further one', async () => {
    const chain = buildChain([buildOscCue('1', 0), buildOscCue('2', 3000)]);
    const engine = await startEngine('play', {
      cues: [...chain, buildOscCue('3', 2000), buildOscCue('4', 4000)],
    });
    await engine.dispatchAt(1000, 'set-standby', {cueId: '4'});
    await engine.advanceTo(9000);
    expect(engine.getSentIds()).toEqual(['1', '2']);
  });

  test('forward during a run skips the cues between', async () => {
    const engine = await startEngine('go', {cues: looks});
    await engine.dispatch('set-standby', {cueId: '4'});
    await engine.dispatchAt(1000, 'go');
    expect(readLooks(engine)).toEqual([255, 0, 0, 255]);
  });

  test('from idle restores on the next GO', async () => {
    const engine = await openEngine({cues: looks});
    await engine.dispatch('set-standby', {cueId: '2'});
    await engine.dispatch('set-standby', {cueId: '3'});
    await engine.dispatch('go');
    expect(readLooks(engine)).toEqual([255, 255, 255, 0]);
  });

  test('backward restores on the next GO', async () => {
    const engine = await startEngine('play', {cues: looks});
    await engine.dispatchAt(3500, 'set-standby', {cueId: '2'});
    await engine.dispatch('go');
    expect(readLooks(engine)).toEqual([255, 255, 0, 0]);
  });

  test('backward lets the later cues fire again', async () => {
    const engine = await startEngine('play', {cues: buildCalledCues(3)});
    await engine.dispatchAt(5000, 'set-standby', {cueId: '2'});
    await engine.dispatchAt(6000, 'go');
    await engine.dispatchAt(7000, 'go');
    expect(engine.getSentIds()).toEqual(['1', '2', '3', '2', '3']);
  });

  test('backward fades that chain and later ones in 0.5 s, and leaves earlier ones', async () => {
    const cues = ['early', 'picked', 'late'].map((id, index) =>
      buildSoundCue(id, index * 1000, 60_000),
    );
    const engine = await startEngine('play', {cues});
    await engine.dispatchAt(5000, 'set-standby', {cueId: 'picked'});
    await engine.dispatch('go');
    await engine.advanceTo(5250);
    expect(engine.getSoundGains()).toEqual([1, 0.5, 0.5, 1]);
    await engine.advanceTo(5500);
    expect(engine.getSoundPositions()).toEqual([5500, 500]);
  });

  test('in mid-chain leaves out the sounds of earlier chains', async () => {
    const chain = buildChain([
      buildSoundCue('track', 1000, 60_000),
      buildOscCue('hit', 5000),
    ]);
    const engine = await openEngine({
      cues: [buildSoundCue('bed', 0, 60_000), ...chain],
    });
    await engine.dispatch('set-standby', {cueId: 'hit'});
    await engine.dispatch('go');
    expect(engine.audio.getPlayingVoices()).toMatchObject([
      {fileUri: 'track.wav', offsetMs: 4000},
    ]);
  });

  test('in another sequence moves to that sequence and its setlist item', async () => {
    const engine = await openEngine(
      buildSetlistShow([buildOscCue('intro', 0)], looks),
    );
    await engine.dispatch('set-standby', {cueId: '2'});
    expect(engine.getTransport()).toMatchObject({
      sequenceId: 'song2',
      setlistItemId: 'set-item-1',
      standbyCueId: '2',
    });
  });

  test('in an earlier sequence has the next GO fade the running one', async () => {
    const engine = await startEngine(
      'go',
      buildSetlistShow([buildOscCue('intro', 0)], buildSongCues()),
    );
    await engine.dispatchAt(1000, 'go');
    await engine.dispatch('set-standby', {cueId: 'intro'});
    await engine.dispatchAt(2000, 'go');
    await engine.advanceTo(20_000);
    expect([engine.getSentIds().at(-1), engine.getSoundPositions()]).toEqual([
      'intro',
      [],
    ]);
  });

  test('ignores a cue that does not exist', async () => {
    const engine = await openEngine({cues: looks});
    await engine.dispatch('set-standby', {cueId: 'gone'});
    expect(engine.getStandbyId()).toBe('1');
  });
});

describe('a seek while stopped', () => {
  test('is silent', async () => {
    const engine = await openEngine({cues: buildSongCues()});
    await engine.dispatch('seek', {positionMs: 70_000});
    await engine.advanceTo(1000);
    expect(
      [engine.sends, engine.frames, engine.getSoundPositions()].flat(),
    ).toEqual([]);
  });

  test.each([
    [8000, 'blue'],
    [8001, 'red'],
    [70_000, null],
  ])('to %d stands by %s', async (positionMs, expectedCueId) => {
    const engine = await openEngine({cues: buildSongCues()});
    await engine.dispatch('seek', {positionMs});
    expect(engine.getStandbyId()).toBe(expectedCueId);
  });
});

describe.each(['go', 'play'])('a seek while paused after %s', command => {
  async function seekWhilePaused() {
    const engine = await startEngine(command, {cues: buildSongCues()});
    await engine.dispatchAt(1000, 'pause');
    await engine.dispatch('seek', {positionMs: 20_000});
    await engine.advanceTo(5000);
    return engine;
  }

  test('stays paused and silent', async () => {
    const engine = await seekWhilePaused();
    expect(engine.getTransport()).toMatchObject({
      state: 'paused',
      playhead: {valueMs: 20_000, rate: 0},
    });
    expect([engine.frames, engine.getSoundPositions()].flat()).toEqual([]);
  });

  test('restores and joins on resume', async () => {
    const engine = await seekWhilePaused();
    await engine.dispatch('go');
    expect([
      engine.getLevel(RED_CHANNEL),
      ...engine.getSoundPositions(),
    ]).toEqual([255, 20_000]);
  });
});

describe('Send now', () => {
  const cues = buildChain(buildCalledCues(3));

  test('sends one cue without its follow', async () => {
    const engine = await openEngine({cues});
    await engine.dispatch('send-now', {cue: cues[1]});
    await engine.advanceTo(5000);
    expect(engine.sends).toMatchObject([
      {cueId: '2', atMs: 0, reason: 'send-now'},
    ]);
  });

  test('does not move standby', async () => {
    const engine = await openEngine({cues});
    await engine.dispatch('send-now', {cue: cues[1]});
    expect(engine.getTransport()).toMatchObject({
      state: 'idle',
      standbyCueId: '1',
    });
  });

  test('does not keep a pending cue from firing', async () => {
    const engine = await startEngine('go', {cues});
    await engine.dispatch('send-now', {cue: cues[1]});
    await engine.advanceTo(1000);
    expect(engine.getSendTimes()).toEqual(['1@0', '2@0', '2@1000']);
  });

  test('replaces an earlier Send now of the same sound', async () => {
    const cue = buildSoundCue('1', 0, 60_000);
    const engine = await openEngine({cues: [cue]});
    await engine.dispatch('send-now', {cue});
    await engine.dispatchAt(5000, 'send-now', {cue});
    await engine.advanceTo(6000);
    expect(engine.getSoundPositions()).toEqual([1000]);
  });
});
