import {useMemo} from 'react';
import type {Edit, EditResult, Id, Result} from '@/types';
import {reportFailure, showNotice} from './notices';
import {useApp} from './useApp';

type OnCreated = (createdIds: readonly Id[]) => void;

export function useEdits() {
  const documentStore = useApp().stores.document;
  return useMemo(() => {
    /** For fields and forms, which show a refusal beside the input. */
    function tryEdit(edit: Edit, onCreated?: OnCreated): Result<EditResult> {
      const result = documentStore.getState().applyEdit(edit);
      if (result.ok && result.value.notice) {
        showNotice(result.value.notice);
      }
      if (result.ok && result.value.createdIds?.length) {
        onCreated?.(result.value.createdIds);
      }
      return result;
    }

    /** Shows a refusal as a notice. */
    function applyEdit(edit: Edit, onCreated?: OnCreated): void {
      reportFailure(tryEdit(edit, onCreated));
    }

    return {tryEdit, applyEdit};
  }, [documentStore]);
}
