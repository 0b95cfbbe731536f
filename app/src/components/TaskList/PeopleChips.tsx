import type { PersonGroup } from '@overto/domain/tasks/lists';
import { nameAmong } from '@overto/domain/text/names';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useWords } from '../../hooks/useWords';
import { Chip } from '../Chip/Chip';

const MOST_SHOWN = 12;

/** A list longer than this no longer shows everyone at a glance. */
export const LONG_LIST = 8;

interface Props {
  groups: PersonGroup[];
  selectedId?: string | null;
  onPress(personId: string): void;
}

/** A chip for each person, with how many tasks they have here and how many are late. */
export function PeopleChips({ groups, selectedId, onPress }: Props): ReactElement[] {
  const { t } = useTranslation();
  const words = useWords();
  const { account } = useSession();
  const shown = groups.slice(0, MOST_SHOWN);

  function nameOf({ id, name }: PersonGroup): string {
    if (id === account.id) return t('common.me');
    const names = shown.flatMap(other => other.name ?? []);
    return name === null ? words.name(null) : nameAmong(name, names);
  }
  return shown.map(group => (
    <Chip
      key={group.id}
      label={compact([
        `${nameOf(group)} ${group.tasks.length}`,
        group.late > 0 && t('lists.late', { count: group.late }),
      ]).join(' · ')}
      selected={selectedId === undefined ? undefined : group.id === selectedId}
      onPress={() => onPress(group.id)}
    />
  ));
}
