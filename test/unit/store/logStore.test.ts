import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {createLogStore} from '@/store/logStore';
import {createScheduler} from '@/utils/scheduler';
import {createFakeKeyValueStores} from '../../fakes/fakeKeyValueStore';
import {createFakeTime} from '../../fakes/fakeTime';
import {buildContext} from '../../support/builders';

function launchLogStore(storage = createFakeKeyValueStores()) {
  const time = createFakeTime();
  const store = createLogStore({
    rig: {clock: time.clock, openKeyValueStore: storage.openKeyValueStore},
    scheduler: createScheduler(time.clock, time.alarm),
    createId: buildContext().createId,
  });
  return {
    ...store,
    storage,
    time,
    appendMessages: messages =>
      messages.forEach(message =>
        store
          .getState()
          .appendEvent({ok: true, message, deviceId: 'device', cueId: null}),
      ),
    listMessages: () => store.getState().entries.map(entry => entry.message),
  };
}

test('appendEvent neither publishes nor writes', () => {
  const log = launchLogStore();
  const {writes} = log.storage.recordAccesses(() => log.appendMessages(['a']));
  expect(writes).toEqual([]);
  expect(log.listMessages()).toEqual([]);
});

test('events within 50 ms are published as one batch', () => {
  const log = launchLogStore();
  const batchSizes = [];
  log.subscribe(state => batchSizes.push(state.latestBatch.length));

  log.appendMessages(['a', 'b']);
  log.time.advanceBy(50);
  log.appendMessages(['c']);
  log.time.advanceBy(5000);

  expect(batchSizes).toEqual([2, 1]);
});

test('an entry has the time of appendEvent', () => {
  const log = launchLogStore();
  log.appendMessages(['a']);
  log.time.advanceBy(50);
  expect(log.getState().entries[0].at).toBe('2027-01-07T20:00:00.000Z');
});

test('entries of successive launches are kept in order', () => {
  const firstLog = launchLogStore();
  firstLog.appendMessages(times(620, String));
  firstLog.time.advanceBy(1000);
  const secondLog = launchLogStore(firstLog.storage);
  secondLog.appendMessages(['620']);
  secondLog.getState().flush();

  expect(launchLogStore(firstLog.storage).listMessages()).toEqual(
    times(621, String),
  );
});

test('only the newest 5,000 entries are kept', () => {
  const log = launchLogStore();
  const messages = times(9010, String);
  log.appendMessages(messages.slice(0, 4500));
  log.getState().flush();
  log.appendMessages(messages.slice(4500));
  log.getState().flush();

  expect(log.listMessages()).toEqual(messages.slice(-5000));
  expect(launchLogStore(log.storage).listMessages()).toEqual(
    messages.slice(-5000),
  );
  expect(log.storage.getValues('log').size).toBe(101);
});

test('appending to a full log writes one small chunk', () => {
  const log = launchLogStore();
  log.appendMessages(times(5000, String));
  log.getState().flush();

  log.appendMessages(['a']);
  const {writes} = log.storage.recordAccesses(log.getState().flush);

  expect(sumBy(writes, 'value.length')).toBeLessThan(10_000);
});

test('entries logged on a full disk are stored once there is space', () => {
  const log = launchLogStore();
  log.storage.setDiskFull(true);
  log.appendMessages(['a']);
  log.getState().flush();
  log.time.advanceBy(20_000);
  log.storage.setDiskFull(false);
  log.time.advanceBy(5000);

  expect(launchLogStore(log.storage).listMessages()).toEqual(['a']);
});

test('a damaged chunk loses only its own entries', () => {
  const log = launchLogStore();
  log.appendMessages(times(52, String));
  log.getState().flush();
  log.storage.getValues('log').set('chunk:0', 'damaged');

  expect(launchLogStore(log.storage).listMessages()).toEqual(['50', '51']);
});

test('clearLog drops stored, published and queued entries', () => {
  const log = launchLogStore();
  log.appendMessages(['stored']);
  log.getState().flush();
  log.appendMessages(['published']);
  log.time.advanceBy(50);
  log.appendMessages(['queued']);

  log.getState().clearLog();
  log.time.advanceBy(5000);

  expect(log.listMessages()).toEqual([]);
  expect(launchLogStore(log.storage).listMessages()).toEqual([]);
});

test('no timer remains once all entries are stored', () => {
  const log = launchLogStore();
  log.appendMessages(['a']);
  log.time.advanceBy(1000);
  expect(log.time.getAlarmTime()).toBeNull();
});
