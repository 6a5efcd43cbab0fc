import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { advanceChatPosition, getChatPosition } from './chatPosition';

/**
 * @typedef {import('../../api/schema').components['schemas']} Schemas
 *
 * A referral known only from a search result has just `referral`, as a summary. `isCached` marks the
 * records that are stored for offline use.
 * @typedef {Partial<Schemas['ReferralRecord']> & {referral: Schemas['ReferralSummary'], isCached?: boolean}} StoredRecord
 */

// The state is {bucketName: {referralId: StoredRecord}}. Each bucket is encrypted as one row, so that
// no write is large enough to block the UI.
const BUCKET_COUNT = 32;

function getBucketName(referralId) {
  return `bucket${parseInt(referralId.slice(-2), 16) % BUCKET_COUNT}`;
}

const findRecord = (buckets, referralId) =>
  buckets[getBucketName(referralId)]?.[referralId];

/** Responses can arrive out of order. */
function isOlder(referral, storedReferral) {
  return (
    referral.version < storedReferral.version ||
    Date.parse(referral.updatedAt) < Date.parse(storedReferral.updatedAt)
  );
}

/** Keeps the stored objects where nothing changed, so that their rows neither render nor persist. */
function mergeRecord(state, changes) {
  const referralId = changes.referral.id;
  const stored = findRecord(original(state), referralId);
  const isStale = stored && isOlder(changes.referral, stored.referral);
  // A stale response still fills in the details and metadata that a summary lacks.
  if (isStale && isRecordComplete(stored)) {
    return;
  }

  const [older, newer] = isStale
    ? [changes.referral, stored.referral]
    : [stored?.referral, changes.referral];
  const referral = advanceChatPosition(
    { ...older, ...newer },
    getChatPosition(older),
  );
  const record = { ...stored, ...changes, referral };
  for (const property of Object.keys(stored ?? {})) {
    if (isEqual(record[property], stored[property])) {
      record[property] = stored[property];
    }
  }
  if (!isEqual(record, stored)) {
    const bucketName = getBucketName(referralId);
    state[bucketName] ??= {};
    state[bucketName][referralId] = record;
  }
}

const recordsSlice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    /** Summaries or details, without metadata. */
    referralsReceived(state, { payload: referrals }) {
      referrals.forEach(referral => mergeRecord(state, { referral }));
    },
    recordsReceived(state, { payload: records }) {
      records.forEach(record =>
        mergeRecord(state, { ...record, isCached: true }),
      );
    },
    /** Replaces parts of one record, such as `{flags}`, with the server's answer to a change. */
    recordUpdated(state, { payload: { referralId, changes } }) {
      Object.assign(findRecord(state, referralId) ?? {}, changes);
    },
    chatPositionReceived(state, { payload: { referralId, ...position } }) {
      const record = findRecord(state, referralId);
      if (record) {
        record.referral = advanceChatPosition(record.referral, position);
      }
    },
    /** No longer among the newest referrals: kept in memory for open screens, but not on disk. */
    referralsUncached(state, { payload: referralIds }) {
      for (const referralId of referralIds) {
        Object.assign(findRecord(state, referralId) ?? {}, { isCached: false });
      }
    },
    /** The user can no longer see these referrals. Every slice drops what it holds about them. */
    referralsRemoved(state, { payload: referralIds }) {
      for (const referralId of referralIds) {
        delete state[getBucketName(referralId)]?.[referralId];
      }
    },
  },
});

export const recordsReducer = recordsSlice.reducer;
export const {
  referralsReceived,
  recordsReceived,
  recordUpdated,
  chatPositionReceived,
  referralsUncached,
  referralsRemoved,
} = recordsSlice.actions;

/** Whether `record` has the referral's details and metadata, not only a summary. */
export const isRecordComplete = record => record?.flags !== undefined;

/** The part of a bucket that is persisted. */
export const selectCachedRecords = bucket =>
  Object.fromEntries(
    Object.entries(bucket).filter(([, record]) => record.isCached),
  );

/** @returns {StoredRecord | undefined} */
export const selectRecord = (state, referralId) =>
  findRecord(state.records, referralId);

export const selectReferral = (state, referralId) =>
  selectRecord(state, referralId)?.referral;

/** Every record in memory, in no particular order. */
export const selectAllRecords = createSelector(
  [state => state.records],
  ({ _persist, ...buckets }) => Object.values(buckets).flatMap(Object.values),
);

export const selectAllReferrals = createSelector([selectAllRecords], records =>
  records.map(record => record.referral),
);
