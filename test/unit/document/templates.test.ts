import {
  deleteTemplate,
  detachCue,
  insertTemplate,
  resizeCue,
  saveCueAsTemplate,
  setCuePayload,
  setCurvePoints,
  updateTemplate,
} from '@/document/edits';
import {reconcileTemplates} from '@/document/templates';

import {
  buildCue,
  buildCurve,
  buildPoint,
  buildTemplate,
  buildWorkspace,
  SEQUENCE_ID as sequenceId,
} from '../../support/builders';
import {
  applyEdits,
  buildRow,
  formatRows,
  getCue,
  getCues,
  listField,
  runEdit,
} from './helpers';

const templateId = 'template';
const link = {templateId, linkMode: 'linked'};
const payload = {address: '/new'};
const changeAddress = updateTemplate({templateId, fields: {payload}});
const listAddresses = workspace =>
  getCues(workspace).map(cue => cue.payload.address);

/** A@0 AF B@2 | C@10. A and C are linked. */
function buildLinkedCues() {
  return buildWorkspace({
    templates: [buildTemplate('osc', templateId, {durationMs: 2000})],
    cues: [
      buildRow('A', 0, 2, {...link, follow: 'auto-follow'}),
      buildRow('B', 2),
      buildRow('C', 10, 2, link),
    ],
  });
}

/** Applies `edits` while the show is closed, then loads it. */
function editWhileClosed(workspace, ...edits) {
  const shared = applyEdits({...workspace, openShow: null}, ...edits);
  return {...shared, openShow: reconcileTemplates(workspace.openShow, shared)};
}

describe.each([
  ['the open show', applyEdits],
  ['a closed show', editWhileClosed],
])('in %s', (_name, edit) => {
  test('a template edit reaches every linked cue', () => {
    expect(listAddresses(edit(buildLinkedCues(), changeAddress))).toEqual([
      '/new',
      '/cue',
      '/new',
    ]);
  });

  test('a new template duration shifts what auto-follows a linked cue', () => {
    const edited = edit(
      buildLinkedCues(),
      updateTemplate({templateId, fields: {durationMs: 5000}}),
    );
    expect(formatRows(edited)).toBe('A@0 AF B@5 | C@10');
  });

  test('a deleted template leaves snapshots of its last state', () => {
    const edited = edit(
      buildLinkedCues(),
      changeAddress,
      deleteTemplate({templateId}),
    );
    expect(getCue(edited, 'C')).toMatchObject({
      templateId: null,
      linkMode: 'snapshot',
      payload,
    });
  });

  test('renaming a template changes no cue', () => {
    const workspace = buildLinkedCues();
    const edited = edit(
      workspace,
      updateTemplate({templateId, fields: {name: 'Title'}}),
    );
    expect(edited.openShow).toBe(workspace.openShow);
  });
});

test('only an edit that changes a template raises its version', () => {
  const edited = applyEdits(buildLinkedCues(), changeAddress, changeAddress);
  expect(edited.templates[templateId].version).toBe(2);
});

test.each([
  ['linked', {templateId, payload}],
  ['snapshot', {templateId: null, payload: {address: '/cue'}}],
])(
  'after a template edit, a cue inserted as %s has %j',
  (linkMode, expected) => {
    const edited = applyEdits(
      buildWorkspace({templates: [buildTemplate('osc', templateId)]}),
      insertTemplate({
        sequenceId,
        templateId,
        linkMode,
        position: {startMs: 0},
      }),
      changeAddress,
    );
    expect(getCues(edited)).toMatchObject([{linkMode, ...expected}]);
  },
);

test('a detached cue no longer follows its template', () => {
  const edited = applyEdits(
    buildLinkedCues(),
    detachCue({sequenceId, cueId: 'A'}),
    changeAddress,
  );
  expect(listAddresses(edited)).toEqual(['/cue', '/cue', '/new']);
});

