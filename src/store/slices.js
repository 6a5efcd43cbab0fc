import { appStatusReducer } from './appStatusSlice';
import { selectStoredThread } from './chat/thread';
import { threadsReducer } from './chat/threadsSlice';
import { unsentReducer } from './chat/unsentSlice';
import { insightsReducer } from './insightsSlice';
import { thumbnailsReducer } from './documents/thumbnailsSlice';
import { lockReducer } from './lockSlice';
import { membersReducer } from './membersSlice';
import {
  notificationsReducer,
  selectStoredNotifications,
} from './notifications/notificationsSlice';
import { openReferralReducer } from './notifications/openReferralSlice';
import { pendingLinkReducer } from './notifications/pendingLinkSlice';
import { pushReducer } from './notifications/pushSlice';
import {
  emailBodiesReducer,
  selectStoredBodies,
} from './referrals/emailBodiesSlice';
import { recentReferralsReducer } from './referrals/recentReferralsSlice';
import { recordsReducer, selectCachedRecords } from './referrals/recordsSlice';
import { timelinesReducer } from './referrals/timelinesSlice';
import { scansReducer } from './scans/scansSlice';
import { activeViewReducer } from './search/activeViewSlice';
import { savedViewsReducer } from './search/savedViewsSlice';
import { sessionReducer } from './session/sessionSlice';
import { discardedWorkReducer } from './unsentWork/discardedWorkSlice';
import { uploadActivityReducer } from './uploads/uploadActivitySlice';
import { uploadQueueReducer } from './uploads/uploadQueueSlice';

/**
 * Every slice of the store. `lifetime` says what resets it:
 * - `session`: expiry, sign-out and removal. Anything from the server belongs here.
 * - `account`: sign-out, removal and a sign-in by someone else. For the user's unsent work.
 * - `device`: nothing.
 *
 * @type {Record<string, {
 *   reducer: import('@reduxjs/toolkit').Reducer,
 *   lifetime: 'session' | 'account' | 'device',
 *   persist?: import('./persistence/persistSlice').PersistOptions,
 * }>}
 */
export const SLICES = {
  appStatus: { reducer: appStatusReducer, lifetime: 'device' },
  session: {
    reducer: sessionReducer,
    lifetime: 'account',
    persist: { version: 1 },
  },
  lock: { reducer: lockReducer, lifetime: 'session' },
  members: {
    reducer: membersReducer,
    lifetime: 'session',
    persist: { version: 1 },
  },
  records: {
    reducer: recordsReducer,
    lifetime: 'session',
    persist: { version: 1, throttle: 25, selectStored: selectCachedRecords },
  },
  savedViews: {
    reducer: savedViewsReducer,
    lifetime: 'session',
    persist: { version: 1 },
  },
  activeView: { reducer: activeViewReducer, lifetime: 'session' },
  recentReferrals: {
    reducer: recentReferralsReducer,
    lifetime: 'session',
    persist: { version: 1 },
  },
  timelines: {
    reducer: timelinesReducer,
    lifetime: 'session',
    persist: { version: 1 },
  },
  emailBodies: {
    reducer: emailBodiesReducer,
    lifetime: 'session',
    persist: { version: 1, selectStored: selectStoredBodies },
  },
  threads: {
    reducer: threadsReducer,
    lifetime: 'session',
    persist: { version: 1, selectStored: selectStoredThread },
  },
  unsent: {
    reducer: unsentReducer,
    lifetime: 'account',
    persist: { version: 1 },
  },
  insights: {
    reducer: insightsReducer,
    lifetime: 'session',
    persist: { version: 1 },
  },
  notifications: {
    reducer: notificationsReducer,
    lifetime: 'session',
    persist: { version: 1, selectStored: selectStoredNotifications },
  },
  openReferral: { reducer: openReferralReducer, lifetime: 'session' },
  pendingLink: {
    reducer: pendingLinkReducer,
    lifetime: 'account',
    persist: { version: 1 },
  },
  push: { reducer: pushReducer, lifetime: 'account', persist: { version: 1 } },
  thumbnails: { reducer: thumbnailsReducer, lifetime: 'session' },
  uploadQueue: {
    reducer: uploadQueueReducer,
    lifetime: 'account',
    persist: { version: 1 },
  },
  uploadActivity: { reducer: uploadActivityReducer, lifetime: 'session' },
  discardedWork: {
    reducer: discardedWorkReducer,
    lifetime: 'account',
    persist: { version: 1 },
  },
  scans: {
    reducer: scansReducer,
    lifetime: 'account',
    persist: { version: 1 },
  },
};
