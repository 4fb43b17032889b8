import {z} from 'zod';
import {DEVICE_KIND_INFO} from '@/config/deviceKinds';
import type {Device, UdpAddress} from '@/types';

// Android resolves names on its two sending threads, and an empty host means loopback.
const hostSchema = z.ipv4();

/** Returns null unless the device has an IPv4 address. */
export function getDeviceAddress(
  device: Pick<Device, 'kind' | 'host' | 'port'>,
): UdpAddress | null {
  const host = hostSchema.safeParse(device.host).data;
  const port = device.port ?? DEVICE_KIND_INFO[device.kind].defaultPort;
  return host && port ? {host, port} : null;
}
