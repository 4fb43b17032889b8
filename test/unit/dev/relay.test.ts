import {once} from 'node:events';
import http from 'node:http';
import {createInterface} from 'node:readline';
import range from 'lodash/range';
import {RELAY_PATH} from '../../../dev/relay/messages';
import {createRelayRoutes} from '../../../dev/relay/relayRoutes';
import {createRouteMiddleware} from '../../../dev/server/routes';
import {startHueBridge} from '../../../dev/stage/devices/hueBridge';
import {openUdpListener} from '../../browser/support/udpListener';
import {findFreePort} from '../../support/findFreePort';
import {waitUntil} from '../../support/waitUntil';

let server, sessionUrl, eventStream, events, listener, nextCommandId;

beforeEach(async () => {
  const middleware = createRouteMiddleware(
    createRelayRoutes({allowLan: false}),
  );
  server = http.createServer(middleware).listen(0, '127.0.0.1');
  await once(server, 'listening');
  sessionUrl = `http://127.0.0.1:${
    server.address().port
  }${RELAY_PATH}?session=a`;
  events = [];
  nextCommandId = 1;
  [eventStream] = await once(http.get(sessionUrl), 'response');
  createInterface({input: eventStream}).on('line', line => {
    if (line.startsWith('data: ')) {
      events.push(...JSON.parse(line.slice('data: '.length)));
    }
  });
  listener = await openUdpListener();
});

afterEach(async () => {
  eventStream.destroy();
  server.close();
  server.closeAllConnections();
  await listener.close();
});

/** Resolves to the result of the last call. */
async function runCommands(...calls) {
  const commands = calls.map(call => ({...call, commandId: nextCommandId++}));
  await fetch(sessionUrl, {method: 'POST', body: JSON.stringify(commands)});
  const findResult = () =>
    events.find(event => event.commandId === commands.at(-1).commandId);
  await waitUntil(findResult);
  return findResult();
}

function openSocket(port) {
  return runCommands({type: 'open-socket', socketId: 1, port});
}

async function isPortFree(port) {
  const probe = await openUdpListener({port}).catch(() => null);
  await probe?.close();
  return probe !== null;
}

test('sends a batch of packets in order', async () => {
  await openSocket(0);

  await runCommands(
    ...range(100).map(index => ({
      type: 'send',
      socketId: 1,
      base64: Buffer.of(index).toString('base64'),
      destination: {host: listener.host, port: listener.port},
    })),
  );

  await waitUntil(() => listener.packets.length === 100);
  expect(listener.packets.map(packet => packet[0])).toEqual(range(100));
});

test('streams received packets to the page', async () => {
  const port = await findFreePort();
  await openSocket(port);

  listener.sendPacket(Buffer.of(1, 2, 3), port);

  await waitUntil(() => events.at(-1).type === 'packet');
  expect(events.at(-1)).toMatchObject({
    socketId: 1,
    base64: 'AQID',
    sender: {port: listener.port},
  });
});

test('reports a port that is in use', async () => {
  expect((await openSocket(listener.port)).error).toContain('EADDRINUSE');
});

test('frees the sockets of a page that goes away', async () => {
  const port = await findFreePort();
  await openSocket(port);
  expect(await isPortFree(port)).toBe(false);

  eventStream.destroy();

  await expect(waitUntil(() => isPortFree(port))).resolves.toBeUndefined();
});

test('returns the response to an HTTP request', async () => {
  const bridge = await startHueBridge({port: 0});
  const request = {
    method: 'GET',
    url: `http://127.0.0.1:${bridge.port}/api/config`,
  };

  const {response} = await runCommands({
    type: 'send-request',
    requestId: 1,
    request,
  });
  await bridge.close();

  expect(JSON.parse(response.body).name).toBe('Stage bridge');
});

test('refuses commands from another origin', async () => {
  const response = await fetch(sessionUrl, {
    method: 'POST',
    headers: {Origin: 'http://site.example'},
    body: '[]',
  });

  expect(response.status).toBe(403);
});

test('refuses a body that is not JSON', async () => {
  const response = await fetch(sessionUrl, {method: 'POST', body: '[{'});

  expect(response.status).toBe(400);
});
