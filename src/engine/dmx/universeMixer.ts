import {DMX_CHANNEL_COUNT} from '@/config/limits';
import {TIME_EPSILON_MS} from '@/engine/anchors';
import type {TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';
import type {ChannelLevels, LayerDefinition} from './layers';

// Levels are mixed in 16.16 fixed point: an interpreter may box each float.
const FIXED_POINT_ONE = 0x10000;
const FIXED_POINT_HALF = 0x8000;
const ZERO_LEVELS = new Uint8Array(DMX_CHANNEL_COUNT);

export interface LayerOwner {
  readonly elapsed: TimeAnchor;
}

interface ChannelRamp {
  channelIndex: number;
  /** Fixed point, plus one half so that truncation rounds to nearest. */
  start: number;
  delta: number;
}

interface Layer {
  definition: LayerDefinition;
  owner: LayerOwner;
  /** Only the channels that no later cue has taken. */
  ramps: readonly ChannelRamp[];
}

export type UniverseMixer = ReturnType<typeof createUniverseMixer>;

function writeLayer(output: Uint8Array, layer: Layer, elapsedMs: number): void {
  const {ramps, definition} = layer;
  const progress = Math.round(
    definition.getProgress(elapsedMs) * FIXED_POINT_ONE,
  );
  for (let index = ramps.length - 1; index >= 0; index--) {
    const ramp = ramps[index];
    output[ramp.channelIndex] = (ramp.start + ramp.delta * progress) >> 16;
  }
}

function isInstantChange(definition: LayerDefinition): boolean {
  return (
    !definition.isTemporary &&
    definition.durationMs === 0 &&
    definition.getProgress(0) === 1
  );
}

/** The levels of one universe: held levels, overlaid by each active layer in start order. */
export function createUniverseMixer() {
  const heldLevels = new Uint8Array(DMX_CHANNEL_COUNT);
  const frame = new Uint8Array(DMX_CHANNEL_COUNT);
  let layers: readonly Layer[] = [];

  function removeLayer(layer: Layer, elapsedMs: number): void {
    if (!layer.definition.isTemporary) {
      writeLayer(heldLevels, layer, elapsedMs);
    }
    layers = layers.filter(other => other !== layer);
  }

  function removeChannelsFromLayers(channelIndexes: readonly number[]): void {
    if (layers.length === 0) {
      return;
    }
    const removedIndexes = new Set(channelIndexes);
    for (const layer of layers) {
      layer.ramps = layer.ramps.filter(
        ramp => !removedIndexes.has(ramp.channelIndex),
      );
    }
    layers = layers.filter(layer => layer.ramps.length > 0);
  }

  /** The next call overwrites the returned array. */
  function renderFrame(atMs: number): Uint8Array {
    frame.set(heldLevels);
    for (const layer of layers) {
      const elapsedMs = readAnchor(layer.owner.elapsed, atMs);
      const hasEnded =
        elapsedMs + TIME_EPSILON_MS >= layer.definition.durationMs;
      if (hasEnded) {
        removeLayer(layer, elapsedMs);
      }
      if (!hasEnded || !layer.definition.isTemporary) {
        writeLayer(frame, layer, elapsedMs);
      }
    }
    return frame;
  }

  function setLevels({channelIndexes, levels}: ChannelLevels): void {
    removeChannelsFromLayers(channelIndexes);
    for (let index = 0; index < channelIndexes.length; index++) {
      heldLevels[channelIndexes[index]] = levels[index];
    }
  }

  function addLayer(
    definition: LayerDefinition,
    owner: LayerOwner,
    startAtMs: number,
  ): void {
    if (isInstantChange(definition)) {
      setLevels(definition.target);
      return;
    }
    const {channelIndexes, levels} = definition.target;
    const liveLevels = renderFrame(startAtMs);
    const startLevels = definition.startsFromLiveLevel
      ? liveLevels
      : ZERO_LEVELS;
    const ramps = channelIndexes.map((channelIndex, index) => ({
      channelIndex,
      start: startLevels[channelIndex] * FIXED_POINT_ONE + FIXED_POINT_HALF,
      delta: levels[index] - startLevels[channelIndex],
    }));
    if (!definition.isTemporary) {
      removeChannelsFromLayers(channelIndexes);
    }
    layers = [...layers, {definition, owner, ramps}];
  }

  /** Holds or releases the layer of `owner`. Returns false if it has none. */
  function endLayer(owner: LayerOwner, atMs: number): boolean {
    const layer = layers.find(candidate => candidate.owner === owner);
    if (layer) {
      removeLayer(layer, readAnchor(owner.elapsed, atMs));
    }
    return layer !== undefined;
  }

  /** The levels that will be held once every layer has ended. */
  function getFinalLevels(): Uint8Array {
    const finalLevels = heldLevels.slice();
    for (const layer of layers) {
      if (!layer.definition.isTemporary) {
        writeLayer(finalLevels, layer, layer.definition.durationMs);
      }
    }
    return finalLevels;
  }

  return {renderFrame, setLevels, addLayer, endLayer, getFinalLevels};
}
