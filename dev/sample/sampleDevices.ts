import {createDefaultDevice} from '@/document/defaults';
import type {Device, DeviceKind, RemoteBinding} from '@/types';
import {
  LOOPBACK_HOST,
  STAGE_BLE_DEVICE,
  STAGE_BUTTON,
  STAGE_MIDI_PORT,
  STAGE_PORTS,
} from '../addresses';

function createDevice(
  kind: DeviceKind,
  name: string,
  fields: Partial<Device>,
): Device {
  return {...createDefaultDevice(kind, name), name, ...fields};
}

function createNetworkDevice(
  kind: DeviceKind,
  name: string,
  port: number,
): Device {
  return createDevice(kind, name, {host: LOOPBACK_HOST, port});
}

/** One record for each stand-in of the virtual stage. */
export const SAMPLE_DEVICES = {
  node: createNetworkDevice('artnet', 'Stage node', STAGE_PORTS.artnet),
  mediaServer: createNetworkDevice('osc', 'Media server', STAGE_PORTS.osc),
  bridge: createNetworkDevice('bulb', 'Stage bridge', STAGE_PORTS.bridge),
  leftScreen: createNetworkDevice(
    'video',
    'Left screen',
    STAGE_PORTS.leftPlayer,
  ),
  rightScreen: createNetworkDevice(
    'video',
    'Right screen',
    STAGE_PORTS.rightPlayer,
  ),
  keyboard: createDevice('midi', STAGE_MIDI_PORT.name, {
    midiPortId: STAGE_MIDI_PORT.id,
  }),
  cannon: createDevice('ble', STAGE_BLE_DEVICE.name, {
    bleId: STAGE_BLE_DEVICE.bleId,
  }),
  button: createDevice('remote', STAGE_BUTTON.name, {
    bleId: STAGE_BUTTON.bleId,
  }),
};

const BUTTON_FIELDS = {deviceId: SAMPLE_DEVICES.button.id, button: '1'};

export const SAMPLE_REMOTE_BINDINGS: RemoteBinding[] = [
  {...BUTTON_FIELDS, id: 'click', gesture: 'click', action: 'go'},
  {...BUTTON_FIELDS, id: 'double', gesture: 'double', action: 'next-item'},
  {...BUTTON_FIELDS, id: 'hold', gesture: 'hold', action: 'stop'},
];
