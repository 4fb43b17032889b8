import type {KeyValueStore, SecretStore} from '@/types';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** Stands in for the keychain. Secrets are not encrypted. */
export function createSecretStore(store: KeyValueStore): SecretStore {
  return {
    readSecret: async key => store.getString(key) ?? null,
    writeSecret: async (key, secret) => store.setString(key, secret),
    deleteSecret: async key => store.removeKey(key),
  };
}
