import {memo} from 'react';
import {AppButton} from '@/components/AppButton';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useApp, useDocumentStore, usePreferencesStore} from '@/hooks/useApp';
import {useSequence} from '@/hooks/useOpenShow';
import {useWidthClass} from '@/hooks/useWidthClass';
import {formatQuantity} from '@/utils/quantityText';
import {formatElapsed} from '@/utils/timeText';
import {SequenceMenuButton} from './SequenceMenuButton';

interface EditorHeaderProps {
  onOpenStandbyPicker(): void;
}

const VIEW_CHOICES = [
  {value: 'timeline', label: 'Timeline', icon: 'align-left'},
  {value: 'cue-list', label: 'Cue List', icon: 'list'},
  {value: 'multiview', label: 'Multiview', icon: 'columns'},
] as const;

const HeaderControls = memo(function HeaderControlsView({
  onOpenStandbyPicker,
}: EditorHeaderProps) {
  const {stores} = useApp();
  const editorView = usePreferencesStore(state => state.editorView);
  const isLocked = useDocumentStore(state => state.isLocked);
  const widthClass = useWidthClass();
  return (
    <>
      <SequenceMenuButton />
      <ChoiceGroup
        label="View"
        isInline
        choices={VIEW_CHOICES}
        value={editorView}
        isIconOnly={widthClass === 'narrow'}
        onChange={view =>
          stores.preferences.getState().setPreference('editorView', view)
        }
      />
      <AppButton
        label="Lock show"
        icon={isLocked ? 'lock' : 'unlock'}
        isIconOnly
        isOn={isLocked}
        onPress={() => stores.document.getState().setLocked(!isLocked)}
      />
      <AppButton label="Cues" icon="menu" onPress={onOpenStandbyPicker} />
    </>
  );
});

export function EditorHeader(props: EditorHeaderProps) {
  const {show, sequence, cues} = useSequence();
  const subtitle = [
    show.show.name,
    formatQuantity(cues.length, 'cue'),
    formatElapsed(sequence.durationMs),
    sequence.tempo && `${sequence.tempo.bpm} BPM`,
    `${sequence.outputRateHz} Hz`,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ScreenHeader
      title={sequence.name}
      titleVariant="title"
      subtitle={subtitle}>
      <HeaderControls {...props} />
    </ScreenHeader>
  );
}
