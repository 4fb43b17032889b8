import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RowScroller} from '@/hooks/useRowScroller';
import {sizes} from '@/theme';
import type {Id} from '@/types';
import {ReorderStrip, type ReorderOptions} from './ReorderStrip';

interface RowListProps<Row>
  extends Pick<FlashListProps<Row>, 'renderItem' | 'initialScrollIndex'> {
  rows: readonly Row[];
  scroller: RowScroller;
  /** Omit to turn reordering off. */
  reorder?: ReorderOptions;
}

// Row offsets are computed from sizes.rowPitch, so FlashList must not adjust them.
const FIXED_CONTENT_POSITION = {disabled: true};

function getRowKey(row: {id: Id}): string {
  return row.id;
}

/** A virtualised list whose rows are all `sizes.rowPitch` high. */
export function RowList<Row extends {id: Id}>({
  rows,
  scroller,
  reorder,
  ...listProps
}: RowListProps<Row>) {
  const contentStyle = useMemo(
    () => ({paddingBottom: scroller.bottomInset}),
    [scroller.bottomInset],
  );
  return (
    <View style={styles.list} onLayout={scroller.onLayout}>
      <FlashList
        ref={scroller.setList}
        data={rows}
        keyExtractor={getRowKey}
        drawDistance={2 * sizes.rowPitch}
        maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentStyle}
        scrollEventThrottle={16}
        onScroll={scroller.onScroll}
        {...listProps}
      />
      {reorder && (
        <ReorderStrip rowCount={rows.length} scroller={scroller} {...reorder} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, overflow: 'hidden'},
});
