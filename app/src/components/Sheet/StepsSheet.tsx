import { compact, noop } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Menu, type MenuItem } from './Menu';
import { Sheet } from './Sheet';

export interface Step extends Omit<MenuItem, 'onPress'> {
  id: string;
  title: string;
  body: ReactNode;
}

interface Props {
  title: string;
  steps: (Step | false)[];
  onClose(): void;
}

/** A menu whose items each ask something next, in the same sheet. */
export function StepsSheet({ title, steps, onClose }: Props): ReactElement {
  const [chosenId, choose] = useState<string>();
  const offered = compact(steps);
  const chosen = offered.find(({ id }) => id === chosenId);
  const items = offered.map(({ id, label, detail, icon, danger }) => ({
    label,
    detail,
    icon,
    danger,
    onPress: () => choose(id),
  }));

  return (
    <Sheet title={chosen?.title ?? title} onClose={onClose}>
      {chosen?.body ?? <Menu items={items} onClose={noop} />}
    </Sheet>
  );
}
