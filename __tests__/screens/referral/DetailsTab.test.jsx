import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildId,
  buildMember,
  buildRecord,
  TEAMMATE,
  USER,
} from '../../support/factories';
import { pressButton } from '../../support/interactions';
import {
  buildChecklistItem,
  buildDeadline,
  buildFlag,
  buildStatusChange,
  buildTimer,
  openRecord,
} from '../../support/referralDetail';

const openReferral = (referral, options) =>
  openRecord(buildRecord({ referral }), options);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['birth date', {}, 'Mar 9, 1941'],
  ['address', { patientAddress: '12 Alder Court' }, '12 Alder Court'],
  ['source facility', {}, 'Lakeside Rehab'],
  ['ordering physician', {}, 'Dr. Anita Rao'],
  ['diagnosis', {}, 'Heart failure, unspecified'],
  ['requested start', { requestedStart: '2026-03-05' }, 'Mar 5, 2026'],
  ['assignee', { assigneeId: TEAMMATE.id }, TEAMMATE.displayName],
])('shows the %s', async (_name, referral, expectedText) => {
  await openReferral(referral);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('timing', () => {
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-02T15:45:00Z'));
  });

  test('derives an overdue timer offline from its instants', async () => {
    await openReferral({ responseTimer: buildTimer() }, { isOnline: false });

    expect(screen.getByText('Response overdue by 15m')).toBeOnTheScreen();
  });

  test.each([
    [{ basis: 'received' }, 'Due Mar 4, 9:00 AM CST'],
    [{ basis: 'discharge' }, '48 hours after discharge'],
    [{ basis: 'ordered_start', dueTime: null }, 'Due Mar 4, end of day CST'],
  ])('shows the deadline %j as "%s"', async (fields, expectedText) => {
    await openReferral({ assessmentDeadline: buildDeadline(fields) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  const match = {
    id: buildId(),
    externalId: 'R-10001',
    status: 'in_review',
    receivedOn: '2026-03-01',
  };
  const warnings = [{ kind: 'possible_duplicate', matchedReferral: match }];

  test('links to the matched referral', async () => {
    const { onNavigate } = await openRecord(buildRecord({ warnings }));

    await pressButton('Open R-10001');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'ReferralDetail',
      params: { referralId: match.id },
    });
  });

  test('prefills a flag', async () => {
    await openRecord(
      buildRecord({
        referral: { eligibility: { memberId: '1EG4-TE5' } },
        warnings: [{ kind: 'invalid_mbi', matchedReferral: null }],
      }),
    );

    await pressButton('Flag this');

    expect(screen.getByRole('radio', { name: 'Payer issue' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'Medicare ID 1EG4-TE5 is not valid.',
    );
  });

  test('offers no second flag while the first is open', async () => {
    const flags = [buildFlag({ note: 'Possible duplicate of R-10001.' })];

    await openRecord(buildRecord({ warnings, flags }));

    expect(screen.queryByRole('button', { name: 'Flag this' })).toBeNull();
  });
});

describe('assignment', () => {
  test('assigns the referral to the user', async () => {
    const { server, path } = await openReferral({ version: 3 });

    await pressButton('Assign to me');

    expect(server.getRequests(`PATCH ${path}`)[0].body).toEqual({
      version: 3,
      assigneeId: USER.id,
    });
  });

  test.each([
    ['a removed member', { active: false }],
    ['a member of another branch', { branchIds: [buildId()] }],
  ])('does not offer %s', async (_name, fields) => {
    const member = buildMember({ displayName: 'Priya Nair', ...fields });
    await openReferral({}, { members: [USER, TEAMMATE, member] });

    await pressButton(/Unassigned/);

    expect(screen.getByRole('radio', { name: /Marcus/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Priya/ })).toBeNull();
  });

  test('replaces Mark reviewed with the reviewers', async () => {
    await openReferral({ reviewedBy: [TEAMMATE.id, USER.id] });

    expect(
      screen.getByText('Reviewed by Marcus Bell, Dana Whitfield'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark reviewed' })).toBeNull();
  });
});

describe('phone numbers', () => {
  test('dials a pressed number', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openReferral({ patientPhone: '555.201.0134' });

    await pressButton(/\(555\) 201-0134/);

    expect(openURL).toHaveBeenCalledWith('tel:5552010134');
  });

  test('says when the device has no dialer', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
    await openReferral({ sourceContactPhone: '5552010134' });

    await pressButton(/Contact phone/);

    expect(screen.getByText(/can't make phone calls/)).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  const buildChecklist = item => ({
    items: [buildChecklistItem(item)],
    completedCount: item.state === 'received' ? 1 : 0,
    totalCount: 1,
  });
  const markedReceived = { state: 'received', override: 'received' };

  test.each([
    [{ state: 'missing' }, 'Mark received', 'received'],
    [{ state: 'missing' }, 'Mark not applicable', 'not_applicable'],
    [markedReceived, 'Clear the mark', null],
  ])('on %j, "%s" sends override=%s', async (item, action, override) => {
    const { server, path } = await openRecord(
      buildRecord({ checklist: buildChecklist(item) }),
    );
    await pressButton(/^Face sheet/);

    await pressButton(new RegExp(action));

    const [request] = server.getRequests(`PUT ${path}/checklist/face_sheet`);
    expect(request.body).toEqual({ override });
  });

  test('shows the progress that the server returns', async () => {
    const { server, path } = await openRecord(
      buildRecord({ checklist: buildChecklist({ state: 'missing' }) }),
    );
    server.setResponse(
      `PUT ${path}/checklist/face_sheet`,
      buildChecklist(markedReceived),
    );
    await pressButton('Face sheet, Missing');

    await pressButton('Mark received');

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });
});

test('shows why a referral was declined', async () => {
  await openRecord(
    buildRecord({
      referral: { status: 'declined', allowedStatuses: [] },
      statusChanges: [buildStatusChange({ to: 'declined', reason: 'Too far' })],
    }),
  );

  expect(screen.getByText('Declined: Too far')).toBeOnTheScreen();
});

test('shows the cached status history offline without a timeline', async () => {
  await openRecord(buildRecord({ statusChanges: [buildStatusChange()] }), {
    isOnline: false,
  });

  expect(screen.getByText('Moved to In review')).toBeOnTheScreen();
});
