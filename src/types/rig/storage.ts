export type KeyValueStoreName =
  | 'documents-a'
  | 'documents-b'
  | 'log'
  | 'preferences'
  | 'sounds';

/** No transactions. A process kill during a write can empty the whole store. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the disk is full. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
}

export interface SecretStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface PickedTextFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface PickedSoundFile {
  name: string;
  /** Copies the file into the sound directory. `fileUri` is ASCII, with an extension. */
  saveAs(fileUri: string): Promise<void>;
}

/** Pickers resolve to null, and `saveTextFile` to false, when the user cancels. */
export interface FileAccess {
  pickTextFile(): Promise<PickedTextFile | null>;
  saveTextFile(fileName: string, text: string): Promise<boolean>;
  pickSoundFile(): Promise<PickedSoundFile | null>;
  listSoundUris(): Promise<string[]>;
  deleteSound(fileUri: string): Promise<void>;
}
