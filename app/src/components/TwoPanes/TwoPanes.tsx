import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { use, useCallback, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InSight } from '../../hooks/inSight';
import { PaneContext, SelectedTask } from '../../hooks/useOpenTask';
import { useLayout } from '../../hooks/useSurroundings';
import { useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { EmptyState } from '../EmptyState/EmptyState';
import { Arrival } from '../Layout/Arrival';
import { Centre } from '../Layout/Layout';
import { TaskDetail } from '../TaskDetail/TaskDetail';
import { useStyles } from './TwoPanes.styles';

function PickATask(): ReactElement | null {
  const { t } = useTranslation();
  if (useView(view => view.tasks.size === 0)) return null;
  return (
    <Centre>
      <EmptyState
        icon={MousePointerClick}
        title={t('lists.pick.title')}
        body={t('lists.pick.body')}
      />
    </Centre>
  );
}

/** Puts the task that the route names beside a list, on an unfolded phone or in a wide browser. */
export function TwoPanes({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const taskId = useRoute<ScreenProps<'Mine'>['route']>().params?.task;
  const { hasTwoPanes } = useLayout();
  const isInSight = use(InSight);
  const close = useCallback(
    () => navigation.dispatch(CommonActions.setParams({ task: undefined })),
    [navigation],
  );

  // Folding keeps the task in sight, as a screen of its own.
  useEffect(() => {
    if (hasTwoPanes || !taskId || !isInSight) return;
    close();
    navigation.navigate('Task', { taskId });
  }, [hasTwoPanes, taskId, isInSight, close, navigation]);

  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <PaneContext value={hasTwoPanes ? 'list' : null}>
          <SelectedTask value={taskId}>{children}</SelectedTask>
        </PaneContext>
      </View>
      {hasTwoPanes && (
        <Arrival subject={taskId ?? null} style={styles.detail}>
          <PaneContext value="detail">
            {taskId ? <TaskDetail key={taskId} taskId={taskId} onClose={close} /> : <PickATask />}
          </PaneContext>
        </Arrival>
      )}
    </View>
  );
}
