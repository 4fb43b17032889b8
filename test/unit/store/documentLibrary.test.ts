import {MAX_SHOW_FILE_BYTES} from '@/config/limits';
import firstLight from '../../fixtures/first-light.json';
import {buildCue} from '../../support/builders';
import {
  applyNameEdits,
  getOpenShowName,
  launchApp,
  launchWithShow,
  listShowNames,
  relaunchApp,
  setCues,
} from './documentHarness';

describe('shows', () => {
  test('a first launch is empty and reports nothing', () => {
    expect(launchApp().getState()).toMatchObject({
      showSummaries: [],
      saveError: null,
      recoveryNotice: null,
    });
  });

  test('a show that was open at a kill is open at launch', () => {
    expect(getOpenShowName(relaunchApp(launchWithShow()))).toBe('Test');
  });

  test('a closed show stays closed at launch', () => {
    const app = launchWithShow();
    app.closeShow();
    expect(getOpenShowName(relaunchApp(app))).toBeNull();
  });

  test('shows are listed most recently modified first', () => {
    const app = launchWithShow();
    app.createShow('Newer');
    app.openShow(app.showId);
    expect(listShowNames(app)).toEqual(['Newer', 'Test']);
    app.time.advanceBy(1000);
    applyNameEdits(app, 1);
    expect(listShowNames(app)).toEqual(['Edit 1', 'Newer']);
  });

  test('a closed show is renamed in the list and in its document', () => {
    const app = launchWithShow();
    app.closeShow();
    app.renameShow(app.showId, 'Renamed');

    const relaunched = relaunchApp(app);
    relaunched.openShow(app.showId);

    expect(listShowNames(relaunched)).toEqual(['Renamed']);
    expect(getOpenShowName(relaunched)).toBe('Renamed');
  });

  test('renaming the open show is an undo step', () => {
    const app = launchWithShow();
    app.renameShow(app.showId, 'Renamed');
    expect(app.undo().value).toBe('Rename show');
  });

  test('a blank name creates no show', () => {
    const app = launchApp();
    expect(app.createShow('  ').ok).toBe(false);
    expect(listShowNames(app)).toEqual([]);
  });

  test('a duplicate includes the latest edits of its source', () => {
    const app = launchWithShow();
    app.applyEdit(setCues([buildCue('osc', 'cue')]));
    app.openShow(app.duplicateShow(app.showId).value);
    const {cuesBySequenceId} = relaunchApp(app).getState().workspace.openShow;
    expect(Object.values(cuesBySequenceId)).toMatchObject([[{name: 'cue'}]]);
  });

  test('a deleted show leaves nothing of itself in storage', () => {
    const app = launchWithShow();
    applyNameEdits(app, 1);
    app.deleteShow(app.showId);
    expect(JSON.stringify(app.storage.exportContents())).not.toMatch(
      /Test|Edit 1/,
    );
  });

  test('an unknown show id is refused', () => {
    expect(launchApp().openShow('__proto__')).toEqual({
      ok: false,
      message: 'That show no longer exists.',
    });
  });

  test('references cover open and closed shows without a read', () => {
    const app = launchWithShow();
    app.applyEdit(setCues([buildCue('osc', 'cue')]));
    app.createShow('Open');
    app.applyEdit(setCues([buildCue('midi', 'cue')]));

    expect(app.storage.recordAccesses(app.listShowReferences).reads).toEqual(
      [],
    );
    expect(
      app.listShowReferences().map(show => show.cueCountByDeviceId),
    ).toEqual([{'midi-device': 1}, {'osc-device': 1}]);
  });
});

describe('show files', () => {
  test('a picked file is stored with its devices, and opened', async () => {
    const app = launchApp();
    app.files.queueTextFile({text: JSON.stringify(firstLight)});

    const result = await app.importShowFile();

    const {openShow, devices} = relaunchApp(app).getState().workspace;
    expect(openShow.show).toMatchObject({
      id: result.value,
      name: firstLight.show.name,
    });
    expect(Object.keys(devices)).toHaveLength(firstLight.devices.length);
  });

  test('cancelling the import picker is not an error', async () => {
    expect(await launchApp().importShowFile()).toEqual({ok: true, value: null});
  });

  test('an oversized file is refused before it is read', async () => {
    const app = launchApp();
    const readText = jest.fn();
    app.files.queueTextFile({byteCount: MAX_SHOW_FILE_BYTES + 1, readText});
    expect((await app.importShowFile()).message).toMatch('64 MB');
    expect(readText).not.toHaveBeenCalled();
  });

  test('a read failure is reported with its cause', async () => {
    const app = launchApp();
    app.files.queueTextFile({
      readText: () => Promise.reject(new Error('Access denied')),
    });
    expect((await app.importShowFile()).message).toBe(
      'The file could not be read. Access denied',
    );
  });

  test('a refused import writes nothing', () => {
    const app = launchWithShow();
    const {writes} = app.storage.recordAccesses(() =>
      app.importShow('{"format":'),
    );
    expect(writes).toEqual([]);
  });

  test('a closed show is exported to a file', async () => {
    const app = launchWithShow();
    app.closeShow();
    expect(await app.exportShowFile(app.showId)).toEqual({
      ok: true,
      value: true,
    });
    expect(JSON.parse(app.files.savedTextFiles[0].text).show.name).toBe('Test');
  });

  test('cancelling an export is not an error', async () => {
    const app = launchWithShow();
    app.files.setSaveCancelled(true);
    expect(await app.exportShowFile(app.showId)).toEqual({
      ok: true,
      value: false,
    });
  });

  test('an export failure is reported with its cause', async () => {
    const app = launchWithShow();
    app.files.setDiskFull(true);
    expect((await app.exportShowFile(app.showId)).message).toMatch(
      'No space left',
    );
  });
});
