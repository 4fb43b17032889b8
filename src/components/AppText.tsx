import {Text, type TextProps} from 'react-native';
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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], toneStyles[tone], style]}
      {...textProps}
    />
  );
}
