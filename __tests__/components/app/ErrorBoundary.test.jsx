import { screen, userEvent } from '@testing-library/react-native';

import { ErrorBoundary } from '../../../src/components/app/ErrorBoundary';
import { Text } from '../../../src/components/common';
import { createTestRuntime } from '../../support/createTestRuntime';
import { renderWithProviders } from '../../support/renderWithProviders';

test('a restart renders the content again after a crash', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    await createTestRuntime(),
  );
  Content.mockReturnValue(<Text>Inbox</Text>);

  await userEvent.press(
    screen.getByRole('button', { name: 'Restart Porchlight' }),
  );

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
});
