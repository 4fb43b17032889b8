import {isRecord} from '@/document/validation/fieldSchemas';
import {UserError} from '@/utils/errors';

import {
  checkTextSize,
  SHOW_FILE_FORMAT,
  SHOW_FILE_VERSION,
  type ShowFileJson,
} from './format';

/**
 * Text such as `[{},{},…]` takes over a gigabyte once parsed. The densest valid
 * file within the size limit stays below each of these counts.
 */
const MAX_COUNT_BY_CHARACTER = {
  '{': 3_000_000,
  '[': 1_000_000,
  ',': 10_000_000,
};

function exceedsCount(
  text: string,
  character: string,
  maxCount: number,
): boolean {
  if (text.length <= maxCount) {
    return false;
  }
  let index = -1;
  for (let count = 0; count <= maxCount; count++) {
    index = text.indexOf(character, index + 1);
    if (index < 0) {
      return false;
    }
  }
  return true;
}

function parseJsonText(text: string): unknown {
  const isTooDense = Object.entries(MAX_COUNT_BY_CHARACTER).some(
    ([character, maxCount]) => exceedsCount(text, character, maxCount),
  );
  if (isTooDense) {
    throw new UserError('This file holds more values than a show can have.');
  }
  if (text === '') {
    throw new UserError('This file is empty.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new UserError(
      'This file is damaged or is not a show file: it is not complete JSON in UTF-8.',
    );
  }
}

/** Checks the size, the JSON syntax, the format and the version. */
export function parseShowFileJson(text: string): ShowFileJson {
  checkTextSize(text);
  // `trim` also removes a byte order mark.
  const file = parseJsonText(text.trim());
  if (!isRecord(file) || file.format !== SHOW_FILE_FORMAT) {
    throw new UserError(
      `This is not a Limecue show file: format must be “${SHOW_FILE_FORMAT}”.`,
    );
  }
  if (typeof file.version === 'number' && file.version > SHOW_FILE_VERSION) {
    throw new UserError(
      `This show file is version ${file.version}, from a newer Limecue. Update the app to open it.`,
    );
  }
  if (file.version !== SHOW_FILE_VERSION) {
    throw new UserError(
      `The file: version must be the number ${SHOW_FILE_VERSION}.`,
    );
  }
  return file;
}
