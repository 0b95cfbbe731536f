import { zodResolver } from '@hookform/resolvers/zod';
import { addressFormSchema, passwordFormSchema } from '@overto/domain/accounts/forms';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { PasswordField } from '../../../components/Credentials/PasswordField';
import { Column } from '../../../components/Layout/Layout';
import { ErrorMessage } from '../../../components/Message/Message';
import { FormField } from '../../../components/TextField/FormField';
import { usePasswordSignIn, useSendCode } from '../../../hooks/useCredentials';
import { useWords } from '../../../hooks/useWords';
import { useStyles } from '../SignIn.styles';

interface Props {
  email: string;
  onCodeSent(email: string): void;
}

export function AddressStep({ email: earlier, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const words = useWords();
  const navigation = useNavigation();
  const [byPassword, setByPassword] = useState(false);
  const send = useSendCode();
  const signIn = usePasswordSignIn();
  const address = useForm({
    defaultValues: { email: earlier },
    resolver: zodResolver(addressFormSchema),
  });
  const secret = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(passwordFormSchema),
  });

  const sendCode = address.handleSubmit(({ email }) => {
    signIn.reset();
    if (!send.isPending) send.mutate(email, { onSuccess: () => onCodeSent(email) });
  });
  const submitPassword = address.handleSubmit(({ email }) => {
    send.reset();
    return secret.handleSubmit(({ password }) => signIn.mutate({ email, password }))();
  });
  const codeButton = {
    label: t('signIn.sendCode'),
    icon: Mail,
    busy: send.isPending,
    onPress: sendCode,
  };

  return (
    <Column gap="s">
      <Card gap="m" style={styles.tightFoot}>
        <FormField
          control={address.control}
          name="email"
          label={t('signIn.email')}
          hint={byPassword ? undefined : t('signIn.address.hint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={byPassword ? 'next' : 'send'}
          onSubmitEditing={() => (byPassword ? secret.setFocus('password') : sendCode())}
        />
        {byPassword && (
          <PasswordField
            control={secret.control}
            name="password"
            label={t('signIn.password')}
            hint={t('signIn.address.forgot')}
            autoFocus={address.getValues('email') !== ''}
            autoComplete="current-password"
            onSubmitEditing={() => submitPassword()}
          />
        )}
        <ErrorMessage text={words.failure(send.error ?? signIn.error)} />
        {byPassword ? (
          <Column gap="xs">
            <Button
              main
              label={t('signIn.submit')}
              busy={signIn.isPending}
              onPress={submitPassword}
            />
            <Button kind="quiet" {...codeButton} />
          </Column>
        ) : (
          <Column gap="xs">
            <Button main {...codeButton} />
            <Button
              kind="quiet"
              label={t('signIn.usePassword')}
              onPress={() => setByPassword(true)}
            />
          </Column>
        )}
      </Card>
      <Button
        kind="quiet"
        icon={Star}
        label={t('signIn.kid')}
        onPress={() => navigation.navigate('KidPairing')}
      />
    </Column>
  );
}
