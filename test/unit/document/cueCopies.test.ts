import {
  copyCues,
  deleteTemplate,
  duplicateCues,
  pasteCues,
  repeatCues,
} from '@/document/edits';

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
  buildCalledCues,
  buildRow,
  buildSong,
  formatRows,
  getCue,
  getCues,
  listField,
  runEdit,
} from './helpers';

function createPaste(source, cueIds, position = {startMs: 100_000}) {
  const clipboard = copyCues(source.openShow, sequenceId, cueIds);
  return pasteCues({sequenceId, clipboard, position});
}

function buildBedAndFade() {
  const fade = {targetCueId: 'bed', stop: true};
  return buildWorkspace({
    cues: [
      buildCue('audio', 'bed'),
      buildCue('audio', 'fade', {payload: {fade}}),
    ],
  });
}

function buildCurveGroup() {
  const args = [0, 1].map(value => ({type: 'f', value}));
  const destination = {
    type: 'osc',
    targetId: null,
    address: '/xy',
    args,
    groupId: 'group',
  };
  return buildWorkspace({
    cues: ['x', 'y'].map(id => buildCue('curve', id, {payload: {destination}})),
    curves: [
      buildCurve('x', [buildPoint(0, 0.25)]),
      buildCurve('y', [buildPoint(0, 0.75)], 1),
    ],
  });
}

describe('pasteCues', () => {
  test('keeps the chain and its spacing in another show', () => {
    const edited = applyEdits(
      buildWorkspace(),
      createPaste(buildSong(), ['3', '5']),
    );
    expect(formatRows(edited)).toBe('3@100 AC 5@152');
  });

  test('makes the missing tracks once', () => {
    const paste = createPaste(buildSong(), ['3', '4', '5']);
    const {openShow} = applyEdits(buildWorkspace(), paste, paste);
    expect(Object.values(openShow.tracks).map(track => track.name)).toEqual([
      'dmx-track',
      'midi-track',
    ]);
  });

  test('rows pasted in the list stay together below the chosen row', () => {
    const workspace = buildCalledCues();
    const edited = applyEdits(
      workspace,
      createPaste(workspace, ['B', 'C'], {afterCueId: 'A'}),
    );
    expect(formatRows(edited)).toBe('A@10 | B@15 | C@17.5 | B@20 | C@30');
  });

  test('a fade copied with its target fades the copy', () => {
    const source = buildBedAndFade();
    const {workspace, createdIds} = runEdit(
      source,
      createPaste(source, ['bed', 'fade']),
    );
    expect(getCue(workspace, createdIds[1]).payload.fade.targetCueId).toBe(
      createdIds[0],
    );
  });

  test('a fade copied alone keeps its target', () => {
    const source = buildBedAndFade();
    const {workspace, createdIds} = runEdit(
      source,
      createPaste(source, ['fade']),
    );
    expect(getCue(workspace, createdIds[0]).payload.fade.targetCueId).toBe(
      'bed',
    );
  });

  test('a curve cue brings its curve', () => {
    const edited = applyEdits(
      buildWorkspace(),
      createPaste(buildCurveGroup(), ['y']),
    );
    expect(
      edited.openShow.curvesByTrackId[getCues(edited)[0].trackId],
    ).toMatchObject({argIndex: 1, points: [{v: 0.75}]});
  });

  test('the copies of one message’s curves form a group of their own', () => {
    const source = buildCurveGroup();
    const edited = applyEdits(source, createPaste(source, ['x', 'y']));
    const groupIds = getCues(edited).map(
      cue => cue.payload.destination.groupId,
    );
    expect(groupIds[2]).toBe(groupIds[3]);
    expect(groupIds[2]).not.toBe('group');
  });

  test('a linked cue whose template was deleted after the copy is a snapshot', () => {
    const source = buildWorkspace({
      cues: [
        buildCue('osc', 'A', {templateId: 'template', linkMode: 'linked'}),
      ],
      templates: [buildTemplate('osc', 'template')],
    });
    const edited = applyEdits(
      source,
      deleteTemplate({templateId: 'template'}),
      createPaste(source, ['A']),
    );
    expect(listField(edited, 'linkMode')).toEqual(['snapshot', 'snapshot']);
  });
});

describe('duplicateCues', () => {
  test('puts the copy directly below the original', () => {
    const edited = applyEdits(
      buildCalledCues(),
      duplicateCues({sequenceId, cueIds: ['A']}),
    );
    expect(formatRows(edited)).toBe('A@10 | A@15 | B@20 | C@30');
  });

  test('the copy of a member joins its chain', () => {
    const edited = applyEdits(
      buildSong(),
      duplicateCues({sequenceId, cueIds: ['3']}),
    );
    expect(formatRows(edited)).toBe(
      '1@0 AC 2@0 AC 3@8 AC 3@12 AC 4@16 AC 5@60',
    );
  });
});

describe('repeatCues', () => {
  test('repeats the whole selection at the interval', () => {
    const edit = repeatCues({
      sequenceId,
      cueIds: ['B', 'C'],
      intervalMs: 20_000,
      repeatCount: 2,
    });
    expect(formatRows(applyEdits(buildCalledCues(), edit))).toBe(
      'A@10 | B@20 | C@30 | B@40 | C@50 | B@60 | C@70',
    );
  });

  test('a fractional beat does not drift', () => {
    const edit = repeatCues({
      sequenceId,
      cueIds: ['A'],
      intervalMs: 60_000 / 127,
      repeatCount: 127,
    });
    const edited = applyEdits(buildWorkspace({cues: [buildRow('A', 0)]}), edit);
    expect(getCues(edited)[127].startMs).toBe(60_000);
  });

  test.each([
    [
      {intervalMs: 0, repeatCount: 1},
      'The interval must be from 1 millisecond',
    ],
    [
      {intervalMs: 500, repeatCount: 1.5},
      'The number of repeats must be a whole number',
    ],
    [
      {intervalMs: 500, repeatCount: 19_998},
      'cannot hold more than 20,000 cues',
    ],
    [
      {intervalMs: 3_600_000, repeatCount: 24},
      'cannot be longer than 24 hours',
    ],
  ])('refuses %j', (options, message) => {
    const edit = repeatCues({sequenceId, cueIds: ['A'], ...options});
    expect(() => applyEdits(buildCalledCues(), edit)).toThrow(message);
  });
});
