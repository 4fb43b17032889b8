import type {ReactNode} from 'react';
import {useDocumentStore, useEditorStore} from '@/hooks/useApp';
import {OpenShowContext, SequenceIdContext} from '@/hooks/useOpenShow';

/** Renders `children` only while a show is open. */
export function OpenShowProvider({children}: {children: ReactNode}) {
  const show = useDocumentStore(state => state.workspace.openShow);
  const sequenceId = useEditorStore(state => state.sequenceId);
  if (!show || !sequenceId) {
    return null;
  }
  return (
    <OpenShowContext value={show}>
      <SequenceIdContext value={sequenceId}>{children}</SequenceIdContext>
    </OpenShowContext>
  );
}
