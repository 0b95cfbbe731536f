import { proDaysLeft } from '@overto/domain/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Card } from '../../../components/Card/Card';
import { Column, Row } from '../../../components/Layout/Layout';
import { UpgradePrompt } from '../../../components/ProGate/ProGate';
import { Tag } from '../../../components/Tag/Tag';
import { Text } from '../../../components/Text/Text';
import { useNow } from '../../../hooks/useSurroundings';
import { useMe } from '../../../hooks/useView';

const LAST_WEEK = 7;

/** Who is signed in, and how much Pro they have left. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const count = proDaysLeft(me, useNow());
  return (
    <Column>
      <Card>
        <Row gap="m">
          <Avatar name={me.displayName} size={60} />
          <Column fill gap="xs">
            <Column gap="none">
              <Text variant="section" numberOfLines={2}>
                {me.displayName}
              </Text>
              <Text variant="meta" ink="muted">
                {me.email}
              </Text>
            </Column>
            <Row>
              <Tag
                tone={count > 0 ? 'tint' : 'plain'}
                label={t('settings.pro.status', { count })}
              />
            </Row>
          </Column>
        </Row>
      </Card>
      {count <= LAST_WEEK && (
        <UpgradePrompt title={t('settings.pro.ending', { count })} body={t('settings.pro.body')} />
      )}
    </Column>
  );
}
