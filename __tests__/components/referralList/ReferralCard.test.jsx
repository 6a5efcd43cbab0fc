import { screen } from '@testing-library/react-native';

import { ReferralCard } from '../../../src/components/referralList/ReferralCard';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildReferral } from '../../support/factories';
import { renderWithProviders } from '../../support/renderWithProviders';

const REFERRAL = buildReferral({
  openFlagCount: 2,
  receivedAt: '2026-03-02T15:00:00Z',
});

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-02T15:45:00Z'));
  await renderWithProviders(
    <ReferralCard referral={REFERRAL} />,
    await createTestRuntime(),
  );
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['last name', 'Vasquez'],
  ['source', 'Lakeside Rehab'],
  ['service line', 'Home health'],
  ['status', 'New'],
  ['time since arrival', '45m ago'],
])('shows the %s', (_name, expectedText) => {
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows the patient's initials", () => {
  expect(
    screen.getByText('EV', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('shows the count of open flags', () => {
  expect(screen.getByLabelText('2 open flags')).toHaveTextContent(/2/);
});
