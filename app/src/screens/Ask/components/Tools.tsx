import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/Button/IconButton';
import { Menu, type MenuItem } from '../../../components/Sheet/Menu';
import { Sheet } from '../../../components/Sheet/Sheet';

const TOOLS = [
  ['PasteNotes', ClipboardPaste],
  ['Week', CalendarDays],
  ['Review', PenLine],
  ['OneOnOne', MessagesSquare],
  ['Plan', PartyPopper],
] as const;

/** The way to the assistant's other features. */
export function Tools({ onClear }: { onClear?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  const items = TOOLS.map(([route, icon]): MenuItem => ({
    icon,
    label: t(`ask.tools.${route}.label`),
    detail: t(`ask.tools.${route}.detail`),
    onPress: () => navigation.navigate(route),
  }));
  if (onClear) items.push({ icon: RotateCcw, label: t('ask.tools.clear'), onPress: onClear });

  return (
    <>
      <IconButton icon={LayoutGrid} label={t('ask.tools.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('ask.tools.title')} onClose={close}>
          <Menu items={items} onClose={close} />
        </Sheet>
      )}
    </>
  );
}
