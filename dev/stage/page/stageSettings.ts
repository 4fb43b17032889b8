import {persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

interface StageSettings {
  isOpen: boolean;
  /** Whether the stage's network devices hold their ports. */
  isListening: boolean;
}

export type StageSettingsStore = StoreApi<StageSettings>;

// The app's minimum landscape width of 1024 px, plus the panel.
const MIN_WINDOW_WIDTH_PX = 1366;

/** `?stage=off` makes collapsed and not listening the initial settings. */
export function createStageSettings(): StageSettingsStore {
  const query = new URLSearchParams(window.location.search);
  const isEnabled = query.get('stage') !== 'off';
  return createStore<StageSettings>()(
    persist(
      () => ({
        isOpen: isEnabled && window.innerWidth >= MIN_WINDOW_WIDTH_PX,
        isListening: isEnabled,
      }),
      {name: 'virtual-stage'},
    ),
  );
}
