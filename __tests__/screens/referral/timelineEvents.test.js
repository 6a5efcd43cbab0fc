import {
  describeEvent,
  mergeTimelineEvents,
} from '../../../src/screens/referral/details/timelineEvents';
import { buildRecord } from '../../support/factories';
import { buildStatusChange } from '../../support/referralDetail';

const statusChange = buildStatusChange({ at: '2026-03-02T16:00:00Z' });
const record = buildRecord({ statusChanges: [statusChange] });
const ARRIVED = { kind: 'arrived', at: record.referral.receivedAt };
const ASSIGNED = { kind: 'assigned', at: '2026-03-02T15:30:00Z' };
const STATUS_CHANGED = { kind: 'status_changed', at: statusChange.at };

test.each([
  ['a current timeline', [ARRIVED, ASSIGNED, STATUS_CHANGED]],
  ['a timeline older than the record', [ARRIVED, ASSIGNED]],
])('lists each event once, newest first, from %s', (_name, fetchedEvents) => {
  const events = mergeTimelineEvents(record, fetchedEvents);

  expect(events.map(event => event.kind)).toEqual([
    'status_changed',
    'assigned',
    'arrived',
  ]);
});

test.each([
  [{ kind: 'arrived', channel: 'fax' }, 'Referral arrived', 'By fax'],
  [{ kind: 'assigned', assigneeId: '1' }, 'Assigned to Marcus', undefined],
  [{ kind: 'assigned', assigneeId: null }, 'Assignee removed', undefined],
  [
    { kind: 'status_changed', to: 'declined', reason: 'Too far' },
    'Moved to Declined',
    'Too far',
  ],
  [
    { kind: 'flag_opened', flagKind: 'clinical', note: 'Fall risk' },
    'Flag added: Clinical',
    'Fall risk',
  ],
  [
    { kind: 'flag_resolved', flagKind: 'clinical' },
    'Flag resolved: Clinical',
    undefined,
  ],
  [
    { kind: 'document_added', documentName: 'a.pdf' },
    'Document added',
    'a.pdf',
  ],
])('describes %j', (event, expectedLabel, expectedDetail) => {
  const { label, detail } = describeEvent(event, () => 'Marcus');

  expect([label, detail]).toEqual([expectedLabel, expectedDetail]);
});
