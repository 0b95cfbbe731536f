import { localDay, localTime, type ClockTime, type Day } from '@overto/domain/time/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { PickerProps } from '../ports';

type FieldProps = PickerProps<Date> & { mode: 'date' | 'time' };

function Field({ mode, label, value, onChange, text, look }: FieldProps): ReactElement {
  const picker = { mode, value, onValueChange: (_: unknown, date: Date) => onChange(date) };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={look.scheme}
        accentColor={look.accent}
        style={styles.control}
      />
    );
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => [
        styles.control,
        styles.button,
        { borderColor: pressed ? look.accent : look.border, backgroundColor: look.fill },
      ]}
    >
      <Text style={[styles.text, { color: look.text }]}>{text}</Text>
    </Pressable>
  );
}

export function DayPicker({ value, onChange, ...field }: PickerProps<Day>): ReactElement {
  return (
    <Field
      {...field}
      mode="date"
      // Noon exists on every day; where clocks change at night, midnight may not.
      value={dayjs(`${value}T12:00`).toDate()}
      onChange={date => onChange(localDay(date.getTime()))}
    />
  );
}

export function TimePicker({ value, onChange, ...field }: PickerProps<ClockTime>): ReactElement {
  return (
    <Field
      {...field}
      mode="time"
      // A day on which no clock changed, so that every time exists.
      value={dayjs(`2025-01-15T${value}`).toDate()}
      onChange={date => onChange(localTime(date.getTime()))}
    />
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 44 },
  button: { justifyContent: 'center', paddingHorizontal: 12, borderWidth: 1, borderRadius: 14 },
  text: { fontSize: 16, fontWeight: '600' },
});
