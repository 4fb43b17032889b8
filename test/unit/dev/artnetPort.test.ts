import {Socket} from 'node:dgram';
import os from 'node:os';
import {createNodeUdp} from '../../../dev/node/nodeUdp';

afterEach(() => jest.restoreAllMocks());

// bind is mocked, because a running `npm run dev` can hold the real port.
async function getBindArguments(port, scope) {
  const bind = jest
    .spyOn(Socket.prototype, 'bind')
    .mockImplementation(function () {
      this.emit('listening');
    });
  const socket = await createNodeUdp(scope).openSocket({
    port,
    onPacket() {},
    onError() {},
  });
  socket.close();
  return bind.mock.calls[0];
}

test('the Art-Net port is left to listeners on this computer', async () => {
  expect(await getBindArguments(6454, {allowLan: false})).toEqual([
    0,
    '127.0.0.1',
  ]);
});

test('with allowLan the Art-Net port is bound on the LAN address only', async () => {
  jest.spyOn(os, 'networkInterfaces').mockReturnValue({
    lo: [{family: 'IPv4', address: '127.0.0.1', internal: true}],
    wlan0: [{family: 'IPv4', address: '192.0.2.7', internal: false}],
  });

  expect(await getBindArguments(6454, {allowLan: true})).toEqual([
    6454,
    '192.0.2.7',
  ]);
});

test('any other port is bound on loopback by default', async () => {
  expect(await getBindArguments(9000, {allowLan: false})).toEqual([
    9000,
    '127.0.0.1',
  ]);
});
