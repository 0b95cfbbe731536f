import { useCallback, useState } from 'react';
import { useSession } from './useSession';

/** State that survives leaving the screen and a restart. Setting null returns it to `blank`. */
export function useDraft<T>(name: string, blank: T): [T, (draft: T | null) => void] {
  const { drafts } = useSession();
  const [draft, setDraft] = useState(() => drafts.get<T>(name));
  const keep = useCallback(
    (next: T | null) => {
      setDraft(next);
      drafts.set(name, next === '' ? null : next);
    },
    [drafts, name],
  );
  return [draft ?? blank, keep];
}
