import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { toast } from '../services/toast';
import { useDraft } from './useDraft';
import { useGoBack } from './useGoBack';
import { useSubmit } from './useSession';
import { useMe } from './useView';
import { useWords } from './useWords';

interface ProfileField {
  field: { value: string; error: string | undefined; onChangeText(text: string): void };
  /** Leaves the screen, unless the text has a problem. */
  save(): void;
}

/** One text of the user's profile, on a screen of its own. Unsaved typing is kept as a draft. */
export function useProfileField(
  name: 'displayName' | 'companyValues',
  schema: z.ZodString,
  max: number,
): ProfileField {
  const { t } = useTranslation();
  const words = useWords();
  const submit = useSubmit();
  const goBack = useGoBack();
  const [value, setValue] = useDraft(name, useMe()[name]);
  const [wasTried, setTried] = useState(false);
  const { data, error } = schema.safeParse(value);

  function save(): void {
    setTried(true);
    if (error) return;
    submit({ type: 'profile', profile: { [name]: data } });
    setValue(null);
    toast(t('settings.saved'));
    goBack();
  }

  const problem = wasTried ? words.problem(error?.issues[0]?.message, max) : undefined;
  return { field: { value, error: problem, onChangeText: setValue }, save };
}
