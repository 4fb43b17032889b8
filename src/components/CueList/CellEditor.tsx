import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {ErrorText} from '@/components/Fields/FieldFrame';
import {AppTextInput} from '@/components/Fields/InputField';
import {useApp} from '@/hooks/useApp';
import {useCueEdits} from '@/hooks/useCueEdits';
import {useDraftText} from '@/hooks/useDraftText';
import type {CueColumn} from '@/store/editorStore';
import {layoutStyles, spacing} from '@/theme';
import type {Cue} from '@/types';
import {parseTimeText} from '@/utils/parseText';
import {COLUMN_LABELS, formatCell} from './columns';

interface CellEditorProps {
  cue: Cue;
  column: CueColumn;
}

/** Takes the place of a row's cells while one of them is being typed. */
export function CellEditor({cue, column}: CellEditorProps) {
  const editorStore = useApp().stores.editor;
  const edits = useCueEdits(cue.id);
  const draft = useDraftText(formatCell(cue, column), text =>
    column === 'name'
      ? edits.updateFields({name: text})
      : edits.setTime(column, parseTimeText(text)),
  );
  const label = COLUMN_LABELS[column];

  /** Unmounting commits the draft. */
  function closeEditor(): void {
    const {editedCell} = editorStore.getState();
    if (editedCell?.cueId === cue.id && editedCell.column === column) {
      editorStore.setState({editedCell: null});
    }
  }

  return (
    <View style={[layoutStyles.fill, layoutStyles.row, styles.editor]}>
      {(column !== 'name' || draft.errorMessage !== '') && (
        <View style={layoutStyles.fill}>
          <AppText variant="detailStrong" tone="soft" numberOfLines={1}>
            {label} of {cue.name}
          </AppText>
          <ErrorText message={draft.errorMessage} />
        </View>
      )}
      <AppTextInput
        autoFocus
        aria-label={label}
        keyboardType={column === 'name' ? 'default' : 'numbers-and-punctuation'}
        blurOnSubmit={false}
        value={draft.text}
        style={[styles.input, column === 'name' && layoutStyles.fill]}
        onChangeText={draft.changeDraft}
        onSubmitEditing={() => draft.commitDraft() === null && closeEditor()}
        onBlur={closeEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {paddingRight: spacing.sm},
  input: {width: 120},
});
