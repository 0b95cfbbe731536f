import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';

const PROMISES = [
  ['tracking', EyeOff],
  ['tasks', Lock],
  ['device', BookUser],
  ['assistant', Sparkles],
  ['leaving', Download],
] as const;

export function PrivacyPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      {PROMISES.map(([name, icon]) => (
        <Card key={name} gap="snug">
          <Row gap="row">
            <Icon of={icon} ink="accent" />
            <Text variant="row" heading={2}>
              {t(`settings.privacy.${name}.title`)}
            </Text>
          </Row>
          <Text ink="muted">{t(`settings.privacy.${name}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
