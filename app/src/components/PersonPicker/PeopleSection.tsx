import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar/Avatar';
import { Column } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Eyebrow } from '../Section/Section';
import { Text } from '../Text/Text';

const MOST_SHOWN = 20;

export interface Candidate {
  id: string;
  name: string;
  label: string;
  detail?: string;
  onPress(): void;
}

/** Shows the first few of any number of people. Typing finds the rest. */
export function PeopleSection({
  title,
  people,
}: {
  title: string;
  people: Candidate[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <Column gap="none">
      <Eyebrow>{title}</Eyebrow>
      {people.slice(0, MOST_SHOWN).map(({ id, name, ...row }) => (
        <ListRow key={id} {...row} leading={<Avatar name={name} size={36} />} trailing={null} />
      ))}
      {people.length > MOST_SHOWN && (
        <Text variant="meta" ink="muted">
          {t('people.more', { count: people.length - MOST_SHOWN })}
        </Text>
      )}
    </Column>
  );
}
