import {ARTNET_PORT, VIDEO_PLAYER_PORT} from '@/config/deviceKinds';

export const LOOPBACK_HOST = '127.0.0.1';

/** Where each network device of the virtual stage listens, on LOOPBACK_HOST. */
export const STAGE_PORTS = {
  artnet: ARTNET_PORT,
  osc: 7000,
  bridge: 8380,
  leftPlayer: VIDEO_PLAYER_PORT,
  rightPlayer: VIDEO_PLAYER_PORT + 1,
};

/** The key that pairing with the stage's bridge returns. */
export const STAGE_BRIDGE_KEY = 'virtual-stage-test-key';

export const STAGE_MIDI_PORT = {id: 'stage-keyboard', name: 'Stage keyboard'};

export const STAGE_BLE_DEVICE = {
  bleId: '02:00:00:00:00:01',
  name: 'Confetti cannon',
  serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
};

export const STAGE_BUTTON = {bleId: '02:00:00:00:00:02', name: 'Stage button'};
