import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clock, Scheduler} from '@/types';

export type StoreView<State> = Omit<StoreApi<State>, 'setState'>;

/** Long enough for a cue's queued packets to leave before a render starts. */
const NOTIFY_DELAY_MS = 12;
/** Faster changes cannot be read, and rendering them would only load the thread. */
const MIN_NOTIFY_INTERVAL_MS = 180;

/** Reads `store`, but notifies its own subscribers once per burst of changes. */
export function createDelayedStoreView<State>(
  store: StoreApi<State>,
  {clock, scheduler}: {clock: Clock; scheduler: Scheduler},
): StoreView<State> {
  const view = createStore<State>(store.getState);
  let isPending = false;
  let notifiedAtMs = -Infinity;
  store.subscribe(() => {
    if (!isPending) {
      isPending = true;
      const notifyAtMs = Math.max(
        clock.now() + NOTIFY_DELAY_MS,
        notifiedAtMs + MIN_NOTIFY_INTERVAL_MS,
      );
      scheduler.scheduleAt(notifyAtMs, () => {
        isPending = false;
        notifiedAtMs = clock.now();
        view.setState(store.getState(), true);
      });
    }
  });
  return {...view, getState: store.getState};
}
