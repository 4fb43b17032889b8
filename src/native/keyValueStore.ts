import {createMMKV} from 'react-native-mmkv';
import type {KeyValueStore, KeyValueStoreName} from '@/types';

export function openKeyValueStore(name: KeyValueStoreName): KeyValueStore {
  // The default strategy discards the whole file after an interrupted write.
  const mmkv = createMMKV({id: name, recoveryStrategy: 'recover-on-error'});
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
