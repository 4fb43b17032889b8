import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {colors, layoutStyles, radii, sizes, spacing} from '@/theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

interface NoticeProps {
  message?: string;
  isError: boolean;
}

function Notice({message, isError}: NoticeProps) {
  return (
    <View role="alert" style={[layoutStyles.row, styles.notice]}>
      <AppIcon
        name={isError ? 'alert-triangle' : 'info'}
        tone={isError ? 'failed' : 'soft'}
      />
      <AppText style={layoutStyles.shrink}>{message}</AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library renders its default type off screen until the first notice.
  success: () => null,
  info: ({text1, isVisible}) =>
    isVisible && <Notice message={text1} isError={false} />,
  error: ({text1, isVisible}) =>
    isVisible && <Notice message={text1} isError />,
};

export function NoticeOutlet() {
  const {top} = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.md} />;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.control,
    maxWidth: 560,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
});
