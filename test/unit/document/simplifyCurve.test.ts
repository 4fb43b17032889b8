import fc from 'fast-check';

import {sampleCurve, simplifyCurve} from '@/document/curves';

import {buildPoint} from '../../support/builders';

function buildRecording(pointCount, getValue) {
  return Array.from({length: pointCount}, (_, index) =>
    buildPoint((index * 1000) / 60, getValue(index)),
  );
}

function expectWithinTolerance(original, simplified, tolerancePercent) {
  const values = original.map(point => point.v);
  const errors = original.map(({tMs}) =>
    Math.abs(sampleCurve(simplified, tMs) - sampleCurve(original, tMs)),
  );
  const valueRange = Math.max(...values) - Math.min(...values);
  expect(Math.max(...errors)).toBeLessThanOrEqual(
    (valueRange * tolerancePercent) / 100,
  );
}

const buildWave = () =>
  buildRecording(
    1000,
    index => Math.sin(index / 40) + Math.sin(index / 13) / 3,
  );

test('acceptance check 10: 1,000 points at 2% simplify to fewer, within 2%', () => {
  const points = buildWave();
  const simplified = simplifyCurve(points, 2);
  expect(simplified.length).toBeLessThan(40);
  expectWithinTolerance(points, simplified, 2);
});

test.each([
  ['smooth', (index, _noise, period) => Math.sin(index / period)],
  ['noisy', (index, noise, period) => Math.sin(index / period) + noise / 5],
  ['pure noise', (_index, noise) => noise],
  ['stepped', (index, _noise, period) => Math.floor(index / period) % 3],
  ['flat', () => 0.1],
])(
  'the tolerance holds at every recorded time of a %s curve',
  (_name, getValue) => {
    const samplesArbitrary = fc.array(fc.tuple(fc.nat(60), fc.nat(1000)), {
      minLength: 1,
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(
        samplesArbitrary,
        fc.integer({min: 2, max: 60}),
        fc.constantFrom(1e-6, 1, -360, 2 ** 31),
        fc.constantFrom('linear', 'step'),
        fc.double({min: 0.5, max: 10, noNaN: true}),
        (samples, period, scale, interp, tolerancePercent) => {
          let tMs = 0;
          const points = samples.map(([gapMs, noise], index) => {
            tMs += gapMs;
            return buildPoint(
              tMs,
              scale * getValue(index, noise / 1000, period),
              {interp},
            );
          });
          expectWithinTolerance(
            points,
            simplifyCurve(points, tolerancePercent),
            tolerancePercent,
          );
        },
      ),
    );
  },
);

test.each([
  ['flat', () => 0.3],
  ['cubic', index => index ** 3],
])('a %s curve needs only its two ends', (_name, getValue) => {
  expect(simplifyCurve(buildRecording(500, getValue), 0.5)).toHaveLength(2);
});

test('a few drawn corners are not replaced by one curve through them', () => {
  const points = [0, 1, 0, 1].map((v, index) => buildPoint(index * 1000, v));
  expect(simplifyCurve(points, 2)).toBe(points);
});

test('points outside the range are kept', () => {
  const points = buildWave();
  const simplified = simplifyCurve(points, 2, {
    firstIndex: 100,
    lastIndex: 899,
  });
  expect(simplified.length).toBeLessThan(240);
  expect(simplified.slice(0, 100)).toEqual(points.slice(0, 100));
  expect(simplified.slice(-100)).toEqual(points.slice(-100));
});

test.each([0.4, 10.1, NaN])(
  'a tolerance of %d is refused',
  tolerancePercent => {
    expect(() => simplifyCurve(buildWave(), tolerancePercent)).toThrow(
      'The tolerance must be a number from 0.5 to 10.',
    );
  },
);
