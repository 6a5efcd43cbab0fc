import { addDays, isWeekend, set, subDays } from 'date-fns';
import { CANCEL_REASONS, DECLINE_REASONS, LAST_NAMES } from './catalog.mjs';
import { createScenario } from './createScenario.mjs';
import { createOrders } from './documents.mjs';
import { formatDate } from './generateReferral.mjs';
import { createRandom } from './random.mjs';

const CLOSED_REFERRAL_COUNT = 56;
const HISTORY_DAYS = 87;

const ADMITTED = ['accepted', 'scheduled', 'admitted'];
const DECLINED = ['declined'];
const CANCELLED = ['accepted', 'scheduled', 'cancelled'];

// Closed referrals cycle through these paths out of in_review.
const CLOSED_PATHS = [
  ADMITTED,
  ADMITTED,
  DECLINED,
  ADMITTED,
  ADMITTED,
  CANCELLED,
  ADMITTED,
  ADMITTED,
  DECLINED,
  ADMITTED,
];

const OPEN_REFERRALS = [
  { daysAgo: 2, statuses: [] },
  { daysAgo: 2, statuses: ['pending_info'] },
  { daysAgo: 3, statuses: ['accepted'] },
  { daysAgo: 4, statuses: ['accepted', 'scheduled'] },
  { daysAgo: 3, statuses: [] },
  { daysAgo: 6, statuses: ['pending_info'] },
  { daysAgo: 5, statuses: ['accepted'] },
  { daysAgo: 7, statuses: ['accepted', 'scheduled'] },
  { daysAgo: 8, statuses: ['accepted', 'scheduled'] },
  { daysAgo: 9, statuses: ['pending_info', 'in_review', 'accepted'] },
];

const FIRST_ACTION_MINUTES = [3, 5, 7, 8, 10, 12, 14, 17, 21, 26, 38, 64];
const REASONS_BY_STATUS = {
  declined: DECLINE_REASONS,
  cancelled: CANCEL_REASONS,
};

function planClosedReferral(index, now) {
  // The exponent concentrates referrals in recent weeks, as for a growing agency.
  const fraction = (index / CLOSED_REFERRAL_COUNT) ** 1.35;
  const daysAgo = 4 + Math.round(fraction * (HISTORY_DAYS - 4));
  const skipsWeekend = isWeekend(subDays(now, daysAgo)) && index % 3 > 0;
  return {
    daysAgo: skipsWeekend ? daysAgo + 2 : daysAgo,
    statuses: CLOSED_PATHS[index % CLOSED_PATHS.length],
  };
}

async function seedReferral(context, { daysAgo, statuses, isOpen }, index) {
  const { now, staff } = context;
  const { getInteger, pickItem } = createRandom(index);
  const scenario = await createScenario(context, {
    externalId: `R-${10460 - index * 3}`,
    patientLast: LAST_NAMES[(index * 7) % LAST_NAMES.length],
    receivedAt: set(subDays(now, daysAgo), {
      hours: getInteger(8, 16),
      minutes: getInteger(0, 59),
    }),
    ...(isOpen && { orderedStart: formatDate(addDays(now, getInteger(2, 5))) }),
  });
  const coordinator = pickItem([staff.dana, staff.elena]);

  scenario.advanceMinutes(pickItem(FIRST_ACTION_MINUTES));
  await scenario.startReview(coordinator);
  if (statuses.at(-1) === 'pending_info') {
    await scenario.addFlag(
      coordinator,
      'missing_docs',
      'Orders are not signed yet.',
    );
  } else if (statuses.includes('accepted')) {
    await scenario.addDocument(createOrders);
  }
  for (const status of statuses) {
    scenario.advanceMinutes(
      status === 'admitted' ? getInteger(900, 1400) : getInteger(20, 150),
    );
    const reasons = REASONS_BY_STATUS[status];
    await scenario.changeStatus(
      coordinator,
      status,
      reasons && pickItem(reasons),
    );
  }
}

/** Returns one task for each routine referral of the last 90 days. */
export function planHistory(context) {
  const plans = [
    ...OPEN_REFERRALS.map(plan => ({ ...plan, isOpen: true })),
    ...Array.from({ length: CLOSED_REFERRAL_COUNT }, (_, index) =>
      planClosedReferral(index, context.now),
    ),
  ];
  return plans.map((plan, index) => () => seedReferral(context, plan, index));
}
