import {useEffect, useState} from 'react';
import {addRecordedCurves} from '@/document/edits';
import {useApp, usePreferencesStore} from '@/hooks/useApp';
import {useDevicesOfKind} from '@/hooks/useDevices';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useEdits} from '@/hooks/useEdits';
import {useSequenceId} from '@/hooks/useOpenShow';
import {useStableCallback} from '@/hooks/useStableCallback';
import type {Id} from '@/types';

/** Listens while mounted. Unmounting keeps the take, as Finish does. */
export function useCurveRecording() {
  const recorderStore = useApp().stores.recorder;
  const port = usePreferencesStore(state => state.recorderPort);
  const targetId = useDevicesOfKind('osc').at(0)?.id ?? null;
  const {getPlayheadMs, getSequence} = useEditorReader();
  const {applyEdit} = useEdits();
  const [origin, setOrigin] = useState({
    sequenceId: useSequenceId(),
    startMs: 0,
  });
  const [errorMessage, setErrorMessage] = useState('');

  const finishRecording = useStableCallback(
    (onCreated?: (cueIds: readonly Id[]) => void) => {
      const takes = recorderStore.getState().finish();
      if (takes.length > 0) {
        applyEdit(addRecordedCurves({...origin, targetId, takes}), onCreated);
      }
    },
  );

  const restartRecording = useStableCallback(async () => {
    const {cancel, arm, addressFilter} = recorderStore.getState();
    cancel();
    const result = await arm({port, addressFilter});
    setErrorMessage(result.ok ? '' : result.message);
  });

  useEffect(() => {
    restartRecording();
    return finishRecording;
  }, [port, restartRecording, finishRecording]);

  // The take is placed where the playhead was at its first value.
  useEffect(
    () =>
      recorderStore.subscribe(({phase, durationMs}, previous) => {
        if (phase === 'recording' && previous.phase !== 'recording') {
          setOrigin({
            sequenceId: getSequence().id,
            startMs: getPlayheadMs(durationMs),
          });
        }
      }),
    [recorderStore, getPlayheadMs, getSequence],
  );

  return {port, errorMessage, finishRecording, restartRecording};
}
