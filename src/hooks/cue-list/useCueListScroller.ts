import {useEffect, useMemo, useRef, useState} from 'react';
import {findChain} from '@/document/chains';
import {useApp, useEditorStore, useTransport} from '@/hooks/useApp';
import {useSequence} from '@/hooks/useOpenShow';
import {useRevealedCue} from '@/hooks/useRevealedCue';
import {useRowScroller} from '@/hooks/useRowScroller';
import {useStableCallback} from '@/hooks/useStableCallback';
import type {Cue, Id} from '@/types';

const STANDBY_MARGIN_ROWS = 2;

/** Scrolls the cue list to a revealed cue, and after standby while standby is in view. */
export function useCueListScroller(rows: readonly Cue[], bottomInset: number) {
  const editorStore = useApp().stores.editor;
  const {cues} = useSequence();
  const standbyCueId = useTransport(transport => transport.standbyCueId);
  const revealRequest = useEditorStore(state => state.revealRequest);
  const [isStandbyOutOfView, setStandbyOutOfView] = useState(false);
  const handledRequestRef = useRef(revealRequest);
  const hasLayoutRef = useRef(false);

  const findListedIndex = (cueId: Id | null | undefined) =>
    rows.findIndex(cue => cue.id === cueId);
  const standbyIndex = useMemo(
    () => rows.findIndex(cue => cue.id === standbyCueId),
    [rows, standbyCueId],
  );

  const scroller = useRowScroller({
    bottomInset,
    onScroll: () => updateStandbyVisibility(),
    onResize() {
      // The keyboard shrinks the list while a cell is being edited.
      const selectedIndex = findListedIndex(revealRequest?.cueId);
      if (selectedIndex >= 0) {
        scroller.revealRow(selectedIndex);
      } else if (!hasLayoutRef.current) {
        revealStandby();
      }
      hasLayoutRef.current = true;
    },
  });

  function revealStandby(): void {
    if (standbyIndex >= 0) {
      scroller.revealRow(standbyIndex, STANDBY_MARGIN_ROWS);
    }
  }

  const updateStandbyVisibility = useStableCallback((): void =>
    setStandbyOutOfView(
      hasLayoutRef.current &&
        standbyIndex >= 0 &&
        !scroller.isRowVisible(standbyIndex),
    ),
  );
  useEffect(updateStandbyVisibility, [
    updateStandbyVisibility,
    rows,
    bottomInset,
  ]);

  const followStandby = useStableCallback(() => {
    const {isInspectorOpen, editedCell} = editorStore.getState();
    if (isStandbyOutOfView || isInspectorOpen || editedCell) {
      updateStandbyVisibility();
    } else if (hasLayoutRef.current) {
      revealStandby();
    }
  });
  useEffect(followStandby, [followStandby, standbyCueId]);

  function unhideCue(cue: Cue): void {
    const head = cues[findChain(cues, cue.id)?.headIndex ?? 0];
    const foldedHeadIds = new Set(editorStore.getState().foldedHeadIds);
    foldedHeadIds.delete(head.id);
    editorStore.setState({foldedHeadIds});
    editorStore.getState().clearFilters();
  }

  useRevealedCue(`${bottomInset}/${rows.length}`, cue => {
    const rowIndex = findListedIndex(cue.id);
    if (rowIndex >= 0 && hasLayoutRef.current) {
      scroller.revealRow(rowIndex);
    } else if (rowIndex < 0 && handledRequestRef.current !== revealRequest) {
      unhideCue(cue);
    }
    handledRequestRef.current = revealRequest;
  });

  return {scroller, isStandbyOutOfView, revealStandby};
}
