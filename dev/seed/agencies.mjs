const TIME_ZONE = 'America/Chicago';

export const SAMPLE_AGENCY = {
  name: 'Lakeshore Home Health & Hospice',
  emailDomain: 'lakeshore.example',
  branches: [
    {
      code: 'north',
      name: 'North Shore',
      timeZone: TIME_ZONE,
      escalationEmail: 'supervisor@lakeshore.example',
    },
    { code: 'central', name: 'Downtown', timeZone: TIME_ZONE },
    {
      code: 'valley',
      name: 'Fox Valley',
      timeZone: TIME_ZONE,
      responseTargetMinutes: 60,
    },
  ],
  members: {
    dana: {
      displayName: 'Dana Whitfield',
      role: 'coordinator',
      branchCodes: ['north', 'central', 'valley'],
    },
    elena: {
      displayName: 'Elena Vasquez',
      role: 'coordinator',
      branchCodes: ['north', 'central', 'valley'],
    },
    marcus: {
      displayName: 'Marcus Bell',
      role: 'marketer',
      branchCodes: ['north', 'central'],
    },
    priya: {
      displayName: 'Priya Raman',
      role: 'branch',
      branchCodes: ['north'],
    },
    tom: { displayName: 'Tom Okada', role: 'branch', branchCodes: ['valley'] },
  },
};

export const EMPTY_AGENCY = {
  name: 'Cedar Ridge Hospice',
  emailDomain: 'cedarridge.example',
  branches: [{ code: 'main', name: 'Main Office', timeZone: 'America/Denver' }],
  members: {
    jordan: {
      displayName: 'Jordan Lee',
      role: 'coordinator',
      branchCodes: ['main'],
    },
  },
};

export const TEST_LOGINS = [
  {
    email: 'dana@lakeshore.example',
    description: 'Intake coordinator, all three branches',
  },
  { email: 'marcus@lakeshore.example', description: 'Marketer, two branches' },
  {
    email: 'priya@lakeshore.example',
    description: 'Branch staff, North Shore',
  },
  {
    email: 'jordan@cedarridge.example',
    description: 'Coordinator at an empty agency',
  },
];
