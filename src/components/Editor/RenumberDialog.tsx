import {View} from 'react-native';
import {FormDialog} from '@/components/Dialogs/DialogBody';
import {InputField} from '@/components/Fields/InputField';
import {renumberCues} from '@/document/edits';
import {useEdits} from '@/hooks/useEdits';
import {useFormField} from '@/hooks/useFormField';
import {layoutStyles} from '@/theme';
import type {Id} from '@/types';
import {parseDecimal} from '@/utils/parseText';
import {formatQuantity} from '@/utils/quantityText';

interface RenumberDialogProps {
  sequenceId: Id;
  cueIds: readonly Id[];
}

export function RenumberDialog(target: RenumberDialogProps) {
  const {tryEdit} = useEdits();
  const firstField = useFormField('1', parseDecimal);
  const stepField = useFormField('1', parseDecimal);

  function submitNumbers() {
    const [first, step] = [firstField.readValue(), stepField.readValue()];
    return first.ok && step.ok
      ? tryEdit(
          renumberCues({...target, firstNumber: first.value, step: step.value}),
        )
      : null;
  }

  return (
    <FormDialog
      title={`Renumber ${formatQuantity(target.cueIds.length, 'cue')}`}
      submitLabel="Renumber"
      onSubmit={submitNumbers}>
      <View style={layoutStyles.fieldRow}>
        <InputField
          label="First number"
          keyboardType="numeric"
          style={layoutStyles.fill}
          {...firstField.inputProps}
        />
        <InputField
          label="Step"
          keyboardType="numeric"
          style={layoutStyles.fill}
          {...stepField.inputProps}
        />
      </View>
    </FormDialog>
  );
}
