import {resizeCue, setCueDuration, setCuePayload} from '@/document/edits';

import {
  buildCue,
  buildWorkspace,
  SEQUENCE_ID as sequenceId,
} from '../../support/builders';
import {
  applyEdits,
  buildAutoFollowRun,
  buildSong,
  formatRows,
  getCue,
} from './helpers';

const target = {sequenceId, cueId: 'A'};

function editCue(kind, fields, edit) {
  const cues = [buildCue(kind, 'A', fields)];
  return getCue(applyEdits(buildWorkspace({cues}), edit), 'A');
}

describe.each([
  ['dmx', 'fadeMs'],
  ['bulb', 'transitionMs'],
])('the fade of a %s block', (kind, fadeField) => {
  test.each([
    ['still fills a block that it filled', 2000, 2000, 5000, 5000],
    ['stays as it is inside a longer block', 1000, 2000, 5000, 1000],
    ['is cut to a shorter block', 1500, 2000, 1000, 1000],
    ['stays 0 when an instant cue is lengthened', 0, 0, 5000, 0],
  ])('%s', (_name, fadeMs, oldDurationMs, durationMs, expectedFadeMs) => {
    const fields = {durationMs: oldDurationMs, payload: {[fadeField]: fadeMs}};
    const cue = editCue(kind, fields, setCueDuration({...target, durationMs}));
    expect(cue).toMatchObject({
      durationMs,
      payload: {[fadeField]: expectedFadeMs},
    });
  });

  test('lengthens the block when a longer one is typed', () => {
    const edit = setCuePayload({...target, payload: {[fadeField]: 3000}});
    expect(editCue(kind, {durationMs: 1000}, edit).durationMs).toBe(3000);
  });
});

describe('resizeCue', () => {
  const sound = {
    startMs: 10_000,
    durationMs: 20_000,
    payload: {fileUri: 'bed.wav', inPointMs: 1000},
  };
  const resizeStart = timeMs => resizeCue({...target, edge: 'start', timeMs});

  test('resizing an auto-follow cue shifts the rest of its chain', () => {
    const edit = resizeCue({
      sequenceId,
      cueId: 'X',
      edge: 'end',
      timeMs: 50_000,
    });
    expect(formatRows(applyEdits(buildAutoFollowRun(), edit))).toBe(
      'X@0 AF Y@50 AF Z@80',
    );
  });

  test('the start edge of a sound trims its in-point, and the end stays', () => {
    expect(editCue('audio', sound, resizeStart(14_000))).toMatchObject({
      startMs: 14_000,
      durationMs: 16_000,
      payload: {inPointMs: 5000},
    });
  });

  test('the start edge of a sound stops at the start of its file', () => {
    expect(editCue('audio', sound, resizeStart(0))).toMatchObject({
      startMs: 9000,
      durationMs: 21_000,
      payload: {inPointMs: 0},
    });
  });

  test('the start edge of a head moves no other member', () => {
    const edit = resizeCue({
      sequenceId,
      cueId: '1',
      edge: 'start',
      timeMs: 2000,
    });
    expect(formatRows(applyEdits(buildSong(), edit))).toBe(
      '2@0 AC 1@2 AC 3@8 AC 4@16 AC 5@60',
    );
  });

  test.each([
    ['start', 9000, {startMs: 3000, durationMs: 0}],
    ['start', -500, {startMs: 0, durationMs: 3000}],
    ['end', 0, {startMs: 1000, durationMs: 0}],
  ])('the %s edge dragged to %d is clamped', (edge, timeMs, expected) => {
    const edit = resizeCue({...target, edge, timeMs});
    expect(
      editCue('osc', {startMs: 1000, durationMs: 2000}, edit),
    ).toMatchObject(expected);
  });
});

describe('setCuePayload', () => {
  test('sets a sound with its length and name in one step', () => {
    const edit = setCuePayload({
      ...target,
      payload: {fileUri: 'a.wav'},
      durationMs: 1234.6,
      name: ' Bed ',
    });
    expect(editCue('audio', {}, edit)).toMatchObject({
      name: 'Bed',
      durationMs: 1235,
      payload: {fileUri: 'a.wav'},
    });
  });

  test('never guesses an OSC type from its value', () => {
    const args = [
      {type: 'f', value: 1},
      {type: 's', value: '1'},
    ];
    expect(
      editCue('osc', {}, setCuePayload({...target, payload: {args}})).payload
        .args,
    ).toEqual(args);
  });

  test('accepts an OSC message of exactly 8 KB', () => {
    const payload = {
      address: '/s',
      args: [{type: 's', value: 'x'.repeat(8183)}],
    };
    expect(
      editCue('osc', {}, setCuePayload({...target, payload})).payload,
    ).toMatchObject(payload);
  });

  test.each([
    [
      'an address with no slash',
      'osc',
      {address: 'cue'},
      'The address must start with /',
    ],
    [
      'a zero byte in an address',
      'osc',
      {address: '/a\0'},
      'The address must not contain a zero byte.',
    ],
    [
      'a zero byte in a string',
      'osc',
      {args: [{type: 's', value: '\0'}]},
      'The argument must not contain a zero byte.',
    ],
    [
      'a fractional integer',
      'osc',
      {args: [{type: 'i', value: 1.5}]},
      'The argument must be a whole number',
    ],
    [
      'an integer beyond 32 bits',
      'osc',
      {args: [{type: 'i', value: 2 ** 31}]},
      'to 2147483647.',
    ],
    [
      'a float beyond 32 bits',
      'osc',
      {args: [{type: 'f', value: 1e39}]},
      'fits a 32-bit float.',
    ],
    [
      'a message over 8 KB in UTF-8',
      'osc',
      {args: [{type: 's', value: 'é'.repeat(4100)}]},
      'The cue must fit in an OSC message of 8 KB.',
    ],
    [
      'DMX channel 513',
      'dmx',
      {channels: {513: 0}},
      'Each channel must be a whole number from 1 to 512',
    ],
    [
      'DMX level 256',
      'dmx',
      {channels: {1: 256}},
      'its level must be a whole number from 0 to 255.',
    ],
    [
      'universe 32768',
      'dmx',
      {universe: 32_768},
      'The universe must be a whole number from 0 to 32767.',
    ],
    [
      'MIDI channel 0',
      'midi',
      {channel: 0},
      'The channel must be a whole number from 1 to 16.',
    ],
    [
      'brightness 255',
      'bulb',
      {bri: 255},
      'Brightness must be a whole number from 1 to 254.',
    ],
    [
      'bytes that are not hex',
      'ble',
      {bytesHex: '0G'},
      'The bytes must be pairs of hex digits',
    ],
    [
      'a gain that is not a number',
      'audio',
      {gainDb: NaN},
      'The level in dB must be a number from -96 to 12.',
    ],
  ])('refuses %s', (_name, kind, payload, message) => {
    expect(() =>
      editCue(kind, {}, setCuePayload({...target, payload})),
    ).toThrow(message);
  });
});
