import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { LanguageChoices } from '../../../components/Chip/LanguageChoices';
import { Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';
import { useSubmit } from '../../../hooks/useSession';
import { useMe } from '../../../hooks/useView';

export function LanguagePage(): ReactElement {
  const { t } = useTranslation();
  const submit = useSubmit();
  return (
    <Screen title={t('settings.language.title')}>
      <Card gap="m">
        <LanguageChoices
          label={t('settings.language.label')}
          value={useMe().language}
          onChange={language => submit({ type: 'profile', profile: { language } })}
        />
        <Text variant="meta" ink="muted">
          {t('settings.language.hint')}
        </Text>
      </Card>
    </Screen>
  );
}
