import BottomSheet from '@gorhom/bottom-sheet';
import {useMemo, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {animation, colors, layoutStyles, radii, spacing} from '@/theme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';

interface AppSheetProps {
  label: string;
  height: number | `${number}%`;
  onClose(): void;
  children: ReactNode;
}

const ANIMATION_CONFIG = {duration: animation.panelMs};

/** Open while mounted. */
export function AppSheet({label, height, onClose, children}: AppSheetProps) {
  const {size, onLayout} = useMeasuredSize();
  // The library does not move a sheet whose top would be at exactly 0.
  const maxHeight = Math.max(1, (size?.height ?? 0) - spacing.sm);
  const snapPoint =
    typeof height === 'number' ? Math.min(height, maxHeight) : height;
  const snapPoints = useMemo(() => [snapPoint], [snapPoint]);
  useHardwareBack(onClose);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={onLayout}>
      {size && (
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}>
          <View role="region" aria-label={label} style={styles.content}>
            {children}
          </View>
        </BottomSheet>
      )}
    </View>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

/** A titled sheet over a backdrop. */
export function TitledSheet({children, ...sheetProps}: AppSheetProps) {
  const {label, onClose} = sheetProps;
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
        onPress={onClose}
      />
      <AppSheet {...sheetProps}>
        <View style={layoutStyles.row}>
          <AppText
            variant="heading"
            numberOfLines={1}
            style={layoutStyles.fill}>
            {label}
          </AppText>
          <AppButton label="Close" icon="x" isIconOnly onPress={onClose} />
        </View>
        {children}
      </AppSheet>
    </>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'box-none'},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.badge,
    backgroundColor: colors.row,
  },
  handle: {
    width: 48,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: {flex: 1, gap: spacing.sm, paddingHorizontal: 20},
  backdrop: {backgroundColor: colors.backdrop},
});
