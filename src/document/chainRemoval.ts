import type {Cue, Id} from '@/types';

import {findChains, getChainMembers, transformChains} from './chainOrder';
import {getCueEndMs} from './chains';
import {
  type ChainMembers,
  derivePreWaits,
  setLastFollow,
  shiftCue,
} from './chainTiming';

/** The selected cues as chains of their own, with their starts unchanged. */
export function extractChains(
  cues: readonly Cue[],
  cueIds: readonly Id[],
): ChainMembers[] {
  const selectedIds = new Set(cueIds);
  return findChains(cues, cueIds).map(chain => {
    const members = getChainMembers(cues, chain);
    const selected = members.filter(cue => selectedIds.has(cue.id));
    return setLastFollow(derivePreWaits(selected, members), 'none');
  });
}

function removeMembers(
  members: ChainMembers,
  removedIds: ReadonlySet<Id>,
  closesUpToHead: boolean,
): Cue[] {
  const kept: Cue[] = [];
  let isInAutoFollowRun = closesUpToHead;
  let shiftMs = 0;
  members.forEach(cue => {
    if (removedIds.has(cue.id)) {
      isInAutoFollowRun &&= cue.follow === 'auto-follow';
      return;
    }
    if (isInAutoFollowRun) {
      const startMs =
        kept.length === 0
          ? members[0].startMs
          : getCueEndMs(kept[kept.length - 1]) + cue.preWaitMs;
      shiftMs = startMs - cue.startMs;
    }
    kept.push(shiftCue(cue, shiftMs));
    isInAutoFollowRun = cue.follow === 'auto-follow';
  });
  return kept;
}

/**
 * The other cues keep their starts and their GO, but a gap inside a run of
 * auto-follows closes up. The run that holds `anchorCueId`, after which the
 * removed rows will be reinserted, also closes a gap at its head.
 */
export function removeCues(
  cues: readonly Cue[],
  cueIds: readonly Id[],
  anchorCueId: Id | null = null,
): readonly Cue[] {
  const removedIds = new Set(cueIds);
  return transformChains(cues, cueIds, members => {
    const hasAnchor = members.some(cue => cue.id === anchorCueId);
    const kept = removeMembers(members, removedIds, hasAnchor);
    return kept.length === 0 ? [] : [derivePreWaits(kept, members)];
  });
}
