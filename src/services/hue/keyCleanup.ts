import noop from 'lodash/noop';
import type {Device, RecordMap, SecretStore} from '@/types';

function listCredentials(devices: RecordMap<Device>): string[] {
  return Object.values(devices).flatMap(device => device.credential ?? []);
}

/** A removed bridge's key is deleted later, so that undo can restore its pairing. */
export function createKeyCleanup(secrets: SecretStore) {
  const seenCredentials = new Set<string>();
  let usedCredentials: string[] = [];

  return {
    trackDevices(devices: RecordMap<Device>): void {
      usedCredentials = listCredentials(devices);
      usedCredentials.forEach(credential => seenCredentials.add(credential));
    },
    deleteUnusedKeys(): void {
      for (const credential of seenCredentials) {
        if (!usedCredentials.includes(credential)) {
          // A failed deletion stays in seenCredentials, and is tried again.
          secrets
            .deleteSecret(credential)
            .then(() => seenCredentials.delete(credential), noop);
        }
      }
    },
  };
}
