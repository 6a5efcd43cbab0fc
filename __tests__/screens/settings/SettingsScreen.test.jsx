import { screen } from '@testing-library/react-native';

import { SettingsScreen } from '../../../src/screens/settings/SettingsScreen';
import { createTestRuntime } from '../../support/createTestRuntime';
import { AGENCY, BRANCH, USER } from '../../support/factories';
import { renderScreen } from '../../support/renderWithProviders';

test.each([
  ['name', USER.displayName],
  ['email', USER.email],
  ['agency', AGENCY.name],
  ['branch', BRANCH.name],
  ['biometric lock', 'Unlocks with Face ID'],
])("shows the user's %s", async (_name, expectedText) => {
  await renderScreen(SettingsScreen, await createTestRuntime());

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
