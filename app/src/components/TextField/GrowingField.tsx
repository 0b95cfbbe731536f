import type { ReactElement } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

/** A field that starts one line high, wraps as the text grows, and acts on Enter. */
export function GrowingField({
  onEnter,
  ...rest
}: TextFieldProps & { onEnter(): void }): ReactElement {
  // A browser's text area doesn't submit by itself. Shift with Enter still makes a new line.
  function catchEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  }

  const enter: Partial<TextFieldProps> =
    Platform.OS === 'web'
      ? { numberOfLines: 1, onKeyPress: catchEnter }
      : { submitBehavior: 'submit', onSubmitEditing: onEnter };
  return <TextField {...rest} {...enter} multiline style={{ minHeight: 48 }} />;
}
