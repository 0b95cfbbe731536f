import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@overto/domain/limits';
import { contactFormSchema, type TypedPerson } from '@overto/domain/people/contactForm';
import type { PersonDetails } from '@overto/domain/people/person';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/usePorts';
import { Button } from '../Button/Button';
import { LanguageChoices } from '../Chip/LanguageChoices';
import { FormField } from '../TextField/FormField';

interface Props {
  initial: TypedPerson;
  saveLabel: string;
  addressHint?: string;
  onEdit?(typed: TypedPerson): void;
  /** May give back what is wrong with the address. */
  onSave(details: PersonDetails): string | undefined;
}

export function PersonForm({
  initial,
  saveLabel,
  addressHint,
  onEdit,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { region } = usePorts().locale();
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    defaultValues: initial,
    resolver: zodResolver(contactFormSchema(region)),
  });
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onEdit?.({ ...values }) }),
    [subscribe, onEdit],
  );
  const [objection, setObjection] = useState<string>();
  const save = handleSubmit(details => setObjection(onSave(details)));
  return (
    <>
      <FormField
        control={control}
        name="name"
        max={LIMITS.name}
        label={t('people.name')}
        autoFocus={initial.name === ''}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormField
        control={control}
        name="address"
        label={t('people.address')}
        hint={addressHint}
        error={objection}
        autoFocus={initial.name !== '' && initial.address === ''}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={() => save()}
      />
      <Controller
        control={control}
        name="language"
        render={({ field }) => (
          <LanguageChoices
            label={t('people.language')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button main label={saveLabel} onPress={save} />
    </>
  );
}
