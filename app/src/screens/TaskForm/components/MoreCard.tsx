import { LIMITS } from '@overto/domain/limits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Choices } from '../../../components/Chip/Choices';
import { LanguageChoices } from '../../../components/Chip/LanguageChoices';
import { Icon } from '../../../components/Icon/Icon';
import { ListCard } from '../../../components/ListRow/ListCard';
import { ListRow } from '../../../components/ListRow/ListRow';
import { TextField } from '../../../components/TextField/TextField';
import { useMyself } from '../../../hooks/useAcquaintances';
import { useRouteTo } from '../../../hooks/useRouteTo';
import { useView } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import type { TaskForm } from '../useTaskForm';

/** Details, group and language, folded away until one of them is wanted. */
export function MoreCard({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const myself = useMyself();
  const groups = useView(view => view.groups);
  const { details, groupId, sourceLang, assignee } = form.values;
  const isOnlyInGroup = useRouteTo(assignee) === 'throughGroup';
  const offersGroups = groups.length > 0 && assignee.kind !== 'kid';
  const [isOpen, setOpen] = useState(details !== '' || groupId !== null);

  if (!isOpen) {
    return (
      <ListCard>
        <ListRow
          leading={<Icon of={TextAlignStart} />}
          label={t(offersGroups ? 'form.moreWithGroup' : 'form.more')}
          trailing={<Icon of={ChevronDown} />}
          onPress={() => setOpen(true)}
        />
      </ListCard>
    );
  }
  return (
    <Card gap="card">
      <TextField
        multiline
        label={t('form.details')}
        value={details}
        error={words.problem(form.problems.details?.[0], LIMITS.details)}
        onChangeText={text => form.set({ details: text })}
      />
      {offersGroups && (
        <Choices
          label={t('form.group')}
          value={groupId}
          options={[
            { value: null, label: t('form.noGroup') },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={next =>
            form.set({
              groupId: next,
              ...(isOnlyInGroup && next !== groupId && { assignee: myself }),
            })
          }
        />
      )}
      <LanguageChoices
        label={t('form.language')}
        value={sourceLang}
        onChange={language => form.set({ sourceLang: language })}
      />
    </Card>
  );
}
