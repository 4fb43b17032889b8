import {AppButton} from '@/components/AppButton';
import {getChainIndex} from '@/document/chains';
import {useApp} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useSelectionActions} from '@/hooks/useSelectionActions';
import {useSequenceActions} from '@/hooks/useSequenceActions';
import {SequenceSettingsDialog} from './SequenceSettingsDialog';

export function SequenceMenuButton() {
  const editorStore = useApp().stores.editor;
  const {getSequence, getCues} = useEditorReader();
  const {openDuplicate, confirmDelete} = useSequenceActions();
  const {selectAll, pasteClipboard} = useSelectionActions();
  const {openDialog} = useDialogs();

  function foldAllChains(): void {
    const cues = getCues();
    const headIds = getChainIndex(cues)
      .chains.filter(chain => chain.lastIndex > chain.headIndex)
      .map(chain => cues[chain.headIndex].id);
    editorStore.setState({foldedHeadIds: new Set(headIds)});
  }

  function openMenu(): void {
    const sequence = getSequence();
    const {clipboard, foldedHeadIds} = editorStore.getState();
    const settingsDialog = <SequenceSettingsDialog sequenceId={sequence.id} />;
    openDialog({
      type: 'menu',
      title: sequence.name,
      choices: [
        {
          label: 'Name, tempo and output rate',
          icon: 'settings',
          onSelect: () => openDialog({type: 'custom', content: settingsDialog}),
        },
        {label: 'Select all cues', icon: 'check-square', onSelect: selectAll},
        {
          label: 'Paste cues',
          icon: 'clipboard',
          isDisabled: clipboard === null,
          onSelect: pasteClipboard,
        },
        {
          label: 'Fold all chains',
          icon: 'chevron-right',
          onSelect: foldAllChains,
        },
        {
          label: 'Unfold all chains',
          icon: 'chevron-down',
          isDisabled: foldedHeadIds.size === 0,
          onSelect: () => editorStore.setState({foldedHeadIds: new Set()}),
        },
        {
          label: 'Duplicate sequence',
          icon: 'copy',
          onSelect: () => openDuplicate(sequence.id),
        },
        {
          label: 'Delete sequence',
          icon: 'trash-2',
          isDestructive: true,
          onSelect: () => confirmDelete(sequence),
        },
      ],
    });
  }

  return (
    <AppButton
      label="Sequence options"
      icon="more-horizontal"
      isIconOnly
      onPress={openMenu}
    />
  );
}
