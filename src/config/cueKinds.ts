import type {CueKind, DeviceKind} from '@/types';

interface CueKindInfo {
  label: string;
  /** The kind of device that the cue is always sent to, if there is one. */
  deviceKind: DeviceKind | null;
}

export const CUE_KIND_INFO: Record<CueKind, CueKindInfo> = {
  audio: {label: 'Audio', deviceKind: null},
  dmx: {label: 'DMX', deviceKind: 'artnet'},
  osc: {label: 'OSC', deviceKind: 'osc'},
  midi: {label: 'MIDI', deviceKind: 'midi'},
  bulb: {label: 'Bulb', deviceKind: 'bulb'},
  ble: {label: 'BLE', deviceKind: 'ble'},
  video: {label: 'Video', deviceKind: 'video'},
  curve: {label: 'Curve', deviceKind: null},
};

export const CUE_KINDS = Object.keys(CUE_KIND_INFO) as CueKind[];
