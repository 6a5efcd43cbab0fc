import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useReferralSearch } from '../../../src/components/referralList/useReferralSearch';
import { syncStarted } from '../../../src/store/appStatusSlice';
import { EMPTY_SEARCH } from '../../../src/utils/search/filters';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildPage, buildReferral } from '../../support/factories';

const ROUTE = 'POST /referrals/search';
const OTHER_SEARCH = { ...EMPTY_SEARCH, query: 'vasquez' };
const FIRST_PAGE = buildPage([buildReferral()], 'second-page');
const SECOND_PAGE = buildPage([buildReferral()]);

let runtime;
let hook;

const servePages = () =>
  runtime.server.setResponse(ROUTE, ({ body }) =>
    body.cursor ? SECOND_PAGE : FIRST_PAGE,
  );

const requestNextPage = () =>
  act(async () => {
    hook.result.current.loadNextPage();
  });

/** Resolves to a function that answers the request. */
async function requestSlowNextPage() {
  const resolvePage = runtime.server.deferResponse(ROUTE);
  await requestNextPage();
  servePages();
  return () => act(async () => resolvePage(SECOND_PAGE));
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  servePages();
  hook = renderHook(useReferralSearch, {
    initialProps: EMPTY_SEARCH,
    wrapper: props => <Provider store={runtime.store} {...props} />,
  });
  await act(async () => {});
});

test('a refresh keeps the pages that are shown', async () => {
  await requestNextPage();

  await act(async () => runtime.store.dispatch(syncStarted()));

  expect(hook.result.current.ids).toHaveLength(2);
});

test('a refresh includes the page that was loading', async () => {
  await requestSlowNextPage();

  await act(async () => runtime.store.dispatch(syncStarted()));

  expect(hook.result.current.ids).toHaveLength(2);
});

test("a slow page of an earlier search keeps the later search's pages", async () => {
  const resolveSlowPage = await requestSlowNextPage();
  await act(async () => hook.rerender(OTHER_SEARCH));
  await requestNextPage();

  await resolveSlowPage();

  expect(hook.result.current.ids).toHaveLength(2);
});
