import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Device, DeviceKind} from '@/types';

const FIRST_LIGHT_PATH = path.join(
  __dirname,
  '../../fixtures/first-light.json',
);

/** Returns first-light.json with its devices redirected to the given loopback ports. */
export function readFirstLight(
  portByKind: Partial<Record<DeviceKind, number>> = {},
) {
  const showFile = JSON.parse(readFileSync(FIRST_LIGHT_PATH, 'utf8'));
  for (const device of showFile.devices as Device[]) {
    device.port = portByKind[device.kind] ?? device.port;
  }
  return showFile;
}
