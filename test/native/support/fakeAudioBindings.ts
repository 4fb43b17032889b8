/** The JSI objects behind react-native-audio-api. `calls` records graph changes in order. */
export const fakeAudio = {
  calls: [],
  context: null,
  eventListeners: {},
  decodeWithFilePath: jest.fn(),
};

function createRecordedMethods(objectName, methodNames) {
  return Object.fromEntries(
    methodNames.map(methodName => [
      methodName,
      (...args) =>
        fakeAudio.calls.push([`${objectName}.${methodName}`, ...args]),
    ]),
  );
}

function createFileSource({source}) {
  return {
    // The real binding reports a missing file only as duration 0.
    duration: source.includes('missing') ? 0 : 90,
    routedThroughMediaElement: false,
    ...createRecordedMethods('source', ['seekToTime', 'start', 'pause']),
  };
}

function createGain({gain = 1}) {
  return {
    ...createRecordedMethods('gainNode', ['connect', 'disconnect']),
    gain: {
      value: gain,
      checkCurveExclusion: () => ({status: 'success'}),
      ...createRecordedMethods('gain', [
        'cancelScheduledValues',
        'setValueAtTime',
        'linearRampToValueAtTime',
      ]),
    },
  };
}

function createAudioContext() {
  const context = {
    state: 'suspended',
    currentTime: 10,
    destination: {},
    resume: jest.fn(async () => {
      context.state = 'running';
    }),
    createFileSource: jest.fn(createFileSource),
    createMediaElementSource: () =>
      createRecordedMethods('mediaNode', ['connect', 'disconnect']),
    createGain,
  };
  Object.assign(fakeAudio, {context, calls: []});
  return context;
}

export function installFakeAudioBindings() {
  Object.assign(global, {
    createAudioContext,
    createAudioDecoder: () => ({
      decodeWithFilePath: fakeAudio.decodeWithFilePath,
    }),
    AudioEventEmitter: {
      addAudioEventListener(name, listener) {
        fakeAudio.eventListeners[name] = listener;
        return name;
      },
    },
  });
}
