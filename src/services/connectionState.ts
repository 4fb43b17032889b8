import isEqual from 'lodash/isEqual';
import type {ConnectionState, DeviceHealth, Id} from '@/types';

/** Collects health reports, and calls `onChange` only when the state differs. */
export function createConnectionTracker(
  onChange: (state: ConnectionState) => void,
) {
  const healthByDeviceId = new Map<Id, DeviceHealth>();
  const isBlockedByDeviceId = new Map<Id, boolean>();
  const platformState = {hasLocalNetwork: true, isBluetoothDenied: false};
  let publishedState = getState();

  function getState(): ConnectionState {
    const blockedFlags = [...isBlockedByDeviceId.values()];
    return {
      ...platformState,
      healthByDeviceId: Object.fromEntries(healthByDeviceId),
      // One reachable device proves that the permission is granted.
      isLocalNetworkDenied:
        blockedFlags.length > 0 && blockedFlags.every(Boolean),
    };
  }

  function publishState(): void {
    const state = getState();
    if (!isEqual(state, publishedState)) {
      publishedState = state;
      onChange(state);
    }
  }

  return {
    setHealth(deviceId: Id, health: DeviceHealth) {
      if (!isEqual(health, healthByDeviceId.get(deviceId))) {
        healthByDeviceId.set(deviceId, health);
        publishState();
      }
    },
    setNetworkBlocked(deviceId: Id, isBlocked: boolean) {
      if (isBlocked !== isBlockedByDeviceId.get(deviceId)) {
        isBlockedByDeviceId.set(deviceId, isBlocked);
        publishState();
      }
    },
    /** Also discards the evidence for `isLocalNetworkDenied`. */
    resetNetwork(hasLocalNetwork: boolean) {
      platformState.hasLocalNetwork = hasLocalNetwork;
      isBlockedByDeviceId.clear();
      publishState();
    },
    setBluetoothDenied(isDenied: boolean) {
      platformState.isBluetoothDenied = isDenied;
      publishState();
    },
    removeDevice(deviceId: Id) {
      healthByDeviceId.delete(deviceId);
      isBlockedByDeviceId.delete(deviceId);
      publishState();
    },
  };
}

export type ConnectionTracker = ReturnType<typeof createConnectionTracker>;
