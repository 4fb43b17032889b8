import type {KeyValueStore} from '@/types';
import {
  decodeEnvelope,
  encodeEnvelope,
  FORMAT_VERSION,
  NewerFormatError,
} from './envelope';

/**
 * For unmirrored data that the app can do without. Returns null when the value
 * is missing, damaged or in a newer format.
 */
export function readValue<Value>(
  store: KeyValueStore,
  key: string,
): Value | null {
  try {
    const text = decodeEnvelope(key, store.getString(key) ?? '');
    return text === null ? null : JSON.parse(text);
  } catch (error) {
    if (error instanceof NewerFormatError) {
      return null;
    }
    throw error;
  }
}

/** Throws when the disk is full. */
export function writeValue(
  store: KeyValueStore,
  key: string,
  value: unknown,
): void {
  store.setString(
    key,
    encodeEnvelope(FORMAT_VERSION, key, JSON.stringify(value)),
  );
}
