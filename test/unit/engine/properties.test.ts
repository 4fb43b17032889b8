import fc from 'fast-check';
import {catchUserError} from '@/utils/errors';
import {
  createTimeArbitrary,
  createWorkspaceArbitrary,
} from '../../support/arbitraries';
import {editPlanArbitrary} from '../../support/editArbitraries';
import {buildContext, SEQUENCE_ID} from '../../support/builders';
import {buildOscCue} from './cues';
import {openEngine} from './harness';

const FORWARD_STEP_TYPES = [
  'go',
  'go',
  'pause',
  'edit',
  'edit',
  'stall',
  'send-now',
];
const ALL_STEP_TYPES = [
  ...FORWARD_STEP_TYPES,
  ...[
    'play',
    'play',
    'stop',
    'panic',
    'seek',
    'set-standby',
    'back-to-top',
    'next-item',
    'prev-item',
    'open-sequence',
  ],
];

function createStepsArbitrary(types) {
  const stepArbitrary = fc.record({
    type: fc.constantFrom(...types),
    // A real clock is never at a whole millisecond.
    delayMs: fc.oneof(
      createTimeArbitrary(2000),
      fc.nat(9000).map(value => value / 7),
    ),
    positionMs: createTimeArbitrary(12_000),
    targetIndex: fc.nat(50),
    editPlan: editPlanArbitrary,
  });
  return fc.array(stepArbitrary, {maxLength: 25, size: 'max'});
}

async function openWorkspace(workspace) {
  const engine = await openEngine({});
  await engine.dispatch('open-show', {
    show: workspace.openShow,
    position: null,
  });
  return engine;
}

async function runSteps(engine, initialWorkspace, steps) {
  const context = buildContext('added');
  let workspace = initialWorkspace;
  for (const {type, delayMs, positionMs, targetIndex, editPlan} of steps) {
    const selectTarget = targets => targets[targetIndex % targets.length];
    const cue =
      selectTarget(Object.values(workspace.openShow.cuesBySequenceId).flat()) ??
      buildOscCue('absent', 0);
    await engine.time.advanceByAsync(delayMs);
    if (type === 'stall') {
      engine.time.stallFor(positionMs);
    } else if (type === 'edit') {
      const result = catchUserError(() =>
        editPlan.createEdit(workspace).apply(workspace, context),
      );
      workspace = result.ok ? result.value.workspace : workspace;
      await engine.dispatch('update-show', {show: workspace.openShow});
    } else {
      const sequenceId = selectTarget(workspace.openShow.show.sequenceIds);
      await engine.dispatch(type, {cue, cueId: cue.id, positionMs, sequenceId});
    }
  }
}

/** Runs random commands and edits on random shows, then calls `checkEngine`. */
function assertAfterRandomSteps(checkEngine) {
  return fc.assert(
    fc.asyncProperty(
      createWorkspaceArbitrary(),
      createStepsArbitrary(ALL_STEP_TYPES),
      async (workspace, steps) => {
        const engine = await openWorkspace(workspace);
        await runSteps(engine, workspace, steps);
        await checkEngine(engine);
      },
    ),
  );
}

test.each(['go', 'play'])(
  'no cue fires twice in a run started by %s',
  command =>
    fc.assert(
      fc.asyncProperty(
        createWorkspaceArbitrary({maxSequenceCount: 1}),
        createStepsArbitrary(FORWARD_STEP_TYPES),
        async (workspace, steps) => {
          const engine = await openWorkspace(workspace);
          await engine.dispatch(command);
          await runSteps(engine, workspace, steps);
          engine.time.advanceBy(20_000);
          // An edit can put the sequence in the setlist again, which starts a second run.
          fc.pre(
            new Set(
              engine.updates
                .slice(1)
                .map(update => update.transport.setlistItemId),
            ).size <= 1,
          );
          const firedIds = engine.sends
            .filter(send => send.ok && send.reason === 'playback')
            .map(send => send.cueId);
          expect(firedIds).toEqual([...new Set(firedIds)]);
        },
      ),
    ),
);

