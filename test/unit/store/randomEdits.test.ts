import fc from 'fast-check';
import times from 'lodash/times';
import firstLight from '../../fixtures/first-light.json';
import {editPlanArbitrary} from '../../support/editArbitraries';
import {launchApp, relaunchApp} from './documentHarness';

function assertForRandomEdits(checkResult) {
  fc.assert(
    fc.property(
      fc.array(editPlanArbitrary, {maxLength: 40, size: 'max'}),
      plans => {
        const app = launchApp();
        app.importShow(JSON.stringify(firstLight));
        const initialWorkspace = app.getState().workspace;
        plans.forEach(plan => {
          app.time.advanceBy(1000);
          app.applyEdit(plan.createEdit(app.getState().workspace));
        });
        checkResult(app, initialWorkspace);
      },
    ),
    {numRuns: 40},
  );
}

test('random edits are replayed exactly at launch', () => {
  assertForRandomEdits(app => {
    expect(relaunchApp(app).getState().workspace).toEqual(
      app.getState().workspace,
    );
  });
});

test('random edits undo back to the same document after a restart', () => {
  assertForRandomEdits((app, initialWorkspace) => {
    const relaunched = relaunchApp(app);
    times(relaunched.getState().undoCount, relaunched.undo);
    expect(relaunched.getState().workspace).toEqual(initialWorkspace);
  });
});

test('undone random edits redo to the same document after reopening', () => {
  assertForRandomEdits(app => {
    const {workspace, undoCount} = app.getState();
    const stepCount = Math.ceil(undoCount / 2);
    times(stepCount, app.undo);
    app.closeShow();
    app.openShow(workspace.openShow.show.id);
    times(stepCount, app.redo);
    expect(app.getState().workspace).toEqual(workspace);
  });
});
