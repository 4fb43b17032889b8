import type {NumberRange} from '@/config/limits';
import {useDraftText, type CommitText} from '@/hooks/useDraftText';
import {parseNumberInRange, parseTimeText} from '@/utils/parseText';
import {formatExactSeconds} from '@/utils/timeText';
import {InputField, type InputFieldProps} from './InputField';

type CommonProps = Omit<InputFieldProps, 'value' | 'errorMessage'>;
type CommitNumber = (value: number) => ReturnType<CommitText>;

interface TextFieldProps extends CommonProps {
  value: string;
  onCommit: CommitText;
}

interface NumberFieldProps extends CommonProps {
  value: number;
  range: NumberRange;
  unit?: string;
  onCommit: CommitNumber;
}

interface TimeFieldProps extends CommonProps {
  valueMs: number;
  formatValue?(timeMs: number): string;
  onCommit: CommitNumber;
}

/** Commits on blur or submit. A refused value is replaced by the old one. */
export function TextField({value, onCommit, ...fieldProps}: TextFieldProps) {
  const draft = useDraftText(value, onCommit);
  return (
    <InputField
      value={draft.text}
      errorMessage={draft.errorMessage}
      onChangeText={draft.changeDraft}
      onBlur={draft.leaveField}
      onSubmitEditing={draft.commitDraft}
      {...fieldProps}
    />
  );
}

export function describeRange({min, max}: NumberRange, unit = ''): string {
  const separator = min < 0 ? ' to ' : '–';
  return `${min}${separator}${max} ${unit}`.trim();
}

export function NumberField({
  value,
  range,
  unit,
  onCommit,
  ...fieldProps
}: NumberFieldProps) {
  return (
    <TextField
      hint={describeRange(range, unit)}
      keyboardType={range.min < 0 ? 'numbers-and-punctuation' : 'numeric'}
      value={String(value)}
      onCommit={text => onCommit(parseNumberInRange(text, range, unit))}
      {...fieldProps}
    />
  );
}

export function TimeField({
  valueMs,
  formatValue = formatExactSeconds,
  onCommit,
  ...fieldProps
}: TimeFieldProps) {
  return (
    <TextField
      hint="s"
      keyboardType="numbers-and-punctuation"
      value={formatValue(valueMs)}
      onCommit={text => onCommit(parseTimeText(text))}
      {...fieldProps}
    />
  );
}
