import {memo, useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {EmptyPanel} from '@/components/EmptyPanel';
import {RowList} from '@/components/RowList/RowList';
import {getChainIndex, type Chain} from '@/document/chains';
import {findDuplicateNumbers} from '@/document/cueNumbers';
import {describePayload} from '@/document/cueSummary';
import {useCueListScroller} from '@/hooks/cue-list/useCueListScroller';
import {useCueRows} from '@/hooks/cue-list/useCueRows';
import {useRowActions} from '@/hooks/cue-list/useRowActions';
import {useDocumentStore} from '@/hooks/useApp';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useSequence} from '@/hooks/useOpenShow';
import {colors, layoutStyles, spacing} from '@/theme';
import type {Cue} from '@/types';
import {formatQuantity} from '@/utils/quantityText';
import type {ChainRole} from './ChainBracket';
import {ColumnHeadings} from './ColumnHeadings';
import {
  MIN_WIDE_LIST_WIDTH,
  narrowColumns,
  wideColumns,
  type ColumnStyles,
} from './columns';
import {CueListToolbar} from './CueListToolbar';
import {CueRow} from './CueRow';

interface CueListPanelProps {
  /** Height at the bottom of the panel that a sheet or bar covers. */
  bottomInset: number;
}

function getChainRole(chain: Chain, rowIndex: number): ChainRole | null {
  if (chain.headIndex === chain.lastIndex) {
    return null;
  }
  if (rowIndex === chain.headIndex) {
    return 'head';
  }
  return rowIndex === chain.lastIndex ? 'last' : 'member';
}

function CueList({
  bottomInset,
  columns,
}: CueListPanelProps & {columns: ColumnStyles}) {
  const {show, cues} = useSequence();
  const {rows, isFiltered, foldedHeadIds, findProblem, problemCount} =
    useCueRows();
  const {scroller, isStandbyOutOfView, revealStandby} = useCueListScroller(
    rows,
    bottomInset,
  );
  const actions = useRowActions(rows, isFiltered);
  const duplicateNumbers = useMemo(() => findDuplicateNumbers(cues), [cues]);
  const isLocked = useDocumentStore(state => state.isLocked);
  const isReorderable = !isFiltered && !isLocked;

  const renderRow = useCallback(
    ({item: cue}: {item: Cue}) => {
      const {chainByRowIndex, rowIndexByCueId} = getChainIndex(cues);
      const rowIndex = rowIndexByCueId.get(cue.id) ?? 0;
      const chain = chainByRowIndex[rowIndex];
      const chainRole = isFiltered ? null : getChainRole(chain, rowIndex);
      const isFolded = chainRole === 'head' && foldedHeadIds.has(cue.id);
      const foldedCues = isFolded
        ? cues.slice(rowIndex, chain.lastIndex + 1)
        : null;
      const warning = [
        isFolded && `+${formatQuantity(chain.lastIndex - rowIndex, 'cue')}`,
        cue.disarmed && 'Disarmed',
        show.tracks[cue.trackId].muted && 'Muted',
        duplicateNumbers.has(cue.number) && 'Duplicate number',
      ]
        .filter(Boolean)
        .join(' · ');
      return (
        <CueRow
          cue={cue}
          summary={describePayload(cue, show)}
          foldedCues={foldedCues}
          problem={findProblem(foldedCues?.find(findProblem) ?? cue)}
          warning={warning}
          chainRole={isFolded ? 'folded' : chainRole}
          columns={columns}
          isReorderable={isReorderable}
          actions={actions}
        />
      );
    },
    [
      actions,
      columns,
      cues,
      duplicateNumbers,
      findProblem,
      foldedHeadIds,
      isFiltered,
      isReorderable,
      show,
    ],
  );
  const reorder = {
    getRowLabel: (rowIndex: number) =>
      `${rows[rowIndex].number} ${rows[rowIndex].name}`,
    onDrop: actions.dropRow,
  };

  return (
    <>
      <CueListToolbar problemCount={problemCount} />
      {rows.length === 0 ? (
        <EmptyPanel
          icon={isFiltered ? 'search' : 'list'}
          title={isFiltered ? 'No matching cues' : 'No cues yet'}
          help={
            isFiltered
              ? 'Clear the search or the filter to see every cue.'
              : 'Tap Add cue to place a sound, a light or a message.'
          }
        />
      ) : (
        <>
          <ColumnHeadings columns={columns} />
          <RowList
            rows={rows}
            scroller={scroller}
            reorder={isReorderable ? reorder : undefined}
            renderItem={renderRow}
          />
        </>
      )}
      {isStandbyOutOfView && bottomInset === 0 && (
        <AppButton
          label="Back to standby"
          icon="target"
          variant="engaged"
          style={styles.standbyButton}
          onPress={revealStandby}
        />
      )}
    </>
  );
}

export const CueListPanel = memo(function CueListPanelView({
  bottomInset,
}: CueListPanelProps) {
  const {size, onLayout} = useMeasuredSize();
  return (
    <View testID="cue-list" style={layoutStyles.panel} onLayout={onLayout}>
      {size && (
        <CueList
          bottomInset={bottomInset}
          columns={
            size.width < MIN_WIDE_LIST_WIDTH ? narrowColumns : wideColumns
          }
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  standbyButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.standby,
  },
});
