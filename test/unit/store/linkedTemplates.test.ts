import {deleteTemplate, insertTemplate, updateTemplate} from '@/document/edits';
import {buildTemplate} from '../../support/builders';
import {
  launchApp,
  relaunchApp,
  setSharedRecords,
  truncateNewestValue,
} from './documentHarness';

const TEMPLATE = buildTemplate('osc', 'template', {payload: {address: '/old'}});
const UPDATE_EDIT = updateTemplate({
  templateId: TEMPLATE.id,
  fields: {payload: {address: '/new'}},
});
const DELETE_EDIT = deleteTemplate({templateId: TEMPLATE.id});

function createShowWithTemplate(app, linkMode) {
  const showId = app.createShow('Test').value;
  const [sequenceId] = app.getState().workspace.openShow.show.sequenceIds;
  app.applyEdit(
    insertTemplate({
      sequenceId,
      templateId: TEMPLATE.id,
      linkMode,
      position: {startMs: 0},
    }),
  );
  return showId;
}

function launchWithTwoShows(linkMode = 'linked') {
  const app = launchApp();
  app.applyEdit(setSharedRecords({templates: {[TEMPLATE.id]: TEMPLATE}}));
  const closedShowId = createShowWithTemplate(app, linkMode);
  createShowWithTemplate(app, linkMode);
  return {...app, closedShowId};
}

function getCue(app) {
  return Object.values(
    app.getState().workspace.openShow.cuesBySequenceId,
  )[0][0];
}

test('a template edit reaches linked cues in open and closed shows', () => {
  const app = launchWithTwoShows();
  app.applyEdit(UPDATE_EDIT);
  expect(getCue(app).payload.address).toBe('/new');
  app.openShow(app.closedShowId);
  expect(getCue(relaunchApp(app)).payload.address).toBe('/new');
});

test('a template edit does not reach a snapshot', () => {
  const app = launchWithTwoShows('snapshot');
  app.applyEdit(UPDATE_EDIT);
  app.openShow(app.closedShowId);
  expect(getCue(app).payload.address).toBe('/old');
});

test('a template edit reaches the export of a closed show', () => {
  const app = launchWithTwoShows();
  app.applyEdit(UPDATE_EDIT);
  const {cues} = JSON.parse(app.exportShow(app.closedShowId).value.text);
  expect(cues[0].payload.address).toBe('/new');
});

test('a closed show takes the last version of a deleted template as a snapshot', () => {
  const app = launchWithTwoShows();
  app.applyEdit(UPDATE_EDIT);
  app.applyEdit(DELETE_EDIT);
  app.createShow('Unrelated');
  app.openShow(app.closedShowId);
  expect(getCue(app)).toMatchObject({
    linkMode: 'snapshot',
    templateId: null,
    payload: {address: '/new'},
  });
});

test('undoing a deletion keeps the link of a show that was renamed and exported meanwhile', () => {
  const app = launchWithTwoShows();
  app.applyEdit(DELETE_EDIT);
  app.renameShow(app.closedShowId, 'Renamed');
  app.exportShow(app.closedShowId);
  app.undo();
  app.openShow(app.closedShowId);
  expect(getCue(app).linkMode).toBe('linked');
});

test.each(['openShow', 'deleteShow'])(
  '%s on the last linked show prunes a deleted template',
  actionName => {
    const app = launchWithTwoShows();
    app.applyEdit(DELETE_EDIT);
    app[actionName](app.closedShowId);
    expect(relaunchApp(app).getState().workspace.deletedTemplates).toEqual({});
  },
);

test('a cue whose template was lost to damage becomes a snapshot', () => {
  const app = launchWithTwoShows();
  truncateNewestValue(app, 'shared');
  expect(getCue(relaunchApp(app)).linkMode).toBe('snapshot');
});
