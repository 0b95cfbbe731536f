import { fold } from '@overto/domain/text/fold';
import BookUser from 'lucide-react-native/icons/book-user';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressBook } from '../../hooks/useAddressBook';
import { usePorts } from '../../hooks/usePorts';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { Text } from '../Text/Text';
import { PeopleSection } from './PeopleSection';

interface Props {
  isWanted(foldedWords: string): boolean;
  onPick(contact: { name: string; address: string }): void;
}

/** One row for each number or address. Only the one that is picked ever leaves the device. */
export function DeviceContacts({ isWanted, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = usePorts();
  const { state, contacts, ask } = useAddressBook();
  const entries = useMemo(
    () =>
      contacts.flatMap(({ id, name, addresses }) =>
        addresses.map(({ label, value }, index) => ({
          id: `${id}/${index}`,
          name: name || value,
          label: name || value,
          detail: label ? `${label} · ${value}` : value,
          words: fold(`${name} ${value}`),
          onPress: () => onPick({ name, address: value }),
        })),
      ),
    [contacts, onPick],
  );

  return (
    <>
      {state === 'askable' && (
        <ListRow
          icon={BookUser}
          label={t('people.contacts.ask')}
          detail={t('people.contacts.reason')}
          onPress={ask}
        />
      )}
      <PeopleSection
        title={t('people.contacts.title')}
        people={entries.filter(({ words }) => isWanted(words))}
      />
      {state !== 'askable' && state !== 'settled' && (
        <Text variant="meta" ink="muted">
          {t(`people.contacts.${state}`)}
        </Text>
      )}
      {(state === 'denied' || state === 'limited') && openSettings && (
        <Button kind="quiet" label={t('common.openSettings')} onPress={openSettings} />
      )}
    </>
  );
}
