import {createRenderCheckpoint} from '@/store/renderCheckpoint';
import {createScheduler} from '@/utils/scheduler';
import {createFakeTime} from '../../fakes/fakeTime';

/** The thread has been blocked for 20 ms, past a timer of `scheduleMethod` at 10 ms. */
function createBlockedFixture(scheduleMethod) {
  const time = createFakeTime();
  const scheduler = createScheduler(time.clock, time.alarm);
  const checkpoint = createRenderCheckpoint(scheduler);
  const writtenValues = [];
  const writeValue = checkpoint.deferDuringRender(value =>
    writtenValues.push(value),
  );
  const callback = jest.fn(() => writeValue('timer'));
  scheduler[scheduleMethod](10, callback);
  time.stallFor(20);
  return {time, checkpoint, callback, writeValue, writtenValues};
}

test.each([
  ['schedulePreciseAt', 1],
  ['scheduleFrameAt', 1],
  ['scheduleAt', 0],
])(
  'a render runs an overdue %s timer %d times',
  (scheduleMethod, expectedCount) => {
    const {checkpoint, callback} = createBlockedFixture(scheduleMethod);
    checkpoint.fireDueCues();
    checkpoint.fireDueCues();
    expect(callback).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a store write waits until the render has ended', () => {
  const {time, checkpoint, writtenValues} =
    createBlockedFixture('schedulePreciseAt');
  checkpoint.fireDueCues();
  expect(writtenValues).toEqual([]);
  time.advanceBy(0);
  expect(writtenValues).toEqual(['timer']);
});

test('a later write does not overtake a deferred one', () => {
  const {checkpoint, writeValue, writtenValues} =
    createBlockedFixture('schedulePreciseAt');
  checkpoint.fireDueCues();
  writeValue('command');
  expect(writtenValues).toEqual(['timer', 'command']);
});
