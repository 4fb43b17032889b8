import times from 'lodash/times';
import {UserError} from '@/utils/errors';
import {
  applyNameEdits,
  getOpenShowName,
  getStoredState,
  launchApp,
  launchWithShow,
  relaunchApp,
  setSharedRecords,
  setShowName,
} from './documentHarness';
import {buildDevice} from '../../support/builders';

const LOCKED_RESULT = {ok: false, message: expect.stringContaining('locked')};
const ADD_DEVICE_EDIT = setSharedRecords({
  devices: {'osc-device': buildDevice('osc')},
});

describe('edits', () => {
  test('an edit is one value in each copy, written before it returns', () => {
    const app = launchWithShow();
    const {writes} = app.storage.recordAccesses(() => applyNameEdits(app, 1));
    expect(writes.map(write => write.storeName)).toEqual([
      'documents-a',
      'documents-b',
    ]);
    expect(getOpenShowName(relaunchApp(app))).toBe('Edit 1');
  });

  test('an edit sets the modified time of the show', () => {
    const app = launchWithShow();
    app.time.advanceBy(1000);
    applyNameEdits(app, 1);
    expect(app.getState().workspace.openShow.show.updatedAt).toBe(
      '2027-01-07T20:00:01.000Z',
    );
  });

  test('an edit that changes no value leaves the state as it is', () => {
    const app = launchWithShow();
    const state = app.getState();
    app.time.advanceBy(1000);
    app.applyEdit(setShowName('Test'));
    expect(app.getState()).toBe(state);
  });

  test('a refused edit returns its message', () => {
    const result = launchWithShow().applyEdit({
      label: 'Refused',
      apply() {
        throw new UserError('Too long.');
      },
    });
    expect(result).toEqual({ok: false, message: 'Too long.'});
  });

  test('a preview commits nothing', () => {
    const app = launchWithShow();
    const {workspace} = app.previewEdit(setShowName('Preview')).value;
    expect(workspace.openShow.show.name).toBe('Preview');
    expect(getOpenShowName(relaunchApp(app))).toBe('Test');
  });
});

describe('undo', () => {
  test('undoing two of three edits leaves one undo and two redo steps', () => {
    const app = launchWithShow();
    applyNameEdits(app, 3);
    expect([app.undo().value, app.undo().value]).toEqual([
      'Name Edit 3',
      'Name Edit 2',
    ]);
    expect(app.getState()).toMatchObject({undoCount: 1, redoCount: 2});
    expect(getOpenShowName(app)).toBe('Edit 1');
  });

  test('a new edit clears the redo steps', () => {
    const app = launchWithShow();
    applyNameEdits(app, 2);
    app.undo();
    app.applyEdit(setShowName('Other'));
    expect(app.redo()).toEqual({
      ok: false,
      message: 'There is nothing to redo.',
    });
  });

  test('the newest 200 steps survive compaction and a restart', () => {
    const app = launchWithShow();
    applyNameEdits(app, 205);
    app.time.advanceBy(60_000);

    const relaunched = relaunchApp(app);
    times(205, relaunched.undo);

    expect(getOpenShowName(relaunched)).toBe('Edit 5');
  });

  test('undo restores the document, and counts as a modification in the Library', () => {
    const app = launchWithShow();
    const {workspace} = app.getState();
    app.time.advanceBy(1000);
    applyNameEdits(app, 1);
    app.time.advanceBy(1000);

    app.undo();

    expect(app.getState().workspace).toEqual(workspace);
    expect(app.getState().showSummaries[0].updatedAt).toBe(
      '2027-01-07T20:00:02.000Z',
    );
  });

  test('the history is unavailable while its show is closed', () => {
    const app = launchWithShow();
    applyNameEdits(app, 1);
    app.closeShow();
    expect(app.undo().ok).toBe(false);
  });

  test('the history survives closing, restarting and reopening', () => {
    const app = launchWithShow();
    applyNameEdits(app, 3);
    app.undo();
    const expectedState = getStoredState(app);
    app.closeShow();

    const relaunched = relaunchApp(app);
    relaunched.openShow(app.showId);

    expect(getStoredState(relaunched)).toEqual(expectedState);
  });

  test.each([
    ['opening', (app, showId) => app.openShow(showId)],
    ['creating', app => app.createShow('New')],
    ['duplicating', (app, showId) => app.duplicateShow(showId)],
    [
      'importing',
      (app, showId) => app.importShow(app.exportShow(showId).value.text),
    ],
    ['deleting', (app, showId) => app.deleteShow(showId)],
  ])('%s another show clears the history', (_, runAction) => {
    const app = launchWithShow();
    const editedShowId = app.createShow('Edited').value;
    applyNameEdits(app, 1);

    expect(runAction(app, app.showId).ok).toBe(true);
    app.openShow(editedShowId);

    expect(app.getState().undoCount).toBe(0);
    expect(getOpenShowName(app)).toBe('Edit 1');
  });

  test('a device edit with no show open can be undone after a restart', () => {
    const app = launchApp();
    app.applyEdit(ADD_DEVICE_EDIT);
    const relaunched = relaunchApp(app);
    expect(relaunched.undo().ok).toBe(true);
    expect(relaunched.getState().workspace.devices).toEqual({});
  });
});

describe('lock', () => {
  test.each([
    ['an edit', app => app.applyEdit(ADD_DEVICE_EDIT)],
    ['a preview', app => app.previewEdit(ADD_DEVICE_EDIT)],
    ['undo', app => app.undo()],
    ['redo', app => app.redo()],
    ['a rename', app => app.renameShow(app.showId, 'Other')],
  ])('a locked show refuses %s', (_, runAction) => {
    const app = launchWithShow();
    applyNameEdits(app, 2);
    app.undo();
    app.setLocked(true);
    expect(runAction(app)).toEqual(LOCKED_RESULT);
  });

  test('the lock is stored without an undo step', () => {
    const app = launchWithShow();
    app.setLocked(true);
    expect(relaunchApp(app).getState()).toMatchObject({
      isLocked: true,
      undoCount: 0,
    });
  });

  test('each show has its own lock', () => {
    const app = launchWithShow();
    app.setLocked(true);
    app.createShow('Other');
    expect(app.getState().isLocked).toBe(false);
    app.openShow(app.showId);
    expect(app.getState().isLocked).toBe(true);
  });
});
