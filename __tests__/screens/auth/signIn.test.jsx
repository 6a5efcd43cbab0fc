import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { launchRuntime } from '../../support/createTestRuntime';
import { USER } from '../../support/factories';
import { renderApp } from '../../support/renderWithProviders';

let server;

const getCodeField = () => screen.getByLabelText('Verification code');
const enterCode = () =>
  act(async () => fireEvent.changeText(getCodeField(), '123456'));

async function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

beforeEach(async () => {
  const runtime = await launchRuntime();
  server = runtime.server;
  server.setResponse('POST /auth/code', { resendAfterSeconds: 60 });
  await renderApp(runtime);
});

test.each(['', 'dana', 'dana@cedarvalley', 'da na@cedarvalley.example'])(
  'refuses the email "%s"',
  async email => {
    await submitEmail(email);

    expect(screen.getByText(/Enter an email like/)).toBeOnTheScreen();
  },
);

test('ignores spaces around the email', async () => {
  await submitEmail(` ${USER.email} `);

  expect(server.getRequests('POST /auth/code')[0].body.email).toBe(USER.email);
});

test('continues to Code Entry when a code was just sent', async () => {
  server.setError('POST /auth/code', 429, {
    code: 'resend_too_soon',
    retryAfterSeconds: 42,
  });

  await submitEmail(USER.email);

  expect(screen.getByText(/Resend code in 0:4\d/)).toBeOnTheScreen();
});

test('a wrong code shows the attempts remaining', async () => {
  server.setError('POST /auth/verify', 400, {
    code: 'invalid_code',
    attemptsRemaining: 1,
  });
  await submitEmail(USER.email);

  await enterCode();

  expect(screen.getByText(/1 attempt left/)).toBeOnTheScreen();
});

test('a connection failure keeps the code for another try', async () => {
  await submitEmail(USER.email);

  await enterCode();

  expect(getCodeField()).toHaveDisplayValue('123456');
});

test('a resend accepts input again after the code expired', async () => {
  server.setResponse('POST /auth/code', { resendAfterSeconds: 0 });
  server.setError('POST /auth/verify', 400, { code: 'code_expired' });
  await submitEmail(USER.email);
  await enterCode();

  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(getCodeField()).toBeEnabled();
});

describe('the resend timer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    [59, 0],
    [61, 1],
  ])('after %i s offers %i Resend buttons', async (seconds, buttonCount) => {
    await submitEmail(USER.email);

    await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

    expect(
      screen.queryAllByRole('button', { name: 'Resend code' }),
    ).toHaveLength(buttonCount);
  });
});
