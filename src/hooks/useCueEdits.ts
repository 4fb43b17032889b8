import {
  setCueDuration,
  setCuePayload,
  setCuePreWait,
  setCueStart,
  updateCues,
} from '@/document/edits';
import type {TimeColumn} from '@/store/editorStore';
import type {Cue, CueKind, Id, PayloadByKind, Result} from '@/types';
import {useApp} from './useApp';
import {useEdits} from './useEdits';
import {useLinkedCueEdit} from './useLinkedCueEdit';
import {findShowCue, useSequenceId} from './useOpenShow';

/**
 * `getChanges` receives the latest payload, because a field that commits on the
 * same tap can have changed it since the last render.
 */
export type UpdatePayload<Kind extends CueKind> = (
  getChanges: (payload: PayloadByKind[Kind]) => Partial<PayloadByKind[Kind]>,
  durationMs?: number,
) => Result<unknown>;

type LabelFields = Partial<Pick<Cue, 'number' | 'name' | 'notes' | 'disarmed'>>;

/** Edits of one cue's fields, shared by the cue list and the Inspector. */
export function useCueEdits(cueId: Id) {
  const documentStore = useApp().stores.document;
  const sequenceId = useSequenceId();
  const {tryEdit} = useEdits();
  const editLinkedCue = useLinkedCueEdit();
  const target = {sequenceId, cueId};

  function withLatestCue(edit: (cue: Cue) => Result<unknown>): Result<unknown> {
    const {openShow} = documentStore.getState().workspace;
    const cue = findShowCue(openShow, sequenceId, cueId);
    return cue ? edit(cue) : {ok: false, message: 'That cue has been deleted.'};
  }

  function setTime(column: TimeColumn, timeMs: number): Result<unknown> {
    switch (column) {
      case 'start':
        return tryEdit(setCueStart({...target, startMs: timeMs}));
      case 'preWait':
        return tryEdit(setCuePreWait({...target, preWaitMs: timeMs}));
      case 'duration':
        return withLatestCue(cue =>
          editLinkedCue(cue, linkResolution =>
            setCueDuration({...target, durationMs: timeMs, linkResolution}),
          ),
        );
    }
  }

  const updatePayload: UpdatePayload<CueKind> = (getChanges, durationMs) =>
    withLatestCue(cue => {
      const payload = getChanges(cue.payload);
      return editLinkedCue(cue, linkResolution =>
        setCuePayload({...target, payload, durationMs, linkResolution}),
      );
    });

  return {
    setTime,
    updatePayload,
    updateFields: (fields: LabelFields) =>
      tryEdit(updateCues({sequenceId, cueIds: [cueId], fields})),
  };
}
