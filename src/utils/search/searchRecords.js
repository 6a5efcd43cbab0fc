import { createFilterPredicate } from './filters';
import { buildSearchText, tokenizeQuery } from './searchText';

/** Caches by object identity, which holds because the store replaces a referral that changes. */
function memoizeByReferral(computeValue) {
  const valuesByReferral = new WeakMap();
  return referral => {
    if (!valuesByReferral.has(referral)) {
      valuesByReferral.set(referral, computeValue(referral));
    }
    return valuesByReferral.get(referral);
  };
}

const getSearchText = memoizeByReferral(buildSearchText);

// Sorts after every real date.
const MISSING_DATE = '9999-99-99';

// A sort key orders ascending as a string, and ends in the ID, which breaks ties as on the server.
const getReceivedKey = memoizeByReferral(
  ({ receivedAt, id }) => `${new Date(receivedAt).toISOString()}${id}`,
);
const getStartKey = ({ requestedStart, id }) =>
  `${requestedStart ?? MISSING_DATE}${id}`;

const SORTS = {
  newest: { getKey: getReceivedKey, isDescending: true },
  oldest: { getKey: getReceivedKey, isDescending: false },
  start_date: { getKey: getStartKey, isDescending: false },
};

/**
 * The IDs that a list shows, in order. The server's results and the offline cache are merged, so the
 * same function serves offline search, instant results and live updates.
 *
 * @param {import('../../store/referrals/recordsSlice').StoredRecord[]} records
 * @param {import('./filters').Search} search
 * @param {{ids: string[], lastReferral: object | null}} [serverResults] `lastReferral` ends the pages
 *   loaded so far, and is null after the last page. Cached referrals beyond it would leave gaps.
 */
export function searchRecords(records, search, serverResults) {
  const { getKey, isDescending } = SORTS[search.sort];
  const matchesFilters = createFilterPredicate(search.filters, Date.now());
  const tokens = tokenizeQuery(search.query);
  const serverIds = new Set(serverResults?.ids);
  const lastKey =
    serverResults?.lastReferral && getKey(serverResults.lastReferral);

  const isWithinPages = key =>
    !lastKey || (isDescending ? key >= lastKey : key <= lastKey);

  function matchesQuery(referral) {
    return tokens.every(token => getSearchText(referral).includes(token));
  }

  const idsByKey = new Map();
  for (const { referral, isCached } of records) {
    const isMatch =
      matchesFilters(referral) &&
      (serverIds.has(referral.id) ||
        (isCached &&
          matchesQuery(referral) &&
          isWithinPages(getKey(referral))));
    if (isMatch) {
      idsByKey.set(getKey(referral), referral.id);
    }
  }

  const ids = [...idsByKey.keys()].sort().map(key => idsByKey.get(key));
  return isDescending ? ids.reverse() : ids;
}
