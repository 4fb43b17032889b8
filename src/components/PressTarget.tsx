import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {finishTyping} from '@/hooks/useDraftText';
import {animation} from '@/theme';

export interface PressTargetProps
  extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function PressTarget({
  style,
  onPress,
  role = 'button',
  ...pressableProps
}: PressTargetProps) {
  return (
    <Pressable
      role={role}
      onPress={() => {
        finishTyping();
        onPress();
      }}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: animation.pressedOpacity},
  disabled: {opacity: animation.disabledOpacity},
});
