import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isTransportActive} from '@/store/playbackStore';
import {sizes, spacing, transportHeights, type TransportSize} from '@/theme';
import {useTransport} from './useApp';
import {useWidthClass} from './useWidthClass';

/** Which bars surround a screen: none, sidebar and transport, or a large transport. */
export type FrameKind = 'library' | 'editor' | 'live';

/** Height of the on-screen keyboard above the bottom safe area inset. */
function useKeyboardOverlap(bottomInset: number): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  // iOS includes the bottom inset in the keyboard's height; Android does not.
  return Platform.OS === 'ios' ? Math.max(0, height - bottomInset) : height;
}

/**
 * The sidebar and the transport bar are drawn over the navigator, so that they
 * outlive any screen. This returns their geometry and the area left for content.
 */
export function useFrameLayout(kind: FrameKind) {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap(insets.bottom);
  const isAboveKeyboard = useTransport(
    transport => keyboardOverlap > 0 && isTransportActive(transport),
  );

  const isRail = useWidthClass() !== 'wide';
  const sidebarWidth = isRail ? sizes.rail : sizes.sidebar;
  const gutter = kind === 'editor' ? spacing.md : spacing.xl;
  const restingSize = kind === 'live' ? 'large' : 'regular';
  const transportSize: TransportSize = isAboveKeyboard
    ? 'compact'
    : restingSize;
  const transportHeight =
    kind === 'library'
      ? 0
      : spacing.md + transportHeights[transportSize] + gutter;
  const transportOffset = isAboveKeyboard ? keyboardOverlap : 0;

  return {
    isRail,
    sidebarWidth,
    gutter,
    transportSize,
    transportBottom: insets.bottom + transportOffset,
    contentBounds: {
      position: 'absolute',
      top: insets.top,
      right: insets.right,
      left: insets.left + (kind === 'editor' ? sidebarWidth : 0),
      bottom:
        insets.bottom +
        Math.max(transportOffset + transportHeight, keyboardOverlap),
    } as const,
  };
}
