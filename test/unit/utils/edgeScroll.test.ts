import {getEdgeScrollStep} from '@/utils/edgeScroll';

test.each([
  ['the middle', 100, 200, 0],
  ['the end', 100, 400, 16],
  ['halfway into the start zone', 200, 24, -8],
  ['the edge zone in which it began', 380, 385, 0],
])('a drag held at %s', (_name, startPosition, position, expectedStep) => {
  expect(getEdgeScrollStep(startPosition, position, 400)).toBe(expectedStep);
});
