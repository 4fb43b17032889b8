import {createContext, useContext, type Context} from 'react';
import {useStore} from 'zustand';
import type {AssembledApp} from '@/assemble';
import type {StoreView} from '@/store/delayedStoreView';
import type {TransportSnapshot} from '@/types';

type Stores = AssembledApp['stores'];

export const AppContext = createContext<AssembledApp | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useApp(): AssembledApp {
  return useRequiredContext(AppContext, 'AppContext');
}

function createStoreHook<State>(
  getStore: (stores: Stores) => StoreView<State>,
) {
  return function useSelectedState<Value>(selector: (state: State) => Value) {
    return useStore(getStore(useApp().stores), selector);
  };
}

export const useConnectionStore = createStoreHook(stores => stores.connection);
export const useDocumentStore = createStoreHook(stores => stores.document);
export const useEditorStore = createStoreHook(stores => stores.editor);
export const useLogStore = createStoreHook(stores => stores.log);
export const usePlaybackStore = createStoreHook(stores => stores.playbackView);
export const usePreferencesStore = createStoreHook(
  stores => stores.preferences,
);
export const useRecorderStore = createStoreHook(stores => stores.recorder);
export const useSoundStore = createStoreHook(stores => stores.sounds);

export function useTransport<Value>(
  selector: (transport: TransportSnapshot) => Value,
): Value {
  return usePlaybackStore(state => selector(state.transport));
}

export function useDispatch() {
  return useApp().stores.playback.getState().dispatch;
}
