import { isUnread } from '@overto/domain/tasks/mark';
import { counterpartOf, type Task } from '@overto/domain/tasks/task';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectedTask, useOpenTask } from '../../hooks/useOpenTask';
import { useSession } from '../../hooks/useSession';
import { useShowSheet } from '../../hooks/useSheet';
import { useRoom } from '../../hooks/useSurroundings';
import { useMark } from '../../hooks/useView';
import { Avatar } from '../Avatar/Avatar';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { StatusTag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './TaskRow.styles';

interface Props extends PropsWithChildren {
  task: Task;
  /** Actions in place. The menu then takes the corner that the status has otherwise. */
  buttons?: ReactElement;
  /** An icon button beside the menu's. */
  shortcut?: ReactNode;
}

/** A task in a list: a tap opens it, and the corner button or a long press opens its menu. */
export function TaskCard({ task, buttons, shortcut, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id } = useSession().account;
  const openTask = useOpenTask();
  const showSheet = useShowSheet();
  const hasNews = isUnread(task, useMark(task.id), id);
  const { isNarrow, isCramped } = useRoom();
  const status = !buttons && <StatusTag status={task.status} />;
  const showMenu = (): void => showSheet({ kind: 'menu', taskId: task.id });

  return (
    <View testID="task-row" style={[styles.card, use(SelectedTask) === task.id && styles.selected]}>
      <Touchable style={styles.body} onPress={() => openTask(task.id)} onLongPress={showMenu}>
        {!isCramped && <Avatar name={counterpartOf(task, id).name} />}
        <Column fill gap="hair">
          {isCramped && status && <Row>{status}</Row>}
          <Row top>
            <Column fill style={buttons && styles.besideMenu}>
              <Text variant="row" numberOfLines={isNarrow ? 3 : 2}>
                {task.title}
              </Text>
            </Column>
            {!isCramped && status}
          </Row>
          {children}
        </Column>
        {hasNews && (
          <View
            role="img"
            aria-label={t('lists.unread')}
            style={[styles.unread, isCramped && styles.inCorner]}
          />
        )}
      </Touchable>
      {buttons && <View style={[styles.buttons, isNarrow && styles.unindented]}>{buttons}</View>}
      {shortcut}
      <IconButton
        kind="bare"
        icon={Ellipsis}
        label={t('lists.actionsFor', { title: task.title })}
        style={[styles.menu, buttons ? styles.atTop : styles.atBottom]}
        onPress={showMenu}
      />
    </View>
  );
}
