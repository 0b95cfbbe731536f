import { useState, type ReactElement } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

const BORDERS = 2;

/** A field that starts one line high, wraps as the text grows, and acts on Enter. */
export function GrowingField({
  onEnter,
  style,
  ...rest
}: TextFieldProps & { onEnter(): void }): ReactElement {
  const [height, setHeight] = useState<number>();
  const field = { ...rest, multiline: true, style: [{ minHeight: 48 }, style] };
  if (Platform.OS !== 'web')
    return <TextField {...field} submitBehavior="submit" onSubmitEditing={onEnter} />;

  // A browser's text area does neither by itself. Shift with Enter still makes a new line.
  function catchEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onEnter();
  }

  return (
    <TextField
      {...field}
      numberOfLines={1}
      style={[field.style, { height: rest.value ? height : undefined }]}
      onKeyPress={catchEnter}
      onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height + BORDERS)}
    />
  );
}
