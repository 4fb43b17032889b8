import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import type {AssembledApp} from '@/assemble';
import {addDevice, updateDevice} from '@/document/edits/deviceEdits';
import type {Id, Result, Sound} from '@/types';
import {UserError} from '@/utils/errors';
import {createPickedSound} from '../browser/rig/browserFiles';
import type {StageClient} from '../stage/page/stageClient';
import {SAMPLE_DEVICES} from './sampleDevices';
import type {SampleSounds} from './sampleSequences';
import {createSampleShowFile} from './sampleShowFile';
import {SOUND_RENDERERS, type SoundName} from './sampleSounds';
import {SAMPLE_RATE_HZ} from './synthesizer';
import {encodeWav} from './wav';

function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new UserError(result.message);
  }
  return result.value;
}

/** Reuses the sound of an earlier load. */
async function importSound(
  {stores}: AssembledApp,
  soundName: SoundName,
): Promise<Sound> {
  const {soundsByUri, importPickedSound} = stores.sounds.getState();
  const fileName = `${soundName} (sample).wav`;
  const existingSound = Object.values(soundsByUri).find(
    sound => sound.fileName === fileName,
  );
  if (existingSound) {
    return existingSound;
  }
  const bytes = encodeWav(SOUND_RENDERERS[soundName](), SAMPLE_RATE_HZ);
  const pickedSound = createPickedSound(new File([bytes], fileName));
  return unwrapResult(await importPickedSound(pickedSound));
}

function findOrAddBridge({stores}: AssembledApp): Id {
  const {workspace, applyEdit} = stores.document.getState();
  const address = pick(SAMPLE_DEVICES.bridge, ['kind', 'host', 'port']);
  const existingBridge = Object.values(workspace.devices).find(device =>
    isMatch(device, address),
  );
  if (existingBridge) {
    return existingBridge.id;
  }
  const {createdIds} = unwrapResult(
    applyEdit(addDevice({device: SAMPLE_DEVICES.bridge})),
  );
  return createdIds![0];
}

async function pairBridge(
  app: AssembledApp,
  stageClient: StageClient,
): Promise<void> {
  const deviceId = findOrAddBridge(app);
  await stageClient.pressLinkButton();
  const credential = unwrapResult(
    await app.deviceController.pairBridge(deviceId).result,
  );
  const {applyEdit} = app.stores.document.getState();
  unwrapResult(applyEdit(updateDevice({deviceId, fields: {credential}})));
}

/** Imports and opens the sample show, with its sounds and a paired bridge. */
export async function loadSampleShow(
  app: AssembledApp,
  stageClient: StageClient,
): Promise<void> {
  const {closeShow, importShow} = app.stores.document.getState();
  closeShow();
  await stageClient.startListening();
  // Paired first, so that the import reuses the device and Undo cannot unpair it.
  await pairBridge(app, stageClient);

  const sounds = {} as SampleSounds;
  for (const soundName of Object.keys(SOUND_RENDERERS) as SoundName[]) {
    sounds[soundName] = await importSound(app, soundName);
  }
  unwrapResult(importShow(createSampleShowFile(sounds)));
}
