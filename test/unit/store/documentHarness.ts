import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import uniqueId from 'lodash/uniqueId';
import {createDocumentStore} from '@/store/documentStore';
import {createScheduler} from '@/utils/scheduler';
import {createFakeFiles} from '../../fakes/fakeFiles';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';
import {createFakeTime} from '../../fakes/fakeTime';
import {buildShow} from '../../support/builders';

export const COPY_NAMES = ['documents-a', 'documents-b'];

/** Returns the store's actions, and the fakes behind it. */
export function launchApp({
  storage = createFakeKeyValueStores(),
  createId = () => uniqueId('id-'),
} = {}) {
  const time = createFakeTime();
  const files = createFakeFiles();
  const deleteSecret = jest.fn(async () => {});
  const isPlaybackActive = jest.fn(() => false);
  const {getState, subscribe} = createDocumentStore({
    rig: {
      clock: time.clock,
      files,
      openKeyValueStore: storage.openKeyValueStore,
      secrets: {deleteSecret},
    },
    scheduler: createScheduler(time.clock, time.alarm),
    createId,
    isPlaybackActive,
  });
  const actions = pickBy(getState(), value => typeof value === 'function');
  return {
    ...actions,
    getState,
    subscribe,
    storage,
    time,
    files,
    deleteSecret,
    isPlaybackActive,
  };
}

/** Launches from a copy of what `app` has stored, as after a process kill. */
export function relaunchApp(app) {
  return launchApp({
    storage: createFakeKeyValueStores(app.storage.exportContents()),
  });
}

export function launchWithShow() {
  const app = launchApp();
  return {...app, showId: app.createShow('Test').value};
}

/** The part of the state that must survive a restart. */
export function getStoredState(app) {
  return pick(app.getState(), [
    'workspace',
    'showSummaries',
    'undoCount',
    'redoCount',
    'isLocked',
  ]);
}

export function getOpenShowName(app) {
  return app.getState().workspace.openShow?.show.name ?? null;
}

export function listShowNames(app) {
  return app.getState().showSummaries.map(summary => summary.name);
}

export function setShowName(name) {
  return {
    label: `Name ${name}`,
    apply({openShow, ...sharedRecords}) {
      const show = {...openShow.show, name};
      return {workspace: {...sharedRecords, openShow: {...openShow, show}}};
    },
  };
}

export function setCues(cues) {
  return {
    label: 'Set cues',
    apply(workspace) {
      const {id, name} = workspace.openShow.show;
      return {workspace: {...workspace, openShow: buildShow({id, name, cues})}};
    },
  };
}

export function setSharedRecords(records) {
  return {
    label: 'Set shared records',
    apply: workspace => ({workspace: {...workspace, ...records}}),
  };
}

export function applyNameEdits(app, editCount) {
  for (let count = 1; count <= editCount; count++) {
    app.applyEdit(setShowName(`Edit ${count}`));
  }
}

/** Truncates the newest `kind` value in each of `copyNames`, and returns what is left. */
export function truncateNewestValue(app, kind, copyNames = COPY_NAMES) {
  const storedValues = app.storage.getValues(copyNames[0]);
  const key = Array.from(storedValues.keys()).findLast(name =>
    name.startsWith(`${kind}:`),
  );
  const truncatedValue = storedValues.get(key).slice(0, -5);
  copyNames.forEach(name =>
    app.storage.getValues(name).set(key, truncatedValue),
  );
  return truncatedValue;
}
