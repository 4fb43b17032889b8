import {getChainIndex} from '@/document/chains';
import {setField} from '@/document/immutable';
import {setSequenceCues} from '@/document/showUpdates';
import {checkSequenceDuration} from '@/document/validation';
import type {
  Cue,
  Edit,
  EditContext,
  EditResult,
  Id,
  ShowDocument,
  Workspace,
} from '@/types';

import {requireCues, requireOpenShow} from './lookups';

export interface CueTarget {
  sequenceId: Id;
  cueId: Id;
}

/** Ids that are not in the sequence are ignored. */
export interface CueSelection {
  sequenceId: Id;
  cueIds: readonly Id[];
}

export interface ShowEditResult extends Omit<EditResult, 'workspace'> {
  show: ShowDocument;
}

/** "Move cue" or "Move 3 cues". */
export function formatCueLabel(verb: string, cueCount: number): string {
  return cueCount === 1 ? `${verb} cue` : `${verb} ${cueCount} cues`;
}

/** Refuses if a sequence has grown past the length limit. */
export function setOpenShow(
  workspace: Workspace,
  show: ShowDocument,
): Workspace {
  Object.values(show.sequences).forEach(sequence => {
    const previous = workspace.openShow?.sequences[sequence.id];
    if (previous && sequence.durationMs > previous.durationMs) {
      checkSequenceDuration(sequence);
    }
  });
  return setField(workspace, 'openShow', show);
}

export function createShowEdit(
  label: string,
  transform: (
    show: ShowDocument,
    context: EditContext,
    workspace: Workspace,
  ) => ShowEditResult,
): Edit {
  return {
    label,
    apply(workspace, context) {
      const {show, ...result} = transform(
        requireOpenShow(workspace),
        context,
        workspace,
      );
      return {...result, workspace: setOpenShow(workspace, show)};
    },
  };
}

type CueListTransform = (
  cues: readonly Cue[],
  show: ShowDocument,
) => readonly Cue[];

export function createCueListEdit(
  label: string,
  sequenceId: Id,
  transform: CueListTransform,
): Edit {
  return createShowEdit(label, show => {
    const cues = transform(requireCues(show, sequenceId), show);
    return {show: setSequenceCues(show, sequenceId, cues)};
  });
}

/** Returns a notice if a cue that had an auto-follow to a row has lost it. */
export function describeLostAutoFollow(
  previousCues: readonly Cue[],
  cues: readonly Cue[],
): string | undefined {
  const {rowIndexByCueId} = getChainIndex(previousCues);
  const lastRowIndex = previousCues.length - 1;
  const converted = cues.find((cue, rowIndex) => {
    if (cue === previousCues[rowIndex] || cue.follow === 'auto-follow') {
      return false;
    }
    const previousRowIndex = rowIndexByCueId.get(cue.id);
    return (
      previousRowIndex !== undefined &&
      previousRowIndex < lastRowIndex &&
      previousCues[previousRowIndex].follow === 'auto-follow'
    );
  });
  return (
    converted &&
    `The auto-follow on cue ${converted.number} no longer fits, so the chain uses auto-continue there.`
  );
}

/** A cue list edit that may turn an auto-follow into an auto-continue. */
export function createRetimingEdit(
  label: string,
  sequenceId: Id,
  transform: CueListTransform,
): Edit {
  return createShowEdit(label, show => {
    const previousCues = requireCues(show, sequenceId);
    const cues = transform(previousCues, show);
    return {
      show: setSequenceCues(show, sequenceId, cues),
      notice: describeLostAutoFollow(previousCues, cues),
    };
  });
}
