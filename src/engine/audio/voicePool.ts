import isEqual from 'lodash/isEqual';
import {TIME_EPSILON_MS} from '@/engine/anchors';
import type {AudioDriver, AudioVoice, VoiceOptions} from '@/types';
import {getErrorMessage} from '@/utils/errors';
import {trimEnvelope} from './envelope';
import type {Envelope} from './envelope';

/** The driver gets a start this early, so that a busy thread cannot delay it. */
export const START_LEAD_MS = 500;

export interface VoiceRequest {
  options: VoiceOptions;
  /** Infinity keeps the voice open without starting it. */
  startAtMs: number;
  /** A voice that is not open by this long after `startAtMs` is not started. */
  maxLatenessMs: number;
  /** On the monotonic clock. */
  envelope: Envelope;
}

export type VoiceStatus =
  | {phase: 'pending' | 'started' | 'late'}
  | {phase: 'failed'; message: string};

interface PooledVoice {
  options: VoiceOptions;
  /** Null until it has opened. */
  voice: AudioVoice | null;
  errorMessage: string | null;
  wasOpenedInAdvance: boolean;
  /** Null until the voice is started. */
  startAtMs: number | null;
  envelope: Envelope | null;
}

interface VoicePoolOptions {
  audio: AudioDriver;
  /** Called when a voice has opened or failed to open. */
  onVoiceSettled(): void;
}

function hasSameOptions(first: VoiceOptions, second: VoiceOptions): boolean {
  return (
    first.fileUri === second.fileUri &&
    first.loop === second.loop &&
    Math.abs(first.offsetMs - second.offsetMs) < TIME_EPSILON_MS
  );
}

function isStartedFor(pooled: PooledVoice, request: VoiceRequest): boolean {
  return (
    pooled.startAtMs !== null &&
    Math.abs(pooled.startAtMs - request.startAtMs) < TIME_EPSILON_MS &&
    hasSameOptions(pooled.options, request.options)
  );
}

function isImminent(request: VoiceRequest, nowMs: number): boolean {
  return request.startAtMs - START_LEAD_MS <= nowMs;
}

/** A voice that failed to open in advance is opened once more when its start is imminent. */
function isPrimedFor(
  pooled: PooledVoice,
  request: VoiceRequest,
  nowMs: number,
): boolean {
  const shouldRetry =
    pooled.errorMessage !== null &&
    pooled.wasOpenedInAdvance &&
    isImminent(request, nowMs);
  return (
    pooled.startAtMs === null &&
    !shouldRetry &&
    hasSameOptions(pooled.options, request.options)
  );
}

function applyRequest(
  pooled: PooledVoice,
  request: VoiceRequest,
  nowMs: number,
): VoiceStatus {
  const {voice, errorMessage} = pooled;
  if (errorMessage !== null) {
    return {phase: 'failed', message: errorMessage};
  }
  if (!voice || !isImminent(request, nowMs)) {
    return {phase: 'pending'};
  }
  if (
    pooled.startAtMs === null &&
    nowMs - request.startAtMs > request.maxLatenessMs
  ) {
    return {phase: 'late'};
  }
  try {
    if (!isEqual(pooled.envelope, request.envelope)) {
      pooled.envelope = request.envelope;
      voice.setGainEnvelope(
        trimEnvelope(request.envelope, Math.max(nowMs, request.startAtMs)),
      );
    }
    if (pooled.startAtMs === null) {
      pooled.startAtMs = request.startAtMs;
      voice.start(request.startAtMs);
    }
    return {phase: 'started'};
  } catch (error) {
    // A fault in the driver fails this sound, and must not delay other cues.
    pooled.errorMessage = getErrorMessage(error);
    return {phase: 'failed', message: pooled.errorMessage};
  }
}

/** The only owner of voices. A voice that is no longer requested is closed, so none can leak. */
export function createVoicePool({audio, onVoiceSettled}: VoicePoolOptions) {
  const durationByFileUri = new Map<string, number>();
  let pooledVoices: PooledVoice[] = [];

  function openVoice(request: VoiceRequest, nowMs: number): PooledVoice {
    const {options} = request;
    const pooled: PooledVoice = {
      options,
      voice: null,
      errorMessage: null,
      wasOpenedInAdvance: !isImminent(request, nowMs),
      startAtMs: null,
      envelope: null,
    };
    audio.openVoice(options).then(
      voice => {
        durationByFileUri.set(options.fileUri, voice.fileDurationMs);
        if (pooledVoices.includes(pooled)) {
          pooled.voice = voice;
          onVoiceSettled();
        } else {
          voice.close();
        }
      },
      error => {
        pooled.errorMessage = getErrorMessage(error);
        onVoiceSettled();
      },
    );
    return pooled;
  }

  /** Opens, starts and closes voices to match `requests`, which are in order of urgency. */
  function reconcile(
    requests: readonly VoiceRequest[],
    nowMs: number,
  ): Map<VoiceRequest, VoiceStatus> {
    const statusByRequest = new Map<VoiceRequest, VoiceStatus>();
    let unclaimed = pooledVoices;
    pooledVoices = requests.map(request => {
      const pooled =
        unclaimed.find(candidate => isStartedFor(candidate, request)) ??
        unclaimed.find(candidate => isPrimedFor(candidate, request, nowMs)) ??
        openVoice(request, nowMs);
      unclaimed = unclaimed.filter(candidate => candidate !== pooled);
      return pooled;
    });
    unclaimed.forEach(pooled => pooled.voice?.close());
    requests.forEach((request, index) =>
      statusByRequest.set(
        request,
        applyRequest(pooledVoices[index], request, nowMs),
      ),
    );
    return statusByRequest;
  }

  return {
    reconcile,
    isStarted: (request: VoiceRequest) =>
      pooledVoices.some(pooled => isStartedFor(pooled, request)),
    /** Undefined until a voice of the file has opened. */
    getFileDurationMs: (fileUri: string) => durationByFileUri.get(fileUri),
  };
}
