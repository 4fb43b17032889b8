import type {Unsubscribe} from '@/types';
import {STAGE_PATHS, type StageSnapshot} from '../stageApi';
import type {StageSettingsStore} from './stageSettings';

export interface StageClient {
  /** Turns `isListening` on, and resolves once the ports are bound. */
  startListening(): Promise<void>;
  pressLinkButton(): Promise<void>;
  subscribeToSnapshots(
    listener: (snapshot: StageSnapshot) => void,
  ): Unsubscribe;
}

function openLease() {
  const eventSource = new EventSource(STAGE_PATHS.lease);
  const granted = new Promise(resolve => {
    eventSource.onmessage = resolve;
  });
  return {granted, release: () => eventSource.close()};
}

/** Holds the stage's ports for as long as `settings` has `isListening` on. */
export function createStageClient(settings: StageSettingsStore): StageClient {
  let lease: ReturnType<typeof openLease> | null = null;

  function updateLease(): void {
    if (settings.getState().isListening) {
      lease ??= openLease();
    } else {
      lease?.release();
      lease = null;
    }
  }

  settings.subscribe(updateLease);
  updateLease();

  return {
    async startListening() {
      settings.setState({isListening: true});
      await lease?.granted;
    },
    async pressLinkButton() {
      await fetch(STAGE_PATHS.linkButton, {method: 'POST'});
    },
    subscribeToSnapshots(listener) {
      const eventSource = new EventSource(STAGE_PATHS.snapshots);
      eventSource.onmessage = ({data}) => listener(JSON.parse(data));
      return () => eventSource.close();
    },
  };
}
