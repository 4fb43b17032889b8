import {StyleSheet} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {EmptyPanel} from '@/components/EmptyPanel';
import {RowGrip} from '@/components/RowList/ReorderStrip';
import {RowList} from '@/components/RowList/RowList';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useOpenShow} from '@/hooks/useOpenShow';
import {useRowScroller} from '@/hooks/useRowScroller';
import {useSetlistActions} from '@/hooks/useSetlistActions';
import {spacing} from '@/theme';
import type {Id} from '@/types';
import {formatQuantity} from '@/utils/quantityText';
import {SetlistItemRow} from './SetlistItemRow';

interface SetlistPanelProps {
  setlistId: Id;
  onClose(): void;
}

export function SetlistPanel({setlistId, onClose}: SetlistPanelProps) {
  const {setlists, sequences} = useOpenShow();
  const scroller = useRowScroller();
  const actions = useSetlistActions(setlistId);
  // Undo can remove the setlist while its panel is open.
  if (!(setlistId in setlists)) {
    return null;
  }
  const {name, items} = setlists[setlistId];

  return (
    <>
      <ScreenHeader
        title={name}
        titleVariant="title"
        subtitle={`${formatQuantity(items.length, 'item')} · tap one to jump`}>
        <AppButton
          label="Setlist options"
          icon="more-horizontal"
          isIconOnly
          onPress={() => actions.openSetlistMenu(onClose)}
        />
        <AppButton
          label="Close setlist"
          icon="x"
          isIconOnly
          onPress={onClose}
        />
      </ScreenHeader>
      {items.length === 0 ? (
        <EmptyPanel
          icon="list"
          title="Nothing in this setlist"
          help="Add sequences in the order that you will play them."
        />
      ) : (
        <RowList
          rows={items}
          scroller={scroller}
          reorder={{
            getRowLabel: rowIndex => sequences[items[rowIndex].sequenceId].name,
            onDrop: (rowIndex, gapIndex) =>
              actions.moveItem(
                items[rowIndex],
                gapIndex > rowIndex ? gapIndex - 1 : gapIndex,
              ),
          }}
          renderItem={({item}) => (
            <SetlistItemRow setlistId={setlistId} item={item} onJump={onClose}>
              <AppButton
                label={`Options for item ${item.order + 1}`}
                icon="more-vertical"
                isIconOnly
                variant="plain"
                style={styles.itemMenuButton}
                onPress={() => actions.openItemMenu(item)}
              />
              <RowGrip />
            </SetlistItemRow>
          )}
        />
      )}
      <AppButton
        label="Add to setlist"
        icon="plus"
        variant="primary"
        onPress={actions.openSequencePicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  itemMenuButton: {marginRight: spacing.md},
});
