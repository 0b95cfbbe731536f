import { LIMITS } from '@overto/domain/limits';
import { nameSchema } from '@overto/domain/text/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Screen } from '../../../components/Screen/Screen';
import { TextField } from '../../../components/TextField/TextField';
import { useProfileField } from '../../../hooks/useProfileField';

export function NamePage(): ReactElement {
  const { t } = useTranslation();
  const { field, save } = useProfileField('displayName', nameSchema, LIMITS.name);
  return (
    <Screen
      title={t('settings.name.title')}
      footer={<Button main label={t('common.save')} onPress={save} />}
    >
      <Card>
        <TextField
          {...field}
          label={t('signIn.signUp.name')}
          hint={t('signIn.signUp.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={save}
        />
      </Card>
    </Screen>
  );
}
