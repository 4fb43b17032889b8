import {setTimeout as sleep} from 'node:timers/promises';
import {addRecordedCurves} from '@/document/edits/curveEdits';
import {createCurveRecorder} from '@/engine/recorder';
import {createNodeRig} from '../../dev/node/nodeRig';
import {openShowInApp} from '../support/appHarness';
import {buildDevice} from '../support/builders';
import {findFreePort} from '../support/findFreePort';
import {waitUntil} from '../support/waitUntil';
import {sendWithLiblo, startOscdump} from './support/oscdump';

const TAKE_VALUES = [
  [0.25, 10],
  [0.5, 20],
  [0.75, 40],
];

let oscdump;
let app;

async function recordTakes({rig, scheduler}) {
  const onChange = jest.fn();
  const recorder = createCurveRecorder({udp: rig.udp, scheduler, onChange});
  const port = await findFreePort();
  await recorder.arm({port, addressFilter: null});
  for (const values of TAKE_VALUES) {
    sendWithLiblo(port, '/pad', 'fi', ...values);
    await sleep(100);
  }
  await waitUntil(
    () => onChange.mock.lastCall[0].pointCount === TAKE_VALUES.flat().length,
  );
  return recorder.finish();
}

jest.setTimeout(30_000);

beforeAll(async () => {
  oscdump = await startOscdump();
  app = openShowInApp(createNodeRig({allowLan: false}), {
    devices: [buildDevice('osc', {port: oscdump.port})],
  });
  const {workspace, applyEdit} = app.stores.document.getState();
  applyEdit(
    addRecordedCurves({
      sequenceId: workspace.openShow.show.sequenceIds[0],
      startMs: 0,
      targetId: app.findDevice('osc').id,
      takes: await recordTakes(app),
    }),
  );
});

afterAll(() => {
  oscdump?.close();
  app?.stores.document.getState().closeShow();
  app?.stores.log.getState().flush();
});

test('a two-argument take from oscsend records as two tracks', () => {
  const {openShow} = app.stores.document.getState().workspace;
  const trackValues = Object.values(openShow.curvesByTrackId).map(({points}) =>
    points.map(point => point.v),
  );
  expect(trackValues).toEqual([
    [0.25, 0.5, 0.75],
    [10, 20, 40],
  ]);
});

test('the take plays back as one message with its types', async () => {
  app.dispatch('play');
  await waitUntil(() => oscdump.messages.at(-1) === '/pad fi 0.750000 40');
  expect(oscdump.messages.length).toBeGreaterThan(1);
  for (const message of oscdump.messages) {
    expect(message).toMatch(/^\/pad fi 0\.\d+ \d+$/);
  }
});
