import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DayPicker, TimePicker } from '../../../app/src/device/phone/Pickers';
import { onAndroid } from '../support/platform';

const onChange = jest.fn();
const look = { scheme: 'light', text: '#000', accent: '#000', border: '#000', fill: '#fff' };

test('on iOS, a day goes to the picker and comes back as the same day in any zone', () => {
  render(<DayPicker label="Due" value="2027-03-14" text="March 14" {...{ onChange, look }} />);
  const { value, onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(value.toDateString()).toBe('Sun Mar 14 2027');

  onValueChange({}, new Date(2027, 2, 15, 23, 59));
  onValueChange({}, new Date(2027, 2, 16, 0, 1));
  expect(onChange.mock.calls).toEqual([['2027-03-15'], ['2027-03-16']]);
});

test("on Android, a button that says the time opens the system's dialog", () => {
  onAndroid();
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  render(<TimePicker label="Time" value="02:30" text="2:30 AM" {...{ onChange, look }} />);
  const button = screen.getByRole('button', { name: 'Time, 2:30 AM' });
  expect(button).toHaveStyle({ minHeight: 44 });

  fireEvent.press(button);
  const [{ mode, value, onValueChange }] = open.mock.lastCall;
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 2, 30]);
  onValueChange({}, new Date(2027, 0, 11, 17, 5));
  expect(onChange).toHaveBeenCalledWith('17:05');
});
