import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useMemo, useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useLoad } from '../../hooks/useLoad';
import { selectIsOnline } from '../../store/appStatusSlice';
import { selectAllRecords } from '../../store/referrals/recordsSlice';
import { fetchSearchPages } from '../../store/search/searchThunks';
import { searchRecords } from '../../utils/search/searchRecords';

/**
 * The referral IDs of `search`, which must be memoized: from the cache at once, then completed by the
 * server page by page, and kept current by whatever changes the store.
 */
export function useReferralSearch(search) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  // A refresh reloads as many pages as are shown or loading, so that the list keeps its scroll position.
  const shownPagesRef = useRef(null);
  const { data, error, isLoading, reload } = useLoad(
    useCallback(
      options => {
        const shownPages = shownPagesRef.current;
        const pageCount = shownPages?.search === search ? shownPages.count : 1;
        return fetchSearchPages({ search, pageCount }, options);
      },
      [search],
    ),
  );

  // Later pages extend one first response (`base`), and are ignored once that is replaced.
  const [extension, setExtension] = useState(null);
  const currentExtension = data && extension?.base === data ? extension : null;
  const results = currentExtension?.results ?? data;

  async function loadNextPage() {
    if (!isOnline || !results?.nextCursor || currentExtension?.isLoading) {
      return;
    }
    const pendingExtension = { base: data, results, isLoading: true };
    // A slow page must not replace the extension of a later search or refresh.
    const completeExtension = fields =>
      setExtension(latest =>
        latest === pendingExtension
          ? { base: data, results, ...fields }
          : latest,
      );
    setExtension(pendingExtension);
    shownPagesRef.current = { search, count: results.pageCount + 1 };
    try {
      const nextResults = await dispatch(
        fetchSearchPages({ search, previousResults: results }),
      );
      completeExtension({ results: nextResults });
    } catch (pageError) {
      completeExtension({ error: pageError });
    }
  }

  const selectIds = useMemo(() => {
    // Offline there is no next page, so the whole cache counts.
    const shownResults = isOnline
      ? results
      : { ...results, lastReferral: null };
    return createSelector([selectAllRecords], records =>
      searchRecords(records, search, shownResults),
    );
  }, [search, results, isOnline]);

  return {
    ids: useSelector(selectIds, shallowEqual),
    isLoading,
    error,
    reload,
    hasNextPage: isOnline && Boolean(results?.nextCursor),
    nextPageError: currentExtension?.error,
    loadNextPage,
  };
}
