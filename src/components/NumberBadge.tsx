import {StyleSheet, View} from 'react-native';
import type {CueStatus} from '@/store/playbackStore';
import {colors, radii, toneColors} from '@/theme';
import {AppText} from './AppText';

interface NumberBadgeProps {
  number: string;
  status: CueStatus | null;
}

const MAX_LARGE_CHARACTER_COUNT = 3;

export function NumberBadge({number, status}: NumberBadgeProps) {
  return (
    <View
      style={[styles.badge, status && {backgroundColor: toneColors[status]}]}>
      <AppText
        variant={number.length > MAX_LARGE_CHARACTER_COUNT ? 'small' : 'badge'}
        tone={status ? 'inverse' : 'soft'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 34,
    maxWidth: 44,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.badge,
  },
});
