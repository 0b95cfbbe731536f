import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_LENGTH, signUpFormSchema } from '@overto/domain/accounts/forms';
import { PRO_TRIAL } from '@overto/domain/accounts/user';
import { LIMITS } from '@overto/domain/limits';
import { DAY } from '@overto/domain/time/durations';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { PasswordField } from '../../../components/Credentials/PasswordField';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { ErrorMessage } from '../../../components/Message/Message';
import { Text } from '../../../components/Text/Text';
import { FormField } from '../../../components/TextField/FormField';
import { useSignUp } from '../../../hooks/useCredentials';
import { useWords } from '../../../hooks/useWords';

export function SignUpStep(proof: { email: string; ticket: string }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName: '', password: '' },
    resolver: zodResolver(signUpFormSchema),
  });
  const submit = handleSubmit(given => signUp.isPending || signUp.mutate({ ...proof, ...given }));
  return (
    <>
      <Card gap="card">
        <FormField
          control={control}
          name="displayName"
          max={LIMITS.name}
          label={t('signIn.signUp.name')}
          hint={t('signIn.signUp.nameHint')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.signUp.password')}
          hint={t('signIn.signUp.passwordHint', PASSWORD_LENGTH)}
          autoComplete="new-password"
          onSubmitEditing={() => submit()}
        />
        <ErrorMessage text={words.failure(signUp.error)} />
        <Button main label={t('signIn.signUp.submit')} busy={signUp.isPending} onPress={submit} />
      </Card>
      <Card tone="tint">
        <Row gap="m">
          <Icon of={Sparkles} ink="onTint" />
          <Text ink="onTint">{t('signIn.signUp.trial', { days: PRO_TRIAL / DAY })}</Text>
        </Row>
      </Card>
    </>
  );
}
