import { prepareText } from '@overto/domain/delivery/prepareText';
import { LIMITS } from '@overto/domain/limits';
import { writtenAddress } from '@overto/domain/people/writtenAddress';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswer } from '../../hooks/useCall';
import { usePorts } from '../../hooks/usePorts';
import { useSession } from '../../hooks/useSession';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/toast';
import type { OwnText as OwnTextSheet } from '../../store/sheet';
import { Bubble } from '../Bubble/Bubble';
import { Button } from '../Button/Button';
import { Loading } from '../EmptyState/EmptyState';
import { ErrorMessage } from '../Message/Message';
import { Text } from '../Text/Text';

/** With no gateway, a text goes out through the user's own Messages app, or their clipboard. */
export function OwnText({
  text: { personId, name, ...sheet },
  close,
}: {
  text: OwnTextSheet;
  close(): void;
}): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { sync } = useSession();
  const { composeText, copy } = usePorts().sharing;
  const taskIds = sheet.taskIds.slice(0, LIMITS.commandsPerCall);
  const { data, error, isFetching, refetch } = useAnswer(prepareText, { personId, taskIds });
  const share = useMutation({
    mutationFn: (handOver: () => Promise<void>) => handOver(),
    onSuccess() {
      // A task taken off this person has no message of theirs to mark.
      const theirs = taskIds.filter(id => sync.view.tasks.get(id)?.assigneePersonId === personId);
      sync.submit(...theirs.map(taskId => ({ type: 'markShared', taskId }) as const));
      close();
    },
  });

  if (isFetching) return <Loading />;
  if (!data) {
    return (
      <>
        <ErrorMessage text={words.failure(error)} />
        <Button main label={t('common.retry')} onPress={refetch} />
      </>
    );
  }
  const copyText = (): Promise<void> =>
    copy(data.text).then(() =>
      toast(
        t('task.text.copied', {
          to: data.to ? writtenAddress({ email: null, phone: data.to }) : name,
        }),
      ),
    );
  return (
    <>
      <Text ink="muted">{t('task.text.body', { name })}</Text>
      <Bubble mine wide>
        <Text selectable ink="onAccent">
          {data.text}
        </Text>
      </Bubble>
      <ErrorMessage text={share.isError ? t('task.text.failed') : undefined} />
      {composeText && (
        <Button
          main
          icon={MessageCircle}
          label={t('task.text.open')}
          onPress={() => share.mutate(() => composeText(data.to ?? '', data.text))}
        />
      )}
      <Button
        main
        kind={composeText ? 'secondary' : 'primary'}
        icon={Copy}
        label={t('task.text.copy')}
        onPress={() => share.mutate(copyText)}
      />
    </>
  );
}
