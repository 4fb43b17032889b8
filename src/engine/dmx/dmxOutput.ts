import {getDmxUniverse} from '@/document/cueReferences';
import {createRunningAnchor} from '@/engine/anchors';
import type {ActiveCue} from '@/engine/types';
import type {FiredCue, OutputRouter} from '@/types';
import {ALL_CHANNELS_OFF, defineFadeLayer} from './layers';
import type {LayerDefinition} from './layers';
import {createUniverseMixer} from './universeMixer';
import type {LayerOwner, UniverseMixer} from './universeMixer';

const NO_FIRED_CUES: readonly FiredCue[] = [];

export type LevelsByUniverse = ReadonlyMap<number, Uint8Array>;

export interface ReplayedLayer {
  definition: LayerDefinition;
  owner: LayerOwner;
  startAtMs: number;
}

export interface DmxRestore {
  /** The levels before the first of `replayedLayers`. */
  entryLevels: LevelsByUniverse;
  /** Their channels are not reset to `entryLevels`. */
  excludedLayers: readonly LayerDefinition[];
  /** In start order. */
  replayedLayers: readonly ReplayedLayer[];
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
    const excludedIndexes = new Set(
      excludedLayers
        .filter(layer => layer.universe === universe)
        .flatMap(layer => layer.target.channelIndexes),
    );
    const channelIndexes = ALL_CHANNELS_OFF.channelIndexes.filter(
      index => !excludedIndexes.has(index),
    );
    const levels = entryLevels.get(universe) ?? ALL_CHANNELS_OFF.levels;
    getMixer(universe).setLevels({
      channelIndexes,
      levels: channelIndexes.map(index => levels[index]),
    });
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

    restoreLevels(restore: DmxRestore): void {
      mixerByUniverse.forEach((_mixer, universe) =>
        resetToEntryLevels(universe, restore),
      );
      for (const {definition, owner, startAtMs} of restore.replayedLayers) {
        getMixer(definition.universe).addLayer(definition, owner, startAtMs);
      }
      mixerByUniverse.forEach((_mixer, universe) => markChanged(universe));
    },

    getFinalLevels(): LevelsByUniverse {
      return new Map(
        [...mixerByUniverse].map(([universe, mixer]) => [
          universe,
          mixer.getFinalLevels(),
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
