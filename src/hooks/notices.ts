import Toast from 'react-native-toast-message';
import type {Result} from '@/types';

const ERROR_VISIBILITY_MS = 6000;

export function showNotice(message: string): void {
  Toast.show({type: 'info', text1: message});
}

export function showErrorNotice(message: string): void {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}

export function reportFailure(result: Result<unknown> | void): void {
  if (result && !result.ok) {
    showErrorNotice(result.message);
  }
}
