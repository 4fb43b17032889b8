import {useEffect, useRef} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {getChainIndex, getCueEndMs} from '@/document/chains';
import {moveCues, resizeCue, type LinkResolution} from '@/document/edits';
import {useApp} from '@/hooks/useApp';
import {useEdits} from '@/hooks/useEdits';
import {useLinkedCueEdit} from '@/hooks/useLinkedCueEdit';
import {reportFailure} from '@/hooks/notices';
import {useSequence} from '@/hooks/useOpenShow';
import type {Cue, Edit, Id} from '@/types';
import type {
  BlockHit,
  CanvasDrag,
  CanvasPoint,
  TimelineLayout,
} from '@/types/timeline';
import {readAnchor} from '@/utils/clock';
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

function listDraggedEdges({cue, part}: BlockHit): number[] {
  if (part === 'body') {
    return [cue.startMs, getCueEndMs(cue)];
  }
  return [part === 'start' ? cue.startMs : getCueEndMs(cue)];
}

/** Selects, moves and resizes blocks. One drag is one edit. */
export function useBlockGestures(
  viewport: TimeViewport,
  layout: TimelineLayout,
) {
  const {stores, clock} = useApp();
  const {sequence} = useSequence();
  const sequenceId = sequence.id;
  const {applyEdit} = useEdits();
  const editLinkedCue = useLinkedCueEdit();
  const hitRef = useRef<BlockHit | null>(null);
  const snapTargetsRef = useRef<Float64Array | null>(null);
  const draggedBlock = useSharedValue<DraggedBlock | null>(null);

  function listChangedCues(edit: Edit): Map<Id, Cue> {
    const {workspace, previewEdit} = stores.document.getState();
    const preview = previewEdit(edit);
    const before = workspace.openShow?.cuesBySequenceId[sequenceId];
    const after =
      preview.ok &&
      preview.value.workspace.openShow?.cuesBySequenceId[sequenceId];
    if (!before || !after) {
      return new Map();
    }
    const {rowIndexByCueId} = getChainIndex(before);
    const changedCues = after.filter(
      (cue, rowIndex) =>
        cue !== before[rowIndex] &&
        cue !== before[rowIndexByCueId.get(cue.id) ?? -1],
    );
    return new Map(changedCues.map(cue => [cue.id, cue]));
  }

  function createEdit(
    hit: BlockHit,
    deltaMs: number,
    y: number,
    linkResolution?: LinkResolution,
  ): Edit {
    const {cue, part} = hit;
    if (part !== 'body') {
      const timeMs = Math.max(0, listDraggedEdges(hit)[0] + deltaMs);
      return resizeCue({
        sequenceId,
        cueId: cue.id,
        edge: part,
        timeMs,
        linkResolution,
      });
    }
    const track = findLaneAt(layout, y)?.track;
    const canChangeTrack =
      track?.kind === cue.kind &&
      track.id !== cue.trackId &&
      cue.kind !== 'curve';
    return moveCues({
      sequenceId,
      cueIds: [...stores.editor.getState().selectedCueIds],
      deltaMs,
      trackId: canChangeTrack ? track.id : undefined,
    });
  }

  function getSnappedDelta(hit: BlockHit, {deltaMs, pxPerMs}: CanvasDrag) {
    const targetsMs = snapTargetsRef.current;
    const edgesMs = listDraggedEdges(hit);
    return targetsMs
      ? snapDelta({edgesMs, deltaMs, targetsMs, tempo: sequence.tempo, pxPerMs})
      : Math.round(deltaMs);
  }

  /** A trial drag finds the cues that move along, which are not snap targets. */
  function collectSnapTargets(hit: BlockHit): Float64Array {
    const movedCues = listChangedCues(
      createEdit(hit, 1, hit.lane.top, 'detach'),
    );
    const stationaryCues = layout.lanes
      .flatMap(lane => lane.cues)
      .filter(cue => {
        const movedCue = movedCues.get(cue.id) ?? cue;
        return cue.id !== hit.cue.id && movedCue.startMs === cue.startMs;
      });
    const {playhead} = stores.playback.getState().transport;
    return listSnapTargets(stationaryCues, readAnchor(playhead, clock.now()));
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

  /** Runs on the first movement, so that a hold alone changes no selection. */
  function prepareDrag(hit: BlockHit): void {
    const {selectedCueIds, isMultiSelecting} = stores.editor.getState();
    if (!selectedCueIds.has(hit.cue.id)) {
      const keptIds = isMultiSelecting ? selectedCueIds : [];
      stores.editor.getState().selectCues([hit.cue.id, ...keptIds]);
    }
    if (stores.preferences.getState().isSnapEnabled) {
      snapTargetsRef.current ??= collectSnapTargets(hit);
    }
  }

  function onDragMove(drag: CanvasDrag): void {
    const hit = hitRef.current;
    if (hit && (drag.deltaMs !== 0 || drag.deltaY !== 0)) {
      prepareDrag(hit);
      const edit = createEdit(
        hit,
        getSnappedDelta(hit, drag),
        drag.y,
        'detach',
      );
      stores.editor.setState({previewCuesById: listChangedCues(edit)});
    }
  }

  function onDragEnd(drag: CanvasDrag | null): void {
    const hit = hitRef.current;
    if (hit && drag) {
      prepareDrag(hit);
      const deltaMs = getSnappedDelta(hit, drag);
      if (hit.part === 'body') {
        applyEdit(createEdit(hit, deltaMs, drag.y));
      } else {
        reportFailure(
          editLinkedCue(hit.cue, link =>
            createEdit(hit, deltaMs, drag.y, link),
          ),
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
