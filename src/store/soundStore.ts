import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import omitBy from 'lodash/omitBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  readSounds,
  readWaveform,
  removeSound,
  writeSound,
} from '@/storage/soundIndex';
import type {
  Id,
  PickedSoundFile,
  Result,
  Rig,
  Scheduler,
  Sound,
  Waveform,
} from '@/types';
import {getErrorMessage} from '@/utils/errors';
import {analyzeSound} from './soundAnalysis';

const EXTENSION_PATTERN = /\.([a-z0-9]{1,5})$/;

export interface SoundState {
  /** The sound files that exist and can be decoded. */
  soundsByUri: Readonly<Record<string, Sound>>;
  /** Picks a file and imports it. The value is null if the user cancels. */
  importSound(): Promise<Result<Sound | null>>;
  importPickedSound(file: PickedSoundFile): Promise<Result<Sound>>;
  getWaveform(fileUri: string): Waveform | null;
  /**
   * Deletes every sound in `soundsByUri` that is not in `usedUris`. Call it at
   * launch only: later, a copied cue or a new import can hold an unlisted sound.
   */
  deleteUnusedSounds(usedUris: readonly string[]): Promise<void>;
}

interface SoundStoreOptions {
  rig: Pick<Rig, 'audio' | 'clock' | 'files' | 'openKeyValueStore'>;
  scheduler: Scheduler;
  createId(): Id;
}

export function createSoundStore({
  rig,
  scheduler,
  createId,
}: SoundStoreOptions): StoreApi<SoundState> {
  const keyValueStore = rig.openKeyValueStore('sounds');
  const waveformCache = new Map<string, Waveform | null>();
  const importedUris: string[] = [];

  const store = createStore<SoundState>(() => ({
    soundsByUri: keyBy(readSounds(keyValueStore), sound => sound.fileUri),
    importSound,
    importPickedSound,
    getWaveform(fileUri) {
      if (!waveformCache.has(fileUri)) {
        waveformCache.set(fileUri, readWaveform(keyValueStore, fileUri));
      }
      return waveformCache.get(fileUri) ?? null;
    },
    async deleteUnusedSounds(usedUris) {
      for (const fileUri of difference(listIndexedUris(), usedUris)) {
        removeFromIndex(fileUri);
        await deleteFile(fileUri);
      }
    },
  }));

  function listIndexedUris(): string[] {
    return Object.keys(store.getState().soundsByUri);
  }

  async function addToIndex(fileUri: string, fileName: string): Promise<Sound> {
    const {durationMs, waveform} = await analyzeSound({
      rig,
      scheduler,
      fileUri,
    });
    const sound = {fileUri, fileName, durationMs};
    try {
      writeSound(keyValueStore, sound, waveform);
    } catch {
      // The file itself is stored, and the next launch indexes it again.
    }
    waveformCache.set(fileUri, waveform);
    store.setState(({soundsByUri}) => ({
      soundsByUri: {...soundsByUri, [fileUri]: sound},
    }));
    return sound;
  }

  function removeFromIndex(fileUri: string): void {
    removeSound(keyValueStore, fileUri);
    waveformCache.delete(fileUri);
    store.setState(({soundsByUri}) => ({
      soundsByUri: omitBy(soundsByUri, sound => sound.fileUri === fileUri),
    }));
  }

  async function deleteFile(fileUri: string): Promise<void> {
    try {
      await rig.files.deleteSound(fileUri);
    } catch {
      // The file was never created, or the next launch finds it unindexed.
    }
  }

  async function importPickedSound(
    file: PickedSoundFile,
  ): Promise<Result<Sound>> {
    const extension = EXTENSION_PATTERN.exec(
      file.name.trim().toLowerCase(),
    )?.[1];
    if (!extension) {
      return {
        ok: false,
        message: `“${file.name}” has no file extension. Rename it to end in its format, such as .mp3 or .wav.`,
      };
    }
    const fileUri = `${createId()}.${extension}`;
    importedUris.push(fileUri);
    let isCopied = false;
    try {
      await file.saveAs(fileUri);
      isCopied = true;
      return {ok: true, value: await addToIndex(fileUri, file.name)};
    } catch (error) {
      await deleteFile(fileUri);
      const problem = isCopied ? 'cannot be played' : 'could not be copied';
      return {
        ok: false,
        message: `“${file.name}” ${problem}. ${getErrorMessage(error)}`,
      };
    }
  }

  async function importSound(): Promise<Result<Sound | null>> {
    try {
      const file = await rig.files.pickSoundFile();
      return file ? importPickedSound(file) : {ok: true, value: null};
    } catch (error) {
      return {
        ok: false,
        message: `The sound could not be opened. ${getErrorMessage(error)}`,
      };
    }
  }

  /** Makes the index agree with the sound directory. */
  async function verifyIndex(): Promise<void> {
    const indexedUris = listIndexedUris();
    // If the directory cannot be listed, the index is the best record of it.
    const existingUris = await rig.files
      .listSoundUris()
      .catch(() => indexedUris);
    difference(indexedUris, existingUris).forEach(removeFromIndex);
    for (const fileUri of difference(existingUris, indexedUris, importedUris)) {
      try {
        await addToIndex(fileUri, fileUri);
      } catch {
        // Its cues report a missing sound. The file is kept for the next launch.
      }
    }
  }

  verifyIndex();
  return store;
}
