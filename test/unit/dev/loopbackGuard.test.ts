import {Socket} from 'node:dgram';
import {getDestinationError} from '../../../dev/node/loopbackGuard';
import {createNodeHttp} from '../../../dev/node/nodeHttp';
import {createNodeUdp} from '../../../dev/node/nodeUdp';

const LOOPBACK_SCOPE = {allowLan: false};

afterEach(() => jest.restoreAllMocks());

test.each(['127.0.0.1', '127.8.9.10'])('allows %s by default', host => {
  expect(getDestinationError(host, LOOPBACK_SCOPE)).toBeNull();
});

test.each(['192.0.2.1', '255.255.255.255', '0.0.0.0', '127.0.0.1.example', ''])(
  'refuses "%s" by default',
  host => {
    expect(getDestinationError(host, LOOPBACK_SCOPE).message).toContain(
      '--lan',
    );
  },
);

test('allows another host with allowLan', () => {
  expect(getDestinationError('192.0.2.1', {allowLan: true})).toBeNull();
});

test('a refused packet never reaches the socket', async () => {
  const send = jest
    .spyOn(Socket.prototype, 'send')
    .mockImplementation(() => {});
  const socket = await createNodeUdp(LOOPBACK_SCOPE).openSocket({
    port: 0,
    onPacket() {},
    onError() {},
  });

  const error = await new Promise(resolve =>
    socket.send(Uint8Array.of(1), {host: '192.0.2.1', port: 9}, resolve),
  );
  socket.close();

  expect(error.message).toContain('--lan');
  expect(send).not.toHaveBeenCalled();
});

test.each(['http://192.0.2.1/api', 'http://127.0.0.1@192.0.2.1/api'])(
  'a request for %s never reaches fetch',
  async url => {
    const fetchMock = jest
      .spyOn(global, 'fetch')
      .mockResolvedValue(new Response());

    const {response} = createNodeHttp(LOOPBACK_SCOPE).sendRequest({
      method: 'GET',
      url,
    });

    await expect(response).rejects.toThrow('--lan');
    expect(fetchMock).not.toHaveBeenCalled();
  },
);

test('HTTP requests do not follow redirects', async () => {
  const fetchMock = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(new Response());

  await createNodeHttp(LOOPBACK_SCOPE).sendRequest({
    method: 'GET',
    url: 'http://127.0.0.1/api',
  }).response;

  expect(fetchMock.mock.calls[0][1].redirect).toBe('error');
});
