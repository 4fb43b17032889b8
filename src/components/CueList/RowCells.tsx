import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {AnchoredTimeText} from '@/components/SharedTimeText';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import type {TimeColumn} from '@/store/editorStore';
import {cueKindIcons, layoutStyles, textStyles, toneStyles} from '@/theme';
import type {Cue, CueRunState, TimeAnchor} from '@/types';
import {formatSecondsCountdown, formatTenthsCountdown} from '@/utils/timeText';
import {formatCell} from './columns';

export interface CueCaption {
  /** What the cue sends. */
  summary: string;
  /** Why it cannot fire. */
  problem: string | null;
  /** E.g. "Disarmed" or "Duplicate number"; otherwise empty. */
  warning: string;
}

interface NameCellProps extends CueCaption {
  cue: Cue;
  isDimmed: boolean;
}

interface TimeCellProps {
  cue: Cue;
  column: TimeColumn;
  isDimmed: boolean;
}

const MAX_FULL_SIZE_LENGTH = {start: 7, preWait: 5, duration: 7};

export const NameCell = memo(function NameCellView(props: NameCellProps) {
  const {cue, summary, problem, warning, isDimmed} = props;
  const details = [cue.notes, summary].filter(Boolean).join(' · ');
  return (
    <>
      <AppText
        variant="row"
        tone={isDimmed ? 'muted' : 'default'}
        numberOfLines={1}
        style={cue.disarmed && styles.disarmed}>
        {cue.name}
      </AppText>
      <View style={styles.caption}>
        <AppIcon name={cueKindIcons[cue.kind]} size={12} tone={cue.kind} />
        {cue.linkMode === 'linked' && <AppIcon name="link" size={12} />}
        <AppText
          variant="detail"
          tone={(problem && 'failed') || (warning && 'standby') || 'muted'}
          numberOfLines={1}
          style={layoutStyles.shrink}>
          {[problem, warning, CUE_KIND_INFO[cue.kind].label, details]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
    </>
  );
});

function TimeLeft({
  elapsed,
  durationMs,
}: {
  elapsed: TimeAnchor;
  durationMs: number;
}) {
  const remaining = useMemo(
    (): TimeAnchor => ({
      valueMs: durationMs - elapsed.valueMs,
      atMs: elapsed.atMs,
      rate: elapsed.rate === 0 ? 0 : -1,
    }),
    [elapsed, durationMs],
  );
  return (
    <AnchoredTimeText
      label="Time left"
      anchor={remaining}
      formatValue={formatTenthsCountdown}
      style={COUNTDOWN_STYLE}
    />
  );
}

export function CountdownCell({
  durationMs,
  runState,
}: {
  durationMs: number;
  runState: CueRunState;
}) {
  if (runState.phase === 'waiting') {
    return (
      <AnchoredTimeText
        label="Pre-wait left"
        anchor={runState.remaining}
        formatValue={formatSecondsCountdown}
        style={COUNTDOWN_STYLE}
      />
    );
  }
  return runState.phase === 'running' && !runState.isLooping ? (
    <TimeLeft elapsed={runState.elapsed} durationMs={durationMs} />
  ) : (
    <AppText style={COUNTDOWN_STYLE}>Loop</AppText>
  );
}

export function TimeCell({cue, column, isDimmed}: TimeCellProps) {
  const isEmpty = column !== 'start' && cue[`${column}Ms`] === 0;
  const text = isEmpty ? '–' : formatCell(cue, column);
  return (
    <AppText
      variant="time"
      tone={isDimmed || isEmpty ? 'muted' : 'default'}
      numberOfLines={1}
      allowFontScaling={false}
      style={text.length > MAX_FULL_SIZE_LENGTH[column] && styles.longTime}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2},
  disarmed: {textDecorationLine: 'line-through'},
  longTime: {fontSize: 11},
  countdown: {textAlign: 'right'},
});

const COUNTDOWN_STYLE = [textStyles.time, toneStyles.running, styles.countdown];
