import {createScheduler} from '@/utils/scheduler';
import {createSynchronizer} from '../../../player/synchronizer';
import {createFakeTime} from '../../fakes/fakeTime';

const CLIP_DURATION_MS = 20_000;
const START = {clip: 'intro.mp4', positionMs: 0};
const PLAYBACK = {...START, dueAtMs: 0, isPaused: false};

function createFakeScreen({clock, sleep, seekDurationMs}) {
  const state = {positionMs: 0, speed: 1, isPaused: true, isBlack: false};
  const history = [];
  let updatedAtMs = 0;

  function updateState(changes = {}) {
    const rate = state.isPaused ? 0 : state.speed;
    state.positionMs += rate * (clock.now() - updatedAtMs);
    updatedAtMs = clock.now();
    history.push(changes);
    return Object.assign(state, changes);
  }

  return {
    async loadFile() {
      await sleep(200);
      updateState({positionMs: 0});
      return CLIP_DURATION_MS;
    },
    async seekTo(positionMs) {
      await sleep(seekDurationMs);
      updateState({positionMs});
    },
    getPositionMs: async () => updateState().positionMs,
    setPaused: async isPaused => updateState({isPaused}),
    setSpeed: async speed => updateState({speed}),
    setBlackout: async isBlack => updateState({isBlack}),

    history,
    getState: () => updateState(),
  };
}

function createPlayer({seekDurationMs = 40} = {}) {
  const time = createFakeTime();
  const {clock} = time;
  const scheduler = createScheduler(clock, time.alarm);
  const sleep = durationMs =>
    new Promise(resolve => scheduler.scheduleAfter(durationMs, resolve));
  const screen = createFakeScreen({clock, sleep, seekDurationMs});
  const resolveClipPath = jest.fn(async clip => clip);
  const synchronizer = createSynchronizer({
    screen,
    clock,
    sleep,
    resolveClipPath,
    onClipError() {},
  });

  async function followTarget(target, durationMs) {
    synchronizer.setTarget({playback: null, preload: null, ...target});
    await time.advanceByAsync(durationMs);
    return screen.getState();
  }

  return {...synchronizer, screen, resolveClipPath, followTarget};
}

test('a preloaded clip waits behind black', async () => {
  const preload = {...START, positionMs: 3000};
  expect(await createPlayer().followTarget({preload}, 1000)).toMatchObject({
    positionMs: 3000,
    isPaused: true,
    isBlack: true,
  });
});

test('a preloaded clip starts without delay', async () => {
  const {followTarget} = createPlayer();
  await followTarget({preload: START}, 1000);
  const playback = {...PLAYBACK, dueAtMs: 1000};
  expect(await followTarget({playback}, 0)).toMatchObject({
    isPaused: false,
    isBlack: false,
  });
});

test.each([40, 800])(
  'a late player joins in step when a seek takes %i ms',
  async seekDurationMs => {
    const {followTarget} = createPlayer({seekDurationMs});
    const {positionMs} = await followTarget({playback: PLAYBACK}, 2000);
    expect(positionMs).toBeCloseTo(2000);
  },
);

test('a small error is removed without pausing', async () => {
  const {screen, followTarget} = createPlayer();
  await followTarget({playback: PLAYBACK}, 1000);
  const playback = {...PLAYBACK, positionMs: 200};
  const {positionMs} = await followTarget({playback}, 9000);
  expect(positionMs).toBeCloseTo(10_200, 0);
  expect(screen.history).not.toContainEqual({isPaused: true});
});

test('the speed changes by 5% at most', async () => {
  const {followTarget} = createPlayer();
  await followTarget({playback: PLAYBACK}, 1000);
  const playback = {...PLAYBACK, positionMs: 400};
  expect((await followTarget({playback}, 1000)).speed).toBe(1.05);
});

test('an error above 0.5 s is removed by seeking', async () => {
  const {followTarget} = createPlayer();
  await followTarget({playback: PLAYBACK}, 1000);
  const playback = {...PLAYBACK, positionMs: 600};
  expect((await followTarget({playback}, 200)).positionMs).toBeCloseTo(1800);
});

test('a stop during a seek shows no frame', async () => {
  const {screen, followTarget} = createPlayer();
  await followTarget({playback: PLAYBACK}, 220);
  await followTarget({}, 1000);
  expect(screen.history).not.toContainEqual({isBlack: false});
});

test('the screen goes black at the end of the clip', async () => {
  const {followTarget} = createPlayer();
  const state = await followTarget({playback: PLAYBACK}, CLIP_DURATION_MS + 30);
  expect(state.isBlack).toBe(true);
});

test('a clip is reported as failed until it can be loaded', async () => {
  const {resolveClipPath, followTarget, getFailedClip} = createPlayer();
  resolveClipPath.mockRejectedValueOnce(new Error('ENOENT'));
  await followTarget({playback: PLAYBACK}, 500);
  expect(getFailedClip()).toBe('intro.mp4');
  await followTarget({playback: PLAYBACK}, 500);
  expect(getFailedClip()).toBeNull();
});
