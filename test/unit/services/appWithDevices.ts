import {updateDevice} from '@/document/edits/deviceEdits';
import {openShowInApp} from '../../support/appHarness';
import {DEVICES} from '../../support/fakeDevices';
import {createRigWithDevices} from '../../support/servicesHarness';

/** The whole app on a fake Rig, with a working device of every output kind. */
export async function startAppWithDevices({devices = [], ...showOptions}) {
  const app = openShowInApp(createRigWithDevices(), {
    ...showOptions,
    devices: [...Object.values(DEVICES), ...devices],
  });
  // A show file holds no credential, so the bridge is paired as Device Setup does it.
  const deviceId = app.findDevice('bulb').id;
  const pairing = await app.deviceController.pairBridge(deviceId).result;
  app.stores.document
    .getState()
    .applyEdit(updateDevice({deviceId, fields: {credential: pairing.value}}));
  await app.rig.time.advanceByAsync(0);
  return {...app, advanceBy: app.rig.time.advanceByAsync};
}
