import {GainNode} from 'react-native-audio-api';
import type {AudioContext, AudioTagHandle} from 'react-native-audio-api';
import type {AudioVoice, Clock, GainPoint, VoiceOptions} from '@/types';
import {
  applyGainEnvelope,
  readAudioClock,
  toAudioTimeSeconds,
} from '@/utils/audioParam';
import {getSoundPath} from './paths';

const PRIMING_DELAY_SECONDS = 365 * 24 * 60 * 60;

interface AudioVoiceOptions extends VoiceOptions {
  context: AudioContext;
  clock: Clock;
}

/**
 * Streams from disk, because ten decoded minutes take 230 MB. The library
 * exposes streaming only through its `<Audio>` component, so this function, and
 * no other, uses that component's internal factory and handle.
 */
function openFileStream({context, fileUri, loop}: AudioVoiceOptions) {
  const source = context.context.createFileSource({
    source: getSoundPath(fileUri),
    loop,
  });
  // A missing or undecodable file has duration 0 and raises no error.
  if (!source?.duration) {
    throw new Error(`Sound file "${fileUri}" is missing or cannot be decoded`);
  }
  const handle = {getFileSourceNode: () => source} as unknown as AudioTagHandle;
  return {source, outputNode: context.createMediaElementSource(handle)};
}

export function createAudioVoice(options: AudioVoiceOptions): AudioVoice {
  const {context, clock, offsetMs} = options;
  const {source, outputNode} = openFileStream(options);
  const gainNode = new GainNode(context, {gain: 0});
  outputNode.connect(gainNode).connect(context.destination);

  // The first start() launches the decoder thread, which seeks and fills its buffer.
  source.seekToTime(offsetMs / 1000);
  source.start(context.currentTime + PRIMING_DELAY_SECONDS);

  function setGainEnvelope(points: readonly GainPoint[]): void {
    applyGainEnvelope(gainNode.gain, points, readAudioClock(clock, context));
  }

  let isClosed = false;
  return {
    fileDurationMs: source.duration * 1000,
    start(atMs) {
      // A disconnected source would restart at full volume.
      if (!isClosed) {
        source.start(toAudioTimeSeconds(atMs, readAudioClock(clock, context)));
      }
    },
    setGainEnvelope,
    close() {
      isClosed = true;
      // Keep this order: a source that is disconnected while playing bypasses gainNode.
      setGainEnvelope([{atMs: clock.now(), gain: 0}]);
      source.pause();
      outputNode.disconnect();
      gainNode.disconnect();
    },
  };
}
