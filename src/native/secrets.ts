import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStore} from '@/types';

// Android rejects an empty user name.
const USER_NAME = 'limecue';

/** The keychain holds one entry per service. */
function getServiceName(key: string): string {
  return `app.limecue.${key}`;
}

export function createSecretStore(): SecretStore {
  return {
    async readSecret(key) {
      const entry = await getGenericPassword({service: getServiceName(key)});
      return entry ? entry.password : null;
    },
    async writeSecret(key, secret) {
      const result = await setGenericPassword(USER_NAME, secret, {
        service: getServiceName(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`Keychain write failed for key "${key}"`);
      }
    },
    async deleteSecret(key) {
      await resetGenericPassword({service: getServiceName(key)});
    },
  };
}
