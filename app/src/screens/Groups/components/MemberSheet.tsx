import { changeGroup } from '@overto/domain/groups/changeGroup';
import { isLeader, type Group, type Member } from '@overto/domain/groups/group';
import { useNavigation } from '@react-navigation/native';
import { compact, noop } from 'es-toolkit';
import Crown from 'lucide-react-native/icons/crown';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../../components/EmptyState/EmptyState';
import { ErrorMessage } from '../../../components/Message/Message';
import { ConfirmBody } from '../../../components/Sheet/Confirm';
import { Menu } from '../../../components/Sheet/Menu';
import { Sheet } from '../../../components/Sheet/Sheet';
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
  const navigation = useNavigation();
  const { personId, userId, name } = member;
  const isMe = useMe().id === userId;
  const parting = useParting(group, personId);
  const { send, busy, error } = useChange(changeGroup);
  const [isRemoving, setRemoving] = useState(false);
  const about = { groupId: group.id, personId };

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

  const leads = isLeader(group, personId);
  const demotion = isMe ? 'stepDown' : 'demote';
  const items = compact([
    !isMe &&
      group.kind !== 'family' && {
        icon: Sparkles,
        label: t('writers.oneOnOne.title'),
        onPress(): void {
          onClose();
          navigation.navigate('OneOnOne', { personId });
        },
      },
    userId !== null && {
      icon: Crown,
      label: t(`groups.members.${leads ? demotion : 'promote'}`),
      detail: t('groups.members.leadersCan'),
      onPress: () => send({ ...about, type: 'setLeader', leads: !leads }, onClose),
    },
    !isMe && {
      icon: UserMinus,
      label: t('groups.remove.action'),
      danger: true,
      onPress: () => setRemoving(true),
    },
  ]);
  return (
    <Sheet title={name} onClose={onClose}>
      {busy ? <Loading /> : <Menu items={items} onClose={noop} />}
      <ErrorMessage text={error} />
    </Sheet>
  );
}
