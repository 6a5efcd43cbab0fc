import * as flagsApi from '../../api/flags';
import { recordUpdated, selectRecord } from './recordsSlice';
import { refreshRecord } from './referralThunks';

/** Shows `flag` at once. The refetch brings `openFlagCount` and teammates' flags. */
const storeFlag = flag => (dispatch, getState) => {
  const { referralId } = flag;
  const storedFlags = selectRecord(getState(), referralId)?.flags;
  if (storedFlags) {
    const flags = [flag, ...storedFlags.filter(({ id }) => id !== flag.id)];
    dispatch(recordUpdated({ referralId, changes: { flags } }));
  }
  dispatch(refreshRecord(referralId));
};

/** @param {{kind: string, note: string}} flag */
export const addFlag =
  (referralId, flag) =>
  async (dispatch, _getState, { client }) => {
    dispatch(storeFlag(await flagsApi.addFlag(client, referralId, flag)));
  };

export const resolveFlag =
  flagId =>
  async (dispatch, _getState, { client }) => {
    dispatch(storeFlag(await flagsApi.resolveFlag(client, flagId)));
  };
