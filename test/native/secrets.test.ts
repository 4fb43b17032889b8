import {NativeModules} from 'react-native';
import {createSecretStore} from '@/native/secrets';

const keychain = NativeModules.RNKeychainManager;
const secrets = createSecretStore();
const SERVICE = 'app.limecue.bridge';

test('writes to a service of its own that stays on this tablet', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({service: SERVICE});
  await secrets.writeSecret('bridge', 'secret');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall).toMatchObject([
    {service: SERVICE, accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    'limecue',
    'secret',
  ]);
});

test('a refused write rejects', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(secrets.writeSecret('bridge', 'secret')).rejects.toThrow(
    'Keychain write failed',
  );
});

test.each([
  ['bridge', 'secret'],
  ['absent', null],
])('reads the key %p as %p', async (key, expected) => {
  keychain.getGenericPasswordForOptions.mockImplementation(
    async ({service}) => service === SERVICE && {password: 'secret'},
  );
  expect(await secrets.readSecret(key)).toBe(expected);
});

test('deletes by service', async () => {
  await secrets.deleteSecret('bridge');
  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: SERVICE,
  });
});
