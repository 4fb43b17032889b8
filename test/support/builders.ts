import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';

import {getFollowPointMs} from '@/document/chainTiming';
import {
  createDefaultCue,
  createDefaultDevice,
  createDefaultPayload,
  createDefaultSequence,
} from '@/document/defaults';
import {getLastEndMs} from '@/document/showUpdates';

const SHOW_ID = 'show';
export const SEQUENCE_ID = 'sequence';
const TIMESTAMP = '2027-01-07T12:00:00.000Z';

/** Its ids are `${idPrefix}-1`, `${idPrefix}-2` and so on. */
export function buildContext(idPrefix = 'id') {
  let idCount = 0;
  return {createId: () => `${idPrefix}-${++idCount}`, timestamp: TIMESTAMP};
}

/** The id defaults to `${kind}-device`, and a network device is on loopback. */
export function buildDevice(kind, fields = {}) {
  const device = createDefaultDevice(kind, `${kind}-device`);
  return {...device, host: device.port ? '127.0.0.1' : null, ...fields};
}

const DEFAULT_TARGETS = ['osc', 'midi', 'bulb', 'ble', 'video'].map(kind =>
  buildDevice(kind),
);

function buildPayload(kind, fields) {
  return {...createDefaultPayload(kind, DEFAULT_TARGETS), ...fields};
}

/**
 * An instant cue at 0 on track `${kind}-track`, sent to `${kind}-device`, whose
 * number and name equal `id`. `fields.payload` may be partial.
 */
export function buildCue(kind, id, {payload, ...fields} = {}) {
  return {
    ...createDefaultCue({kind, payload: buildPayload(kind, payload)}, id),
    trackId: kind === 'curve' ? `${id}-track` : `${kind}-track`,
    number: id,
    name: id,
    durationMs: 0,
    ...fields,
  };
}

/**
 * Joins `cues`, given in start order, into one chain. Follows default to
 * auto-continue, and pre-waits are computed from the starts.
 */
export function buildChain(cues) {
  const linked = cues.map((cue, index) =>
    index < cues.length - 1 && cue.follow === 'none'
      ? {...cue, follow: 'auto-continue'}
      : cue,
  );
  return linked.map((cue, index) =>
    index === 0
      ? cue
      : {...cue, preWaitMs: cue.startMs - getFollowPointMs(linked[index - 1])},
  );
}

export function buildPoint(tMs, v, fields = {}) {
  return {
    tMs,
    v,
    inHandle: {dt: 0, dv: 0},
    outHandle: {dt: 0, dv: 0},
    interp: 'linear',
    ...fields,
  };
}

/** The curve of the cue that `buildCue('curve', cueId)` makes. */
export function buildCurve(cueId, points, argIndex = 0) {
  return {id: `${cueId}-curve`, trackId: `${cueId}-track`, argIndex, points};
}

export function buildTemplate(kind, id, {payload, ...fields} = {}) {
  return {
    id,
    name: id,
    kind,
    payload: buildPayload(kind, payload),
    durationMs: 0,
    version: 1,
    updatedAt: TIMESTAMP,
    points: kind === 'curve' ? [] : null,
    ...fields,
  };
}

/** Its items have the ids `${id}-item-0`, `${id}-item-1` and so on. */
export function buildSetlist(id, sequenceIds) {
  const items = sequenceIds.map((sequenceId, order) => ({
    id: `${id}-item-${order}`,
    sequenceId,
    order,
  }));
  return {id, showId: SHOW_ID, name: id, items};
}

/** Sequences cannot share a track, so later ones prefix the default track ids. */
function scopeTrackIds({cues = [], ...sequence}, sequenceIndex) {
  const scopedCues = cues.map(cue =>
    sequenceIndex > 0 && cue.trackId === `${cue.kind}-track`
      ? {...cue, trackId: `${sequence.id}-${cue.trackId}`}
      : cue,
  );
  return {...sequence, cues: scopedCues};
}

function buildTracks(sequence, fieldsByTrackId) {
  return uniqBy(sequence.cues, 'trackId').map(({trackId, kind}, order) => ({
    id: trackId,
    sequenceId: sequence.id,
    kind,
    name: trackId,
    order,
    muted: false,
    skipRestore: false,
    ...fieldsByTrackId[trackId],
  }));
}

/**
 * Pass `cues` in list order for one sequence, `SEQUENCE_ID`, or `sequences` as
 * `[{id, cues, ...fields}]`. Tracks are made from the cues, and `tracks`
 * overrides their fields by id.
 */
export function buildShow({
  id = SHOW_ID,
  name = 'Test show',
  cues = [],
  sequences = [{id: SEQUENCE_ID, cues}],
  tracks = {},
  curves = [],
  setlists = [],
} = {}) {
  const scoped = sequences.map(scopeTrackIds);
  const trackRecords = scoped.flatMap(sequence =>
    buildTracks(sequence, tracks),
  );
  const sequenceRecords = scoped.map(({cues: rows, ...fields}) => ({
    ...createDefaultSequence({id: fields.id, showId: id, name: fields.id}),
    durationMs: getLastEndMs(rows),
    trackIds: uniqBy(rows, 'trackId').map(cue => cue.trackId),
    ...fields,
  }));
  const emptyCurves = scoped
    .flatMap(sequence => sequence.cues)
    .filter(cue => cue.kind === 'curve')
    .map(cue => ({...buildCurve(cue.id, []), trackId: cue.trackId}));
  return {
    show: {
      id,
      name,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      sequenceIds: scoped.map(sequence => sequence.id),
      setlistIds: setlists.map(setlist => setlist.id),
    },
    sequences: keyBy(sequenceRecords, 'id'),
    tracks: keyBy(trackRecords, 'id'),
    cuesBySequenceId: Object.fromEntries(
      scoped.map(sequence => [sequence.id, sequence.cues]),
    ),
    setlists: keyBy(
      setlists.map(setlist => ({...setlist, showId: id})),
      'id',
    ),
    curvesByTrackId: keyBy([...emptyCurves, ...curves], 'trackId'),
  };
}

/** Shared records are given as arrays. Other options go to `buildShow`. */
export function buildWorkspace({
  templates = [],
  deletedTemplates = [],
  devices = [],
  remoteBindings = [],
  openShow,
  ...showOptions
} = {}) {
  return {
    openShow: openShow === undefined ? buildShow(showOptions) : openShow,
    templates: keyBy(templates, 'id'),
    deletedTemplates: keyBy(deletedTemplates, 'id'),
    devices: keyBy(devices, 'id'),
    remoteBindings: keyBy(remoteBindings, 'id'),
  };
}
