import fc from 'fast-check';
import isEqual from 'lodash/isEqual';

import {addCue, deleteCues, moveCues, reorderCues} from '@/document/edits';
import {catchUserError} from '@/utils/errors';

import {
  createTimeArbitrary,
  createWorkspaceArbitrary,
} from '../../support/arbitraries';
import {buildContext, SEQUENCE_ID as sequenceId} from '../../support/builders';
import {editPlanArbitrary} from '../../support/editArbitraries';
import {applyEdits, getCues, listGoGroups} from './helpers';
import {assertValidWorkspace} from './invariants';

/** Calls `check(before, after)` for each edit of a random run that is accepted. */
function assertForRandomEdits(check) {
  fc.assert(
    fc.property(
      createWorkspaceArbitrary(),
      fc.array(editPlanArbitrary, {maxLength: 30, size: 'max'}),
      (initial, plans) => {
        const context = buildContext();
        let workspace = initial;
        for (const plan of plans) {
          const result = catchUserError(() =>
            plan.createEdit(workspace).apply(workspace, context),
          );
          if (result.ok) {
            check(workspace, result.value.workspace);
            workspace = result.value.workspace;
          }
        }
      },
    ),
  );
}

function listAllCues({openShow}) {
  return Object.values(openShow.cuesBySequenceId).flat();
}

test('random edits keep the chain rules and pass validation', () => {
  assertForRandomEdits((_before, after) => assertValidWorkspace(after));
});

test('an edit that changes nothing returns the same workspace', () => {
  assertForRandomEdits((before, after) =>
    expect(after === before).toBe(isEqual(after, before)),
  );
});

test('a cue that an edit does not change keeps its identity', () => {
  assertForRandomEdits((before, after) => {
    const cueById = new Map(listAllCues(before).map(cue => [cue.id, cue]));
    const needlessCopies = listAllCues(after).filter(
      cue => cue !== cueById.get(cue.id) && isEqual(cue, cueById.get(cue.id)),
    );
    expect(needlessCopies).toEqual([]);
  });
});

test('a new cue never takes a number that is in use', () => {
  assertForRandomEdits((before, after) => {
    const existingIds = new Set(listAllCues(before).map(cue => cue.id));
    const cues = getCues(after) ?? [];
    const clashes = cues.filter(
      cue =>
        !existingIds.has(cue.id) &&
        cues.some(other => other !== cue && other.number === cue.number),
    );
    expect(clashes).toEqual([]);
  });
});

test.each([
  [
    'moving',
    ({cueIds, timeMs}) =>
      moveCues({sequenceId, cueIds, deltaMs: timeMs - 8000}),
  ],
  ['deleting', ({cueIds}) => deleteCues({sequenceId, cueIds})],
  [
    'reordering',
    ({cueIds, afterCueId}) => reorderCues({sequenceId, cueIds, afterCueId}),
  ],
  [
    'inserting',
    ({afterCueId}) =>
      addCue({sequenceId, kind: 'audio', position: {afterCueId}}),
  ],
  [
    'placing',
    ({timeMs}) =>
      addCue({sequenceId, kind: 'audio', position: {startMs: timeMs}}),
  ],
])(
  '%s a cue never changes which other cues share a GO',
  (_name, createEdit) => {
    fc.assert(
      fc.property(
        createWorkspaceArbitrary().filter(
          workspace => getCues(workspace).length > 0,
        ),
        fc.nat(),
        fc.nat(),
        createTimeArbitrary(16_000),
        (workspace, rowIndex, anchorIndex, timeMs) => {
          const ids = getCues(workspace).map(cue => cue.id);
          const cueId = ids[rowIndex % ids.length];
          const afterCueId = ids[anchorIndex % (ids.length + 1)] ?? null;
          const listOtherGroups = state =>
            listGoGroups(state)
              .map(group =>
                group.filter(id => id !== cueId && ids.includes(id)).join(),
              )
              .filter(Boolean)
              .sort();

          const edited = applyEdits(
            workspace,
            createEdit({cueIds: [cueId], afterCueId, timeMs}),
          );

          expect(listOtherGroups(edited)).toEqual(listOtherGroups(workspace));
        },
      ),
    );
  },
);
