import { choresToGiveAgain, fieldsToGiveAgain } from '@overto/domain/kids/giveAgain';
import type { Kid } from '@overto/domain/kids/kid';
import type { Task } from '@overto/domain/tasks/task';
import { clip } from '@overto/domain/text/length';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { Row } from '../../../components/Layout/Layout';
import { Section } from '../../../components/Section/Section';
import { usePorts } from '../../../hooks/usePorts';
import { useSubmit } from '../../../hooks/useSession';
import { useWords } from '../../../hooks/useWords';
import { newId } from '../../../services/newId';
import { toast } from '../../../services/toast';

const LONGEST_LABEL = 32;

export function GiveAgain({ kid, chores }: { kid: Kid; chores: Task[] }): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const submit = useSubmit();
  const { now } = usePorts();
  const { id, name } = kid;
  const offered = choresToGiveAgain(chores);
  if (offered.length === 0) return null;

  function give(chore: Task): void {
    const taskId = newId();
    const fields = fieldsToGiveAgain(chore, now());
    submit({ type: 'create', taskId, fields, assignee: { kind: 'kid', id, name } });
    const when = fields.due && words.due(fields.due);
    toast(when ? t('kids.again.givenFor', { name, when }) : t('kids.again.given', { name }), {
      label: t('kids.again.undo'),
      onPress: () => submit({ type: 'delete', taskId }),
    });
  }

  return (
    <Section title={t('kids.again.title')}>
      <Row wrap gap="snug">
        {offered.map(chore => (
          <Chip
            key={chore.id}
            icon={Repeat}
            label={clip(chore.title, LONGEST_LABEL)}
            aria-label={t('kids.again.give', { title: chore.title })}
            onPress={() => give(chore)}
          />
        ))}
      </Row>
    </Section>
  );
}
