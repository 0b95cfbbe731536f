import { zodResolver } from '@hookform/resolvers/zod';
import { codeFormSchema } from '@overto/domain/accounts/forms';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCodeSignIn, useSendCode } from '../../hooks/useCredentials';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/toast';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { FormField } from '../TextField/FormField';
import { styles } from './Credentials.styles';

interface Props {
  /** Where a code has just been sent. */
  email: string;
  /** The ticket is null when the address has an account, which is then signed in. */
  onProven(ticket: string | null): void;
}

export function CodeForm({ email, onProven }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const signIn = useCodeSignIn();
  const send = useSendCode();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(codeFormSchema),
    // Else correcting a wrong code would be met with a complaint about its length.
    reValidateMode: 'onSubmit',
  });

  const submit = handleSubmit(({ code }) => {
    send.reset();
    // A code works once, so a second request would only report the first one's success as a failure.
    if (!signIn.isPending) signIn.mutate({ email, code }, { onSuccess: onProven });
  });

  const wholeCode = codeFormSchema.safeParse(useWatch({ control })).data?.code;
  const submitByItself = useEffectEvent(submit);
  useEffect(() => {
    if (wholeCode) void submitByItself();
  }, [wholeCode]);

  function resend(): void {
    signIn.reset();
    resetField('code');
    setFocus('code');
    send.mutate(email, { onSuccess: () => toast(t('signIn.code.resent')) });
  }

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('signIn.code.label')}
        error={words.failure(send.error ?? signIn.error)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
        style={styles.code}
      />
      <Column gap="xs">
        <Button main label={t('signIn.code.submit')} busy={signIn.isPending} onPress={submit} />
        <Button
          kind="quiet"
          label={t('signIn.code.resend')}
          busy={send.isPending}
          onPress={resend}
        />
      </Column>
    </>
  );
}
