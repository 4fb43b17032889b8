import type {Result} from '@/types';

/** Reads bytes as people type them: "0A FF", "0x0a,0xff", "0aff" or "a:ff". */
export function parseHexBytes(text: string): Result<Uint8Array> {
  const bytes: number[] = [];
  for (const token of text.match(/[^\s,;:-]+/g) ?? []) {
    const digits = token.replace(/^0x/i, '');
    if (!/^[0-9a-f]+$/i.test(digits)) {
      return {
        ok: false,
        message: `“${token}” is not hex. Use 0–9 and A–F, such as 0A FF.`,
      };
    }
    if (digits.length > 1 && digits.length % 2 === 1) {
      return {
        ok: false,
        message: `“${token}” has an odd number of digits. Each byte takes two.`,
      };
    }
    for (let index = 0; index < digits.length; index += 2) {
      bytes.push(parseInt(digits.slice(index, index + 2), 16));
    }
  }
  return bytes.length > 0
    ? {ok: true, value: Uint8Array.from(bytes)}
    : {ok: false, message: 'Enter at least one byte, such as 0A FF.'};
}
