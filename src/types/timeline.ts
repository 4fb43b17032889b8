import type {Cue, Track} from './records';

/** A touch on a time canvas, in content coordinates. */
export interface CanvasPoint {
  timeMs: number;
  y: number;
  pxPerMs: number;
}

export interface CanvasDrag extends CanvasPoint {
  deltaMs: number;
  deltaY: number;
}

/** A time span drawn at a fixed scale. */
export interface TimeTile {
  startMs: number;
  endMs: number;
  pxPerMs: number;
}

/** One row of a track. Its cues are sorted by start and do not overlap. */
export interface Lane {
  key: string;
  track: Track;
  top: number;
  height: number;
  cues: readonly Cue[];
}

export interface TrackBand {
  track: Track;
  top: number;
  height: number;
}

export interface TimelineLayout {
  bands: readonly TrackBand[];
  lanes: readonly Lane[];
  height: number;
}

export interface BlockHit {
  cue: Cue;
  lane: Lane;
  part: 'body' | 'start' | 'end';
}
