import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, useToast } from '../../../src/components/common';
import { TOAST_DURATION_MS } from '../../../src/components/common/ToastProvider';
import { renderWithOverlays } from '../../support/renderWithOverlays';

function ToastButton({ toast }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

function renderToast(toast) {
  renderWithOverlays(<ToastButton toast={toast} />);
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('hides a toast after its duration', () => {
  renderToast({ message: 'Saved' });

  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('restarts the duration when a toast is shown again', () => {
  renderToast({ message: 'Saved' });
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  act(() => jest.advanceTimersByTime(TOAST_DURATION_MS - 1));

  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
});

test('Dismiss hides a toast', () => {
  renderToast({ message: 'Saved' });

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByRole('alert')).toBeNull();
});
