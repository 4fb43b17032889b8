export const JOURNAL_KEY_KINDS = [
  'checkpoint',
  'shared',
  'show',
  'entry',
] as const;

type JournalKeyKind = (typeof JOURNAL_KEY_KINDS)[number];

/** All kinds share one revision counter. */
export function getJournalKey(kind: JournalKeyKind, revision: number): string {
  return `${kind}:${revision}`;
}

/** Returns the number of each key of the form `prefix:number`, largest first. */
export function listKeyNumbers(
  keys: readonly string[],
  prefix: string,
): number[] {
  const keyPattern = new RegExp(`^${prefix}:(\\d+)$`);
  return keys
    .flatMap(key => keyPattern.exec(key)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

export function getNewestRevision(keys: readonly string[]): number {
  return Math.max(
    ...JOURNAL_KEY_KINDS.map(kind => listKeyNumbers(keys, kind)[0] ?? 0),
  );
}
