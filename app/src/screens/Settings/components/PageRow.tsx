import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow/ListRow';

const ICONS = {
  name: UserRound,
  password: KeyRound,
  language: Languages,
  appearance: Palette,
  notices: Bell,
  values: Compass,
  stopped: Ban,
  export: Download,
  privacy: ShieldCheck,
  delete: Trash,
};

export type PageName = keyof typeof ICONS;

export function PageRow({ page, detail }: { page: PageName; detail?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS[page]}
      label={t(`settings.${page}.title`)}
      detail={detail}
      danger={page === 'delete'}
      onPress={() => navigation.navigate('SettingsPage', { page })}
    />
  );
}
