import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

export const SOUND_DIRECTORY = `${DocumentDirectoryPath}/sounds`;

/** `fileName` can come from an imported show, so it must not leave `directory`. */
export function joinPath(directory: string, fileName: string): string {
  if (/[/\0]|^\.{0,2}$/.test(fileName)) {
    throw new Error(`fileName "${fileName}" is not a single path segment`);
  }
  return `${directory}/${fileName}`;
}

/** Records hold a relative `fileUri`, because iOS moves the app's container on updates. */
export function getSoundPath(fileUri: string): string {
  return joinPath(SOUND_DIRECTORY, fileUri);
}

export function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.replace('file://', ''));
}
