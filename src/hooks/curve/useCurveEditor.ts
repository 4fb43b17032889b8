import {startTransition, useMemo, useState} from 'react';
import {setCurvePoints} from '@/document/edits';
import {useLinkedCueEdit} from '@/hooks/useLinkedCueEdit';
import {useOpenShow} from '@/hooks/useOpenShow';
import type {Cue, CurvePoint} from '@/types';
import {listHandles} from './curveGeometry';

export type CurveEditor = ReturnType<typeof useCurveEditor>;

type Points = readonly CurvePoint[];

const NO_INDEXES: readonly number[] = [];

/** The selection and the uncommitted preview of one cue's curve. */
export function useCurveEditor(cue: Cue) {
  const {trackId} = cue;
  const {points} = useOpenShow().curvesByTrackId[trackId];
  const editLinkedCue = useLinkedCueEdit();
  const [previewPoints, setPreviewPoints] = useState<Points | null>(null);
  const shownPoints = previewPoints ?? points;
  // Indexes are valid only for the point count at which they were selected.
  const [selection, setSelection] = useState({
    pointCount: 0,
    indexes: NO_INDEXES,
  });
  const selectedIndexes =
    selection.pointCount === shownPoints.length
      ? selection.indexes
      : NO_INDEXES;
  const handles = useMemo(
    () =>
      selectedIndexes.length === 1
        ? listHandles(shownPoints, selectedIndexes[0])
        : [],
    [selectedIndexes, shownPoints],
  );

  return {
    points,
    shownPoints,
    /** Ascending. */
    selectedIndexes,
    handles,
    selectPoints: (indexes: readonly number[], pointCount = points.length) =>
      setSelection({pointCount, indexes: [...indexes].sort((a, b) => a - b)}),
    showPreview: (preview: Points | null) =>
      startTransition(() => setPreviewPoints(preview)),
    commitPoints: (label: string, editedPoints: Points) =>
      editLinkedCue(cue, linkResolution =>
        setCurvePoints({trackId, points: editedPoints, label, linkResolution}),
      ),
  };
}
