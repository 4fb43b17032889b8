import range from 'lodash/range';
import {assembleApp} from '@/assemble';
import {findCue} from '@/document/cueSearch';
import {deleteCues} from '@/document/edits';
import {encodeOscMessage} from '@/protocols/osc';
import {createFakeRig} from '../../fakes/fakeRig';
import {openShowInApp} from '../../support/appHarness';
import {buildChain, buildCue} from '../../support/builders';
import {DEVICES} from '../../support/fakeDevices';

/** Its address is `/${number}`. */
function buildOscCue(number, startMs, durationMs = 0) {
  return buildCue('osc', String(number), {
    startMs,
    durationMs,
    payload: {address: `/${number}`, args: []},
  });
}

function openApp(cues) {
  return openShowInApp(createFakeRig(), {cues, devices: [DEVICES.osc]});
}

function expectDeliveredCues({rig}, numbers) {
  expect(rig.udp.deliveredPackets.map(packet => packet.bytes)).toEqual(
    numbers.map(number => encodeOscMessage({address: `/${number}`, args: []})),
  );
}

function getStandbyNumber({stores}) {
  const {openShow} = stores.document.getState().workspace;
  const {standbyCueId} = stores.playback.getState().transport;
  return findCue(openShow, standbyCueId).number;
}

test('a GO before the socket has bound sends its whole burst in order', async () => {
  const numbers = range(1, 301);
  const app = openApp(buildChain(numbers.map(n => buildOscCue(n, 0))));
  app.dispatch('go');
  await app.rig.time.advanceByAsync(1);
  expectDeliveredCues(app, numbers);
});

describe('undoing a deletion during a run', () => {
  async function deleteAndUndo(rowIndex) {
    const app = openApp(
      buildChain([1, 2, 3].map(n => buildOscCue(n, (n - 1) * 1000))),
    );
    const {applyEdit, undo, workspace} = app.stores.document.getState();
    const [[sequenceId, cues]] = Object.entries(
      workspace.openShow.cuesBySequenceId,
    );
    app.dispatch('go');
    await app.rig.time.advanceByAsync(500);
    applyEdit(deleteCues({sequenceId, cueIds: [cues[rowIndex].id]}));
    undo();
    await app.rig.time.advanceByAsync(3000);
    return app;
  }

  test.each([0, 1, 2])('of row %i sends each cue once', async rowIndex => {
    expectDeliveredCues(await deleteAndUndo(rowIndex), [1, 2, 3]);
  });
});

describe('a relaunch after a crash', () => {
  async function crashAndRelaunch({goCount, delayMs = 0}) {
    const app = openApp([1, 2, 3].map(n => buildOscCue(n, n * 1000, 5000)));
    for (let count = 0; count < goCount; count++) {
      await app.rig.time.advanceByAsync(1000);
      app.dispatch('go');
    }
    await app.rig.time.advanceByAsync(delayMs);
    const rig = createFakeRig({keyValueStores: app.rig.keyValueStores});
    return {...assembleApp(rig), rig};
  }

  test('keeps standby and sends nothing', async () => {
    const app = await crashAndRelaunch({goCount: 1, delayMs: 1000});
    await app.rig.time.advanceByAsync(10_000);
    expect(getStandbyNumber(app)).toBe('2');
    expectDeliveredCues(app, []);
  });

  test('during the final chain stands by its head', async () => {
    const app = await crashAndRelaunch({goCount: 3, delayMs: 1000});
    expect(getStandbyNumber(app)).toBe('3');
  });

  test('after the final chain returns to the top', async () => {
    const app = await crashAndRelaunch({goCount: 3, delayMs: 10_000});
    expect(getStandbyNumber(app)).toBe('1');
  });
});
