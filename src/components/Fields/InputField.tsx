import {useContext, useRef, useState} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import {FocusedInputContext} from '@/components/FormScrollView';
import {colors, MAX_FONT_SCALE, layoutStyles, textStyles} from '@/theme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export type InputFieldProps = Omit<FieldFrameProps, 'children'> &
  Omit<TextInputProps, 'style'>;

export function AppTextInput({style, onBlur, ...inputProps}: TextInputProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const setFocusedInput = useContext(FocusedInputContext);
  return (
    <TextInput
      ref={inputRef}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      disableFullscreenUI
      keyboardAppearance="dark"
      returnKeyType="done"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      style={[
        textStyles.input,
        layoutStyles.fieldBox,
        styles.input,
        isFocused && styles.focused,
        style,
      ]}
      onFocus={() => {
        setFocused(true);
        setFocusedInput(inputRef.current);
        // iOS applies selectTextOnFocus only when focus() is called.
        if (Platform.OS === 'ios' && inputProps.selectTextOnFocus !== false) {
          inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
        }
      }}
      onBlur={event => {
        setFocused(false);
        setFocusedInput(null);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

/** A labelled, controlled text input. */
export function InputField({
  label,
  hint,
  errorMessage,
  style,
  ...inputProps
}: InputFieldProps) {
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      style={style}>
      <AppTextInput
        aria-label={label}
        style={errorMessage ? styles.invalid : null}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, paddingVertical: 0, color: colors.text},
  focused: {borderColor: colors.text},
  invalid: {borderColor: colors.failed},
});
