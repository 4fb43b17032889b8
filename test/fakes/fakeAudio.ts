const DEFAULT_FILE_DURATION_MS = 600_000;

function readGain(points, atMs) {
  const nextIndex = points.findIndex(point => point.atMs > atMs);
  if (nextIndex === -1) {
    return points.at(-1)?.gain ?? 0;
  }
  if (nextIndex === 0) {
    return points[0].gain;
  }
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const progress = (atMs - previous.atMs) / (next.atMs - previous.atMs);
  return previous.gain + (next.gain - previous.gain) * progress;
}

function createFakeVoice(clock, options, fileDurationMs) {
  let envelope = [];
  const voice = {
    ...options,
    fileDurationMs,
    /** When the voice begins to sound, or null before `start`. */
    startedAtMs: null,
    closedAtMs: null,
    start(atMs) {
      if (voice.startedAtMs !== null || voice.closedAtMs !== null) {
        throw new Error('start was called on a started or closed voice');
      }
      voice.startedAtMs = Math.max(atMs, clock.now());
    },
    setGainEnvelope(points) {
      if (voice.closedAtMs !== null) {
        throw new Error('setGainEnvelope was called on a closed voice');
      }
      envelope = points;
    },
    close() {
      voice.closedAtMs ??= clock.now();
    },
    getGain: () => readGain(envelope, clock.now()),
    getPositionMs() {
      const positionMs = options.offsetMs + clock.now() - voice.startedAtMs;
      return options.loop ? positionMs % fileDurationMs : positionMs;
    },
    isPlaying: () =>
      voice.closedAtMs === null &&
      voice.startedAtMs !== null &&
      voice.startedAtMs <= clock.now() &&
      voice.getPositionMs() < fileDurationMs,
  };
  return voice;
}

/** An AudioDriver that records its voices. By default every file exists and lasts ten minutes. */
export function createFakeAudio(clock) {
  const voices = [];
  const durationByFileUri = new Map();
  const errorByFileUri = new Map();
  const interruptionListeners = new Set();
  let blockedOpens = null;

  function readFileDuration(fileUri) {
    if (errorByFileUri.has(fileUri)) {
      throw errorByFileUri.get(fileUri);
    }
    return durationByFileUri.get(fileUri) ?? DEFAULT_FILE_DURATION_MS;
  }

  return {
    async openVoice(options) {
      if (blockedOpens) {
        await new Promise(resolve => blockedOpens.push(resolve));
      }
      const fileDurationMs = readFileDuration(options.fileUri);
      const voice = createFakeVoice(clock, options, fileDurationMs);
      voices.push(voice);
      return voice;
    },
    async decodeSound(fileUri, sampleRateHz) {
      const durationMs = readFileDuration(fileUri);
      const sampleCount = Math.round((durationMs * sampleRateHz) / 1000);
      return {durationMs, channels: [new Float32Array(sampleCount).fill(0.5)]};
    },
    subscribeToInterruptions(listener) {
      interruptionListeners.add(listener);
      return () => interruptionListeners.delete(listener);
    },

    /** Every voice that was opened, including closed ones. */
    voices,
    getOpenVoices: () => voices.filter(voice => voice.closedAtMs === null),
    getPlayingVoices: () => voices.filter(voice => voice.isPlaying()),
    setFileDuration(fileUri, durationMs) {
      errorByFileUri.delete(fileUri);
      durationByFileUri.set(fileUri, durationMs);
    },
    failFile(fileUri, error = new Error(`Cannot open ${fileUri}`)) {
      errorByFileUri.set(fileUri, error);
    },
    /** Keeps each later `openVoice` pending until `unblockOpens`. */
    blockOpens() {
      blockedOpens ??= [];
    },
    unblockOpens() {
      blockedOpens?.forEach(resolve => resolve());
      blockedOpens = null;
    },
    emitInterruption(phase) {
      interruptionListeners.forEach(listener => listener(phase));
    },
  };
}
