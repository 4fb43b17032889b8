import {CUE_KIND_INFO} from '@/config/cueKinds';
import {DEVICE_KIND_INFO} from '@/config/deviceKinds';
import type {
  Cue,
  CueContent,
  CueKind,
  Device,
  DeviceKind,
  Id,
  PayloadByKind,
  RecordMap,
  Sequence,
} from '@/types';

export const DEFAULT_OUTPUT_RATE_HZ = 30;
export const FIRST_SEQUENCE_NAME = 'Sequence 1';

const DEFAULT_DURATION_MS: Record<CueKind, number> = {
  audio: 10_000,
  dmx: 0,
  osc: 0,
  midi: 0,
  bulb: 0,
  ble: 0,
  video: 0,
  curve: 10_000,
};

const PAYLOAD_FACTORIES: {
  [Kind in CueKind]: (deviceId: Id | null) => PayloadByKind[Kind];
} = {
  audio: () => ({
    fileUri: '',
    fileName: '',
    gainDb: 0,
    fadeInMs: 0,
    fadeOutMs: 0,
    inPointMs: 0,
    loop: false,
    fade: null,
  }),
  dmx: () => ({
    universe: 0,
    channels: {},
    fadeMs: 0,
    releaseAtEnd: false,
    rgbStartChannels: [],
  }),
  osc: targetId => ({targetId, address: '/cue', args: []}),
  midi: portId => ({portId, type: 'note', channel: 1, data1: 60, data2: 100}),
  bulb: bridgeId => ({
    bridgeId,
    lightId: '',
    lightName: '',
    whiteOnly: false,
    on: true,
    bri: 254,
    hue: 8000,
    sat: 140,
    transitionMs: 0,
  }),
  ble: deviceId => ({
    deviceId,
    serviceUuid: '',
    characteristicUuid: '',
    bytesHex: '',
  }),
  video: playerId => ({
    playerIds: playerId === null ? [] : [playerId],
    clip: '',
    action: 'play',
    atMs: 0,
  }),
  curve: () => ({destination: null}),
};

/** The payload targets the first of `devices` that takes cues of `kind`. */
export function createDefaultPayload<Kind extends CueKind>(
  kind: Kind,
  devices: RecordMap<Device> | readonly Device[],
): PayloadByKind[Kind] {
  const {deviceKind} = CUE_KIND_INFO[kind];
  const target = Object.values(devices).find(
    device => device.kind === deviceKind,
  );
  return PAYLOAD_FACTORIES[kind](target?.id ?? null);
}

/** The cue has no track and no number until it is inserted into a sequence. */
export function createDefaultCue(content: CueContent, id: Id): Cue {
  return {
    id,
    trackId: '',
    number: '',
    name: `${CUE_KIND_INFO[content.kind].label} cue`,
    notes: '',
    disarmed: false,
    startMs: 0,
    durationMs: DEFAULT_DURATION_MS[content.kind],
    preWaitMs: 0,
    follow: 'none',
    templateId: null,
    linkMode: 'none',
    ...content,
  };
}

export function createDefaultSequence(
  fields: Pick<Sequence, 'id' | 'showId' | 'name'>,
): Sequence {
  return {
    ...fields,
    outputRateHz: DEFAULT_OUTPUT_RATE_HZ,
    durationMs: 0,
    trackIds: [],
    tempo: null,
  };
}

export function createDefaultDevice(kind: DeviceKind, id: Id): Device {
  return {
    id,
    kind,
    name: DEVICE_KIND_INFO[kind].label,
    host: null,
    port: DEVICE_KIND_INFO[kind].defaultPort,
    bleId: null,
    credential: null,
    universes: [],
    midiPortId: null,
  };
}
