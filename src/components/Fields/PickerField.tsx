import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {PressTarget} from '@/components/PressTarget';
import {layoutStyles} from '@/theme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

interface PickerFieldProps extends Omit<FieldFrameProps, 'children'> {
  /** Empty when nothing is chosen. */
  valueText: string;
  isLoading?: boolean;
  onPress(): void;
}

export function PickerField({
  valueText,
  isLoading,
  onPress,
  ...frameProps
}: PickerFieldProps) {
  const text = isLoading ? 'Loading…' : valueText || 'Choose…';
  return (
    <FieldFrame {...frameProps}>
      <PressTarget
        aria-label={`${frameProps.label}: ${text}`}
        disabled={isLoading}
        style={[layoutStyles.row, layoutStyles.fieldBox]}
        onPress={onPress}>
        <AppText
          variant="input"
          tone={valueText ? 'default' : 'muted'}
          numberOfLines={1}
          style={layoutStyles.fill}>
          {text}
        </AppText>
        <AppIcon name="chevron-down" size={16} tone="muted" />
      </PressTarget>
    </FieldFrame>
  );
}
