import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../jest/interactions';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PROPS = {
  title: 'Preferred date',
  value: '2027-08-19',
  minimumDate: '2027-08-18',
  maximumDate: '2027-10-17',
  onSelect: jest.fn(),
  onClose: jest.fn(),
};

function getCalendarOptions() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.root.findByType('DateTimePicker').props;
}

beforeEach(() => {
  render(<DatePicker {...PROPS} />);
});

test('the calendar receives the same days in the time zone of the phone', () => {
  expect(getCalendarOptions()).toMatchObject({
    value: new Date(2027, 7, 19),
    minimumDate: new Date(2027, 7, 18),
    maximumDate: new Date(2027, 9, 17),
  });
});

test('the chosen day is not shifted to its date in UTC', () => {
  getCalendarOptions().onValueChange({}, new Date(2027, 7, 18, 23, 30));

  expect(PROPS.onSelect).toHaveBeenCalledWith('2027-08-18');
});

if (Platform.OS === 'android') {
  test('dismissing the dialog closes the picker', () => {
    getCalendarOptions().onDismiss();

    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
  });

  test('a second render opens no second dialog', () => {
    screen.rerender(<DatePicker {...PROPS} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test('leaving the sheet closes the picker', async () => {
    await pressButton('Go back');

    expect(PROPS.onClose).toHaveBeenCalledTimes(1);
  });
}
