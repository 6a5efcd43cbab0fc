import { subMinutes } from 'date-fns';
import { SOURCES } from './catalog.mjs';
import { createScenario } from './createScenario.mjs';

const HOUR = 60;
const DAY = 24 * HOUR;

const DUPLICATE_PATIENT = {
  patientFirst: 'Harold',
  patientLast: 'Lindqvist',
  dob: '1944-08-22',
  serviceLine: 'home_health',
};
const RETURNING_PATIENT = {
  patientFirst: 'Beatrice',
  patientLast: 'Fontaine',
  dob: '1938-11-05',
};

// `statuses` is the path out of in_review. A referral without it stays new and unassigned.
const SIGNAL_REFERRALS = [
  // Response timer: within the target, warning, and overdue.
  { externalId: 'R-10491', minutesAgo: 2, eligibility: null },
  {
    externalId: 'R-10490',
    minutesAgo: 12,
    serviceLine: 'hospice',
    eligibility: {
      result: 'pending',
      detail: 'Waiting for the payer to respond.',
    },
  },
  { externalId: 'R-10488', minutesAgo: 47 },
  // Invalid NPI check digit, and an MBI that contains the letter O.
  {
    externalId: 'R-10486',
    minutesAgo: 80,
    statuses: [],
    orderingPhysicianNpi: '1234567890',
  },
  {
    externalId: 'R-10484',
    minutesAgo: 2 * HOUR,
    statuses: [],
    eligibility: {
      payer: 'Medicare Part A',
      payerType: 'medicare',
      memberId: '1EG4-TO5-MK73',
      result: 'unknown',
      detail: 'No beneficiary matches this number.',
    },
  },
  // One patient referred by two sources, and one who returns.
  {
    externalId: 'R-10489',
    minutesAgo: 25,
    ...DUPLICATE_PATIENT,
    ...SOURCES.riverside,
  },
  {
    externalId: 'R-10474',
    minutesAgo: 20 * HOUR,
    statuses: ['accepted'],
    ...DUPLICATE_PATIENT,
    ...SOURCES.stAnne,
  },
  {
    externalId: 'R-10477',
    minutesAgo: 7 * HOUR,
    statuses: ['accepted'],
    ...RETURNING_PATIENT,
    serviceLine: 'hospice',
  },
  {
    externalId: 'R-10291',
    minutesAgo: 71 * DAY,
    statuses: ['accepted', 'scheduled', 'admitted'],
    ...RETURNING_PATIENT,
    serviceLine: 'home_health',
  },
  // Initial assessment: due soon, and overdue.
  {
    externalId: 'R-10469',
    minutesAgo: 41 * HOUR,
    statuses: ['accepted', 'scheduled'],
    serviceLine: 'home_health',
  },
  {
    externalId: 'R-10464',
    minutesAgo: 51 * HOUR,
    statuses: ['accepted'],
    serviceLine: 'home_health',
  },
  // Text that is longer than a row.
  {
    externalId: 'R-10475',
    minutesAgo: 9 * HOUR,
    statuses: [],
    patientFirst: 'María de los Ángeles',
    patientLast: 'Fernández-Villalobos de la Cruz Montenegro',
    ...SOURCES.maplewood,
    sourceFacility:
      'Our Lady of Perpetual Help Skilled Nursing and Rehabilitation Center',
  },
];

async function seedSignalReferral(
  context,
  { minutesAgo, statuses, ...fields },
) {
  const { dana, elena } = context.staff;
  const scenario = await createScenario(context, {
    branchCode: 'north',
    receivedAt: subMinutes(context.now, minutesAgo),
    ...fields,
  });
  if (!statuses) {
    return;
  }
  const coordinator = scenario.random.pickItem([dana, elena]);
  scenario.advanceMinutes(scenario.random.getInteger(4, 18));
  await scenario.startReview(coordinator);
  for (const status of statuses) {
    scenario.advanceMinutes(scenario.random.getInteger(40, 120));
    await scenario.changeStatus(coordinator, status);
  }
}

/** Returns one task for each referral that shows a timer, a deadline or a warning. */
export function planSignals(context) {
  return SIGNAL_REFERRALS.map(plan => () => seedSignalReferral(context, plan));
}
