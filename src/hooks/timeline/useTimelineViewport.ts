import clamp from 'lodash/clamp';
import {getCueEndMs} from '@/document/chains';
import {useApp} from '@/hooks/useApp';
import {useSequence} from '@/hooks/useOpenShow';
import {useRevealedCue} from '@/hooks/useRevealedCue';
import {sizes} from '@/theme';
import type {TimelineLayout} from '@/types/timeline';
import {findCueLane} from './geometry/laneLayout';
import {DEFAULT_SPAN_MS, fitViewport, useTimeViewport} from './useTimeViewport';

interface TimelineViewportOptions {
  layout: TimelineLayout;
  width: number;
  visibleHeight: number;
}

const MIN_INITIAL_SPAN_MS = 15_000;

/** The timeline's viewport: remembered per sequence, and scrolled to a revealed cue. */
export function useTimelineViewport(options: TimelineViewportOptions) {
  const {layout, width, visibleHeight} = options;
  const {preferenceStorage} = useApp();
  const {id, showId, durationMs} = useSequence().sequence;
  const initialSpanMs = clamp(
    durationMs || DEFAULT_SPAN_MS,
    MIN_INITIAL_SPAN_MS,
    DEFAULT_SPAN_MS,
  );

  const viewport = useTimeViewport({
    width,
    visibleHeight,
    // Leaves room for the Add track button.
    contentHeight: layout.height + sizes.row,
    contentEndMs: durationMs,
    getInitialViewport: () =>
      preferenceStorage.readViewport(showId, id) ??
      fitViewport(0, initialSpanMs, width),
    onSettle: settled => preferenceStorage.writeViewport(showId, id, settled),
  });

  useRevealedCue(visibleHeight, cue => {
    const lane = findCueLane(layout.lanes, cue);
    if (!lane || viewport.isTouched.get()) {
      return;
    }
    const laneTop = lane.top - viewport.scrollY.get();
    const freeHeight = Math.max(0, visibleHeight - lane.height);
    viewport.scrollBy(0, laneTop - clamp(laneTop, 0, freeHeight));
    const isOutOfView =
      viewport.getX(getCueEndMs(cue)) < 0 || viewport.getX(cue.startMs) > width;
    if (isOutOfView) {
      viewport.revealTime(cue.startMs);
    }
  });

  return viewport;
}
