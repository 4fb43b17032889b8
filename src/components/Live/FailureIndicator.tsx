import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {useApp} from '@/hooks/useApp';
import {useFailingDeviceCount} from '@/hooks/useDevices';
import {layoutStyles, spacing} from '@/theme';
import type {LogEntry} from '@/types';
import {formatQuantity} from '@/utils/quantityText';

const FAILURE_VISIBILITY_MS = 10_000;

function useRecentFailure(): LogEntry | null {
  const logStore = useApp().stores.log;
  const [failure, setFailure] = useState<LogEntry | null>(null);
  useEffect(
    () =>
      logStore.subscribe(({latestBatch}) => {
        const latestFailure = latestBatch.filter(entry => !entry.ok).at(-1);
        if (latestFailure) {
          setFailure(latestFailure);
        }
      }),
    [logStore],
  );
  useEffect(() => {
    const timer = setTimeout(() => setFailure(null), FAILURE_VISIBILITY_MS);
    return () => clearTimeout(timer);
  }, [failure]);
  return failure;
}

/** Shows the latest failed send for a while, and otherwise the offline count. */
export function FailureIndicator() {
  const failure = useRecentFailure();
  const failingCount = useFailingDeviceCount();
  if (!failure && failingCount === 0) {
    return null;
  }
  return (
    <View role="alert" style={[layoutStyles.row, styles.indicator]}>
      <AppIcon name="alert-triangle" tone="failed" />
      <AppText tone="failed" numberOfLines={3} style={layoutStyles.shrink}>
        {failure?.message ??
          `${formatQuantity(failingCount, 'device')} offline`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {maxWidth: '32%', marginRight: spacing.sm},
});
