import type {CueKind, FiredCue, TimeAnchor} from '@/types';

/** A cue between its start and its end. The transport and the outputs share the object. */
export interface ActiveCue<Kind extends CueKind = CueKind>
  extends FiredCue<Kind> {
  /** Time since the start of the block. Pause and resume replace it. */
  elapsed: TimeAnchor;
  /** Value of `elapsed` at which the cue ends: Infinity for a loop under GO. A fade cue lowers it. */
  endMs: number;
}
