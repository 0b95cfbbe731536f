import { LIMITS } from '@overto/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Chip } from '../../../components/Chip/Chip';
import { RemovableChip } from '../../../components/Chip/RemovableChip';
import { Column, Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { GrowingField } from '../../../components/TextField/GrowingField';
import { useMe } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import type { TaskForm } from '../useTaskForm';
import { SendToOffer } from './SendToOffer';

interface Props {
  form: TaskForm;
  isNew?: boolean;
  wasTried: boolean;
  onEnter(): void;
}

/** The title field, with the person and the date that were read from it. */
export function LineCard({ form, isNew, wasTried, onEnter }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { values, candidates } = form;
  const { who, due } = form.reading;
  const isForMe = values.assignee.id === useMe().id;
  const [problem] = form.problems.title ?? [];
  const blankError = wasTried ? t('form.blank') : undefined;

  return (
    <Card title={t('form.what')} gap="s">
      <GrowingField
        hideLabel
        autoFocus={isNew}
        label={t('form.what')}
        placeholder={isNew ? t(isForMe ? 'form.example' : 'form.exampleWithoutName') : undefined}
        enterKeyHint="done"
        value={form.line}
        error={problem === 'required' ? blankError : words.problem(problem, LIMITS.title)}
        onChangeText={title => form.set({ title })}
        onEnter={onEnter}
      />
      {isNew && <SendToOffer form={form} />}
      {(who ?? due) && (
        <Column gap="none" aria-live="polite">
          <Row wrap gap="snug">
            {who && (
              <RemovableChip
                label={candidates.length > 0 ? who.words : words.firstName(values.assignee.name)}
                removeLabel={t('form.giveBack', { words: who.words })}
                onRemove={() => form.giveBack('who')}
              />
            )}
            {due && (
              <RemovableChip
                label={values.due ? words.dueLabel(values.due) : t('form.noDate')}
                removeLabel={t('form.giveBack', { words: due.words })}
                onRemove={() => form.giveBack('due')}
              />
            )}
          </Row>
          {values.title !== '' && (
            <Text variant="meta" ink="muted">
              {t('form.savedAs', { title: values.title })}
            </Text>
          )}
        </Column>
      )}
      {candidates.length > 0 && (
        <>
          <Text
            variant="label"
            role={wasTried ? 'alert' : undefined}
            ink={wasTried ? 'error' : 'text'}
          >
            {t('form.whichOne')}
          </Text>
          <Row wrap gap="snug">
            {candidates.map(({ id, name, assignee }) => (
              <Chip key={id} label={name} onPress={() => form.set({ assignee })} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
