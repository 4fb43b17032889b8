import {Text, type TextProps} from 'react-native';
import {useCueCheckpoint} from '@/hooks/useCueCheckpoint';
import {
  MAX_FONT_SCALE,
  textStyles,
  toneStyles,
  type TextVariant,
  type Tone,
} from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  style,
  ...textProps
}: AppTextProps) {
  // Every screen is mostly text, so no render runs for long without passing here.
  useCueCheckpoint();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], toneStyles[tone], style]}
      {...textProps}
    />
  );
}
