import {AppButton} from '@/components/AppButton';
import {useEditorStore} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useSelectionActions} from '@/hooks/useSelectionActions';
import {formatQuantity} from '@/utils/quantityText';
import {RenumberDialog} from './RenumberDialog';
import {RepeatDialog} from './RepeatDialog';

export function SelectionMenuButton({isDisabled}: {isDisabled?: boolean}) {
  const actions = useSelectionActions();
  const {getSelectedCues, getSequence} = useEditorReader();
  const hasClipboard = useEditorStore(state => state.clipboard !== null);
  const {openDialog} = useDialogs();

  function openMenu(): void {
    const cues = getSelectedCues();
    const isDisarmed = cues.every(cue => cue.disarmed);
    const repeatDialog = <RepeatDialog sequence={getSequence()} cues={cues} />;
    const renumberDialog = <RenumberDialog {...actions.getTarget()} />;
    openDialog({
      type: 'menu',
      title: formatQuantity(cues.length, 'selected cue'),
      isTwoColumn: true,
      choices: [
        {
          label: 'Duplicate',
          icon: 'plus-square',
          onSelect: actions.duplicateSelection,
        },
        {
          label: 'Repeat',
          icon: 'repeat',
          onSelect: () => openDialog({type: 'custom', content: repeatDialog}),
        },
        {label: 'Copy', icon: 'copy', onSelect: actions.copySelection},
        {
          label: 'Paste',
          icon: 'clipboard',
          isDisabled: !hasClipboard,
          onSelect: actions.pasteClipboard,
        },
        {
          label: 'Move up',
          icon: 'arrow-up',
          onSelect: () => actions.moveSelectedRows('up'),
        },
        {
          label: 'Move down',
          icon: 'arrow-down',
          onSelect: () => actions.moveSelectedRows('down'),
        },
        {
          label: 'Shift in time',
          icon: 'clock',
          onSelect: actions.promptForShift,
        },
        {
          label: 'Set follow',
          icon: 'chevrons-down',
          onSelect: () => actions.openFollowMenu(),
        },
        {
          label: 'Renumber',
          icon: 'hash',
          onSelect: () => openDialog({type: 'custom', content: renumberDialog}),
        },
        {
          label: isDisarmed ? 'Arm' : 'Disarm',
          icon: 'slash',
          onSelect: () => actions.setDisarmed(!isDisarmed),
        },
        {
          label: 'Select all',
          icon: 'check-square',
          onSelect: actions.selectAll,
        },
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onSelect: actions.deleteSelection,
        },
      ],
    });
  }

  return (
    <AppButton
      label="Cue actions"
      icon="more-horizontal"
      isIconOnly
      disabled={isDisabled}
      onPress={openMenu}
    />
  );
}
