import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ErrorMessage } from '../Message/Message';
import { Text } from '../Text/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  body: string;
  /** Says what will happen, such as "Delete task". */
  confirmLabel: string;
  busy?: boolean;
  error?: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmBody({
  body,
  confirmLabel,
  busy,
  error,
  onConfirm,
  onClose,
}: Omit<Props, 'title'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text ink="muted">{body}</Text>
      <ErrorMessage text={error} />
      <Button main kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button kind="quiet" label={t('common.notNow')} onPress={onClose} />
    </>
  );
}

/** Asks before something that can't be undone. */
export function Confirm({ title, ...rest }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={rest.onClose}>
      <ConfirmBody {...rest} />
    </Sheet>
  );
}
