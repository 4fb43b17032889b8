import fc from 'fast-check';
import set from 'lodash/set';
import times from 'lodash/times';

import {MAX_CUES_PER_SEQUENCE, MAX_SHOW_FILE_BYTES} from '@/config/limits';
import {catchUserError} from '@/utils/errors';

import {assertValidWorkspace} from './invariants';
import {
  importFile,
  MINIMAL_FILE,
  modifyFile,
  VERSION_1_FILE,
} from './showFileHelpers';

const getRefusal = text => catchUserError(() => importFile(text)).message;
const setValue = (path, value) =>
  modifyFile(VERSION_1_FILE, file => set(file, path, value));

test('a refusal names the record and the field', () => {
  expect(getRefusal(setValue('cues[1].payload.universe', -1))).toBe(
    'Cue “Amber wash” (cues[1], id “wash”): payload.universe must be a whole number from 0 to 32767.',
  );
});

test.each([
  ['format', 'other', 'This is not a Limecue show file'],
  ['version', 2, 'version 2, from a newer Limecue'],
  ['version', '1', 'version must be the number 1'],
  ['show', undefined, 'show must be an object'],
  ['show.createdAt', 'soon', 'show.createdAt must be an ISO 8601 date'],
  [
    'show.sequenceIds[0]',
    'lost',
    'sequenceIds names “lost”, which is not in the file',
  ],
  ['cues', {}, 'cues must be a list'],
  ['cues[1]', null, 'Cue (cues[1]): it must be an object'],
  ['cues[1].id', 'bed', 'id is used twice'],
  ['cues[1].trackId', 'lost', 'trackId names “lost”, which is not in the file'],
  ['cues[1].number', 1.1, 'number must be text'],
  ['cues[1].startMs', -1, 'startMs must be from 0 to 24 hours'],
  [
    'cues[1].follow',
    'next',
    'follow must be one of: none, auto-continue, auto-follow',
  ],
  ['cues[1].payload', undefined, 'payload must be an object'],
  [
    'cues[1].durationMs',
    86_400_000,
    'Sequence “Opening” cannot be longer than 24 hours',
  ],
  [
    'cues[2].payload.args[0].type',
    'b',
    'payload.args.0.type must be an OSC type',
  ],
  [
    'cues[2].payload.targetId',
    'bulb-device',
    'payload names a device of the wrong kind',
  ],
  [
    'cues[2].templateId',
    'swell-template',
    'templateId names a template of another kind',
  ],
  [
    'cues[9].trackId',
    'pad-x-track',
    'trackId names a curve track that is in use already',
  ],
  ['tracks[0].sequenceId', 'lost', 'sequenceId names “lost”'],
  [
    'sequences[0].outputRateHz',
    0,
    'outputRateHz must be a number from 1 to 60',
  ],
  ['setlists[0].items[0].sequenceId', 'lost', 'items.sequenceId names “lost”'],
  ['curves[0].trackId', 'dmx-track', 'trackId must name a curve track'],
  ['curves[0].points[0].tMs', 5000, 'points runs backwards in time at point 2'],
  ['devices[0].host', 'localhost', 'host must be an IPv4 address'],
  ['remoteBindings[0].deviceId', 'osc-device', 'deviceId must name a remote'],
])('%s set to %j is refused', (path, value, message) => {
  expect(getRefusal(setValue(path, value))).toContain(message);
});

test.each([
  ['an empty file', () => '', 'This file is empty.'],
  [
    'a file that is cut short',
    () => MINIMAL_FILE.slice(0, -20),
    'This file is damaged',
  ],
  ['JSON that is not an object', () => 'null', 'not a Limecue show file'],
  [
    'a file over 64 MB in UTF-8',
    () => 'é'.repeat(MAX_SHOW_FILE_BYTES / 2 + 1),
    'cannot be larger than 64 MB',
  ],
  [
    'a sequence with too many cues',
    () =>
      setValue(
        'cues',
        Array(MAX_CUES_PER_SEQUENCE + 1).fill({trackId: 'dmx-track'}),
      ),
    'Sequence “Opening” cannot hold more than 20,000 cues.',
  ],
])('%s is refused', (_name, createText, message) => {
  expect(getRefusal(createText())).toContain(message);
});

describe('without being parsed', () => {
  afterEach(() => jest.restoreAllMocks());

  const addField = json => MINIMAL_FILE.replace('{', `{"extra":${json},`);
  const createObjectJson = fieldCount =>
    `{${times(fieldCount, index => `"field${index}":0`).join()}}`;

  test.each([
    [
      'JSON of another format',
      () => createObjectJson(3),
      'not a Limecue show file',
    ],
    [
      'a file too dense to hold in memory',
      () => addField(`[${'[],'.repeat(1_000_000)}[]]`),
      'more values than a show can have',
    ],
    [
      'a file with 200,000 different field names',
      () => addField(createObjectJson(200_000)),
      'more values than a show can have',
    ],
  ])('%s is refused', (_name, createText, message) => {
    const text = createText();
    const parse = jest.spyOn(JSON, 'parse');
    expect(getRefusal(text)).toContain(message);
    expect(parse).not.toHaveBeenCalled();
  });
});

function listPaths(value, path = []) {
  const children =
    typeof value === 'object' && value ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

test('a file with any one value damaged is refused or opens as a valid show', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...listPaths(JSON.parse(VERSION_1_FILE))),
      fc.constantFrom(
        undefined,
        null,
        true,
        -1,
        0,
        0.5,
        1e30,
        '',
        'bed',
        'curve',
        'finale',
        '__proto__',
        [],
        [null],
        {},
      ),
      (path, value) => {
        const result = catchUserError(() => importFile(setValue(path, value)));
        if (result.ok) {
          assertValidWorkspace(result.value);
        }
      },
    ),
    {numRuns: 1000},
  );
});
