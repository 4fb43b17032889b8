import {Fragment, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CueListPanel} from '@/components/CueList/CueListPanel';
import {EditorHeader} from '@/components/Editor/EditorHeader';
import {Multiview} from '@/components/Editor/Multiview';
import {
  SELECTION_BAR_HEIGHT,
  SelectionBar,
} from '@/components/Editor/SelectionBar';
import {
  getInspectorHeight,
  InspectorSheet,
} from '@/components/Inspector/InspectorSheet';
import {StandbyPickerSheet} from '@/components/StandbyPickerSheet';
import {TimelinePanel} from '@/components/Timeline/TimelinePanel';
import {useEditorStore, usePreferencesStore} from '@/hooks/useApp';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useLeaveShow} from '@/hooks/useLeaveShow';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useSequenceId} from '@/hooks/useOpenShow';
import type {EditorState} from '@/store/editorStore';

function getBottomOverlay(state: EditorState) {
  if (state.isInspectorOpen) {
    return 'inspector';
  }
  const hasSelection = state.isMultiSelecting || state.selectedCueIds.size > 0;
  return hasSelection && !state.editedCell ? 'selection' : 'none';
}

export function ShowEditorScreen() {
  const sequenceId = useSequenceId();
  const view = usePreferencesStore(state => state.editorView);
  const overlay = useEditorStore(getBottomOverlay);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const openPicker = useCallback(() => setPickerOpen(true), []);
  const {size, onLayout} = useMeasuredSize();
  useHardwareBack(useLeaveShow());

  const bottomInset = {
    inspector: getInspectorHeight(size?.height ?? 0),
    selection: SELECTION_BAR_HEIGHT,
    none: 0,
  }[overlay];

  return (
    <>
      <EditorHeader onOpenStandbyPicker={openPicker} />
      <View style={styles.workArea} onLayout={onLayout}>
        {size && (
          <Fragment key={sequenceId}>
            {view === 'timeline' && <TimelinePanel bottomInset={bottomInset} />}
            {view === 'cue-list' && <CueListPanel bottomInset={bottomInset} />}
            {view === 'multiview' && (
              <Multiview size={size} bottomInset={bottomInset} />
            )}
            {overlay === 'selection' && <SelectionBar />}
            {overlay === 'inspector' && (
              <InspectorSheet width={size.width} height={bottomInset} />
            )}
          </Fragment>
        )}
      </View>
      {isPickerOpen && (
        <StandbyPickerSheet
          sequenceId={sequenceId}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  workArea: {flex: 1, overflow: 'hidden'},
});
