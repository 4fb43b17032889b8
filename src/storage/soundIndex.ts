import {fromByteArray, toByteArray} from 'base64-js';
import type {KeyValueStore, Sound, Waveform} from '@/types';
import {readValue, writeValue} from './storedValue';

const SOUND_KEY_PREFIX = 'sound:';
const WAVEFORM_KEY_PREFIX = 'waveform:';

interface StoredWaveform {
  peakIntervalMs: number;
  peaksBase64: string;
}

export function readSounds(store: KeyValueStore): Sound[] {
  return store
    .listKeys()
    .filter(key => key.startsWith(SOUND_KEY_PREFIX))
    .flatMap(key => readValue<Sound>(store, key) ?? []);
}

export function readWaveform(
  store: KeyValueStore,
  fileUri: string,
): Waveform | null {
  const stored = readValue<StoredWaveform>(
    store,
    WAVEFORM_KEY_PREFIX + fileUri,
  );
  return (
    stored && {
      peakIntervalMs: stored.peakIntervalMs,
      peaks: toByteArray(stored.peaksBase64),
    }
  );
}

/** Throws when the disk is full. */
export function writeSound(
  store: KeyValueStore,
  sound: Sound,
  {peakIntervalMs, peaks}: Waveform,
): void {
  const stored: StoredWaveform = {
    peakIntervalMs,
    peaksBase64: fromByteArray(peaks),
  };
  // The waveform is written first, so that every listed sound has one.
  writeValue(store, WAVEFORM_KEY_PREFIX + sound.fileUri, stored);
  writeValue(store, SOUND_KEY_PREFIX + sound.fileUri, sound);
}

export function removeSound(store: KeyValueStore, fileUri: string): void {
  store.removeKey(SOUND_KEY_PREFIX + fileUri);
  store.removeKey(WAVEFORM_KEY_PREFIX + fileUri);
}
