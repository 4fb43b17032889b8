import {MAX_SHOW_FILE_BYTES} from '@/config/limits';
import {UserError} from '@/utils/errors';

export const SHOW_FILE_FORMAT = 'limecue-show';
export const SHOW_FILE_VERSION = 1;

/** What a refusal calls a record of each of the file's arrays. */
export const RECORD_NOUNS = {
  sequences: 'Sequence',
  tracks: 'Track',
  cues: 'Cue',
  setlists: 'Setlist',
  curves: 'Curve',
  templates: 'Template',
  devices: 'Device',
  remoteBindings: 'Remote binding',
};

export type ArrayName = keyof typeof RECORD_NOUNS;

/** The top level of a file whose format and version have been checked. */
export type ShowFileJson = Record<string, unknown>;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Lets a caller refuse a file before reading it. */
export function checkShowFileSize(byteCount: number): void {
  if (byteCount > MAX_SHOW_FILE_BYTES) {
    const limitMegabytes = MAX_SHOW_FILE_BYTES / 1024 / 1024;
    throw new UserError(
      `A show file cannot be larger than ${limitMegabytes} MB.`,
    );
  }
}

/** Encodes `text` only if its length leaves the answer open. */
export function checkTextSize(text: string): void {
  checkShowFileSize(text.length);
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_SHOW_FILE_BYTES) {
    checkShowFileSize(new TextEncoder().encode(text).length);
  }
}
