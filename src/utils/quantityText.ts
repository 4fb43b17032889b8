/** "1 cue" or "2 cues". */
export function formatQuantity(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
