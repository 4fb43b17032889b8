import noop from 'lodash/noop';
import type {AudioDriver, Clock} from '@/types';
import {
  applyGainEnvelope,
  readAudioClock,
  toAudioTimeSeconds,
} from '@/utils/audioParam';
import {readSoundFile} from './browserFiles';

// Ten decoded minutes take 230 MB.
const MAX_CACHED_BUFFER_COUNT = 8;

async function decodeFile(
  context: BaseAudioContext,
  fileUri: string,
): Promise<AudioBuffer> {
  const file = await readSoundFile(fileUri);
  return context.decodeAudioData(await file.arrayBuffer());
}

export function createWebAudio(clock: Clock): AudioDriver {
  const context = new AudioContext();
  // Ordered from least to most recently used.
  const cachedBuffers = new Map<string, AudioBuffer>();

  // Browsers suspend a context until the user has interacted with the page.
  for (const eventName of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(eventName, resumeContext, {capture: true});
  }

  function resumeContext(): void {
    if (context.state === 'suspended') {
      context.resume();
    }
  }

  async function loadBuffer(fileUri: string): Promise<AudioBuffer> {
    const buffer =
      cachedBuffers.get(fileUri) ?? (await decodeFile(context, fileUri));
    cachedBuffers.delete(fileUri);
    cachedBuffers.set(fileUri, buffer);
    if (cachedBuffers.size > MAX_CACHED_BUFFER_COUNT) {
      const [oldestFileUri] = cachedBuffers.keys();
      cachedBuffers.delete(oldestFileUri);
    }
    return buffer;
  }

  return {
    async openVoice({fileUri, offsetMs, loop}) {
      const buffer = await loadBuffer(fileUri);
      const source = new AudioBufferSourceNode(context, {buffer, loop});
      const gainNode = new GainNode(context, {gain: 0});
      let isStarted = false;
      source.connect(gainNode).connect(context.destination);
      return {
        fileDurationMs: buffer.duration * 1000,
        start(atMs) {
          const reading = readAudioClock(clock, context);
          source.start(toAudioTimeSeconds(atMs, reading), offsetMs / 1000);
          isStarted = true;
        },
        setGainEnvelope(points) {
          const reading = readAudioClock(clock, context);
          applyGainEnvelope(gainNode.gain, points, reading);
        },
        close() {
          gainNode.disconnect();
          if (isStarted) {
            source.stop();
          }
        },
      };
    },

    async decodeSound(fileUri, sampleRateHz) {
      const resampler = new OfflineAudioContext(1, 1, sampleRateHz);
      const buffer = await decodeFile(resampler, fileUri);
      return {
        durationMs: buffer.duration * 1000,
        channels: Array.from({length: buffer.numberOfChannels}, (_, index) =>
          buffer.getChannelData(index),
        ),
      };
    },

    subscribeToInterruptions: () => noop,
  };
}
