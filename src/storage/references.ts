import difference from 'lodash/difference';
import {listSteps} from '@/document/history';
import {collectShowReferences} from '@/document/shows';
import type {ShowReferences, Workspace} from '@/types';
import {getJournalKey} from './keys';
import {listCredentialKeys, type Library} from './library';
import type {Mirror} from './mirror';

export function listShowReferences(library: Library): ShowReferences[] {
  const {openShow} = library.workspace;
  return library.shows.map(show =>
    show.summary.id === openShow?.show.id
      ? collectShowReferences(openShow)
      : show.references,
  );
}

/** Drops the deleted templates that no show links to. Valid only with an empty history. */
export function pruneDeletedTemplates(
  workspace: Workspace,
  references: readonly ShowReferences[],
): Workspace {
  const linkedIds = new Set(references.flatMap(show => show.templateIds));
  const entries = Object.entries(workspace.deletedTemplates);
  const linkedEntries = entries.filter(([id]) => linkedIds.has(id));
  return linkedEntries.length === entries.length
    ? workspace
    : {...workspace, deletedTemplates: Object.fromEntries(linkedEntries)};
}

/** Keys that no device holds, and that no undo or redo can give back to one. */
export function listUnreachableCredentialKeys(library: Library): string[] {
  const unusedKeys = difference(
    library.credentialKeys,
    listCredentialKeys(library.workspace),
  );
  return unusedKeys.filter(
    key =>
      !listSteps(library.history).some(step =>
        step.credentialKeys.includes(key),
      ),
  );
}

/** Returns those of `soundUris` that a show, template, history step or quarantined value names. */
export function filterUsedSoundUris(
  library: Library,
  mirror: Mirror,
  soundUris: readonly string[],
): string[] {
  // An empty library may be a lost one, whose show files are about to be imported.
  if (library.shows.length === 0) {
    return [...soundUris];
  }
  let unusedUris = difference(
    soundUris,
    listShowReferences(library).flatMap(references => references.soundUris),
  );
  // A fileUri is a unique ASCII id, so a text search finds it even in damaged JSON.
  function excludeUrisIn(text: string | null): void {
    unusedUris = unusedUris.filter(uri => text !== null && !text.includes(uri));
  }
  if (unusedUris.length > 0) {
    const {templates, deletedTemplates} = library.workspace;
    excludeUrisIn(JSON.stringify([templates, deletedTemplates]));
    mirror.listQuarantinedValues().forEach(excludeUrisIn);
  }
  for (const step of listSteps(library.history)) {
    if (unusedUris.length > 0) {
      excludeUrisIn(mirror.readText(getJournalKey('entry', step.revision)));
    }
  }
  return difference(soundUris, unusedUris);
}
