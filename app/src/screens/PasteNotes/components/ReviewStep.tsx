import { LIMITS } from '@overto/domain/limits';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Column, Row } from '../../../components/Layout/Layout';
import { Message } from '../../../components/Message/Message';
import { Screen } from '../../../components/Screen/Screen';
import { CreateDrafts } from '../../../components/TaskDrafts/CreateDrafts';
import type { TaskDraft } from '../../../components/TaskDrafts/taskDraft';
import { TaskDrafts } from '../../../components/TaskDrafts/TaskDrafts';
import { Text } from '../../../components/Text/Text';
import { useRouteTo } from '../../../hooks/useRouteTo';
import { useView } from '../../../hooks/useView';

interface Props {
  drafts: TaskDraft[];
  leftOut: number;
  onChange(drafts: TaskDraft[]): void;
  onBack(): void;
  onCreate(): void;
}

export function ReviewStep({ drafts, leftOut, onChange, onBack, onCreate }: Props): ReactElement {
  const { t } = useTranslation();
  const persons = useView(view => view.persons);
  const chosen = drafts.filter(({ isChosen }) => isChosen);
  const areAllChosen = chosen.length === drafts.length;
  const byText = chosen.find(({ assignee }) => persons.get(assignee?.id ?? '')?.email === null);
  const needsOwnTexts = useRouteTo(byText?.assignee ?? null) === 'ownText';

  const header = (
    <Column gap="xs">
      <Row>
        <Column fill>
          <Text variant="row" heading={2}>
            {t('notes.found', { count: drafts.length })}
          </Text>
        </Column>
        <Button
          kind="quiet"
          label={t(areAllChosen ? 'notes.selectNone' : 'notes.selectAll')}
          onPress={() => onChange(drafts.map(draft => ({ ...draft, isChosen: !areAllChosen })))}
        />
      </Row>
      {leftOut > 0 && (
        <Message
          icon={Info}
          ink="text"
          text={t('notes.leftOut', { count: leftOut, max: LIMITS.tasksPerPaste })}
        />
      )}
    </Column>
  );

  const footer = (
    <>
      {needsOwnTexts && <Message icon={MessageSquare} text={t('notes.ownTexts')} />}
      <CreateDrafts
        drafts={drafts}
        label={t(areAllChosen ? 'notes.createAll' : 'notes.create', { count: chosen.length })}
        onCreate={onCreate}
      />
    </>
  );

  return (
    <Screen fixed title={t('notes.review')} footer={footer} onExit={onBack}>
      <TaskDrafts drafts={drafts} header={header} onChange={onChange} />
    </Screen>
  );
}
