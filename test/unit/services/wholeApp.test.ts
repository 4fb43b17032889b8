import range from 'lodash/range';
import {deleteDevice} from '@/document/edits';
import {FAKE_BRIDGE_KEY} from '../../fakes/fakeHttp';
import {buildChain, buildDevice} from '../../support/builders';
import {
  buildBinding,
  buildSendableCue,
  FAULTS,
  OUTPUT_CUE_KINDS,
  setAllBehaviors,
} from '../../support/fakeDevices';
import {startAppWithDevices} from './appWithDevices';

function getCueNumber({message}) {
  return message.split(' ')[0];
}

test.each(['dmx', 'osc', 'bulb', 'video'])(
  'with Wi-Fi off, a %s cue is logged red and the next cue still fires',
  async kind => {
    const app = await startAppWithDevices({
      cues: [
        buildSendableCue(kind, '1'),
        buildSendableCue('midi', '2', {startMs: 1000}),
      ],
    });
    app.rig.link.setConnected(false);
    app.dispatch('go');
    await app.advanceBy(300);
    app.dispatch('go');
    await app.advanceBy(3000);
    expect(app.getLogEntries()).toMatchObject([
      {ok: false, message: expect.stringMatching(/^1 .*No Wi-Fi/)},
      {ok: true, message: expect.stringMatching(/^2 /)},
    ]);
  },
);

test('a click in a button’s raw bytes fires the standby cue once', async () => {
  const app = await startAppWithDevices({
    cues: [
      buildSendableCue('osc', '1'),
      buildSendableCue('osc', '2', {startMs: 1000}),
    ],
    devices: [buildDevice('remote', {bleId: 'button'})],
    remoteBindings: [buildBinding('click', 'go')],
  });
  // The repetitions are further apart than the GO debounce.
  for (const delayMs of [1000, 300, 300]) {
    await app.advanceBy(delayMs);
    app.rig.ble.emitBthomePacket('button', '44 00 21 01 5e 3a 01');
  }
  await app.advanceBy(0);
  expect(app.getLogEntries().map(getCueNumber)).toEqual(['1']);
});

describe.each(FAULTS)('with the fault %j on every device but one', fault => {
  const HEALTHY_TARGET = buildDevice('osc', {id: 'healthy', port: 9000});
  const START_TIMES_MS = range(0, 7000, 700);
  const failingCues = START_TIMES_MS.map(startMs =>
    OUTPUT_CUE_KINDS.map(kind =>
      buildSendableCue(kind, `${kind}-${startMs}`, {
        startMs,
        payload: kind === 'bulb' ? {lightId: `${startMs}`} : {},
      }),
    ),
  );

  async function playShow() {
    const cues = START_TIMES_MS.flatMap((startMs, index) => [
      ...failingCues[index],
      buildSendableCue('osc', `healthy-${startMs}`, {
        startMs,
        payload: {targetId: HEALTHY_TARGET.id},
      }),
    ]);
    const app = await startAppWithDevices({
      cues: buildChain(cues),
      devices: [HEALTHY_TARGET],
    });
    setAllBehaviors(app.rig, fault);
    app.rig.udp.setBehavior({}, HEALTHY_TARGET.port);
    app.dispatch('go');
    await app.advanceBy(15_000);
    return app;
  }

  test('the remaining cues go on time', async () => {
    const {rig} = await playShow();
    const packets = rig.udp.deliveredPackets.filter(
      ({port}) => port === HEALTHY_TARGET.port,
    );
    expect(packets.map(({atMs}) => atMs)).toEqual(START_TIMES_MS);
  });

  test('each failure is one red entry', async () => {
    const app = await playShow();
    const failures = app.getLogEntries().filter(({ok}) => !ok);
    expect(failures.map(getCueNumber).sort()).toEqual(
      failingCues
        .flat()
        .map(cue => cue.number)
        .sort(),
    );
  });
});

test('the bridge’s key reaches no document, show file, status or log', async () => {
  const app = await startAppWithDevices({
    cues: range(4).map(index =>
      buildSendableCue('bulb', `${index}`, {startMs: index}),
    ),
  });
  const {rig, stores} = app;
  rig.http.setReply([{error: {type: 901, description: FAKE_BRIDGE_KEY}}]);
  for (const behavior of [{}, ...FAULTS]) {
    rig.http.setBehavior(behavior);
    app.dispatch('go');
    await app.advanceBy(3000);
  }
  const {workspace, exportShow} = stores.document.getState();
  const exposedData = [
    workspace,
    exportShow(workspace.openShow.show.id).value.text,
    stores.connection.getState(),
    app.getLogEntries(),
    rig.keyValueStores.exportContents(),
  ];
  expect(app.getLogEntries()).toHaveLength(4);
  expect(JSON.stringify(rig.http.requests)).toContain(FAKE_BRIDGE_KEY);
  expect(JSON.stringify(exposedData)).not.toContain(FAKE_BRIDGE_KEY);
});

describe('a bridge that was removed before the show closed', () => {
  async function removeBridgeAndCloseShow() {
    const app = await startAppWithDevices({
      cues: [buildSendableCue('bulb', '1')],
    });
    const document = app.stores.document.getState();
    const bridge = app.findDevice('bulb');
    document.applyEdit(deleteDevice({deviceId: bridge.id}));
    document.closeShow();
    await app.advanceBy(0);
    return {app, document, bridge};
  }

  test('is still paired after reopening and undoing', async () => {
    const {app, document} = await removeBridgeAndCloseShow();
    document.openShow(document.workspace.openShow.show.id);
    document.undo();
    app.dispatch('go');
    await app.advanceBy(1000);
    expect(app.getLogEntries()).toMatchObject([{ok: true}]);
  });

  test('loses its key once the history starts again', async () => {
    const {app, document, bridge} = await removeBridgeAndCloseShow();
    document.createShow('Other');
    await app.advanceBy(0);
    expect(app.rig.secrets.values.has(bridge.credential)).toBe(false);
  });
});
