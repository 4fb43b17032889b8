import {createNodeRig} from '../../dev/node/nodeRig';
import {buildDevice} from '../support/builders';
import {startServices} from '../support/servicesHarness';
import {startOscdump} from './support/oscdump';
import {waitUntil} from '../support/waitUntil';

let oscdump;
let services;

jest.setTimeout(30_000);

beforeEach(async () => {
  oscdump = await startOscdump();
  services = await startServices([buildDevice('osc', {port: oscdump.port})], {
    rig: createNodeRig({allowLan: false}),
  });
});

afterEach(() => {
  services?.setActive(false);
  oscdump?.close();
});

test('liblo receives every argument type', async () => {
  services.fireCue('osc', {
    address: '/scène/1',
    args: [
      {type: 'T', value: true},
      {type: 'i', value: -7},
      {type: 'F', value: false},
      {type: 's', value: 'Première'},
      {type: 'f', value: 1},
    ],
  });
  await waitUntil(() => oscdump.messages.length > 0);
  expect(oscdump.messages).toEqual([
    '/scène/1 TiFsf #T -7 #F "Première" 1.000000',
  ]);
});

test('liblo receives simultaneous cues in order', async () => {
  const addresses = Array.from({length: 100}, (_, index) => `/cue/${index}`);
  addresses.forEach(address => services.fireCue('osc', {address}));
  await waitUntil(() => oscdump.messages.length >= addresses.length);
  expect(oscdump.messages).toEqual(addresses);
});
