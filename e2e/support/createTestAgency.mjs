import { randomBytes } from 'node:crypto';
import {
  createAgency,
  createPlatformClient,
} from '../../dev/clients/platformClient.mjs';
import { createNumberedPdf } from '../../dev/fixtures/createPdf.mjs';
import { createRawEmail } from '../../dev/fixtures/createRawEmail.mjs';

const AGENCY_NAME = 'Lakeside Home Care';
const DEFAULT_BRANCH = {
  code: 'north',
  name: 'North',
  timeZone: 'America/Chicago',
};
const OTHER_BRANCH = { ...DEFAULT_BRANCH, code: 'south', name: 'South' };

const DEFAULT_REFERRAL = {
  branchCode: DEFAULT_BRANCH.code,
  serviceLine: 'home_health',
  patientFirst: 'Margaret',
  patientLast: 'Okafor',
  dob: '1941-03-14',
  sourceFacility: 'Mercy General Hospital',
  orderingPhysician: 'Dr. Alan Reyes',
  diagnoses: [{ code: 'I50.9', text: 'Heart failure, unspecified' }],
};

const DEFAULT_ELIGIBILITY = {
  payer: 'Medicare Part A',
  payerType: 'medicare',
  memberId: '1EG4TE5MK73',
  result: 'eligible',
  detail: 'Part A is active.',
};

const DEFAULT_EMAIL = {
  from: 'discharge@mercygeneral.example',
  to: 'intake@lakeside.example',
  subject: 'Discharge planned for Friday',
  text: 'Please confirm that you can start care this weekend.',
};

/** Creates an agency with one branch. Its methods call the platform API with defaults for omitted fields. */
export async function createTestAgency(backend) {
  const emailDomain = `agency-${randomBytes(6).toString('hex')}.example`;
  const { apiKey } = await createAgency(backend, {
    name: AGENCY_NAME,
    emailDomain,
  });
  const platform = createPlatformClient({ apiUrl: backend.apiUrl, apiKey });
  await platform.putBranch(DEFAULT_BRANCH);
  let nextReferralNumber = 1001;

  return {
    platform,
    removeMember: platform.removeMember,
    createMember: ({ displayName = 'Sam Rivera', ...fields } = {}) =>
      platform.putMember({
        email: `${displayName.toLowerCase().replace(/\W+/g, '.')}@${emailDomain}`,
        displayName,
        role: 'coordinator',
        branchCodes: [DEFAULT_BRANCH.code],
        ...fields,
      }),
    createReferral: fields =>
      platform.putReferral({
        ...DEFAULT_REFERRAL,
        externalId: `R-${nextReferralNumber++}`,
        ...fields,
      }),
    /** Moves the referral to a branch that no member has. */
    async moveToAnotherBranch({ externalId }) {
      await platform.putBranch(OTHER_BRANCH);
      await platform.putReferral({
        ...DEFAULT_REFERRAL,
        externalId,
        branchCode: OTHER_BRANCH.code,
      });
    },
    setEligibility: (referral, fields) =>
      platform.putEligibility(referral, {
        ...DEFAULT_ELIGIBILITY,
        checkedAt: new Date().toISOString(),
        ...fields,
      }),
    addDocument: async (referral, { pageCount = 1, ...fields } = {}) =>
      platform.addDocument(referral, {
        name: 'Face sheet.pdf',
        type: 'face_sheet',
        content: await createNumberedPdf(pageCount),
        ...fields,
      }),
    addEmail: async (referral, { direction = 'in', ...fields } = {}) =>
      platform.addEmail(referral, {
        direction,
        rawMessage: await createRawEmail({ ...DEFAULT_EMAIL, ...fields }),
      }),
  };
}
