import {insertChainsAfterRow} from '@/document/chainInsertion';
import {
  findChains,
  getChainMembers,
  replaceChains,
} from '@/document/chainOrder';
import {extractChains, removeCues} from '@/document/chainRemoval';
import {type Chain, getChainIndex} from '@/document/chains';
import {
  type ChainMembers,
  derivePreWaits,
  deriveStarts,
  splitIntoChains,
} from '@/document/chainTiming';
import {reuseArray, setField} from '@/document/immutable';
import type {Cue, Edit, Follow, Id} from '@/types';
import {UserError} from '@/utils/errors';

import {
  createCueListEdit,
  createRetimingEdit,
  type CueSelection,
  formatCueLabel,
} from './editFactories';
import {requireCue, requireRowIndex} from './lookups';

/** Replaces `removed` with chains of existing rows, which keep their order in ties. */
function regroupChains(
  cues: readonly Cue[],
  removed: readonly Chain[],
  regrouped: readonly ChainMembers[],
): readonly Cue[] {
  const added = regrouped.map(members => ({
    members,
    tieBreakIndex: requireRowIndex(cues, members[0].id),
  }));
  return replaceChains(cues, removed, added);
}

/** A follow pulls in the row below with its chain. `none` splits in place. */
export function setCueFollow({
  sequenceId,
  cueIds,
  follow,
}: CueSelection & {follow: Follow}): Edit {
  return createCueListEdit('Set follow', sequenceId, cues => {
    const selectedIds = new Set(cueIds);
    const affectedIds: Id[] = [];
    const isChanged = (cue: Cue) =>
      cue.follow !== follow && selectedIds.has(cue.id);
    const rows = cues.map((cue, rowIndex) => {
      const isBelowChange = rowIndex > 0 && isChanged(cues[rowIndex - 1]);
      const row = isChanged(cue) ? {...cue, follow} : cue;
      if (isBelowChange || row !== cue) {
        affectedIds.push(cue.id);
      }
      const isNewHead = isBelowChange && follow === 'none';
      return isNewHead ? setField(row, 'preWaitMs', 0) : row;
    });
    const chains = findChains(cues, affectedIds);
    const affectedRows = chains.flatMap(chain => getChainMembers(rows, chain));
    return regroupChains(
      cues,
      chains,
      splitIntoChains(affectedRows).map(deriveStarts),
    );
  });
}

/** Merges every chain that the selection touches. Nothing moves. */
export function linkCues({sequenceId, cueIds}: CueSelection): Edit {
  return createRetimingEdit('Link to one GO', sequenceId, cues => {
    if (cueIds.length < 2) {
      throw new UserError('Select two or more cues to link.');
    }
    const chains = findChains(cues, cueIds);
    if (chains.length < 2) {
      return cues;
    }
    const members = chains.flatMap(chain => getChainMembers(cues, chain));
    return regroupChains(cues, chains, [derivePreWaits(members, members)]);
  });
}

/** Each selected cue gets its own GO. The others still share theirs. */
export function unlinkCues({sequenceId, cueIds}: CueSelection): Edit {
  return createCueListEdit('Unlink', sequenceId, cues => {
    const selectedIds = new Set(cueIds);
    const chains = findChains(cues, cueIds);
    const regrouped = chains.flatMap(chain => {
      const members = getChainMembers(cues, chain);
      const unselected = members.filter(cue => !selectedIds.has(cue.id));
      const singleCueChains = members
        .filter(cue => selectedIds.has(cue.id))
        .map(cue => [setField(cue, 'follow', 'none')]);
      return [unselected, ...singleCueChains]
        .filter(group => group.length > 0)
        .map(group => derivePreWaits(group, members));
    });
    return regroupChains(cues, chains, regrouped);
  });
}

/** The nearest row at or above `afterCueId` that is not moved, or -1. */
function findAnchorRowIndex(
  cues: readonly Cue[],
  movedIds: ReadonlySet<Id>,
  afterCueId: Id | null,
): number {
  let rowIndex = afterCueId === null ? -1 : requireRowIndex(cues, afterCueId);
  while (rowIndex >= 0 && movedIds.has(cues[rowIndex].id)) {
    rowIndex--;
  }
  return rowIndex;
}

/** Restores the identity of cues whose timing was changed and changed back. */
function reuseUnchangedCues(
  previousCues: readonly Cue[],
  cues: readonly Cue[],
): readonly Cue[] {
  const reused = cues.map(cue => {
    const previous = requireCue(previousCues, cue.id);
    const isUnchanged =
      cue.startMs === previous.startMs &&
      cue.preWaitMs === previous.preWaitMs &&
      cue.follow === previous.follow;
    return isUnchanged ? previous : cue;
  });
  return reuseArray(previousCues, reused);
}

/** Drops rows below `afterCueId`, or at the top if that is null. */
export function reorderCues({
  sequenceId,
  cueIds,
  afterCueId,
}: CueSelection & {afterCueId: Id | null}): Edit {
  const label = formatCueLabel('Reorder', cueIds.length);
  return createCueListEdit(label, sequenceId, cues => {
    const {rowIndexByCueId} = getChainIndex(cues);
    const anchorIndex = findAnchorRowIndex(cues, new Set(cueIds), afterCueId);
    const movedChains = extractChains(cues, cueIds);
    const isDroppedInPlace = movedChains
      .flat()
      .every(
        (cue, index) => rowIndexByCueId.get(cue.id) === anchorIndex + 1 + index,
      );
    if (isDroppedInPlace) {
      return cues;
    }
    const anchorCueId = anchorIndex < 0 ? null : cues[anchorIndex].id;
    const remaining = removeCues(cues, cueIds, anchorCueId);
    const reordered = insertChainsAfterRow(
      remaining,
      movedChains,
      anchorCueId === null ? -1 : requireRowIndex(remaining, anchorCueId),
    );
    return reuseUnchangedCues(cues, reordered);
  });
}
