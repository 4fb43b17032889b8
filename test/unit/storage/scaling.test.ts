import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {buildCue} from '../../support/builders';
import {
  applyNameEdits,
  launchApp,
  launchWithShow,
  setCues,
} from '../store/documentHarness';

function launchWithLibrary(showCount, cueCount) {
  const app = launchApp();
  const cues = times(cueCount, index => buildCue('osc', `cue-${index}`));
  times(showCount, () => {
    app.createShow('Test');
    app.applyEdit(setCues(cues));
  });
  return app;
}

/** Counts each snapshot once, and ignores removals. */
function countSnapshots(accesses) {
  const snapshotAccesses = accesses.filter(
    ({key, value}) => key.startsWith('show:') && value !== undefined,
  );
  return new Set(snapshotAccesses.map(access => access.key)).size;
}

function countSnapshotWrites(app, action) {
  return countSnapshots(app.storage.recordAccesses(action).writes);
}

function countIdleSnapshotWrites(app) {
  return countSnapshotWrites(app, () => app.time.advanceBy(60_000));
}

function measureEditCharacterCount(app) {
  const {reads, writes} = app.storage.recordAccesses(() =>
    applyNameEdits(app, 1),
  );
  return sumBy([...reads, ...writes], 'value.length');
}

test('launch reads only the open show', () => {
  const {storage} = launchWithLibrary(50, 10);
  const {reads} = storage.recordAccesses(() => launchApp({storage}));
  expect(countSnapshots(reads)).toBe(1);
});

test('a launch with no damage writes nothing', () => {
  const {storage} = launchWithLibrary(2, 10);
  expect(storage.recordAccesses(() => launchApp({storage})).writes).toEqual([]);
});

test.each([
  [1, 1],
  [50, 10],
  [1, 5000],
])(
  'an edit in a library of %i shows of %i cues is a small write',
  (showCount, cueCount) => {
    expect(
      measureEditCharacterCount(launchWithLibrary(showCount, cueCount)),
    ).toBeLessThan(500);
  },
);

test('closing an unedited show does not serialise it', () => {
  const app = launchWithShow();
  expect(countSnapshotWrites(app, app.closeShow)).toBe(0);
});

test('compaction waits until playback ends', () => {
  const app = launchWithShow();
  app.isPlaybackActive.mockReturnValue(true);
  expect(countSnapshotWrites(app, () => applyNameEdits(app, 300))).toBe(0);
  expect(countIdleSnapshotWrites(app)).toBe(0);

  app.isPlaybackActive.mockReturnValue(false);
  expect(countIdleSnapshotWrites(app)).toBe(1);
});

test('a locked show is not compacted', () => {
  const app = launchWithShow();
  applyNameEdits(app, 300);
  app.setLocked(true);
  expect(countIdleSnapshotWrites(app)).toBe(0);
});

test('compaction removes the entries that the history no longer needs', () => {
  const app = launchWithShow();
  applyNameEdits(app, 500);
  app.time.advanceBy(60_000);
  const keys = Array.from(app.storage.getValues('documents-a').keys());
  expect(keys.filter(key => key.startsWith('entry:'))).toHaveLength(200);
});
