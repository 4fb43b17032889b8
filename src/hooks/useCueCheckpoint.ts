import {useApp} from './useApp';

/** Call from components that are rendered often or slowly. It changes no React state. */
export function useCueCheckpoint(): void {
  useApp().fireDueCues();
}
