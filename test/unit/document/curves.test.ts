import fc from 'fast-check';

import {
  deleteCurvePoints,
  getCurveValueRange,
  insertCurvePoint,
  moveCurvePoints,
  sampleCurve,
  setCurveHandle,
  setCurveInterpolation,
  smoothCurveRange,
} from '@/document/curves';

import {pointsArbitrary} from '../../support/arbitraries';
import {buildPoint} from '../../support/builders';

/** One point every 100 ms, from 100 ms. */
const buildPoints = values =>
  values.map((v, index) => buildPoint((index + 1) * 100, v));
const listTimes = points => points.map(point => point.tMs);
const listValues = points => points.map(point => point.v);

describe('sampleCurve', () => {
  test.each([
    [0, 2],
    [100, 2],
    [150, 3],
    [200, 4],
    [275, 1],
    [999, 0],
  ])('a linear curve at %d ms is %d', (tMs, expected) => {
    expect(sampleCurve(buildPoints([2, 4, 0]), tMs)).toBe(expected);
  });

  test('a step holds until the next point', () => {
    const points = setCurveInterpolation(buildPoints([2, 4]), [0], 'step');
    expect([199.9, 200].map(tMs => sampleCurve(points, tMs))).toEqual([2, 4]);
  });

  test('a Bézier matches the CSS ease function', () => {
    const points = [
      buildPoint(0, 0, {interp: 'bezier', outHandle: {dt: 250, dv: 0.1}}),
      buildPoint(1000, 1, {inHandle: {dt: -750, dv: 0}}),
    ];
    expect(sampleCurve(points, 500)).toBeCloseTo(0.802403, 5);
  });

  test('a Bézier with no handles is a straight line', () => {
    const points = [buildPoint(0, 0, {interp: 'bezier'}), buildPoint(1000, 1)];
    expect(sampleCurve(points, 1)).toBeCloseTo(0.001, 9);
  });

  test('an empty curve is 0', () => {
    expect(sampleCurve([], 5)).toBe(0);
  });
});

test('the value range spans the lowest and highest points', () => {
  expect(getCurveValueRange(buildPoints([1, -3, 7, 2]))).toEqual({
    min: -3,
    max: 7,
  });
});

describe('moveCurvePoints', () => {
  const points = buildPoints([0, 1, 2, 3]);

  test('moves the selection as a group', () => {
    const moved = moveCurvePoints(points, [1, 2], {dt: 30, dv: 10});
    expect([listTimes(moved), listValues(moved)]).toEqual([
      [100, 230, 330, 400],
      [0, 11, 12, 3],
    ]);
  });

  test('stops short of an unselected point', () => {
    expect(
      listTimes(moveCurvePoints(points, [1, 2], {dt: 500, dv: 0})),
    ).toEqual([100, 299, 399, 400]);
  });

  test('stops at time 0', () => {
    expect(
      listTimes(moveCurvePoints(points, [0, 1], {dt: -500, dv: 0})),
    ).toEqual([0, 100, 300, 400]);
  });
});

describe('handles', () => {
  const points = buildPoints([0, 1]);

  test('a handle past the next point is shortened along its slope', () => {
    expect(
      setCurveHandle(points, 0, 'out', {dt: 400, dv: 2})[0].outHandle,
    ).toEqual({dt: 100, dv: 0.5});
  });

  test('a handle on the wrong side of its point becomes vertical', () => {
    expect(
      setCurveHandle(points, 1, 'in', {dt: 40, dv: 2})[1].inHandle,
    ).toEqual({dt: 0, dv: 2});
  });

  test('a segment that becomes a Bézier eases in and out', () => {
    expect(
      sampleCurve(setCurveInterpolation(points, [0], 'bezier'), 125),
    ).toBeCloseTo(0.15625);
  });
});

describe('inserting and deleting', () => {
  const points = buildPoints([0, 1, 2]);

  test('a point is inserted in time order', () => {
    expect(listValues(insertCurvePoint(points, {tMs: 150, v: 9}))).toEqual([
      0, 9, 1, 2,
    ]);
  });

  test('a point inserted at the time of another replaces its value', () => {
    expect(listValues(insertCurvePoint(points, {tMs: 200, v: 9}))).toEqual([
      0, 9, 2,
    ]);
  });

  test('the selected points are deleted', () => {
    expect(listValues(deleteCurvePoints(points, [2, 0]))).toEqual([1]);
  });
});

test('smoothing averages inside the range and keeps its ends', () => {
  const points = buildPoints([9, 0, 0, 15, 0, 0, 9]);
  expect(
    listValues(smoothCurveRange(points, {firstIndex: 1, lastIndex: 5})),
  ).toEqual([9, 0, 5, 3, 5, 0, 9]);
});

test('no run of point edits makes time run backwards', () => {
  const operationArbitrary = fc.constantFrom(
    (points, index, dt) =>
      moveCurvePoints(points, [index, index + 2], {dt, dv: 1}),
    (points, index, dt) => setCurveHandle(points, index, 'in', {dt, dv: 1}),
    (points, index, dt) => setCurveHandle(points, index, 'out', {dt, dv: 1}),
    (points, index) => setCurveInterpolation(points, [index], 'bezier'),
    (points, index) => deleteCurvePoints(points, [index]),
    (points, index, tMs) => insertCurvePoint(points, {tMs, v: index}),
  );
  const stepsArbitrary = fc.array(
    fc.tuple(
      operationArbitrary,
      fc.nat(5),
      fc.integer({min: -5000, max: 5000}),
    ),
  );
  fc.assert(
    fc.property(pointsArbitrary, stepsArbitrary, (initial, steps) => {
      const edited = steps.reduce(
        (points, [operation, index, timeMs]) =>
          operation(points, index, timeMs),
        initial,
      );
      edited.slice(1).forEach((point, previousIndex) => {
        const previous = edited[previousIndex];
        const controlTimes = [
          previous.tMs + previous.outHandle.dt,
          point.tMs + point.inHandle.dt,
        ];
        expect(Math.min(...controlTimes)).toBeGreaterThanOrEqual(previous.tMs);
        expect(Math.max(...controlTimes)).toBeLessThanOrEqual(point.tMs);
      });
    }),
  );
});
