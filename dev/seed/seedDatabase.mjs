import { connectStaffClient } from '../clients/connectStaffClient.mjs';
import {
  createAgency,
  createPlatformClient,
} from '../clients/platformClient.mjs';
import { executeSql } from '../stack/database.mjs';
import { EMPTY_AGENCY, SAMPLE_AGENCY } from './agencies.mjs';
import { backdateSteps } from './backdateSteps.mjs';
import { planConversations } from './seedConversations.mjs';
import { planHistory } from './seedHistory.mjs';
import { planSignals } from './seedSignals.mjs';

const CONCURRENT_TASK_COUNT = 6;

async function mapValuesAsync(object, transform) {
  const entries = Object.entries(object).map(async ([key, value]) => [
    key,
    await transform(value, key),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function runTasks(tasks) {
  const queue = [...tasks];
  async function drainQueue() {
    while (queue.length > 0) {
      await queue.shift()();
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_TASK_COUNT }, drainQueue));
}

export async function seedAgency(backend, agency) {
  const { apiKey } = await createAgency(backend, agency);
  const platform = createPlatformClient({ apiUrl: backend.apiUrl, apiKey });
  await Promise.all(agency.branches.map(platform.putBranch));
  const members = await mapValuesAsync(agency.members, (member, username) =>
    platform.putMember({
      ...member,
      email: `${username}@${agency.emailDomain}`,
    }),
  );
  return { apiKey, platform, members };
}

async function seedSavedViews({ user, http }) {
  const views = [
    {
      name: 'My open referrals',
      filters: {
        assigneeId: user.id,
        statuses: ['in_review', 'pending_info', 'accepted', 'scheduled'],
      },
    },
    {
      name: 'Waiting on paperwork',
      filters: { statuses: ['pending_info'] },
      sort: 'oldest',
    },
    { name: 'Mercy General', query: 'mercy' },
    {
      name: 'Upcoming starts',
      filters: { statuses: ['accepted', 'scheduled'] },
      sort: 'start_date',
    },
  ];
  for (const view of views) {
    await http.post('/saved-views', view);
  }
}

export async function isSeeded({ settings }) {
  const rows = await executeSql(
    settings.DATABASE_URL,
    'SELECT 1 FROM agencies WHERE name = ANY($1)',
    [[SAMPLE_AGENCY.name, EMPTY_AGENCY.name]],
  );
  return rows.length > 0;
}

/**
 * Creates the sample agency and the empty agency through the platform and staff APIs, as of `now`.
 * Returns the sample agency's `apiKey`, its `platform` client, and its `members` by username.
 */
export async function seedDatabase(backend, now = new Date()) {
  const [agency] = await Promise.all([
    seedAgency(backend, SAMPLE_AGENCY),
    seedAgency(backend, EMPTY_AGENCY),
  ]);
  const staff = await mapValuesAsync(agency.members, member =>
    connectStaffClient(backend, member),
  );
  const context = {
    now,
    platform: agency.platform,
    staff,
    steps: [],
  };

  await runTasks([
    ...planConversations(context),
    ...planSignals(context),
    ...planHistory(context),
    () => seedSavedViews(staff.dana),
  ]);
  await Promise.all(Object.values(staff).map(client => client.close()));
  await backdateSteps(backend, context);
  return agency;
}
