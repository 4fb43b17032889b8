import {Feather} from '@react-native-vector-icons/feather/static';
import {memo} from 'react';
import {toneColors, type GlyphName, type Tone} from '@/theme';

interface AppIconProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

export const AppIcon = memo(function AppIconView({
  name,
  size = 20,
  tone = 'default',
}: AppIconProps) {
  return (
    <Feather aria-hidden name={name} size={size} color={toneColors[tone]} />
  );
});
