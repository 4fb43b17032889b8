import {createSoundStore} from '@/store/soundStore';
import {createScheduler} from '@/utils/scheduler';
import {createFakeFiles} from '../../fakes/fakeFiles';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';
import {createFakeTime, flushPromises} from '../../fakes/fakeTime';
import {buildContext} from '../../support/builders';

const SOUND = {
  fileUri: 'id-1.mp3',
  fileName: 'Überture 50%.MP3',
  durationMs: 50,
};
const WAVEFORM = {peakIntervalMs: 20, peaks: Uint8Array.of(128, 255, 0)};

async function decodeStereoSound() {
  const channels = [new Float32Array(400), new Float32Array(400)];
  channels[0][10] = 0.5;
  channels[1][170] = -1.2;
  return {durationMs: 50, channels};
}

function launchSoundStore({
  storage = createFakeKeyValueStores(),
  files = createFakeFiles(),
  decodeSound = decodeStereoSound,
} = {}) {
  const time = createFakeTime();
  const {getState} = createSoundStore({
    rig: {
      clock: time.clock,
      files,
      audio: {decodeSound},
      openKeyValueStore: storage.openKeyValueStore,
    },
    scheduler: createScheduler(time.clock, time.alarm),
    createId: buildContext().createId,
  });
  function importFile(name = SOUND.fileName) {
    files.queueSoundFile(name);
    return getState().importSound();
  }
  return {getState, storage, files, time, importFile};
}

test('an imported file is copied under an ASCII id and its extension', async () => {
  const app = launchSoundStore();
  expect(await app.importFile()).toEqual({ok: true, value: SOUND});
  expect(await app.files.listSoundUris()).toEqual([SOUND.fileUri]);
});

test('cancelling the picker is not an error', async () => {
  expect(await launchSoundStore().getState().importSound()).toEqual({
    ok: true,
    value: null,
  });
});

test('each peak is the largest amplitude on any channel', async () => {
  const app = launchSoundStore();
  await app.importFile();
  expect(app.getState().getWaveform(SOUND.fileUri)).toEqual(WAVEFORM);
});

test('a sound and its waveform are available synchronously after a restart', async () => {
  const app = launchSoundStore();
  await app.importFile();

  const state = launchSoundStore(app).getState();

  expect(state.soundsByUri).toEqual({[SOUND.fileUri]: SOUND});
  expect(state.getWaveform(SOUND.fileUri)).toEqual(WAVEFORM);
});

test('a waveform is read from storage once', async () => {
  const app = launchSoundStore();
  await app.importFile();
  const {getWaveform} = launchSoundStore(app).getState();
  expect(getWaveform(SOUND.fileUri)).toBe(getWaveform(SOUND.fileUri));
});

test.each([
  ['Unknown format', () => Promise.reject(new Error('Unknown format'))],
  ['It holds no audio.', async () => ({durationMs: 0, channels: []})],
])(
  'an undecodable file is refused and removed: %s',
  async (cause, decodeSound) => {
    const app = launchSoundStore({decodeSound});
    expect(await app.importFile('a.wav')).toEqual({
      ok: false,
      message: `“a.wav” cannot be played. ${cause}`,
    });
    expect(await app.files.listSoundUris()).toEqual([]);
  },
);

test('a copy that fills the disk is refused and removed', async () => {
  const app = launchSoundStore();
  app.files.setDiskFull(true);
  expect((await app.importFile()).message).toMatch(
    'could not be copied. No space left',
  );
  expect(await app.files.listSoundUris()).toEqual([]);
});

test('a file with no extension is refused', async () => {
  const result = await launchSoundStore().importFile('Overture');
  expect(result.message).toMatch('has no file extension');
});

test('a sound whose file is gone is dropped after launch', async () => {
  const app = launchSoundStore();
  await app.importFile();
  app.files.soundUris.clear();

  const relaunched = launchSoundStore(app);
  await flushPromises();

  expect(relaunched.getState().soundsByUri).toEqual({});
});

test('a lost index is rebuilt from the files', async () => {
  const app = launchSoundStore();
  await app.importFile();

  const relaunched = launchSoundStore({files: app.files});
  expect(relaunched.getState().getWaveform(SOUND.fileUri)).toBeNull();
  await flushPromises();

  expect(relaunched.getState().soundsByUri[SOUND.fileUri].durationMs).toBe(50);
  expect(relaunched.getState().getWaveform(SOUND.fileUri)).toEqual(WAVEFORM);
});

test('deleteUnusedSounds deletes only the files that are not listed', async () => {
  const app = launchSoundStore();
  await app.importFile();
  await app.importFile('unused.wav');

  await app.getState().deleteUnusedSounds([SOUND.fileUri]);

  expect(await app.files.listSoundUris()).toEqual([SOUND.fileUri]);
  expect(Object.keys(launchSoundStore(app).getState().soundsByUri)).toEqual([
    SOUND.fileUri,
  ]);
});

test('slow waveform analysis yields to the scheduler', async () => {
  const app = launchSoundStore();
  const {now} = app.time.clock;
  jest.spyOn(app.time.clock, 'now').mockImplementationOnce(() => {
    const startedAtMs = now();
    app.time.stallFor(3);
    return startedAtMs;
  });

  const pendingImport = app.importFile();
  await flushPromises();
  expect(app.getState().soundsByUri).toEqual({});
  await app.time.advanceByAsync(10);

  expect(await pendingImport).toEqual({ok: true, value: SOUND});
});
