import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import {addDevice} from '@/document/edits';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';
import firstLight from '../../fixtures/first-light.json';
import {buildContext, buildDevice} from '../../support/builders';
import {editPlanArbitrary} from '../../support/editArbitraries';
import {
  COPY_NAMES,
  getStoredState,
  launchApp,
  relaunchApp,
} from '../store/documentHarness';

const KILL_EFFECTS = ['drop-write', 'truncate-value', 'empty-store'];
const EDITS_PER_COMMAND = 3;

function getOldestShowId(app) {
  return app.getState().showSummaries.at(-1).id;
}

const COMMANDS = [
  app => app.importShow(JSON.stringify(firstLight)),
  app => app.undo(),
  app => app.duplicateShow(getOldestShowId(app)),
  app => app.createShow('Second'),
  app => app.renameShow(getOldestShowId(app), 'Renamed'),
  app => app.setLocked(true),
  app => app.closeShow(),
  app => app.openShow(getOldestShowId(app)),
  app => app.deleteShow(getOldestShowId(app)),
];

function createEditAction(plan) {
  return app => {
    const {workspace} = app.getState();
    return workspace.openShow && app.applyEdit(plan.createEdit(workspace));
  };
}

function launchFrom(contents) {
  return launchApp({storage: createFakeKeyValueStores(contents)});
}

/** Ids and times depend only on `step.index`, so each replay gives the same result. */
function launchBeforeStep(step) {
  const app = launchApp({
    storage: createFakeKeyValueStores(step.contentsBefore),
    createId: buildContext(`step-${step.index}`).createId,
  });
  app.time.advanceTo(step.index * 1000);
  return app;
}

/** Runs every library command between random edits, and records each step. */
function recordEditingRun() {
  const plans = fc.sample(
    editPlanArbitrary,
    COMMANDS.length * EDITS_PER_COMMAND,
  );
  const actions = COMMANDS.flatMap(command => [
    command,
    ...plans.splice(0, EDITS_PER_COMMAND).map(createEditAction),
  ]);
  let contents = launchApp().storage.exportContents();
  return actions.map((runAction, index) => {
    const step = {index, runAction, contentsBefore: contents};
    const app = launchBeforeStep(step);
    const stateBefore = getStoredState(app);
    const {writes} = app.storage.recordAccesses(() => runAction(app));
    contents = app.storage.exportContents();
    return {
      ...step,
      stateBefore,
      stateAfter: getStoredState(app),
      contentsAfter: contents,
      writeCount: writes.length,
    };
  });
}

const STEPS = recordEditingRun();

function forEachWrite(callback) {
  STEPS.forEach(step =>
    times(step.writeCount, writeIndex => callback(step, writeIndex)),
  );
}

function expectEveryShowToOpen(app) {
  app
    .getState()
    .showSummaries.forEach(({id}) => expect(app.openShow(id).ok).toBe(true));
}

function expectLastOrPreviousState(app, step) {
  const state = getStoredState(app);
  const isPrevious = isEqual(state, step.stateBefore);
  expect(state).toEqual(isPrevious ? step.stateBefore : step.stateAfter);
  expectEveryShowToOpen(app);
}

test.each(KILL_EFFECTS)(
  'a kill at any write gives the last or the previous edit: %s',
  effect => {
    expect.hasAssertions();
    forEachWrite((step, writeIndex) => {
      const app = launchBeforeStep(step);
      app.storage.killAfterWrites(writeIndex, effect);
      step.runAction(app);
      expectLastOrPreviousState(relaunchApp(app), step);
    });
  },
);

test('changes made after a kill at any write are stored', () => {
  expect.hasAssertions();
  forEachWrite((step, writeIndex) => {
    const app = launchBeforeStep(step);
    app.storage.killAfterWrites(writeIndex, 'truncate-value');
    step.runAction(app);

    const relaunched = relaunchApp(app);
    relaunched.setLocked(false);
    relaunched.applyEdit(addDevice({device: buildDevice('osc')}));

    expect(getStoredState(relaunchApp(relaunched))).toEqual(
      getStoredState(relaunched),
    );
  });
});

test('a disk that fills at any write gives the last or the previous edit', () => {
  expect.hasAssertions();
  forEachWrite((step, writeIndex) => {
    const app = launchBeforeStep(step);
    app.storage.fillDiskAfterWrites(writeIndex);
    step.runAction(app);
    expectLastOrPreviousState(launchApp({storage: app.storage}), step);
  });
});

test('a retry completes a save that failed at any write', () => {
  expect.hasAssertions();
  forEachWrite((step, writeIndex) => {
    const app = launchBeforeStep(step);
    app.storage.fillDiskAfterWrites(writeIndex);
    step.runAction(app);
    app.storage.setDiskFull(false);
    app.retrySave();
    expect(app.storage.exportContents()).toEqual(step.contentsAfter);
  });
});

describe.each(COPY_NAMES)('copy %s', copyName => {
  describe.each([
    ['emptied', () => ({})],
    ['truncated', values => mapValues(values, value => value.slice(0, -1))],
    ['rolled back', () => STEPS[1].contentsBefore[copyName]],
  ])('%s', (_, damageValues) => {
    function damageContents({contentsAfter}) {
      return {
        ...contentsAfter,
        [copyName]: damageValues(contentsAfter[copyName]),
      };
    }

    test('launch gives the last edit', () => {
      STEPS.forEach(step => {
        expect(getStoredState(launchFrom(damageContents(step)))).toEqual(
          step.stateAfter,
        );
      });
    });

    test('after its repair, the other copy can be lost', () => {
      const otherCopyName = COPY_NAMES.find(name => name !== copyName);
      STEPS.forEach(step => {
        const app = launchFrom(damageContents(step));
        app.storage.getValues(otherCopyName).clear();
        expect(getStoredState(relaunchApp(app))).toEqual(step.stateAfter);
      });
    });

    test.each(KILL_EFFECTS)(
      'a kill at any write of its repair loses nothing: %s',
      effect => {
        expect.hasAssertions();
        const step = STEPS.at(-1);
        const probeStorage = createFakeKeyValueStores(damageContents(step));
        const {writes} = probeStorage.recordAccesses(() =>
          launchApp({storage: probeStorage}),
        );
        times(writes.length, writeIndex => {
          const storage = createFakeKeyValueStores(damageContents(step));
          storage.killAfterWrites(writeIndex, effect);
          expect(getStoredState(relaunchApp(launchApp({storage})))).toEqual(
            step.stateAfter,
          );
        });
      },
    );
  });
});
