import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createUdpTransport} from '@/native/udp';

const {UdpSockets} = NativeModules;
const DESTINATION = {host: '127.0.0.1', port: 6454};

// The library logs each bind and close in development builds.
jest.spyOn(console, 'log').mockImplementation(() => {});

function openSocket({port = 0, bindError = null, ...callbacks} = {}) {
  const pendingSocket = createUdpTransport().openSocket({port, ...callbacks});
  const onBound = UdpSockets.bind.mock.lastCall.at(-1);
  onBound(bindError, {address: '0.0.0.0', port});
  return pendingSocket;
}

test.each([
  [0, undefined],
  [6454, true],
])('binds port %i with reusePort %p', async (port, reusePort) => {
  await openSocket({port});
  expect(UdpSockets.bind.mock.lastCall.slice(1, 4)).toEqual([
    port,
    '0.0.0.0',
    {reusePort},
  ]);
});

test('a failed bind rejects and closes the socket', async () => {
  await expect(openSocket({bindError: 'Address in use'})).rejects.toThrow(
    'Address in use',
  );
  expect(UdpSockets.close).toHaveBeenCalledTimes(1);
});

test('sends exactly the bytes of a subarray', async () => {
  const socket = await openSocket();
  socket.send(
    Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4),
    DESTINATION,
    jest.fn(),
  );
  expect(UdpSockets.send.mock.lastCall.slice(1, 4)).toEqual([
    'AQID',
    6454,
    '127.0.0.1',
  ]);
});

test.each([
  ['success', undefined, null],
  ['an iOS error string', 'No route', new Error('No route')],
  [
    'an Android error object',
    {code: 'sendError', message: 'No route'},
    new Error('No route'),
  ],
])('passes %s to onSent', async (_name, nativeResult, expected) => {
  const socket = await openSocket();
  const onSent = jest.fn();
  socket.send(Uint8Array.of(1), DESTINATION, onSent);
  UdpSockets.send.mock.lastCall.at(-1)(nativeResult);
  expect(onSent.mock.calls).toStrictEqual([[expected]]);
});

test('a send to an empty host fails', async () => {
  const socket = await openSocket();
  const onSent = jest.fn();
  socket.send(Uint8Array.of(1), {host: '', port: 6454}, onSent);
  expect(onSent).toHaveBeenCalledWith(new Error('destination.host is empty'));
});

test('delivers a packet with its sender and native timestamp', async () => {
  const onPacket = jest.fn();
  await openSocket({onPacket});
  const [socketId] = UdpSockets.createSocket.mock.lastCall;
  DeviceEventEmitter.emit(`udp-${socketId}-data`, {
    data: 'AQID',
    address: '127.0.0.1',
    port: 6454,
    ts: '1700000000123',
  });
  expect(onPacket.mock.lastCall[0]).toStrictEqual({
    bytes: Uint8Array.of(1, 2, 3),
    sender: DESTINATION,
    timestampMs: 1700000000123,
  });
});
