import {
  getReferralRow,
  startDrag,
  swipeRow,
} from '../../../e2e/support/inboxActions.mjs';
import {
  asCoordinator,
  asEmptyAgency,
  defineScene,
  failRequests,
  goOffline,
  holdRequests,
  launchPhone,
  typeText,
  withLongNames,
  withNothingCached,
} from './steps.mjs';

const LIST_URL = /\/(referrals\/search|offline-snapshot)/;
const SAVED_VIEWS_URL = /\/saved-views/;
const VIEW_SWITCHER = /switch view/;

const dragRowRight = ({ page }) =>
  startDrag(page, getReferralRow(page, 'Lindqvist').first(), { x: 150 });
const swipeRowLeft =
  patientLast =>
  ({ page }) =>
    swipeRow(page, patientLast, 'left');
const openSearch = defineScene(asCoordinator, 'Search');
const searchFor = query =>
  defineScene(openSearch, typeText('Search referrals', query));
const openSavedViews = defineScene(asCoordinator, VIEW_SWITCHER);
const openViewMenu = defineScene(openSavedViews, 'Options for Mercy');

export const INBOX_SCENES = {
  inbox: asCoordinator,
  'inbox-loading': defineScene(holdRequests(LIST_URL), withNothingCached),
  'inbox-empty': asEmptyAgency,
  'inbox-error': defineScene(failRequests(LIST_URL), withNothingCached),
  'inbox-error-cached': defineScene(failRequests(LIST_URL), asCoordinator),
  'inbox-offline': defineScene(asCoordinator, goOffline),
  'inbox-offline-empty': defineScene(
    failRequests(LIST_URL),
    withNothingCached,
    goOffline,
  ),
  'inbox-long-names': defineScene(
    withLongNames,
    VIEW_SWITCHER,
    'Home health referrals',
  ),
  'inbox-mine': defineScene(asCoordinator, 'Mine'),
  'inbox-marketer': launchPhone('marketer'),
  'inbox-branch-staff': launchPhone('branchStaff'),
  'inbox-swipe': defineScene(asCoordinator, dragRowRight),
  'inbox-menu': defineScene(asCoordinator, swipeRowLeft('Okafor')),
  'inbox-menu-offline': defineScene(
    withLongNames,
    goOffline,
    swipeRowLeft('Fernández'),
  ),

  search: searchFor('mercy'),
  'search-empty': searchFor('zebra'),
  'search-offline': defineScene(searchFor('mercy'), goOffline),
  'search-status': defineScene(
    openSearch,
    'Status',
    'In review',
    'Pending info',
  ),
  'search-service-line': defineScene(openSearch, 'Service line'),
  'search-branch': defineScene(openSearch, 'Branch'),
  'search-assignee': defineScene(openSearch, 'Assignee'),
  'search-received': defineScene(openSearch, 'Received', 'Last 7 days'),
  'search-date-picker': defineScene(openSearch, 'Received', 'From'),
  'search-sort': defineScene(openSearch, 'Sort'),
  'search-save-view': defineScene(openSearch, 'Has flags', 'Save view'),

  'saved-views': openSavedViews,
  'saved-views-loading': defineScene(
    holdRequests(SAVED_VIEWS_URL),
    withNothingCached,
    VIEW_SWITCHER,
  ),
  'saved-views-empty': defineScene(asEmptyAgency, VIEW_SWITCHER),
  'saved-views-error': defineScene(
    failRequests(SAVED_VIEWS_URL),
    withNothingCached,
    VIEW_SWITCHER,
  ),
  'saved-views-offline': defineScene(openSavedViews, goOffline),
  'saved-views-long-names': defineScene(withLongNames, VIEW_SWITCHER),
  'saved-views-menu': openViewMenu,
  'saved-views-rename': defineScene(openViewMenu, 'Rename'),
  'saved-views-delete': defineScene(openViewMenu, 'Delete'),
};
