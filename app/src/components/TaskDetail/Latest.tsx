import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';

const PAGE = 30;

/** The end of a thread, so that a long one opens as fast as a short one. */
export function Latest<Item>({
  items,
  children,
}: {
  items: Item[];
  children(item: Item): ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {items.length > shown && (
        <Button kind="quiet" label={t('task.earlier')} onPress={() => setShown(shown + PAGE)} />
      )}
      {items.slice(-shown).map(children)}
    </>
  );
}
