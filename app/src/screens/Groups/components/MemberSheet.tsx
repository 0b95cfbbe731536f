import { changeGroup } from '@overto/domain/groups/changeGroup';
import { isLeader, type Group, type Member } from '@overto/domain/groups/group';
import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ErrorMessage } from '../../../components/Message/Message';
import { ConfirmBody } from '../../../components/Sheet/Confirm';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';
import { useChange } from '../../../hooks/useChange';
import { useMe } from '../../../hooks/useView';
import { useParting } from '../useParting';

interface Props {
  group: Group;
  member: Member;
  onClose(): void;
}

/** What a leader can do about one member. */
export function MemberSheet({ group, member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { personId, userId, name } = member;
  const isMe = useMe().id === userId;
  const parting = useParting(group, personId);
  const { send, busy, error } = useChange(changeGroup);
  const [isRemoving, setRemoving] = useState(false);
  const about = { groupId: group.id, personId };
  const leads = isLeader(group, personId);
  const demotion = isMe ? 'stepDown' : 'demote';

  if (isRemoving) {
    return (
      <Sheet title={t('groups.remove.title', { name })} onClose={onClose}>
        <ConfirmBody
          body={[t('groups.remove.body', { name }), ...parting].join(' ')}
          confirmLabel={t('groups.remove.action')}
          busy={busy}
          error={error}
          onConfirm={() => send({ ...about, type: 'remove' }, onClose)}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Text ink="muted">
        {t(userId ? 'groups.members.leadersCan' : 'groups.members.noAccount', { name })}
      </Text>
      <ErrorMessage text={error} />
      {userId !== null && (
        <Button
          main
          kind="secondary"
          icon={Crown}
          label={t(`groups.members.${leads ? demotion : 'promote'}`)}
          busy={busy}
          onPress={() => send({ ...about, type: 'setLeader', leads: !leads }, onClose)}
        />
      )}
      {!isMe && (
        <Button
          main
          kind="secondary"
          icon={UserMinus}
          label={t('groups.remove.action')}
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}
