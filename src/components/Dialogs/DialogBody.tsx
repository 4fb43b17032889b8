import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {ErrorText} from '@/components/Fields/FieldFrame';
import {FormScrollView} from '@/components/FormScrollView';
import {useDialogs} from '@/hooks/useDialogs';
import {usePinnedSequence} from '@/hooks/usePinnedSequence';
import {layoutStyles, spacing} from '@/theme';
import type {Result} from '@/types';

interface DialogBodyProps {
  title: string;
  dismissLabel?: string;
  /** Buttons shown after the dismiss button. */
  actions?: ReactNode;
  children: ReactNode;
}

interface FormDialogProps extends Pick<DialogBodyProps, 'title' | 'children'> {
  submitLabel: string;
  /** Returns null when a field is invalid and already shows its own message. */
  onSubmit(): Result<unknown> | null;
}

export function DialogBody({
  title,
  dismissLabel = 'Cancel',
  actions,
  children,
}: DialogBodyProps) {
  const {closeDialog} = useDialogs();
  usePinnedSequence();
  return (
    <View role="dialog" aria-label={title} style={styles.body}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <FormScrollView style={styles.content}>{children}</FormScrollView>
      <View style={[layoutStyles.wrap, styles.actions]}>
        <AppButton label={dismissLabel} onPress={closeDialog} />
        {actions}
      </View>
    </View>
  );
}

/** Closes after a successful submit, and otherwise shows the refusal. */
export function FormDialog({
  title,
  submitLabel,
  onSubmit,
  children,
}: FormDialogProps) {
  const {closeDialog} = useDialogs();
  const [errorMessage, setErrorMessage] = useState('');

  function submitForm(): void {
    const result = onSubmit();
    if (result?.ok) {
      closeDialog();
    } else {
      setErrorMessage(result?.message ?? '');
    }
  }

  return (
    <DialogBody
      title={title}
      actions={
        <AppButton label={submitLabel} variant="primary" onPress={submitForm} />
      }>
      {children}
      <ErrorText message={errorMessage} />
    </DialogBody>
  );
}

const styles = StyleSheet.create({
  body: {flexShrink: 1, gap: spacing.md, padding: 20},
  content: {flexGrow: 0},
  actions: {justifyContent: 'flex-end'},
});
