import {buildChain} from '../../support/builders';
import {buildOscCue, buildSetlistShow, buildSoundCue} from './cues';
import {openEngine, startEngine} from './harness';

/** OSC cues from `{id: startMs}`. */
function buildCues(startMsById) {
  return Object.entries(startMsById).map(([id, startMs]) =>
    buildOscCue(id, startMs),
  );
}

const buildLinkedCues = startMsById => buildChain(buildCues(startMsById));

/** Starts `cues`, replaces them with `editedCues` at 1.5 s, and runs to the end. */
async function editDuringRun(command, cues, editedCues) {
  const engine = await startEngine(command, {cues});
  await engine.advanceTo(1500);
  await engine.updateShow({cues: editedCues});
  await engine.advanceTo(20_000);
  return engine;
}

describe.each([
  ['one chain under GO', 'go', buildLinkedCues],
  ['one chain under Play', 'play', buildLinkedCues],
  ['called cues under Play', 'play', buildCues],
])('editing %s', (_name, command, buildList) => {
  const editTo = startMsById =>
    editDuringRun(
      command,
      buildList({A: 0, B: 1000, C: 3000, D: 5000}),
      buildList(startMsById),
    );

  test('moves a pending cue', async () => {
    const engine = await editTo({A: 0, B: 1000, C: 2000, D: 5000});
    expect(engine.getSendTimes()).toEqual([
      'A@0',
      'B@1000',
      'C@2000',
      'D@5000',
    ]);
  });

  test('adds a pending cue', async () => {
    const engine = await editTo({A: 0, B: 1000, C: 3000, E: 4000, D: 5000});
    expect(engine.getSentIds()).toEqual(['A', 'B', 'C', 'E', 'D']);
  });

  test('deletes a pending cue', async () => {
    const engine = await editTo({A: 0, B: 1000, D: 5000});
    expect(engine.getSentIds()).toEqual(['A', 'B', 'D']);
  });

  test('keeps the pending cues on time when the fired ones are deleted', async () => {
    const engine = await editTo({C: 3000, D: 5000});
    expect(engine.getSendTimes()).toEqual([
      'A@0',
      'B@1000',
      'C@3000',
      'D@5000',
    ]);
  });

  test('does not repeat a fired cue that is moved ahead', async () => {
    const engine = await editTo({A: 0, C: 3000, B: 4000, D: 5000});
    expect(engine.getSentIds()).toEqual(['A', 'B', 'C', 'D']);
  });

  test('skips and logs a cue that is moved behind its clock', async () => {
    const engine = await editTo({A: 0, C: 500, B: 1000, D: 5000});
    expect(engine.getSentIds()).toEqual(['A', 'B', 'D']);
    expect(engine.getFailures()).toMatchObject([
      {cueId: 'C', message: expect.stringContaining('Skipped')},
    ]);
  });
});

describe('an edit during a GO run', () => {
  const cues = buildLinkedCues({A: 0, B: 3000});

  test('reaches the payload of a pending cue', async () => {
    const edited = buildChain([
      cues[0],
      buildOscCue('B', 3000, {payload: {address: '/edited'}}),
    ]);
    const engine = await editDuringRun('go', cues, edited);
    expect(engine.sends[1].cue.payload.address).toBe('/edited');
  });

  test('that mutes a track silences its pending cues', async () => {
    const engine = await startEngine('go', {cues});
    await engine.updateShow({cues, tracks: {'osc-track': {muted: true}}});
    await engine.advanceTo(5000);
    expect(engine.getSentIds()).toEqual(['A']);
  });

  test('that drags the whole chain keeps its spacing from the GO', async () => {
    const engine = await editDuringRun(
      'go',
      cues,
      buildLinkedCues({A: 10_000, B: 13_000}),
    );
    expect(engine.getSendTimes()).toEqual(['A@0', 'B@3000']);
  });

  test('that splits the chain leaves the rest on standby', async () => {
    const engine = await editDuringRun('go', cues, buildCues({A: 0, B: 3000}));
    expect([engine.getSentIds(), engine.getStandbyId()]).toEqual([['A'], 'B']);
  });

  test('that links the standby cue to the running chain fires it and moves standby on', async () => {
    const engine = await editDuringRun(
      'go',
      [...cues, ...buildCues({C: 4000, D: 5000})],
      [...buildLinkedCues({A: 0, B: 3000, C: 4000}), ...buildCues({D: 5000})],
    );
    expect([engine.getSentIds(), engine.getStandbyId()]).toEqual([
      ['A', 'B', 'C'],
      'D',
    ]);
  });

  test('that drags a running cue into a later chain does not start that chain', async () => {
    const runningCue = buildOscCue('A', 0, {durationMs: 9000});
    const engine = await editDuringRun(
      'go',
      [runningCue, ...buildLinkedCues({B: 3000, C: 5000})],
      buildChain([
        buildOscCue('B', 3000),
        {...runningCue, startMs: 4000},
        buildOscCue('C', 5000),
      ]),
    );
    expect(engine.getSentIds()).toEqual(['A']);
  });

  test('that deletes a playing sound fades it out', async () => {
    const engine = await editDuringRun(
      'go',
      [buildSoundCue('bed', 0, 1000, {payload: {loop: true}})],
      [],
    );
    expect(engine.audio.getOpenVoices()).toEqual([]);
  });

  test('that deletes the running sequence stops it and moves to the first one left', async () => {
    const engine = await startEngine(
      'go',
      buildSetlistShow(cues, buildCues({X: 0})),
    );
    await engine.updateShow({
      sequences: [{id: 'song2', cues: buildCues({X: 0})}],
    });
    await engine.advanceTo(5000);
    expect(engine.getSentIds()).toEqual(['A']);
    expect(engine.getTransport()).toMatchObject({
      state: 'idle',
      sequenceId: 'song2',
      standbyCueId: 'X',
      setlistId: null,
    });
  });
});

