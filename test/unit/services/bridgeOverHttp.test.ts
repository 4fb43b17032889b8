import {createNodeHttp} from '../../../dev/node/nodeHttp';
import {startHueBridge} from '../../../dev/stage/devices/hueBridge';
import {FAKE_BRIDGE_KEY} from '../../fakes/fakeHttp';
import {createFakeRig} from '../../fakes/fakeRig';
import {DEVICES} from '../../support/fakeDevices';
import {matchFailure, startServices} from '../../support/servicesHarness';
import {waitUntil} from '../../support/waitUntil';

const BRIDGE_ID = DEVICES.bulb.id;

let bridge;

/** HTTP is real and the clock is not, so a busy machine causes no timeout. */
async function connectToBridge(key = FAKE_BRIDGE_KEY) {
  const rig = {...createFakeRig(), http: createNodeHttp({allowLan: false})};
  rig.secrets.values.set(DEVICES.bulb.credential, key);
  const device = {...DEVICES.bulb, port: bridge.port};
  const services = await startServices([device], {rig});

  async function sendBulbCue(payload) {
    services.fireCue('bulb', payload);
    await waitUntil(() => services.logEvents.length > 0);
    return services.logEvents[0];
  }

  return {...services, sendBulbCue};
}

beforeEach(async () => {
  bridge = await startHueBridge({port: 0, username: FAKE_BRIDGE_KEY});
});

afterEach(() => bridge.close());

test('a cue sets the bulb’s state', async () => {
  const {sendBulbCue} = await connectToBridge();
  const state = {on: true, bri: 77, hue: 1234, sat: 99};
  await sendBulbCue({lightId: '2', ...state});
  expect(bridge.lights['2'].state).toMatchObject(state);
});

test.each([{on: false}, {lightId: '3', whiteOnly: true}])(
  'the bridge accepts the cue %j',
  async payload => {
    const {sendBulbCue} = await connectToBridge();
    expect(await sendBulbCue(payload)).toMatchObject({ok: true});
  },
);

test.each([
  {key: 'revoked-key', lightId: '1', cause: 'Pair it again'},
  {lightId: '99', cause: 'no such bulb'},
  {lightId: '3', cause: 'does not support'},
])(
  'the error "$cause" fails the cue and leaves the bridge online',
  async ({key, lightId, cause}) => {
    const {sendBulbCue, getStatus} = await connectToBridge(key);
    expect(await sendBulbCue({lightId})).toEqual(matchFailure(cause));
    expect(getStatus()).toBe('online');
  },
);

test('pairing again replaces a revoked key', async () => {
  const {devices, sendBulbCue} = await connectToBridge('revoked-key');
  bridge.pressLinkButton();
  await devices.pairBridge(BRIDGE_ID).result;
  expect(await sendBulbCue({})).toMatchObject({ok: true});
});

test('the bulb list marks white bulbs', async () => {
  const {devices} = await connectToBridge();
  expect((await devices.listBulbs(BRIDGE_ID)).value).toEqual([
    {lightId: '1', name: bridge.lights['1'].name, whiteOnly: false},
    {lightId: '2', name: bridge.lights['2'].name, whiteOnly: false},
    {lightId: '3', name: bridge.lights['3'].name, whiteOnly: true},
  ]);
});

test('Test names the bridge and counts its bulbs', async () => {
  const {devices} = await connectToBridge();
  expect(await devices.testDevice(BRIDGE_ID)).toEqual({
    ok: true,
    message: '“Stage bridge” answered. Bulbs found: 3.',
  });
});

test('Test says when the bridge is not paired', async () => {
  const {devices} = await connectToBridge(null);
  expect(await devices.testDevice(BRIDGE_ID)).toEqual(
    matchFailure('answered. The bridge is not paired'),
  );
});
