import type { Draft } from '@overto/domain/ask/ask';
import type { DraftFate } from '@overto/domain/ask/conversation';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar/Avatar';
import { Button } from '../../../components/Button/Button';
import { Column, Row } from '../../../components/Layout/Layout';
import { Message } from '../../../components/Message/Message';
import { Text } from '../../../components/Text/Text';
import { useWords } from '../../../hooks/useWords';
import { useStyles } from '../Ask.styles';
import { useConfirmation } from '../useConfirmation';

interface Props {
  draft: Exclude<Draft, { type: 'checkIn' }>;
  taskIds: string[];
  fate: DraftFate | undefined;
  onSettle(fate: DraftFate): void;
}

type HandOff = Extract<Draft, { type: 'handOff' }>;

function Preview({
  draft: { title, due },
  name,
}: {
  draft: HandOff;
  name: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const byline = compact([name, due && t('dates.due', { when: words.due(due) })]).join(' · ');
  return (
    <Row gap="row" style={useStyles().draft}>
      {name !== undefined && <Avatar name={name} size={32} />}
      <Column fill gap="none">
        <Text variant="label">{title}</Text>
        {byline !== '' && (
          <Text variant="meta" ink="muted">
            {byline}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** What Ask proposes. Only its button changes anything, and only once. */
export function DraftView({ draft, taskIds, fate, onSettle }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { assignee, label, confirm } = useConfirmation(draft, taskIds);

  function edit({ title, personId, due }: HandOff): void {
    onSettle('movedOn');
    navigation.navigate('NewTask', {
      text: title,
      personId: personId ?? undefined,
      day: due?.day,
      time: due?.time ?? undefined,
    });
  }

  return (
    <>
      {draft.type === 'handOff' && draft.title !== '' && (
        <Preview draft={draft} name={assignee?.name} />
      )}
      {fate ? (
        <Message
          role="status"
          icon={fate === 'dismissed' ? Minus : Check}
          text={t(`ask.draft.${fate}`)}
        />
      ) : (
        <Row wrap gap="snug" style={styles.actions}>
          {confirm && (
            <Button
              kind={draft.type === 'cancel' ? 'danger' : 'primary'}
              label={label}
              onPress={() => {
                onSettle('confirmed');
                confirm();
              }}
            />
          )}
          {draft.type === 'handOff' ? (
            <Button
              kind={confirm ? 'secondary' : 'primary'}
              label={t(confirm ? 'ask.draft.edit' : 'ask.draft.complete')}
              onPress={() => edit(draft)}
            />
          ) : (
            <Button kind="quiet" label={t('common.notNow')} onPress={() => onSettle('dismissed')} />
          )}
        </Row>
      )}
    </>
  );
}
