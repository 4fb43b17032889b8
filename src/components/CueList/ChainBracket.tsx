import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {PressTarget} from '@/components/PressTarget';
import {colors, sizes} from '@/theme';
import {BRACKET_GUTTER_WIDTH} from './columns';

export type ChainRole = 'head' | 'folded' | 'member' | 'last';

interface ChainBracketProps {
  role: ChainRole;
  cueNumber: string;
  onToggleFold(): void;
}

const LINE_LEFT = BRACKET_GUTTER_WIDTH / 2 - 1;

export function ChainBracket({
  role,
  cueNumber,
  onToggleFold,
}: ChainBracketProps) {
  if (role === 'member' || role === 'last') {
    return <View style={[styles.line, role === 'last' && styles.lastLine]} />;
  }
  const isFolded = role === 'folded';
  return (
    <PressTarget
      aria-label={`${isFolded ? 'Unfold' : 'Fold'} chain ${cueNumber}`}
      style={styles.foldButton}
      onPress={onToggleFold}>
      <AppIcon
        name={isFolded ? 'chevron-right' : 'chevron-down'}
        size={16}
        tone="soft"
      />
      {!isFolded && <View style={[styles.line, styles.headLine]} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LINE_LEFT,
    width: 8,
    borderLeftWidth: 2,
    borderColor: colors.outline,
  },
  headLine: {top: sizes.row / 2 + 10},
  lastLine: {
    bottom: sizes.rowPitch / 2,
    borderBottomWidth: 2,
    borderBottomLeftRadius: 6,
  },
  foldButton: {
    position: 'absolute',
    left: 0,
    width: BRACKET_GUTTER_WIDTH,
    height: sizes.rowPitch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
