import mapValues from 'lodash/mapValues';
import {STAGE_BRIDGE_KEY, type STAGE_PORTS} from '../../addresses';
import type {StageSnapshot} from '../stageApi';
import {startHueBridge} from './hueBridge';
import {startArtnetNode, startOscMonitor, startVideoPlayer} from './udpDevices';

export interface StageDevices {
  getSnapshot(): StageSnapshot;
  pressLinkButton(): void;
  close(): Promise<void>;
}

async function startBridge(port: number) {
  const bridge = await startHueBridge({port, username: STAGE_BRIDGE_KEY});
  return {
    ...bridge,
    getSnapshot: () => ({
      lights: bridge.lights,
      isLinkButtonActive: bridge.isLinkButtonActive(),
    }),
  };
}

/** A device whose port is in use is left out and reported; the others still start. */
export async function startStageDevices(
  ports: typeof STAGE_PORTS,
): Promise<StageDevices> {
  const unavailablePorts: number[] = [];

  async function startDevice<Device>(
    start: (port: number) => Promise<Device>,
    port: number,
  ): Promise<Device | undefined> {
    try {
      return await start(port);
    } catch {
      unavailablePorts.push(port);
    }
  }

  const devices = {
    artnet: await startDevice(startArtnetNode, ports.artnet),
    osc: await startDevice(startOscMonitor, ports.osc),
    bridge: await startDevice(startBridge, ports.bridge),
    leftPlayer: await startDevice(startVideoPlayer, ports.leftPlayer),
    rightPlayer: await startDevice(startVideoPlayer, ports.rightPlayer),
  };

  return {
    getSnapshot() {
      const snapshots = mapValues(devices, device => device?.getSnapshot());
      return {...snapshots, unavailablePorts} as StageSnapshot;
    },
    pressLinkButton: () => devices.bridge?.pressLinkButton(),
    async close() {
      await Promise.all(Object.values(devices).map(device => device?.close()));
    },
  };
}
