import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {BackToTopButton} from '@/components/Transport/StandbyReadout';
import {useTransport} from '@/hooks/useApp';
import {useNextFollower, useTransportCue} from '@/hooks/useTransportCue';
import {isTransportActive} from '@/store/playbackStore';
import {colors, layoutStyles, spacing} from '@/theme';
import type {TransportSnapshot} from '@/types';
import {getNameStyle, type LiveFontSizes} from './liveFontSizes';

function describeEmptyStandby(transport: TransportSnapshot): string {
  if (transport.isAtEnd) {
    return 'No more cues';
  }
  return isTransportActive(transport) ? 'Next item, when this ends' : 'No cue';
}

/** Shows the cue that the next GO fires or, if there is none, the next automatic cue. */
export function StandbyCard({fontSizes}: {fontSizes: LiveFontSizes}) {
  const standbyCue = useTransportCue('standbyCueId');
  const nextFollower = useNextFollower();
  const isAtEnd = useTransport(transport => transport.isAtEnd);
  const emptyText = useTransport(describeEmptyStandby);
  const cue = standbyCue ?? nextFollower;
  const name = cue ? cue.name : emptyText;
  const nameWidth = (fontSizes.width - 2 * spacing.xl) * (cue?.notes ? 0.6 : 1);
  return (
    <View
      testID="standby"
      style={[layoutStyles.row, styles.card, standbyCue && styles.readyCard]}>
      <View style={layoutStyles.fill}>
        <AppText
          variant="section"
          tone={standbyCue ? 'standby' : 'muted'}
          style={styles.caption}>
          {cue && !standbyCue ? 'Next, without a GO' : 'Standby'}
          {cue && ` · Cue ${cue.number}`}
        </AppText>
        <AppText
          variant="display"
          tone={cue ? 'default' : 'muted'}
          numberOfLines={1}
          allowFontScaling={false}
          style={getNameStyle(name, fontSizes.standbyName, nameWidth)}>
          {name}
        </AppText>
      </View>
      {cue?.notes ? (
        <AppText tone="soft" numberOfLines={3} style={styles.notes}>
          {cue.notes}
        </AppText>
      ) : null}
      {isAtEnd && <BackToTopButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: 24,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  readyCard: {borderColor: colors.standby},
  caption: {fontSize: 14},
  notes: {maxWidth: '38%', fontSize: 22, textAlign: 'right'},
});
