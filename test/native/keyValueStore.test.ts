import {openKeyValueStore} from '@/native/keyValueStore';

// react-native-mmkv replaces itself with a mock when this is set.
delete process.env.JEST_WORKER_ID;

const createMMKV = jest.fn(() => {
  const values = new Map();
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
});
const hybridObjects = {
  MMKVFactory: {initializeMMKV: jest.fn(), createMMKV},
  MMKVPlatformContext: {
    getBaseDirectory: jest.fn(),
    getAppGroupDirectory: jest.fn(),
  },
};
global.NitroModulesProxy.createHybridObject.mockImplementation(
  name => hybridObjects[name],
);

test('opens a named instance that recovers from a damaged file', () => {
  openKeyValueStore('documents-a');
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'documents-a',
    recoveryStrategy: 'recover-on-error',
  });
});

test('reads a stored value', () => {
  const store = openKeyValueStore('log');
  store.setString('key', 'value');
  expect(store.getString('key')).toBe('value');
});

test('does not list a removed key', () => {
  const store = openKeyValueStore('log');
  store.setString('first', '1');
  store.setString('second', '2');
  store.removeKey('first');
  expect(store.listKeys()).toEqual(['second']);
});
