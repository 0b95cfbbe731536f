import type { ReactElement } from 'react';
import type { ScreenProps } from '../../routes';
import type { PageName } from './components/PageRow';
import { AppearancePage } from './pages/AppearancePage';
import { DeletePage } from './pages/DeletePage';
import { ExportPage } from './pages/ExportPage';
import { LanguagePage } from './pages/LanguagePage';
import { NamePage } from './pages/NamePage';
import { NoticesPage } from './pages/NoticesPage';
import { PasswordPage } from './pages/PasswordPage';
import { PrivacyPage } from './pages/PrivacyPage';
import { StoppedPage } from './pages/StoppedPage';
import { ValuesPage } from './pages/ValuesPage';
import { SettingsScreen } from './SettingsScreen';

const PAGES: Record<PageName, () => ReactElement> = {
  name: NamePage,
  password: PasswordPage,
  language: LanguagePage,
  appearance: AppearancePage,
  notices: NoticesPage,
  values: ValuesPage,
  stopped: StoppedPage,
  export: ExportPage,
  privacy: PrivacyPage,
  delete: DeletePage,
};

export function SettingsPageScreen({ route }: ScreenProps<'SettingsPage'>): ReactElement {
  const [, Page = SettingsScreen] =
    Object.entries(PAGES).find(([name]) => name === route.params.page) ?? [];
  return <Page />;
}
