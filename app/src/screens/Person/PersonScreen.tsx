import { isBetween } from '@overto/domain/people/acquaintances';
import { inListOrder } from '@overto/domain/tasks/lists';
import { isOverdue } from '@overto/domain/tasks/quiet';
import { counterpartOf, isActive, isMine, type Task } from '@overto/domain/tasks/task';
import { DAY } from '@overto/domain/time/durations';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { Eyebrow } from '../../components/Section/Section';
import { TaskList } from '../../components/TaskList/TaskList';
import { TwoPanes } from '../../components/TwoPanes/TwoPanes';
import { useAcquaintances } from '../../hooks/useAcquaintances';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../routes';
import { EditContact } from './components/EditContact';
import { PersonCard } from './components/PersonCard';

const LATELY = 30 * DAY;

const SECTIONS = ['late', 'theirs', 'yours', 'finished'] as const;

function sectionOf(task: Task, userId: string, now: number): (typeof SECTIONS)[number] | null {
  if (!isActive(task))
    return task.status === 'Done' && now - (task.closedAt ?? 0) < LATELY ? 'finished' : null;
  if (isMine(task, userId)) return 'yours';
  return isOverdue(task, now) ? 'late' : 'theirs';
}

/** What is open between the user and one person, each way. */
export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const now = useNow();
  const { id: userId } = useSession().account;
  const { personId } = route.params;
  const person = useAcquaintances().find(({ ids }) => ids.includes(personId));
  const all = [...useView(view => view.tasks).values()];
  const between = all
    .filter(task => isBetween(task, userId, person?.ids ?? [personId]))
    .sort(inListOrder);
  const name =
    person?.name ??
    all.map(task => counterpartOf(task, userId)).find(({ id }) => id === personId)?.name ??
    null;

  const sections = SECTIONS.map(id => {
    const tasks = between.filter(task => sectionOf(task, userId, now) === id);
    return {
      id,
      tasks,
      heading: (
        <Eyebrow>
          {t(`people.sections.${id}`, { name: words.firstName(name) })} · {tasks.length}
        </Eyebrow>
      ),
    };
  });

  const contact = person?.contact;
  // A corrected address may belong to another account, so the page follows the contact.
  const edit = contact && (
    <EditContact contact={contact} onSaved={() => navigation.setParams({ personId: contact.id })} />
  );

  return (
    <TwoPanes>
      <Screen fixed title={words.name(name)} action={edit}>
        <TaskList
          sections={sections}
          header={
            <PersonCard
              name={name}
              person={person}
              handedOff={between.filter(task => isActive(task) && !isMine(task, userId))}
            />
          }
          empty={
            <EmptyState
              icon={Handshake}
              title={t('people.empty.title')}
              body={t('people.empty.body')}
            />
          }
        />
      </Screen>
    </TwoPanes>
  );
}
