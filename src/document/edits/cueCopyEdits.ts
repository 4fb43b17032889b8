import last from 'lodash/last';
import memoize from 'lodash/memoize';
import times from 'lodash/times';

import {RANGES} from '@/config/limits';
import {extractChains} from '@/document/chainRemoval';
import {type ChainMembers, shiftCue} from '@/document/chainTiming';
import {createCueCloner} from '@/document/cloneRecords';
import {reconcileTemplates} from '@/document/templates';
import {
  addCurves,
  appendTracks,
  createCurve,
  listTracks,
  type NewTrack,
} from '@/document/tracks';
import {checkCueCount, validateInput} from '@/document/validation';
import {createNumberSchema} from '@/document/validation/fieldSchemas';
import type {Cue, Curve, Edit, EditContext, Id, ShowDocument} from '@/types';

import {type CuePosition, placeChains} from './cuePlacement';
import {
  createShowEdit,
  type CueSelection,
  formatCueLabel,
  type ShowEditResult,
} from './editFactories';
import {requireCues} from './lookups';

/** Holds all that a paste needs, so it outlives the show that it came from. */
export interface CueClipboard
  extends Pick<ShowDocument, 'tracks' | 'curvesByTrackId'> {
  chains: readonly ChainMembers[];
  cueCount: number;
}

const repeatCountSchema = createNumberSchema(RANGES.repeatCount);
const intervalSchema = createNumberSchema(
  RANGES.repeatIntervalMs,
  'must be from 1 millisecond to 24 hours',
);

export function copyCues(
  show: ShowDocument,
  sequenceId: Id,
  cueIds: readonly Id[],
): CueClipboard {
  const chains = extractChains(requireCues(show, sequenceId), cueIds);
  const {tracks, curvesByTrackId} = show;
  return {chains, cueCount: chains.flat().length, tracks, curvesByTrackId};
}

interface InsertCopiesOptions {
  sequenceId: Id;
  clipboard: CueClipboard;
  /** One copy is made for each offset. */
  offsetsMs: readonly number[];
  position?: CuePosition;
}

function insertCopies(
  show: ShowDocument,
  {sequenceId, clipboard, offsetsMs, position}: InsertCopiesOptions,
  context: EditContext,
): ShowEditResult {
  const existingCount = requireCues(show, sequenceId).length;
  // Checked before any copy is made, so that a huge repeat is refused at once.
  checkCueCount(
    show.sequences[sequenceId].name,
    existingCount + clipboard.cueCount * offsetsMs.length,
  );
  const existingTracks = listTracks(show, sequenceId);
  const newTracks: NewTrack[] = [];
  const newCurves: Curve[] = [];

  function copyTrack(sourceTrackId: Id): Id {
    const id = context.createId();
    newTracks.push({...clipboard.tracks[sourceTrackId], id});
    const curve = clipboard.curvesByTrackId[sourceTrackId];
    if (curve) {
      newCurves.push(createCurve(context.createId(), id, curve));
    }
    return id;
  }

  const findOrCopyTrack = memoize((sourceTrackId: Id): Id => {
    const {kind, name} = clipboard.tracks[sourceTrackId];
    const match =
      existingTracks.find(track => track.id === sourceTrackId) ??
      existingTracks.find(track => track.kind === kind && track.name === name);
    return match?.id ?? copyTrack(sourceTrackId);
  });

  function chooseTrackId({kind, trackId}: Cue): Id {
    return kind === 'curve' ? copyTrack(trackId) : findOrCopyTrack(trackId);
  }

  const sourceCues = clipboard.chains.flat();
  const chains = offsetsMs.flatMap(offsetMs => {
    const cloneCue = createCueCloner(sourceCues, context);
    return clipboard.chains.map(members =>
      members.map(cue =>
        cloneCue({...shiftCue(cue, offsetMs), trackId: chooseTrackId(cue)}),
      ),
    );
  });
  return placeChains(
    addCurves(appendTracks(show, sequenceId, newTracks), newCurves),
    {sequenceId, chains, position},
  );
}

/** A cue goes to its own track, to one of the same name, or to a new one. */
export function pasteCues(options: {
  sequenceId: Id;
  clipboard: CueClipboard;
  position: CuePosition;
}): Edit {
  const label = formatCueLabel('Paste', options.clipboard.cueCount);
  return createShowEdit(label, (show, context, workspace) => {
    const result = insertCopies(show, {...options, offsetsMs: [0]}, context);
    // A template may have been edited or deleted since the copy was made.
    const hasLinkedCue = options.clipboard.chains
      .flat()
      .some(cue => cue.templateId !== null);
    return hasLinkedCue
      ? {...result, show: reconcileTemplates(result.show, workspace)}
      : result;
  });
}

/** Puts the copies below the last selected row. */
export function duplicateCues({sequenceId, cueIds}: CueSelection): Edit {
  const label = formatCueLabel('Duplicate', cueIds.length);
  return createShowEdit(label, (show, context) => {
    const clipboard = copyCues(show, sequenceId, cueIds);
    const position = {afterCueId: last(clipboard.chains.flat())?.id ?? null};
    return insertCopies(
      show,
      {sequenceId, clipboard, offsetsMs: [0], position},
      context,
    );
  });
}

/** Each offset is rounded alone, so a fractional `intervalMs` does not drift. */
export function repeatCues({
  sequenceId,
  cueIds,
  intervalMs,
  repeatCount,
}: CueSelection & {intervalMs: number; repeatCount: number}): Edit {
  const label = formatCueLabel('Repeat', cueIds.length);
  return createShowEdit(label, (show, context) => {
    validateInput(intervalSchema, intervalMs, 'The interval');
    validateInput(repeatCountSchema, repeatCount, 'The number of repeats');
    const offsetsMs = times(repeatCount, index =>
      Math.round((index + 1) * intervalMs),
    );
    const clipboard = copyCues(show, sequenceId, cueIds);
    return insertCopies(show, {sequenceId, clipboard, offsetsMs}, context);
  });
}
