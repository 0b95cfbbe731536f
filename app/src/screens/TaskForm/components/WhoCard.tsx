import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { nameAmong } from '@overto/domain/text/names';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { PersonPicker } from '../../../components/PersonPicker/PersonPicker';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useAcquaintances, useMyself } from '../../../hooks/useAcquaintances';
import { useGroup } from '../../../hooks/useGroup';
import { useLayout, useRoom } from '../../../hooks/useSurroundings';
import { useStyles } from '../TaskForm.styles';
import type { TaskForm } from '../useTaskForm';

function useRoomForFaces(): number {
  const { isCramped } = useRoom();
  if (useLayout().hasRail) return 8;
  return isCramped ? 2 : 3;
}

function Face({
  label,
  selected,
  onPress,
  children,
}: PropsWithChildren<{ label: string; selected?: boolean; onPress(): void }>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable selected={selected} style={styles.face} onPress={onPress}>
      <View style={[styles.ring, selected && styles.chosen]}>{children}</View>
      <Text
        variant="tag"
        ink={selected ? 'accent' : 'text'}
        centred
        numberOfLines={label.includes(' ') ? 2 : 1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function WhoCard({ form }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const myself = useMyself();
  const { assignee, groupId } = form.values;
  const group = useGroup(groupId);
  const [isPicking, setPicking] = useState(false);

  const room = useRoomForFaces();
  const everyone = useAcquaintances();
  const names = everyone.map(({ name }) => name);
  const recent = everyone.slice(0, room).map(person => person.assignee);
  const isShown = [...recent, myself].some(({ id }) => id === assignee.id);
  const faces = [...(isShown ? recent : [assignee, ...recent].slice(0, room)), myself];

  function labelOf({ id, name }: AssigneeRef): string {
    if (id === myself.id) return t('common.me');
    return name ? nameAmong(name, names) : t('common.formerMember');
  }

  function pick(person: AssigneeRef): void {
    setPicking(false);
    form.set({ assignee: person });
  }

  return (
    <Card title={t('form.who')} gap="snug">
      <Row top gap="none">
        {faces.map(person => (
          <Face
            key={person.id}
            label={labelOf(person)}
            selected={person.id === assignee.id && form.candidates.length === 0}
            onPress={() => pick(person)}
          >
            <Avatar name={person.name} />
          </Face>
        ))}
        <Face
          label={t(recent.length > 0 ? 'form.morePeople' : 'form.someone')}
          onPress={() => setPicking(true)}
        >
          <View style={styles.more}>
            <Icon of={UserPlus} ink="muted" size={18} />
          </View>
        </Face>
      </Row>
      {isPicking && (
        <Sheet tall title={t('form.pickTitle')} onClose={() => setPicking(false)}>
          <PersonPicker group={group} onPick={pick} />
        </Sheet>
      )}
    </Card>
  );
}
