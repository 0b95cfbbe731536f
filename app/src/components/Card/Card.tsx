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
  const { tones, scheme } = useTheme();
  // In the dark, a fill that suits a small tag would glare from a whole card.
  const fill = tone && { backgroundColor: tones[tone].fill + (scheme === 'dark' ? '80' : '') };
  return (
    <Column {...rest} style={[styles.card, fill, style]}>
      {title !== undefined && <Eyebrow>{title}</Eyebrow>}
      {children}
    </Column>
  );
}
