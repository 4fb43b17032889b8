import type {Cue, Id, OutputRouter} from '@/types';

/** Asks each player once for its next clip. */
export function createVideoPreloader(outputs: OutputRouter) {
  let preloadedCueByPlayerId: ReadonlyMap<Id, Cue<'video'>> = new Map();

  function preloadClips(cueByPlayerId: ReadonlyMap<Id, Cue<'video'>>): void {
    cueByPlayerId.forEach((cue, playerId) => {
      if (preloadedCueByPlayerId.get(playerId)?.payload !== cue.payload) {
        outputs.preloadVideo({
          ...cue,
          payload: {...cue.payload, playerIds: [playerId]},
        });
      }
    });
    preloadedCueByPlayerId = cueByPlayerId;
  }

  return {preloadClips};
}
