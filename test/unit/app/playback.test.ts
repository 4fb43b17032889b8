import range from 'lodash/range';
import {assembleApp} from '@/assemble';
import {findCue} from '@/document/cueSearch';
import {deleteCues} from '@/document/edits';
import {encodeOscMessage} from '@/protocols/osc';
import {createFakeRig} from '../../fakes/fakeRig';
import {openShowInApp} from '../../support/appHarness';
import {buildChain, buildCue} from '../../support/builders';
import {buildSendableCue, DEVICES} from '../../support/fakeDevices';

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

describe('OSC cues that outrun their socket', () => {
  async function startBurst(cueCount) {
    const app = openApp(
      buildChain(range(cueCount).map(n => buildOscCue(n, 0))),
    );
    app.rig.udp.setBehavior({delayMs: 4});
    app.dispatch('go');
    await app.rig.time.advanceByAsync(0);
    return app;
  }

  function expectLastResult(app, {sentByMs, message}) {
    expect(app.rig.udp.sentPackets.at(-1).atMs).toBe(sentByMs);
    expect(app.getLogEntries().findLast(entry => !entry.ok).message).toContain(
      message,
    );
  }

  test('are logged red and not sent once they are 2 s late', async () => {
    const app = await startBurst(1100);
    await app.rig.time.advanceByAsync(5000);
    expectLastResult(app, {sentByMs: 2000, message: 'more than 2 s late'});
  });

  test('are cancelled 0.1 s after Stop', async () => {
    const app = await startBurst(200);
    app.dispatch('stop');
    await app.rig.time.advanceByAsync(1000);
    expectLastResult(app, {sentByMs: 100, message: 'Cancelled by Stop'});
  });
});

test.each(['midi', 'ble'])(
  'a %s cue that passes 2 s late while its device connects is not sent',
  async kind => {
    const app = openShowInApp(createFakeRig(), {
      cues: [buildSendableCue(kind, '1', {startMs: 100, durationMs: 5000})],
      devices: [DEVICES[kind]],
    });
    const {time} = app.rig;
    app.dispatch('play');
    time.stallFor(1900);
    // Any command fires the overdue cue. The device connects only once promises settle.
    app.dispatch('play');
    time.stallFor(500);
    await time.advanceByAsync(1000);
    expect(app.getLogEntries()).toMatchObject([
      {ok: false, message: expect.stringContaining('more than 2 s late')},
    ]);
  },
);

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
