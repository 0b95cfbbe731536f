import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@overto/domain/limits';
import {
  eventSchema,
  planEvent,
  type Plan,
  type PlannedEvent,
} from '@overto/domain/plan/planEvent';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { DayField } from '../../../components/DateFields/DateFields';
import { ErrorMessage } from '../../../components/Message/Message';
import { ProGate } from '../../../components/ProGate/ProGate';
import { Screen } from '../../../components/Screen/Screen';
import { FormField } from '../../../components/TextField/FormField';
import { useCall } from '../../../hooks/useCall';
import { useToday } from '../../../hooks/useSurroundings';
import { useHasPro } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import { WhereCard } from './WhereCard';

interface Props {
  initial: PlannedEvent;
  onChange(event: PlannedEvent): void;
  onPlanned(plan: Plan): void;
}

export function EventForm({ initial, onChange, onPlanned }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const today = useToday();
  const hasPro = useHasPro();
  const plan = useCall(planEvent);
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: initial,
    resolver: zodResolver(eventSchema),
  });
  const day = useController({ control, name: 'day' });
  const location = useController({ control, name: 'location' });
  const isPast = day.field.value < today;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe, onChange],
  );
  const submit = handleSubmit(event => plan.mutate(event, { onSuccess: onPlanned }));

  return (
    <Screen
      title={t('plan.title')}
      footer={
        hasPro && (
          <>
            <ErrorMessage text={words.failure(plan.error)} />
            <Button
              main
              icon={Sparkles}
              label={t('plan.make')}
              busy={plan.isPending}
              disabled={isPast}
              onPress={() => submit()}
            />
          </>
        )
      }
    >
      <ProGate>
        <Card title={t('plan.what')}>
          <FormField
            multiline
            hideLabel
            control={control}
            name="description"
            max={LIMITS.eventDescription}
            label={t('plan.what')}
            placeholder={t('plan.whatExample')}
          />
        </Card>
        <Card title={t('plan.when')}>
          <DayField label={t('plan.when')} value={day.field.value} onChange={day.field.onChange} />
          <ErrorMessage
            text={isPast ? t('plan.past') : words.problem(day.fieldState.error?.message)}
          />
        </Card>
        <WhereCard
          location={location.field.value}
          error={words.problem(location.fieldState.error?.message, LIMITS.title)}
          onChange={location.field.onChange}
        />
      </ProGate>
    </Screen>
  );
}
