import {useShallow} from 'zustand/react/shallow';
import type {Device, DeviceKind} from '@/types';
import {useConnectionStore, useDocumentStore} from './useApp';

export function useDevicesOfKind(kind: DeviceKind): Device[] {
  return useDocumentStore(
    useShallow(state =>
      Object.values(state.workspace.devices).filter(
        device => device.kind === kind,
      ),
    ),
  );
}

export function useFailingDeviceCount(): number {
  return useConnectionStore(
    state =>
      Object.values(state.healthByDeviceId).filter(
        ({status}) => status === 'offline' || status === 'error',
      ).length,
  );
}
