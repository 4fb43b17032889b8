import {createDefaultPayload} from '@/document/defaults';
import type {
  AudioPayload,
  BulbPayload,
  CueContent,
  CueKind,
  CurvePoint,
  MidiPayload,
  OscArgument,
  PayloadByKind,
  Sound,
  VideoPayload,
} from '@/types';
import {STAGE_BLE_DEVICE} from '../addresses';
import {FIXTURE_PATCH} from '../stage/fixturePatch';
import {SAMPLE_DEVICES} from './sampleDevices';

/** What a sample cue sends, and on which track. */
export interface CueAction {
  trackName: string;
  durationMs: number;
  content: CueContent;
  points?: CurvePoint[];
}

export interface CueSpec extends CueAction {
  name: string;
  startMs: number;
  notes?: string;
  /** Links the cue to the template of the same name. */
  isLinked?: boolean;
}

type Rgb = readonly number[];

const {spotChannel, washStartChannels, strobeChannel} = FIXTURE_PATCH;

function createAction<Kind extends CueKind>(
  trackName: string,
  kind: Kind,
  fields: Partial<PayloadByKind[Kind]>,
  durationMs = 0,
): CueAction {
  const defaults = createDefaultPayload(kind, SAMPLE_DEVICES);
  const content = {kind, payload: {...defaults, ...fields}} as CueContent;
  return {trackName, durationMs, content};
}

export function playSound(
  trackName: string,
  {fileUri, fileName, durationMs}: Sound,
  fields: Partial<AudioPayload> = {},
): CueAction {
  return createAction(
    trackName,
    'audio',
    {fileUri, fileName, gainDb: -6, ...fields},
    durationMs,
  );
}

export function fadeAllSounds(durationMs: number): CueAction {
  const fade = {targetCueId: null, stop: true};
  return createAction('Music', 'audio', {fade}, durationMs);
}

/** `colors` repeat across the washes, from left to right. */
export function setWash(colors: Rgb[], fadeMs: number): CueAction {
  const channels = Object.fromEntries(
    washStartChannels.flatMap((redChannel, washIndex) =>
      colors[washIndex % colors.length].map((level, offset) => [
        redChannel + offset,
        level,
      ]),
    ),
  );
  const fields = {channels, fadeMs, rgbStartChannels: washStartChannels};
  return createAction('Front wash', 'dmx', fields, fadeMs);
}

export function setSpot(level: number, fadeMs: number): CueAction {
  const channels = {[spotChannel]: level};
  return createAction('Spot', 'dmx', {channels, fadeMs}, fadeMs);
}

export function flashStrobe(durationMs: number): CueAction {
  const fields = {channels: {[strobeChannel]: 220}, releaseAtEnd: true};
  return createAction('Strobe', 'dmx', fields, durationMs);
}

export function sendOsc(address: string, ...args: OscArgument[]): CueAction {
  return createAction('Projection', 'osc', {address, args});
}

export function sendMidi(
  fields: Partial<MidiPayload>,
  durationMs?: number,
): CueAction {
  return createAction('Keys', 'midi', fields, durationMs);
}

export function setLamp(
  fields: Partial<BulbPayload>,
  transitionMs: number,
): CueAction {
  const light = {lightId: '1', lightName: 'Table lamp', transitionMs};
  return createAction(
    'Table lamp',
    'bulb',
    {...light, ...fields},
    transitionMs,
  );
}

export function controlVideo(
  action: VideoPayload['action'],
  clip: string,
): CueAction {
  const {leftScreen, rightScreen} = SAMPLE_DEVICES;
  const playerIds = [leftScreen.id, rightScreen.id];
  return createAction('Screens', 'video', {playerIds, action, clip});
}

export function fireConfetti(): CueAction {
  const {serviceUuid, characteristicUuid} = STAGE_BLE_DEVICE;
  const fields = {serviceUuid, characteristicUuid, bytesHex: '01 FF'};
  return createAction('Confetti', 'ble', fields);
}

/** A Bézier curve through evenly spaced `levels`, on the spot's channel. */
export function animateSpot(levels: number[], intervalMs: number): CueAction {
  const points = levels.map<CurvePoint>((v, index) => ({
    tMs: index * intervalMs,
    v,
    inHandle: {dt: -intervalMs / 3, dv: 0},
    outHandle: {dt: intervalMs / 3, dv: 0},
    interp: 'bezier',
  }));
  const destination = {
    type: 'dmx',
    universe: FIXTURE_PATCH.universe,
    channel: spotChannel,
    minValue: 0,
    maxValue: 255,
  } as const;
  const durationMs = (levels.length - 1) * intervalMs;
  return {...createAction('Spot', 'curve', {destination}, durationMs), points};
}
