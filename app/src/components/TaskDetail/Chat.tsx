import type { ChatMessage } from '@overto/domain/tasks/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useWords } from '../../hooks/useWords';
import { Bubble } from '../Bubble/Bubble';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Latest } from './Latest';
import { Moment } from './Moment';

export function Chat({
  messages,
  read,
}: {
  messages: ChatMessage[];
  read(text: string): string;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { id } = useSession().account;
  if (messages.length === 0) return <Text ink="muted">{t('task.noChat')}</Text>;
  return (
    <Column gap="s" role="log">
      <Latest items={messages}>
        {message => {
          const mine = message.authorId === id;
          return (
            <Bubble key={message.id} mine={mine}>
              <Row>
                <Text variant="meta" bold ink={mine ? 'onAccent' : 'text'}>
                  {mine ? t('common.you') : words.name(message.authorName)}
                </Text>
                <Moment of={message} ink={mine ? 'onAccent' : 'muted'} />
              </Row>
              <Text selectable ink={mine ? 'onAccent' : 'text'}>
                {read(message.text)}
              </Text>
            </Bubble>
          );
        }}
      </Latest>
    </Column>
  );
}
