import fc from 'fast-check';
import times from 'lodash/times';
import {applyPatch, invertPatch} from '@/document/patch';
import {createPatch} from '@/document/patchDiff';
import {buildCue, buildPoint} from '../../support/builders';

const CUES = times(20_000, index => buildCue('osc', `cue-${index}`));
const POINTS = times(36_000, index => buildPoint(index * 16, index % 7));

const {value: jsonValue} = fc.letrec(tie => ({
  value: fc.oneof(
    {maxDepth: 3},
    fc.constantFrom(null, true, 0, 1, '', 'a'),
    fc.array(tie('value'), {maxLength: 6}),
    fc.array(fc.record({id: fc.nat(4), value: tie('value')}), {maxLength: 6}),
    fc.dictionary(
      fc.constantFrom('a', 'id', '__proto__', 'constructor'),
      tie('value'),
    ),
  ),
}));
const storedValue = jsonValue.map(cloneThroughJson);

function cloneThroughJson(value) {
  return JSON.parse(JSON.stringify(value));
}

function expectSmallReversiblePatch(before, after, maxCharacterCount) {
  const text = JSON.stringify(createPatch(before, after));
  expect(text.length).toBeLessThan(maxCharacterCount);
  const patched = applyPatch(before, JSON.parse(text));
  const reverted = applyPatch(after, invertPatch(JSON.parse(text)));
  // toEqual takes seconds on arrays of this size.
  expect(JSON.stringify(patched) === JSON.stringify(after)).toBe(true);
  expect(JSON.stringify(reverted) === JSON.stringify(before)).toBe(true);
}

test('a stored patch turns any value into any other', () => {
  fc.assert(
    fc.property(storedValue, storedValue, (before, after) => {
      const patch = cloneThroughJson(createPatch(before, after));
      expect(patch ? applyPatch(before, patch) : before).toEqual(after);
    }),
    {numRuns: 1000},
  );
});

test('an inverted patch restores the original value', () => {
  fc.assert(
    fc.property(storedValue, storedValue, (before, after) => {
      const patch = cloneThroughJson(createPatch(before, after));
      expect(patch ? applyPatch(after, invertPatch(patch)) : after).toEqual(
        before,
      );
    }),
    {numRuns: 1000},
  );
});

test('equal values have no patch', () => {
  fc.assert(
    fc.property(storedValue, value => {
      expect(createPatch(value, cloneThroughJson(value))).toBeNull();
    }),
  );
});

test('moving the first of 20,000 cues to the end is a small patch', () => {
  const moved = [...CUES.slice(1), {...CUES[0], startMs: 9000}];
  expectSmallReversiblePatch(CUES, moved, 150);
});

test('scattered cue edits make a patch that grows with their count', () => {
  const edited = CUES.map((cue, index) =>
    index % 2000 === 0 ? {...cue, name: 'Edited'} : cue,
  );
  expectSmallReversiblePatch(CUES, edited, 10 * 100);
});

test('changing one of 36,000 curve points is a small patch', () => {
  const edited = [...POINTS];
  edited[18_000] = {...POINTS[18_000], v: 99};
  expectSmallReversiblePatch(POINTS, edited, 400);
});

test('deleting the first and last curve points is a small patch', () => {
  expectSmallReversiblePatch(POINTS, POINTS.slice(1, -1), 400);
});

test('applying a patch keeps the identity of unchanged parts', () => {
  const before = {cues: CUES.slice(0, 2), tracks: {}};
  const after = {...before, cues: [{...CUES[0], name: 'Edited'}, CUES[1]]};

  const patched = applyPatch(
    before,
    cloneThroughJson(createPatch(before, after)),
  );

  expect(patched.tracks).toBe(before.tracks);
  expect(patched.cues[1]).toBe(CUES[1]);
  expect(patched.cues[0].payload).toBe(CUES[0].payload);
});

test('reverting a removal restores key order', () => {
  const patch = createPatch({a: 1, b: 2, c: 3}, {a: 1, c: 3});
  const reverted = applyPatch({a: 1, c: 3}, invertPatch(patch));
  expect(Object.keys(reverted)).toEqual(['a', 'b', 'c']);
});

test('a field set to undefined is removed, as in JSON', () => {
  const patch = cloneThroughJson(createPatch({a: 1}, {a: undefined}));
  expect(applyPatch({a: 1}, patch)).toStrictEqual({});
});

test('a "__proto__" key is inserted as an own property', () => {
  const after = JSON.parse('{"__proto__": {"isPolluted": true}}');

  const patched = applyPatch({}, createPatch({}, after));

  expect(Object.keys(patched)).toEqual(['__proto__']);
  expect(patched.isPolluted).toBeUndefined();
});
