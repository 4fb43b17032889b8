import type {UpdatePayload} from '@/hooks/useCueEdits';
import type {CueKind, CurveShape, Id, PayloadByKind} from '@/types';

export interface PayloadFieldProps<Kind extends CueKind> {
  payload: PayloadByKind[Kind];
  durationMs: number;
  /** Present for curve cues and curve templates. */
  curve: CurveShape | undefined;
  /** Null when the fields edit a template. */
  cueId: Id | null;
  updatePayload: UpdatePayload<Kind>;
}
