import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {ProgressFill} from '@/components/ProgressFill';
import {TimeReadouts} from '@/components/Transport/TimeReadouts';
import {usePlaybackStore, useTransport} from '@/hooks/useApp';
import {useTransportCue} from '@/hooks/useTransportCue';
import {colors, radii, spacing} from '@/theme';
import {getNameStyle, type LiveFontSizes} from './liveFontSizes';

export function CurrentCuePanel({fontSizes}: {fontSizes: LiveFontSizes}) {
  const cue = useTransportCue('currentCueId');
  const isPaused = useTransport(transport => transport.state === 'paused');
  const runState = usePlaybackStore(
    state => cue && state.runStateByCueId.get(cue.id),
  );
  const name = cue ? cue.name : 'Ready';
  const cueTone = isPaused ? 'standby' : 'running';

  return (
    <View style={styles.panel}>
      <AppText
        variant="section"
        tone={cue ? cueTone : 'muted'}
        style={styles.caption}>
        {isPaused ? 'Paused' : 'Now'}
        {cue && ` · Cue ${cue.number}`}
      </AppText>
      <AppText
        testID="current-cue"
        variant="display"
        tone={cue ? 'default' : 'muted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={getNameStyle(name, fontSizes.currentName, fontSizes.width)}>
        {name}
      </AppText>
      <View style={styles.progressTrack}>
        {cue && runState?.phase === 'running' && (
          <ProgressFill
            elapsed={runState.elapsed}
            durationMs={cue.durationMs}
            color={colors.running}
          />
        )}
      </View>
      <TimeReadouts fontSize={fontSizes.timer} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  caption: {fontSize: 16},
  progressTrack: {
    height: 8,
    overflow: 'hidden',
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
});
