import { clearSignInLimits } from '../stack/clearSignInLimits.mjs';
import { connectChatSocket } from './connectChatSocket.mjs';
import { createDocumentForm } from './createDocumentForm.mjs';
import { createHttpClient } from './createHttpClient.mjs';
import { createMailboxClient } from './createMailboxClient.mjs';

async function signInByCode(backend, email) {
  const http = createHttpClient({ baseUrl: backend.apiUrl });
  await clearSignInLimits(backend, email);
  const code = await createMailboxClient(backend.mailboxUrl).receiveCode(
    email,
    () => http.post('/auth/code', { email }),
  );
  const session = await http.post('/auth/verify', { email, code });
  await clearSignInLimits(backend, email);
  return session;
}

/** Signs in as the member with `email` and returns a client for the staff API and the socket. */
export async function connectStaffClient(backend, { email }) {
  const { apiUrl } = backend;
  const { token, user, agency } = await signInByCode(backend, email);
  const http = createHttpClient({ baseUrl: apiUrl, token });
  const getReferral = ({ id }) => http.get(`/referrals/${id}`);
  let socketPromise;

  return {
    user,
    agency,
    http,
    getReferral,
    async changeStatus(referral, to, fields) {
      const { id, version } = await getReferral(referral);
      return http.post(`/referrals/${id}/status`, { version, to, ...fields });
    },
    async assignReferral(referral, assignee = user) {
      const { id, version } = await getReferral(referral);
      return http.patch(`/referrals/${id}`, {
        version,
        assigneeId: assignee.id,
      });
    },
    addFlag: ({ id }, flag) => http.post(`/referrals/${id}/flags`, flag),
    addDocument: ({ id }, document) =>
      http.post(`/referrals/${id}/documents`, createDocumentForm(document)),
    async sendMessage({ id }, text, { replyTo, mentions = [] } = {}) {
      socketPromise ??= connectChatSocket({ apiUrl, token });
      return (await socketPromise).sendMessage({
        referralId: id,
        text,
        replyToId: replyTo?.id,
        mentions: mentions.map(member => member.id),
      });
    },
    async close() {
      (await socketPromise)?.close();
    },
  };
}
