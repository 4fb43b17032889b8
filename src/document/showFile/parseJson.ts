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

/**
 * Millions of different field names take seconds to parse. A valid file has
 * about 600: the records' fields and the DMX channel numbers.
 */
const MAX_FIELD_NAME_COUNT = 2000;
const FIELD_NAME_SAMPLE_INTERVAL = 1024;

const WRONG_FORMAT_MESSAGE = `This is not a Limecue show file: it must be JSON in UTF-8, and format must be “${SHOW_FILE_FORMAT}”.`;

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

/** Samples one field name in every `FIELD_NAME_SAMPLE_INTERVAL` characters. */
function countDistinctFieldNames(text: string): number {
  const fieldNames = new Set<string>();
  let endIndex = text.indexOf('":');
  while (endIndex >= 0) {
    const isInsideString = text[endIndex - 1] === '\\';
    if (!isInsideString) {
      fieldNames.add(text.slice(text.lastIndexOf('"', endIndex - 1), endIndex));
    }
    endIndex = text.indexOf('":', endIndex + FIELD_NAME_SAMPLE_INTERVAL);
  }
  return fieldNames.size;
}

/** Refuses text that cannot be a show file, without the cost of parsing it. */
function checkUnparsedText(text: string): void {
  if (text === '') {
    throw new UserError('This file is empty.');
  }
  if (!text.includes(JSON.stringify(SHOW_FILE_FORMAT))) {
    throw new UserError(WRONG_FORMAT_MESSAGE);
  }
  const isTooDense = Object.entries(MAX_COUNT_BY_CHARACTER).some(
    ([character, maxCount]) => exceedsCount(text, character, maxCount),
  );
  if (isTooDense || countDistinctFieldNames(text) > MAX_FIELD_NAME_COUNT) {
    throw new UserError('This file holds more values than a show can have.');
  }
}

function parseJsonText(text: string): unknown {
  checkUnparsedText(text);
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
    throw new UserError(WRONG_FORMAT_MESSAGE);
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
