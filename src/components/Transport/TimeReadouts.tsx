import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {AnchoredTimeText} from '@/components/SharedTimeText';
import {useTransport} from '@/hooks/useApp';
import {textStyles, toneStyles} from '@/theme';
import {formatCountdown, formatElapsed} from '@/utils/timeText';

interface TimeReadoutsProps {
  fontSize: number;
  isStacked?: boolean;
}

/** Widths of "0:00:00" and "−0:00:00" in font sizes. */
const ELAPSED_WIDTH_EM = 4.1;
const COUNTDOWN_WIDTH_EM = 4.6;

export function TimeReadouts({fontSize, isStacked}: TimeReadoutsProps) {
  const elapsed = useTransport(transport => transport.elapsed);
  const musicRemaining = useTransport(transport => transport.musicRemaining);
  return (
    <View style={!isStacked && styles.readouts}>
      <View style={[styles.readout, {width: fontSize * ELAPSED_WIDTH_EM}]}>
        <AppText variant="section" tone="muted" numberOfLines={1}>
          Elapsed
        </AppText>
        <AnchoredTimeText
          label="Elapsed"
          anchor={elapsed}
          formatValue={formatElapsed}
          style={[textStyles.readout, toneStyles.default, {fontSize}]}
        />
      </View>
      <View style={[styles.readout, {width: fontSize * COUNTDOWN_WIDTH_EM}]}>
        <AppText variant="section" tone="muted" numberOfLines={1}>
          Music left
        </AppText>
        {musicRemaining === null || musicRemaining === 'loop' ? (
          <AppText
            variant="readout"
            tone={musicRemaining ? 'running' : 'muted'}
            style={{fontSize}}>
            {musicRemaining ? 'Loop' : '–'}
          </AppText>
        ) : (
          <AnchoredTimeText
            label="Music left"
            anchor={musicRemaining}
            formatValue={formatCountdown}
            style={[textStyles.readout, toneStyles.running, {fontSize}]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readouts: {flexDirection: 'row', maxWidth: '100%'},
  readout: {flexShrink: 1},
});
