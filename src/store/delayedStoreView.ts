import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Scheduler} from '@/types';

export type StoreView<State> = Omit<StoreApi<State>, 'setState'>;

/** Long enough for a cue's queued packets to leave before a render starts. */
const NOTIFY_DELAY_MS = 12;

/** Reads `store`, but notifies its own subscribers once per burst of changes. */
export function createDelayedStoreView<State>(
  store: StoreApi<State>,
  scheduler: Scheduler,
): StoreView<State> {
  const view = createStore<State>(store.getState);
  let isPending = false;
  store.subscribe(() => {
    if (!isPending) {
      isPending = true;
      scheduler.scheduleAfter(NOTIFY_DELAY_MS, () => {
        isPending = false;
        view.setState(store.getState(), true);
      });
    }
  });
  return {...view, getState: store.getState};
}
