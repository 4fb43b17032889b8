import {createPreferenceStorage} from '@/storage/preferenceStorage';
import {createPreferencesStore} from '@/store/preferencesStore';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';

function launchWithStoredText(text) {
  const keyValueStore =
    createFakeKeyValueStores().openKeyValueStore('preferences');
  keyValueStore.setString('preferences', text);
  return createPreferencesStore(createPreferenceStorage(keyValueStore));
}

test('an invalid stored value reads as its default, and the others are kept', () => {
  const store = launchWithStoredText('{"timerScale":900,"nameScale":150}');
  expect(store.getState()).toMatchObject({timerScale: 100, nameScale: 150});
});

test('damaged stored text reads as the defaults', () => {
  expect(launchWithStoredText('{"timerSc').getState().goDebounceMs).toBe(250);
});

test('a value outside its range is refused', () => {
  const store = launchWithStoredText('{}');
  expect(store.getState().setPreference('timerScale', 250).ok).toBe(false);
  expect(store.getState().timerScale).toBe(100);
});
