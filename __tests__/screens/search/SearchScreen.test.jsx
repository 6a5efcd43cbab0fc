import { act, fireEvent, screen } from '@testing-library/react-native';

import { SearchScreen } from '../../../src/screens/search/SearchScreen';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildPage, buildRecord, buildReferral } from '../../support/factories';
import { renderScreen } from '../../support/renderWithProviders';

const SEARCH_ROUTE = 'POST /referrals/search';

const typeQuery = text =>
  act(async () => fireEvent.changeText(screen.getByRole('searchbox'), text));

async function renderSearch(options) {
  const runtime = await createTestRuntime(options);
  runtime.server.setResponse(SEARCH_ROUTE, buildPage([]));
  await renderScreen(SearchScreen, runtime);
  return runtime;
}

test.each([
  ['v', ''],
  [' v ', ''],
  [' va ', 'va'],
])('typing "%s" searches for "%s"', async (text, expectedQuery) => {
  const { server } = await renderSearch();

  await typeQuery(text);

  expect(server.getRequests(SEARCH_ROUTE).pop().body.query).toBe(expectedQuery);
});

test('a slow earlier response does not replace a later one', async () => {
  const { server } = await renderSearch();
  const resolveEarlier = server.deferResponse(SEARCH_ROUTE);
  await typeQuery('ok');
  server.setResponse(
    SEARCH_ROUTE,
    buildPage([buildReferral({ patientLast: 'Okafor' })]),
  );
  await typeQuery('oka');

  await act(async () =>
    resolveEarlier(buildPage([buildReferral({ patientLast: 'Brooks' })])),
  );

  expect(screen.getAllByText(/Okafor|Brooks/)).toEqual([
    screen.getByText('Okafor'),
  ]);
});

test('searches the cache while offline', async () => {
  const records = ['Okafor', 'Brooks'].map(patientLast =>
    buildRecord({ referral: { patientLast } }),
  );
  await renderSearch({ records, isOnline: false });

  await typeQuery('brooks');

  expect(screen.getAllByText(/Okafor|Brooks/)).toEqual([
    screen.getByText('Brooks'),
  ]);
});

test('an empty search cannot be saved', async () => {
  await renderSearch();

  expect(screen.getByRole('button', { name: 'Save view' })).toBeDisabled();
});
