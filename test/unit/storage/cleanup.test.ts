import {flushPromises} from '../../fakes/fakeTime';
import {buildCue, buildDevice, buildTemplate} from '../../support/builders';
import {
  applyNameEdits,
  launchApp,
  launchWithShow,
  relaunchApp,
  setCues,
  setSharedRecords,
  truncateNewestValue,
} from '../store/documentHarness';

describe('secrets', () => {
  function launchWithRemovedBridge() {
    const app = launchWithShow();
    const bridge = buildDevice('bulb', {credential: 'bridge-key'});
    app.applyEdit(setSharedRecords({devices: {[bridge.id]: bridge}}));
    app.applyEdit(setSharedRecords({devices: {}}));
    return app;
  }

  test('a secret is kept while undo can restore its device', () => {
    const app = launchWithRemovedBridge();
    applyNameEdits(app, 199);
    app.closeShow();
    expect(app.deleteSecret).not.toHaveBeenCalled();
  });

  test('a secret is deleted once its last step leaves the history', () => {
    const app = relaunchApp(launchWithRemovedBridge());
    applyNameEdits(app, 202);
    expect(app.deleteSecret.mock.calls).toEqual([['bridge-key']]);
  });

  test('the secret of a restored device outlives the history', () => {
    const app = launchWithRemovedBridge();
    app.undo();
    app.createShow('Other');
    expect(app.deleteSecret).not.toHaveBeenCalled();
  });

  test('a secret is kept until the change that frees it is stored', () => {
    const app = launchWithRemovedBridge();
    app.storage.setDiskFull(true);
    app.createShow('Other');
    expect(app.deleteSecret).not.toHaveBeenCalled();
  });

  test('a failed deletion is retried at the next launch', async () => {
    const app = launchWithRemovedBridge();
    app.deleteSecret.mockRejectedValue(new Error('keychain is locked'));
    app.createShow('Other');
    await flushPromises();
    app.closeShow();
    expect(relaunchApp(app).deleteSecret).toHaveBeenCalledWith('bridge-key');
  });

  test('a completed deletion is not repeated', async () => {
    const app = launchWithRemovedBridge();
    app.createShow('Other');
    await flushPromises();
    app.closeShow();
    expect(relaunchApp(app).deleteSecret).not.toHaveBeenCalled();
  });
});

describe('sound files', () => {
  const payload = {fileUri: 'used.mp3'};
  const SOUND_URIS = ['used.mp3', 'other.mp3'];
  const ADD_CUE_EDIT = setCues([buildCue('audio', 'cue', {payload})]);

  test.each([
    ['the open show', () => {}],
    ['a closed show', app => app.createShow('Other')],
    ['an undo step', app => app.applyEdit(setCues([]))],
    ['a redo step', app => app.undo()],
    ['damaged data', app => truncateNewestValue(app, 'entry')],
  ])('a sound in %s is used', (_, runAction) => {
    const app = launchWithShow();
    app.applyEdit(ADD_CUE_EDIT);
    runAction(app);
    expect(relaunchApp(app).filterUsedSoundUris(SOUND_URIS)).toEqual([
      'used.mp3',
    ]);
  });

  test('a sound in a template is used', () => {
    const app = launchApp();
    app.applyEdit(
      setSharedRecords({
        templates: {bed: buildTemplate('audio', 'bed', {payload})},
      }),
    );
    app.createShow('Test');
    expect(app.filterUsedSoundUris(SOUND_URIS)).toEqual(['used.mp3']);
  });

  test('the sound of a deleted show is unused', () => {
    const app = launchWithShow();
    app.applyEdit(ADD_CUE_EDIT);
    app.createShow('Other');
    app.deleteShow(app.showId);
    expect(app.filterUsedSoundUris(SOUND_URIS)).toEqual([]);
  });

  test('every sound counts as used while the library is empty', () => {
    expect(launchApp().filterUsedSoundUris(SOUND_URIS)).toEqual(SOUND_URIS);
  });

  test('every sound counts as used while a save is failing', () => {
    const app = launchWithShow();
    app.storage.setDiskFull(true);
    applyNameEdits(app, 1);
    expect(app.filterUsedSoundUris(SOUND_URIS)).toEqual(SOUND_URIS);
  });
});
