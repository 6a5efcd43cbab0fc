let idCount = 0;

export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

export const BRANCH = {
  id: buildId(),
  code: 'north',
  name: 'Northside',
  timeZone: 'America/Chicago',
  responseTargetMinutes: 30,
};

export const AGENCY = {
  id: buildId(),
  name: 'Cedar Valley Home Care',
  emailDomains: ['cedarvalley.example'],
  branches: [BRANCH],
};

export const buildMember = overrides => ({
  id: buildId(),
  email: 'marcus@cedarvalley.example',
  displayName: 'Marcus Bell',
  agencyId: AGENCY.id,
  role: 'marketer',
  branchIds: [BRANCH.id],
  active: true,
  createdAt: '2026-01-05T15:00:00Z',
  ...overrides,
});

/** The signed-in user of `createTestRuntime`. */
export const USER = buildMember({
  email: 'dana@cedarvalley.example',
  displayName: 'Dana Whitfield',
  role: 'coordinator',
});

export const TEAMMATE = buildMember();

export const buildAccount = overrides => ({
  user: USER,
  agency: AGENCY,
  notificationSettings: {
    newReferral: true,
    reply: true,
    mention: true,
    status: true,
    email: true,
  },
  ...overrides,
});

export const buildSignInResponse = overrides => ({
  token: 'session-token',
  expiresInSeconds: 12 * 60 * 60,
  idleTimeoutSeconds: 30 * 60,
  user: USER,
  agency: AGENCY,
  ...overrides,
});

export const buildReferral = overrides => ({
  id: buildId(),
  externalId: 'R-10482',
  agencyId: AGENCY.id,
  branchId: BRANCH.id,
  status: 'new',
  allowedStatuses: ['in_review'],
  version: 1,
  serviceLine: 'home_health',
  patientFirst: 'Eleanor',
  patientLast: 'Vasquez',
  dob: '1941-03-09',
  sourceFacility: 'Lakeside Rehab',
  orderingPhysician: 'Dr. Anita Rao',
  orderingPhysicianNpi: null,
  diagnoses: [{ code: 'I50.9', text: 'Heart failure, unspecified' }],
  requestedStart: null,
  orderedStart: null,
  dischargeAt: null,
  patientPhone: null,
  patientAddress: null,
  sourceContactName: null,
  sourceContactPhone: null,
  channel: 'fax',
  assigneeId: null,
  reviewedBy: [],
  receivedAt: '2026-03-02T15:00:00Z',
  receivedOn: '2026-03-02',
  updatedAt: '2026-03-02T15:00:00Z',
  openFlagCount: 0,
  lastMessageSequence: 0,
  unreadCount: 0,
  responseTimer: null,
  assessmentDeadline: null,
  eligibility: null,
  ...overrides,
});

/** `overrides.referral` holds overrides for `buildReferral`. */
export const buildRecord = (overrides = {}) => ({
  statusChanges: [],
  flags: [],
  documents: [],
  emails: [],
  checklist: { items: [], nextCursor: null, completedCount: 0, totalCount: 0 },
  warnings: [],
  ...overrides,
  referral: buildReferral(overrides.referral),
});

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });
