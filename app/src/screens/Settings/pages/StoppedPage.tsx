import { manageStops, type StoppedSender } from '@overto/domain/delivery/manageStops';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Fetched } from '../../../components/Fetched/Fetched';
import { ListCard } from '../../../components/ListRow/ListCard';
import { ListRow } from '../../../components/ListRow/ListRow';
import { ErrorMessage } from '../../../components/Message/Message';
import { Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';
import { useAnswer, useCall } from '../../../hooks/useCall';
import { useWords } from '../../../hooks/useWords';
import { toast } from '../../../services/toast';

function Senders({ listed }: { listed: StoppedSender[] }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const allow = useCall(manageStops);
  const [senders, setSenders] = useState(listed);

  function allowAgain({ id, name }: StoppedSender): void {
    allow.mutate(
      { action: 'allow', senderId: id },
      {
        onSuccess(left) {
          setSenders(left.senders);
          toast(t('settings.stopped.allowed', { name: words.firstName(name) }));
        },
      },
    );
  }

  if (senders.length === 0) {
    return (
      <EmptyState
        icon={Ban}
        title={t('settings.stopped.emptyTitle')}
        body={t('settings.stopped.emptyBody')}
      />
    );
  }
  return (
    <>
      <Text ink="muted">{t('settings.stopped.body')}</Text>
      <ErrorMessage text={words.failure(allow.error)} />
      <ListCard>
        {senders.map(sender => (
          <ListRow
            key={sender.id}
            leading={<Avatar name={sender.name} />}
            label={sender.name}
            detail={t('settings.stopped.since', { when: words.ago(sender.at) })}
            trailing={
              <Button
                kind="secondary"
                label={t('settings.stopped.allow')}
                aria-label={`${t('settings.stopped.allow')} ${sender.name}`}
                disabled={allow.isPending}
                onPress={() => allowAgain(sender)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function StoppedPage(): ReactElement {
  const { t } = useTranslation();
  const list = useAnswer(manageStops, { action: 'list' });
  return (
    <Screen title={t('settings.stopped.title')}>
      <Fetched answer={list}>{({ senders }) => <Senders listed={senders} />}</Fetched>
    </Screen>
  );
}
