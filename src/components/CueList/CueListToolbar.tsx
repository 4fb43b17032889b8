import {memo, useEffect} from 'react';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {SelectModeButton} from '@/components/Editor/SelectModeButton';
import {SearchField} from '@/components/SearchField';
import {useAddCue} from '@/hooks/useAddCue';
import {useApp, useEditorStore, usePreferencesStore} from '@/hooks/useApp';
import {useEditorReader} from '@/hooks/useEditorReader';
import {layoutStyles} from '@/theme';

export const CueListToolbar = memo(function CueListToolbarView({
  problemCount,
}: {
  problemCount: number;
}) {
  const editorStore = useApp().stores.editor;
  const query = useEditorStore(state => state.searchQuery);
  const isProblemFilterOn = useEditorStore(state => state.isProblemFilterOn);
  const isOnlyView = usePreferencesStore(
    state => state.editorView === 'cue-list',
  );
  const {getInsertPosition} = useEditorReader();
  const {openAddCueMenu} = useAddCue();

  // A filter must not narrow Select all while the list is hidden.
  useEffect(() => () => editorStore.getState().clearFilters(), [editorStore]);

  return (
    <View style={layoutStyles.toolbar}>
      {isOnlyView && <SelectModeButton />}
      <View style={layoutStyles.fill}>
        <SearchField
          label="Find a cue"
          query={query}
          onChange={searchQuery => editorStore.setState({searchQuery})}
        />
      </View>
      {(problemCount > 0 || isProblemFilterOn) && (
        <AppButton
          label={String(problemCount)}
          aria-label={`Cues that cannot fire: ${problemCount}`}
          icon="alert-triangle"
          variant="destructive"
          isOn={isProblemFilterOn}
          onPress={() =>
            editorStore.setState({isProblemFilterOn: !isProblemFilterOn})
          }
        />
      )}
      <AppButton
        label="Add cue"
        icon="plus"
        variant="primary"
        onPress={() => openAddCueMenu(getInsertPosition())}
      />
    </View>
  );
});
