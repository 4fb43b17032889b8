import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {BackButton} from '@/components/BackButton';
import {CurvePanel} from '@/components/CurveEditor/CurvePanel';
import {RecorderPanel} from '@/components/CurveEditor/RecorderPanel';
import {EmptyPanel} from '@/components/EmptyPanel';
import {useDocumentStore} from '@/hooks/useApp';
import {findShowCue, useSequence} from '@/hooks/useOpenShow';
import {usePinnedSequence} from '@/hooks/usePinnedSequence';
import type {AppRoutes} from '@/types/navigation';

export function CurveEditorScreen({
  route,
}: NativeStackScreenProps<AppRoutes, 'CurveEditor'>) {
  const {cueId} = route.params;
  const {show, sequence} = useSequence();
  const isLocked = useDocumentStore(state => state.isLocked);
  const cue = findShowCue(show, sequence.id, cueId);
  usePinnedSequence();
  if (cue) {
    return <CurvePanel key={cue.id} cue={cue} />;
  }
  if (cueId === null && !isLocked) {
    return <RecorderPanel />;
  }
  return (
    <EmptyPanel
      icon="activity"
      title={
        cueId === null
          ? 'The show is locked'
          : 'This curve is not in the sequence'
      }
      help={
        cueId === null
          ? 'Unlock it in the editor to record.'
          : 'Go back to the editor to pick another.'
      }>
      <BackButton />
    </EmptyPanel>
  );
}
