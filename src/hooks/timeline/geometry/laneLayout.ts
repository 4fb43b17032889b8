import groupBy from 'lodash/groupBy';
import {getCueEndMs} from '@/document/chains';
import type {Cue, Track} from '@/types';
import type {Lane, TimelineLayout, TrackBand} from '@/types/timeline';
import {findFirstIndex} from '@/utils/binarySearch';

const SINGLE_LANE_HEIGHT = 80;
const STACKED_LANE_HEIGHT = 56;
/** Bounds the search for a free lane, so that layout stays linear in the cue count. */
const MAX_SEARCHED_LANES = 32;

function canFollowInLane(previous: Cue, cue: Cue): boolean {
  return cue.startMs >= getCueEndMs(previous) && cue.startMs > previous.startMs;
}

function packIntoLanes(trackCues: Cue[]): Cue[][] {
  const lanes: Cue[][] = [];
  for (const cue of trackCues.sort((a, b) => a.startMs - b.startMs)) {
    let laneIndex = Math.max(0, lanes.length - MAX_SEARCHED_LANES);
    while (
      laneIndex < lanes.length &&
      !canFollowInLane(lanes[laneIndex][lanes[laneIndex].length - 1], cue)
    ) {
      laneIndex++;
    }
    (lanes[laneIndex] ??= []).push(cue);
  }
  return lanes.length > 0 ? lanes : [[]];
}

export function layoutTimeline(
  tracks: readonly Track[],
  cues: readonly Cue[],
): TimelineLayout {
  const cuesByTrackId = groupBy(cues, cue => cue.trackId);
  const bands: TrackBand[] = [];
  const lanes: Lane[] = [];
  let top = 0;
  for (const track of tracks) {
    const packedLanes = packIntoLanes(cuesByTrackId[track.id] ?? []);
    const height =
      packedLanes.length > 1 ? STACKED_LANE_HEIGHT : SINGLE_LANE_HEIGHT;
    bands.push({track, top, height: height * packedLanes.length});
    for (const [laneIndex, laneCues] of packedLanes.entries()) {
      const key = `${track.id}/${laneIndex}`;
      lanes.push({key, track, top, height, cues: laneCues});
      top += height;
    }
  }
  return {bands, lanes, height: top};
}

export function findLaneAt(
  layout: TimelineLayout,
  y: number,
): Lane | undefined {
  return layout.lanes.find(({top, height}) => y >= top && y < top + height);
}

/** The lane's cues that touch the span from `startMs` to `endMs`. */
export function sliceLane(lane: Lane, startMs: number, endMs: number): Cue[] {
  return lane.cues.slice(
    findFirstIndex(lane.cues, cue => getCueEndMs(cue) >= startMs),
    findFirstIndex(lane.cues, cue => cue.startMs > endMs),
  );
}

export function findCueLane(
  lanes: readonly Lane[],
  cue: Cue,
): Lane | undefined {
  return lanes.find(
    lane =>
      lane.track.id === cue.trackId &&
      sliceLane(lane, cue.startMs, cue.startMs).includes(cue),
  );
}
