import type {ReceivedOscMessage} from '@/protocols/osc';
import type {HueLights} from './devices/hueLights';

export const STAGE_PATHS = {
  /** The stage holds its ports while this event stream is open. */
  lease: '/api/stage/lease',
  snapshots: '/api/stage/snapshots',
  linkButton: '/api/stage/link-button',
};

export interface UniverseSnapshot {
  universe: number;
  /** From channel 1 to the highest channel that has been above 0. */
  levels: number[];
}

export interface PlayerSnapshot {
  phase: 'stopped' | 'ready' | 'playing' | 'paused';
  clip: string;
  positionMs: number;
}

export interface DeviceSnapshots {
  artnet: UniverseSnapshot[];
  /** Newest first. */
  osc: ReceivedOscMessage[];
  bridge: {lights: HueLights; isLinkButtonActive: boolean};
  leftPlayer: PlayerSnapshot;
  rightPlayer: PlayerSnapshot;
}

/** What the stage's network devices have received. One that is not listening is absent. */
export interface StageSnapshot extends Partial<DeviceSnapshots> {
  /** Ports that could not be bound. */
  unavailablePorts: number[];
}

export const IDLE_SNAPSHOT: StageSnapshot = {unavailablePorts: []};
