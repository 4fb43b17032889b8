import {type BlockFields, reviseBlock} from '@/document/blockContent';
import {removeCues} from '@/document/chainRemoval';
import {createDefaultCue, createDefaultPayload} from '@/document/defaults';
import {setSequenceCues} from '@/document/showUpdates';
import {removeTracks} from '@/document/tracks';
import {validateCueName} from '@/document/validation';
import type {CueContent, CueKind, Edit, Id} from '@/types';

import {type CuePosition, placeCue} from './cuePlacement';
import {
  createShowEdit,
  type CueSelection,
  formatCueLabel,
} from './editFactories';
import {requireCues} from './lookups';

interface AddCueOptions {
  sequenceId: Id;
  kind: CueKind;
  position: CuePosition;
  trackId?: Id;
  fields?: BlockFields & {name?: string};
}

export function addCue({kind, fields = {}, ...placement}: AddCueOptions): Edit {
  return createShowEdit('Add cue', (show, context, {devices}) => {
    const content = {kind, payload: createDefaultPayload(kind, devices)};
    const defaultCue = createDefaultCue(
      content as CueContent,
      context.createId(),
    );
    const cue = {
      ...reviseBlock(defaultCue, fields),
      name: validateCueName(fields.name ?? defaultCue.name),
    };
    return placeCue(show, {...placement, cue}, context);
  });
}

/**
 * A curve cue takes its track and curve with it. A fade keeps the id of a
 * deleted target, so it fades nothing rather than everything.
 */
export function deleteCues({sequenceId, cueIds}: CueSelection): Edit {
  return createShowEdit(formatCueLabel('Delete', cueIds.length), show => {
    const cues = requireCues(show, sequenceId);
    const selectedIds = new Set(cueIds);
    const curveTrackIds = cues
      .filter(cue => cue.kind === 'curve' && selectedIds.has(cue.id))
      .map(cue => cue.trackId);
    const withoutCues = setSequenceCues(
      show,
      sequenceId,
      removeCues(cues, cueIds),
    );
    return {show: removeTracks(withoutCues, sequenceId, curveTrackIds)};
  });
}
