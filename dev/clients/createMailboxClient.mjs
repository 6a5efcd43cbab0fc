import { waitUntil } from '../stack/network.mjs';

/** Returns a reader for the mail sink at `mailboxUrl`. */
export function createMailboxClient(mailboxUrl) {
  /** Returns the messages sent to `email`, newest first. */
  async function listMessages(email) {
    const response = await fetch(`${mailboxUrl}/messages`);
    const messages = await response.json();
    return messages.filter(({ to }) => to.includes(email.toLowerCase()));
  }

  async function listCodes(email) {
    const messages = await listMessages(email);
    return messages.map(message => message.code).filter(Boolean);
  }

  /** Calls `requestCode` and returns the sign-in code that it caused to be sent to `email`. */
  async function receiveCode(email, requestCode) {
    const previousCount = (await listCodes(email)).length;
    await requestCode();
    return waitUntil(
      async () => {
        const codes = await listCodes(email);
        return codes.length > previousCount && codes[0];
      },
      { description: `a sign-in code for ${email}` },
    );
  }

  return { receiveCode };
}
