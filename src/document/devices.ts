import sumBy from 'lodash/sumBy';

import {CUE_KIND_INFO} from '@/config/cueKinds';
import type {
  CueContent,
  Device,
  DeviceKind,
  RemoteBinding,
  ShowReferences,
} from '@/types';

import {getOscDestination} from './cueReferences';

export function takesUniverse(device: Device, universe: number): boolean {
  return (
    device.kind === 'artnet' &&
    (device.universes.length === 0 || device.universes.includes(universe))
  );
}

/** The kind of device that `content` names by id, if it names any. */
export function getTargetDeviceKind(content: CueContent): DeviceKind | null {
  if (getOscDestination(content)) {
    return 'osc';
  }
  return content.kind === 'dmx' ? null : CUE_KIND_INFO[content.kind].deviceKind;
}

/** Bindings with equal keys answer the same press, so only one may exist. */
export function getBindingKey({
  deviceId,
  button,
  gesture,
}: Omit<RemoteBinding, 'id' | 'action'>): string {
  return JSON.stringify([deviceId, button, gesture]);
}

/** An Art-Net node is used by every cue on a universe that it takes. */
export function countCuesUsingDevice(
  device: Device,
  references: readonly ShowReferences[],
): number {
  return sumBy(references, ({cueCountByDeviceId, cueCountByUniverse}) => {
    const dmxCueCount = sumBy(
      Object.entries(cueCountByUniverse),
      ([universe, cueCount]) =>
        takesUniverse(device, Number(universe)) ? cueCount : 0,
    );
    return dmxCueCount + (cueCountByDeviceId[device.id] ?? 0);
  });
}
