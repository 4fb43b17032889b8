import {createShowFileName} from '@/storage/showFileName';

test.each([
  ['Première 🎭', 'Première 🎭.json'],
  ['../AC/DC: 100%?', '-AC-DC- 100--.json'],
  ['...', 'Show.json'],
  ['🎭'.repeat(100), `${'🎭'.repeat(60)}.json`],
])('the show "%s" is exported as "%s"', (showName, expectedFileName) => {
  expect(createShowFileName(showName)).toBe(expectedFileName);
});
