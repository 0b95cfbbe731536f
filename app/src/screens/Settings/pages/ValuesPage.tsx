import { companyValuesSchema } from '@overto/domain/accounts/forms';
import { LIMITS } from '@overto/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Screen } from '../../../components/Screen/Screen';
import { TextField } from '../../../components/TextField/TextField';
import { useProfileField } from '../../../hooks/useProfileField';
import { styles } from '../Settings.styles';

export function ValuesPage(): ReactElement {
  const { t } = useTranslation();
  const { field, save } = useProfileField(
    'companyValues',
    companyValuesSchema,
    LIMITS.companyValues,
  );
  return (
    <Screen
      title={t('settings.values.title')}
      footer={<Button main label={t('common.save')} onPress={save} />}
    >
      <Card>
        <TextField
          {...field}
          multiline
          label={t('settings.values.label')}
          hint={t('settings.values.hint')}
          placeholder={t('settings.values.example')}
          style={styles.longText}
        />
      </Card>
    </Screen>
  );
}
