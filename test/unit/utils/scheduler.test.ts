import {createScheduler} from '@/utils/scheduler';
import {createFakeTime} from '../../fakes/fakeTime';

function createFixture(options) {
  const time = createFakeTime(options);
  const calls = [];
  const recordCall = name => () => calls.push([name, time.clock.now()]);
  const scheduler = createScheduler(time.clock, time.alarm);
  return {time, scheduler, calls, recordCall};
}

test('runs timers by deadline, and equal deadlines in insertion order', () => {
  const {time, scheduler, calls, recordCall} = createFixture();
  scheduler.scheduleAt(20, recordCall('second'));
  scheduler.scheduleAt(20, recordCall('third'));
  scheduler.scheduleAfter(10, recordCall('first'));
  time.advanceTo(100);
  expect(calls).toEqual([
    ['first', 10],
    ['second', 20],
    ['third', 20],
  ]);
});

test('clears the alarm when the last timer is cancelled', () => {
  const {time, scheduler, recordCall} = createFixture();
  const cancelTimer = scheduler.scheduleAt(10, recordCall('cancelled'));
  cancelTimer();
  expect(time.getAlarmTime()).toBeNull();
});

test('re-arms when the alarm fires early', () => {
  const {time, scheduler, calls, recordCall} = createFixture();
  scheduler.scheduleAt(10, recordCall('timer'));
  time.advanceTo(9);
  time.fireAlarmEarly();
  time.advanceTo(100);
  expect(calls).toEqual([['timer', 10]]);
});

test('wakes jitterMs before a precise deadline and spins to it', () => {
  const {time, scheduler, calls, recordCall} = createFixture({jitterMs: 4});
  scheduler.schedulePreciseAt(50, recordCall('cue'));
  time.advanceTo(46);
  expect(calls).toEqual([['cue', 50]]);
});

test('runs an overdue precise timer before an overdue ordinary timer', () => {
  const {time, scheduler, calls, recordCall} = createFixture();
  scheduler.scheduleAt(10, recordCall('ordinary'));
  scheduler.schedulePreciseAt(20, recordCall('precise'));
  time.stallFor(30);
  time.advanceBy(0);
  expect(calls.map(([name]) => name)).toEqual(['precise', 'ordinary']);
});

test('keeps later timers when a callback throws', () => {
  const {time, scheduler, calls, recordCall} = createFixture();
  scheduler.scheduleAt(10, () => {
    throw new Error('callback failed');
  });
  scheduler.scheduleAt(20, recordCall('later'));
  expect(() => time.advanceTo(10)).toThrow('callback failed');
  time.advanceTo(100);
  expect(calls).toEqual([['later', 20]]);
});

test('wakes earlier for a cue after the alarm was delayed', () => {
  const {time, scheduler, recordCall} = createFixture({jitterMs: 4});
  scheduler.scheduleAt(10, recordCall('frame'));
  scheduler.schedulePreciseAt(200, recordCall('cue'));
  time.stallFor(30);
  time.advanceBy(0);
  expect(time.getAlarmTime()).toBeLessThan(180);
});

test('returns to the jitter lead once the thread has been quiet', () => {
  const {time, scheduler, recordCall} = createFixture({jitterMs: 4});
  scheduler.expectBusyThread();
  scheduler.schedulePreciseAt(60_000, recordCall('cue'));
  expect(time.getAlarmTime()).toBe(59_996);
});

test('runs an ordinary timer on time while spinning to a cue', () => {
  const {time, scheduler, calls, recordCall} = createFixture();
  scheduler.expectBusyThread();
  scheduler.schedulePreciseAt(100, recordCall('cue'));
  scheduler.scheduleAt(85, recordCall('frame'));
  time.advanceTo(80);
  expect(calls).toEqual([
    ['frame', 85],
    ['cue', 100],
  ]);
});

test('yields the thread during an endless run of closely spaced cues', () => {
  const {time, scheduler} = createFixture({jitterMs: 5});
  const scheduleNextCue = () =>
    scheduler.schedulePreciseAt(time.clock.now() + 2, scheduleNextCue);
  scheduleNextCue();
  time.fireAlarmEarly();
  expect(time.clock.now()).toBeLessThan(150);
});
