import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { SavedViewsScreen } from '../../../src/screens/search/SavedViewsScreen';
import {
  selectSavedViews,
  viewsReceived,
} from '../../../src/store/search/savedViewsSlice';
import { EMPTY_SEARCH } from '../../../src/utils/search/filters';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildId, buildPage } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderWithProviders';

const FIRST = {
  ...EMPTY_SEARCH,
  id: buildId(),
  name: 'First',
  isDefault: true,
};
const SECOND = { ...FIRST, id: buildId(), name: 'Second', isDefault: false };

let runtime;

const getViews = () => selectSavedViews(runtime.store.getState());
const moveSecondUp = () =>
  act(async () =>
    fireEvent(
      screen.getByRole('button', { name: 'Reorder Second' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'moveUp' } },
    ),
  );

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.server.setResponse('GET /saved-views', buildPage([FIRST, SECOND]));
  await renderScreen(SavedViewsScreen, runtime);
});

test('a screen reader can reorder views', async () => {
  runtime.server.setResponse('PUT /saved-views/order', {});

  await moveSecondUp();

  expect(getViews()).toEqual([SECOND, FIRST]);
});

test('a reorder that fails is undone', async () => {
  await moveSecondUp();

  expect(getViews()).toEqual([FIRST, SECOND]);
});

test('a new default replaces the old one', async () => {
  runtime.server.setResponse(`PATCH /saved-views/${SECOND.id}`, {
    ...SECOND,
    isDefault: true,
  });

  await pressButton('Options for Second');
  await pressButton(/Set as default/);

  expect(getViews().map(view => view.isDefault)).toEqual([false, true]);
});

test('Cancel keeps a view that was about to be deleted', async () => {
  runtime.server.setResponse(`DELETE /saved-views/${SECOND.id}`, '');

  await pressButton('Options for Second');
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(getViews()).toHaveLength(2);
});

test('dismissing a typed name asks before discarding it', async () => {
  await pressButton('Options for Second');
  await pressButton('Rename');
  await userEvent.type(screen.getByLabelText('View name'), ' shift');

  fireEvent(screen.getByLabelText('Rename view'), 'accessibilityEscape');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('View name')).toHaveDisplayValue('Second shift');
});

test.each([
  [{ assigneeId: buildId() }, 'Former teammate'],
  [{ branchIds: [buildId()] }, 'Former branch'],
])('a view with the stale filter %j reads "%s"', async (filters, summary) => {
  await act(async () =>
    runtime.store.dispatch(viewsReceived([{ ...FIRST, filters }])),
  );

  expect(screen.getByText(summary)).toBeOnTheScreen();
});
