import once from 'lodash/once';
import times from 'lodash/times';
import {
  AudioContext,
  AudioManager,
  decodeAudioData,
} from 'react-native-audio-api';
import type {AppLifecycle, AudioDriver, Clock, DecodedSound} from '@/types';
import {createAudioVoice} from './audioVoice';
import {getSoundPath, toFileUrl} from './paths';

interface AudioDriverOptions {
  clock: Clock;
  lifecycle: AppLifecycle;
}

async function decodeSound(
  fileUri: string,
  sampleRateHz: number,
): Promise<DecodedSound> {
  // Without file://, an Android release build looks for a bundled asset.
  const fileUrl = toFileUrl(getSoundPath(fileUri));
  const buffer = await decodeAudioData(fileUrl, sampleRateHz);
  return {
    durationMs: buffer.duration * 1000,
    channels: times(buffer.numberOfChannels, index =>
      buffer.getChannelData(index),
    ),
  };
}

export function createAudioDriver({
  clock,
  lifecycle,
}: AudioDriverOptions): AudioDriver {
  const listeners = new Set<(phase: 'began' | 'ended') => void>();
  let isInterrupted = false;

  // Lazy, because opening the output stops other apps' audio.
  const getContext = once(() => {
    // The playback category ignores silent mode.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    });
    AudioManager.observeAudioInterruptions(true);
    AudioManager.addSystemEventListener('interruption', ({type}) =>
      type === 'began' ? setInterrupted(true) : recoverOutput(),
    );
    // The system reports no end when another app took over the output.
    lifecycle.subscribeToForeground(recoverOutput);
    return new AudioContext();
  });

  function setInterrupted(value: boolean): void {
    if (isInterrupted !== value) {
      isInterrupted = value;
      listeners.forEach(listener => listener(value ? 'began' : 'ended'));
    }
  }

  /** Observing interruptions disables the library's automatic resume. */
  async function resumeOutput(): Promise<void> {
    await getContext().resume();
    if (isInterrupted) {
      // On Android this requests audio focus again.
      AudioManager.observeAudioInterruptions(true);
      setInterrupted(false);
    }
  }

  function recoverOutput(): void {
    resumeOutput().catch(() => setInterrupted(true));
  }

  return {
    async openVoice(options) {
      const context = getContext();
      if (isInterrupted || context.state !== 'running') {
        await resumeOutput();
      }
      return createAudioVoice({...options, context, clock});
    },
    decodeSound,
    subscribeToInterruptions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
