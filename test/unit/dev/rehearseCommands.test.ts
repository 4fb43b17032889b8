import {parseCommand} from '../../../dev/rehearse/commands';

const document = {
  show: {sequenceIds: ['opening', 'finale']},
  cuesBySequenceId: {
    opening: [
      {id: 'opening-1', number: '1'},
      {id: 'opening-lx', number: 'LX 2'},
    ],
    finale: [{id: 'finale-1', number: '1'}],
  },
  setlists: {evening: {items: [{id: 'first'}, {id: 'second'}]}},
};
const position = {sequenceId: 'finale', setlistId: 'evening'};

test('standby prefers the current sequence', () => {
  expect(parseCommand('standby 1', document, position).cueId).toBe('finale-1');
});

test('standby finds a number with a space in another sequence', () => {
  expect(parseCommand('standby  LX 2', document, position).cueId).toBe(
    'opening-lx',
  );
});

test.each([
  ['standby 9', 'no cue numbered “9”'],
  ['seek', 'whole milliseconds'],
  ['seek -1', 'whole milliseconds'],
  ['seek 99999999999', 'whole milliseconds'],
  ['item 0', 'no item “0”'],
  ['item 3', 'no item “3”'],
  ['go 3', 'not a command'],
])('refuses "%s"', (line, expectedMessage) => {
  expect(() => parseCommand(line, document, position)).toThrow(expectedMessage);
});

test('item is refused in a show without a setlist', () => {
  expect(() =>
    parseCommand('item 1', document, {...position, setlistId: null}),
  ).toThrow('no setlist');
});
