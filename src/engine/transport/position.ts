import dropWhile from 'lodash/dropWhile';
import minBy from 'lodash/minBy';
import {findRowIndex} from '@/document/chains';
import {getCues} from '@/engine/showQueries';
import type {Id, SetlistItem, ShowDocument, ShowPosition} from '@/types';
import type {Session} from './session';

export function getSetlistItems(
  show: ShowDocument,
  setlistId: Id | null,
): readonly SetlistItem[] {
  return (setlistId && show.setlists[setlistId]?.items) || [];
}

/** Drops a setlist that no longer exists, and selects the nearest item that names the position's sequence. */
export function resolveSetlistItem(
  show: ShowDocument,
  position: ShowPosition,
): ShowPosition {
  const {setlistId, setlistItemId, sequenceId} = position;
  const items = getSetlistItems(show, setlistId);
  const currentOrder = items.find(({id}) => id === setlistItemId)?.order ?? 0;
  const item = minBy(
    items.filter(candidate => candidate.sequenceId === sequenceId),
    ({order}) => Math.abs(order - currentOrder),
  );
  return {
    ...position,
    setlistId:
      setlistId !== null && show.setlists[setlistId] ? setlistId : null,
    setlistItemId: item?.id ?? null,
  };
}

/** Where a show opens: `saved` as far as it still exists, and otherwise the top. */
export function resolveOpeningPosition(
  show: ShowDocument,
  saved: ShowPosition | null,
): ShowPosition {
  const {sequenceIds, setlistIds} = show.show;
  const sequenceId =
    sequenceIds.find(id => id === saved?.sequenceId) ?? sequenceIds[0] ?? null;
  const cues = getCues(show, sequenceId);
  const standbyIndex = findRowIndex(cues, saved?.standbyCueId ?? null) ?? 0;
  return resolveSetlistItem(show, {
    sequenceId,
    standbyCueId: cues[standbyIndex]?.id ?? null,
    setlistId:
      setlistIds.find(id => id === saved?.setlistId) ?? setlistIds[0] ?? null,
    setlistItemId: saved?.setlistItemId ?? null,
  });
}

/** The item at offset `step` from the current one. With no current item, the next is the first. */
export function findAdjacentItem(
  show: ShowDocument,
  position: ShowPosition,
  step: 1 | -1,
): SetlistItem | undefined {
  const items = getSetlistItems(show, position.setlistId);
  return items[items.findIndex(({id}) => id === position.setlistItemId) + step];
}

/** The sequences after the position's own: in the active setlist if it is in one, or else in the show. */
export function getLaterSequenceIds(
  show: ShowDocument,
  position: ShowPosition,
): Id[] {
  const {setlistId, setlistItemId, sequenceId} = position;
  const items = getSetlistItems(show, setlistId);
  const {sequenceIds} = show.show;
  const remainingIds = setlistItemId
    ? dropWhile(items, item => item.id !== setlistItemId).map(
        item => item.sequenceId,
      )
    : dropWhile(sequenceIds, id => id !== sequenceId);
  return remainingIds.filter(id => id !== sequenceId);
}

/** The first item after the current one that has a cue to stand by. */
export function findNextPlayableItem({
  show,
  position,
  successorItemId,
}: Session): SetlistItem | undefined {
  const items = getSetlistItems(show, position.setlistId);
  const currentIndex = items.findIndex(({id}) => id === position.setlistItemId);
  return currentIndex === -1
    ? items.find(({id}) => id === successorItemId)
    : items
        .slice(currentIndex + 1)
        .find(item => getCues(show, item.sequenceId).length > 0);
}
