import {RANGES} from '@/config/limits';
import type {
  AudioPayload,
  BulbPayload,
  CueContent,
  CurvePayload,
  DmxPayload,
  MidiPayload,
  OscArgument,
  ShowDocument,
  VideoPayload,
} from '@/types';
import {formatNumberRanges} from '@/utils/numberRanges';

import {findCue} from './cueSearch';

const NOTE_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');
const MAX_LISTED_CHANNEL_RANGES = 4;

function joinParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeFade(fadeMs: number): string | false {
  return fadeMs > 0 && `${fadeMs / 1000} s fade`;
}

/** Only 0 reads as 0%. */
function formatPercent(value: number, maxValue: number): string {
  return `${Math.max(Math.sign(value), Math.round((value / maxValue) * 100))}%`;
}

/** `channels` are ascending. Consecutive ones merge: "Ch 1-6, 12". */
function describeChannels(channels: readonly number[]): string {
  const rangesText = formatNumberRanges(channels);
  return rangesText.split(',').length > MAX_LISTED_CHANNEL_RANGES
    ? `${channels.length} channels`
    : `Ch ${rangesText}`;
}

function describeDmx({
  universe,
  channels,
  fadeMs,
  releaseAtEnd,
}: DmxPayload): string {
  const levels = Object.values(channels);
  if (levels.length === 0) {
    return 'No channels';
  }
  const channelText = describeChannels(Object.keys(channels).map(Number));
  const hasOneLevel = levels.every(level => level === levels[0]);
  return joinParts([
    universe > 0 && `Universe ${universe}`,
    hasOneLevel
      ? `${channelText} at ${formatPercent(levels[0], RANGES.dmxLevel.max)}`
      : channelText,
    describeFade(fadeMs),
    releaseAtEnd && 'releases',
  ]);
}

function describeAudio(
  payload: AudioPayload,
  show: ShowDocument | null,
): string {
  const {fade, gainDb} = payload;
  const gainText = `${gainDb > 0 ? '+' : ''}${gainDb} dB`;
  if (!fade) {
    return joinParts([
      payload.fileName || payload.fileUri || 'No sound',
      gainDb !== 0 && gainText,
      payload.loop && 'loop',
    ]);
  }
  let targetText = 'all sounds';
  if (fade.targetCueId !== null) {
    const target = show && findCue(show, fade.targetCueId);
    targetText = target
      ? `${target.number} ${target.name}`.trim()
      : 'a deleted cue';
  }
  return fade.stop
    ? `Fade out ${targetText}`
    : `Fade ${targetText} to ${gainText}`;
}

function describeOscArgument({type, value}: OscArgument): string {
  return type === 's' ? `“${value}”` : String(value);
}

function describeMidi({type, channel, data1, data2}: MidiPayload): string {
  const noteName = `${NOTE_NAMES[data1 % 12]}${Math.floor(data1 / 12) - 1}`;
  const messageText = {
    note: `Note ${data1} (${noteName})`,
    cc: `CC ${data1} = ${data2}`,
    pc: `Program ${data1}`,
  }[type];
  return joinParts([messageText, `Ch ${channel}`]);
}

function describeBulb({
  lightId,
  lightName,
  on,
  bri,
  transitionMs,
}: BulbPayload): string {
  if (lightId === '') {
    return 'No light';
  }
  const stateText = on
    ? `at ${formatPercent(bri, RANGES.bulbBrightness.max)}`
    : 'off';
  return joinParts([
    `${lightName || `Light ${lightId}`} ${stateText}`,
    describeFade(transitionMs),
  ]);
}

function describeVideo({action, clip, atMs}: VideoPayload): string {
  if (action === 'stop') {
    return 'Stop video';
  }
  if (action === 'seek') {
    return `Seek ${clip || 'video'} to ${atMs / 1000} s`;
  }
  return clip === ''
    ? 'No clip'
    : joinParts([`Play ${clip}`, atMs > 0 && `from ${atMs / 1000} s`]);
}

function describeCurve({destination}: CurvePayload): string {
  if (!destination) {
    return 'No destination';
  }
  return destination.type === 'osc'
    ? `Curve to ${destination.address}`
    : joinParts([
        `Curve to Ch ${destination.channel}`,
        destination.universe > 0 && `Universe ${destination.universe}`,
      ]);
}

/** One short line. `show` names a fade's target, and is null for a template. */
export function describePayload(
  content: CueContent,
  show: ShowDocument | null,
): string {
  switch (content.kind) {
    case 'audio':
      return describeAudio(content.payload, show);
    case 'dmx':
      return describeDmx(content.payload);
    case 'osc':
      return [
        content.payload.address,
        ...content.payload.args.map(describeOscArgument),
      ].join(' ');
    case 'midi':
      return describeMidi(content.payload);
    case 'bulb':
      return describeBulb(content.payload);
    case 'ble':
      return content.payload.bytesHex
        ? `Write ${content.payload.bytesHex}`
        : 'No bytes';
    case 'video':
      return describeVideo(content.payload);
    case 'curve':
      return describeCurve(content.payload);
  }
}
