import { COLUMNS, type Board } from '@overto/domain/groups/board';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout/Layout';
import { Gutters } from '../../../components/Screen/Screen';
import { Eyebrow } from '../../../components/Section/Section';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { SelectedTask } from '../../../hooks/useOpenTask';
import { useStyles } from '../Groups.styles';
import { BoardColumn } from './BoardColumn';

export function ColumnsSideBySide({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row fill gap="none" style={styles.columns}>
      {COLUMNS.map(name => (
        <Column key={name} fill gap="s" role="group" aria-label={t(`lists.filters.${name}`)}>
          <Gutters>
            <Eyebrow>
              {t(`lists.filters.${name}`)} · {board[name].length}
            </Eyebrow>
          </Gutters>
          <BoardColumn name={name} tasks={board[name]} />
        </Column>
      ))}
    </Row>
  );
}

/** All three counts, over one column at a time. It starts on the column of the task that is open. */
export function ColumnsInTurn({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openId = use(SelectedTask);
  const [shown, show] = useState(
    () => COLUMNS.find(name => board[name].some(({ id }) => id === openId)) ?? 'Open',
  );
  return (
    <>
      <Gutters>
        <Row
          gap="none"
          role="group"
          aria-label={t('groups.board.columns')}
          style={styles.columnTabs}
        >
          {COLUMNS.map(name => {
            const isShown = name === shown;
            const label = t(`lists.filters.${name}`);
            return (
              <Touchable
                key={name}
                aria-label={`${board[name].length} ${label}`}
                selected={isShown}
                style={[styles.columnTab, isShown && styles.shownTab]}
                onPress={() => show(name)}
              >
                <Text centred variant="section" ink={isShown ? 'onAccent' : 'text'}>
                  {board[name].length}
                </Text>
                <Text centred variant="tag" ink={isShown ? 'onAccent' : 'muted'}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </Gutters>
      <BoardColumn key={shown} name={shown} tasks={board[shown]} />
    </>
  );
}
