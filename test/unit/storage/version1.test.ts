import times from 'lodash/times';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';
import storedValues from '../../fixtures/library-v1.json';
import {launchApp, listShowNames} from '../store/documentHarness';

// The fixture is what version 1 wrote. Migrate it in the app; never regenerate it.
function launchVersion1Library() {
  return launchApp({
    storage: createFakeKeyValueStores({
      'documents-a': storedValues,
      'documents-b': storedValues,
    }),
  });
}

function listCues(app) {
  return Object.values(
    app.getState().workspace.openShow.cuesBySequenceId,
  ).flat();
}

function openClosedShow(app) {
  app.openShow(app.getState().showSummaries[1].id);
}

test('a version 1 library opens without a notice', () => {
  const app = launchVersion1Library();
  expect(app.getState().recoveryNotice).toBeNull();
  expect(listShowNames(app)).toEqual(['Première 🎭', 'First light']);
});

test('its journal restores a cue of every kind', () => {
  expect(
    listCues(launchVersion1Library())
      .map(cue => cue.kind)
      .sort(),
  ).toEqual(['audio', 'ble', 'bulb', 'curve', 'dmx', 'midi', 'osc', 'video']);
});

test('its undo steps apply', () => {
  const app = launchVersion1Library();
  times(app.getState().undoCount, app.undo);
  expect(listCues(app)).toEqual([]);
});

test('its redo step applies', () => {
  const app = launchVersion1Library();
  app.redo();
  expect(listCues(app).at(-1).startMs).toBe(60_000);
});

test('its closed show keeps its lock', () => {
  const app = launchVersion1Library();
  openClosedShow(app);
  expect(app.getState().isLocked).toBe(true);
});

test('its closed show takes a pending template edit', () => {
  const app = launchVersion1Library();
  openClosedShow(app);
  const linkedCue = listCues(app).find(cue => cue.name === 'Next scene');
  expect(linkedCue.payload.address).toBe('/scene/next');
});

test('each of its shows exports as a valid show file', () => {
  const app = launchVersion1Library();
  const results = app
    .getState()
    .showSummaries.map(({id}) => app.importShow(app.exportShow(id).value.text));
  expect(results).toMatchObject([{ok: true}, {ok: true}]);
});
