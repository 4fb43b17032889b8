import type {Unsubscribe} from '@/types';
import {STAGE_PATHS, type StageSnapshot} from '../stageApi';
import type {StageSettingsStore} from './stageSettings';

/** Holds the stage's ports for as long as `settings` has `isListening` on. */
export function maintainPortLease(settings: StageSettingsStore): void {
  let lease: EventSource | null = null;

  function updateLease(): void {
    if (settings.getState().isListening) {
      lease ??= new EventSource(STAGE_PATHS.lease);
    } else {
      lease?.close();
      lease = null;
    }
  }

  settings.subscribe(updateLease);
  updateLease();
}

export async function pressLinkButton(): Promise<void> {
  await fetch(STAGE_PATHS.linkButton, {method: 'POST'});
}

export function subscribeToSnapshots(
  listener: (snapshot: StageSnapshot) => void,
): Unsubscribe {
  const eventSource = new EventSource(STAGE_PATHS.snapshots);
  eventSource.onmessage = ({data}) => listener(JSON.parse(data));
  return () => eventSource.close();
}
