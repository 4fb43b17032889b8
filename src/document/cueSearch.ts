import deburr from 'lodash/deburr';

import type {Cue, Id, ShowDocument} from '@/types';

import {findRowIndex} from './chains';

const searchTextCache = new WeakMap<Cue, string>();

/** Also reads a decimal comma as a point, so that "44,5" finds cue 44.5. */
function normalizeText(text: string): string {
  return deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/,(?=\d)/g, '.');
}

function getSearchText(cue: Cue): string {
  let searchText = searchTextCache.get(cue);
  if (searchText === undefined) {
    searchText = normalizeText(`${cue.number} ${cue.name} ${cue.notes}`);
    searchTextCache.set(cue, searchText);
  }
  return searchText;
}

/**
 * The cues whose number, name and note hold every word of `query`, ignoring
 * case and accents. A blank query returns `cues` itself.
 */
export function searchCues(
  cues: readonly Cue[],
  query: string,
): readonly Cue[] {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) {
    return cues;
  }
  return cues.filter(cue => {
    const searchText = getSearchText(cue);
    return words.every(word => searchText.includes(word));
  });
}

/** Looks in every sequence. */
export function findCue(show: ShowDocument, cueId: Id): Cue | null {
  for (const cues of Object.values(show.cuesBySequenceId)) {
    const rowIndex = findRowIndex(cues, cueId);
    if (rowIndex !== undefined) {
      return cues[rowIndex];
    }
  }
  return null;
}
