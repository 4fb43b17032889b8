import {FAKE_BRIDGE_KEY} from '../../fakes/fakeHttp';
import {createFakeRig} from '../../fakes/fakeRig';
import {buildDevice} from '../../support/builders';
import {matchFailure, startServices} from '../../support/servicesHarness';

const BRIDGE = buildDevice('bulb');

async function startPairing(behavior = {}) {
  const rig = createFakeRig();
  const services = await startServices([BRIDGE], {rig});
  rig.http.setBehavior(behavior);
  rig.http.setReply([{error: {type: 101}}]);
  const pairing = services.devices.pairBridge(BRIDGE.id);
  await services.advanceBy(5000);
  return {...services, pairing};
}

test('pairing waits for the link button and stores the key', async () => {
  const {rig, pairing, advanceBy} = await startPairing();
  rig.http.setReply(null);
  await advanceBy(1000);
  const {value: credential} = await pairing.result;
  expect([...rig.secrets.values]).toEqual([[credential, FAKE_BRIDGE_KEY]]);
});

test('pairing gives up after a minute', async () => {
  const {pairing, advanceBy} = await startPairing();
  await advanceBy(55_000);
  expect(await pairing.result).toEqual(matchFailure('link button'));
});

test('cancelled pairing stores no key', async () => {
  const {rig, pairing, advanceBy} = await startPairing();
  pairing.cancel();
  rig.http.setReply(null);
  await advanceBy(5000);
  expect(await pairing.result).toEqual(matchFailure('cancelled'));
  expect(rig.secrets.values.size).toBe(0);
});

test('a rejected connection names HTTPS as a possible cause', async () => {
  const {pairing} = await startPairing({outcome: 'fail'});
  expect(await pairing.result).toEqual(matchFailure('only HTTPS'));
});

test('pairing fails when the key cannot be stored', async () => {
  const {rig, pairing, advanceBy} = await startPairing();
  jest.spyOn(rig.secrets, 'writeSecret').mockRejectedValue(new Error('Locked'));
  rig.http.setReply(null);
  await advanceBy(1000);
  expect(await pairing.result).toEqual(matchFailure('secure storage'));
});
