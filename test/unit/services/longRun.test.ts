import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import range from 'lodash/range';
import {MAX_LOG_ENTRIES} from '@/config/limits';
import {flushPromises} from '../../fakes/fakeTime';
import {buildChain, buildDevice} from '../../support/builders';
import {
  buildSendableCue,
  DEVICES,
  OUTPUT_CUE_KINDS,
  setAllBehaviors,
} from '../../support/fakeDevices';
import {startAppWithDevices} from './appWithDevices';

const SONG_DURATION_MS = 150_000;
const STEP_MS = 500;
// Compiled code adds under 1 MB. Retaining one object per packet adds about 4 MB.
const MAX_HEAP_GROWTH_BYTES = 2 * 1024 * 1024;
/** One is applied before each song, so every hour ends in the same state. */
const DEVICE_CHANGES = [
  rig => setAllBehaviors(rig, {outcome: 'silent'}),
  rig => setAllBehaviors(rig, {}),
  rig => setPluggedIn(rig, false),
  rig => setPluggedIn(rig, true),
  rig => setAllBehaviors(rig, {outcome: 'fail'}),
  rig => rig.lifecycle.emitForeground(),
  rig => setAllBehaviors(rig, {delayMs: 1500}),
  rig => setAllBehaviors(rig, {}),
];

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function setPluggedIn({link, midi, ble}, isPluggedIn) {
  link.setConnected(isPluggedIn);
  midi.setPluggedIn(isPluggedIn);
  ble.dropConnection(DEVICES.ble.bleId);
  ble.failScan();
}

/** Returns a live set of the timers that are scheduled from now on and still pending. */
function trackTimers(scheduler) {
  const pendingTimers = new Set();
  for (const [methodName, schedule] of Object.entries(scheduler)) {
    scheduler[methodName] = (timeMs, callback) => {
      const cancelTimer = schedule(timeMs, () => {
        pendingTimers.delete(cancelTimer);
        callback();
      });
      pendingTimers.add(cancelTimer);
      return () => {
        pendingTimers.delete(cancelTimer);
        cancelTimer();
      };
    };
  }
  return pendingTimers;
}

function clearRecordings({udp, http, midi, ble}) {
  const fields = [udp, http, midi, ble].flatMap(Object.values);
  fields.filter(Array.isArray).forEach(records => records.splice(0));
}

async function playForHours({rig, dispatch}, hourCount) {
  for (const songIndex of range((hourCount * 3_600_000) / SONG_DURATION_MS)) {
    DEVICE_CHANGES[songIndex % DEVICE_CHANGES.length](rig);
    dispatch('back-to-top');
    dispatch('go');
    for (let timeMs = 0; timeMs < SONG_DURATION_MS; timeMs += STEP_MS) {
      await flushPromises();
      rig.time.advanceBy(STEP_MS);
    }
    clearRecordings(rig);
  }
}

describe('after eight hours with flapping devices', () => {
  let baseline;
  let final;

  beforeAll(async () => {
    const cues = range(0, 140_000, 7000).flatMap(startMs =>
      OUTPUT_CUE_KINDS.map(kind =>
        buildSendableCue(kind, `${kind}-${startMs}`, {startMs}),
      ),
    );
    const app = await startAppWithDevices({
      sequences: [{id: 'song', outputRateHz: 1, cues: buildChain(cues)}],
      devices: [buildDevice('remote', {bleId: 'button'})],
    });
    const pendingTimers = trackTimers(app.scheduler);

    function measureUsage() {
      const entries = app.getLogEntries();
      collectGarbage();
      return {
        heapBytes: process.memoryUsage().heapUsed,
        timerCount: pendingTimers.size,
        socketCount: app.rig.udp.getOpenSocketCount(),
        logEntryCount: entries.length,
        lastEntries: entries.slice(-OUTPUT_CUE_KINDS.length),
      };
    }

    // The log has reached its cap by then.
    await playForHours(app, 2);
    baseline = measureUsage();
    await playForHours(app, 6);
    final = measureUsage();
  }, 120_000);

  test('the heap has not grown', () => {
    expect(baseline.logEntryCount).toBe(MAX_LOG_ENTRIES);
    expect(final.heapBytes - baseline.heapBytes).toBeLessThan(
      MAX_HEAP_GROWTH_BYTES,
    );
  });

  test.each(['timerCount', 'socketCount'])('%s has not grown', field => {
    expect(final[field]).toBe(baseline[field]);
  });

  test('no queue delays a cue', () => {
    const message = expect.stringMatching(/\(0\.0 ms late\) · .*: Sent\.$/);
    expect(final.lastEntries).toMatchObject(
      OUTPUT_CUE_KINDS.map(() => ({message})),
    );
  });
});
