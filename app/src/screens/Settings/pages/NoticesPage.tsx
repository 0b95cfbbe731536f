import type { NoticeSettings } from '@overto/domain/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Column } from '../../../components/Layout/Layout';
import { ListCard } from '../../../components/ListRow/ListCard';
import { Screen } from '../../../components/Screen/Screen';
import { Section } from '../../../components/Section/Section';
import { Text } from '../../../components/Text/Text';
import { usePermission } from '../../../hooks/usePermission';
import { usePorts } from '../../../hooks/usePorts';
import { useSubmit } from '../../../hooks/useSession';
import { useMe } from '../../../hooks/useView';
import { SwitchRow } from '../components/SwitchRow';

const ON_DEVICE = ['deviceNewTask', 'deviceStarted', 'deviceNote', 'deviceDone'] as const;
const BY_EMAIL = ['emailTasks', 'emailAnswers', 'emailDigest'] as const;

function Switches({ kinds }: { kinds: readonly (keyof NoticeSettings)[] }): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmit();
  const { notices } = useMe();
  return (
    <ListCard>
      {kinds.map(kind => (
        <SwitchRow
          key={kind}
          label={t(`settings.notices.kinds.${kind}`)}
          value={notices[kind]}
          onChange={isOn => submit({ type: 'profile', profile: { notices: { [kind]: isOn } } })}
        />
      ))}
    </ListCard>
  );
}

function MissingPermission(): ReactElement | null {
  const { t } = useTranslation();
  const { notices, openSettings } = usePorts();
  const [permission, request] = usePermission(notices);
  if (permission === null || permission === 'granted' || permission === 'limited') return null;
  return (
    <Card tone="tint">
      <Text ink="onTint">{t(`settings.notices.permission.${permission}`)}</Text>
      {permission === 'unasked' && <Button label={t('notices.offer.allow')} onPress={request} />}
      {permission === 'denied' && openSettings && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
    </Card>
  );
}

export function NoticesPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.notices.title')}>
      <Column gap="section">
        <Section title={t('settings.notices.onDevice')}>
          <MissingPermission />
          <Switches kinds={ON_DEVICE} />
        </Section>
        <Section title={t('settings.notices.byEmail')}>
          <Switches kinds={BY_EMAIL} />
        </Section>
      </Column>
    </Screen>
  );
}
