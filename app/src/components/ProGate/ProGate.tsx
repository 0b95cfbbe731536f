import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/usePorts';
import { useHasPro } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { ErrorMessage } from '../Message/Message';
import { Text } from '../Text/Text';

export function UpgradePrompt({ title, body }: { title?: string; body?: string }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { purchase } = usePorts().entitlements;
  const upgrade = useMutation({ mutationFn: async () => purchase?.() });
  return (
    <Card tone="tint" gap="m">
      <Row>
        <Icon of={Sparkles} ink="onTint" />
        <Text variant="section" ink="onTint" heading={2}>
          {title ?? t('pro.title')}
        </Text>
      </Row>
      <Text ink="onTint">{body ?? t('pro.body')}</Text>
      <ErrorMessage text={words.failure(upgrade.error)} />
      {purchase ? (
        <Button main label={t('pro.upgrade')} busy={upgrade.isPending} onPress={upgrade.mutate} />
      ) : (
        <Text ink="onTint" bold>
          {t('pro.notOnSale')}
        </Text>
      )}
    </Card>
  );
}

/** Spares a lapsed user a call that the server would refuse. */
export function ProGate({ children }: PropsWithChildren): ReactNode {
  return useHasPro() ? children : <UpgradePrompt />;
}
