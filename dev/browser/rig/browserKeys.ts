import noop from 'lodash/noop';
import type {KeyEventSource} from '@/types';

export const browserKeys: KeyEventSource = {
  subscribe(listener) {
    function handleKey(event: KeyboardEvent): void {
      const isTextInputFocused =
        event.target instanceof HTMLInputElement ||
        event.target instanceof HTMLTextAreaElement;
      if (event.code === 'Space' && !isTextInputFocused) {
        // Space is GO. It must not also press or outline the focused button.
        event.preventDefault();
        event.stopPropagation();
        (event.target as HTMLElement).blur();
      }
      listener({
        key: event.code,
        action: event.type === 'keydown' ? 'down' : 'up',
        isRepeat: event.repeat,
        isTextInputFocused,
      });
    }
    const controller = new AbortController();
    const options = {capture: true, signal: controller.signal};
    window.addEventListener('keydown', handleKey, options);
    window.addEventListener('keyup', handleKey, options);
    return () => controller.abort();
  },
  subscribeToConnections: () => noop,
};
