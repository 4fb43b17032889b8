import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {DMX_CHANNEL_COUNT, RANGES} from '@/config/limits';
import {sampleCurve} from '@/document/curves/sampleCurve';
import type {
  Cue,
  CurvePoint,
  DmxCurveDestination,
  DmxPayload,
  ShowDocument,
} from '@/types';

/** Parallel arrays. A channel index is the channel number minus 1. */
export interface ChannelLevels {
  channelIndexes: readonly number[];
  levels: readonly number[];
}

/** What one cue does to one universe over time. */
export interface LayerDefinition {
  universe: number;
  target: ChannelLevels;
  /** Whether progress 0 means the live level; otherwise it means level 0. */
  startsFromLiveLevel: boolean;
  /** The layer leaves the levels beneath it intact, and uncovers them when it ends. */
  isTemporary: boolean;
  /** Elapsed time after which the layer ends. */
  durationMs: number;
  /** From 0 to 1, where 1 means `target`. */
  getProgress(elapsedMs: number): number;
}

export const ALL_CHANNELS_OFF: ChannelLevels = {
  channelIndexes: range(DMX_CHANNEL_COUNT),
  levels: range(DMX_CHANNEL_COUNT).fill(0),
};

const channelLevelsCache = new WeakMap<DmxPayload, ChannelLevels>();

function getChannelLevels(payload: DmxPayload): ChannelLevels {
  let channelLevels = channelLevelsCache.get(payload);
  if (!channelLevels) {
    channelLevels = {
      channelIndexes: Object.keys(payload.channels).map(
        channel => Number(channel) - 1,
      ),
      levels: Object.values(payload.channels),
    };
    channelLevelsCache.set(payload, channelLevels);
  }
  return channelLevels;
}

export function defineFadeLayer(
  universe: number,
  target: ChannelLevels,
  fadeMs: number,
): LayerDefinition {
  return {
    universe,
    target,
    startsFromLiveLevel: true,
    isTemporary: false,
    durationMs: fadeMs,
    getProgress: elapsedMs =>
      fadeMs > 0 ? clamp(elapsedMs / fadeMs, 0, 1) : 1,
  };
}

function defineCurveLayer(
  {universe, channel, minValue, maxValue}: DmxCurveDestination,
  points: readonly CurvePoint[],
  durationMs: number,
): LayerDefinition {
  return {
    universe,
    target: {channelIndexes: [channel - 1], levels: [RANGES.dmxLevel.max]},
    startsFromLiveLevel: false,
    isTemporary: false,
    durationMs,
    getProgress(elapsedMs) {
      const value = sampleCurve(points, Math.min(elapsedMs, durationMs));
      return value === minValue
        ? 0
        : clamp((value - minValue) / (maxValue - minValue), 0, 1);
    },
  };
}

/** Null when `cue` does not drive DMX. */
export function defineCueLayer(
  show: ShowDocument,
  cue: Cue,
): LayerDefinition | null {
  if (cue.kind === 'dmx') {
    const {universe, fadeMs, releaseAtEnd} = cue.payload;
    const fade = defineFadeLayer(
      universe,
      getChannelLevels(cue.payload),
      fadeMs,
    );
    return releaseAtEnd
      ? {...fade, isTemporary: true, durationMs: cue.durationMs}
      : fade;
  }
  if (cue.kind !== 'curve' || cue.payload.destination?.type !== 'dmx') {
    return null;
  }
  const points = show.curvesByTrackId[cue.trackId]?.points ?? [];
  return points.length > 0
    ? defineCurveLayer(cue.payload.destination, points, cue.durationMs)
    : null;
}
