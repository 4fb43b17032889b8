import {useState} from 'react';
import type {Result} from '@/types';
import {catchUserError} from '@/utils/errors';

/** A dialog field that is parsed on submit. `parseText` throws `UserError` to refuse. */
export function useFormField<Value>(
  initialText: string,
  parseText: (text: string) => Value,
) {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState('');

  function readValue(): Result<Value> {
    const result = catchUserError(() => parseText(text));
    setErrorMessage(result.ok ? '' : result.message);
    return result;
  }

  return {
    inputProps: {value: text, errorMessage, onChangeText: setText},
    readValue,
  };
}
