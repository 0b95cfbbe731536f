import type { ReactElement } from 'react';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Chip } from './Chip';

interface Props<Value> {
  label: string;
  /** For choices that their card's title already names. */
  hideLabel?: boolean;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Pills of which one is chosen. */
export function Choices<Value extends string | null>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Column gap="snug" role="group" aria-label={label}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row wrap gap="snug">
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
