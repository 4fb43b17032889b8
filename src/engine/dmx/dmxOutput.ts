import {getDmxUniverse} from '@/document/cueReferences';
import {createRunningAnchor} from '@/engine/anchors';
import type {ActiveCue} from '@/engine/types';
import type {FiredCue, OutputRouter} from '@/types';
import {readAnchor} from '@/utils/clock';
import {defineFadeLayer} from './layers';
import type {LayerDefinition} from './layers';
import {
  createChannelMask,
  createUniverseWords,
  omitChannels,
  packUniverse,
} from './packedLevels';
import {createUniverseMixer, hasLayerEnded} from './universeMixer';
import type {LayerOwner, UniverseMixer} from './universeMixer';

const NO_FIRED_CUES: readonly FiredCue[] = [];
const ALL_CHANNELS_OFF = packUniverse(createUniverseWords());

export type LevelsByUniverse = ReadonlyMap<number, Int32Array>;

export interface ReplayedLayer {
  definition: LayerDefinition;
  owner: LayerOwner;
  startAtMs: number;
}

interface DmxRestore {
  /** The levels before the first of `replayedLayers`. */
  entryLevels: LevelsByUniverse;
  /** Their channels are not reset to `entryLevels`. */
  excludedLayers: readonly LayerDefinition[];
  /** In start order. */
  replayedLayers: readonly ReplayedLayer[];
}

/**
 * The layers that must be replayed on their clocks: curves, and fades that are
 * running at `nowMs` or when another such fade starts. Of the rest, only the
 * result matters.
 */
function findTimedLayers(
  layers: readonly ReplayedLayer[],
  nowMs: number,
): Set<ReplayedLayer> {
  const timedLayers = new Set<ReplayedLayer>();
  let readAtMs = nowMs;
  for (const layer of [...layers].reverse()) {
    const {definition, owner, startAtMs} = layer;
    if (!definition.isFade) {
      timedLayers.add(layer);
    } else if (
      !hasLayerEnded(definition, readAnchor(owner.elapsed, readAtMs))
    ) {
      timedLayers.add(layer);
      readAtMs = startAtMs;
    }
  }
  return timedLayers;
}

/** Keeps a mixer for each universe in use, and sends their frames. */
export function createDmxOutput(outputs: OutputRouter) {
  const mixerByUniverse = new Map<number, UniverseMixer>();
  /** Has an entry for each universe that changed since its last frame. */
  const unsentCuesByUniverse = new Map<number, FiredCue[]>();

  function getMixer(universe: number): UniverseMixer {
    let mixer = mixerByUniverse.get(universe);
    if (!mixer) {
      mixer = createUniverseMixer();
      mixerByUniverse.set(universe, mixer);
    }
    return mixer;
  }

  function markChanged(universe: number, firedCue?: FiredCue): void {
    const unsentCues = unsentCuesByUniverse.get(universe) ?? [];
    unsentCuesByUniverse.set(universe, unsentCues);
    if (firedCue) {
      unsentCues.push(firedCue);
    }
  }

  function resetToEntryLevels(
    universe: number,
    {entryLevels, excludedLayers}: DmxRestore,
  ): void {
    const excludedMask = createChannelMask(
      excludedLayers
        .filter(layer => layer.universe === universe)
        .flatMap(layer => layer.target),
    );
    const levels = packUniverse(
      entryLevels.get(universe) ?? createUniverseWords(),
    );
    getMixer(universe).setLevels(omitChannels(levels, excludedMask));
  }

  function replayLayers(layers: readonly ReplayedLayer[], nowMs: number): void {
    const timedLayers = findTimedLayers(layers, nowMs);
    for (const layer of layers) {
      const {definition, owner, startAtMs} = layer;
      const mixer = getMixer(definition.universe);
      if (timedLayers.has(layer)) {
        mixer.addLayer(definition, owner, startAtMs);
      } else if (!definition.isTemporary) {
        mixer.setLevels(definition.target);
      }
    }
  }

  return {
    isLive: () => mixerByUniverse.size > 0,

    startCue(activeCue: ActiveCue, definition: LayerDefinition): void {
      getMixer(definition.universe).addLayer(
        definition,
        activeCue,
        activeCue.dueAtMs,
      );
      markChanged(definition.universe, activeCue);
    },

    endCue(activeCue: ActiveCue, atMs: number): void {
      const universe = getDmxUniverse(activeCue.cue);
      if (
        universe !== null &&
        mixerByUniverse.get(universe)?.endLayer(activeCue, atMs)
      ) {
        markChanged(universe);
      }
    },

    startUniverses(universes: readonly number[]): void {
      universes.forEach(universe => markChanged(universe));
    },

    fadeToZero(fadeMs: number, nowMs: number): void {
      const owner = {elapsed: createRunningAnchor(0, nowMs)};
      mixerByUniverse.forEach((mixer, universe) => {
        mixer.addLayer(
          defineFadeLayer(universe, ALL_CHANNELS_OFF, fadeMs),
          owner,
          nowMs,
        );
        markChanged(universe);
      });
    },

    restoreLevels(restore: DmxRestore, nowMs: number): void {
      mixerByUniverse.forEach((_mixer, universe) =>
        resetToEntryLevels(universe, restore),
      );
      replayLayers(restore.replayedLayers, nowMs);
      mixerByUniverse.forEach((_mixer, universe) => markChanged(universe));
    },

    getFinalLevels(): LevelsByUniverse {
      return new Map(
        [...mixerByUniverse].map(([universe, mixer]) => [
          universe,
          mixer.getFinalWords(),
        ]),
      );
    },

    sendChangedFrames(nowMs: number): void {
      unsentCuesByUniverse.forEach((firedCues, universe) =>
        outputs.sendDmxFrame(
          universe,
          getMixer(universe).renderFrame(nowMs),
          firedCues,
        ),
      );
      unsentCuesByUniverse.clear();
    },

    sendAllFrames(nowMs: number): void {
      mixerByUniverse.forEach((mixer, universe) =>
        outputs.sendDmxFrame(universe, mixer.renderFrame(nowMs), NO_FIRED_CUES),
      );
    },
  };
}
