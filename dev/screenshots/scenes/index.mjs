import { ACCOUNT_SCENES } from './account.mjs';
import { CHAT_SCENES } from './chat.mjs';
import { DOCUMENT_SCENES } from './documents.mjs';
import { INBOX_SCENES } from './inbox.mjs';
import { REFERRAL_SCENES } from './referral.mjs';
import { TAB_SCENES } from './tabs.mjs';

/**
 * Functions by name, each of which brings a new phone (see createPhone.mjs) to one state of one
 * screen. Scenes run in any order on shared data, so none may change anything on the server.
 */
export const SCENES = {
  ...ACCOUNT_SCENES,
  ...INBOX_SCENES,
  ...REFERRAL_SCENES,
  ...DOCUMENT_SCENES,
  ...CHAT_SCENES,
  ...TAB_SCENES,
};

/** These are also captured on TALL_DISPLAY. */
export const SCROLLING_SCENE_NAMES = [
  'referral-details',
  'referral-details-long-names',
  'referral-details-warnings',
  'insights',
  'insights-long-names',
  'settings',
];
