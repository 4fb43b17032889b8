import {buildChain, buildSetlist, SEQUENCE_ID} from '../../support/builders';
import {
  buildCalledCues,
  buildDmxCue,
  buildOscCue,
  buildSetlistShow,
  buildSoundCue,
} from './cues';
import {openEngine, sampleAt, startEngine} from './harness';

const show = buildSetlistShow(
  buildChain([
    buildSoundCue('track1', 0, 10_000),
    buildDmxCue('look1', 0, {1: 200, 2: 200}),
  ]),
  buildChain([
    buildSoundCue('track2', 0, 10_000),
    buildDmxCue('look2', 0, {2: 90}),
  ]),
  [buildOscCue('bow', 0), buildOscCue('exit', 1000)],
);
const getItem = index => ({setlistId: 'set', itemId: `set-item-${index}`});

describe('a setlist jump', () => {
  test('fades DMX out over 0.5 s', async () => {
    const engine = await startEngine('go', show);
    await engine.dispatchAt(1000, 'jump-to-item', getItem(1));
    expect(
      await sampleAt(engine, [1000, 1201, 1500], () => engine.getLevel(1)),
    ).toEqual([200, 120, 0]);
  });

  test('is dark after 0.5 s at an output rate of 1 Hz', async () => {
    const engine = await startEngine('go', {
      ...show,
      sequences: show.sequences.map(sequence => ({
        ...sequence,
        outputRateHz: 1,
      })),
    });
    await engine.dispatchAt(1100, 'jump-to-item', getItem(1));
    await engine.advanceTo(1600);
    expect(engine.getLevel(1)).toBe(0);
  });

  test('lets a GO during the fade start the next song', async () => {
    const engine = await startEngine('go', show);
    await engine.dispatchAt(1000, 'jump-to-item', getItem(1));
    await engine.dispatchAt(1200, 'go');
    await engine.advanceTo(2000);
    expect([
      engine.getLevel(1),
      engine.getLevel(2),
      ...engine.getSoundPositions(),
    ]).toEqual([0, 90, 800]);
  });

  test('only moves standby if the current item has fired nothing', async () => {
    const engine = await startEngine('go', show);
    await engine.dispatchAt(11_000, 'jump-to-item', getItem(2));
    await engine.advanceTo(12_000);
    expect([engine.getStandbyId(), engine.getLevel(1)]).toEqual(['bow', 200]);
  });

  test('fades a song that is still sounding after its final chain', async () => {
    const engine = await startEngine(
      'go',
      buildSetlistShow(
        [buildSoundCue('track', 0, 60_000), buildOscCue('hit', 1000)],
        buildCalledCues(1),
      ),
    );
    await engine.dispatchAt(1000, 'go');
    await engine.dispatchAt(2000, 'jump-to-item', getItem(1));
    await engine.advanceTo(2500);
    expect(engine.getSoundPositions()).toEqual([]);
  });

  test.each([
    ['next-item', 'bow'],
    ['prev-item', 'track1'],
  ])('by %s stands by %s', async (command, expectedCueId) => {
    const engine = await openEngine(show);
    await engine.dispatch('jump-to-item', getItem(1));
    await engine.dispatch(command);
    expect(engine.getStandbyId()).toBe(expectedCueId);
  });

  test('to before the first item does not stop the song', async () => {
    const engine = await startEngine('go', show);
    await engine.dispatch('prev-item');
    expect(engine.getTransport().state).toBe('running');
  });
});

describe.each(['go', 'play'])('the end of a song under %s', command => {
  test('moves standby to the next item when the last block ends', async () => {
    const engine = await startEngine(command, show);
    expect(await sampleAt(engine, [9999, 10_000], engine.getStandbyId)).toEqual(
      [null, 'track2'],
    );
  });

  test('never starts the next song, even after a stray GO', async () => {
    const engine = await startEngine(command, show);
    await engine.dispatchAt(5000, 'go');
    await engine.advanceTo(30_000);
    expect(engine.getSentIds()).toEqual(['track1', 'look1']);
  });
});

describe('the next item', () => {
  test('comes from the setlist that was opened last', async () => {
    const engine = await openEngine({
      ...show,
      setlists: [...show.setlists, buildSetlist('short', ['song1', 'song3'])],
    });
    await engine.dispatch('open-setlist', {setlistId: 'short'});
    await engine.dispatch('go');
    await engine.advanceTo(10_000);
    expect(engine.getStandbyId()).toBe('bow');
  });

  test('can be the same sequence again', async () => {
    const engine = await startEngine('go', {
      ...show,
      setlists: [buildSetlist('set', ['song1', 'song1', 'song3'])],
    });
    await engine.dispatchAt(11_000, 'go');
    await engine.advanceTo(21_000);
    expect([...engine.getSentIds(), engine.getStandbyId()]).toEqual([
      'track1',
      'look1',
      'track1',
      'look1',
      'bow',
    ]);
  });

  test('starts over a loop from the previous item, even one that the setlist repeats later', async () => {
    const {sequences} = buildSetlistShow(
      [buildSoundCue('bed', 0, 1000, {payload: {loop: true}})],
      buildCalledCues(2),
    );
    const engine = await startEngine('go', {
      sequences,
      setlists: [buildSetlist('set', ['song1', 'song2', 'song1'])],
    });
    await engine.dispatchAt(2000, 'go');
    await engine.advanceTo(5000);
    expect(engine.getSoundPositions()).toEqual([5000]);
  });

  test('is skipped if it has no cue', async () => {
    const engine = await startEngine(
      'go',
      buildSetlistShow(
        [buildOscCue('first', 0)],
        [],
        [buildOscCue('third', 0)],
      ),
    );
    expect(engine.getStandbyId()).toBe('third');
  });
});

describe('with no next item', () => {
  async function runToEnd() {
    const engine = await openEngine(show);
    await engine.dispatch('jump-to-item', getItem(2));
    await engine.dispatch('go');
    await engine.dispatchAt(1000, 'go');
    return engine;
  }

  test('GO reads END and fires nothing', async () => {
    const engine = await runToEnd();
    await engine.dispatchAt(2000, 'go');
    expect(engine.getTransport().isAtEnd).toBe(true);
    expect(engine.getSentIds()).toEqual(['bow', 'exit']);
  });

  test.each(['back-to-top', 'stop'])(
    '%s returns to the first cue',
    async command => {
      const engine = await runToEnd();
      await engine.dispatch(command);
      expect(engine.getTransport()).toMatchObject({
        isAtEnd: false,
        standbyCueId: 'bow',
        playhead: {valueMs: 0},
      });
    },
  );
});

describe('opening another sequence', () => {
  test('during a run leaves the transport alone', async () => {
    const engine = await startEngine('go', show);
    const transport = engine.getTransport();
    await engine.dispatch('open-sequence', {sequenceId: 'song3'});
    expect(engine.getTransport()).toBe(transport);
  });

  test('with nothing running stands by its first cue', async () => {
    const engine = await openEngine(show);
    await engine.dispatch('open-sequence', {sequenceId: 'song3'});
    expect(engine.getTransport()).toMatchObject({
      standbyCueId: 'bow',
      setlistItemId: 'set-item-2',
    });
  });
});

test('opening the active sequence keeps standby', async () => {
  const engine = await startEngine('go', {cues: buildCalledCues(3)});
  await engine.dispatch('open-sequence', {sequenceId: SEQUENCE_ID});
  expect(engine.getStandbyId()).toBe('2');
});
