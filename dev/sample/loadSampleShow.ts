import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import type {AssembledApp} from '@/assemble';
import {addDevice, updateDevice} from '@/document/edits/deviceEdits';
import type {Id, Result, SecretStore, Sound} from '@/types';
import {UserError} from '@/utils/errors';
import {STAGE_BRIDGE_KEY} from '../addresses';
import {createPickedSound} from '../browser/rig/browserFiles';
import {SAMPLE_DEVICES} from './sampleDevices';
import type {SampleSounds} from './sampleSequences';
import {createSampleShowFile} from './sampleShowFile';
import {SOUND_RENDERERS, type SoundName} from './sampleSounds';
import {SAMPLE_RATE_HZ} from './synthesizer';
import {encodeWav} from './wav';

const BRIDGE_CREDENTIAL = 'virtual-stage-bridge';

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

async function addPairedBridge(
  app: AssembledApp,
  secrets: SecretStore,
): Promise<void> {
  await secrets.writeSecret(BRIDGE_CREDENTIAL, STAGE_BRIDGE_KEY);
  const edit = updateDevice({
    deviceId: findOrAddBridge(app),
    fields: {credential: BRIDGE_CREDENTIAL},
  });
  unwrapResult(app.stores.document.getState().applyEdit(edit));
}

/** Imports and opens the sample show, with its sounds and a paired bridge. */
export async function loadSampleShow(
  app: AssembledApp,
  secrets: SecretStore,
): Promise<void> {
  const sounds = {} as SampleSounds;
  for (const soundName of Object.keys(SOUND_RENDERERS) as SoundName[]) {
    sounds[soundName] = await importSound(app, soundName);
  }

  const {closeShow, importShow} = app.stores.document.getState();
  closeShow();
  // A show file holds no credential, but its import reuses a device with the same address.
  await addPairedBridge(app, secrets);
  unwrapResult(importShow(createSampleShowFile(sounds)));
}
