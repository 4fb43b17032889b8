import {createEngine} from '@/engine/engine';
import {readAnchor} from '@/utils/clock';
import {createScheduler} from '@/utils/scheduler';
import {createFakeAudio} from '../../fakes/fakeAudio';
import {createFakeTime, flushPromises} from '../../fakes/fakeTime';
import {buildShow} from '../../support/builders';

/** An OutputRouter that records each call with its time. */
function createRecordingRouter(clock) {
  const recorded = {
    /** One entry for each cue sent or logged, as the log would have. */
    sends: [],
    frames: [],
    oscSamples: [],
    noteOffs: [],
    preloads: [],
    controlCalls: [],
  };
  function recordSend({cue, dueAtMs, offsetMs, reason}, result = {ok: true}) {
    recorded.sends.push({
      cueId: cue.id,
      cue,
      atMs: clock.now(),
      dueAtMs,
      offsetMs,
      reason,
      ...result,
    });
  }
  const outputs = {
    sendCue: firedCue => recordSend(firedCue),
    logCueResult: recordSend,
    sendDmxFrame(universe, levels, firedCues) {
      recorded.frames.push({
        universe,
        levels: levels.slice(),
        atMs: clock.now(),
      });
      firedCues.forEach(firedCue => recordSend(firedCue));
    },
    sendOscSample(sample, firedCues) {
      recorded.oscSamples.push({...sample, atMs: clock.now()});
      firedCues.forEach(firedCue => recordSend(firedCue));
    },
    releaseMidiNote: note =>
      recorded.noteOffs.push({note: note.data1, atMs: clock.now()}),
    preloadVideo: cue => recorded.preloads.push(cue.payload),
    pauseVideo: () => recorded.controlCalls.push('pauseVideo'),
    resumeVideo: () => recorded.controlCalls.push('resumeVideo'),
    stopVideo: () => recorded.controlCalls.push('stopVideo'),
    cancelBacklog() {},
    panic: () => recorded.controlCalls.push('panic'),
  };
  return {outputs, recorded};
}

/** Opens `buildShow(showOptions)` in an engine whose clock stands at 0. */
export async function openEngine(
  showOptions,
  {position = null, jitterMs = 0, configureAudio, onUpdate} = {},
) {
  const time = createFakeTime({jitterMs});
  const {clock} = time;
  const audio = createFakeAudio(clock);
  const {outputs, recorded} = createRecordingRouter(clock);
  const updates = [];
  const stateByCueId = new Map();
  configureAudio?.(audio);
  const engine = createEngine({
    clock,
    scheduler: createScheduler(clock, time.alarm),
    outputs,
    audio,
    onUpdate(update) {
      updates.push(update);
      update.cueChanges.forEach(({cueId, state}) =>
        stateByCueId.set(cueId, state),
      );
      onUpdate?.(update, recorded);
    },
  });

  async function dispatch(type, fields = {}) {
    engine.dispatch({type, ...fields});
    await flushPromises();
  }
  const getTransport = () => updates.at(-1).transport;
  const getSuccessfulSends = () => recorded.sends.filter(send => send.ok);

  await dispatch('open-show', {show: buildShow(showOptions), position});
  return {
    ...recorded,
    time,
    audio,
    updates,
    dispatch,
    advanceTo: time.advanceToAsync,
    async dispatchAt(atMs, type, fields) {
      await time.advanceToAsync(atMs);
      await dispatch(type, fields);
    },
    updateShow: options => dispatch('update-show', {show: buildShow(options)}),
    getTransport,
    getStandbyId: () => getTransport().standbyCueId,
    getCueState: cueId => stateByCueId.get(cueId) ?? null,
    readTime: name => readAnchor(getTransport()[name], clock.now()),
    getSentIds: () => getSuccessfulSends().map(send => send.cueId),
    getSendTimes: () =>
      getSuccessfulSends().map(send => `${send.cueId}@${send.atMs}`),
    getFailures: () => recorded.sends.filter(send => !send.ok),
    /** The level in the newest frame of `universe`. */
    getLevel: (channel, universe = 0) =>
      recorded.frames.findLast(frame => frame.universe === universe)?.levels[
        channel - 1
      ],
    getSoundPositions: () =>
      audio.getPlayingVoices().map(voice => voice.getPositionMs()),
    getSoundGains: () => audio.getPlayingVoices().map(voice => voice.getGain()),
  };
}

/** Like `openEngine`, followed by `command` at time 0. */
export async function startEngine(command, showOptions, engineOptions) {
  const engine = await openEngine(showOptions, engineOptions);
  await engine.dispatch(command);
  return engine;
}

/** Advances through `times`, and returns the result of `readValue` at each. */
export async function sampleAt(engine, times, readValue) {
  const values = [];
  for (const atMs of times) {
    await engine.advanceTo(atMs);
    values.push(readValue());
  }
  return values;
}
