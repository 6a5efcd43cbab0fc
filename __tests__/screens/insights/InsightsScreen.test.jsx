import { screen, userEvent } from '@testing-library/react-native';

import { InsightsScreen } from '../../../src/screens/insights/InsightsScreen';
import { insightsReceived } from '../../../src/store/insightsSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import { renderScreen } from '../../support/renderWithProviders';

const CONVERSION = {
  referralCount: 5,
  admittedCount: 1,
  duplicateCount: 1,
  conversionRate: 0.25,
};

const buildInsights = overrides => ({
  ...CONVERSION,
  days: 30,
  daily: [
    { date: '2026-03-01', count: 0 },
    { date: '2026-03-02', count: 4 },
    { date: '2026-03-03', count: 1 },
  ],
  funnel: [
    { status: 'new', count: 5 },
    { status: 'admitted', count: 1 },
  ],
  firstAction: { medianSeconds: 720, p90Seconds: 3900, count: 4 },
  sources: [{ ...CONVERSION, sourceFacility: 'Lakeside Rehab' }],
  losses: [
    { reasonCode: 'duplicate', count: 1 },
    { reasonCode: null, count: 1 },
  ],
  ...overrides,
});

async function openInsights(overrides) {
  const runtime = await createTestRuntime();
  runtime.server.setResponse('GET /insights', ({ params }) =>
    buildInsights({ ...params, ...overrides }),
  );
  return { ...runtime, ...(await renderScreen(InsightsScreen, runtime)) };
}

test.each([
  'Conversion: 25%',
  'Lost: 2',
  'Admitted, 1 · 20%',
  /^Median, 12m/,
  /^90th percentile, 1h 5m/,
  'Lakeside Rehab, 25%, 1 of 4 admitted · 1 duplicate left out',
  'No category chosen, 1',
])('has the text equivalent %s', async label => {
  await openInsights();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('lists the daily counts on request', async () => {
  await openInsights();

  await userEvent.press(
    screen.getByRole('button', { name: 'Show daily counts' }),
  );

  expect(screen.getByLabelText(/^Mar 2.*, 4$/)).toBeOnTheScreen();
});

test('requests the chosen period', async () => {
  const { server } = await openInsights();

  await userEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(server.getRequests('GET /insights').at(-1).params).toEqual({
    days: 7,
  });
});

test("opens a source's referrals for the period's dates", async () => {
  const { onNavigate } = await openInsights();

  await userEvent.press(screen.getByRole('button', { name: /Lakeside Rehab/ }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Search',
    params: {
      filters: {
        sourceFacility: 'Lakeside Rehab',
        from: '2026-03-01',
        to: '2026-03-03',
      },
    },
  });
});

test.each([
  [{ referralCount: 0 }, 'No referrals in the last 30 days'],
  [{ losses: [] }, /was declined or cancelled/],
  [
    { firstAction: { medianSeconds: null, p90Seconds: null, count: 0 } },
    /has been picked up yet/,
  ],
])('explains %j', async (overrides, expectedText) => {
  await openInsights(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the last figures offline', async () => {
  const runtime = await createTestRuntime({ isOnline: false });
  runtime.store.dispatch(insightsReceived(buildInsights()));

  await renderScreen(InsightsScreen, runtime);

  expect(screen.getByText('5 referrals')).toBeOnTheScreen();
});

test('offers Retry when the request fails', async () => {
  await renderScreen(InsightsScreen, await createTestRuntime());

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
