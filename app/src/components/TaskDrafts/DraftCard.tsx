import { LIMITS } from '@overto/domain/limits';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { SIZE } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { Chip } from '../Chip/Chip';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { ErrorMessage } from '../Message/Message';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { titleProblemOf, type TaskDraft } from './taskDraft';
import { useStyles } from './TaskDrafts.styles';

interface Props {
  draft: TaskDraft;
  onToggle(): void;
  onEdit(): void;
  onPickPerson(): void;
  onAssign(assignee: AssigneeRef): void;
}

export function DraftCard({
  draft,
  onToggle,
  onEdit,
  onPickPerson,
  onAssign,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const styles = useStyles();
  const { title, assignee, due, isChosen, source } = draft;
  const name = assignee?.id === useMe().id ? t('common.me') : assignee?.name;
  const question = isChosen && !assignee ? draft.unsure : undefined;
  const candidates = question?.candidates ?? [];

  return (
    <Card testID="task-draft" style={styles.card}>
      <Row top gap="hair">
        <Touchable
          role="checkbox"
          aria-checked={isChosen}
          aria-label={t('notes.drafts.include', { title })}
          style={styles.tick}
          onPress={onToggle}
        >
          <View style={[styles.box, isChosen && styles.ticked]}>
            {isChosen && <Icon of={Check} ink="onAccent" size={SIZE.smallIcon} />}
          </View>
        </Touchable>
        <Column fill gap="none">
          <Touchable
            aria-label={t('notes.drafts.editNamed', { title })}
            style={styles.title}
            onPress={onEdit}
          >
            <Text variant="row" ink={isChosen ? 'text' : 'muted'}>
              {title}
            </Text>
            <View style={styles.pencil}>
              <Icon of={Pencil} ink="muted" size={SIZE.smallIcon} />
            </View>
          </Touchable>
          <Column>
            <ErrorMessage text={words.problem(titleProblemOf(draft), LIMITS.title)} />
            {source !== undefined && source !== title && (
              <Text variant="meta" ink="muted" numberOfLines={3} style={styles.source}>
                {source}
              </Text>
            )}
            {question && (
              <Row>
                <Tag
                  tone="quiet"
                  label={t(candidates.length > 0 ? 'notes.drafts.which' : 'notes.drafts.whoIs', {
                    name: question.name,
                  })}
                />
              </Row>
            )}
            <Row wrap gap="snug">
              {candidates.map(candidate => (
                <Chip
                  key={candidate.id}
                  label={candidate.name}
                  onPress={() => onAssign(candidate)}
                />
              ))}
              <Chip
                icon={User}
                label={
                  name ??
                  t(candidates.length > 0 ? 'notes.drafts.someoneElse' : 'notes.drafts.choose')
                }
                onPress={onPickPerson}
              />
              <Chip
                icon={Calendar}
                label={due ? words.dueLabel(due) : t('form.noDate')}
                onPress={onEdit}
              />
            </Row>
          </Column>
        </Column>
      </Row>
    </Card>
  );
}
