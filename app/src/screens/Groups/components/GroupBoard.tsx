import { isLeader, type Group } from '@overto/domain/groups/group';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Row } from '../../../components/Layout/Layout';
import { Gutters, Screen } from '../../../components/Screen/Screen';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useBoard } from '../../../hooks/useGroup';
import { useMe } from '../../../hooks/useView';
import { useStyles } from '../Groups.styles';
import { ColumnsInTurn, ColumnsSideBySide } from './Columns';
import { Faces } from './Faces';
import { GroupSheet } from './GroupSheet';

export function GroupBoard({ group, isWide }: { group: Group; isWide?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe();
  const { id: groupId, name, members } = group;
  const board = useBoard(groupId);
  const [isMenuOpen, setMenuOpen] = useState(false);

  return (
    <Screen
      fixed
      wide={isWide}
      title={name}
      action={
        <IconButton
          icon={Ellipsis}
          label={t('lists.actionsFor', { title: name })}
          onPress={() => setMenuOpen(true)}
        />
      }
      footer={
        <Button
          main
          icon={Plus}
          label={t('common.newTask')}
          onPress={() => navigation.navigate('NewTask', { groupId })}
        />
      }
    >
      <Gutters wide={isWide}>
        <Row wrap gap="none" style={styles.toolbar}>
          <Touchable
            style={styles.members}
            onPress={() => navigation.navigate('GroupMembers', { groupId })}
          >
            <Faces members={members} most={3} />
            <Text variant="label" ink="accent">
              {t('groups.people', { count: members.length })}
            </Text>
          </Touchable>
          {isLeader(group, me.id) && (
            <Button
              kind="quiet"
              icon={Sparkles}
              label={t('groups.board.summarize')}
              onPress={() => navigation.navigate('GroupSummary', { groupId })}
            />
          )}
        </Row>
      </Gutters>
      {isWide ? <ColumnsSideBySide board={board} /> : <ColumnsInTurn board={board} />}
      {isMenuOpen && <GroupSheet group={group} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
