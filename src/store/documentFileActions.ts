import {checkShowFileSize} from '@/document/showFile';
import type {FileAccess, Result} from '@/types';
import {getErrorMessage, UserError} from '@/utils/errors';
import type {FileActions, LibraryActions} from './documentState';

interface FileActionOptions {
  files: FileAccess;
  libraryActions: LibraryActions;
}

/** The value is null if the user cancels. */
async function readPickedShowFile(
  files: FileAccess,
): Promise<Result<string | null>> {
  try {
    const file = await files.pickTextFile();
    if (!file) {
      return {ok: true, value: null};
    }
    checkShowFileSize(file.byteCount);
    return {ok: true, value: await file.readText()};
  } catch (error) {
    const message =
      error instanceof UserError
        ? error.message
        : `The file could not be read. ${getErrorMessage(error)}`;
    return {ok: false, message};
  }
}

export function createFileActions({
  files,
  libraryActions,
}: FileActionOptions): FileActions {
  return {
    async importShowFile() {
      const text = await readPickedShowFile(files);
      return text.ok && text.value !== null
        ? libraryActions.importShow(text.value)
        : text;
    },
    async exportShowFile(showId) {
      const exported = libraryActions.exportShow(showId);
      if (!exported.ok) {
        return exported;
      }
      try {
        const {fileName, text} = exported.value;
        return {ok: true, value: await files.saveTextFile(fileName, text)};
      } catch (error) {
        return {
          ok: false,
          message: `The show file could not be saved. ${getErrorMessage(
            error,
          )}`,
        };
      }
    },
  };
}
