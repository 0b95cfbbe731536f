import type { ReactElement } from 'react';
import { useTheme, type Tone } from '../../theme/theme';
import { Column, type ColumnProps } from '../Layout/Layout';
import { Eyebrow } from '../Section/Section';
import { useStyles } from './Card.styles';

interface Props extends ColumnProps {
  /** The question that the card asks, in a form. */
  title?: string;
  tone?: Tone;
}

export function Card({ title, tone, style, children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Column {...rest} style={[styles.card, tone && { backgroundColor: tones[tone].fill }, style]}>
      {title !== undefined && <Eyebrow>{title}</Eyebrow>}
      {children}
    </Column>
  );
}
