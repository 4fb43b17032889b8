import {reportFailure, showNotice} from '@/hooks/notices';
import {useApp, useDocumentStore} from '@/hooks/useApp';
import {useEditorReader} from '@/hooks/useEditorReader';
import type {Result} from '@/types';
import {SidebarButton} from './SidebarButton';

export function HistoryButtons({isRail}: {isRail: boolean}) {
  const documentStore = useApp().stores.document;
  const {undo, redo} = documentStore.getState();
  const {getShow, getSequence} = useEditorReader();
  const undoCount = useDocumentStore(state => state.undoCount);
  const redoCount = useDocumentStore(state => state.redoCount);
  /** Names the sequence if the step changed cues that are not on screen. */
  function takeStep(verb: string, step: () => Result<string>): void {
    const cuesBefore = getShow().cuesBySequenceId;
    const result = step();
    reportFailure(result);
    if (result.ok) {
      const {sequences, cuesBySequenceId} = getShow();
      const changed = Object.values(sequences).filter(
        ({id}) => cuesBySequenceId[id] !== cuesBefore[id],
      );
      const isElsewhere = changed.length === 1 && changed[0] !== getSequence();
      showNotice(
        `${verb}: ${result.value}${
          isElsewhere ? ` in “${changed[0].name}”` : ''
        }`,
      );
    }
  }

  return (
    <>
      <SidebarButton
        label="Undo"
        icon="rotate-ccw"
        isRail={isRail}
        badge={{count: undoCount, description: 'steps'}}
        disabled={undoCount === 0}
        onPress={() => takeStep('Undone', undo)}
      />
      <SidebarButton
        label="Redo"
        icon="rotate-cw"
        isRail={isRail}
        badge={{count: redoCount, description: 'steps'}}
        disabled={redoCount === 0}
        onPress={() => takeStep('Redone', redo)}
      />
    </>
  );
}
