// At up to 4 bytes each, this stays under the 255-byte limit of a file name.
const MAX_CODE_POINT_COUNT = 60;
const RESERVED_CHARACTERS = '/\\:*?"<>|%#';

/** The name is safe as one path segment, also in a file URL. */
export function createShowFileName(showName: string): string {
  const baseName = Array.from(showName)
    .slice(0, MAX_CODE_POINT_COUNT)
    .map(character =>
      character < ' ' || RESERVED_CHARACTERS.includes(character)
        ? '-'
        : character,
    )
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return `${baseName || 'Show'}.json`;
}
