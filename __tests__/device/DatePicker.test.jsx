import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../../src/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getPickerProps = () => DateTimePicker.mock.lastCall[0];

function renderPicker(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(<DatePicker value="2027-01-05" onChange={onChange} {...props} />);
  return onChange;
}

test('opens on the local date of `value`', () => {
  renderPicker('android');

  expect(getPickerProps().value).toEqual(new Date(2027, 0, 5));
});

test('opens on `minimumDate` when `value` is earlier', () => {
  renderPicker('android', { minimumDate: '2027-02-01' });

  expect(getPickerProps().value).toEqual(new Date(2027, 1, 1));
});

test('reports the local date on Android', () => {
  const onChange = renderPicker('android');

  getPickerProps().onValueChange({}, new Date(2027, 0, 9, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-09');
});

test('keeps its handlers across renders on Android', () => {
  renderPicker('android');
  const { onValueChange, onDismiss } = getPickerProps();

  screen.rerender(
    <DatePicker
      value="2027-01-05"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
    />,
  );

  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
});

test('reports only the confirmed date on iOS', async () => {
  const onChange = renderPicker('ios');
  act(() => getPickerProps().onValueChange({}, new Date(2027, 2, 5)));

  await userEvent.press(screen.getByRole('button', { name: 'Use this date' }));

  expect(onChange.mock.calls).toEqual([['2027-03-05']]);
});
