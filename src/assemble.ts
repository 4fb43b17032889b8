import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {createEngine} from '@/engine/engine';
import {createServices} from '@/services';
import {createPreferenceStorage} from '@/storage/preferenceStorage';
import {
  connectDocumentStore,
  connectPlaybackStore,
} from '@/store/connectStores';
import {createDelayedStoreView} from '@/store/delayedStoreView';
import {createDocumentStore} from '@/store/documentStore';
import {createEditorStore} from '@/store/editorStore';
import {createLogStore} from '@/store/logStore';
import {createPlaybackStore, isTransportActive} from '@/store/playbackStore';
import {createPreferencesStore} from '@/store/preferencesStore';
import {createRecorderStore} from '@/store/recorderStore';
import {createRenderCheckpoint} from '@/store/renderCheckpoint';
import {createSoundStore} from '@/store/soundStore';
import type {ConnectionState, Engine, EngineCommand, Rig} from '@/types';
import {createScheduler} from '@/utils/scheduler';

export type AssembledApp = ReturnType<typeof assembleApp>;

/** Builds everything below the screens. Every entry point calls this with its own Rig. */
export function assembleApp(rig: Rig) {
  const {clock} = rig;
  const scheduler = createScheduler(clock, rig.alarm);
  const {fireDueCues, deferDuringRender} = createRenderCheckpoint(scheduler);
  const createId = () => createUuid();
  const dispatch = (command: EngineCommand) => engine.dispatch(command);
  const preferenceStorage = createPreferenceStorage(
    rig.openKeyValueStore('preferences'),
  );

  const playback = createPlaybackStore(dispatch);
  const stores = {
    playback,
    playbackView: createDelayedStoreView(playback, {clock, scheduler}),
    document: createDocumentStore({
      rig,
      scheduler,
      createId,
      isPlaybackActive: () => isTransportActive(playback.getState().transport),
    }),
    log: createLogStore({rig, scheduler, createId}),
    sounds: createSoundStore({rig, scheduler, createId}),
    recorder: createRecorderStore({udp: rig.udp, scheduler}),
    editor: createEditorStore(),
    preferences: createPreferencesStore(preferenceStorage),
    connection: createStore<ConnectionState>(() => ({
      healthByDeviceId: {},
      hasLocalNetwork: true,
      isLocalNetworkDenied: false,
      isBluetoothDenied: false,
    })),
  };

  // Only at launch: later, the clipboard can refer to a sound that no show uses.
  const {soundsByUri, deleteUnusedSounds} = stores.sounds.getState();
  deleteUnusedSounds(
    stores.document.getState().filterUsedSoundUris(Object.keys(soundsByUri)),
  );

  const services = createServices({
    rig,
    scheduler,
    onLogEvent: stores.log.getState().appendEvent,
    onConnectionChange: deferDuringRender(state =>
      stores.connection.setState(state),
    ),
    onRemoteAction: type => dispatch({type}),
    onArtnetTest: () => dispatch({type: 'start-dmx-output'}),
  });
  const engine: Engine = createEngine({
    clock,
    scheduler,
    outputs: services.outputs,
    audio: rig.audio,
    onUpdate: deferDuringRender(playback.getState().applyUpdate),
  });

  function applyGoDebounce(): void {
    const durationMs = stores.preferences.getState().goDebounceMs;
    dispatch({type: 'set-go-debounce', durationMs});
  }
  applyGoDebounce();
  stores.preferences.subscribe(applyGoDebounce);
  stores.log.subscribe(({latestBatch}) =>
    playback.getState().applyLogEntries(latestBatch),
  );
  const {lifecycle} = rig;
  const connections = {stores, engine, services, lifecycle, preferenceStorage};
  connectPlaybackStore(connections);
  connectDocumentStore(connections);

  return {
    clock,
    scheduler,
    fireDueCues,
    link: rig.link,
    stores,
    preferenceStorage,
    deviceController: services.devices,
  };
}
