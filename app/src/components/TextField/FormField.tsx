import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useWords } from '../../hooks/useWords';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The limit that a "too long" message names. */
  max?: number;
}

/** A text field in a form whose schema comes from the domain. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  max,
  error,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const words = useWords();
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={words.problem(fieldState.error?.message, max) ?? error}
    />
  );
}
