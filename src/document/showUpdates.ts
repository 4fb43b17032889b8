import type {
  Cue,
  CurveShape,
  Id,
  Sequence,
  SetlistItem,
  ShowDocument,
} from '@/types';

import {mergeFields, reuseArray, setField} from './immutable';

export function getLastEndMs(cues: readonly Cue[]): number {
  let lastEndMs = 0;
  for (let index = 0; index < cues.length; index++) {
    const endMs = cues[index].startMs + cues[index].durationMs;
    if (endMs > lastEndMs) {
      lastEndMs = endMs;
    }
  }
  return lastEndMs;
}

export function setSequenceFields(
  show: ShowDocument,
  sequenceId: Id,
  fields: Partial<Sequence>,
): ShowDocument {
  const sequence = mergeFields(show.sequences[sequenceId], fields);
  const sequences = setField(show.sequences, sequenceId, sequence);
  return setField(show, 'sequences', sequences);
}

/** Also brings `Sequence.durationMs` up to date. */
export function setSequenceCues(
  show: ShowDocument,
  sequenceId: Id,
  cues: readonly Cue[],
): ShowDocument {
  if (cues === show.cuesBySequenceId[sequenceId]) {
    return show;
  }
  return setSequenceFields(
    {...show, cuesBySequenceId: {...show.cuesBySequenceId, [sequenceId]: cues}},
    sequenceId,
    {durationMs: getLastEndMs(cues)},
  );
}

export function setCurveFields(
  show: ShowDocument,
  trackId: Id,
  fields: Partial<CurveShape>,
): ShowDocument {
  const curve = mergeFields(show.curvesByTrackId[trackId], fields);
  const curves = setField(show.curvesByTrackId, trackId, curve);
  return setField(show, 'curvesByTrackId', curves);
}

/** Also makes each `SetlistItem.order` equal its index. */
export function setSetlistItems(
  show: ShowDocument,
  setlistId: Id,
  items: readonly SetlistItem[],
): ShowDocument {
  const previous = show.setlists[setlistId];
  const ordered = items.map((item, order) => setField(item, 'order', order));
  const setlist = setField(
    previous,
    'items',
    reuseArray(previous.items, ordered),
  );
  return setField(
    show,
    'setlists',
    setField(show.setlists, setlistId, setlist),
  );
}