describe('editing a playing sound', () => {
  test.each([
    ['its gain', {payload: {gainDb: -20}}, 0.1],
    ['disarmed', {disarmed: true}, 0],
    ['its name', {name: 'Renamed'}, 1],
  ])(
    'to set %s gives it the expected gain',
    async (_name, fields, expectedGain) => {
      const engine = await editDuringRun(
        'go',
        [buildSoundCue('bed', 0, 50_000)],
        [buildSoundCue('bed', 0, 50_000, fields)],
      );
      expect(engine.getSoundGains()).toEqual([expectedGain]);
    },
  );
});

describe('removing the playing song of three', () => {
  const show = buildSetlistShow(
    ...['A', 'B', 'C'].map(id => [buildOscCue(id, 0, {durationMs: 1000})]),
  );
  const [setlist] = show.setlists;
  const setlists = [
    {...setlist, items: [setlist.items[0], {...setlist.items[2], order: 1}]},
  ];

  test.each([
    ['from the setlist', show.sequences],
    ['from the show', [show.sequences[0], show.sequences[2]]],
  ])('%s leads to the third', async (_name, sequences) => {
    const engine = await startEngine('go', show);
    await engine.advanceTo(2000);
    await engine.dispatch('go');
    await engine.updateShow({sequences, setlists});
    await engine.advanceTo(5000);
    expect(engine.getTransport().standbyCueId).toBe('C');
  });
});

describe('standby after an edit', () => {
  test('moves to the next head when its cue is deleted', async () => {
    const engine = await editDuringRun(
      'go',
      buildCues({A: 0, B: 1000, C: 2000}),
      buildCues({A: 0, C: 2000}),
    );
    expect(engine.getStandbyId()).toBe('C');
  });

  test('stays on its cue when a row is inserted above it', async () => {
    const engine = await editDuringRun(
      'go',
      buildCues({A: 0, C: 2000}),
      buildCues({A: 0, B: 1000, C: 2000}),
    );
    expect(engine.getStandbyId()).toBe('C');
  });

  test('moves to a chain that is added after the final GO', async () => {
    const engine = await editDuringRun(
      'go',
      buildCues({A: 0}),
      buildCues({A: 0, B: 1000}),
    );
    expect(engine.getStandbyId()).toBe('B');
  });

  test('moves to the head when its cue is linked under an unfired one', async () => {
    const engine = await openEngine({
      cues: buildCues({A: 0, B: 1000, C: 2000}),
    });
    await engine.dispatch('set-standby', {cueId: 'C'});
    await engine.updateShow({
      cues: [...buildCues({A: 0}), ...buildLinkedCues({B: 1000, C: 2000})],
    });
    expect(engine.getStandbyId()).toBe('B');
  });

  test('follows the top of the list while a show is being built', async () => {
    const engine = await openEngine({cues: []});
    await engine.updateShow({cues: buildCues({B: 1000})});
    await engine.updateShow({cues: buildCues({A: 0, B: 1000})});
    expect(engine.getStandbyId()).toBe('A');
  });
});
