import {useEffect, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useFrameLayout} from '@/hooks/useFrameLayout';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {animation, colors, radii, spacing} from '@/theme';

interface SlideOutPanelProps {
  onClose(): void;
  children: ReactNode;
}

const PANEL_WIDTH = 400;

export function SlideOutPanel({onClose, children}: SlideOutPanelProps) {
  const {contentBounds} = useFrameLayout('editor');
  const translateX = useSharedValue(-PANEL_WIDTH);
  useEffect(() => {
    translateX.set(withTiming(0, {duration: animation.panelMs}));
  }, [translateX]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));
  useHardwareBack(onClose);

  return (
    <View style={[contentBounds, styles.container]}>
      <Pressable
        role="button"
        aria-label="Close panel"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Animated.View style={[styles.panel, slideStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden', backgroundColor: colors.backdrop},
  panel: {
    flex: 1,
    width: PANEL_WIDTH,
    padding: spacing.md,
    borderBottomRightRadius: radii.panel,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.badge,
    backgroundColor: colors.panel,
  },
});
