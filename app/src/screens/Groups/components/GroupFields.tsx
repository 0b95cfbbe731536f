import type { GroupDetails } from '@overto/domain/groups/changeGroup';
import { GROUP_KINDS } from '@overto/domain/groups/group';
import { LIMITS } from '@overto/domain/limits';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices } from '../../../components/Chip/Choices';
import { FormField } from '../../../components/TextField/FormField';

export function GroupFields({ control }: { control: Control<GroupDetails> }): ReactElement {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="name"
        max={LIMITS.name}
        label={t('groups.form.name')}
        placeholder={t(`groups.form.examples.${kind.value}`)}
        autoComplete="off"
      />
      <Choices
        label={t('groups.form.kind')}
        options={GROUP_KINDS.map(value => ({ value, label: t(`groups.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
    </>
  );
}
