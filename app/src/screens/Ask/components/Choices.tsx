import type { Reply } from '@overto/domain/ask/ask';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button/Button';
import { Row } from '../../../components/Layout/Layout';
import { useSuggestions } from '../../../hooks/useSuggestions';
import { useStyles } from '../Ask.styles';
import type { Asking } from '../useAsking';

const MOST_ALTERNATIVES = 3;

function Alternatives({ onAsk }: { onAsk(question: string): void }): ReactElement[] {
  return useSuggestions()
    .slice(0, MOST_ALTERNATIVES)
    .map(question => (
      <Button key={question} kind="secondary" label={question} onPress={() => onAsk(question)} />
    ));
}

/** The ways on from a reply that isn't an answer. */
export function Choices({ reply, asking }: { reply: Reply; asking: Asking }): ReactElement | null {
  const styles = useStyles();
  const { outcome, choices } = reply;
  if (outcome !== 'clarify' && outcome !== 'unsupported') return null;
  return (
    <Row wrap gap="snug" style={styles.actions}>
      {choices.map(({ label, turn }, index) => (
        <Button
          key={index}
          kind="secondary"
          label={label}
          onPress={() => asking.follow({ text: label, turn })}
        />
      ))}
      {outcome === 'unsupported' && <Alternatives onAsk={asking.ask} />}
    </Row>
  );
}
