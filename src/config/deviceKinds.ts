import type {DeviceKind} from '@/types';

export const ARTNET_PORT = 6454;
export const VIDEO_PLAYER_PORT = 7450;

interface DeviceKindInfo {
  label: string;
  /** Null for devices that are not on the network. */
  defaultPort: number | null;
}

export const DEVICE_KIND_INFO: Record<DeviceKind, DeviceKindInfo> = {
  artnet: {label: 'Art-Net node', defaultPort: ARTNET_PORT},
  osc: {label: 'OSC target', defaultPort: 7000},
  midi: {label: 'MIDI port', defaultPort: null},
  bulb: {label: 'Bulb bridge', defaultPort: 80},
  ble: {label: 'BLE device', defaultPort: null},
  video: {label: 'Video player', defaultPort: VIDEO_PLAYER_PORT},
  remote: {label: 'Button remote', defaultPort: null},
};

export const DEVICE_KINDS = Object.keys(DEVICE_KIND_INFO) as DeviceKind[];
