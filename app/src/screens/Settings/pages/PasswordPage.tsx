import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordFormSchema, PASSWORD_LENGTH } from '@overto/domain/accounts/forms';
import { reasonOf } from '@overto/domain/api/failure';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { PasswordField } from '../../../components/Credentials/PasswordField';
import { Screen } from '../../../components/Screen/Screen';
import { useChangePassword } from '../../../hooks/useCredentials';
import { useGoBack } from '../../../hooks/useGoBack';
import { useWords } from '../../../hooks/useWords';
import { toast } from '../../../services/toast';
import { ConfirmIdentity } from '../components/ConfirmIdentity';

export function PasswordPage(): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const goBack = useGoBack();
  const change = useChangePassword();
  const { control, handleSubmit } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(newPasswordFormSchema),
  });
  const isStale = reasonOf(change.error) === 'staleSignIn';

  const save = handleSubmit(({ password }) =>
    change.mutate(password, {
      onSuccess() {
        toast(t('settings.password.saved'));
        goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        !isStale && <Button main label={t('common.save')} busy={change.isPending} onPress={save} />
      }
    >
      <Card>
        <PasswordField
          control={control}
          name="password"
          label={t('settings.password.label')}
          hint={t('settings.password.hint', PASSWORD_LENGTH)}
          error={isStale ? undefined : words.failure(change.error)}
          autoComplete="new-password"
          onSubmitEditing={() => save()}
        />
      </Card>
      {isStale && <ConfirmIdentity onConfirmed={save} />}
    </Screen>
  );
}
