import minBy from 'lodash/minBy';
import type {VideoPong, VideoState} from '@/protocols/video';

const MAX_SAMPLE_COUNT = 16;

interface ClockSample {
  instanceId: string;
  offsetMs: number;
  roundTripMs: number;
}

/** Estimates a player's clock offset from the fastest recent round trip. */
export function createClockEstimator() {
  let samples: ClockSample[] = [];

  return {
    addPong(pong: VideoPong, receivedAtMs: number): void {
      const {instanceId, playerTimeMs, pingSentAtMs} = pong;
      const roundTripMs = receivedAtMs - pingSentAtMs;
      const offsetMs = playerTimeMs - (pingSentAtMs + roundTripMs / 2);
      samples = [...samples, {instanceId, offsetMs, roundTripMs}]
        .filter(sample => sample.instanceId === instanceId)
        .slice(-MAX_SAMPLE_COUNT);
    },
    getEstimate(): VideoState['clock'] {
      const fastest = minBy(samples, sample => sample.roundTripMs);
      return fastest
        ? {instanceId: fastest.instanceId, offsetMs: fastest.offsetMs}
        : null;
    },
  };
}
