import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createNodeRig} from '../../dev/node/nodeRig';
import {openUdpListener} from '../browser/support/udpListener';
import {buildDevice} from '../support/builders';
import {formatHex} from '../support/hex';
import {startServices} from '../support/servicesHarness';
import {waitUntil} from '../support/waitUntil';
import {requireTools, runTool} from './support/tools';

const UNIVERSE = 0x1234;
const LEVELS = Uint8Array.from({length: 512}, (_, index) => 255 - index);

let captureDirectory;

async function recordPackets() {
  const listener = await openUdpListener();
  const services = await startServices(
    [buildDevice('artnet', {port: listener.port})],
    {rig: createNodeRig({allowLan: false})},
  );
  for (const frameCount of [1, 2]) {
    services.outputs.sendDmxFrame(UNIVERSE, LEVELS, []);
    await waitUntil(() => listener.dmxFrames.length === frameCount);
  }
  services.setActive(false);
  await listener.close();
  return listener.packets;
}

/** Returns one array of field values for each packet that matches `filter`. */
function decodeFields(filter, fields) {
  const output = runTool('tshark', [
    ...['-n', '-r', join(captureDirectory, 'artnet.pcap'), '-Y', filter],
    ...['-T', 'fields'],
    ...fields.flatMap(field => ['-e', field]),
  ]);
  const lines = String(output).split('\n').filter(Boolean);
  return lines.map(line => line.split('\t'));
}

jest.setTimeout(60_000);

beforeAll(async () => {
  captureDirectory = mkdtempSync(join(tmpdir(), 'limecue-capture-'));
  requireTools('tshark', 'text2pcap');
  const hexDump = (await recordPackets())
    .map(packet => `000000${packet.toString('hex').replace(/../g, ' $&')}\n`)
    .join('');
  const capturePath = join(captureDirectory, 'artnet.pcap');
  runTool('text2pcap', ['-u', '6454,6454', '-', capturePath], hexDump);
});

afterAll(() => rmSync(captureDirectory, {recursive: true}));

test('tshark reads the sequence, universe and length of each frame', () => {
  const fields = ['sequence', 'universe', 'length'].map(
    name => `artnet.output.${name}`,
  );
  expect(decodeFields('artnet.output', fields)).toEqual([
    ['1', String(UNIVERSE), '512'],
    ['2', String(UNIVERSE), '512'],
  ]);
});

test('tshark reads all 512 levels', () => {
  const [[levelsHex]] = decodeFields('artnet.output', ['dmx_chan.data_filter']);
  expect(levelsHex).toBe(formatHex(LEVELS));
});

test('tshark recognises the poll', () => {
  const polls = decodeFields('artnet.poll', ['artnet.header.protver']);
  expect(polls[0]).toEqual(['14']);
});

test('tshark finds nothing malformed', () => {
  expect(decodeFields('_ws.malformed || !artnet', ['frame.number'])).toEqual(
    [],
  );
});
