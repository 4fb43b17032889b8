import {useMemo} from 'react';
import {getChainIndex} from '@/document/chains';
import {reorderCues} from '@/document/edits';
import {useApp, useDispatch} from '@/hooks/useApp';
import {useEdits} from '@/hooks/useEdits';
import {useSequence} from '@/hooks/useOpenShow';
import {useSelectionActions} from '@/hooks/useSelectionActions';
import {useStableCallback} from '@/hooks/useStableCallback';
import type {CueColumn} from '@/store/editorStore';
import type {Cue} from '@/types';

export type RowPart = CueColumn | 'number' | 'follow' | 'fold';

export interface RowActions {
  pressPart(cue: Cue, part: RowPart): void;
  extendSelection(cue: Cue): void;
  dropRow(rowIndex: number, gapIndex: number): void;
}

/** One object of constant identity for all rows, so that a row needs no hooks for it. */
export function useRowActions(
  rows: readonly Cue[],
  isFiltered: boolean,
): RowActions {
  const {stores} = useApp();
  const dispatch = useDispatch();
  const {sequence, cues} = useSequence();
  const {applyEdit} = useEdits();
  const {openFollowMenu} = useSelectionActions();

  /** A folded row stands for its whole chain. */
  function getRowCues(rowIndex: number): readonly Cue[] {
    const {rowIndexByCueId} = getChainIndex(cues);
    return isFiltered
      ? [rows[rowIndex]]
      : cues.slice(
          rowIndexByCueId.get(rows[rowIndex].id),
          rowIndexByCueId.get(rows[rowIndex + 1]?.id),
        );
  }

  function pressRow(cue: Cue): void {
    const cueIds = getRowCues(rows.findIndex(row => row.id === cue.id)).map(
      ({id}) => id,
    );
    stores.editor.getState().pressCues(cueIds);
  }

  function pressCell(cue: Cue, column: CueColumn | 'follow'): void {
    const editor = stores.editor.getState();
    const isInspected =
      editor.isInspectorOpen && editor.selectedCueIds.has(cue.id);
    const canEdit =
      !editor.isMultiSelecting && !stores.document.getState().isLocked;
    // The first tap on a name selects the cue, and the second edits the name.
    if (!canEdit || (column === 'name' && !isInspected)) {
      pressRow(cue);
    } else if (column === 'follow') {
      openFollowMenu([cue]);
    } else {
      editor.selectCues([cue.id]);
      stores.editor.setState({
        editedCell: {cueId: cue.id, column},
        isInspectorOpen: false,
      });
    }
  }

  const pressPart = useStableCallback((cue: Cue, part: RowPart) => {
    const editor = stores.editor.getState();
    if (part === 'fold') {
      editor.toggleChainFold(cue.id);
    } else if (part !== 'number') {
      pressCell(cue, part);
    } else if (editor.isMultiSelecting) {
      pressRow(cue);
    } else {
      dispatch({type: 'set-standby', cueId: cue.id});
    }
  });

  const extendSelection = useStableCallback((cue: Cue) => {
    const rowCues = getRowCues(rows.findIndex(row => row.id === cue.id));
    stores.editor.getState().extendSelection(rowCues, isFiltered ? rows : cues);
  });

  const dropRow = useStableCallback((rowIndex: number, gapIndex: number) => {
    const previousCue = gapIndex > 0 ? getRowCues(gapIndex - 1).at(-1) : null;
    applyEdit(
      reorderCues({
        sequenceId: sequence.id,
        cueIds: getRowCues(rowIndex).map(cue => cue.id),
        afterCueId: previousCue?.id ?? null,
      }),
    );
  });

  return useMemo(
    () => ({pressPart, extendSelection, dropRow}),
    [pressPart, extendSelection, dropRow],
  );
}
