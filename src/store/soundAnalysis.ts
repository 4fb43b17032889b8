import type {Rig, Scheduler, Waveform} from '@/types';
import {UserError} from '@/utils/errors';

const SAMPLE_RATE_HZ = 8000;
const PEAK_INTERVAL_MS = 20;
const SAMPLES_PER_PEAK = (SAMPLE_RATE_HZ * PEAK_INTERVAL_MS) / 1000;
const MAX_PEAK = 255;
const MAX_SLICE_MS = 2;
const SLICE_GAP_MS = 1;

interface SoundAnalysis {
  durationMs: number;
  waveform: Waveform;
}

interface AnalysisOptions {
  rig: Pick<Rig, 'audio' | 'clock'>;
  scheduler: Scheduler;
  fileUri: string;
}

function computePeak(
  channels: readonly Float32Array[],
  peakIndex: number,
): number {
  const startIndex = peakIndex * SAMPLES_PER_PEAK;
  let amplitude = 0;
  for (const samples of channels) {
    const endIndex = Math.min(startIndex + SAMPLES_PER_PEAK, samples.length);
    for (let index = startIndex; index < endIndex; index++) {
      // Comparisons avoid two Math calls per sample, which an interpreter does not inline.
      const sample = samples[index];
      if (sample > amplitude) {
        amplitude = sample;
      } else if (-sample > amplitude) {
        amplitude = -sample;
      }
    }
  }
  return Math.min(MAX_PEAK, Math.round(amplitude * MAX_PEAK));
}

/** Works in short slices, so that cues stay on time. Rejects if `fileUri` cannot be decoded. */
export async function analyzeSound({
  rig,
  scheduler,
  fileUri,
}: AnalysisOptions): Promise<SoundAnalysis> {
  const {durationMs, channels} = await rig.audio.decodeSound(
    fileUri,
    SAMPLE_RATE_HZ,
  );
  if (!(durationMs > 0) || channels.length === 0) {
    throw new UserError('It holds no audio.');
  }
  const peaks = new Uint8Array(
    Math.ceil(channels[0].length / SAMPLES_PER_PEAK),
  );
  let sliceStartedAtMs = rig.clock.now();
  for (let peakIndex = 0; peakIndex < peaks.length; peakIndex++) {
    peaks[peakIndex] = computePeak(channels, peakIndex);
    if (rig.clock.now() - sliceStartedAtMs >= MAX_SLICE_MS) {
      await new Promise<void>(resolve =>
        scheduler.scheduleAfter(SLICE_GAP_MS, resolve),
      );
      sliceStartedAtMs = rig.clock.now();
    }
  }
  return {
    durationMs: Math.round(durationMs),
    waveform: {peakIntervalMs: PEAK_INTERVAL_MS, peaks},
  };
}
