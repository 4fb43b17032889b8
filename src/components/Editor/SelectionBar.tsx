import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {useApp, useEditorStore} from '@/hooks/useApp';
import {useSelectionActions} from '@/hooks/useSelectionActions';
import {colors, layoutStyles, radii, spacing} from '@/theme';
import {SelectionMenuButton} from './SelectionMenuButton';

export const SELECTION_BAR_HEIGHT = 66;

export function SelectionBar() {
  const {inspectCue} = useApp().stores.editor.getState();
  const selectedCueIds = useEditorStore(state => state.selectedCueIds);
  const actions = useSelectionActions();
  const count = selectedCueIds.size;

  return (
    <View
      role="toolbar"
      aria-label="Selection"
      style={[layoutStyles.toolbar, styles.bar]}>
      <View style={layoutStyles.fill}>
        <AppText variant="control" numberOfLines={1}>
          {count} selected
        </AppText>
        <AppText variant="detail" tone="muted" numberOfLines={1}>
          Hold a row to select a range
        </AppText>
      </View>
      <AppButton
        label="All"
        aria-label="Select all"
        onPress={actions.selectAll}
      />
      {count === 1 ? (
        <AppButton
          label="Inspect"
          icon="edit-2"
          onPress={() => inspectCue([...selectedCueIds][0])}
        />
      ) : (
        <AppButton
          label="Link to one GO"
          icon="link-2"
          disabled={count === 0}
          onPress={actions.linkSelection}
        />
      )}
      <AppButton
        label="Unlink"
        disabled={count === 0}
        onPress={actions.unlinkSelection}
      />
      <SelectionMenuButton isDisabled={count === 0} />
      <AppButton
        label="Delete selection"
        icon="trash-2"
        isIconOnly
        variant="destructive"
        disabled={count === 0}
        onPress={actions.deleteSelection}
      />
      <AppButton
        label="Done"
        variant="primary"
        onPress={actions.clearSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: SELECTION_BAR_HEIGHT,
    paddingLeft: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.row,
  },
});
