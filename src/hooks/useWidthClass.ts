import {useSafeAreaFrame} from 'react-native-safe-area-context';

/** `narrow` is a tablet in portrait, and `wide` a large one in landscape. */
type WidthClass = 'narrow' | 'medium' | 'wide';

const MIN_MEDIUM_WIDTH = 1000;
const MIN_WIDE_WIDTH = 1280;

export function useWidthClass(): WidthClass {
  const {width} = useSafeAreaFrame();
  if (width < MIN_MEDIUM_WIDTH) {
    return 'narrow';
  }
  return width < MIN_WIDE_WIDTH ? 'medium' : 'wide';
}
