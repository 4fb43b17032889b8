import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {PressTarget} from '@/components/PressTarget';
import {LIGHT_COLORS} from '@/config/lightColors';
import {reportFailure} from '@/hooks/notices';
import {colors, layoutStyles, radii, sizes} from '@/theme';
import type {Result} from '@/types';
import {convertToRgb, formatRgb, type HueSaturation} from '@/utils/color';

interface ColorPaletteProps {
  isSelected(color: HueSaturation): boolean;
  onSelect(color: HueSaturation): Result<unknown>;
}

export function ColorPalette({isSelected, onSelect}: ColorPaletteProps) {
  return (
    <View role="radiogroup" aria-label="Palette" style={layoutStyles.wrap}>
      {LIGHT_COLORS.map(color => (
        <PressTarget
          key={color.name}
          role="radio"
          aria-label={color.name}
          aria-checked={isSelected(color)}
          style={[
            styles.swatch,
            {backgroundColor: formatRgb(convertToRgb(color))},
          ]}
          onPress={() => reportFailure(onSelect(color))}>
          {isSelected(color) && (
            <View style={styles.check}>
              <AppIcon name="check" size={16} />
            </View>
          )}
        </PressTarget>
      ))}
    </View>
  );
}

export function ColorPreview({color}: {color: string}) {
  return (
    <View
      style={[
        styles.swatch,
        layoutStyles.besideField,
        {backgroundColor: color},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  check: {padding: 4, borderRadius: radii.round, backgroundColor: colors.page},
});
