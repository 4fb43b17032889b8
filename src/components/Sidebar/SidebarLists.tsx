import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {addSetlist} from '@/document/edits';
import {useTransport} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {useEdits} from '@/hooks/useEdits';
import {useOpenShow, useSequenceId} from '@/hooks/useOpenShow';
import {useSequenceActions} from '@/hooks/useSequenceActions';
import {isTransportActive} from '@/store/playbackStore';
import {layoutStyles, spacing} from '@/theme';
import type {Id} from '@/types';
import {SidebarButton} from './SidebarButton';

interface ListHeadingProps {
  title: string;
  addLabel: string;
  onAdd(): void;
}

interface SequenceListProps {
  isEditorVisible: boolean;
  onOpen(): void;
}

interface SetlistListProps {
  openSetlistId: Id | null;
  onOpen(setlistId: Id): void;
}

function ListHeading({title, addLabel, onAdd}: ListHeadingProps) {
  return (
    <View style={[layoutStyles.row, styles.heading]}>
      <AppText variant="section" tone="muted" style={layoutStyles.fill}>
        {title}
      </AppText>
      <AppButton
        label={addLabel}
        icon="plus"
        isIconOnly
        variant="plain"
        onPress={onAdd}
      />
    </View>
  );
}

export function SequenceList({isEditorVisible, onOpen}: SequenceListProps) {
  const {show, sequences} = useOpenShow();
  const shownSequenceId = useSequenceId();
  const runningSequenceId = useTransport(transport =>
    isTransportActive(transport) ? transport.sequenceId : null,
  );
  const actions = useSequenceActions(onOpen);
  return (
    <>
      <ListHeading
        title="Sequences"
        addLabel="Add sequence"
        onAdd={() => actions.promptForNewSequence(show.sequenceIds.length)}
      />
      {show.sequenceIds.map(sequenceId => (
        <SidebarButton
          key={sequenceId}
          label={sequences[sequenceId].name}
          icon={sequenceId === runningSequenceId ? 'play' : 'layers'}
          isSelected={isEditorVisible && sequenceId === shownSequenceId}
          onPress={() => actions.openSequence(sequenceId)}
        />
      ))}
    </>
  );
}

export function SetlistList({openSetlistId, onOpen}: SetlistListProps) {
  const {show, setlists} = useOpenShow();
  const activeSetlistId = useTransport(transport => transport.setlistId);
  const {openDialog} = useDialogs();
  const {tryEdit} = useEdits();

  function promptForNewSetlist(): void {
    openDialog({
      type: 'prompt',
      title: 'New setlist',
      fieldLabel: 'Name',
      initialText: `Setlist ${show.setlistIds.length + 1}`,
      submitLabel: 'Create',
      onSubmit: name => tryEdit(addSetlist({name}), ([id]) => onOpen(id)),
    });
  }

  return (
    <>
      <ListHeading
        title="Setlists"
        addLabel="Add setlist"
        onAdd={promptForNewSetlist}
      />
      {show.setlistIds.length === 0 && (
        <AppText variant="detail" tone="muted" style={styles.heading}>
          A setlist puts sequences in running order.
        </AppText>
      )}
      {show.setlistIds.map(setlistId => (
        <SidebarButton
          key={setlistId}
          label={setlists[setlistId].name}
          icon={setlistId === activeSetlistId ? 'check-circle' : 'list'}
          isSelected={setlistId === openSetlistId}
          onPress={() => onOpen(setlistId)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingLeft: spacing.md},
});
