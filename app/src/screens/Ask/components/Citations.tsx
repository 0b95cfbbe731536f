import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon/Icon';
import { TaskCitation } from '../../../components/TaskRow/TaskCitation';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useTaskLookup } from '../../../hooks/useTaskLookup';
import { SIZE } from '../../../theme/tokens';
import { useStyles } from '../Ask.styles';

const AT_FIRST = 3;
const PAGE = 25;

function Citation({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const task = useTaskLookup(id);
  return (
    <TaskCitation id={id} title={typeof task === 'string' ? t(`ask.cited.${task}`) : task.title} />
  );
}

export function Citations({
  taskIds,
  isFolded,
}: {
  taskIds: string[];
  isFolded: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(0);
  // "Show 1 more" would take as much room as the task itself.
  const usual = taskIds.length === AT_FIRST + 1 ? taskIds.length : AT_FIRST;
  const shown = unfolded || (isFolded ? 0 : usual);
  const count = taskIds.length - shown;
  const more = count > PAGE ? 'ask.showSome' : 'ask.showMore';
  return (
    <>
      {taskIds.slice(0, shown).map(id => (
        <Citation key={id} id={id} />
      ))}
      {count > 0 && (
        <Touchable style={styles.more} onPress={() => setUnfolded(shown + PAGE)}>
          <Text variant="label" ink="accent">
            {t(shown === 0 ? 'ask.show' : more, { count })}
          </Text>
          <Icon of={ChevronDown} ink="accent" size={SIZE.smallIcon} />
        </Touchable>
      )}
    </>
  );
}
