import assert from 'node:assert/strict';

import isEqual from 'lodash/isEqual';

import {reconcileTemplates} from '@/document/templates';
import {
  cueSchema,
  curveSchema,
  deviceSchema,
  PAYLOAD_SCHEMAS,
  sequenceSchema,
  templateSchema,
  trackSchema,
} from '@/document/validation';

function assertSameIds(actualIds, expectedIds) {
  assert.ok(isEqual([...actualIds].sort(), [...expectedIds].sort()));
}

/** Restates the chain rules without the code under test. */
function assertChainRules(cues) {
  let previousGoPointMs = 0;
  cues.forEach((cue, rowIndex) => {
    const previous = cues[rowIndex - 1];
    if (!previous || previous.follow === 'none') {
      const goPointMs = cue.startMs - cue.preWaitMs;
      assert.ok(goPointMs >= previousGoPointMs, `GO point of row ${rowIndex}`);
      previousGoPointMs = goPointMs;
    } else {
      const waitMs =
        previous.follow === 'auto-follow' ? previous.durationMs : 0;
      assert.equal(cue.startMs, previous.startMs + waitMs + cue.preWaitMs);
    }
  });
}

function assertValidBlock({kind, payload, durationMs}) {
  PAYLOAD_SCHEMAS[kind].parse(payload);
  assert.ok((payload.fadeMs ?? payload.transitionMs ?? 0) <= durationMs);
}

function assertValidSequence(show, sequence) {
  const cues = show.cuesBySequenceId[sequence.id];
  sequenceSchema.parse(sequence);
  assertChainRules(cues);
  assert.equal(
    sequence.durationMs,
    Math.max(0, ...cues.map(cue => cue.startMs + cue.durationMs)),
  );
  sequence.trackIds.forEach((trackId, order) => {
    const track = trackSchema.parse(show.tracks[trackId]);
    assert.equal(track.order, order);
    assert.equal(track.sequenceId, sequence.id);
  });
  cues.forEach(cue => {
    cueSchema.parse(cue);
    assertValidBlock(cue);
    assert.ok(sequence.trackIds.includes(cue.trackId));
    assert.equal(cue.kind, show.tracks[cue.trackId].kind);
    assert.equal(cue.templateId !== null, cue.linkMode === 'linked');
  });
}

export function assertValidWorkspace(workspace) {
  const show = workspace.openShow;
  const sequences = Object.values(show.sequences);
  const cues = Object.values(show.cuesBySequenceId).flat();
  assertSameIds(Object.keys(show.sequences), show.show.sequenceIds);
  assertSameIds(Object.keys(show.cuesBySequenceId), show.show.sequenceIds);
  assertSameIds(Object.keys(show.setlists), show.show.setlistIds);
  assertSameIds(
    Object.keys(show.tracks),
    sequences.flatMap(sequence => sequence.trackIds),
  );
  assertSameIds(
    Object.keys(show.curvesByTrackId),
    cues.filter(cue => cue.kind === 'curve').map(cue => cue.trackId),
  );
  assert.equal(new Set(cues.map(cue => cue.id)).size, cues.length);
  sequences.forEach(sequence => assertValidSequence(show, sequence));
  Object.values(show.curvesByTrackId).forEach(curve =>
    curveSchema.parse(curve),
  );
  Object.values(show.setlists).forEach(({items}) =>
    items.forEach((item, order) => {
      assert.equal(item.order, order);
      assert.ok(item.sequenceId in show.sequences);
    }),
  );
  Object.values(workspace.templates).forEach(template =>
    assertValidBlock(templateSchema.parse(template)),
  );
  Object.values(workspace.devices).forEach(device =>
    deviceSchema.parse(device),
  );
  Object.values(workspace.remoteBindings).forEach(binding =>
    assert.equal(workspace.devices[binding.deviceId].kind, 'remote'),
  );
  assert.ok(reconcileTemplates(show, workspace) === show, 'stale linked cue');
}
