import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { SearchScreen } from '../../../src/screens/search/SearchScreen';
import { createTestRuntime } from '../../support/createTestRuntime';
import { BRANCH, buildPage, TEAMMATE, USER } from '../../support/factories';
import { pressButton, pressRadio } from '../../support/interactions';
import { renderScreen } from '../../support/renderWithProviders';

const SEARCH_ROUTE = 'POST /referrals/search';

let server;

const getLastSearch = () => server.getRequests(SEARCH_ROUTE).pop().body;
const pressCheckbox = name =>
  userEvent.press(screen.getByRole('checkbox', { name }));

beforeEach(async () => {
  const runtime = await createTestRuntime();
  server = runtime.server;
  server.setResponse(SEARCH_ROUTE, buildPage([]));
  await renderScreen(SearchScreen, runtime);
});

test('filters by several statuses', async () => {
  await pressButton('Status');

  await pressCheckbox('New');
  await pressCheckbox('Accepted');

  expect(getLastSearch().filters).toEqual({ statuses: ['new', 'accepted'] });
});

test('Reset clears a filter', async () => {
  await pressButton('Status');
  await pressCheckbox('New');

  await pressButton('Reset');

  expect(getLastSearch().filters).toEqual({ statuses: [] });
});

test('filters by branch', async () => {
  await pressButton('Branch');

  await pressCheckbox(BRANCH.name);

  expect(getLastSearch().filters).toEqual({ branchIds: [BRANCH.id] });
});

test.each([
  ['Assigned to me', USER.id],
  ['Unassigned', 'unassigned'],
])('filters by "%s"', async (label, assigneeId) => {
  await pressButton('Assignee');

  await pressRadio(label);

  expect(getLastSearch().filters).toEqual({ assigneeId });
});

test('filters by a teammate', async () => {
  await pressButton('Assignee');

  await act(async () =>
    fireEvent(screen.getByLabelText('Teammate'), 'valueChange', TEAMMATE.id),
  );

  expect(getLastSearch().filters).toEqual({ assigneeId: TEAMMATE.id });
});

test.each([
  [/^From/, 'from'],
  [/^To(?!day)/, 'to'],
])('the date under %s sets the filter "%s"', async (rowName, filterName) => {
  await pressButton('Received');
  await pressButton(rowName);

  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'change', '2026-03-02'),
  );

  expect(getLastSearch().filters).toEqual({ [filterName]: '2026-03-02' });
});

test('sorts by the chosen order', async () => {
  await pressButton('Sort');

  await pressRadio(/Oldest/);

  expect(getLastSearch().sort).toBe('oldest');
});
