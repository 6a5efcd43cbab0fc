import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  Button,
  CodeField,
  Field,
  ProgressBar,
  SearchField,
  SwitchRow,
} from '../../../src/components/common';

describe('Button', () => {
  test.each(['isPending', 'disabled'])(
    'ignores a press while %s',
    async propName => {
      const onPress = jest.fn();
      render(
        <Button label="Save" onPress={onPress} {...{ [propName]: true }} />,
      );

      await userEvent.press(screen.getByRole('button', { name: 'Save' }));

      expect(onPress).not.toHaveBeenCalled();
    },
  );

  test.each([
    [true, 1],
    [false, 0],
  ])('with disabled=%s shows %i reasons', (disabled, expectedCount) => {
    render(
      <Button label="Save" disabled={disabled} disabledReason="Offline" />,
    );

    expect(screen.queryAllByText('Offline')).toHaveLength(expectedCount);
  });
});

describe('CodeField', () => {
  test.each(['123456', '123 456', ' 123-456\n', 'Your code is 123456.'])(
    'completes with the digits of %j',
    text => {
      const onComplete = jest.fn();
      render(
        <CodeField value="" onChangeText={jest.fn()} onComplete={onComplete} />,
      );

      fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);

      expect(onComplete).toHaveBeenCalledWith('123456');
    },
  );

  test.each([
    ['1234', '12345'],
    ['123456', '1234567'],
  ])('does not complete when %s becomes %s', (value, text) => {
    const onComplete = jest.fn();
    render(
      <CodeField
        value={value}
        onChangeText={jest.fn()}
        onComplete={onComplete}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);

    expect(onComplete).not.toHaveBeenCalled();
  });
});

describe('Field', () => {
  test('shows its error as an alert', () => {
    render(<Field label="Email" value="" error="Enter your work email." />);

    expect(
      screen.getByRole('alert', { name: 'Enter your work email.' }),
    ).toBeOnTheScreen();
  });

  test('counts the characters of multiline text', () => {
    render(<Field label="Note" value="Call" multiline maxLength={2000} />);

    expect(screen.getByText('4 / 2,000')).toBeOnTheScreen();
  });

  test('reverts text that the caller does not store', () => {
    render(<Field label="Page" value="3" onChangeText={jest.fn()} />);

    fireEvent.changeText(screen.getByLabelText('Page'), '3x');

    expect(screen.getByLabelText('Page')).toHaveDisplayValue('3');
  });
});

test('SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  render(
    <SearchField label="Search" value="oka" onChangeText={onChangeText} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('SwitchRow reports the opposite value', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow label="Mentions" value onValueChange={onValueChange} />);

  await userEvent.press(
    screen.getByRole('switch', { name: 'Mentions', checked: true }),
  );

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('ProgressBar limits progress to 100 percent', () => {
  render(<ProgressBar label="Upload" progress={1.2} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 100,
  });
});
