import {FlashList} from '@shopify/flash-list';
import {format} from 'date-fns/format';
import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {BackButton} from '@/components/BackButton';
import {EmptyPanel} from '@/components/EmptyPanel';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useLogStore} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {colors, layoutStyles, radii, sizes, spacing} from '@/theme';
import type {LogEntry} from '@/types';
import {formatQuantity} from '@/utils/quantityText';

function renderEntry({item: entry}: {item: LogEntry}) {
  const tone = entry.ok ? 'soft' : 'failed';
  return (
    <View
      testID={entry.ok ? 'log-sent' : 'log-failed'}
      style={[styles.entry, !entry.ok && styles.failedEntry]}>
      <AppIcon
        name={entry.ok ? 'check' : 'alert-triangle'}
        size={16}
        tone={tone}
      />
      <AppText variant="time" tone="muted">
        {format(entry.at, 'd MMM HH:mm:ss.SSS')}
      </AppText>
      <AppText tone={tone} style={layoutStyles.fill}>
        {entry.message}
      </AppText>
    </View>
  );
}

/** Holds its entries still while it is scrolled away from the newest. */
function EntryList({entries}: {entries: readonly LogEntry[]}) {
  const [heldEntries, setHeldEntries] = useState<typeof entries | null>(null);
  const shownEntries = heldEntries ?? entries;
  const newestFirst = useMemo(
    () => [...shownEntries].reverse(),
    [shownEntries],
  );
  return (
    <FlashList
      tabIndex={0}
      data={newestFirst}
      keyExtractor={entry => entry.id}
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={renderEntry}
      onScroll={({nativeEvent}) =>
        setHeldEntries(nativeEvent.contentOffset.y > 0 ? shownEntries : null)
      }
    />
  );
}

export function LogScreen() {
  const entries = useDeferredValue(useLogStore(state => state.entries));
  const clearLog = useLogStore(state => state.clearLog);
  const {openDialog} = useDialogs();
  const [isFailureFilterOn, setFailureFilterOn] = useState(false);
  const failures = useMemo(() => entries.filter(entry => !entry.ok), [entries]);
  const filteredEntries = isFailureFilterOn ? failures : entries;

  function confirmClear(): void {
    openDialog({
      type: 'confirm',
      title: 'Clear the log?',
      message: 'This cannot be undone.',
      choices: [{label: 'Clear', isDestructive: true, onSelect: clearLog}],
    });
  }

  return (
    <>
      <ScreenHeader
        title="Log"
        subtitle={`${formatQuantity(entries.length, 'result')} · ${
          failures.length
        } failed`}
        leadingButton={<BackButton />}>
        <AppButton
          label="Failures only"
          icon="alert-triangle"
          isOn={isFailureFilterOn}
          onPress={() => setFailureFilterOn(!isFailureFilterOn)}
        />
        <AppButton
          label="Clear log"
          icon="trash-2"
          disabled={entries.length === 0}
          onPress={confirmClear}
        />
      </ScreenHeader>
      {filteredEntries.length === 0 ? (
        <EmptyPanel
          icon="file-text"
          title={isFailureFilterOn ? 'No failures' : 'Nothing sent yet'}
          help="Each cue that you fire is listed here, with failures in red."
        />
      ) : (
        <EntryList key={String(isFailureFilterOn)} entries={filteredEntries} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.row,
  },
  failedEntry: {backgroundColor: colors.failedFill},
});
