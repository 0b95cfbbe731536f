import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Column, Row } from '../../../components/Layout/Layout';
import { usePorts } from '../../../hooks/usePorts';
import { toast } from '../../../services/toast';

export function CopyAndShare({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = usePorts();
  const onError = (): void => toast(t('writers.review.notShared'));
  const copy = useMutation({
    mutationFn: () => sharing.copy(text),
    onSuccess: () => toast(t('common.copied')),
    onError,
  });
  const share = useMutation({ mutationFn: async () => sharing.shareText?.(text), onError });
  return (
    <Row>
      {sharing.shareText && (
        <Column fill>
          <Button
            main
            kind="secondary"
            icon={Share}
            label={t('writers.review.share')}
            onPress={share.mutate}
          />
        </Column>
      )}
      <Column fill>
        <Button main icon={Copy} label={t('common.copy')} onPress={copy.mutate} />
      </Column>
    </Row>
  );
}
