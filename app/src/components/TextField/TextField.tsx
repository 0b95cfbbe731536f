import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Column } from '../Layout/Layout';
import { ErrorMessage } from '../Message/Message';
import { Text } from '../Text/Text';
import { useStyles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that its card's title or its placeholder already names. */
  hideLabel?: boolean;
  /** A pill, for search and chat. */
  round?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  round,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Column gap="snug">
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...rest}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          round ? styles.round : rest.multiline && styles.tall,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <ErrorMessage text={error} />
      {hint !== undefined && !error && (
        <Text variant="meta" ink="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
