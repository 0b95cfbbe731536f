import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';
import { usePermission } from '../../../hooks/usePermission';
import { usePorts } from '../../../hooks/usePorts';
import { usePreference } from '../../../hooks/usePreference';

/** Asks once, when there is first something to be told about. */
export function NoticeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [permission, request] = usePermission(usePorts().notices);
  const [wasAsked, setAsked] = usePreference('wasAskedForNotices');
  if (wasAsked || permission !== 'unasked') return null;
  return (
    <Card title={t('notices.offer.title')}>
      <Text>{t('notices.offer.body')}</Text>
      <Row wrap>
        <Button
          label={t('notices.offer.allow')}
          onPress={() => request().then(() => setAsked(true))}
        />
        <Button kind="quiet" label={t('common.notNow')} onPress={() => setAsked(true)} />
      </Row>
    </Card>
  );
}
