import { passes, STATUS_FILTERS, type StatusFilter } from '@overto/domain/tasks/lists';
import type { Task } from '@overto/domain/tasks/task';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip/Chip';
import { ChipStrip } from '../../../components/Chip/ChipStrip';

interface Props {
  tasks: Task[];
  value: StatusFilter;
  onChange(filter: StatusFilter): void;
}

export function StatusFilters({ tasks, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipStrip label={t('lists.filter')}>
      {STATUS_FILTERS.map(filter => {
        const count = sumBy(tasks, task => Number(passes(task, filter)));
        const name = t(`lists.filters.${filter}`);
        return (
          <Chip
            key={filter}
            label={count > 0 ? `${name} ${count}` : name}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipStrip>
  );
}
