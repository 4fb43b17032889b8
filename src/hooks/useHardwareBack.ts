import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useStableCallback} from './useStableCallback';

/** Handles Android's Back. The most recently mounted caller takes it. */
export function useHardwareBack(onBack: () => void): void {
  const handleBack = useStableCallback(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBack,
    );
    return () => subscription.remove();
  }, [handleBack]);
}
