import type { DueDate } from '@overto/domain/tasks/due';
import { deviceCalendar } from '@overto/domain/time/calendar';
import { addDays, startOfWeek, type Day } from '@overto/domain/time/days';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useRoom, useToday } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Chip } from '../Chip/Chip';
import { Column, Row } from '../Layout/Layout';
import { Message } from '../Message/Message';
import { DayField, TimeField } from './DateFields';

const USUAL_TIME = '17:00';

interface Props {
  value: DueDate | null;
  /** The first day to suggest, if later than today. */
  from?: Day;
  dayOnly?: boolean;
  onChange(due: DueDate | null): void;
}

/** Two days in a row, then the Friday or Monday that follows them. */
function suggestionsFrom(first: Day): Day[] {
  const second = addDays(first, 1);
  const landmarks = [4, 7, 11].map(offset => addDays(startOfWeek(first), offset));
  return [first, second, ...landmarks.filter(day => day > second).slice(0, 1)];
}

/** A few likely days, and the system's picker for any other. Tapping the chosen day clears it. */
export function DueChooser({ value, from = '', dayOnly, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const first = from > today ? from : today;
  const suggested = suggestionsFrom(first).slice(0, useRoom().isNarrow ? 2 : 3);
  const days =
    value && !suggested.includes(value.day) ? [...suggested.slice(0, -1), value.day] : suggested;
  const time = value?.time ?? null;
  const now = useNow();
  const isPast = value !== null && deviceCalendar.instantOf(value.day, time, '') < now;

  function togglePicker(): void {
    if (!value) onChange({ day: first, time });
    setPicking(!value || !isPicking);
  }

  return (
    <Column>
      <Row wrap gap="snug">
        {days.map(day => (
          <Chip
            key={day}
            label={words.dueLabel({ day, time: day === value?.day ? time : null })}
            selected={day === value?.day}
            onPress={() => onChange(day === value?.day ? null : { day, time })}
          />
        ))}
        <IconButton
          kind="outlined"
          icon={Calendar}
          label={t('form.pickDate')}
          aria-expanded={isPicking}
          onPress={togglePicker}
        />
      </Row>
      {isPicking && value && (
        <Row wrap>
          <DayField
            label={t('form.day')}
            value={value.day}
            onChange={day => onChange({ day, time })}
          />
          {time !== null && (
            <TimeField
              label={t('form.time')}
              value={time}
              onChange={next => onChange({ day: value.day, time: next })}
            />
          )}
          {!dayOnly && (
            <Button
              kind="quiet"
              icon={Clock}
              label={t(time ? 'form.noTime' : 'form.addTime')}
              onPress={() => onChange({ day: value.day, time: time ? null : USUAL_TIME })}
            />
          )}
          {!dayOnly && (
            <Button kind="quiet" label={t('form.noDate')} onPress={() => onChange(null)} />
          )}
        </Row>
      )}
      {isPast && <Message icon={Clock} ink="quiet" text={t('form.past')} />}
    </Column>
  );
}
