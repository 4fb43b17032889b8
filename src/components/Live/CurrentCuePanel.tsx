import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {ProgressFill} from '@/components/ProgressFill';
import {TimeReadouts} from '@/components/Transport/TimeReadouts';
import {usePlaybackStore, useTransport} from '@/hooks/useApp';
import {useCurrentChain, useTransportCue} from '@/hooks/useTransportCue';
import {colors, radii, spacing} from '@/theme';
import type {Cue} from '@/types';
import {getNameStyle, type LiveFontSizes} from './liveFontSizes';

const STATE_CAPTIONS = {
  running: {text: 'Now', tone: 'running'},
  paused: {text: 'Paused', tone: 'standby'},
  standby: {text: 'Last fired', tone: 'muted'},
  idle: {text: 'Stopped', tone: 'muted'},
} as const;

/** The progress of `cue` while it runs, and then of the rest of its chain. */
function CueProgress({cue}: {cue: Cue}) {
  const runState = usePlaybackStore(state => state.runStateByCueId.get(cue.id));
  const playhead = useTransport(transport => transport.playhead);
  const chain = useCurrentChain();
  if (runState?.phase === 'running') {
    return (
      <ProgressFill
        position={runState.elapsed}
        endMs={cue.durationMs}
        color={colors.running}
      />
    );
  }
  return (
    chain && (
      <ProgressFill
        position={playhead}
        startMs={chain.goPointMs}
        endMs={chain.endMs}
        color={colors.running}
      />
    )
  );
}

export function CurrentCuePanel({fontSizes}: {fontSizes: LiveFontSizes}) {
  const cue = useTransportCue('currentCueId');
  const caption = useTransport(transport => STATE_CAPTIONS[transport.state]);
  const name = cue ? cue.name : 'Ready';

  return (
    <View style={styles.panel}>
      <AppText variant="section" tone={caption.tone} style={styles.caption}>
        {cue ? `${caption.text} · Cue ${cue.number}` : 'Now'}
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
        {cue && <CueProgress cue={cue} />}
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
