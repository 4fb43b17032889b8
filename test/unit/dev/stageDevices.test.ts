import {
  ART_POLL_PACKET,
  createArtDmxPacket,
  decodeArtPollReply,
  writeArtDmxFrame,
} from '@/protocols/artnet';
import {encodeOscMessage} from '@/protocols/osc';
import {startStageDevices} from '../../../dev/stage/devices/stageDevices';
import {openUdpListener} from '../../browser/support/udpListener';
import {findFreePort} from '../../support/findFreePort';
import {waitUntil} from '../../support/waitUntil';

const EPHEMERAL_PORTS = {
  artnet: 0,
  osc: 0,
  bridge: 0,
  leftPlayer: 0,
  rightPlayer: 0,
};

let client, port, stage;

beforeEach(async () => {
  client = await openUdpListener();
  port = await findFreePort();
});

afterEach(() => Promise.all([client.close(), stage.close()]));

test('the node shows the levels that arrive', async () => {
  stage = await startStageDevices({...EPHEMERAL_PORTS, artnet: port});
  const packet = createArtDmxPacket(3);
  writeArtDmxFrame(packet, Uint8Array.of(255, 0, 40));

  client.sendPacket(packet, port);

  await waitUntil(() => stage.getSnapshot().artnet.length > 0);
  expect(stage.getSnapshot().artnet).toEqual([
    {universe: 3, levels: [255, 0, 40]},
  ]);
});

test('the node answers a poll', async () => {
  stage = await startStageDevices({...EPHEMERAL_PORTS, artnet: port});

  client.sendPacket(ART_POLL_PACKET, port);

  await waitUntil(() => client.packets.length > 0);
  expect(decodeArtPollReply(client.packets[0])).toEqual({
    name: 'Virtual stage',
  });
});

test('the OSC monitor skips a malformed packet', async () => {
  stage = await startStageDevices({...EPHEMERAL_PORTS, osc: port});
  const message = {address: '/go', args: [{type: 'i', value: 1}]};

  client.sendPacket(Buffer.from('not OSC'), port);
  client.sendPacket(encodeOscMessage(message), port);

  await waitUntil(() => stage.getSnapshot().osc.length > 0);
  expect(stage.getSnapshot().osc).toEqual([message]);
});

test('a port in use is reported, and the other devices start', async () => {
  stage = await startStageDevices({...EPHEMERAL_PORTS, artnet: client.port});

  expect(stage.getSnapshot()).toMatchObject({
    unavailablePorts: [client.port],
    artnet: undefined,
    osc: [],
  });
});

test('closing releases the ports', async () => {
  const ports = {...EPHEMERAL_PORTS, artnet: port};
  await (await startStageDevices(ports)).close();

  stage = await startStageDevices(ports);

  expect(stage.getSnapshot().unavailablePorts).toEqual([]);
});
