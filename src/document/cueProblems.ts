import {DEVICE_KIND_INFO} from '@/config/deviceKinds';
import type {
  AudioPayload,
  Cue,
  Device,
  DeviceHealth,
  DeviceKind,
  RecordMap,
  ShowDocument,
  Sound,
} from '@/types';

import {getDeviceIds, getDmxUniverse} from './cueReferences';
import {findCue} from './cueSearch';
import {getTargetDeviceKind, takesUniverse} from './devices';

interface CueEnvironment {
  devices: RecordMap<Device>;
  healthByDeviceId: RecordMap<DeviceHealth>;
  hasSound(fileUri: string): boolean;
  show: ShowDocument;
}

const DEVICE_NOUNS: Record<DeviceKind, {full: string; short: string}> = {
  artnet: {full: 'Art-Net node', short: 'Node'},
  osc: {full: 'OSC target', short: 'Target'},
  midi: {full: 'MIDI port', short: 'Port'},
  bulb: {full: 'bulb bridge', short: 'Bridge'},
  ble: {full: 'BLE device', short: 'Device'},
  video: {full: 'video player', short: 'Player'},
  remote: {full: 'remote', short: 'Remote'},
};

function findAudioProblem(
  {fade, fileUri}: AudioPayload,
  environment: CueEnvironment,
): string | null {
  if (fade) {
    const hasTarget =
      fade.targetCueId === null || findCue(environment.show, fade.targetCueId);
    return hasTarget ? null : 'Fade target missing';
  }
  if (fileUri === '') {
    return 'No sound chosen';
  }
  return environment.hasSound(fileUri) ? null : 'Sound missing';
}

function hasCurveToSend(
  {trackId, payload: {destination}}: Cue<'curve'>,
  show: ShowDocument,
): boolean {
  const curve = show.curvesByTrackId[trackId];
  if (!destination || !curve || curve.points.length === 0) {
    return false;
  }
  if (destination.type === 'dmx') {
    return true;
  }
  const argument = destination.args[curve.argIndex];
  return argument !== undefined && argument.type !== 's';
}

function hasContentToSend(cue: Cue, show: ShowDocument): boolean {
  switch (cue.kind) {
    case 'dmx':
      return Object.keys(cue.payload.channels).length > 0;
    case 'bulb':
      return cue.payload.lightId !== '';
    case 'ble':
      return (
        cue.payload.bytesHex !== '' &&
        cue.payload.serviceUuid !== '' &&
        cue.payload.characteristicUuid !== ''
      );
    case 'video':
      return cue.payload.action !== 'play' || cue.payload.clip !== '';
    case 'curve':
      return hasCurveToSend(cue, show);
    case 'audio':
    case 'midi':
    case 'osc':
      return true;
  }
}

function findDeviceProblem(
  device: Device,
  {healthByDeviceId}: CueEnvironment,
): string | null {
  const noun = DEVICE_NOUNS[device.kind].short;
  const isOnNetwork = DEVICE_KIND_INFO[device.kind].defaultPort !== null;
  if (isOnNetwork && device.host === null) {
    return `${noun} has no address`;
  }
  const status = healthByDeviceId[device.id]?.status;
  if (status === 'offline') {
    return `${noun} offline`;
  }
  if (device.kind === 'bulb' && device.credential === null) {
    return `${noun} not paired`;
  }
  return status === 'error' ? `${noun} error` : null;
}

function findTargets(cue: Cue, devices: RecordMap<Device>): Device[] {
  const universe = getDmxUniverse(cue);
  return universe === null
    ? getDeviceIds(cue).flatMap(id => devices[id] ?? [])
    : Object.values(devices).filter(device => takesUniverse(device, universe));
}

/** Why the cue would fail, short enough for a row, or null. */
export function findCueProblem(
  cue: Cue,
  environment: CueEnvironment,
): string | null {
  if (cue.kind === 'audio') {
    return findAudioProblem(cue.payload, environment);
  }
  const deviceKind =
    getDmxUniverse(cue) === null ? getTargetDeviceKind(cue) : 'artnet';
  const targets = findTargets(cue, environment.devices);
  if (deviceKind && targets.length === 0) {
    return `No ${DEVICE_NOUNS[deviceKind].full}`;
  }
  if (!hasContentToSend(cue, environment.show)) {
    return 'Nothing to send';
  }
  return (
    targets
      .map(device => findDeviceProblem(device, environment))
      .find(Boolean) ?? null
  );
}

/** `findCueProblem` with a cache, so that an edit rechecks only the cues that it changed. */
export function createProblemFinder(
  devices: RecordMap<Device>,
  healthByDeviceId: RecordMap<DeviceHealth>,
  soundsByUri: RecordMap<Sound>,
) {
  const hasSound = (fileUri: string) => Object.hasOwn(soundsByUri, fileUri);
  const problemByPayload = new WeakMap<Cue['payload'], string | null>();
  return (cue: Cue, show: ShowDocument): string | null => {
    let problem = problemByPayload.get(cue.payload);
    if (problem === undefined) {
      problem = findCueProblem(cue, {
        devices,
        healthByDeviceId,
        hasSound,
        show,
      });
      // A fade's target and a curve's points are outside the payload.
      if (cue.kind !== 'audio' && cue.kind !== 'curve') {
        problemByPayload.set(cue.payload, problem);
      }
    }
    return problem;
  };
}
