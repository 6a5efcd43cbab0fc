import * as referralDetailApi from '../../api/referralDetail';
import { recordUpdated } from './recordsSlice';

/** @param {'received' | 'not_applicable' | null} override */
export const setChecklistOverride =
  (referralId, key, override) =>
  async (dispatch, _getState, { client }) => {
    const checklist = await referralDetailApi.setChecklistOverride(
      client,
      referralId,
      key,
      override,
    );
    dispatch(recordUpdated({ referralId, changes: { checklist } }));
  };
