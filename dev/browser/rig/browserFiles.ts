import type {FileAccess, PickedSoundFile} from '@/types';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Sounds are kept in the origin private file system. */
async function getSoundDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle('sounds', {create: true});
}

function pickFile(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, hidden: true});
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export function createPickedSound(file: File): PickedSoundFile {
  return {
    name: file.name,
    async saveAs(fileUri) {
      const directory = await getSoundDirectory();
      const handle = await directory.getFileHandle(fileUri, {create: true});
      await file.stream().pipeTo(await handle.createWritable());
    },
  };
}

export async function readSoundFile(fileUri: string): Promise<File> {
  const directory = await getSoundDirectory();
  const handle = await directory.getFileHandle(fileUri);
  return handle.getFile();
}

export const browserFiles: FileAccess = {
  async pickTextFile() {
    const file = await pickFile('');
    return (
      file && {
        name: file.name,
        byteCount: file.size,
        readText: () => file.text(),
      }
    );
  },
  async saveTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    return true;
  },
  async pickSoundFile() {
    const file = await pickFile('audio/*');
    return file && createPickedSound(file);
  },
  async listSoundUris() {
    const directory = await getSoundDirectory();
    const fileUris: string[] = [];
    for await (const fileUri of directory.keys()) {
      fileUris.push(fileUri);
    }
    return fileUris;
  },
  async deleteSound(fileUri) {
    const directory = await getSoundDirectory();
    await directory.removeEntry(fileUri);
  },
};
