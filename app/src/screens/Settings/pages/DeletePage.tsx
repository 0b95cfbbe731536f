import { previewDeletion } from '@overto/domain/accounts/deletion';
import type { ResponseOf } from '@overto/domain/api/endpoint';
import { reasonOf } from '@overto/domain/api/failure';
import { StackActions, useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import Smile from 'lucide-react-native/icons/smile';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Fetched } from '../../../components/Fetched/Fetched';
import { ErrorMessage } from '../../../components/Message/Message';
import { Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';
import { useAnswer } from '../../../hooks/useCall';
import { useDeleteAccount } from '../../../hooks/useOwnData';
import { useWords } from '../../../hooks/useWords';
import { ConfirmIdentity } from '../components/ConfirmIdentity';
import { Point } from '../components/Point';

const LOSSES = [
  ['tasks', Send],
  ['people', BookUser],
  ['kids', Smile],
  ['groups', Users],
] as const;

function Consequences({ counts }: { counts: ResponseOf<typeof previewDeletion> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card title={t('settings.delete.goes')}>
        <Point icon={UserRound} text={t('settings.delete.profile')} />
        {LOSSES.filter(([name]) => counts[name] > 0).map(([name, icon]) => (
          <Point
            key={name}
            icon={icon}
            text={t(`settings.delete.${name}`, { count: counts[name] })}
          />
        ))}
        <Button
          kind="secondary"
          icon={Download}
          label={t('settings.delete.exportFirst')}
          onPress={() => navigation.dispatch(StackActions.push('SettingsPage', { page: 'export' }))}
        />
      </Card>
      <Card title={t('settings.delete.stays')}>
        {counts.tasksOfOthers > 0 && (
          <Point
            icon={Inbox}
            text={t('settings.delete.tasksOfOthers', { count: counts.tasksOfOthers })}
          />
        )}
        <Point icon={MessageCircle} text={t('settings.delete.words')} />
      </Card>
    </>
  );
}

export function DeletePage(): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const preview = useAnswer(previewDeletion, {});
  const deletion = useDeleteAccount();
  const [isConfirmed, setConfirmed] = useState(false);

  function deleteForGood(): void {
    deletion.mutate(undefined, {
      onError: error => setConfirmed(reasonOf(error) !== 'staleSignIn'),
    });
  }

  return (
    <Screen title={t('settings.delete.title')}>
      <Fetched answer={preview}>{counts => <Consequences counts={counts} />}</Fetched>
      {preview.isSuccess && !isConfirmed && (
        <ConfirmIdentity
          onConfirmed={() => {
            deletion.reset();
            setConfirmed(true);
          }}
        />
      )}
      {isConfirmed && (
        <Card tone="late" gap="m">
          <Text role="status" ink="late" bold>
            {t('settings.delete.warning')}
          </Text>
          <ErrorMessage text={words.failure(deletion.error)} />
          <Button
            main
            kind="danger"
            label={t('settings.delete.confirm')}
            busy={deletion.isPending}
            onPress={deleteForGood}
          />
        </Card>
      )}
    </Screen>
  );
}
