import {useEffect, useRef} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {getCueEndMs} from '@/document/chains';
import {useApp} from '@/hooks/useApp';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useEdits} from '@/hooks/useEdits';
import {useLinkedCueEdit} from '@/hooks/useLinkedCueEdit';
import {reportFailure} from '@/hooks/notices';
import {useSequence} from '@/hooks/useOpenShow';
import type {Cue, Id} from '@/types';
import type {
  BlockHit,
  CanvasDrag,
  CanvasPoint,
  TimelineLayout,
} from '@/types/timeline';
import {
  createDragEdit,
  findChangedCues,
  listDraggedEdges,
  type BlockDrag,
} from './blockDragEdit';
import {findBlockAt} from './geometry/hitTest';
import {findLaneAt} from './geometry/laneLayout';
import {listSnapTargets, snapDelta} from './geometry/snapping';
import {useCanvasGestures, type DragPolicy} from './useCanvasGestures';
import type {TimeViewport} from './useTimeViewport';

/** The dragged block as it was before the drag, for the UI thread. */
export interface DraggedBlock {
  part: BlockHit['part'];
  startMs: number;
  endMs: number;
  top: number;
  height: number;
}

/** Selects, moves and resizes blocks. One drag is one edit. */
export function useBlockGestures(
  viewport: TimeViewport,
  layout: TimelineLayout,
) {
  const {stores} = useApp();
  const {sequence, cues} = useSequence();
  const {getPlayheadMs} = useEditorReader();
  const {applyEdit} = useEdits();
  const editLinkedCue = useLinkedCueEdit();
  const hitRef = useRef<BlockHit | null>(null);
  const snapTargetsRef = useRef<Float64Array | null>(null);
  const draggedBlock = useSharedValue<DraggedBlock | null>(null);

  function previewDrag(blockDrag: BlockDrag): Map<Id, Cue> {
    const edit = createDragEdit(blockDrag, 'detach');
    const preview = stores.document.getState().previewEdit(edit);
    const show = preview.ok ? preview.value.workspace.openShow : null;
    return findChangedCues(cues, show?.cuesBySequenceId[sequence.id] ?? cues);
  }

  /** A trial drag finds the cues that move along, which are not snap targets. */
  function collectSnapTargets(blockDrag: BlockDrag): Float64Array {
    const movedCues = previewDrag({...blockDrag, deltaMs: 1});
    const stationaryCues = cues.filter(
      cue =>
        cue.id !== blockDrag.hit.cue.id &&
        (movedCues.get(cue.id) ?? cue).startMs === cue.startMs,
    );
    return listSnapTargets(stationaryCues, getPlayheadMs());
  }

  /** Runs on the first movement, so that a hold alone changes no selection. */
  function selectDraggedCue({cue}: BlockHit): void {
    const {selectedCueIds, isMultiSelecting, selectCues} =
      stores.editor.getState();
    if (!selectedCueIds.has(cue.id)) {
      selectCues([cue.id, ...(isMultiSelecting ? selectedCueIds : [])]);
    }
  }

  function toBlockDrag(hit: BlockHit, {deltaMs, y, pxPerMs}: CanvasDrag) {
    const blockDrag: BlockDrag = {
      hit,
      selectedCueIds: stores.editor.getState().selectedCueIds,
      deltaMs: Math.round(deltaMs),
      track: findLaneAt(layout, y)?.track,
    };
    if (stores.preferences.getState().isSnapEnabled) {
      snapTargetsRef.current ??= collectSnapTargets(blockDrag);
      blockDrag.deltaMs = snapDelta({
        edgesMs: listDraggedEdges(hit),
        targetsMs: snapTargetsRef.current,
        tempo: sequence.tempo,
        deltaMs,
        pxPerMs,
      });
    }
    return blockDrag;
  }

  function onTouchDown(point: CanvasPoint): DragPolicy {
    const {selectedCueIds} = stores.editor.getState();
    const hit = findBlockAt(layout, point, selectedCueIds);
    hitRef.current = hit;
    if (!hit || stores.document.getState().isLocked) {
      return 'never';
    }
    if (selectedCueIds.has(hit.cue.id)) {
      return 'always';
    }
    // With the whole sequence in view, a horizontal pan cannot be meant as a scroll.
    const isWholeSequenceVisible =
      viewport.getX(0) >= 0 &&
      viewport.getX(sequence.durationMs) <= viewport.width;
    return isWholeSequenceVisible ? 'horizontal' : 'after-hold';
  }

  function onTap(point: CanvasPoint): void {
    const editor = stores.editor.getState();
    const hit = findBlockAt(layout, point);
    if (hit) {
      editor.pressCues([hit.cue.id]);
    } else if (!editor.isMultiSelecting) {
      editor.clearSelection();
    }
  }

  function onDragStart(): void {
    const hit = hitRef.current;
    if (hit) {
      const {cue, part, lane} = hit;
      const {top, height} = lane;
      const endMs = getCueEndMs(cue);
      draggedBlock.set({part, startMs: cue.startMs, endMs, top, height});
    }
  }

  function onDragMove(drag: CanvasDrag): void {
    const hit = hitRef.current;
    if (hit && (drag.deltaMs !== 0 || drag.deltaY !== 0)) {
      selectDraggedCue(hit);
      stores.editor.setState({
        previewCuesById: previewDrag(toBlockDrag(hit, drag)),
      });
    }
  }

  function onDragEnd(drag: CanvasDrag | null): void {
    const hit = hitRef.current;
    if (hit && drag) {
      selectDraggedCue(hit);
      const blockDrag = toBlockDrag(hit, drag);
      if (hit.part === 'body') {
        applyEdit(createDragEdit(blockDrag));
      } else {
        reportFailure(
          editLinkedCue(hit.cue, link => createDragEdit(blockDrag, link)),
        );
      }
    }
    hitRef.current = null;
    snapTargetsRef.current = null;
    draggedBlock.set(null);
    stores.editor.setState({previewCuesById: null});
  }

  useEffect(
    () => () => stores.editor.setState({previewCuesById: null}),
    [stores.editor],
  );

  const gestures = useCanvasGestures({
    viewport,
    canScrollVertically: true,
    onTouchDown,
    onTap,
    onDragStart,
    onDragMove,
    onDragEnd,
  });
  return {...gestures, draggedBlock};
}
