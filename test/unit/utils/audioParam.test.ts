import {applyGainEnvelope, toAudioTimeSeconds} from '@/utils/audioParam';

const READING = {nowMs: 5000, audioTimeSeconds: 2};

function recordAutomation(points) {
  const events = [];
  const param = {
    cancelScheduledValues: time => events.push(['cancel', time]),
    setValueAtTime: (value, time) => events.push(['set', value, time]),
    linearRampToValueAtTime: (value, time) =>
      events.push(['ramp', value, time]),
  };
  applyGainEnvelope(param, points, READING);
  return events;
}

test('maps a future deadline onto the audio clock', () => {
  expect(toAudioTimeSeconds(5250, READING)).toBe(2.25);
});

test('maps a past deadline to the current audio time', () => {
  expect(toAudioTimeSeconds(0, READING)).toBe(2);
});

test('cancels earlier automation before it sets the gain', () => {
  expect(recordAutomation([{atMs: 5000, gain: 0.5}])).toEqual([
    ['cancel', 2],
    ['set', 0.5, 2],
  ]);
});

test('holds the first gain until its time, then ramps', () => {
  const points = [
    {atMs: 6000, gain: 0},
    {atMs: 8000, gain: 1},
  ];
  expect(recordAutomation(points).slice(1)).toEqual([
    ['set', 0, 2],
    ['set', 0, 3],
    ['ramp', 1, 5],
  ]);
});
