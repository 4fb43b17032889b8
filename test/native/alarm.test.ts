import {scheduleOnRN, scheduleOnRuntime} from 'react-native-worklets';
import {createAlarm} from '@/native/alarm';

jest.useFakeTimers();

function setAlarm(delayMs) {
  const alarm = createAlarm();
  const onFire = jest.fn();
  alarm.set(delayMs, onFire);
  return {alarm, onFire};
}

test('rounds the delay up to a whole millisecond', () => {
  const {onFire} = setAlarm(9.2);
  jest.advanceTimersByTime(9);
  expect(onFire).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onFire).toHaveBeenCalled();
});

test('fires once although two timers run', () => {
  const {onFire} = setAlarm(10);
  jest.runAllTimers();
  expect(onFire).toHaveBeenCalledTimes(1);
});

test('a replaced worker timer does not fire the new callback', () => {
  const {alarm, onFire} = setAlarm(10);
  alarm.set(50, onFire);
  jest.advanceTimersByTime(49);
  expect(onFire).not.toHaveBeenCalled();
});

test('a cleared alarm does not fire', () => {
  const {alarm, onFire} = setAlarm(10);
  alarm.clear();
  jest.runAllTimers();
  expect(onFire).not.toHaveBeenCalled();
});

test('the callback can set the next alarm', () => {
  const {alarm, onFire} = setAlarm(10);
  onFire.mockImplementationOnce(() => alarm.set(10, onFire));
  jest.advanceTimersByTime(20);
  expect(onFire).toHaveBeenCalledTimes(2);
});

test('the watchdog fires if the worker does not', () => {
  scheduleOnRuntime.mockImplementationOnce(() => {});
  const {alarm, onFire} = setAlarm(10);
  jest.advanceTimersByTime(10 + alarm.jitterMs);
  expect(onFire).toHaveBeenCalledTimes(1);
});

test('the worker function is a worklet that captures only scheduleOnRN', () => {
  setAlarm(10);
  const [, worklet] = scheduleOnRuntime.mock.lastCall;
  expect(Object.values(worklet.__closure)).toEqual([scheduleOnRN]);
});
