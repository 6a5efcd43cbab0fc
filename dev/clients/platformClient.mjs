import { runPythonModule } from '../stack/python.mjs';
import { createDocumentForm } from './createDocumentForm.mjs';
import { createHttpClient } from './createHttpClient.mjs';

/** Creates an agency with the operator's command and returns `{agencyId, apiKey}`. */
export async function createAgency(backend, { name, emailDomain }) {
  const output = await runPythonModule(
    [
      'porchlight',
      'create-agency',
      '--name',
      name,
      '--email-domain',
      emailDomain,
    ],
    backend.settings,
  );
  return JSON.parse(output);
}

/** Returns a client that acts as an agency's platform. */
export function createPlatformClient({ apiUrl, apiKey }) {
  const http = createHttpClient({
    baseUrl: `${apiUrl}/platform`,
    token: apiKey,
  });

  return {
    http,
    putBranch: ({ code, ...branch }) => http.put(`/branches/${code}`, branch),
    putMember: ({ email, ...member }) => http.put(`/members/${email}`, member),
    removeMember: ({ email }) => http.delete(`/members/${email}`),
    putReferral: ({ externalId, ...referral }) =>
      http.put(`/referrals/${externalId}`, referral),
    getReferral: ({ externalId }) => http.get(`/referrals/${externalId}`),
    putEligibility: ({ externalId }, eligibility) =>
      http.put(`/referrals/${externalId}/eligibility`, eligibility),
    addDocument: ({ externalId }, document) =>
      http.post(
        `/referrals/${externalId}/documents`,
        createDocumentForm(document),
      ),
    addEmail: ({ externalId }, { direction, rawMessage }) =>
      http.post(`/referrals/${externalId}/emails`, rawMessage, {
        params: { direction },
        headers: { 'Content-Type': 'message/rfc822' },
      }),
  };
}
