import type { ClockTime, Day } from '@overto/domain/time/days';
import type { ReactElement } from 'react';
import type { PickerProps } from '../../device/ports';
import { usePorts } from '../../hooks/usePorts';
import { useWords } from '../../hooks/useWords';
import { useTheme } from '../../theme/theme';

type Props<Value> = Omit<PickerProps<Value>, 'text' | 'look'>;

function useLook(): PickerProps<never>['look'] {
  const { scheme, colors } = useTheme();
  return {
    scheme,
    text: colors.text,
    accent: colors.accent,
    border: colors.border,
    fill: colors.page,
  };
}

export function DayField(props: Props<Day>): ReactElement {
  const { DayPicker } = usePorts();
  return <DayPicker {...props} text={useWords().date(props.value, 'withYear')} look={useLook()} />;
}

export function TimeField(props: Props<ClockTime>): ReactElement {
  const { TimePicker } = usePorts();
  return <TimePicker {...props} text={useWords().time(props.value)} look={useLook()} />;
}
