import CRC32 from 'crc-32';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import type {KeyValueStore} from '@/types';
import {decodeEnvelope, encodeEnvelope, FORMAT_VERSION} from './envelope';
import {getNewestRevision} from './keys';

const QUARANTINE_KEY_PREFIX = 'damaged:';
/** Most severe first. */
const DAMAGE_LEVELS = ['lost', 'repaired'] as const;

export type DamageLevel = (typeof DAMAGE_LEVELS)[number];

/**
 * Checksummed values in two stores. A key's value never changes, so any valid
 * copy is the right one. Writes queue in order until `flushWrites`, and reads
 * see them at once.
 */
export interface Mirror {
  listKeys(): string[];
  /** Repairs a damaged copy. With no valid copy, records the loss and returns null. */
  readText(key: string): string | null;
  writeText(key: string, text: string): void;
  removeKey(key: string): void;
  /** Records the loss of `key`, and moves what is left of it to a key that is never removed. */
  quarantineKey(key: string): void;
  listQuarantinedValues(): string[];
  /** The worst damage since `clearDamageLevel`, across launches. */
  getDamageLevel(): DamageLevel | null;
  clearDamageLevel(): void;
  /** Throws the store's error, and keeps the failed and later writes queued. */
  flushWrites(): void;
}

function getNoticeKey(level: DamageLevel): string {
  return `notice:${level}`;
}

export function createMirror({stores}: {stores: KeyValueStore[]}): Mirror {
  const keys = new Set(stores.flatMap(store => store.listKeys()));
  const queuedWrites: (() => void)[] = [];
  const queuedTextByKey = new Map<string, string>();

  function listCopies(key: string): string[] {
    return stores.flatMap(store => store.getString(key) ?? []);
  }

  function writeText(key: string, text: string, targetStores = stores): void {
    const envelope = encodeEnvelope(FORMAT_VERSION, key, text);
    keys.add(key);
    queuedTextByKey.set(key, text);
    targetStores.forEach(store =>
      queuedWrites.push(() => store.setString(key, envelope)),
    );
  }

  function removeKey(key: string): void {
    if (keys.delete(key)) {
      queuedTextByKey.delete(key);
      stores.forEach(store => queuedWrites.push(() => store.removeKey(key)));
    }
  }

  function quarantineCopy(store: KeyValueStore, key: string): void {
    const envelope = store.getString(key);
    if (envelope !== undefined) {
      const contentHash = (CRC32.str(envelope) >>> 0).toString(16);
      const quarantinedKey = `${QUARANTINE_KEY_PREFIX}${key}:${contentHash}`;
      writeText(quarantinedKey, envelope, [store]);
    }
  }

  function quarantineKey(key: string): void {
    writeText(getNoticeKey('lost'), '');
    stores.forEach(store => quarantineCopy(store, key));
    removeKey(key);
  }

  function readStoredText(key: string): string | null {
    const envelopes = stores.map(store => store.getString(key));
    for (const envelope of envelopes) {
      const text = decodeEnvelope(key, envelope ?? '');
      if (text === null) {
        continue;
      }
      // A missing copy is not damage, and queueMissingCopies has replaced it.
      const damagedStore = stores.find(
        (_, index) => (envelopes[index] ?? envelope) !== envelope,
      );
      if (damagedStore) {
        // A kill now must not empty the store that has the only valid copies.
        quarantineCopy(damagedStore, key);
        writeText(key, text, [damagedStore]);
        writeText(getNoticeKey('repaired'), '', [damagedStore]);
      }
      return text;
    }
    return null;
  }

  function readText(key: string): string | null {
    const text = queuedTextByKey.get(key) ?? readStoredText(key);
    if (text === null) {
      quarantineKey(key);
    }
    return text;
  }

  function queueMissingCopies(store: KeyValueStore): void {
    for (const key of difference(Array.from(keys), store.listKeys())) {
      queuedWrites.push(() => store.setString(key, listCopies(key)[0] ?? ''));
    }
  }

  // A kill during a write can empty the store being written, so the store that
  // is behind is completed before any write to the other.
  sortBy(stores, store => getNewestRevision(store.listKeys())).forEach(
    queueMissingCopies,
  );

  return {
    listKeys: () => Array.from(keys),
    readText,
    writeText,
    removeKey,
    quarantineKey,
    listQuarantinedValues: () =>
      Array.from(keys)
        .filter(key => key.startsWith(QUARANTINE_KEY_PREFIX))
        .flatMap(listCopies),
    getDamageLevel: () =>
      DAMAGE_LEVELS.find(level => keys.has(getNoticeKey(level))) ?? null,
    clearDamageLevel: () => DAMAGE_LEVELS.map(getNoticeKey).forEach(removeKey),
    flushWrites() {
      while (queuedWrites.length > 0) {
        queuedWrites[0]();
        queuedWrites.shift();
      }
      queuedTextByKey.clear();
    },
  };
}

/** Returns null when `key` is lost. Checksummed data needs no validation. */
export function readJson<Value>(mirror: Mirror, key: string): Value | null {
  const text = mirror.readText(key);
  return text === null ? null : JSON.parse(text);
}
