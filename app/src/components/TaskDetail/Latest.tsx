import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';

const PAGE = 30;

/** The end of a thread, so that a long one opens as fast as a short one. */
export function Latest<Item>({
  items,
  folded = 0,
  children,
}: {
  items: Item[];
  /** How many of the first to leave out until more are asked for. */
  folded?: number;
  children(item: Item): ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<number>();
  const shown = wanted ?? Math.min(PAGE, items.length - folded);
  return (
    <>
      {items.length > shown && (
        <Button kind="quiet" label={t('task.earlier')} onPress={() => setWanted(shown + PAGE)} />
      )}
      {items.slice(-shown).map(children)}
    </>
  );
}
