import { reportAsText, type Report } from '@overto/domain/writers/report';
import { writeReport } from '@overto/domain/writers/writeReport';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ErrorMessage, Message } from '../../components/Message/Message';
import { ProGate } from '../../components/ProGate/ProGate';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useCall } from '../../hooks/useCall';
import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useSurroundings';
import { useHasPro } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { lastPeriod, PeriodCard, type Period } from './components/PeriodCard';
import { ReviewEditor } from './components/ReviewEditor';

function NewReview({ onWritten }: { onWritten(text: string): void }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const hasPro = useHasPro();
  const [period, setPeriod] = useState(lastPeriod(useToday()));
  const review = useCall(writeReport);
  const isBackwards = period.from > period.to;

  function onSuccess(report: Report): void {
    if (report.sections.length > 0)
      onWritten(reportAsText(report, count => t('writers.andMore', { count })));
  }

  function changePeriod(next: Period): void {
    review.reset();
    setPeriod(next);
  }

  const footer = (
    <>
      <ErrorMessage
        text={isBackwards ? t('writers.review.backwards') : words.failure(review.error)}
      />
      {review.data && (
        <Message
          role="status"
          icon={Info}
          text={`${review.data.overview} ${t('writers.review.widen')}`}
        />
      )}
      <Button
        main
        icon={Sparkles}
        label={t('writers.review.write')}
        busy={review.isPending}
        disabled={isBackwards}
        onPress={() => review.mutate({ kind: 'review', ...period }, { onSuccess })}
      />
    </>
  );

  return (
    <Screen title={t('writers.review.title')} footer={hasPro && footer}>
      <ProGate>
        <Text ink="muted">{t('writers.review.intro')}</Text>
        <PeriodCard period={period} onChange={changePeriod} />
      </ProGate>
    </Screen>
  );
}

/** The draft stays on the device, so it outlasts the screen, the connection and Pro. */
export function ReviewScreen(): ReactElement {
  const [draft, setDraft] = useDraft<{ text: string } | null>('review', null);
  const keep = (text: string): void => setDraft({ text });
  return draft ? (
    <ReviewEditor text={draft.text} onChange={keep} onDiscard={() => setDraft(null)} />
  ) : (
    <NewReview onWritten={keep} />
  );
}
