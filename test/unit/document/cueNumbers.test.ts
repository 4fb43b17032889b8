import {findDuplicateNumbers, numberNewCues} from '@/document/cueNumbers';
import {renumberCues, updateCues} from '@/document/edits';

import {buildCue, SEQUENCE_ID as sequenceId} from '../../support/builders';
import {applyEdits, buildCalledCues, listField} from './helpers';

function buildNumberedCues(numbers) {
  return numbers.map((number, index) => buildCue('osc', `${index}`, {number}));
}

test.each([
  ['?', '1'],
  ['1 2 ?', '1 2 3'],
  ['20 ? 21', '20 20.5 21'],
  ['44 ? 44.5', '44 44.2 44.5'],
  ['1 ? 1.1', '1 1.05 1.1'],
  ['10 ? 20', '10 15 20'],
  ['? 1', '0.5 1'],
  ['1 ? ? ? 2', '1 1.2 1.4 1.6 2'],
  ['20 1.1 1.10 ?', '20 1.1 1.10 21'],
  ['1 ? 3 2', '1 1.5 3 2'],
  ['3 ? 1', '3 3.5 1'],
  ['A1 ?', 'A1 1'],
  ['1 ? 1 ? 2', '1 1.3 1 1.6 2'],
  ['1 ? 1.000001', '1 2 1.000001'],
])('the new cues in %s are numbered %s', (numbers, expected) => {
  const cues = buildNumberedCues(numbers.split(' '));
  const newCueIds = new Set(
    cues.filter(cue => cue.number === '?').map(cue => cue.id),
  );
  expect(
    numberNewCues(cues, newCueIds)
      .map(cue => cue.number)
      .join(' '),
  ).toBe(expected);
});

test('duplicates are numbers with equal text, other than blanks', () => {
  const cues = buildNumberedCues(['1.1', '1.10', '2', '2', '', '']);
  expect(findDuplicateNumbers(cues)).toEqual(new Set(['2']));
});

test('renumbering goes in list order, with no floating-point residue', () => {
  const edit = renumberCues({
    sequenceId,
    cueIds: ['C', 'B', 'A'],
    firstNumber: 0.1,
    step: 0.1,
  });
  expect(listField(applyEdits(buildCalledCues(), edit), 'number')).toEqual([
    '0.1',
    '0.2',
    '0.3',
  ]);
});

test('renumbering with a step of 0 is refused', () => {
  const edit = renumberCues({
    sequenceId,
    cueIds: ['A'],
    firstNumber: 1,
    step: 0,
  });
  expect(() => applyEdits(buildCalledCues(), edit)).toThrow(
    'The step must be a number from 0.001',
  );
});

test('a typed number stays text and moves no row', () => {
  const edit = updateCues({
    sequenceId,
    cueIds: ['B'],
    fields: {number: ' 1.10 '},
  });
  expect(listField(applyEdits(buildCalledCues(), edit), 'number')).toEqual([
    'A',
    '1.10',
    'C',
  ]);
});

test('updating one label keeps the others', () => {
  const edited = applyEdits(
    buildCalledCues(),
    updateCues({sequenceId, cueIds: ['A', 'C'], fields: {disarmed: true}}),
    updateCues({sequenceId, cueIds: ['A'], fields: {name: 'Fog'}}),
  );
  expect(listField(edited, 'disarmed')).toEqual([true, false, true]);
});
