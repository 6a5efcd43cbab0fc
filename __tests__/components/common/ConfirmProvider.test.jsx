import { screen, userEvent } from '@testing-library/react-native';
import { Button, Sheet, useConfirm } from '../../../src/components/common';
import { renderWithOverlays } from '../../support/renderWithOverlays';

function DeleteButton({ onAnswer = jest.fn(), requestCount = 1 }) {
  const confirm = useConfirm();
  function requestConfirmations() {
    for (let index = 0; index < requestCount; index += 1) {
      confirm({ title: 'Delete this view?', confirmLabel: 'Delete' }).then(
        onAnswer,
      );
    }
  }
  return <Button label="Start" onPress={requestConfirmations} />;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  renderWithOverlays(<DeleteButton onAnswer={onAnswer} />);
  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('a second request resolves the first to false', async () => {
  const onAnswer = jest.fn();
  renderWithOverlays(<DeleteButton onAnswer={onAnswer} requestCount={2} />);

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(onAnswer.mock.calls).toEqual([[false]]);
});

test('hides the sheet that opened it from screen readers', async () => {
  renderWithOverlays(
    <Sheet visible title="Menu" onClose={jest.fn()}>
      <DeleteButton />
    </Sheet>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Delete this view?');
});
