import {useDeferredValue, useMemo, type ReactNode} from 'react';
import {useDocumentStore, useEditorStore} from '@/hooks/useApp';
import {OpenShowContext, SequenceIdContext} from '@/hooks/useOpenShow';

/** Renders `children` only while a show is open. */
export function OpenShowProvider({children}: {children: ReactNode}) {
  const openShow = useDocumentStore(state => state.workspace.openShow);
  const shownSequenceId = useEditorStore(state => state.sequenceId);
  // Deferred, so that the render after an edit yields to cue timers.
  const {show, sequenceId} = useDeferredValue(
    useMemo(
      () => ({show: openShow, sequenceId: shownSequenceId}),
      [openShow, shownSequenceId],
    ),
  );
  if (!show || !sequenceId) {
    return null;
  }
  return (
    <OpenShowContext value={show}>
      <SequenceIdContext value={sequenceId}>{children}</SequenceIdContext>
    </OpenShowContext>
  );
}
