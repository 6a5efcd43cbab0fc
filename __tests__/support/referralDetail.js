import { ReferralDetailScreen } from '../../src/screens/referral/ReferralDetailScreen';
import { createTestRuntime } from './createTestRuntime';
import { buildId, buildPage, TEAMMATE } from './factories';
import { renderScreen } from './renderWithProviders';

export const IN_REVIEW = {
  status: 'in_review',
  allowedStatuses: ['pending_info', 'accepted', 'declined'],
};

export const buildTimer = overrides => ({
  state: 'ok',
  warningAt: '2026-03-02T15:10:00Z',
  overdueAt: '2026-03-02T15:30:00Z',
  ...overrides,
});

export const buildDeadline = overrides => ({
  dueAt: '2026-03-04T15:00:00Z',
  dueSoonAt: '2026-03-03T15:00:00Z',
  dueOn: '2026-03-04',
  dueTime: '09:00',
  timeZone: 'America/Chicago',
  timeZoneAbbreviation: 'CST',
  basis: 'received',
  ...overrides,
});

export const buildFlag = overrides => ({
  id: buildId(),
  kind: 'missing_docs',
  note: 'No signed orders',
  open: true,
  createdBy: TEAMMATE.id,
  createdAt: '2026-03-02T16:00:00Z',
  resolvedBy: null,
  resolvedAt: null,
  ...overrides,
});

export const buildStatusChange = overrides => ({
  id: buildId(),
  from: 'new',
  to: 'in_review',
  byUserId: TEAMMATE.id,
  reason: null,
  reasonCode: null,
  at: '2026-03-02T16:00:00Z',
  ...overrides,
});

export const buildEmail = overrides => ({
  id: buildId(),
  direction: 'in',
  from: 'discharge@lakeside.example',
  to: ['intake@cedarvalley.example'],
  subject: 'Discharge summary',
  bodyText: 'She goes home on Friday.',
  sentAt: '2026-03-02T16:00:00Z',
  attachmentDocIds: [],
  skippedAttachmentNames: [],
  ...overrides,
});

export const buildChecklistItem = overrides => ({
  key: 'face_sheet',
  state: 'missing',
  isAutomatic: false,
  override: null,
  ...overrides,
});

/** A runtime whose cache and server both hold `record`. `path` is the referral's API path. */
export async function createRecordRuntime(record, options) {
  const runtime = await createTestRuntime({ records: [record], ...options });
  const path = `/referrals/${record.referral.id}`;
  runtime.server.setResponse(`GET ${path}/record`, record);
  runtime.server.setResponse(`GET ${path}/timeline`, buildPage([]));
  runtime.server.setResponse(`GET ${path}/emails`, buildPage(record.emails));
  return { ...runtime, path, referralId: record.referral.id };
}

export const renderDetail = (runtime, tab) =>
  renderScreen(ReferralDetailScreen, runtime, {
    referralId: runtime.referralId,
    tab,
  });

/** Renders Referral Detail for `record`, and returns its runtime with `onNavigate`. */
export async function openRecord(record, { tab, ...options } = {}) {
  const runtime = await createRecordRuntime(record, options);
  return { ...runtime, ...(await renderDetail(runtime, tab)) };
}
