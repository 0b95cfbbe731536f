import { LIMITS } from '@overto/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAct } from '../../hooks/useAct';
import { useDraft } from '../../hooks/useDraft';
import { Composer } from './Composer';

interface Props {
  taskId: string;
  type: 'note' | 'chat';
  autoFocus?: boolean;
  onSent(): void;
}

export function TaskComposer({ taskId, type, autoFocus, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const act = useAct();
  const [typed, setTyped] = useDraft(`${type}/${taskId}`, '');

  function send(text: string): void {
    setTyped(null);
    onSent();
    act([taskId], { type, text });
  }
  return (
    <Composer
      label={t(`task.compose.${type}`)}
      max={LIMITS.note}
      autoFocus={autoFocus}
      value={typed}
      onChange={setTyped}
      onSend={send}
    />
  );
}
