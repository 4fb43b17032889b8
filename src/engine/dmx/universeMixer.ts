import {TIME_EPSILON_MS} from '@/engine/anchors';
import type {TimeAnchor} from '@/types';
import {readAnchor} from '@/utils/clock';
import type {LayerDefinition} from './layers';
import {
  createChannelMask,
  createPackedRamp,
  createUniverseWords,
  getRampStep,
  omitChannels,
  writeLevels,
  writeRamp,
} from './packedLevels';
import type {PackedLevels, PackedRamp} from './packedLevels';

const ZERO_WORDS = createUniverseWords();

export interface LayerOwner {
  readonly elapsed: TimeAnchor;
}

interface Layer {
  definition: LayerDefinition;
  owner: LayerOwner;
  /** Only the channels that no later cue has taken. */
  ramp: PackedRamp;
  /** The step of `ramp` in the newest frame. */
  step: number;
}

export type UniverseMixer = ReturnType<typeof createUniverseMixer>;

export function hasLayerEnded(
  definition: LayerDefinition,
  elapsedMs: number,
): boolean {
  return elapsedMs + TIME_EPSILON_MS >= definition.durationMs;
}

function getLayerStep({definition}: Layer, elapsedMs: number): number {
  return getRampStep(definition.getProgress(elapsedMs));
}

function writeLayer(output: Int32Array, layer: Layer, elapsedMs: number): void {
  writeRamp(output, layer.ramp, getLayerStep(layer, elapsedMs));
}

function isInstantChange(definition: LayerDefinition): boolean {
  return (
    definition.isFade && !definition.isTemporary && definition.durationMs === 0
  );
}

/** The levels of one universe: held levels, overlaid by each active layer in start order. */
export function createUniverseMixer() {
  const heldWords = createUniverseWords();
  const frameWords = createUniverseWords();
  const frame = new Uint8Array(frameWords.buffer);
  let layers: readonly Layer[] = [];
  let isFrameStale = false;

  function removeLayer(layer: Layer, elapsedMs: number): void {
    if (!layer.definition.isTemporary) {
      writeLayer(heldWords, layer, elapsedMs);
    }
    layers = layers.filter(other => other !== layer);
    isFrameStale = true;
  }

  function removeChannelsFromLayers(channels: PackedLevels): void {
    if (layers.length > 0) {
      const channelMask = createChannelMask(channels);
      layers = layers
        .map(layer => ({...layer, ramp: omitChannels(layer.ramp, channelMask)}))
        .filter(layer => layer.ramp.length > 0);
    }
  }

  function advanceLayer(layer: Layer, atMs: number): void {
    const elapsedMs = readAnchor(layer.owner.elapsed, atMs);
    const step = getLayerStep(layer, elapsedMs);
    if (hasLayerEnded(layer.definition, elapsedMs)) {
      removeLayer(layer, elapsedMs);
    } else if (step !== layer.step) {
      layer.step = step;
      isFrameStale = true;
    }
  }

  /** Also removes the layers that have ended. The next call overwrites the returned array. */
  function renderFrame(atMs: number): Uint8Array {
    layers.forEach(layer => advanceLayer(layer, atMs));
    // A slow or paused fade stays on one step for several frames.
    if (isFrameStale) {
      isFrameStale = false;
      frameWords.set(heldWords);
      layers.forEach(({ramp, step}) => writeRamp(frameWords, ramp, step));
    }
    return frame;
  }

  function setLevels(levels: PackedLevels): void {
    removeChannelsFromLayers(levels);
    writeLevels(heldWords, levels);
    isFrameStale = true;
  }

  function addLayer(
    definition: LayerDefinition,
    owner: LayerOwner,
    startAtMs: number,
  ): void {
    const {target, isFade, isTemporary} = definition;
    if (isInstantChange(definition)) {
      setLevels(target);
      return;
    }
    renderFrame(startAtMs);
    const ramp = createPackedRamp(isFade ? frameWords : ZERO_WORDS, target);
    if (!isTemporary) {
      removeChannelsFromLayers(target);
    }
    layers = [...layers, {definition, owner, ramp, step: 0}];
    isFrameStale = true;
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
  function getFinalWords(): Int32Array {
    const finalWords = heldWords.slice();
    for (const layer of layers) {
      if (!layer.definition.isTemporary) {
        writeLayer(finalWords, layer, layer.definition.durationMs);
      }
    }
    return finalWords;
  }

  return {renderFrame, setLevels, addLayer, endLayer, getFinalWords};
}
