import { zodResolver } from '@hookform/resolvers/zod';
import { passwordFormSchema } from '@overto/domain/accounts/forms';
import { reasonOf } from '@overto/domain/api/failure';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { CodeForm } from '../../../components/Credentials/CodeForm';
import { PasswordField } from '../../../components/Credentials/PasswordField';
import { Column } from '../../../components/Layout/Layout';
import { ErrorMessage } from '../../../components/Message/Message';
import { Text } from '../../../components/Text/Text';
import { usePasswordSignIn, useSendCode } from '../../../hooks/useCredentials';
import { useMe } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';

/** Signs the user in afresh, by password or by code. */
export function ConfirmIdentity({ onConfirmed }: { onConfirmed(): void }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { email } = useMe();
  const signIn = usePasswordSignIn();
  const send = useSendCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(passwordFormSchema),
  });
  const submit = handleSubmit(({ password }) =>
    signIn.mutate({ email, password }, { onSuccess: () => onConfirmed() }),
  );

  return (
    <Card gap="m" title={t('settings.identity.title')}>
      {send.isSuccess ? (
        <>
          <Text ink="muted">{t('signIn.code.body', { email })}</Text>
          <CodeForm email={email} onProven={() => onConfirmed()} />
        </>
      ) : (
        <>
          <PasswordField
            control={control}
            name="password"
            label={t('settings.identity.password')}
            hint={t('settings.identity.hint')}
            error={
              reasonOf(signIn.error) === 'wrongPassword'
                ? t('settings.identity.wrong')
                : words.failure(signIn.error)
            }
            autoComplete="current-password"
            onSubmitEditing={() => submit()}
          />
          <Column gap="xs">
            <Button
              main
              kind="secondary"
              label={t('settings.identity.submit')}
              busy={signIn.isPending}
              onPress={submit}
            />
            <Button
              kind="quiet"
              icon={Mail}
              label={t('signIn.sendCode')}
              busy={send.isPending}
              onPress={() => send.mutate(email)}
            />
            <ErrorMessage text={words.failure(send.error)} />
          </Column>
        </>
      )}
    </Card>
  );
}
