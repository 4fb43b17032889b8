import type {DeviceKind} from '@/types';
import type {BleConnector} from './ble/connector';
import {openArtnetOutput} from './outputs/artnetOutput';
import {openBleOutput} from './outputs/bleOutput';
import {openBulbOutput} from './outputs/bulbOutput';
import {openMidiOutput} from './outputs/midiOutput';
import {openOscOutput} from './outputs/oscOutput';
import {openVideoOutput} from './outputs/videoOutput';
import type {RemoteInputs} from './remotes/bthomeInput';
import {openRemoteSession} from './remotes/remoteSession';
import type {DeviceSession} from './session';
import {
  createSessionPool,
  type PoolContext,
  type SessionPool,
} from './sessionPool';
import type {ArtnetListener} from './udp/artnetListener';

interface DevicePoolsOptions extends PoolContext, RemoteInputs {
  artnetListener: ArtnetListener;
  connector: BleConnector;
}

/** Names the session that serves each kind of device. */
export function createDevicePools(options: DevicePoolsOptions) {
  return {
    artnet: createSessionPool(options, 'artnet', context =>
      openArtnetOutput(context, options.artnetListener),
    ),
    osc: createSessionPool(options, 'osc', openOscOutput),
    midi: createSessionPool(options, 'midi', openMidiOutput),
    bulb: createSessionPool(options, 'bulb', openBulbOutput),
    ble: createSessionPool(options, 'ble', context =>
      openBleOutput(context, options.connector),
    ),
    video: createSessionPool(options, 'video', openVideoOutput),
    remote: createSessionPool(options, 'remote', context =>
      openRemoteSession(context, options),
    ),
  } satisfies Record<DeviceKind, SessionPool<DeviceSession>>;
}

export type DevicePools = ReturnType<typeof createDevicePools>;

export function listSessions(
  pools: DevicePools,
  kinds: readonly DeviceKind[],
): DeviceSession[] {
  return kinds.flatMap(kind => [...pools[kind].sessions.values()]);
}
