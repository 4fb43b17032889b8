import {reportFailure, showNotice} from '@/hooks/notices';
import {useApp, useDocumentStore} from '@/hooks/useApp';
import type {Result} from '@/types';
import {SidebarButton} from './SidebarButton';

function reportStep(verb: string, result: Result<string>): void {
  if (result.ok) {
    showNotice(`${verb}: ${result.value}`);
  } else {
    reportFailure(result);
  }
}

export function HistoryButtons({isRail}: {isRail: boolean}) {
  const {undo, redo} = useApp().stores.document.getState();
  const undoCount = useDocumentStore(state => state.undoCount);
  const redoCount = useDocumentStore(state => state.redoCount);
  return (
    <>
      <SidebarButton
        label="Undo"
        icon="rotate-ccw"
        isRail={isRail}
        badge={{count: undoCount, description: 'steps'}}
        disabled={undoCount === 0}
        onPress={() => reportStep('Undone', undo())}
      />
      <SidebarButton
        label="Redo"
        icon="rotate-cw"
        isRail={isRail}
        badge={{count: redoCount, description: 'steps'}}
        disabled={redoCount === 0}
        onPress={() => reportStep('Redone', redo())}
      />
    </>
  );
}
