import fc from 'fast-check';

import {DEVICE_KINDS} from '@/config/deviceKinds';
import * as edits from '@/document/edits';

import {
  createRecordArbitrary,
  createTimeArbitrary,
  cueKindArbitrary,
  followArbitrary,
  PAYLOAD_ARBITRARIES,
  pointsArbitrary,
} from './arbitraries';
import {buildDevice} from './builders';

const choicesArbitrary = createRecordArbitrary({
  recordIndex: fc.nat(50),
  rowIndexes: fc.array(fc.nat(50), {minLength: 1, maxLength: 4}),
  anchorIndex: fc.option(fc.nat(50)),
  isOnTimeline: fc.boolean(),
  isEnabled: fc.boolean(),
  timeMs: createTimeArbitrary(10_000),
  kind: cueKindArbitrary,
  deviceKind: fc.constantFrom(...DEVICE_KINDS),
  follow: followArbitrary,
  edge: fc.constantFrom('start', 'end'),
  linkMode: fc.constantFrom('linked', 'linked', 'snapshot'),
  linkResolution: fc.constantFrom('edit-template', 'detach'),
  name: fc.constantFrom('Opening', 'Première', 'Encore 🎭'),
  payloads: createRecordArbitrary(PAYLOAD_ARBITRARIES),
  points: pointsArbitrary,
});

/** An empty list gives a record that does not exist, which edits must handle. */
function pickRecord(records, index) {
  const list = Object.values(records);
  return list[index % list.length] ?? {id: 'missing', items: []};
}

/** Turns random choices into options that name records of `workspace`. */
function resolveOptions(workspace, choices) {
  const {recordIndex, rowIndexes, anchorIndex, timeMs, payloads} = choices;
  const show = workspace.openShow;
  const sequenceId = pickRecord(show.sequences, recordIndex).id;
  const cues = show.cuesBySequenceId[sequenceId];
  const cue = pickRecord(cues, rowIndexes[0]);
  const template = pickRecord(workspace.templates, recordIndex);
  const setlist = pickRecord(show.setlists, recordIndex);
  const tracks = show.sequences[sequenceId].trackIds.map(id => show.tracks[id]);
  const afterCueId =
    anchorIndex === null ? null : pickRecord(cues, anchorIndex).id;
  return {
    ...choices,
    sequenceId,
    cueId: cue.id,
    cueIds: [...new Set(rowIndexes.map(index => pickRecord(cues, index).id))],
    afterCueId,
    position: choices.isOnTimeline ? {startMs: timeMs} : {afterCueId},
    trackId: tracks[rowIndexes[0] % tracks.length]?.id,
    templateId: template.id,
    setlistId: setlist.id,
    itemId: pickRecord(setlist.items, rowIndexes[0]).id,
    deviceId: pickRecord(workspace.devices, recordIndex).id,
    bindingId: pickRecord(workspace.remoteBindings, recordIndex).id,
    toIndex: recordIndex % 4,
    cuePayload: payloads[cue.kind],
    templatePayload: payloads[template.kind],
  };
}

const CUE_EDIT_FACTORIES = [
  edits.setCueFollow,
  edits.linkCues,
  edits.unlinkCues,
  edits.reorderCues,
  edits.deleteCues,
  edits.duplicateCues,
  edits.resizeCue,
  edits.saveCueAsTemplate,
  edits.insertTemplate,
  options =>
    edits.addCue({
      ...options,
      fields: {payload: options.payloads[options.kind]},
    }),
  options => edits.moveCues({...options, deltaMs: options.timeMs - 5000}),
  options => edits.setCueStart({...options, startMs: options.timeMs}),
  options => edits.setCuePreWait({...options, preWaitMs: options.timeMs}),
  options => edits.setCueDuration({...options, durationMs: options.timeMs}),
  options => edits.setCuePayload({...options, payload: options.cuePayload}),
  options =>
    edits.repeatCues({
      ...options,
      intervalMs: options.timeMs / 3,
      repeatCount: 2,
    }),
  (options, show) =>
    edits.pasteCues({
      ...options,
      clipboard: edits.copyCues(
        show,
        show.show.sequenceIds[0],
        options.rowIndexes.map(
          index =>
            pickRecord(show.cuesBySequenceId[show.show.sequenceIds[0]], index)
              .id,
        ),
      ),
    }),
];

const OTHER_EDIT_FACTORIES = [
  edits.addTrack,
  edits.moveTrack,
  edits.deleteTrack,
  edits.addSequence,
  edits.duplicateSequence,
  edits.deleteSequence,
  edits.addSetlist,
  edits.renameSetlist,
  edits.deleteSetlist,
  edits.addSetlistItem,
  edits.removeSetlistItem,
  edits.moveSetlistItem,
  edits.deleteTemplate,
  edits.detachCue,
  edits.deleteDevice,
  edits.deleteRemoteBinding,
  options =>
    edits.updateCues({...options, fields: {disarmed: options.isEnabled}}),
  options => edits.renumberCues({...options, firstNumber: 10, step: 0.5}),
  options =>
    edits.updateTrack({...options, fields: {muted: options.isEnabled}}),
  options => edits.updateSequence({...options, fields: {name: options.name}}),
  options => edits.updateDevice({...options, fields: {name: options.name}}),
  options => edits.addDevice({device: buildDevice(options.deviceKind)}),
  options =>
    edits.updateTemplate({
      ...options,
      fields: {payload: options.templatePayload, durationMs: options.timeMs},
    }),
  options =>
    edits.setRemoteBinding({
      deviceId: 'remote-device',
      button: null,
      gesture: 'click',
      action: options.isEnabled ? 'go' : 'stop',
    }),
  (options, show) =>
    edits.setCurvePoints({
      ...options,
      trackId: pickRecord(show.curvesByTrackId, options.recordIndex).trackId,
      label: 'Edit curve',
    }),
  ({sequenceId, timeMs, points}) =>
    edits.addRecordedCurves({
      sequenceId,
      startMs: timeMs,
      targetId: 'osc-device',
      takes: [
        {
          address: '/xy',
          args: [0, 1].map(value => ({type: 'f', value})),
          curves: [0, 1].map(argIndex => ({argIndex, points})),
        },
      ],
    }),
];

/**
 * Generates `{createEdit(workspace): Edit}` for a workspace with an open show.
 * Some of the edits are refused with a `UserError`, and some change nothing.
 */
export const editPlanArbitrary = fc
  .tuple(
    fc.oneof(
      {weight: 2, arbitrary: fc.constantFrom(...CUE_EDIT_FACTORIES)},
      {weight: 1, arbitrary: fc.constantFrom(...OTHER_EDIT_FACTORIES)},
    ),
    choicesArbitrary,
  )
  .map(([factory, choices]) => ({
    createEdit: workspace =>
      factory(resolveOptions(workspace, choices), workspace.openShow),
    [fc.toStringMethod]: () =>
      `${factory.name || factory} ${JSON.stringify(choices)}`,
  }));
