import {encodeEnvelope, FORMAT_VERSION} from '@/storage/envelope';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';
import {buildDevice} from '../../support/builders';
import {
  applyNameEdits,
  COPY_NAMES,
  getOpenShowName,
  getStoredState,
  launchApp,
  launchWithShow,
  listShowNames,
  relaunchApp,
  setSharedRecords,
  setShowName,
  truncateNewestValue,
} from '../store/documentHarness';

function isTextStored(app, text) {
  return COPY_NAMES.flatMap(name =>
    Array.from(app.storage.getValues(name).values()),
  ).some(value => value.includes(text));
}

function setDeviceName(name) {
  return setSharedRecords({
    devices: {'osc-device': buildDevice('osc', {name})},
  });
}

describe.each(COPY_NAMES)('damage in %s', copyName => {
  test('the damaged value is kept and reported as repaired', () => {
    const app = launchWithShow();
    applyNameEdits(app, 1);
    const damagedValue = truncateNewestValue(app, 'entry', [copyName]);

    const relaunched = relaunchApp(app);

    expect(relaunched.getState().recoveryNotice).toMatch('Nothing was lost');
    expect(isTextStored(relaunched, damagedValue)).toBe(true);
  });

  test.each([
    ['a character that leaves valid JSON', 'Test', 'Text'],
    ['the format version', /^\d+/, '9'],
  ])('the checksum detects a change to %s', (_, pattern, replacement) => {
    const app = launchWithShow();
    const values = app.storage.getValues(copyName);
    values.forEach((value, key) =>
      values.set(key, value.replace(pattern, replacement)),
    );
    expect(getStoredState(relaunchApp(app))).toEqual(getStoredState(app));
  });
});

describe('damage in both copies', () => {
  test('a truncated last patch gives the last good show, a notice and the damaged data after two launches', () => {
    const app = launchWithShow();
    applyNameEdits(app, 2);
    const damagedValue = truncateNewestValue(app, 'entry');

    const relaunched = relaunchApp(relaunchApp(app));

    expect(getOpenShowName(relaunched)).toBe('Edit 1');
    expect(relaunched.getState().recoveryNotice).toMatch('set aside');
    expect(isTextStored(relaunched, damagedValue)).toBe(true);
  });

  test('a dismissed notice does not return', () => {
    const app = launchWithShow();
    applyNameEdits(app, 1);
    truncateNewestValue(app, 'entry');
    const relaunched = relaunchApp(app);
    relaunched.dismissRecoveryNotice();
    expect(relaunchApp(relaunched).getState().recoveryNotice).toBeNull();
  });

  test('edits after a lost one are kept but never replayed', () => {
    const app = launchWithShow();
    applyNameEdits(app, 1);
    truncateNewestValue(app, 'entry');
    app.applyEdit(setShowName('Unreachable'));

    const relaunched = relaunchApp(app);
    relaunched.applyEdit(setShowName('Recovered'));

    expect(getOpenShowName(relaunchApp(relaunched))).toBe('Recovered');
    expect(isTextStored(relaunched, 'Unreachable')).toBe(true);
  });

  test('a lost checkpoint is rebuilt from the snapshots', () => {
    const app = launchWithShow();
    app.applyEdit(setDeviceName('Desk'));
    app.createShow('Second');
    truncateNewestValue(app, 'checkpoint');

    const relaunched = relaunchApp(app);

    expect(listShowNames(relaunched)).toEqual(['Second', 'Test']);
    expect(relaunched.getState().workspace.devices).toEqual(
      app.getState().workspace.devices,
    );
  });

  test('falling back to an older checkpoint keeps the newer snapshots', () => {
    const app = launchWithShow();
    const olderContents = app.storage.exportContents();
    app.createShow('Newer show');
    truncateNewestValue(app, 'checkpoint');
    const storage = createFakeKeyValueStores({
      ...app.storage.exportContents(),
      'documents-b': olderContents['documents-b'],
    });

    expect(
      isTextStored(launchApp({storage}), '"name":"Newer show","createdAt"'),
    ).toBe(true);
  });

  test('a lost show does not affect the others', () => {
    const app = launchWithShow();
    const lostShowId = app.createShow('Lost').value;
    applyNameEdits(app, 1);
    truncateNewestValue(app, 'show');

    const relaunched = relaunchApp(app);

    expect(relaunched.openShow(lostShowId).message).toMatch(
      '“Lost” is damaged',
    );
    expect(relaunched.openShow(app.showId).ok).toBe(true);
  });

  test('lost shared records do not affect the show', () => {
    const app = launchApp();
    app.applyEdit(setDeviceName('Desk'));
    app.createShow('Test');
    applyNameEdits(app, 1);
    app.applyEdit(setDeviceName('Mixer'));
    truncateNewestValue(app, 'shared');

    expect(relaunchApp(app).getState().workspace).toEqual({
      ...app.getState().workspace,
      devices: {},
    });
  });

  test('a lost undo step is refused', () => {
    const app = launchWithShow();
    applyNameEdits(app, 1);
    truncateNewestValue(app, 'entry');
    expect(app.undo().message).toMatch('its saved step is damaged');
  });
});

describe('newer format', () => {
  test.each(['format:99', 'checkpoint:99'])(
    'data with a newer %s is refused and left untouched',
    key => {
      const app = launchWithShow();
      app.storage
        .getValues('documents-a')
        .set(key, encodeEnvelope(FORMAT_VERSION + 1, key, '{}'));

      const relaunched = relaunchApp(app);
      expect(relaunched.getState().recoveryNotice).toMatch('newer version');
      expect(relaunched.createShow('New').message).toMatch('newer version');
      relaunched.dismissRecoveryNotice();
      relaunched.retrySave();

      expect(relaunched.storage.exportContents()).toEqual(
        app.storage.exportContents(),
      );
    },
  );
});

describe('full disk', () => {
  function launchWithUnsavedEdits() {
    const app = launchWithShow();
    app.storage.setDiskFull(true);
    applyNameEdits(app, 2);
    return app;
  }

  test('a failed save is shown, and the edit stays in memory', () => {
    const app = launchWithUnsavedEdits();
    expect(app.getState().saveError).toMatch('storage may be full');
    expect(getOpenShowName(app)).toBe('Edit 2');
  });

  test('saving is retried until there is space', () => {
    const app = launchWithUnsavedEdits();
    app.time.advanceBy(60_000);
    app.storage.setDiskFull(false);
    app.time.advanceBy(2000);

    expect(app.getState().saveError).toBeNull();
    expect(getStoredState(relaunchApp(app))).toEqual(getStoredState(app));
  });

  test('an unsaved edit can be undone', () => {
    const app = launchWithUnsavedEdits();
    app.undo();
    expect(getOpenShowName(app)).toBe('Edit 1');
  });

  test('unsaved edits survive switching shows', () => {
    const app = launchWithUnsavedEdits();
    app.createShow('Other');
    app.openShow(app.showId);
    expect(getOpenShowName(app)).toBe('Edit 2');
  });

  test('the library opens when an emptied copy cannot be repaired', () => {
    const app = launchWithShow();
    app.storage.getValues('documents-a').clear();
    app.storage.setDiskFull(true);
    expect(getOpenShowName(launchApp({storage: app.storage}))).toBe('Test');
  });
});
