import {createFailure} from '@/services/outcomes';
import type {PermissionGateway} from '@/types';

export const BLUETOOTH_DENIED = createFailure(
  'Limecue is not allowed to use Bluetooth. Allow it in Settings.',
);

interface BluetoothPermissionOptions {
  permissions: PermissionGateway;
  onDeniedChange(isDenied: boolean): void;
}

/** Asks on first use and caches the answer, so that retries never prompt. */
export function createBluetoothPermission({
  permissions,
  onDeniedChange,
}: BluetoothPermissionOptions) {
  let pendingAnswer: Promise<boolean> | null = null;

  async function askPlatform(): Promise<boolean> {
    const isGranted = await permissions.requestBluetooth().catch(() => false);
    onDeniedChange(!isGranted);
    return isGranted;
  }

  return {
    request(): Promise<boolean> {
      pendingAnswer ??= askPlatform();
      return pendingAnswer;
    },
    /** Does nothing unless Bluetooth has been used. */
    recheck(): void {
      pendingAnswer &&= pendingAnswer.then(askPlatform);
    },
  };
}

export type BluetoothPermission = ReturnType<typeof createBluetoothPermission>;
