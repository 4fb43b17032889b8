import {readFileSync} from 'node:fs';
import {NativeModules} from 'react-native';
import {createAudioDriver} from '@/native/audio';
import {fakeAudio} from './support/fakeAudioBindings';
import {flushPromises} from './support/flushPromises';

const NOW_MS = 5000;

async function openVoice(options) {
  const lifecycle = {subscribeToForeground: jest.fn()};
  const driver = createAudioDriver({clock: {now: () => NOW_MS}, lifecycle});
  const phases = [];
  driver.subscribeToInterruptions(phase =>
    phases.push([phase, fakeAudio.context.state]),
  );
  const voice = await driver.openVoice({
    fileUri: 'song.mp3',
    offsetMs: 0,
    loop: false,
    ...options,
  });
  const [enterForeground] = lifecycle.subscribeToForeground.mock.lastCall;
  return {voice, phases, enterForeground};
}

function recordCalls(action) {
  fakeAudio.calls = [];
  action();
  return fakeAudio.calls;
}

function beginInterruption() {
  fakeAudio.context.state = 'suspended';
  fakeAudio.eventListeners.interruption({type: 'began'});
}

test.each([
  ['BaseAudioContextHostObject', 'createFileSource'],
  ['AudioContextHostObject', 'createMediaElementSource'],
  ['sources/AudioFileSourceNodeHostObject', 'seekToTime'],
  ['sources/AudioFileSourceNodeHostObject', 'pause'],
])('the installed library still exports %s.%s', (fileName, methodName) => {
  const path = require.resolve(
    `react-native-audio-api/common/cpp/audioapi/HostObjects/${fileName}.cpp`,
  );
  expect(readFileSync(path, 'utf8')).toMatch(
    new RegExp(`JSI_EXPORT_FUNCTION\\(\\w+, ${methodName}\\)`),
  );
});

test('uses the playback session category', async () => {
  await openVoice();
  const [category] =
    NativeModules.AudioAPIModule.setAudioSessionOptions.mock.lastCall;
  expect(category).toBe('playback');
});

test('streams from a path that is not percent-encoded', async () => {
  await openVoice({loop: true});
  expect(fakeAudio.context.createFileSource).toHaveBeenCalledWith({
    source: '/app data/documents/sounds/song.mp3',
    loop: true,
  });
});

test('rejects a file whose duration is 0', async () => {
  await expect(openVoice({fileUri: 'missing.mp3'})).rejects.toThrow(
    'is missing or cannot be decoded',
  );
});

test.each(['../mmkv/log', 'http://127.0.0.1/song.mp3', '..', ''])(
  'rejects the fileUri %p',
  async fileUri => {
    await expect(openVoice({fileUri})).rejects.toThrow('single path segment');
  },
);

test('a new voice has gain 0', async () => {
  await openVoice();
  expect(fakeAudio.calls).toContainEqual(['gain.setValueAtTime', 0, 10]);
});

test('primes a voice by seeking, then starting far in the future', async () => {
  await openVoice({offsetMs: 30000});
  const oneYearSeconds = 31536000;
  expect(fakeAudio.calls.slice(-2)).toEqual([
    ['source.seekToTime', 30],
    ['source.start', 10 + oneYearSeconds],
  ]);
});

test('starts at the audio time of the deadline', async () => {
  const {voice} = await openVoice();
  expect(recordCalls(() => voice.start(NOW_MS + 250))).toEqual([
    ['source.start', 10.25],
  ]);
});

test('close sets gain 0, pauses, then disconnects', async () => {
  const {voice} = await openVoice();
  expect(recordCalls(voice.close)).toEqual([
    ['gain.cancelScheduledValues', 10],
    ['gain.setValueAtTime', 0, 10],
    ['source.pause'],
    ['mediaNode.disconnect', undefined],
    ['gainNode.disconnect', undefined],
  ]);
});

test('a closed voice does not start', async () => {
  const {voice} = await openVoice();
  voice.close();
  expect(recordCalls(() => voice.start(NOW_MS))).toEqual([]);
});

test('resumes the output before it reports the end of an interruption', async () => {
  const {phases} = await openVoice();
  beginInterruption();
  fakeAudio.eventListeners.interruption({type: 'ended'});
  await flushPromises();
  expect(phases).toEqual([
    ['began', 'suspended'],
    ['ended', 'running'],
  ]);
});

test('the foreground ends an interruption that the system never ended', async () => {
  const {phases, enterForeground} = await openVoice();
  beginInterruption();
  enterForeground();
  await flushPromises();
  expect(phases).toContainEqual(['ended', 'running']);
});

test('an interruption continues while resuming fails', async () => {
  const {phases, enterForeground} = await openVoice();
  beginInterruption();
  fakeAudio.context.resume.mockRejectedValue(new Error('Failed to resume'));
  enterForeground();
  await flushPromises();
  expect(phases).toEqual([['began', 'suspended']]);
});

test('decodes every channel at the requested sample rate', async () => {
  const channels = [Float32Array.of(0.5), Float32Array.of(-0.5)];
  fakeAudio.decodeWithFilePath.mockResolvedValue({
    duration: 2,
    numberOfChannels: 2,
    getChannelData: index => channels[index],
  });
  const sound = await createAudioDriver({}).decodeSound('song.mp3', 8000);
  expect(fakeAudio.decodeWithFilePath).toHaveBeenCalledWith(
    '/app data/documents/sounds/song.mp3',
    8000,
  );
  expect(sound).toEqual({durationMs: 2000, channels});
});
