import {TurboModuleRegistry} from 'react-native';
import type {CodegenTypes, TurboModule} from 'react-native';

type NativeKeyEvent = {
  /** An Android key code, or a HID usage on iOS. */
  keyCode: number;
  isDown: boolean;
  isRepeat: boolean;
  isTextInputFocused: boolean;
};

export interface Spec extends TurboModule {
  /** Only these keys are reported. They reach views only while a text input has focus. */
  captureKeys(keyCodes: number[]): void;
  readonly onKey: CodegenTypes.EventEmitter<NativeKeyEvent>;
  /** Emitted only after `captureKeys`. */
  readonly onKeyboardConnected: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LimecueKeys');
