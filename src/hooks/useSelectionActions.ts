import {FOLLOW_INFO, FOLLOWS} from '@/config/follows';
import {
  copyCues,
  deleteCues,
  duplicateCues,
  linkCues,
  moveCues,
  pasteCues,
  reorderCues,
  setCueFollow,
  unlinkCues,
  updateCues,
} from '@/document/edits';
import {followIcons} from '@/theme';
import type {Cue} from '@/types';
import {parseSignedTimeText} from '@/utils/parseText';
import {formatQuantity} from '@/utils/quantityText';
import {showNotice} from './notices';
import {useApp} from './useApp';
import {useDialogs} from './useDialogs';
import {useEditorReader} from './useEditorReader';
import {useEdits} from './useEdits';
import {useSequenceId} from './useOpenShow';

/** Commands on the selected cues. Each is one undo step. */
export function useSelectionActions() {
  const editorStore = useApp().stores.editor;
  const {selectCues, clearSelection} = editorStore.getState();
  const sequenceId = useSequenceId();
  const reader = useEditorReader();
  const {openDialog} = useDialogs();
  const {applyEdit, tryEdit} = useEdits();

  const getTarget = (cues = reader.getSelectedCues()) => ({
    sequenceId,
    cueIds: cues.map(cue => cue.id),
  });

  function copySelection(): void {
    const {cueIds} = getTarget();
    editorStore.setState({
      clipboard: copyCues(reader.getShow(), sequenceId, cueIds),
    });
    showNotice(`Copied ${formatQuantity(cueIds.length, 'cue')}`);
  }

  function pasteClipboard(): void {
    const {clipboard} = editorStore.getState();
    if (clipboard) {
      const position = reader.getInsertPosition();
      applyEdit(pasteCues({sequenceId, clipboard, position}), selectCues);
    }
  }

  function openFollowMenu(cues: Cue[] = reader.getSelectedCues()): void {
    openDialog({
      type: 'menu',
      title: 'Follow',
      choices: FOLLOWS.map(follow => ({
        ...FOLLOW_INFO[follow],
        icon: followIcons[follow],
        isChecked: cues.every(cue => cue.follow === follow),
        onSelect: () => applyEdit(setCueFollow({...getTarget(cues), follow})),
      })),
    });
  }

  function moveSelectedRows(direction: 'up' | 'down'): void {
    const cues = reader.getCues();
    const selectedCues = reader.getSelectedCues();
    const previousIndex =
      direction === 'up'
        ? cues.indexOf(selectedCues[0]) - 2
        : cues.indexOf(selectedCues[selectedCues.length - 1]) + 1;
    if (previousIndex >= -1 && previousIndex < cues.length) {
      const afterCueId = cues[previousIndex]?.id ?? null;
      applyEdit(reorderCues({...getTarget(), afterCueId}));
    }
  }

  return {
    getTarget,
    copySelection,
    pasteClipboard,
    openFollowMenu,
    moveSelectedRows,
    clearSelection,
    selectAll() {
      selectCues(reader.getMatchingCues().map(cue => cue.id));
      editorStore.setState({isMultiSelecting: true, isInspectorOpen: false});
    },
    linkSelection: () => applyEdit(linkCues(getTarget())),
    unlinkSelection: () => applyEdit(unlinkCues(getTarget())),
    duplicateSelection: () => applyEdit(duplicateCues(getTarget()), selectCues),
    deleteSelection: () => applyEdit(deleteCues(getTarget())),
    setDisarmed: (disarmed: boolean) =>
      applyEdit(updateCues({...getTarget(), fields: {disarmed}})),
    promptForShift: () =>
      openDialog({
        type: 'prompt',
        title: 'Shift in time',
        fieldLabel: 'Shift by',
        hint: 'seconds; -2 is earlier',
        initialText: '',
        submitLabel: 'Shift',
        onSubmit: text =>
          tryEdit(
            moveCues({...getTarget(), deltaMs: parseSignedTimeText(text)}),
          ),
      }),
  };
}
