import {useEffect, useState} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '@/components/AppText';
import {useDispatch, useTransport} from '@/hooks/useApp';
import {colors, type TransportSize} from '@/theme';
import type {TransportSnapshot} from '@/types';
import {TouchDownTarget} from './TouchDownTarget';

interface GoButtonProps {
  size: TransportSize;
  style: StyleProp<ViewStyle>;
}

const IGNORED_CAPTION_MS = 900;
const FONT_SIZES = {compact: 22, regular: 38, large: 72};

function getGoLabel({state, isAtEnd}: TransportSnapshot): string {
  if (state === 'paused') {
    return 'RESUME';
  }
  return isAtEnd ? 'END' : 'GO';
}

function useWasGoIgnored(): boolean {
  const ignoredCount = useTransport(transport => transport.ignoredGoCount);
  const [dismissedCount, setDismissedCount] = useState(ignoredCount);
  useEffect(() => {
    const timer = setTimeout(
      () => setDismissedCount(ignoredCount),
      IGNORED_CAPTION_MS,
    );
    return () => clearTimeout(timer);
  }, [ignoredCount]);
  return ignoredCount > dismissedCount;
}

export function GoButton({size, style}: GoButtonProps) {
  const dispatch = useDispatch();
  const label = useTransport(getGoLabel);
  const isReady = useTransport(
    ({state, standbyCueId}) => state === 'paused' || standbyCueId !== null,
  );
  const wasIgnored = useWasGoIgnored();
  const tone = isReady || wasIgnored ? 'inverse' : 'muted';

  return (
    <TouchDownTarget
      label={label}
      style={[
        style,
        isReady ? styles.ready : styles.notReady,
        wasIgnored && styles.ignored,
      ]}
      onTouchDown={() => dispatch({type: 'go'})}>
      <AppText
        variant="display"
        tone={tone}
        maxFontSizeMultiplier={1}
        style={{fontSize: FONT_SIZES[size]}}>
        {label}
      </AppText>
      {wasIgnored && (
        <AppText variant="detailStrong" tone={tone} style={styles.caption}>
          Double press ignored
        </AppText>
      )}
    </TouchDownTarget>
  );
}

const styles = StyleSheet.create({
  ready: {backgroundColor: colors.text},
  notReady: {backgroundColor: colors.badge},
  ignored: {backgroundColor: colors.standby},
  caption: {position: 'absolute', bottom: 4},
});
