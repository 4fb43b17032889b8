import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {InputField} from '@/components/Fields/InputField';
import {OptionRow} from '@/components/OptionRow';
import {
  useDialogs,
  type ConfirmRequest,
  type DialogChoice,
  type MenuRequest,
  type PromptRequest,
} from '@/hooks/useDialogs';
import {captureRefusal} from '@/hooks/useDraftText';
import {DialogBody} from './DialogBody';

function useSelectChoice() {
  const {closeDialog} = useDialogs();
  return (choice: DialogChoice) => {
    closeDialog();
    choice.onSelect();
  };
}

export function ConfirmDialog({title, message, choices}: ConfirmRequest) {
  const selectChoice = useSelectChoice();
  return (
    <DialogBody
      title={title}
      dismissLabel={choices.length > 0 ? 'Cancel' : 'OK'}
      actions={choices.map(choice => (
        <AppButton
          key={choice.label}
          label={choice.label}
          variant={choice.isDestructive ? 'destructive' : 'primary'}
          onPress={() => selectChoice(choice)}
        />
      ))}>
      <AppText tone="soft">{message}</AppText>
    </DialogBody>
  );
}

export function MenuDialog({title, isTwoColumn, choices}: MenuRequest) {
  const selectChoice = useSelectChoice();
  return (
    <DialogBody title={title}>
      <View style={isTwoColumn && styles.columns}>
        {choices.map((choice, choiceIndex) => (
          <View key={choiceIndex} style={isTwoColumn && styles.column}>
            <OptionRow {...choice} onSelect={() => selectChoice(choice)} />
          </View>
        ))}
      </View>
    </DialogBody>
  );
}

export function PromptDialog(request: PromptRequest) {
  const {closeDialog} = useDialogs();
  const [text, setText] = useState(request.initialText);
  const [errorMessage, setErrorMessage] = useState('');

  function submitText(): void {
    const refusal = captureRefusal(() => request.onSubmit(text));
    if (refusal === null) {
      closeDialog();
    } else {
      setErrorMessage(refusal);
    }
  }

  return (
    <DialogBody
      title={request.title}
      actions={
        <AppButton
          label={request.submitLabel}
          variant="primary"
          onPress={submitText}
        />
      }>
      <InputField
        autoFocus
        autoCapitalize="sentences"
        label={request.fieldLabel}
        hint={request.hint}
        errorMessage={errorMessage}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </DialogBody>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {width: '50%'},
});
