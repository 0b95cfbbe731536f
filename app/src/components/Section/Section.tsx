import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function Eyebrow({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="eyebrow" ink="muted" heading={2}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="s">
      <Eyebrow>{title}</Eyebrow>
      {children}
    </Column>
  );
}
