import { LANGUAGE_NAMES } from '@overto/domain/text/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaScreen } from '../../components/AreaScreen/AreaScreen';
import { Column } from '../../components/Layout/Layout';
import { ListCard } from '../../components/ListRow/ListCard';
import { Section } from '../../components/Section/Section';
import { usePreference } from '../../hooks/usePreference';
import { useMe } from '../../hooks/useView';
import { AccountCard } from './components/AccountCard';
import { PageRow } from './components/PageRow';
import { SignOutRow } from './components/SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const [appearance] = usePreference('appearance');
  const [accent] = usePreference('accent');
  const look = [
    t(`settings.appearance.modes.${appearance}`),
    t(`settings.appearance.accents.${accent}`),
  ];
  return (
    <AreaScreen area="Settings">
      <Column gap="section">
        <AccountCard />
        <Section title={t('settings.sections.account')}>
          <ListCard>
            <PageRow page="name" />
            <PageRow page="password" />
          </ListCard>
        </Section>
        <Section title={t('settings.sections.preferences')}>
          <ListCard>
            <PageRow page="language" detail={LANGUAGE_NAMES[me.language]} />
            <PageRow page="appearance" detail={look.join(' · ')} />
            <PageRow page="notices" detail={t('settings.notices.detail')} />
            <PageRow page="values" detail={t('settings.values.detail')} />
          </ListCard>
        </Section>
        <Section title={t('settings.sections.data')}>
          <ListCard>
            <PageRow page="privacy" />
            <PageRow page="stopped" />
            <PageRow page="export" />
          </ListCard>
        </Section>
        <ListCard>
          <SignOutRow />
          <PageRow page="delete" />
        </ListCard>
      </Column>
    </AreaScreen>
  );
}
