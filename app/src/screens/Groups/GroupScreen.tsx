import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { GoneScreen } from '../../components/GoneScreen/GoneScreen';
import { TwoPanes } from '../../components/TwoPanes/TwoPanes';
import { useGroup } from '../../hooks/useGroup';
import { PaneContext } from '../../hooks/useOpenTask';
import { useLayout } from '../../hooks/useSurroundings';
import type { ScreenProps } from '../../routes';
import { GroupBoard } from './components/GroupBoard';

const THREE_COLUMN_WIDTH = 1_200;

export function GroupScreen({ route: { params } }: ScreenProps<'Group'>): ReactElement {
  const group = useGroup(params.groupId);
  const { hasTwoPanes } = useLayout();
  const { width } = useWindowDimensions();
  if (!group) return <GoneScreen area="Groups" />;

  // Three columns take the room of both panes, until a task is opened.
  return width >= THREE_COLUMN_WIDTH && !params.task ? (
    <PaneContext value={hasTwoPanes ? 'list' : null}>
      <GroupBoard isWide group={group} />
    </PaneContext>
  ) : (
    <TwoPanes>
      <GroupBoard group={group} />
    </TwoPanes>
  );
}
