import {MAX_POINTS_PER_CURVE} from '@/config/limits';
import {
  addRecordedCurves,
  setCuePayload,
  setCurvePoints,
} from '@/document/edits';

import {
  buildCue,
  buildPoint,
  buildWorkspace,
  SEQUENCE_ID as sequenceId,
} from '../../support/builders';
import {applyEdits, formatRows, getCue, getCues} from './helpers';

describe('addRecordedCurves', () => {
  const points = [buildPoint(0, 0), buildPoint(1500.2, 1)];
  const floatArgument = {type: 'f', value: 0};
  const twoAddresses = [
    {
      address: '/xy',
      args: [{type: 's', value: 'pad'}, floatArgument, floatArgument],
      curves: [
        {argIndex: 1, points},
        {argIndex: 2, points},
      ],
    },
    {address: '/fader', args: [floatArgument], curves: [{argIndex: 0, points}]},
  ];

  function recordTakes(takes = twoAddresses) {
    return applyEdits(
      buildWorkspace(),
      addRecordedCurves({sequenceId, startMs: 3000, targetId: null, takes}),
    );
  }

  const listDestinations = workspace =>
    getCues(workspace).map(cue => cue.payload.destination);

  test('adds a cue for each argument, all on one GO', () => {
    expect(formatRows(recordTakes())).toBe('/xy 2@3 AC /xy 3@3 AC /fader@3');
  });

  test('gives each argument its own track and curve', () => {
    const {curvesByTrackId} = recordTakes().openShow;
    expect(Object.values(curvesByTrackId).map(curve => curve.argIndex)).toEqual(
      [1, 2, 0],
    );
  });

  test('makes blocks that cover the points', () => {
    expect(getCues(recordTakes())[0].durationMs).toBe(1501);
  });

  test('groups the curves by address', () => {
    const [first, second, third] = listDestinations(recordTakes());
    expect(second.groupId).toBe(first.groupId);
    expect(third.groupId).not.toBe(first.groupId);
  });

  test('a new address on one curve reaches its whole group', () => {
    const workspace = recordTakes();
    const destination = {...listDestinations(workspace)[0], address: '/pan'};
    const edited = applyEdits(
      workspace,
      setCuePayload({
        sequenceId,
        cueId: getCues(workspace)[0].id,
        payload: {destination},
      }),
    );
    expect(listDestinations(edited).map(({address}) => address)).toEqual([
      '/pan',
      '/pan',
      '/fader',
    ]);
  });

  test('refuses an empty recording', () => {
    expect(() => recordTakes([])).toThrow('Nothing was recorded.');
  });
});

describe('editing a curve', () => {
  const trackId = 'A-track';
  const buildCurveCue = () =>
    buildWorkspace({cues: [buildCue('curve', 'A', {durationMs: 1000})]});
  const setPoints = points =>
    applyEdits(
      buildCurveCue(),
      setCurvePoints({trackId, points, label: 'Add point'}),
    );

  test.each([
    ['grows to cover a later point', 2500, 2500],
    ['does not shrink to an earlier point', 500, 1000],
  ])('the block %s', (_name, tMs, expectedMs) => {
    expect(getCue(setPoints([buildPoint(tMs, 0)]), 'A').durationMs).toBe(
      expectedMs,
    );
  });

  test.each([
    ['runs backwards in time at point 2', [buildPoint(5, 0), buildPoint(4, 0)]],
    ['has a missing or invalid value at point 1', [buildPoint(0, NaN)]],
    [
      'must be a list of at most 200,000 points',
      Array(MAX_POINTS_PER_CURVE + 1).fill(buildPoint(0, 0)),
    ],
  ])('a refusal says that the curve %s', (message, points) => {
    expect(() => setPoints(points)).toThrow(`The curve ${message}.`);
  });
});
