const EDGE_ZONE_PX = 48;
const MAX_STEP_PX = 16;
/** A drag that begins in an edge zone scrolls only after this much travel towards that edge. */
const MIN_TRAVEL_PX = 24;

/** Pixels to scroll in one frame while a drag from `startPosition` is at `position` in a view of `length`. */
export function getEdgeScrollStep(
  startPosition: number,
  position: number,
  length: number,
): number {
  'worklet';
  const travel = position - startPosition;
  if (Math.abs(travel) < MIN_TRAVEL_PX) {
    return 0;
  }
  const edgeDistance = travel > 0 ? length - position : position;
  const depth = Math.min(1, Math.max(0, 1 - edgeDistance / EDGE_ZONE_PX));
  return Math.sign(travel) * depth * MAX_STEP_PX;
}
