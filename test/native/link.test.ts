import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createLinkMonitor} from '@/native/link';
import {flushPromises} from './support/flushPromises';

const {listAddresses} = NativeModules.LimecueLocalNetwork;

jest.useFakeTimers();
jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
afterEach(() => jest.clearAllTimers());

async function startMonitor(addresses) {
  listAddresses.mockResolvedValue(addresses);
  const link = createLinkMonitor();
  await flushPromises();
  const listener = jest.fn();
  link.subscribe(listener);
  return {link, listener};
}

test('never probes an internet host', async () => {
  await startMonitor(['192.0.2.5']);
  await jest.advanceTimersByTimeAsync(120000);
  expect(fetch).not.toHaveBeenCalled();
});

test('a hotspot is a link although the default route is mobile data', async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce({
    type: 'cellular',
    isConnected: true,
  });
  const {link} = await startMonitor(['192.0.2.1']);
  expect(link.getState()).toEqual({isConnected: true, address: '192.0.2.1'});
});

test('prefers an assigned address to a link-local one', async () => {
  const {link} = await startMonitor(['169.254.3.4', '192.0.2.5']);
  expect(link.getState().address).toBe('192.0.2.5');
});

test('reports a lost link on a NetInfo event', async () => {
  const {listener} = await startMonitor(['192.0.2.5']);
  listAddresses.mockResolvedValue([]);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'cellular',
    isConnected: true,
  });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[{isConnected: false, address: null}]]);
});

test('polling reports a new link once', async () => {
  const {listener} = await startMonitor([]);
  listAddresses.mockResolvedValue(['192.0.2.1']);
  await jest.advanceTimersByTimeAsync(6000);
  expect(listener.mock.calls).toEqual([
    [{isConnected: true, address: '192.0.2.1'}],
  ]);
});

test('counts as connected when the interfaces cannot be read', async () => {
  const {link} = await startMonitor([]);
  listAddresses.mockRejectedValue(new Error('getifaddrs failed'));
  await jest.advanceTimersByTimeAsync(2000);
  expect(link.getState()).toEqual({isConnected: true, address: null});
});
