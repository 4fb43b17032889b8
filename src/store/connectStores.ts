import pick from 'lodash/pick';
import {shallow} from 'zustand/vanilla/shallow';
import type {StoreApi} from 'zustand/vanilla';
import type {Services} from '@/services';
import type {PreferenceStorage} from '@/storage/preferenceStorage';
import type {
  AppLifecycle,
  Engine,
  ShowDocument,
  ShowPosition,
  TransportSnapshot,
  Workspace,
} from '@/types';
import type {DocumentState} from './documentState';
import {isEditorInUse, type EditorState} from './editorStore';
import {isTransportActive, type PlaybackState} from './playbackStore';

interface ConnectOptions {
  stores: {
    document: StoreApi<DocumentState>;
    editor: StoreApi<EditorState>;
    playback: StoreApi<PlaybackState>;
  };
  engine: Engine;
  services: Services;
  lifecycle: AppLifecycle;
  preferenceStorage: PreferenceStorage;
}

/** Null while the final chain runs, so that the stored position stays on its head, as after Stop. */
function getPositionToStore(transport: TransportSnapshot): ShowPosition | null {
  if (transport.standbyCueId === null && isTransportActive(transport)) {
    return null;
  }
  return pick(transport, [
    'sequenceId',
    'standbyCueId',
    'setlistId',
    'setlistItemId',
  ]);
}

/** Forwards document changes to the engine, the services and the editor. */
export function connectDocumentStore(options: ConnectOptions): void {
  const {stores, engine, services, lifecycle, preferenceStorage} = options;

  function switchShow(show: ShowDocument | null): void {
    engine.dispatch({type: 'close-show'});
    services.setActive(show !== null);
    lifecycle.setKeepAwake(show !== null);
    if (show) {
      const position = preferenceStorage.readPosition(show.show.id);
      engine.dispatch({type: 'open-show', show, position});
    }
  }

  function forwardChange(workspace: Workspace, previous?: Workspace): void {
    const {openShow, devices, remoteBindings} = workspace;
    if (
      devices !== previous?.devices ||
      remoteBindings !== previous.remoteBindings
    ) {
      services.setDevices(devices, remoteBindings);
    }
    if (openShow === previous?.openShow) {
      return;
    }
    if (openShow && openShow.show.id === previous?.openShow?.show.id) {
      engine.dispatch({type: 'update-show', show: openShow});
    } else {
      switchShow(openShow);
    }
    const {sequenceId} = stores.playback.getState().transport;
    stores.editor.getState().syncWithShow(openShow, sequenceId);
  }

  forwardChange(stores.document.getState().workspace);
  stores.document.subscribe((state, previousState) =>
    forwardChange(state.workspace, previousState.workspace),
  );
}

/** Persists the show position, and makes an unused editor follow playback to the next sequence. */
export function connectPlaybackStore(options: ConnectOptions): void {
  const {stores, preferenceStorage} = options;
  stores.playback.subscribe(({transport}, {transport: previousTransport}) => {
    const {openShow} = stores.document.getState().workspace;
    if (!openShow || !transport.sequenceId) {
      return;
    }
    const position = getPositionToStore(transport);
    if (position && !shallow(position, getPositionToStore(previousTransport))) {
      preferenceStorage.writePosition(openShow.show.id, position);
    }
    const editor = stores.editor.getState();
    const isFollowing =
      editor.sequenceId === previousTransport.sequenceId &&
      !isEditorInUse(editor);
    if (isFollowing || previousTransport.sequenceId === null) {
      editor.showSequence(transport.sequenceId);
    }
  });
}
