import { zodResolver } from '@hookform/resolvers/zod';
import { kidDetailsSchema } from '@overto/domain/kids/changeKid';
import { LIMITS } from '@overto/domain/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { FormField } from '../../../components/TextField/FormField';

interface Props {
  name?: string;
  saveLabel: string;
  busy: boolean;
  error: string | undefined;
  onSave(name: string): void;
}

export function KidNameForm({ name = '', saveLabel, busy, error, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { name },
    resolver: zodResolver(kidDetailsSchema),
  });
  const save = handleSubmit(details => {
    reset(details);
    if (!busy) onSave(details.name);
  });
  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="name"
        max={LIMITS.name}
        label={t('kids.name')}
        hint={t('kids.nameHint')}
        error={formState.isDirty ? undefined : error}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={() => save()}
      />
      <Button main label={saveLabel} busy={busy} onPress={save} />
    </>
  );
}
