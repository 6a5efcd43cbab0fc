import * as referralsApi from '../../api/referrals';
import { referralsReceived } from '../referrals/recordsSlice';

/**
 * Loads `pageCount` pages of `search` into the store, after `previousResults` if given, and resolves
 * to the results so far.
 */
export const fetchSearchPages =
  ({ search, pageCount = 1, previousResults }, options) =>
  async (dispatch, _getState, { client }) => {
    let results = previousResults ?? { ids: [], pageCount: 0 };
    const finalPageCount = results.pageCount + pageCount;
    do {
      const { items, nextCursor } = await referralsApi.searchReferrals(
        client,
        { ...search, cursor: results.nextCursor },
        options,
      );
      dispatch(referralsReceived(items));
      results = {
        ids: [...results.ids, ...items.map(referral => referral.id)],
        pageCount: results.pageCount + 1,
        lastReferral: nextCursor ? items[items.length - 1] : null,
        nextCursor,
      };
    } while (results.nextCursor && results.pageCount < finalPageCount);
    return results;
  };
