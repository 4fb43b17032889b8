import {useMemo, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {finishTyping} from '@/hooks/useDraftText';
import {useStableCallback} from '@/hooks/useStableCallback';
import {animation} from '@/theme';

interface TouchDownTargetProps {
  label: string;
  style: StyleProp<ViewStyle>;
  onTouchDown(): void;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/**
 * A button that acts on touch-down. Unlike Pressable, it also responds while
 * another finger holds the responder, e.g. by scrolling the cue list.
 */
export function TouchDownTarget({
  label,
  style,
  onTouchDown,
  children,
}: TouchDownTargetProps) {
  const opacity = useSharedValue(1);
  const handleTouchDown = useStableCallback(onTouchDown);
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onBegin(() => {
          handleTouchDown();
          opacity.set(animation.pressedOpacity);
          finishTyping();
        })
        .onFinalize(() => opacity.set(1)),
    [handleTouchDown, opacity],
  );
  const pressedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => handleTouchDown()}
        style={[style, pressedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
