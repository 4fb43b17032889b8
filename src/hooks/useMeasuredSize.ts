import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** `size` is null until the view that receives `onLayout` has been laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A covered screen reports no size until it is unmounted.
    if (width === 0 || height === 0) {
      return;
    }
    setSize(current =>
      current?.width === width && current.height === height
        ? current
        : {width, height},
    );
  }, []);
  return {size, onLayout};
}
