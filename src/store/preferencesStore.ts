import {createStore} from 'zustand/vanilla';
import {
  preferenceSchemas,
  type Preferences,
  type PreferenceStorage,
} from '@/storage/preferenceStorage';
import type {Result} from '@/types';

export interface PreferencesState extends Preferences {
  setPreference<Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key],
  ): Result;
}

export function createPreferencesStore(storage: PreferenceStorage) {
  return createStore<PreferencesState>((set, get) => ({
    ...storage.readPreferences(),

    setPreference(key, value) {
      if (!preferenceSchemas[key].unwrap().safeParse(value).success) {
        return {
          ok: false,
          message: `${value} is outside this setting's range.`,
        };
      }
      set({[key]: value});
      return storage.writePreferences(get());
    },
  }));
}
