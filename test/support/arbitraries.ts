import fc from 'fast-check';

import {CUE_KINDS} from '@/config/cueKinds';
import {DEVICE_KINDS} from '@/config/deviceKinds';
import {lengthenToFade} from '@/document/blockContent';
import {normalizeCueList} from '@/document/chainOrder';

import {
  buildCue,
  buildCurve,
  buildDevice,
  buildPoint,
  buildSetlist,
  buildWorkspace,
  SEQUENCE_ID,
} from './builders';

/** Mostly on a coarse grid, so that ties and touching blocks are common. */
export function createTimeArbitrary(maxMs) {
  return fc.oneof(
    {weight: 3, arbitrary: fc.nat(maxMs / 500).map(step => step * 500)},
    {weight: 1, arbitrary: fc.nat(maxMs)},
  );
}

export const cueKindArbitrary = fc.constantFrom(...CUE_KINDS);
export const followArbitrary = fc.constantFrom(
  'none',
  'auto-continue',
  'auto-follow',
);

export const pointsArbitrary = fc
  .uniqueArray(fc.tuple(createTimeArbitrary(4000), fc.nat(100)), {
    selector: ([tMs]) => tMs,
    maxLength: 5,
  })
  .map(samples =>
    samples
      .map(([tMs, percent]) => buildPoint(tMs, percent / 100))
      .sort((a, b) => a.tMs - b.tMs),
  );

/** `fc.record`, restricted to objects with the usual prototype. */
export function createRecordArbitrary(shape) {
  return fc.record(shape, {noNullPrototype: true});
}

const dmxChannelArbitrary = fc.integer({min: 1, max: 4});

/** Partial payloads, few enough in range that cues contend for outputs. */
export const PAYLOAD_ARBITRARIES = {
  audio: createRecordArbitrary({
    fileUri: fc.constantFrom('bed.wav', 'effect.wav'),
    fadeOutMs: createTimeArbitrary(1000),
    loop: fc.boolean(),
    fade: fc.constantFrom(null, null, {targetCueId: null, stop: true}),
  }),
  dmx: createRecordArbitrary({
    universe: fc.nat(1),
    channels: fc
      .array(fc.tuple(dmxChannelArbitrary, fc.nat(255)), {
        minLength: 1,
        maxLength: 3,
      })
      .map(Object.fromEntries),
    fadeMs: createTimeArbitrary(3000),
    releaseAtEnd: fc.boolean(),
  }),
  osc: createRecordArbitrary({
    address: fc.constantFrom('/go', '/clip/start'),
    args: fc.array(
      fc.nat(9).map(value => ({type: 'i', value})),
      {maxLength: 2},
    ),
  }),
  midi: createRecordArbitrary({
    type: fc.constantFrom('note', 'cc', 'pc'),
    data1: fc.integer({min: 60, max: 62}),
  }),
  bulb: createRecordArbitrary({
    lightId: fc.constantFrom('1', '2'),
    on: fc.boolean(),
    transitionMs: createTimeArbitrary(2000),
  }),
  ble: createRecordArbitrary({
    serviceUuid: fc.constant('0000ffe0-0000-1000-8000-00805f9b34fb'),
    characteristicUuid: fc.constant('0000ffe1-0000-1000-8000-00805f9b34fb'),
    bytesHex: fc.constantFrom('00', '0A FF'),
  }),
  video: createRecordArbitrary({
    clip: fc.constant('intro.mp4'),
    action: fc.constantFrom('play', 'stop', 'seek'),
  }),
  curve: createRecordArbitrary({
    destination: dmxChannelArbitrary.map(channel => ({
      type: 'dmx',
      universe: 0,
      channel,
      minValue: 0,
      maxValue: 1,
    })),
  }),
};

function createRowArbitrary(kinds) {
  return fc.constantFrom(...kinds).chain(kind =>
    createRecordArbitrary({
      kind: fc.constant(kind),
      payload: PAYLOAD_ARBITRARIES[kind],
      points: pointsArbitrary,
      startMs: createTimeArbitrary(10_000),
      durationMs: createTimeArbitrary(4000),
      preWaitMs: createTimeArbitrary(1000),
      follow: followArbitrary,
    }),
  );
}

function buildRandomWorkspace(rowsBySequence) {
  const curves = [];
  let cueCount = 0;
  const sequences = rowsBySequence.map((rows, index) => {
    const cues = rows.map(({kind, points, ...fields}) => {
      const id = String(++cueCount);
      if (kind === 'curve') {
        curves.push(buildCurve(id, points));
      }
      return lengthenToFade(buildCue(kind, id, fields));
    });
    return {
      id: index === 0 ? SEQUENCE_ID : `${SEQUENCE_ID}-${index + 1}`,
      cues: normalizeCueList(cues),
    };
  });
  return buildWorkspace({
    sequences,
    curves,
    setlists: [
      buildSetlist(
        'setlist',
        sequences.map(({id}) => id),
      ),
    ],
    devices: DEVICE_KINDS.map(kind => buildDevice(kind)),
  });
}

/**
 * Valid workspaces with one device of each kind. The open show's first sequence
 * is `SEQUENCE_ID`, and its setlist, "setlist", holds every sequence.
 */
export function createWorkspaceArbitrary({
  kinds = CUE_KINDS,
  maxCueCount = 10,
  maxSequenceCount = 2,
} = {}) {
  const rowsArbitrary = fc.array(createRowArbitrary(kinds), {
    maxLength: maxCueCount,
    size: 'max',
  });
  return fc
    .array(rowsArbitrary, {minLength: 1, maxLength: maxSequenceCount})
    .map(buildRandomWorkspace);
}
