import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {NumberBadge} from '@/components/NumberBadge';
import {PressTarget} from '@/components/PressTarget';
import {ProgressFill} from '@/components/ProgressFill';
import {RowGrip} from '@/components/RowList/ReorderStrip';
import {FOLLOW_INFO} from '@/config/follows';
import type {RowActions} from '@/hooks/cue-list/useRowActions';
import {useEditorStore, usePlaybackStore} from '@/hooks/useApp';
import {getCueStatus, type PlaybackState} from '@/store/playbackStore';
import {colors, followIcons, radii, sizes, spacing} from '@/theme';
import type {Cue} from '@/types';
import {CellEditor} from './CellEditor';
import {ChainBracket, type ChainRole} from './ChainBracket';
import {
  BRACKET_GUTTER_WIDTH,
  COLUMN_LABELS,
  formatCell,
  type ColumnStyles,
} from './columns';
import {CountdownCell, NameCell, TimeCell, type CueCaption} from './RowCells';

interface CueRowProps extends CueCaption {
  cue: Cue;
  /** The whole chain, when this row stands for it. */
  foldedCues: readonly Cue[] | null;
  chainRole: ChainRole | null;
  columns: ColumnStyles;
  isReorderable: boolean;
  actions: RowActions;
}

const STATUS_PRIORITY = ['standby', 'failed', 'running'] as const;
const TIME_COLUMNS = ['start', 'preWait', 'duration'] as const;
const COUNTDOWN_COLUMNS = {waiting: 'preWait', running: 'duration', done: null};

/** A progress bar or countdown this short would only flicker. */
const MIN_ANIMATED_MS = 300;

function getShownRunState(state: PlaybackState, cue: Cue) {
  const runState = state.runStateByCueId.get(cue.id);
  const isBrief =
    runState?.phase === 'running' &&
    !runState.isLooping &&
    cue.durationMs < MIN_ANIMATED_MS;
  return isBrief ? undefined : runState;
}

function getChainStatus(state: PlaybackState, cues: readonly Cue[]) {
  const statuses = new Set(cues.map(cue => getCueStatus(state, cue.id)));
  return STATUS_PRIORITY.find(status => statuses.has(status)) ?? null;
}

export const CueRow = memo(function CueRowView(props: CueRowProps) {
  const {
    cue: savedCue,
    foldedCues,
    chainRole,
    columns,
    isReorderable,
    actions,
    ...caption
  } = props;
  const cue = useEditorStore(
    state => state.previewCuesById?.get(savedCue.id) ?? savedCue,
  );
  const status = usePlaybackStore(state =>
    foldedCues
      ? getChainStatus(state, foldedCues)
      : getCueStatus(state, cue.id),
  );
  const runState = usePlaybackStore(state => getShownRunState(state, cue));
  const isSelected = useEditorStore(state => state.selectedCueIds.has(cue.id));
  const editedColumn = useEditorStore(({editedCell}) =>
    editedCell?.cueId === cue.id ? editedCell.column : null,
  );
  const isDone = runState?.phase === 'done' && status === null;
  const isDimmed = isDone || cue.disarmed;
  const problem = caption.problem ?? (status === 'failed' ? 'Failed' : null);

  function renderCell(
    column: keyof ColumnStyles,
    label: string,
    content: ReactNode,
  ) {
    return (
      <PressTarget
        key={column}
        aria-label={label}
        style={[styles.cell, columns[column]]}
        onPress={() => actions.pressPart(cue, column)}
        onLongPress={() => actions.extendSelection(cue)}>
        {content}
      </PressTarget>
    );
  }

  return (
    <View
      testID={`row-${cue.number}`}
      role="group"
      aria-label={[
        `Cue ${cue.number}`,
        status,
        isDone && 'done',
        isSelected && 'selected',
      ]
        .filter(Boolean)
        .join(', ')}
      style={styles.slot}>
      {chainRole && (
        <ChainBracket
          role={chainRole}
          cueNumber={cue.number}
          onToggleFold={() => actions.pressPart(cue, 'fold')}
        />
      )}
      <View
        style={[
          styles.row,
          isSelected && styles.selected,
          status === 'standby' && styles.standby,
        ]}>
        {runState?.phase === 'running' && (
          <ProgressFill
            position={runState.elapsed}
            endMs={runState.isLooping ? 0 : cue.durationMs}
            color={colors.runningFill}
          />
        )}
        {renderCell(
          'number',
          `Stand by ${cue.number}`,
          <NumberBadge number={cue.number} status={status} />,
        )}
        {editedColumn ? (
          <CellEditor
            key={`${cue.id}/${editedColumn}`}
            cue={cue}
            column={editedColumn}
          />
        ) : (
          <>
            {renderCell(
              'name',
              [cue.name, problem, caption.warning].filter(Boolean).join(', '),
              <NameCell
                {...caption}
                cue={cue}
                problem={problem}
                isDimmed={isDimmed}
              />,
            )}
            {TIME_COLUMNS.map(column =>
              runState && column === COUNTDOWN_COLUMNS[runState.phase] ? (
                <View key={column} style={columns[column]}>
                  <CountdownCell
                    durationMs={cue.durationMs}
                    runState={runState}
                  />
                </View>
              ) : (
                renderCell(
                  column,
                  `${COLUMN_LABELS[column]} ${formatCell(cue, column)}`,
                  <TimeCell cue={cue} column={column} isDimmed={isDimmed} />,
                )
              ),
            )}
            {renderCell(
              'follow',
              `Follow ${FOLLOW_INFO[cue.follow].label}`,
              <AppIcon
                name={followIcons[cue.follow]}
                size={cue.follow === 'none' ? 12 : 18}
                tone={cue.follow === 'none' || isDimmed ? 'muted' : 'default'}
              />,
            )}
          </>
        )}
        <RowGrip isVisible={isReorderable} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: {
    height: sizes.rowPitch,
    paddingLeft: BRACKET_GUTTER_WIDTH,
    paddingRight: spacing.sm,
  },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.row,
    backgroundColor: colors.row,
  },
  selected: {borderColor: colors.text, backgroundColor: colors.selection},
  standby: {borderColor: colors.standby},
  cell: {height: '100%', justifyContent: 'center'},
});
