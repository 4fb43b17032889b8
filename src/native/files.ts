import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {FileAccess} from '@/types';
import {
  getSoundPath,
  joinPath,
  SOUND_DIRECTORY,
  toFilePath,
  toFileUrl,
} from './paths';

/** Resolves to null if the user cancels the dialog. */
async function waitForSelection<Selection>(
  dialog: Promise<Selection[]>,
): Promise<Selection | null> {
  try {
    const [selection] = await dialog;
    return selection;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Copies a picked file into a temporary directory that lasts for `action`. */
async function runWithLocalCopy<Value>(
  pickedUri: string,
  action: (path: string) => Promise<Value>,
): Promise<Value> {
  const [copy] = await keepLocalCopy({
    files: [{uri: pickedUri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  const path = toFilePath(copy.localUri);
  try {
    return await action(path);
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

async function saveTextFile(fileName: string, text: string): Promise<boolean> {
  // iOS names the saved file after this one.
  const path = joinPath(CachesDirectoryPath, fileName);
  await writeFile(path, text, 'utf8');
  try {
    const destination = await waitForSelection(
      saveDocuments({
        sourceUris: [toFileUrl(path)],
        fileName,
        mimeType: 'application/json',
        copy: true,
      }),
    );
    if (destination?.error) {
      throw new Error(`Saving "${fileName}" failed: ${destination.error}`);
    }
    return destination !== null;
  } finally {
    await unlink(path);
  }
}

export function createFileAccess(): FileAccess {
  return {
    async pickTextFile() {
      // Many Android providers report JSON as application/octet-stream.
      const file = await waitForSelection(pick({type: types.allFiles}));
      if (!file) {
        return null;
      }
      return {
        name: file.name ?? '',
        byteCount: file.size ?? 0,
        readText: () =>
          runWithLocalCopy(file.uri, path => readFile(path, 'utf8')),
      };
    },
    saveTextFile,
    async pickSoundFile() {
      const file = await waitForSelection(pick({type: types.audio}));
      if (!file) {
        return null;
      }
      return {
        name: file.name ?? '',
        async saveAs(fileUri) {
          await mkdir(SOUND_DIRECTORY);
          await runWithLocalCopy(file.uri, path =>
            moveFile(path, getSoundPath(fileUri)),
          );
        },
      };
    },
    async listSoundUris() {
      await mkdir(SOUND_DIRECTORY);
      return readdir(SOUND_DIRECTORY);
    },
    deleteSound: async fileUri => unlink(getSoundPath(fileUri)),
  };
}
