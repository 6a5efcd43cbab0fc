import { executeSql } from '../../dev/stack/database.mjs';
import { clickButton } from './inboxActions.mjs';

const LONG_PRESS_MS = 700;

export const getComposer = page =>
  page.getByRole('textbox', { name: 'Message', exact: true });

export const getMessage = (page, text) =>
  page
    .getByTestId('message')
    .filter({ has: page.getByText(text, { exact: true }) });

export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await clickButton(page, 'Send');
}

export const openMessageMenu = (page, text) =>
  getMessage(page, text).click({ delay: LONG_PRESS_MS });

export async function chooseMessageAction(page, text, actionLabel) {
  await openMessageMenu(page, text);
  await clickButton(page, actionLabel);
}

/**
 * Appends "Update N" messages in the database, since the API allows 120 a minute. No event is
 * published, as if the app had missed them. Returns them in order.
 */
export function insertMessages(backend, { referral, author, count }) {
  return executeSql(
    backend.settings.DATABASE_URL,
    `WITH referral AS (
       UPDATE referrals SET last_message_sequence = last_message_sequence + $3
       WHERE id = $1 RETURNING last_message_sequence AS last_sequence
     )
     INSERT INTO messages (id, referral_id, client_id, sequence, author_id, text, mentions, created_at)
     SELECT gen_random_uuid(), $1, gen_random_uuid(), sequence, $2, 'Update ' || sequence, '{}', now()
     FROM referral, generate_series(last_sequence - $3 + 1, last_sequence) AS sequence
     RETURNING id, text`,
    [referral.id, author.id, count],
  );
}
