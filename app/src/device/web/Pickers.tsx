import type { ClockTime, Day } from '@overto/domain/time/days';
import { useState, type ReactElement } from 'react';
import type { PickerProps } from '../ports';

interface FieldProps extends PickerProps<string> {
  type: 'date' | 'time';
  min?: string;
  max?: string;
}

function Field({ type, min, max, label, value, onChange, look }: FieldProps): ReactElement {
  // A half-typed value, such as the year 0020 on the way to 2027, stays in the field.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <input
      required
      type={type}
      min={min}
      max={max}
      aria-label={label}
      value={unfinished ?? value}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(null)}
      style={{
        boxSizing: 'border-box',
        minHeight: 44,
        maxWidth: '100%',
        padding: '0 12px',
        border: `1px solid ${look.border}`,
        borderRadius: 14,
        font: '500 16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
        color: look.text,
        background: look.fill,
        outlineColor: look.accent,
        accentColor: look.accent,
        colorScheme: look.scheme,
      }}
    />
  );
}

export function DayPicker(props: PickerProps<Day>): ReactElement {
  return <Field {...props} type="date" min="2000-01-01" max="2199-12-31" />;
}

export function TimePicker(props: PickerProps<ClockTime>): ReactElement {
  return <Field {...props} type="time" />;
}
