import { choresOnPage } from '@overto/domain/kids/donePage';
import { cardOf, STAMPS_PER_CARD } from '@overto/domain/kids/stamp';
import { isActive } from '@overto/domain/tasks/task';
import { firstName } from '@overto/domain/text/names';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { Column } from '../../components/Layout/Layout';
import { Message } from '../../components/Message/Message';
import { Screen } from '../../components/Screen/Screen';
import { StampCard } from '../../components/StampCard/StampCard';
import { Text } from '../../components/Text/Text';
import { usePorts } from '../../hooks/usePorts';
import { useStampsEarned } from '../../hooks/useStampsEarned';
import { useIsOnline, useToday } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';
import { ChoreCard } from './components/ChoreCard';
import { Praise } from './components/Praise';
import { styles } from './KidDevice.styles';

function NoChores(): ReactElement {
  const { t } = useTranslation();
  if (!useView(view => view.isComplete)) return <Loading />;
  return (
    <EmptyState icon={Sun} title={t('kids.page.empty.title')} body={t('kids.page.empty.body')} />
  );
}

/** The one screen of a kid's device. */
export function ChoresScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = firstName(useView(view => view.kid?.name ?? ''));
  const earned = useStampsEarned();
  const [openedAt] = useState(usePorts().now);
  const chores = choresOnPage(useView(view => view.tasks).values(), useToday(), openedAt);
  const count = chores.filter(isActive).length;
  const isCardFull = cardOf(earned).stamps === STAMPS_PER_CARD;

  // Below the list, where appearing moves no button.
  const news = (isCardFull || !isOnline) && (
    <>
      {isCardFull && (
        <Card tone="quiet" style={styles.fullCard}>
          <Praise isNew icon={PartyPopper} ink="quiet" text={t('kids.page.cardFull')} />
        </Card>
      )}
      {!isOnline && <Message role="status" icon={CloudOff} text={t('kids.page.offline')} />}
    </>
  );

  return (
    <Screen hideTitle exit="none" title={t('kids.page.title')} footer={news}>
      <Column gap="hair" style={styles.greeting}>
        <Text variant="title" heading={1}>
          {t('kids.page.hello', { name })}
        </Text>
        {chores.length > 0 && <Text ink="muted">{t('kids.page.left', { count })}</Text>}
      </Column>
      <StampCard earned={earned} />
      {chores.map(chore => (
        <ChoreCard key={chore.id} chore={chore} />
      ))}
      {chores.length === 0 && <NoChores />}
    </Screen>
  );
}
