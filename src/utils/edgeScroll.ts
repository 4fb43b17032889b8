const EDGE_ZONE_PX = 48;
const MAX_STEP_PX = 16;

/** Pixels to scroll in one frame while a drag is held at `position` in a view of `length`. */
export function getEdgeScrollStep(position: number, length: number): number {
  'worklet';
  const startDepth = Math.max(0, 1 - position / EDGE_ZONE_PX);
  const endDepth = Math.max(0, 1 - (length - position) / EDGE_ZONE_PX);
  return MAX_STEP_PX * (Math.min(1, endDepth) - Math.min(1, startDepth));
}