describe('editing a linked cue', () => {
  const target = {sequenceId, cueId: 'A'};

  test('needs a resolution', () => {
    expect(() =>
      applyEdits(buildLinkedCues(), setCuePayload({...target, payload})),
    ).toThrow('Edit the template, or detach the cue.');
  });

  test('needs no resolution if nothing changes', () => {
    const workspace = buildLinkedCues();
    expect(
      applyEdits(
        workspace,
        setCuePayload({...target, payload: {address: '/cue'}}),
      ),
    ).toBe(workspace);
  });

  test('with edit-template changes every linked cue', () => {
    const edited = applyEdits(
      buildLinkedCues(),
      setCuePayload({...target, payload, linkResolution: 'edit-template'}),
    );
    expect(listAddresses(edited)).toEqual(['/new', '/cue', '/new']);
  });

  test('with detach changes that cue alone', () => {
    const edited = applyEdits(
      buildLinkedCues(),
      setCuePayload({...target, payload, linkResolution: 'detach'}),
    );
    expect(listAddresses(edited)).toEqual(['/new', '/cue', '/cue']);
    expect(listField(edited, 'linkMode')).toEqual([
      'snapshot',
      'none',
      'linked',
    ]);
  });

  test('by its start edge resizes the other linked cues from their ends', () => {
    const edit = resizeCue({
      sequenceId,
      cueId: 'C',
      edge: 'start',
      timeMs: 9000,
      linkResolution: 'edit-template',
    });
    expect(formatRows(applyEdits(buildLinkedCues(), edit))).toBe(
      'A@0 AF B@3 | C@9',
    );
  });
});

describe('a fade as a template', () => {
  const fade = {targetCueId: 'bed', stop: true};

  test('fades all', () => {
    const cues = [buildCue('audio', 'fade', {payload: {fade}})];
    const edited = applyEdits(
      buildWorkspace({cues}),
      saveCueAsTemplate({sequenceId, cueId: 'fade', name: 'Fade'}),
    );
    expect(Object.values(edited.templates)[0].payload.fade).toEqual({
      targetCueId: null,
      stop: true,
    });
  });

  test('cannot be given one target', () => {
    const fields = {payload: {fade: {...fade, targetCueId: null}}};
    const workspace = buildWorkspace({
      templates: [buildTemplate('audio', templateId, fields)],
      cues: [buildCue('audio', 'fade', {...fields, ...link})],
    });
    const edit = setCuePayload({
      sequenceId,
      cueId: 'fade',
      payload: {fade},
      linkResolution: 'edit-template',
    });
    expect(() => applyEdits(workspace, edit)).toThrow(
      'Detach this cue to fade only one.',
    );
  });
});

describe('a curve as a template', () => {
  const listCurves = workspace =>
    listField(workspace, 'trackId').map(
      id => workspace.openShow.curvesByTrackId[id],
    );

  /** The original cue, then two cues linked to a template made from it. */
  function buildLinkedCurves() {
    const args = [0, 1].map(value => ({type: 'f', value}));
    const destination = {
      type: 'osc',
      targetId: null,
      address: '/xy',
      args,
      groupId: 'group',
    };
    const {workspace, createdIds} = runEdit(
      buildWorkspace({
        cues: [buildCue('curve', 'y', {payload: {destination}})],
        curves: [buildCurve('y', [buildPoint(0, 0.5)], 1)],
      }),
      saveCueAsTemplate({sequenceId, cueId: 'y', name: 'Tilt'}),
    );
    const insert = insertTemplate({
      sequenceId,
      templateId: createdIds[0],
      linkMode: 'linked',
      position: {startMs: 5000},
    });
    return applyEdits(workspace, insert, insert);
  }

  test('carries its points and its argument', () => {
    expect(listCurves(buildLinkedCurves())[2]).toMatchObject({
      argIndex: 1,
      points: [{v: 0.5}],
    });
  });

  test('is sent as a separate message by each use', () => {
    const groupIds = getCues(buildLinkedCurves()).map(
      cue => cue.payload.destination.groupId,
    );
    expect(new Set(groupIds).size).toBe(3);
  });

  test('passes edited points to every linked cue', () => {
    const workspace = buildLinkedCurves();
    const edit = setCurvePoints({
      trackId: getCues(workspace)[1].trackId,
      points: [buildPoint(0, 1)],
      label: 'Move points',
      linkResolution: 'edit-template',
    });
    expect(
      listCurves(applyEdits(workspace, edit)).map(curve => curve.points[0].v),
    ).toEqual([0.5, 1, 1]);
  });
});