test.each(['stop', 'panic'])('no cue fires after %s', command =>
  assertAfterRandomSteps(async engine => {
    const sendCount = engine.sends.length + engine.oscSamples.length;
    await engine.dispatch(command);
    engine.time.advanceBy(20_000);
    expect(engine.sends.length + engine.oscSamples.length).toBe(sendCount);
  }),
);

test('no note or sound is on 0.5 s after Stop', () =>
  assertAfterRandomSteps(async engine => {
    await engine.dispatch('stop');
    await engine.time.advanceByAsync(500);
    const noteOns = engine.sends.filter(
      ({ok, cue}) => ok && cue.payload.type === 'note',
    );
    expect(engine.noteOffs).toHaveLength(noteOns.length);
    expect(
      engine.audio.getOpenVoices().filter(voice => voice.startedAtMs !== null),
    ).toEqual([]);
  }));

test('only a pause or a loop keeps the transport from finishing', () =>
  assertAfterRandomSteps(async engine => {
    engine.time.stallFor(3_600_000);
    await engine.time.advanceByAsync(0);
    const {state, musicRemaining} = engine.getTransport();
    fc.pre(state !== 'paused' && musicRemaining !== 'loop');
    expect(state).not.toBe('running');
    expect(
      engine.audio.getOpenVoices().filter(voice => voice.startedAtMs !== null),
    ).toEqual([]);
  }));

test('closing the show leaves no voice or timer', () =>
  assertAfterRandomSteps(async engine => {
    await engine.dispatch('close-show');
    expect(engine.audio.getOpenVoices()).toEqual([]);
    expect(engine.time.getAlarmTime()).toBeNull();
  }));

test('Play sends each cue once, at its start', () =>
  fc.assert(
    fc.asyncProperty(createWorkspaceArbitrary(), async workspace => {
      const engine = await openWorkspace(workspace);
      await engine.dispatch('play');
      await engine.advanceTo(
        workspace.openShow.sequences[SEQUENCE_ID].durationMs,
      );
      const expectedSends = workspace.openShow.cuesBySequenceId[
        SEQUENCE_ID
      ].map(cue => [cue.id, cue.startMs]);
      expect(engine.sends.map(send => [send.cueId, send.atMs]).sort()).toEqual(
        expectedSends.sort(),
      );
    }),
  ));

test('seeking to a time gives the same levels as playing to it, from then on', () => {
  async function readLevelsAfter(engine, delayMs) {
    engine.time.advanceBy(delayMs);
    await engine.dispatch('start-dmx-output');
    return [0, 1].flatMap(universe =>
      [1, 2, 3, 4].map(channel => engine.getLevel(channel, universe)),
    );
  }

  return fc.assert(
    fc.asyncProperty(
      createWorkspaceArbitrary({kinds: ['dmx', 'dmx', 'curve']}),
      fc.tuple(
        createTimeArbitrary(8000),
        createTimeArbitrary(14_000),
        createTimeArbitrary(2000),
      ),
      async (workspace, [seekAtMs, positionMs, delayMs]) => {
        fc.pre(seekAtMs < workspace.openShow.sequences[SEQUENCE_ID].durationMs);
        const playedEngine = await openWorkspace(workspace);
        await playedEngine.dispatch('play');
        playedEngine.time.advanceBy(positionMs);
        const soughtEngine = await openWorkspace(workspace);
        await soughtEngine.dispatch('play');
        soughtEngine.time.advanceBy(seekAtMs);
        await soughtEngine.dispatch('seek', {positionMs});

        expect(await readLevelsAfter(soughtEngine, 0)).toEqual(
          await readLevelsAfter(playedEngine, 0),
        );
        expect(await readLevelsAfter(soughtEngine, delayMs)).toEqual(
          await readLevelsAfter(playedEngine, delayMs),
        );
      },
    ),
  );
});
