import { union } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow/ListRow';
import { Confirm } from '../../../components/Sheet/Confirm';
import { useSession } from '../../../hooks/useSession';
import { useUnsent } from '../../../hooks/useUnsent';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { waiting, troubled } = useUnsent();
  const count = union(waiting, troubled).length;
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        label={t('settings.signOut.title')}
        trailing={null}
        onPress={count > 0 ? () => setAsking(true) : signOut}
      />
      {isAsking && (
        <Confirm
          title={t('settings.signOut.ask')}
          body={t('settings.signOut.unsent', { count })}
          confirmLabel={t('settings.signOut.confirm', { count })}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
