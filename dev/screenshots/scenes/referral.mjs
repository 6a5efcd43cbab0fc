import {
  defineScene,
  failRequests,
  goOffline,
  holdRequests,
  openFullReferral,
  openLongReferral,
  openNewReferral,
  openReferral,
  typeText,
  withNothingCached,
} from './steps.mjs';

const RECORD_URL = /\/(record|timeline|offline-snapshot)/;
const EMAILS_URL = /\/emails/;

const openUncachedReferral = defineScene(withNothingCached, /Okafor/);
const openEmails = defineScene(openFullReferral, 'Emails');
const scrollDown = async ({ page, waitUntilIdle }) => {
  await page.getByRole('heading', { name: 'Patient', exact: true }).hover();
  await page.mouse.wheel(0, 300);
  await waitUntilIdle();
};

export const REFERRAL_SCENES = {
  'referral-details': openFullReferral,
  'referral-details-scrolled': defineScene(openFullReferral, scrollDown),
  'referral-details-loading': defineScene(
    holdRequests(RECORD_URL),
    openUncachedReferral,
  ),
  'referral-details-error': defineScene(
    failRequests(RECORD_URL),
    openUncachedReferral,
  ),
  'referral-details-offline': defineScene(openFullReferral, goOffline),
  'referral-details-long-names': openLongReferral,
  'referral-details-warnings': openReferral('R-10489'),
  'referral-details-declined': openReferral('R-10424'),
  'referral-unavailable': defineScene(
    failRequests(RECORD_URL, 404, 'not_found'),
    openUncachedReferral,
  ),
  'referral-status': defineScene(openFullReferral, 'Change status'),
  'referral-status-decline': defineScene(
    openLongReferral,
    'Change status',
    'Declined',
  ),
  'referral-status-admit': defineScene(
    openReferral('R-10469'),
    'Change status',
    'Admitted',
    'Save',
  ),
  'referral-status-conflict': defineScene(
    failRequests(/\/status$/, 409, 'version_conflict'),
    openFullReferral,
    'Change status',
    'Accepted',
    'Save',
  ),
  'referral-assign': defineScene(openNewReferral, 'Unassigned'),
  'referral-checklist-item': defineScene(
    openFullReferral,
    scrollDown,
    'Face-to-face',
  ),

  eligibility: defineScene(openFullReferral, 'Eligibility'),
  'eligibility-ineligible': defineScene(openReferral('R-10479'), 'Eligibility'),
  'eligibility-empty': defineScene(openNewReferral, 'Eligibility'),

  flags: defineScene(openFullReferral, 'Flags'),
  'flags-empty': defineScene(openNewReferral, 'Flags'),
  'flags-offline': defineScene(openFullReferral, 'Flags', goOffline),
  'flags-long-names': defineScene(openLongReferral, 'Flags'),
  'flags-add': defineScene(openFullReferral, 'Flags', 'Add flag'),
  'flags-discard': defineScene(
    openFullReferral,
    'Flags',
    'Add flag',
    typeText('Note', 'Needs an interpreter'),
    'Close',
  ),

  emails: openEmails,
  'emails-loading': defineScene(holdRequests(EMAILS_URL), openEmails),
  'emails-empty': defineScene(openNewReferral, 'Emails'),
  'emails-error': defineScene(failRequests(EMAILS_URL), openEmails),
  'emails-offline': defineScene(
    failRequests(EMAILS_URL),
    openEmails,
    goOffline,
  ),
  'emails-attachment': defineScene(openReferral('R-10479'), 'Emails'),
  'emails-long-names': defineScene(openLongReferral, 'Emails'),
};
