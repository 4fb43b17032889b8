import {useEffect} from 'react';
import {useApp} from './useApp';

/** While the caller is mounted, the editor does not follow playback to another sequence. */
export function usePinnedSequence(): void {
  const editorStore = useApp().stores.editor;
  useEffect(() => {
    editorStore.setState(({pinCount}) => ({pinCount: pinCount + 1}));
    return () =>
      editorStore.setState(({pinCount}) => ({pinCount: pinCount - 1}));
  }, [editorStore]);
}
