import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Column } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: LucideIcon;
  danger?: boolean;
  onPress(): void;
}

/** A sheet's list of actions. Choosing one closes the sheet first, so the action may open another. */
export function Menu({ items, onClose }: { items: MenuItem[]; onClose(): void }): ReactElement {
  return (
    <Column gap="none">
      {items.map(({ onPress, ...item }) => (
        <ListRow
          key={item.label}
          {...item}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Column>
  );
}
