import xor from 'lodash/xor';
import {useRef} from 'react';
import {moveCurvePoints, setCurveHandle} from '@/document/curves';
import {reportFailure} from '@/hooks/notices';
import {
  useCanvasGestures,
  type DragPolicy,
} from '@/hooks/timeline/useCanvasGestures';
import type {TimeViewport} from '@/hooks/timeline/useTimeViewport';
import type {CanvasDrag, CanvasPoint} from '@/types/timeline';
import {
  findNodeAt,
  listPointIndexes,
  type CurveNode,
  type CurveScale,
} from './curveGeometry';
import type {CurveEditor} from './useCurveEditor';

interface CurveGestureOptions {
  viewport: TimeViewport;
  editor: CurveEditor;
  scale: CurveScale;
  isMultiSelecting: boolean;
}

/** Selects points by tap or by dragging a time range, and moves points and handles. */
export function useCurveGestures({
  viewport,
  editor,
  scale,
  isMultiSelecting,
}: CurveGestureOptions) {
  const {points, handles, selectedIndexes} = editor;
  // Null while the drag selects a range.
  const draggedNodeRef = useRef<CurveNode | null>(null);

  function onTouchDown(touch: CanvasPoint): DragPolicy {
    const node = findNodeAt(touch, points, handles, scale);
    const isSelected = node !== null && selectedIndexes.includes(node.index);
    draggedNodeRef.current = isSelected || !isMultiSelecting ? node : null;
    if (isSelected || isMultiSelecting) {
      return 'always';
    }
    return node ? 'after-hold' : 'never';
  }

  function onTap(touch: CanvasPoint): void {
    const node = findNodeAt(touch, points, handles, scale);
    const tappedIndexes = node ? [node.index] : [];
    editor.selectPoints(
      isMultiSelecting ? xor(selectedIndexes, tappedIndexes) : tappedIndexes,
    );
  }

  function selectRange({timeMs, deltaMs}: CanvasDrag): void {
    const endsMs = [timeMs - scale.originMs, timeMs - deltaMs - scale.originMs];
    editor.selectPoints(
      listPointIndexes(points, Math.min(...endsMs), Math.max(...endsMs)),
    );
  }

  function moveNode({index, part}: CurveNode, drag: CanvasDrag) {
    const dt = Math.round(drag.deltaMs);
    const dv = -drag.deltaY / scale.pxPerValue;
    if (part === 'point') {
      const indexes = selectedIndexes.includes(index)
        ? selectedIndexes
        : [index];
      return moveCurvePoints(points, indexes, {dt, dv});
    }
    const handle = points[index][`${part}Handle`];
    return setCurveHandle(points, index, part, {
      dt: handle.dt + dt,
      dv: handle.dv + dv,
    });
  }

  function onDragMove(drag: CanvasDrag): void {
    const node = draggedNodeRef.current;
    if (node) {
      editor.showPreview(moveNode(node, drag));
    } else {
      selectRange(drag);
    }
  }

  function onDragEnd(drag: CanvasDrag | null): void {
    const node = draggedNodeRef.current;
    editor.showPreview(null);
    if (drag && node) {
      const label = node.part === 'point' ? 'Move points' : 'Move handle';
      reportFailure(editor.commitPoints(label, moveNode(node, drag)));
    } else if (drag) {
      selectRange(drag);
    }
  }

  return useCanvasGestures({
    viewport,
    canScrollVertically: false,
    onTouchDown,
    onTap,
    onDragMove,
    onDragEnd,
  }).gesture;
}
